import type { IconName } from '../../../shared/ui';
import { isFileEntry, OPERATIONS } from '../../../store';
import { getFileIcon } from '../../media';
import { getReportVisitId, type PendingUpload } from '../model/pendingUploads';

const COLLECTION_ICONS = {
  leads: 'briefcase',
  tasks: 'check-square',
  visits: 'map-pin',
  documents: 'file-text',
  financialStatements: 'bar-chart-2',
  committees: 'edit-3',
} satisfies Record<string, IconName>;

export function getUploadIcon({ primaryEntry: entry }: PendingUpload): IconName {
  if (getReportVisitId(entry)) {
    return COLLECTION_ICONS.visits;
  }
  if (isFileEntry(entry)) {
    return getFileIcon(entry.file.mimeType);
  }
  const { kind, collection } = OPERATIONS[entry.op];
  return kind === 'delete' ? 'trash-2' : COLLECTION_ICONS[collection];
}
