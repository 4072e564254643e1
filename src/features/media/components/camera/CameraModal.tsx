import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDeviceServices, type CameraHandle } from '../../../../shared/device';
import { useThemedStyles, type Theme } from '../../../../shared/theme';
import { Button, ErrorView, Notice, PermissionNotice } from '../../../../shared/ui';
import { useCameraSession } from '../../hooks/useCameraSession';
import type { ImportedMedia } from '../../model/fileImport';
import { CenteredMessage } from '../CenteredMessage';
import { FullScreenModal } from '../FullScreenModal';
import { CameraControls } from './CameraControls';
import { CameraModeBar } from './CameraModeBar';

interface CameraModalProps {
  title: string;
  allowsVideos?: boolean;
  latestMedia?: ImportedMedia;
  /** Disables the shutter and says why. */
  disabledReason?: string;
  onCapture(media: ImportedMedia): void;
  onClose(): void;
}

export function CameraModal({
  title,
  allowsVideos,
  latestMedia,
  disabledReason,
  onCapture,
  onClose,
}: CameraModalProps): ReactNode {
  const { t } = useTranslation(['media', 'common']);
  const { CameraPreview } = useDeviceServices();
  const styles = useThemedStyles(createStyles);
  const cameraRef = useRef<CameraHandle>(null);
  const session = useCameraSession(cameraRef, onCapture);
  const { status, errorMessage } = session;

  // Unmounting the camera would lose a capture in progress.
  const requestClose = (): void => {
    if (status === 'recording') {
      session.stopRecording();
    } else if (status !== 'saving') {
      onClose();
    }
  };

  return (
    <FullScreenModal
      title={title}
      trailing={
        latestMedia &&
        status !== 'recording' && <Button label={t('common:done')} isCompact isPill onPress={requestClose} />
      }
      onClose={requestClose}
    >
      {status === 'unavailable' ? (
        <CenteredMessage>
          <ErrorView
            title={t('camera.unavailableTitle')}
            message={t('camera.unavailableMessage')}
            onRetry={session.restartCamera}
          />
        </CenteredMessage>
      ) : (
        <>
          <View style={styles.viewfinder}>
            <CameraPreview
              ref={cameraRef}
              mode={session.mode}
              facing={session.facing}
              isMuted={session.isMuted}
              style={StyleSheet.absoluteFill}
              onReady={session.markReady}
              onError={session.markUnavailable}
            />
            {session.isMuted && status !== 'recording' && (
              <PermissionNotice icon="mic-off" message={t('camera.microphoneDenied')} />
            )}
            {!!disabledReason && <Notice tone="warning" message={disabledReason} />}
            {!!errorMessage && <Notice tone="negative" message={errorMessage} />}
          </View>
          {allowsVideos && <CameraModeBar session={session} />}
          <CameraControls session={session} latestMedia={latestMedia} isShutterDisabled={!!disabledReason} />
        </>
      )}
    </FullScreenModal>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    viewfinder: { flex: 1, gap: spacing.sm, padding: spacing.gutter, overflow: 'hidden' },
  });
