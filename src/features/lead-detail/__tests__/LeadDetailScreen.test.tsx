import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { buildLeadUpdate } from '../../../../tests/support/changes';
import { pressButton } from '../../../../tests/support/interactions';
import {
  ADMIN,
  AGENT,
  buildAgendaItem,
  buildCommittee,
  buildDocument,
  buildLead,
  buildTask,
  buildVisit,
  OTHER_AGENT,
  VOTER,
} from '../../../../tests/support/records';
import type { StageChangeRecord } from '../../../shared/api';
import { selectLeadsById } from '../../../store';
import { saveChanges } from '../../../sync';
import { renderLead } from './renderLead';

const WRITE_ACTIONS = [
  'More actions',
  'Stage: Prospect',
  'New visit',
  'New task',
  'Attach',
  'Send to committee',
];
const lead = buildLead();

describe('the header', () => {
  it('shows the request, the contact, the owner and the notes', async () => {
    await renderLead(buildLead({ ownerId: OTHER_AGENT.id, notes: 'Prefers mornings.' }));

    expect(screen.getByText('11.222.333/0001-81')).toBeOnTheScreen();
    expect(screen.getByText('R$ 2,400,000.00')).toBeOnTheScreen();
    expect(screen.getByText('Helena Prado · (11) 98765-4321')).toBeOnTheScreen();
    expect(screen.getByText('Owner: Rafael Moura')).toBeOnTheScreen();
    expect(screen.getByText('Prefers mornings.')).toBeOnTheScreen();
  });

  it('shows the company name in the top bar after scrolling', async () => {
    await renderLead(lead);

    await fireEventAsync.scroll(screen.getByText(lead.companyName), {
      nativeEvent: {
        contentOffset: { x: 0, y: 200 },
        contentSize: { width: 390, height: 1000 },
        layoutMeasurement: { width: 390, height: 500 },
      },
    });

    expect(screen.getAllByRole('heading')[0]).toHaveTextContent(lead.companyName);
  });

  it('calls the contact', async () => {
    const { services } = await renderLead(lead);

    await pressButton('Call');

    expect(services.system.openedUrls).toEqual(['tel:+5511987654321']);
  });

  it('moves the lead through the stage picker', async () => {
    await renderLead(lead, { isOffline: true });
    await pressButton('Stage: Prospect');

    await pressButton(/Qualified/);

    expect(await screen.findByRole('button', { name: 'Stage: Qualified' })).toBeOnTheScreen();
  });

  it.each([
    ['an agent', AGENT, WRITE_ACTIONS],
    ['a committee member', VOTER, ['New task']],
    ['an admin', ADMIN, []],
  ])('offers %s only the permitted changes', async (_description, user, expectedActions) => {
    await renderLead(lead, { user });

    expect(WRITE_ACTIONS.filter((name) => screen.queryByRole('button', { name }))).toEqual(expectedActions);
  });

  it("explains why the lead's own change did not sync", async () => {
    const { store, server } = await renderLead(lead);
    server.setError(`PATCH /leads/${lead.id}`, 403, { code: 'owner_required' });

    await act(() => store.dispatch(saveChanges([buildLeadUpdate(lead.id, { version: 1, stage: 'won' })])));

    expect(
      await screen.findByText("Your change to this lead did not sync. Only the lead's owner can do this."),
    ).toBeOnTheScreen();
  });

  it('is replaced by a message when someone else deletes the lead', async () => {
    const { receiveChanges } = await renderLead(lead);

    await receiveChanges({ deletions: [{ collection: 'leads', id: lead.id }] });

    expect(screen.getByText('No longer available')).toBeOnTheScreen();
  });
});

