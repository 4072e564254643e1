import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { formatTime } from '../../../shared/lib';
import { AppText, Badge, ListItem, ProgressBar } from '../../../shared/ui';
import { useAppSelector } from '../../../store';
import { SYNC_STATE_STYLES } from '../../../sync';
import { useUploadDescription } from '../hooks/useUploadDescription';
import { selectFileProgress, selectUploadState, selectWaitReason } from '../model/delivery';
import { describeProgress } from '../model/descriptions';
import type { PendingUpload } from '../model/pendingUploads';
import { getUploadIcon } from './getUploadIcon';
import { RecoveryPanel } from './RecoveryPanel';

interface PendingUploadRowProps {
  upload: PendingUpload;
  onView(upload: PendingUpload): void;
  onMove(upload: PendingUpload): void;
}

export const PendingUploadRow = memo(function PendingUploadRow({
  upload,
  onView,
  onMove,
}: PendingUploadRowProps): ReactNode {
  const { t } = useTranslation(['outbox', 'common']);
  const { summary, problem } = useUploadDescription(upload);
  const syncState = useAppSelector((state) => selectUploadState(state, upload));
  const waitReason = useAppSelector((state) => selectWaitReason(state, upload));
  const progress = useAppSelector((state) => selectFileProgress(state, upload), shallowEqual);
  const { title, primaryEntry } = upload;
  const tone = problem?.tone ?? SYNC_STATE_STYLES[syncState].tone;
  const stateLabel = primaryEntry.status === 'conflict' ? t('conflict') : t(`common:syncStates.${syncState}`);

  const subtitle = (
    <>
      {progress ? describeProgress(progress) : summary}
      {waitReason && (
        <AppText variant="secondary" tone="warning">
          {'\n'}
          {t(`waitReasons.${waitReason}`, { time: formatTime(primaryEntry.nextAttemptAtMs) })}
        </AppText>
      )}
    </>
  );

  return (
    <ListItem
      title={title}
      subtitle={subtitle}
      icon={getUploadIcon(upload)}
      iconTone={syncState === 'local' ? 'neutral' : tone}
      trailing={<Badge label={stateLabel} tone={tone} />}
      onPress={() => onView(upload)}
    >
      {progress && (
        <ProgressBar
          tone="info"
          value={progress.sentBytes / progress.totalBytes}
          label={t('progress.label', { title })}
        />
      )}
      {problem && (
        <RecoveryPanel
          upload={upload}
          problem={problem}
          onView={() => onView(upload)}
          onMove={() => onMove(upload)}
        />
      )}
    </ListItem>
  );
});
