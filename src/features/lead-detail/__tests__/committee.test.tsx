import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { buildLeadUpdate } from '../../../../tests/support/changes';
import { pressButton } from '../../../../tests/support/interactions';
import {
  AGENT,
  buildAgendaItem,
  buildCommittee,
  buildDocument,
  buildLead,
  buildMediaItem,
  buildVisit,
  OTHER_AGENT,
  SECRETARY,
  VOTER,
} from '../../../../tests/support/records';
import type { CommitteeStatus, UserRecord } from '../../../shared/api';
import type { AppStore } from '../../../store';
import { saveChanges, syncRecords } from '../../../sync';
import { renderLead } from './renderLead';

const lead = buildLead({ stage: 'proposal' });
const lockedLead = { ...lead, stage: 'committee', isLocked: true } as const;
const committee = buildCommittee({ scheduledAt: '2027-01-22T10:00:00-03:00' });
const item = buildAgendaItem(committee, lead);

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-08T09:41') }));
afterEach(() => jest.useRealTimers());

describe('the Committee tab', () => {
  function openCommitteeTab(): Promise<void> {
    return fireEventAsync.press(screen.getByRole('tab', { name: 'Committee' }));
  }

  it('shows what the dossier has and lacks', async () => {
    const visit = buildVisit({ leadId: lead.id });
    const mediaItems = [buildMediaItem({ parentId: visit.id }), buildMediaItem({ parentId: visit.id })];
    const documents = [buildDocument({ leadId: lead.id, category: 'guarantee' })];
    await renderLead(lead, { records: { visits: [visit], mediaItems, documents } });

    await openCommitteeTab();

    expect(screen.getByText('3 of 7')).toBeOnTheScreen();
    expect(screen.getByLabelText('Photos and videos: 2')).toBeOnTheScreen();
    expect(screen.getByLabelText('Guarantees: 1')).toBeOnTheScreen();
    expect(screen.getByLabelText('Financial statements: Missing')).toBeOnTheScreen();
  });

  it('shows the current item above the earlier decisions', async () => {
    const rejectedItem = buildAgendaItem(buildCommittee(), lead, {
      createdAt: '2026-11-02T12:00:00Z',
      status: 'decided',
      decision: 'rejected',
      reason: 'High leverage',
    });
    const expectedTexts = ['Meeting of 22 Jan 2027', 'Earlier meetings', 'High leverage'];
    await renderLead(lockedLead, { records: { committees: [committee], agendaItems: [rejectedItem, item] } });

    await openCommitteeTab();

    const texts = screen.getAllByText(new RegExp(expectedTexts.join('|')));
    expect(texts.map((text) => text.props.children)).toEqual(expectedTexts);
  });

  it('opens the agenda item', async () => {
    const { navigation } = await renderLead(lockedLead, {
      records: { committees: [committee], agendaItems: [item] },
    });
    await openCommitteeTab();

    await pressButton('Open dossier');

    expect(navigation.getCurrentRoute()).toMatchObject({ name: 'AgendaItem', params: { itemId: item.id } });
  });
});

