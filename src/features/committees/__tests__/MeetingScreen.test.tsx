import { act, fireEvent, fireEventAsync, screen } from '@testing-library/react-native';
import { fillField, pressButton } from '../../../../tests/support/interactions';
import {
  ADMIN,
  AGENT,
  buildAgendaItem,
  buildCommittee,
  buildLead,
  buildMediaItem,
  SECRETARY,
  VOTER,
} from '../../../../tests/support/records';
import { ITEM, MEETING, MEETING_PATH, renderMeeting } from './meetingFixtures';

const SCHEDULED_MEETING = { ...MEETING, status: 'scheduled' } as const;
const CLOSED_MEETING = { ...MEETING, status: 'closed', closedAt: MEETING.scheduledAt } as const;
const ITEM_PATH = `/agenda-items/${ITEM.id}`;

describe('before the meeting', () => {
  it('starting shows the attendance list', async () => {
    const { server } = await renderMeeting({ committees: [SCHEDULED_MEETING] });
    server.setResponse(`POST ${MEETING_PATH}/start`, MEETING);

    await pressButton('Start meeting');

    expect(screen.getByRole('checkbox', { name: VOTER.name })).toBeEnabled();
  });

  it('a meeting with items cannot be cancelled', async () => {
    await renderMeeting({ committees: [SCHEDULED_MEETING] });

    expect(screen.getByRole('button', { name: /Withdraw its items first/ })).toBeDisabled();
  });

  it('an empty meeting can be cancelled', async () => {
    const { server } = await renderMeeting({ committees: [SCHEDULED_MEETING], agendaItems: [] });
    server.setResponse(`POST ${MEETING_PATH}/cancel`, {
      ...MEETING,
      status: 'closed',
      cancelledAt: MEETING.scheduledAt,
    });

    await pressButton('Cancel meeting');

    expect(screen.getByText('Meeting cancelled')).toBeOnTheScreen();
  });

  it('rescheduling carries the version that the sheet opened with', async () => {
    const { server, receiveChanges } = await renderMeeting({ committees: [SCHEDULED_MEETING] });
    await pressButton('Reschedule meeting');
    await receiveChanges({ committees: [{ ...SCHEDULED_MEETING, version: 2 }] });

    await pressButton('Reschedule');

    expect(server.listRequestBodies(`PATCH ${MEETING_PATH}`)).toMatchObject([{ version: 1 }]);
  });

  it('an item moves down the agenda', async () => {
    const agendaItems = [
      ITEM,
      buildAgendaItem(MEETING, buildLead({ companyName: 'Grãos do Cerrado' }), { order: 2 }),
    ];
    const { server } = await renderMeeting({ committees: [SCHEDULED_MEETING], agendaItems });
    await pressButton('Edit agenda');

    await pressButton(`Move ${ITEM.companyName} down`);

    expect(server.listRequestBodies(`PATCH ${ITEM_PATH}`)).toEqual([{ version: 1, order: 2 }]);
  });

  it('an item is withdrawn', async () => {
    const { server } = await renderMeeting({ committees: [SCHEDULED_MEETING] });
    server.setResponse(`POST ${ITEM_PATH}/withdraw`, { ...ITEM, status: 'withdrawn' });
    await pressButton('Edit agenda');

    await pressButton(`Withdraw: ${ITEM.companyName}`);

    expect(screen.getByText('Withdrawn')).toBeOnTheScreen();
  });
});

describe('attendance', () => {
  const committees = [{ ...MEETING, attendeeIds: [] }];

  it('sends a change made while the previous request is in flight', async () => {
    const { server } = await renderMeeting({ committees });
    server.setResponse(`PATCH ${MEETING_PATH}`, { ...MEETING, version: 2, attendeeIds: [VOTER.id] });

    await act(async () => {
      fireEvent.press(screen.getByRole('checkbox', { name: VOTER.name }));
      fireEvent.press(screen.getByRole('checkbox', { name: SECRETARY.name }));
    });

    expect(server.listRequestBodies(`PATCH ${MEETING_PATH}`)).toEqual([
      { version: 1, attendeeIds: [VOTER.id] },
      { version: 2, attendeeIds: [VOTER.id, SECRETARY.id] },
    ]);
  });

  it('updates the quorum while the request is in flight', async () => {
    const { server } = await renderMeeting({ committees });
    server.setHandler(`PATCH ${MEETING_PATH}`, () => new Promise(() => {}));

    fireEvent.press(screen.getByRole('checkbox', { name: VOTER.name }));

    expect(await screen.findByText('Quorum met')).toBeOnTheScreen();
  });

  it('does not label attendees of a closed meeting with their current voting rights', async () => {
    await renderMeeting({ committees: [{ ...CLOSED_MEETING, attendeeIds: [SECRETARY.id] }] });

    expect(screen.getByRole('checkbox', { name: SECRETARY.name })).not.toHaveTextContent(/No vote/);
  });

  it('reverts a change that the server refuses, and says why', async () => {
    const { server } = await renderMeeting();
    server.setError(`PATCH ${MEETING_PATH}`, 409, { code: 'voter_marked_absent' });

    await fireEventAsync.press(screen.getByRole('checkbox', { name: VOTER.name }));

    expect(screen.getByRole('checkbox', { name: VOTER.name })).toBeChecked();
    expect(screen.getByText('Someone who has voted cannot be marked absent.')).toBeOnTheScreen();
  });
});

