import { createLocalError, type VisitRecord } from '../../../shared/api';
import type { AppThunk, Change } from '../../../store';
import { saveChanges } from '../../../sync';
import { removeDraft } from '../../drafts';
import type { ImportedMedia } from '../../media';
import { VISIT_DRAFT_TYPE, type VisitDraft } from './drafts';
import { buildFollowUpTitle } from './followUp';
import { selectIsUnsynced } from './selectors';

/** Queues the visit, its files and its follow-up task in one write, and then removes the draft. */
export function saveVisit(draft: VisitDraft): AppThunk {
  return async (dispatch, _getState, { services }) => {
    const changes = [
      buildVisitCreation(draft),
      ...draft.mediaItems.map((media) => buildMediaUpload(draft, media)),
    ];
    if (draft.followUpAt && draft.nextSteps) {
      changes.push(buildFollowUpCreation(draft, services.crypto.generateUuid(), draft.followUpAt));
    }
    await dispatch(saveChanges(changes));
    await dispatch(removeDraft(VISIT_DRAFT_TYPE, draft.recordId));
  };
}

export function deleteVisit(visit: VisitRecord): AppThunk {
  return async (dispatch, getState) => {
    // The last upload can finish while the confirmation is open.
    if (!selectIsUnsynced(getState(), visit)) {
      throw createLocalError('visit_not_deletable');
    }
    await dispatch(saveChanges([{ op: 'deleteVisit', recordId: visit.id, title: visit.purpose }]));
  };
}

function buildVisitCreation(draft: VisitDraft): Change {
  const { leadId, visitedAt, location, purpose, findings, nextSteps } = draft;
  return {
    op: 'createVisit',
    recordId: draft.recordId,
    title: purpose,
    payload: {
      leadId,
      visitedAt,
      lat: location?.lat ?? null,
      lng: location?.lng ?? null,
      accuracyMeters: location?.accuracyMeters ?? null,
      address: draft.address || null,
      purpose,
      findings,
      nextSteps,
      mediaIds: draft.mediaItems.map(({ id }) => id),
    },
  };
}

function buildMediaUpload(draft: VisitDraft, media: ImportedMedia): Change {
  const { kind, fileName, durationSec, capturedAt } = media;
  return {
    op: 'uploadMedia',
    recordId: media.id,
    title: draft.purpose,
    payload: { parentType: 'visit', parentId: draft.recordId, kind, fileName, durationSec, capturedAt },
    file: media.file,
  };
}

function buildFollowUpCreation({ leadId, nextSteps }: VisitDraft, taskId: string, dueAt: string): Change {
  const title = buildFollowUpTitle(nextSteps);
  return {
    op: 'createTask',
    recordId: taskId,
    title,
    payload: { leadId, title, priority: 'medium', dueAt, done: false, doneAt: null, reminder: false },
  };
}
