import type { RecordLists } from '../../../../tests/support/FakeServer';
import {
  buildAgendaItem,
  buildCommittee,
  buildLead,
  SECRETARY,
  VOTER,
} from '../../../../tests/support/records';
import { renderScreen } from '../../../../tests/support/renderScreen';
import type { UserRecord } from '../../../shared/api';

export const MEETING = buildCommittee({ status: 'in_session', attendeeIds: [VOTER.id], minutes: 'Opened.' });
export const MEETING_PATH = `/committees/${MEETING.id}`;
export const ITEM = buildAgendaItem(MEETING, buildLead());

export function renderMeeting(
  records: RecordLists = {},
  options: { user?: UserRecord; isOffline?: boolean } = {},
) {
  return renderScreen(
    'Meeting',
    { committeeId: MEETING.id },
    { user: SECRETARY, records: { committees: [MEETING], agendaItems: [ITEM], ...records }, ...options },
  );
}
