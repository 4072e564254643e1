import type { VisitRecord, VisitUpdate } from '../../../shared/api';
import type { AppThunk, OutboxEntry } from '../../../store';
import { saveChanges } from '../../../sync';
import { TEXT_FIELD_NAMES, type VisitText } from './schemas';

/** Returns the text of `visit`, overlaid with the edit that `refusedEntry` holds. */
export function getVisitText(visit: VisitRecord, refusedEntry?: OutboxEntry): VisitText {
  const refusedValues = refusedEntry?.op === 'updateVisit' ? refusedEntry.payload : {};
  const { address, purpose, findings, nextSteps } = { ...visit, ...refusedValues };
  return { address: address ?? '', purpose, findings, nextSteps };
}

/** Queues the fields of `text` that differ from `openedVisit`, the record that the form opened with. */
export function saveCorrection(
  openedVisit: VisitRecord,
  text: VisitText,
  refusedEntry?: OutboxEntry,
): AppThunk {
  const openedText = getVisitText(openedVisit);
  const changedNames = TEXT_FIELD_NAMES.filter((fieldName) => text[fieldName] !== openedText[fieldName]);
  // A refused creation is not replaced: the outbox folds this update into it.
  const replacedEntry = refusedEntry?.op === 'updateVisit' ? refusedEntry : undefined;
  const payload: VisitUpdate = {
    version: openedVisit.version,
    discardedMediaIds: replacedEntry?.payload.discardedMediaIds,
    ...Object.fromEntries(changedNames.map((fieldName) => [fieldName, text[fieldName]])),
  };
  return saveChanges([{ op: 'updateVisit', recordId: openedVisit.id, title: text.purpose, payload }], {
    replacesEntryId: replacedEntry?.id,
  });
}