describe('the outcome', () => {
  const wonLead = buildLead({ stage: 'won', wonAt: '2027-01-05T15:00:00Z' });

  it('gives the reason for a loss', async () => {
    await renderLead(buildLead({ stage: 'lost', lostReason: 'Chose a bank.' }));

    expect(screen.getByText('Why it was lost: Chose a bank.')).toBeOnTheScreen();
  });

  it('says that the owner set a win', async () => {
    await renderLead(wonLead);

    expect(screen.getByText(/^Marked as won by its owner on 5 Jan 2027/)).toBeOnTheScreen();
  });

  it('shows the terms of a win in committee', async () => {
    const terms = {
      approvedAmount: 2_000_000_00,
      monthlyRateBasisPoints: 185,
      termMonths: 24,
      guarantees: 'Fleet lien',
      conditions: null,
      validUntil: null,
    };
    const item = buildAgendaItem(buildCommittee(), wonLead, {
      status: 'decided',
      decision: 'approved',
      terms,
    });
    await renderLead({ ...wonLead, approvedItemId: item.id }, { records: { agendaItems: [item] } });

    await pressButton(/The committee approved R\$\s2,000,000.00/);

    expect(screen.getByText('Fleet lien')).toBeOnTheScreen();
  });
});

describe('Activity', () => {
  const stageChange: StageChangeRecord = {
    id: 'stage-change-id',
    changeSequence: 1,
    leadId: lead.id,
    fromStage: 'prospect',
    toStage: 'qualified',
    lostReason: null,
    changedBy: OTHER_AGENT.id,
    changedAt: '2025-03-05T15:00:00Z',
  };

  it('lists the open tasks, and then the history from the latest', async () => {
    const tasks = [
      buildTask({ leadId: lead.id, title: 'Completed task', done: true, doneAt: '2025-03-04T15:00:00Z' }),
      buildTask({ leadId: lead.id, title: 'Open task', dueAt: '2025-03-01T15:00:00Z' }),
    ];
    const visits = [
      buildVisit({ leadId: lead.id, purpose: 'Plant inspection', visitedAt: '2025-03-06T15:00:00Z' }),
    ];
    const expectedTitles = ['Open task', 'Plant inspection', 'From Prospect to Qualified', 'Completed task'];

    await renderLead(lead, { records: { tasks, visits, stageChanges: [stageChange] } });

    const titles = screen.getAllByText(new RegExp(expectedTitles.join('|')));
    expect(titles.map((title) => title.props.children)).toEqual(expectedTitles);
  });

  it('says who changed the stage, and when', async () => {
    await renderLead(lead, { records: { stageChanges: [stageChange] } });

    expect(screen.getByText('5 Mar 2025 12:00 · Rafael Moura')).toBeOnTheScreen();
  });

  it('explains that it is empty', async () => {
    await renderLead(lead);

    expect(screen.getByText('No activity yet')).toBeOnTheScreen();
  });
});

describe('deleting', () => {
  it('lists the records that are deleted with the lead', async () => {
    const visits = [buildVisit({ leadId: lead.id }), buildVisit({ leadId: lead.id })];
    const documents = [buildDocument({ leadId: lead.id })];
    const { services } = await renderLead(lead, { records: { visits, documents } });
    services.dialogs.isConfirmed = false;
    await pressButton('More actions');

    await pressButton('Delete lead');

    expect(services.dialogs.requests[0]?.message).toContain('and with it: 2 visits, 1 document.');
  });

  it('removes the lead and leaves its screen', async () => {
    const { store, navigation } = await renderLead(lead, { isOffline: true });
    await pressButton('More actions');

    await pressButton('Delete lead');

    await screen.findByText('Lead deleted');
    expect(selectLeadsById(store.getState()).size).toBe(0);
    expect(navigation.getCurrentRoute()?.name).toBe('Today');
  });

  it('is disabled, with the reason, after the prospect stage', async () => {
    await renderLead(buildLead({ stage: 'qualified' }));

    await pressButton('More actions');

    expect(screen.getByRole('button', { name: /Only a prospect/ })).toBeDisabled();
  });

  it("is hidden on another agent's lead", async () => {
    await renderLead(buildLead({ ownerId: OTHER_AGENT.id }));

    await pressButton('More actions');

    expect(screen.queryByText('Delete lead')).toBeNull();
  });
});
