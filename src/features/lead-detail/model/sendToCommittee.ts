import { buildRequest, createLocalError, type CommitteeRecord } from '../../../shared/api';
import {
  findRelatedEntries,
  isInEffect,
  isRecordEntry,
  selectCommitteesById,
  selectEntries,
  type AppThunk,
  type RootState,
} from '../../../store';
import { forceSync, sendOnlineWrite, syncRecords } from '../../../sync';

/** Resolves with the meeting of the new agenda item, or undefined if that meeting has not synced yet. */
export function sendToCommittee(leadId: string): AppThunk<Promise<CommitteeRecord | undefined>> {
  return async (dispatch, getState) => {
    // Sending copies and locks the lead's figures, so an edit that arrived later would be refused.
    if (selectHasUnsentChanges(getState(), leadId)) {
      await dispatch(forceSync());
    }
    if (selectHasUnsentChanges(getState(), leadId)) {
      throw createLocalError('lead_changes_unsent');
    }

    const request = buildRequest('post', '/agenda-items', { body: { leadId } });
    const item = await dispatch(sendOnlineWrite('agendaItems', request));
    await dispatch(syncRecords());
    return selectCommitteesById(getState()).get(item.committeeId);
  };
}

/** Ignores file entries, which the server also accepts for a locked lead. */
function selectHasUnsentChanges(state: RootState, leadId: string): boolean {
  return findRelatedEntries(selectEntries(state), [leadId]).filter(isRecordEntry).some(isInEffect);
}
