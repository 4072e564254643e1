import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { fillField, pressButton } from '../../../../tests/support/interactions';
import { AGENT, buildVote } from '../../../../tests/support/records';
import type { VoteRecord } from '../../../shared/api';
import { selectHasUnsentWork } from '../../../store';
import { selectCommentDraftItems } from '../model/castVote';
import { COMMITTEE, ITEM, renderAgendaItem } from './renderAgendaItem';

const VOTE_ROUTE = `POST /agenda-items/${ITEM.id}/votes`;
const COMMENT = 'With the press line as collateral.';

function buildVotedItem(overrides: Partial<VoteRecord> = {}) {
  const vote = buildVote({ agendaItemId: ITEM.id, ...overrides });
  return { ...ITEM, votes: [vote], tally: { ...ITEM.tally, [vote.choice]: 1 } };
}

function getVoteButton(name: string) {
  return screen.getByRole('radio', { name });
}

async function enterComment(text: string) {
  await fillField('Comment (optional)', text);
}

describe('casting a vote', () => {
  it('sends the choice with the trimmed comment', async () => {
    const { server } = await renderAgendaItem();
    await enterComment(` ${COMMENT}\n`);

    await fireEventAsync.press(getVoteButton('Reject'));

    expect(server.listRequestBodies(VOTE_ROUTE)).toEqual([
      { choice: 'reject', comment: COMMENT, conflictOfInterest: false },
    ]);
  });

  it('confirms the recorded choice on screen and with haptics', async () => {
    const { server, services } = await renderAgendaItem();
    server.setResponse(VOTE_ROUTE, buildVotedItem());

    await fireEventAsync.press(getVoteButton('Approve'));

    expect(getVoteButton('Approve')).toBeChecked();
    expect(services.haptics.playedEffects).toEqual(['success']);
  });

  it('shows "Connect to vote" and disables the buttons offline', async () => {
    await renderAgendaItem({ isOffline: true });

    expect(screen.getByText('Connect to vote')).toBeOnTheScreen();
    expect(getVoteButton('Approve')).toBeDisabled();
  });

  it('shows "Connect to vote" when the request gets no response', async () => {
    await renderAgendaItem();

    await fireEventAsync.press(getVoteButton('Approve'));

    expect(screen.getByText('Connect to vote')).toBeOnTheScreen();
    expect(getVoteButton('Approve')).not.toBeChecked();
  });

  it('refetches a vote that counted although its response was lost', async () => {
    const { server } = await renderAgendaItem();
    server.publishChanges({ agendaItems: [buildVotedItem()] });

    await fireEventAsync.press(getVoteButton('Approve'));

    expect(await screen.findByRole('radio', { name: 'Approve', checked: true })).toBeOnTheScreen();
    expect(screen.queryByText('Connect to vote')).toBeNull();
  });

  it.each([403, 409])("shows the server's message for status %d", async (status) => {
    const { server } = await renderAgendaItem();
    server.setError(VOTE_ROUTE, status, { code: 'voting_suspended', message: 'Voting is suspended.' });

    await fireEventAsync.press(getVoteButton('Approve'));

    expect(screen.getByText('Voting is suspended.')).toBeOnTheScreen();
  });
});

describe('the confirmation', () => {
  it('names the choice, the client and the amount', async () => {
    const { services } = await renderAgendaItem();

    await fireEventAsync.press(getVoteButton('Reject'));

    expect(services.dialogs.requests).toMatchObject([
      {
        title: 'Vote to reject?',
        message: expect.stringMatching(/^Metalúrgica Serra Azul requests R\$\s2,400,000.00/),
      },
    ]);
  });

  it('sends no vote when it is declined', async () => {
    const { server, services } = await renderAgendaItem();
    services.dialogs.isConfirmed = false;

    await fireEventAsync.press(getVoteButton('Approve'));

    expect(server.listRequestBodies(VOTE_ROUTE)).toEqual([]);
  });
});

describe('a conflict of interest', () => {
  it('is sent as an abstention', async () => {
    const { server } = await renderAgendaItem();

    await fireEventAsync.press(screen.getByRole('checkbox', { name: 'I have a conflict of interest' }));

    expect(server.listRequestBodies(VOTE_ROUTE)).toMatchObject([
      { choice: 'abstain', conflictOfInterest: true },
    ]);
  });

  it('disables Approve and Reject', async () => {
    await renderAgendaItem({ item: buildVotedItem({ choice: 'abstain', conflictOfInterest: true }) });

    expect(getVoteButton('Approve')).toBeDisabled();
    expect(getVoteButton('Reject')).toBeDisabled();
  });
});

