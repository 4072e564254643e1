import type { MediaItemRecord, TaskRecord, VisitRecord } from '../../../shared/api';
import {
  findRelatedEntries,
  selectCurrentUser,
  selectEntries,
  selectHasRole,
  selectLeadTasks,
  selectMediaItemsById,
  type OutboxEntry,
  type RootState,
} from '../../../store';
import { buildFollowUpTitle } from './followUp';

/** Returns a new array, in display order, without the files that another phone has yet to upload. */
export function selectVisitMedia(state: RootState, visit: VisitRecord): MediaItemRecord[] {
  const mediaItemsById = selectMediaItemsById(state);
  return visit.mediaIds.flatMap((mediaId) => mediaItemsById.get(mediaId) ?? []);
}

export function selectCanEditVisit(state: RootState, visit: VisitRecord): boolean {
  return selectHasRole(state, 'agent') && visit.authorId === selectCurrentUser(state).id;
}

/** True until the server holds the visit and all its files. A queued correction does not count. */
export function selectIsUnsynced(state: RootState, visit: VisitRecord): boolean {
  const { visits, mediaItems } = state.records.collections;
  return !visits.has(visit.id) || visit.pendingMediaIds.some((mediaId) => !mediaItems.has(mediaId));
}

/** Returns the first entry of the visit, or of its files, that is no longer being retried. */
export function selectFailedEntry(state: RootState, visitId: string): OutboxEntry | undefined {
  return findRelatedEntries(selectEntries(state), [visitId]).find(({ status }) => status !== 'pending');
}

/** Tasks do not reference visits, so the follow-up is recognized by its title. */
export function selectFollowUpTask(state: RootState, visit: VisitRecord): TaskRecord | undefined {
  const title = buildFollowUpTitle(visit.nextSteps);
  return selectLeadTasks(state, visit.leadId).find((task) => task.title === title && !task.done);
}
