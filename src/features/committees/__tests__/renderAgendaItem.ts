import type { RecordLists } from '../../../../tests/support/FakeServer';
import { buildAgendaItem, buildCommittee, buildLead, VOTER } from '../../../../tests/support/records';
import { renderScreen } from '../../../../tests/support/renderScreen';
import type { AgendaItemRecord, UserRecord } from '../../../shared/api';

export const LEAD = buildLead({ stage: 'committee' });
export const COMMITTEE = buildCommittee({
  status: 'in_session',
  startedAt: '2027-01-08T13:00:00Z',
  attendeeIds: [VOTER.id],
});
export const ITEM = buildAgendaItem(COMMITTEE, LEAD);

interface AgendaItemOptions {
  item?: Partial<AgendaItemRecord>;
  user?: UserRecord;
  records?: RecordLists;
  isOffline?: boolean;
}

/** By default, an attending voter opens the only item of a meeting in session. */
export function renderAgendaItem({ item, user = VOTER, records, isOffline }: AgendaItemOptions = {}) {
  return renderScreen(
    'AgendaItem',
    { itemId: ITEM.id },
    {
      user,
      isOffline,
      records: { leads: [LEAD], committees: [COMMITTEE], agendaItems: [{ ...ITEM, ...item }], ...records },
    },
  );
}
