import moment from 'moment';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { CommitteeRecord } from '../../../../shared/api';
import { IconButton, ListGroup, ListItem } from '../../../../shared/ui';
import { selectSyncState, selectUploadEntry, useAppSelector, useFileSource } from '../../../../store';
import { SyncStateBadge } from '../../../../sync';
import { formatFileDetails, getFileIcon, UploadProgressBar, useOpenFile } from '../../../media';
import { selectAttachments } from '../../model/attachments';

export function FileList({ committeeId }: { committeeId: string }): ReactNode {
  const { t } = useTranslation('meeting');
  const { files } = useAppSelector((state) => selectAttachments(state, committeeId));
  if (files.length === 0) {
    return null;
  }
  return (
    <ListGroup title={t('files.title')}>
      {files.map(({ id, fileName, mimeType, sizeBytes }) => (
        <FileRow
          key={id}
          recordId={id}
          serverPath={`/media/${id}/content`}
          fileName={fileName}
          mimeType={mimeType}
          title={fileName}
          subtitle={formatFileDetails(fileName, sizeBytes)}
        />
      ))}
    </ListGroup>
  );
}

export function MinutesPdfCard({ committee }: { committee: CommitteeRecord }): ReactNode {
  const { t } = useTranslation('meeting', { keyPrefix: 'minutes' });
  return (
    <ListGroup>
      <FileRow
        recordId={committee.id}
        serverPath={`/committees/${committee.id}/minutes.pdf`}
        fileName={t('pdfFileName', { date: moment(committee.scheduledAt).format('YYYY-MM-DD') })}
        mimeType="application/pdf"
        title={t('pdfTitle')}
        subtitle={t('pdfDescription')}
      />
    </ListGroup>
  );
}

interface FileRowProps {
  recordId: string;
  serverPath: string;
  fileName: string;
  mimeType: string;
  title: string;
  subtitle: string;
}

function FileRow({ recordId, serverPath, fileName, mimeType, title, subtitle }: FileRowProps): ReactNode {
  const { t } = useTranslation('meeting', { keyPrefix: 'files' });
  const source = useFileSource(recordId, serverPath);
  const syncState = useAppSelector((state) => selectSyncState(state, recordId));
  const isQueued = useAppSelector((state) => selectUploadEntry(state, recordId) !== undefined);
  const { openFile, shareFile, isOpening } = useOpenFile({ source, fileName, mimeType });
  return (
    <ListItem
      icon={getFileIcon(mimeType)}
      title={title}
      subtitle={isOpening ? t('opening') : subtitle}
      trailing={isQueued && <SyncStateBadge recordId={recordId} />}
      trailingControl={
        !isQueued && (
          <IconButton
            variant="plain"
            icon="share-2"
            tone="brand"
            label={t('share', { name: title })}
            onPress={shareFile}
          />
        )
      }
      onPress={openFile}
    >
      {syncState === 'uploading' && <UploadProgressBar recordId={recordId} label={title} />}
    </ListItem>
  );
}
