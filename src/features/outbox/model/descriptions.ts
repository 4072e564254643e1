import { t } from 'i18next';
import { translateErrorBody } from '../../../shared/api';
import { formatFileSize, formatNumber } from '../../../shared/lib';
import { findEntriesToDiscard, isFileEntry, OPERATIONS, type OutboxEntry } from '../../../store';
import { sumSizeBytes, type FileProgress } from './delivery';
import { getReportVisitId, listTargetEntries, type PendingUpload } from './pendingUploads';

const BYTES_PER_MEGABYTE = 1024 ** 2;
const MIN_DISPLAYED_MEGABYTES = 0.1;
const CHILD_COLLECTIONS = ['visits', 'tasks', 'documents', 'financialStatements', 'mediaItems'] as const;

/** "Visit report · Café Três Rios · 3 files · 19 MB" */
export function describeUpload(upload: PendingUpload, leadName: string | undefined): string {
  const files = upload.entries.filter(isFileEntry).map(({ file }) => file);
  const isVisitReport = getReportVisitId(upload.primaryEntry) !== null;
  return [
    isVisitReport ? t('outbox:operations.createVisit') : describeOperation(upload.primaryEntry),
    leadName !== upload.title && leadName,
    isVisitReport && files.length > 0 && t('outbox:counts.mediaItems', { count: files.length }),
    files.length > 0 && formatFileSize(sumSizeBytes(files)),
  ]
    .filter(Boolean)
    .join(' · ');
}

/** Returns why `entry` needs attention, or null if it does not. */
export function describeProblem({ status, lastError }: OutboxEntry): string | null {
  if (status === 'pending' || !lastError) {
    return null;
  }
  const reason = translateErrorBody(lastError);
  return status === 'refused' ? reason : t(`outbox:problems.${status}`, { reason });
}

/** "File 3 of 3 · 12 of 19 MB" */
export function describeProgress({ fileNumber, fileCount, sentBytes, totalBytes }: FileProgress): string {
  const sizeProgress = t('outbox:progress.megabytes', {
    sent: formatNumber(sentBytes / BYTES_PER_MEGABYTE, 1),
    total: formatNumber(Math.max(totalBytes / BYTES_PER_MEGABYTE, MIN_DISPLAYED_MEGABYTES), 1),
  });
  return fileCount > 1 ? t('outbox:progress.files', { fileNumber, fileCount, sizeProgress }) : sizeProgress;
}

/** Says what discarding `upload` erases, including the `outboxEntries` that depend on it. */
export function describeDiscard(
  upload: PendingUpload,
  outboxEntries: OutboxEntry[],
): { title: string; message: string } {
  const { primaryEntry, title } = upload;
  const visitFiles = listTargetEntries(upload).filter(
    (entry) => isFileEntry(entry) && getReportVisitId(entry),
  );
  if (visitFiles.length > 0) {
    return {
      title: t('outbox:discard.visitFiles.title', { title, count: visitFiles.length }),
      message: t('outbox:discard.visitFiles.message'),
    };
  }
  const { kind } = OPERATIONS[primaryEntry.op];
  const effect = t(`outbox:discard.${kind}.message`);
  const dependents = describeRecordCounts(
    findEntriesToDiscard(outboxEntries, primaryEntry).filter(
      ({ recordId }) => recordId !== primaryEntry.recordId,
    ),
  );
  return {
    title: t(`outbox:discard.${kind}.title`, { title }),
    message: dependents ? t('outbox:discard.withDependents', { effect, dependents }) : effect,
  };
}

/** "1 visit, 2 tasks, 3 files" */
export function describeRecordCounts(entries: OutboxEntry[]): string {
  return CHILD_COLLECTIONS.flatMap((collection) => {
    const collectionEntries = entries.filter(({ op }) => OPERATIONS[op].collection === collection);
    const count = new Set(collectionEntries.map(({ recordId }) => recordId)).size;
    return count > 0 ? [t(`outbox:counts.${collection}`, { count })] : [];
  }).join(', ');
}

function describeOperation(entry: OutboxEntry): string {
  if (entry.op === 'uploadMedia') {
    return t(`outbox:mediaKinds.${entry.payload.kind}`);
  }
  if (entry.op === 'updateLead' && entry.payload.stage) {
    return t('outbox:operations.moveLead', { stage: t(`leads:stages.${entry.payload.stage}`) });
  }
  if (entry.op === 'updateTask' && entry.payload.done !== undefined) {
    return t(entry.payload.done ? 'outbox:operations.completeTask' : 'outbox:operations.reopenTask');
  }
  return t(`outbox:operations.${entry.op}`);
}
