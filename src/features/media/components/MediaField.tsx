import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Card, Notice, PermissionNotice, SectionTitle } from '../../../shared/ui';
import { useCameraLauncher } from '../hooks/useCameraLauncher';
import { useRemovalConfirmation } from '../hooks/useRemovalConfirmation';
import type { ImportedMedia } from '../model/fileImport';
import { MAX_MEDIA_COUNT } from '../model/limits';
import { CameraModal } from './camera/CameraModal';
import { MediaGrid } from './MediaGrid';
import { RemoveMediaButton } from './RemoveMediaButton';
import { SourceTile } from './SourceTile';

export interface MediaFieldProps {
  mediaItems: ImportedMedia[];
  isImporting: boolean;
  errorMessage: string | null;
  onCapture(media: ImportedMedia): void;
  onOpenLibrary(): void;
  onRemove(media: ImportedMedia): void;
}

/** The photos and videos of a form, with the camera and the library as sources. */
export function MediaField({
  mediaItems,
  isImporting,
  errorMessage,
  onCapture,
  onOpenLibrary,
  onRemove,
}: MediaFieldProps): ReactNode {
  const { t } = useTranslation(['media', 'errors']);
  const confirmRemoval = useRemovalConfirmation();
  const { cameraState, openCamera, closeCamera } = useCameraLauncher();
  const isFull = mediaItems.length >= MAX_MEDIA_COUNT;
  const countText = t('countOfLimit', { itemCount: mediaItems.length, limit: MAX_MEDIA_COUNT });

  const sourceTiles = (
    <>
      <SourceTile
        icon={cameraState === 'denied' ? 'camera-off' : 'camera'}
        label={t('sources.camera')}
        isDisabled={isImporting}
        onPress={openCamera}
      />
      <SourceTile
        icon="image"
        label={t('sources.library')}
        isLoading={isImporting}
        isDisabled={isImporting}
        onPress={onOpenLibrary}
      />
    </>
  );

  return (
    <Card>
      <SectionTitle
        variant="card"
        title={t('title')}
        trailing={
          <AppText variant="secondary" tone="muted">
            {countText}
          </AppText>
        }
      />
      {cameraState === 'denied' && <PermissionNotice icon="camera-off" message={t('camera.denied')} />}
      {!!errorMessage && <Notice tone="negative" message={errorMessage} />}
      <MediaGrid
        mediaItems={mediaItems}
        leadingTiles={!isFull && sourceTiles}
        renderOverlay={(media, mediaLabel) => (
          <RemoveMediaButton
            label={t('removal.label', { mediaLabel })}
            onPress={() => confirmRemoval(media.kind, () => onRemove(media))}
          />
        )}
      />
      <AppText variant="caption" tone="muted">
        {t(isFull ? 'errors:too_many_media_items' : 'videoLimitHint')}
      </AppText>
      {cameraState === 'open' && (
        <CameraModal
          title={countText}
          allowsVideos
          latestMedia={mediaItems.at(-1)}
          disabledReason={isFull ? t('errors:too_many_media_items') : undefined}
          onCapture={onCapture}
          onClose={closeCamera}
        />
      )}
    </Card>
  );
}