describe('the comment', () => {
  it('can be added to a recorded vote', async () => {
    const { server } = await renderAgendaItem({ item: buildVotedItem({ choice: 'reject' }) });
    await enterComment(COMMENT);

    await pressButton('Send comment');

    expect(server.listRequestBodies(VOTE_ROUTE)).toMatchObject([{ choice: 'reject', comment: COMMENT }]);
  });

  it('stays with the vote when the choice changes', async () => {
    const { server } = await renderAgendaItem({ item: buildVotedItem({ comment: COMMENT }) });

    await fireEventAsync.press(getVoteButton('Reject'));

    expect(server.listRequestBodies(VOTE_ROUTE)).toMatchObject([{ comment: COMMENT }]);
  });

  it('gets a field message when it is too long', async () => {
    await renderAgendaItem();

    await enterComment('x'.repeat(1001));

    expect(screen.getByText(/1,000 characters/)).toBeOnTheScreen();
  });

  it('is restored when the item is opened again', async () => {
    const { navigation } = await renderAgendaItem();
    await enterComment(COMMENT);
    await act(async () => navigation.goBack());

    await act(async () => navigation.navigate('AgendaItem', { itemId: ITEM.id }));

    expect(screen.getByLabelText('Comment (optional)')).toHaveDisplayValue(COMMENT);
  });

  it('is no longer unsent work once it is recorded', async () => {
    const { server, store } = await renderAgendaItem();
    server.setResponse(VOTE_ROUTE, buildVotedItem({ comment: COMMENT }));
    await enterComment(COMMENT);

    await fireEventAsync.press(getVoteButton('Approve'));

    expect(selectHasUnsentWork(store.getState())).toBe(false);
  });

  it('lists its item as unsent work while it is not recorded', async () => {
    const { store } = await renderAgendaItem();

    await enterComment(COMMENT);

    expect(selectCommentDraftItems(store.getState())).toMatchObject([{ id: ITEM.id }]);
  });

  it('follows a later change from another device once it is recorded', async () => {
    const { receiveChanges } = await renderAgendaItem();
    await enterComment(COMMENT);
    await receiveChanges({ agendaItems: [buildVotedItem({ comment: COMMENT })] });

    await receiveChanges({ agendaItems: [buildVotedItem({ comment: 'Revised.' })] });

    expect(screen.getByLabelText('Comment (optional)')).toHaveDisplayValue('Revised.');
  });

  it('stays readable when the item is decided before it is sent', async () => {
    const { receiveChanges } = await renderAgendaItem();
    await enterComment(COMMENT);

    await receiveChanges({ agendaItems: [{ ...ITEM, status: 'decided', decision: 'postponed' }] });

    expect(screen.getByText(COMMENT)).toBeOnTheScreen();
  });

  it('can be discarded after voting has ended', async () => {
    const { store, services, receiveChanges } = await renderAgendaItem();
    await enterComment(COMMENT);
    await receiveChanges({ agendaItems: [{ ...ITEM, status: 'withdrawn' }] });
    services.dialogs.isConfirmed = true;

    await pressButton('Discard comment');

    expect(selectHasUnsentWork(store.getState())).toBe(false);
  });
});

test('an absent voter gets the reason instead of the buttons', async () => {
  await renderAgendaItem({ records: { committees: [{ ...COMMITTEE, attendeeIds: [] }] } });

  expect(screen.queryByRole('radio', { name: 'Approve' })).toBeNull();
  expect(screen.getByText('Ask the secretary to mark you as present before you vote.')).toBeOnTheScreen();
});

test('a closed meeting shows the final choice, disabled', async () => {
  await renderAgendaItem({
    item: buildVotedItem({ choice: 'reject' }),
    records: { committees: [{ ...COMMITTEE, status: 'closed' }] },
  });

  expect(screen.getByRole('radio', { name: 'Reject', checked: true })).toBeDisabled();
});

describe('the tally', () => {
  it('names who has yet to vote', async () => {
    await renderAgendaItem();

    expect(screen.getByRole('group', { name: 'Bruno Lima (you)' })).toHaveTextContent(/Waiting/);
  });

  it('gives an agent the live counts without names', async () => {
    const { receiveChanges } = await renderAgendaItem({ user: AGENT, item: { votes: null } });

    await receiveChanges({ agendaItems: [{ ...buildVotedItem(), votes: null }] });

    expect(screen.getByLabelText('1 approve, 0 reject, 0 abstain')).toBeOnTheScreen();
    expect(screen.queryByText('Bruno Lima')).toBeNull();
  });
});
