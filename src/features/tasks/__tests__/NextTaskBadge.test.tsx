import { screen } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { createSignedInStore } from '../../../../tests/support/createSignedInStore';
import { buildLead, buildTask, OTHER_AGENT } from '../../../../tests/support/records';
import { renderWithDevice } from '../../../../tests/support/renderWithDevice';
import type { LeadRecord, TaskRecord } from '../../../shared/api';
import { NextTaskBadge } from '../components/NextTaskBadge';

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-08T09:41') }));
afterEach(() => jest.useRealTimers());

async function renderBadge(lead: LeadRecord, taskOverrides: Partial<TaskRecord>[] = []): Promise<void> {
  const tasks = taskOverrides.map((overrides) => buildTask({ leadId: lead.id, ...overrides }));
  const { store } = await createSignedInStore({ records: { leads: [lead], tasks } });
  await renderWithDevice(
    <Provider store={store}>
      <NextTaskBadge leadId={lead.id} />
    </Provider>,
  );
}

it('shows when the earliest open task is due', async () => {
  await renderBadge(buildLead(), [
    { dueAt: '2027-01-11T10:00' },
    { dueAt: '2027-01-08T14:30' },
    { dueAt: '2027-01-08T08:00', done: true },
  ]);

  expect(screen.getByText('Today 14:30')).toBeOnTheScreen();
});

it('says in words that the task is overdue', async () => {
  await renderBadge(buildLead(), [{ dueAt: '2027-01-07T16:00' }]);

  expect(screen.getByText('Task overdue')).toBeOnTheScreen();
});

it("warns that the user's own lead in progress has no task", async () => {
  await renderBadge(buildLead({ stage: 'proposal' }));

  expect(screen.getByText('No next task')).toBeOnTheScreen();
});

it.each([
  ["another agent's lead", buildLead({ ownerId: OTHER_AGENT.id })],
  ['a won lead', buildLead({ stage: 'won' })],
  ['a lost lead', buildLead({ stage: 'lost' })],
  ['a client', buildLead({ stage: 'client' })],
])('does not warn about %s', async (_description, lead) => {
  await renderBadge(lead);

  expect(screen.queryByText('No next task')).toBeNull();
});
