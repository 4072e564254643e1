import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyView, GroupedList, Notice, Screen, TopBar } from '../../../shared/ui';
import { useAppSelector } from '../../../store';
import { useForceSync } from '../../../sync';
import { MoveToLeadSheet } from '../components/MoveToLeadSheet';
import { PendingUploadRow } from '../components/PendingUploadRow';
import { SyncNowFooter } from '../components/SyncNowFooter';
import { UploadDetailsSheet } from '../components/UploadDetailsSheet';
import { useLastSyncLabel } from '../hooks/useLastSyncLabel';
import { useUploadSheet } from '../hooks/useUploadSheet';
import { needsAttention, selectPendingUploads } from '../model/pendingUploads';
import { OVERALL_STATUS_STYLES, selectConnectionProblem } from '../model/syncSummary';

export function PendingUploadsScreen(): ReactNode {
  const { t } = useTranslation('outbox');
  const uploads = useAppSelector(selectPendingUploads);
  const connectionProblem = useAppSelector(selectConnectionProblem);
  const lastSyncLabel = useLastSyncLabel();
  const forceSync = useForceSync();
  const detailsSheet = useUploadSheet();
  const moveSheet = useUploadSheet();

  const sections = useMemo(
    () => [
      { key: 'attention', title: t('sections.attention'), items: uploads.filter(needsAttention) },
      {
        key: 'queued',
        title: t(connectionProblem ? 'sections.waiting' : 'sections.sending'),
        items: uploads.filter((upload) => !needsAttention(upload)),
      },
    ],
    [connectionProblem, t, uploads],
  );

  return (
    <Screen topBar={<TopBar title={t('title')} subtitle={lastSyncLabel} />} footer={<SyncNowFooter />}>
      <GroupedList
        sections={sections}
        getItemKey={(upload) => upload.key}
        renderItem={(upload) => (
          <PendingUploadRow upload={upload} onView={detailsSheet.openSheet} onMove={moveSheet.openSheet} />
        )}
        onRefresh={forceSync}
        header={
          connectionProblem && (
            <Notice
              {...OVERALL_STATUS_STYLES[connectionProblem]}
              message={t(`notices.${connectionProblem}`)}
            />
          )
        }
        empty={<EmptyView icon="check" title={t('empty.title')} message={t('empty.message')} />}
      />
      {detailsSheet.upload && (
        <UploadDetailsSheet upload={detailsSheet.upload} {...detailsSheet.sheetProps} />
      )}
      {moveSheet.upload?.leadId && (
        <MoveToLeadSheet deletedLeadId={moveSheet.upload.leadId} {...moveSheet.sheetProps} />
      )}
    </Screen>
  );
}
