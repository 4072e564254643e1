import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from '../../../shared/api';
import { AppText, Card, Notice, PermissionNotice, SectionTitle } from '../../../shared/ui';
import { useAppDispatch } from '../../../store';
import { useCameraLauncher } from '../hooks/useCameraLauncher';
import { useFilePicker } from '../hooks/useFilePicker';
import { importMedia, type ImportedFile } from '../model/fileImport';
import { pickLibraryMedia } from '../model/library';
import { CameraModal } from './camera/CameraModal';
import { SelectedFileCard } from './SelectedFileCard';
import { SourceTile } from './SourceTile';
import { TileGrid } from './TileGrid';

type FileOrigin = 'files' | 'camera' | 'library';

export interface FileSelection extends ImportedFile {
  origin: FileOrigin;
}

interface FileFieldProps {
  value: ImportedFile | null;
  error?: string;
  onSelect(selection: FileSelection): void;
  onRemove(importedFile: ImportedFile): void;
}

/** The single file of a form: picked, photographed or taken from the library. */
export function FileField({ value, error, onSelect, onRemove }: FileFieldProps): ReactNode {
  return value ? (
    <SelectedFileCard importedFile={value} onRemove={() => onRemove(value)} />
  ) : (
    <FileSourcesCard error={error} onSelect={onSelect} />
  );
}

function FileSourcesCard({ error, onSelect }: Pick<FileFieldProps, 'error' | 'onSelect'>): ReactNode {
  const { t } = useTranslation('media');
  const dispatch = useAppDispatch();
  const pickFile = useFilePicker();
  const { cameraState, openCamera, closeCamera } = useCameraLauncher();
  const [activeOrigin, setActiveOrigin] = useState<FileOrigin | null>(null);
  const [importErrorMessage, setImportErrorMessage] = useState<string | null>(null);
  const errorMessage = importErrorMessage ?? error;
  const isImporting = activeOrigin !== null;

  const pickPhoto = async (): Promise<ImportedFile | null> => {
    const [photo] = await dispatch(pickLibraryMedia({ selectionLimit: 1, allowsVideos: false }));
    return photo ? dispatch(importMedia(photo)) : null;
  };

  const runPicker = async (
    origin: FileOrigin,
    openPicker: () => Promise<ImportedFile | null>,
  ): Promise<void> => {
    setActiveOrigin(origin);
    setImportErrorMessage(null);
    try {
      const importedFile = await openPicker();
      if (importedFile) {
        onSelect({ ...importedFile, origin });
      }
    } catch (importError) {
      setImportErrorMessage(describeError(importError));
    } finally {
      setActiveOrigin(null);
    }
  };

  return (
    <Card>
      <SectionTitle variant="card" title={t('file.title')} />
      <TileGrid>
        <SourceTile
          icon="folder"
          label={t('sources.files')}
          isLoading={activeOrigin === 'files'}
          isDisabled={isImporting}
          onPress={() => runPicker('files', pickFile)}
        />
        <SourceTile
          icon={cameraState === 'denied' ? 'camera-off' : 'camera'}
          label={t('sources.camera')}
          isDisabled={isImporting}
          onPress={openCamera}
        />
        <SourceTile
          icon="image"
          label={t('sources.library')}
          isLoading={activeOrigin === 'library'}
          isDisabled={isImporting}
          onPress={() => runPicker('library', pickPhoto)}
        />
      </TileGrid>
      {cameraState === 'denied' && <PermissionNotice icon="camera-off" message={t('camera.denied')} />}
      {errorMessage ? (
        <Notice tone="negative" message={errorMessage} />
      ) : (
        <AppText variant="caption" tone="muted">
          {t('file.hint')}
        </AppText>
      )}
      {cameraState === 'open' && (
        <CameraModal
          title={t('file.cameraTitle')}
          onCapture={(photo) => onSelect({ ...photo, origin: 'camera' })}
          onClose={closeCamera}
        />
      )}
    </Card>
  );
}