describe('decisions', () => {
  const agendaItems = [{ ...ITEM, tally: { approve: 2, reject: 0, abstain: 0 } }];

  async function chooseDecision(name: string): Promise<void> {
    await pressButton(`Decide: ${ITEM.companyName}`);
    await fireEventAsync.press(screen.getByRole('radio', { name }));
  }

  it('names who has yet to vote', async () => {
    await renderMeeting({ agendaItems });

    expect(screen.getByText('Yet to vote: Bruno')).toBeOnTheScreen();
  });

  it('sends an approval with its terms', async () => {
    const { server } = await renderMeeting({ agendaItems });
    await chooseDecision('Approve');
    await fillField('Monthly rate', '1,85');

    await pressButton('Record decision');

    expect(server.listRequestBodies(`PUT ${ITEM_PATH}/decision`)).toMatchObject([
      { decision: 'approved', terms: { approvedAmount: ITEM.requestedAmount, monthlyRateBasisPoints: 185 } },
    ]);
  });

  it('warns when the approved amount exceeds the request', async () => {
    await renderMeeting({ agendaItems });
    await chooseDecision('Approve');

    await fillField('Approved amount', '24000000');

    expect(screen.getByText('This is R$ 21,600,000.00 more than the client requested.')).toBeOnTheScreen();
  });

  it("replaces the form with another secretary's decision", async () => {
    const { receiveChanges } = await renderMeeting({ agendaItems });
    await chooseDecision('Approve');

    await receiveChanges({
      agendaItems: [{ ...ITEM, status: 'decided', decision: 'rejected', reason: 'Too much debt.' }],
    });

    expect(screen.getByText('Too much debt.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Record decision' })).toBeNull();
  });

  it('asks for a justification when an incoming vote ties the tally', async () => {
    const { receiveChanges } = await renderMeeting({ agendaItems });
    await chooseDecision('Approve');
    await receiveChanges({ agendaItems: [{ ...ITEM, tally: { approve: 1, reject: 1, abstain: 0 } }] });

    await pressButton('Record decision');

    expect(screen.getByText('Write the justification for the minutes.')).toBeOnTheScreen();
  });

  it('keeps the form and says why when the request fails', async () => {
    await renderMeeting({ agendaItems });
    await chooseDecision('Approve');
    await fillField('Guarantees', 'Press line');

    await pressButton('Record decision');

    expect(screen.getByText(/server could not be reached/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Guarantees')).toHaveDisplayValue('Press line');
  });

  it('reopens a decided item', async () => {
    const { server } = await renderMeeting({
      agendaItems: [{ ...ITEM, status: 'decided', decision: 'rejected' }],
    });
    server.setResponse(`DELETE ${ITEM_PATH}/decision`, ITEM);
    await pressButton('Edit agenda');

    await pressButton(`Reopen: ${ITEM.companyName}`);

    expect(screen.getByText('Open')).toBeOnTheScreen();
  });
});

describe('closing', () => {
  it('lists the open items first', async () => {
    await renderMeeting();

    await pressButton('Close meeting');

    expect(screen.getByText('1 open item will be postponed')).toBeOnTheScreen();
  });

  it('offers to schedule a meeting for the postponed items', async () => {
    const { server } = await renderMeeting();
    server.setResponse('POST /committees', buildCommittee({ scheduledAt: '2099-03-05T13:00:00Z' }));
    await pressButton('Close meeting');

    await pressButton(/Schedule a meeting first/);
    await pressButton('Schedule');

    expect(screen.getByText('Postponed items move to the meeting of 5 Mar 2099.')).toBeOnTheScreen();
  });

  it('leaves the meeting open when the minutes cannot be stored', async () => {
    const { server } = await renderMeeting();
    await fillField('Minutes', 'Last words.');
    await pressButton('Close meeting');

    await pressButton('Close and lock voting');

    expect(screen.getByText(/latest minutes were not saved/)).toBeOnTheScreen();
    expect(server.listRequestBodies(`POST ${MEETING_PATH}/close`)).toEqual([]);
  });

  it('is disabled offline', async () => {
    await renderMeeting({}, { isOffline: true });

    expect(screen.getByRole('button', { name: 'Close meeting' })).toBeDisabled();
  });

  it('makes the minutes PDF available to share', async () => {
    const { services } = await renderMeeting({ committees: [CLOSED_MEETING] }, { user: VOTER });

    await pressButton('Share Minutes (PDF)');

    expect(services.fileViewer.sharedFiles).toMatchObject([
      {
        source: {
          uri: expect.stringContaining(`${MEETING_PATH}/minutes.pdf`),
          headers: { Authorization: 'Bearer token' },
        },
      },
    ]);
  });
});

describe('access', () => {
  it.each([
    ['a secretary after the close', SECRETARY, CLOSED_MEETING],
    ['a member', VOTER, MEETING],
    ['an admin', ADMIN, MEETING],
  ])('is read-only for %s', async (_description, user, committee) => {
    await renderMeeting({ committees: [committee] }, { user });

    expect(screen.getByText('Opened.')).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: VOTER.name })).toBeDisabled();
    expect(
      screen.queryByRole('button', { name: /^(Decide|Edit agenda|Record|Attach|Close meeting)/ }),
    ).toBeNull();
  });

  it('shows an agent the agenda without minutes, recordings or files', async () => {
    const mediaItems = (['audio', 'file'] as const).map((kind) =>
      buildMediaItem({ parentId: MEETING.id, kind }),
    );

    await renderMeeting({ committees: [{ ...CLOSED_MEETING, minutes: null }], mediaItems }, { user: AGENT });

    expect(screen.getByText(ITEM.companyName)).toBeOnTheScreen();
    expect(screen.queryByText(/Minutes|Recordings|Files/)).toBeNull();
  });
});
