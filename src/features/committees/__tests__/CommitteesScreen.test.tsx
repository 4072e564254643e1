import { fireEventAsync, screen } from '@testing-library/react-native';
import type { RecordLists } from '../../../../tests/support/FakeServer';
import { pressButton } from '../../../../tests/support/interactions';
import {
  AGENT,
  buildAgendaItem,
  buildCommittee,
  buildLead,
  SECRETARY,
  VOTER,
} from '../../../../tests/support/records';
import { renderScreen } from '../../../../tests/support/renderScreen';
import { ITEM, MEETING } from './meetingFixtures';

function renderCommittees(records: RecordLists = {}, user = SECRETARY) {
  return renderScreen('Tabs', { screen: 'Committees' }, { user, records });
}

test("a meeting's count and total leave out withdrawn items", async () => {
  const committee = buildCommittee();
  const agendaItems = (['open', 'open', 'withdrawn'] as const).map((status) =>
    buildAgendaItem(committee, buildLead(), { status }),
  );

  await renderCommittees({ committees: [committee], agendaItems });

  expect(screen.getByText(/^2 agenda items · R\$\s4\.8M$/)).toBeOnTheScreen();
});

test('the card of the meeting in session opens it', async () => {
  const { navigation } = await renderCommittees({ committees: [MEETING] });

  await pressButton(/In session/);

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'Meeting',
    params: { committeeId: MEETING.id },
  });
});

test('a meeting whose day has passed is listed as not started', async () => {
  await renderCommittees({ committees: [buildCommittee({ scheduledAt: '2026-01-05T13:00:00Z' })] });

  expect(screen.getByRole('heading', { name: 'Not started' })).toBeOnTheScreen();
});

test('a cancelled meeting is listed as past', async () => {
  await renderCommittees({
    committees: [buildCommittee({ status: 'closed', cancelledAt: MEETING.scheduledAt })],
  });

  await fireEventAsync.press(screen.getByRole('tab', { name: 'Past' }));

  expect(screen.getByRole('button', { name: /Cancelled/ })).toBeOnTheScreen();
});

test('a secretary schedules a meeting for the chosen time', async () => {
  const { server } = await renderCommittees();
  const scheduledAt = '2099-03-05T13:00:00.000Z';
  server.setResponse('POST /committees', buildCommittee({ scheduledAt }));

  await pressButton('Schedule a meeting');
  await pressButton(/^Date and time/);
  await fireEventAsync(screen.getByTestId('date-time-picker'), 'confirm', new Date(scheduledAt));
  await pressButton('Schedule');

  expect(server.listRequestBodies('POST /committees')).toEqual([{ id: expect.any(String), scheduledAt }]);
});

test('scheduling again after a lost response repeats the same request', async () => {
  const { server } = await renderCommittees();
  await pressButton('Schedule a meeting');
  await pressButton('Schedule');

  await pressButton('Schedule');

  const [firstBody] = server.listRequestBodies('POST /committees');
  expect(server.listRequestBodies('POST /committees')).toEqual([firstBody, firstBody]);
});

test('an agent cannot schedule a meeting', async () => {
  await renderCommittees({}, AGENT);

  expect(screen.getByText('No meetings scheduled')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /meeting/ })).toBeNull();
});

test('the vote prompt on Today opens the first item that awaits a vote', async () => {
  const agendaItems = [buildAgendaItem(MEETING, buildLead(), { order: 2 }), ITEM];
  const { navigation } = await renderScreen(
    'Tabs',
    { screen: 'Today' },
    { user: VOTER, records: { committees: [MEETING], agendaItems } },
  );

  await pressButton(/2 items await your vote/);

  expect(navigation.getCurrentRoute()).toMatchObject({ name: 'AgendaItem', params: { itemId: ITEM.id } });
});
