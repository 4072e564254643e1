import { buildRequest, type CommitteeRecord, type CommitteeUpdate } from '../../../shared/api';
import type { AppThunk } from '../../../store';
import { sendOnlineWrite } from '../../../sync';
import { selectPendingMediaIds } from './attachments';
import type { MeetingRecorder } from './MeetingRecorder';
import { flushMinutes } from './minutes';

type MeetingWrite = AppThunk<Promise<CommitteeRecord>>;

export function scheduleMeeting(committeeId: string, date: Date): MeetingWrite {
  const body = { id: committeeId, scheduledAt: date.toISOString() };
  return sendOnlineWrite('committees', buildRequest('post', '/committees', { body }));
}

export function updateMeeting(committeeId: string, body: CommitteeUpdate): MeetingWrite {
  const path = { committee_id: committeeId };
  return sendOnlineWrite('committees', buildRequest('patch', '/committees/{committee_id}', { path, body }));
}

export function startMeeting(committeeId: string): MeetingWrite {
  const path = { committee_id: committeeId };
  return sendOnlineWrite('committees', buildRequest('post', '/committees/{committee_id}/start', { path }));
}

export function cancelMeeting(committeeId: string): MeetingWrite {
  const path = { committee_id: committeeId };
  return sendOnlineWrite('committees', buildRequest('post', '/committees/{committee_id}/cancel', { path }));
}

/** After this request, the server refuses minutes and any upload that is not in `pendingMediaIds`. */
export function closeMeeting(committeeId: string, recorder: MeetingRecorder): MeetingWrite {
  return async (dispatch, getState) => {
    await dispatch(flushMinutes(committeeId));
    await recorder.stopRecording(committeeId);
    const request = buildRequest('post', '/committees/{committee_id}/close', {
      path: { committee_id: committeeId },
      body: { pendingMediaIds: selectPendingMediaIds(getState(), committeeId) },
    });
    return dispatch(sendOnlineWrite('committees', request));
  };
}