describe('sending to committee', () => {
  async function renderSendableLead() {
    const app = await renderLead(lead, { records: { committees: [committee] } });
    app.server.setResponse('POST /agenda-items', item);
    return app;
  }

  /** The server has no handler for the edit yet, so it stays in the outbox until its next attempt. */
  async function queueLeadEdit(store: AppStore): Promise<void> {
    await act(() => store.dispatch(saveChanges([buildLeadUpdate(lead.id, { version: 1, product: 'CRI' })])));
    await act(() => store.dispatch(syncRecords()));
  }

  it('names the earliest meeting that is still scheduled for today or later', async () => {
    const committees = [
      committee,
      buildCommittee({ scheduledAt: '2027-01-07T10:00' }),
      buildCommittee({ scheduledAt: '2027-01-08T07:00', status: 'in_session' }),
      buildCommittee({ scheduledAt: '2027-01-08T08:00' }),
    ];

    await renderLead(lead, { records: { committees } });

    expect(screen.getByText('Next meeting: Today 08:00')).toBeOnTheScreen();
  });

  it('shows the new agenda item', async () => {
    await renderSendableLead();

    await pressButton('Send to committee');

    expect(await screen.findByText('Meeting of 22 Jan 2027')).toBeOnTheScreen();
  });

  it('does nothing when the confirmation is cancelled', async () => {
    const { server, services } = await renderSendableLead();
    services.dialogs.isConfirmed = false;

    await pressButton('Send to committee');

    expect(server.listRequestBodies('POST /agenda-items')).toEqual([]);
  });

  it("first delivers the lead's pending changes", async () => {
    const { store, server } = await renderSendableLead();
    await queueLeadEdit(store);
    server.setResponse(`PATCH /leads/${lead.id}`, { ...lead, product: 'CRI', version: 2 });
    const earlierRequestCount = server.requests.length;

    await pressButton('Send to committee');

    await screen.findByText('Sent to the meeting of 22 Jan 2027 at 10:00');
    const routes = server.requests.slice(earlierRequestCount).map(({ route }) => route);
    expect(routes.filter((route) => route !== 'GET /sync')).toEqual([
      `PATCH /leads/${lead.id}`,
      'POST /agenda-items',
    ]);
  });

  it('stops when a pending change cannot be delivered', async () => {
    const { store, server } = await renderSendableLead();
    await queueLeadEdit(store);

    await pressButton('Send to committee');

    expect(await screen.findByText(/changes that have not synced/)).toBeOnTheScreen();
    expect(server.listRequestBodies('POST /agenda-items')).toEqual([]);
  });

  it("shows the server's refusal", async () => {
    const { server } = await renderSendableLead();
    server.setError('POST /agenda-items', 409, { code: 'lead_already_in_committee' });

    await pressButton('Send to committee');

    expect(await screen.findByText("This lead is already on a meeting's agenda.")).toBeOnTheScreen();
  });

  it.each([
    ['Connect to send this lead to committee.', { records: { committees: [committee] }, isOffline: true }],
    ['No meeting is scheduled. Ask a committee secretary to schedule one.', {}],
  ])('is disabled with the reason "%s"', async (expectedReason, options) => {
    await renderLead(lead, options);

    expect(screen.getByRole('button', { name: 'Send to committee' })).toBeDisabled();
    expect(screen.getByText(expectedReason)).toBeOnTheScreen();
  });

  it('is replaced by a notice between the decision and the close of the meeting', async () => {
    await renderLead(
      { ...lockedLead, stage: 'won' },
      { records: { agendaItems: [{ ...item, status: 'decided' }] } },
    );

    expect(screen.queryByRole('button', { name: 'Send to committee' })).toBeNull();
    expect(screen.getByText('This lead stays locked until the meeting closes.')).toBeOnTheScreen();
  });
});

describe('withdrawing from committee', () => {
  const buttonName = 'Withdraw from committee';

  function renderLeadInCommittee(user: UserRecord, status: CommitteeStatus) {
    return renderLead(lockedLead, {
      user,
      records: { committees: [{ ...committee, status }], agendaItems: [item] },
    });
  }

  it.each([
    ['the owner before the meeting', AGENT, 'scheduled'],
    ['a secretary during the meeting', SECRETARY, 'in_session'],
  ] as const)('is allowed for %s', async (_description, user, status) => {
    const route = `POST /agenda-items/${item.id}/withdraw`;
    const { server } = await renderLeadInCommittee(user, status);
    server.setResponse(route, { ...item, status: 'withdrawn' });

    await pressButton(buttonName);

    expect(server.listRequestBodies(route)).toHaveLength(1);
  });

  it('is disabled for the owner during the meeting', async () => {
    await renderLeadInCommittee(AGENT, 'in_session');

    expect(screen.getByRole('button', { name: buttonName })).toBeDisabled();
    expect(screen.getByText(/only a secretary can withdraw/)).toBeOnTheScreen();
  });

  it.each([
    ['another agent', OTHER_AGENT],
    ['a committee member', VOTER],
  ])('is hidden from %s', async (_description, user) => {
    await renderLeadInCommittee(user, 'scheduled');

    expect(screen.queryByRole('button', { name: buttonName })).toBeNull();
  });
});
