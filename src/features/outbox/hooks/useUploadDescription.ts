import { useTranslation } from 'react-i18next';
import { selectLeadsById, useAppSelector } from '../../../store';
import { describeProblem, describeUpload } from '../model/descriptions';
import { needsAttention, type PendingUpload } from '../model/pendingUploads';
import { selectRecovery } from '../model/recovery';

export interface UploadProblem {
  message: string;
  tone: 'warning' | 'negative';
}

interface UploadDescription {
  summary: string;
  /** Null unless the upload needs attention. */
  problem: UploadProblem | null;
}

export function useUploadDescription(upload: PendingUpload): UploadDescription {
  const { t } = useTranslation('outbox');
  const { leadId, primaryEntry } = upload;
  const leadName = useAppSelector((state) =>
    leadId ? selectLeadsById(state).get(leadId)?.companyName : undefined,
  );
  const isLeadDeleted = useAppSelector(
    (state) => needsAttention(upload) && selectRecovery(state, primaryEntry) === 'move',
  );

  const message = isLeadDeleted ? t('problems.leadDeleted') : describeProblem(primaryEntry);
  const tone = primaryEntry.status === 'conflict' ? 'warning' : 'negative';
  return { summary: describeUpload(upload, leadName), problem: message ? { message, tone } : null };
}
