import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatFileSize, formatPercent } from '../../../shared/lib';
import { ListGroup, ListItem, ProgressBar } from '../../../shared/ui';
import { useAppSelector, type FileEntry } from '../../../store';
import { selectUploadRatio } from '../../media';

export function UploadCard({ entry }: { entry: FileEntry }): ReactNode {
  const { t } = useTranslation('documents');
  const uploadRatio = useAppSelector((state) => selectUploadRatio(state, entry.recordId));
  const { sizeBytes } = entry.file;
  const statusText =
    uploadRatio === null
      ? t('upload.waiting')
      : t('upload.sentSize', {
          sentSize: formatFileSize(uploadRatio * sizeBytes),
          totalSize: formatFileSize(sizeBytes),
        });

  return (
    <ListGroup>
      <ListItem
        icon="upload-cloud"
        iconTone="info"
        title={entry.title}
        subtitle={statusText}
        trailing={formatPercent(uploadRatio ?? 0, 0)}
      >
        <ProgressBar
          value={uploadRatio ?? 0}
          label={t('upload.progress', { title: entry.title })}
          tone="info"
        />
      </ListItem>
    </ListGroup>
  );
}
