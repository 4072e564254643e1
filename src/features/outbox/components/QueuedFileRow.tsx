import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeviceServices } from '../../../shared/device';
import { formatFileSize } from '../../../shared/lib';
import { IconButton, ListItem } from '../../../shared/ui';
import type { FileEntry } from '../../../store';
import { getFileIcon, useOpenFile } from '../../media';

export function QueuedFileRow({ entry }: { entry: FileEntry }): ReactNode {
  const { t } = useTranslation(['outbox', 'errors']);
  const { fileStore } = useDeviceServices();
  const { storageName, mimeType, sizeBytes } = entry.file;
  const fileName = entry.payload.fileName ?? entry.title;
  const { openFile, shareFile } = useOpenFile({
    source: { uri: fileStore.getUri(storageName) },
    fileName,
    mimeType,
  });

  const size = formatFileSize(sizeBytes);
  const hasFailed = entry.status !== 'pending';
  const isMissing = entry.lastError?.code === 'file_missing';

  return (
    <ListItem
      title={fileName}
      subtitle={hasFailed ? t('details.failedFile', { size }) : size}
      icon={getFileIcon(mimeType)}
      iconTone={hasFailed ? 'negative' : 'neutral'}
      onPress={openFile}
      disabledReason={isMissing ? t('errors:file_missing') : undefined}
      trailingControl={
        !isMissing && (
          <IconButton
            variant="plain"
            tone="brand"
            icon="share"
            label={t('details.share', { fileName })}
            onPress={shareFile}
          />
        )
      }
    />
  );
}
