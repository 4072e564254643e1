import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { SAMPLE_PDF } from '../../../../tests/support/device/sampleFiles';
import { fillField, pressButton } from '../../../../tests/support/interactions';
import { buildMediaItem } from '../../../../tests/support/records';
import { selectEntries, selectHasUnsentWork } from '../../../store';
import { MAX_MINUTES_LENGTH } from '../model/minutes';
import { MEETING, MEETING_PATH, renderMeeting } from './meetingFixtures';

const MINUTES_ROUTE = `PATCH ${MEETING_PATH}`;

function advanceTime(durationMs: number): Promise<void> {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

function typeMinutes(text: string): Promise<void> {
  return fillField('Minutes', text);
}

describe('minutes', () => {
  async function renderConflict() {
    const { server, receiveChanges } = await renderMeeting();
    server.setError(MINUTES_ROUTE, 409, { code: 'version_conflict' });
    await typeMinutes('Mine');
    await receiveChanges({ committees: [{ ...MEETING, version: 2, minutes: 'Theirs' }] });
    await advanceTime(2000);
    server.setError(MINUTES_ROUTE, 503);
  }

  it('are sent once after a run of keystrokes, even if the user has left the screen', async () => {
    const { server } = await renderMeeting();
    await typeMinutes('Opened. I');
    await typeMinutes('Opened. Item 1');

    await pressButton('Back');
    await advanceTime(2000);

    expect(server.listRequestBodies(MINUTES_ROUTE)).toEqual([{ version: 1, minutes: 'Opened. Item 1' }]);
  });

  it('show both texts after a conflict', async () => {
    await renderConflict();

    expect(screen.getByText('Theirs')).toBeOnTheScreen();
    expect(screen.getByLabelText('Minutes')).toHaveDisplayValue('Mine');
  });

  it('keep the text typed after a conflict arrives', async () => {
    await renderConflict();
    await typeMinutes('Mine, continued');

    await pressButton('Keep both');

    expect(screen.getByLabelText('Minutes')).toHaveProp('value', 'Theirs\n\nMine, continued');
  });

  it.each([
    ['Keep both', 'Theirs\n\nMine'],
    ['Keep mine', 'Mine'],
    ['Keep theirs', 'Theirs'],
  ])('are resolved by %j', async (buttonName, expected) => {
    await renderConflict();

    await pressButton(buttonName);

    expect(screen.getByLabelText('Minutes')).toHaveProp('value', expected);
  });

  it('remain readable when another secretary closes the meeting first', async () => {
    const { server, receiveChanges } = await renderMeeting();
    server.setError(MINUTES_ROUTE, 409, { code: 'committee_closed' });
    await typeMinutes('Mine');

    await receiveChanges({ committees: [{ ...MEETING, status: 'closed' }] });
    await advanceTime(2000);

    expect(screen.getByText(/Your last edit is not in the minutes/)).toBeOnTheScreen();
    expect(screen.getByText('Mine')).toBeOnTheScreen();
  });

  it('can be discarded when they are too long and the meeting has closed', async () => {
    const { store, receiveChanges } = await renderMeeting();
    await typeMinutes('x'.repeat(MAX_MINUTES_LENGTH + 1));
    await receiveChanges({ committees: [{ ...MEETING, status: 'closed' }] });

    await pressButton('Discard');

    expect(selectHasUnsentWork(store.getState())).toBe(false);
  });
});

describe('recording', () => {
  it('does not start when the reminder to tell those present is declined', async () => {
    const { services } = await renderMeeting();
    services.dialogs.isConfirmed = false;

    await pressButton('Record');

    expect(services.dialogs.requests).toMatchObject([{ title: 'Tell everyone present' }]);
    expect(services.audioRecorder.parts).toEqual([]);
  });

  it('shows the elapsed time', async () => {
    await renderMeeting();

    await pressButton('Record');
    await advanceTime(3000);

    expect(screen.getByText('0:03')).toBeOnTheScreen();
  });

  it('continues on other screens, with an indicator that leads back', async () => {
    await renderMeeting();
    await pressButton('Record');
    await pressButton('Back');

    await pressButton('Recording the meeting');

    expect(screen.getByRole('button', { name: 'Pause recording' })).toBeOnTheScreen();
  });

  it('reports an interruption on other screens', async () => {
    const { services } = await renderMeeting();
    await pressButton('Record');
    await pressButton('Back');

    services.audioRecorder.interruptRecording();
    await advanceTime(1000);

    expect(screen.getByRole('button', { name: 'The meeting recording stopped' })).toBeOnTheScreen();
  });

  it('leads to the system settings when the microphone is denied', async () => {
    const { services } = await renderMeeting();
    services.audioRecorder.permission = 'denied';
    await pressButton('Record');

    await pressButton(/Allow access to the microphone/);

    expect(services.system.openSettingsCallCount).toBe(1);
  });

  it('releases the microphone when the session expires', async () => {
    const { server, services, receiveChanges } = await renderMeeting();
    await pressButton('Record');
    server.setError('GET /sync', 401);

    await receiveChanges({});

    expect(services.audioRecorder.getStatus().isRecording).toBe(false);
  });
});

describe('playback', () => {
  async function playRecording() {
    const mediaItems = [buildMediaItem({ parentId: MEETING.id, kind: 'audio', durationSec: 60 })];
    const { services } = await renderMeeting({ mediaItems });
    await pressButton(/Part 1/);
    return services.audioPlayback.players;
  }

  it('seeks to the position touched', async () => {
    const [player] = await playRecording();
    await fireEventAsync(screen.getByRole('slider'), 'layout', { nativeEvent: { layout: { width: 200 } } });

    await fireEventAsync(screen.getByRole('slider'), 'responderRelease', { nativeEvent: { locationX: 150 } });

    expect(player?.status).toMatchObject({ isPlaying: true, positionSec: 45 });
  });

  it('resumes from the same position after a failure', async () => {
    const players = await playRecording();
    await pressButton('Forward 15 seconds');
    act(() => players[0]?.updateStatus({ hasFailed: true, isPlaying: false }));

    await pressButton(/could not be played/);

    expect(players[1]?.status).toMatchObject({ isPlaying: true, positionSec: 15 });
  });

  it('releases the player when the user leaves', async () => {
    const [player] = await playRecording();

    await pressButton('Back');

    expect(player?.isReleased).toBe(true);
  });
});

describe('attaching a file', () => {
  async function renderWithPickedFile(bytes: Uint8Array) {
    const { store, services } = await renderMeeting({}, { isOffline: true });
    const uri = services.fileStore.addTemporaryFile('opinion.pdf', bytes);
    services.mediaPicker.selectedDocument = { uri, fileName: 'opinion.pdf', mimeType: 'application/pdf' };
    return { store, services };
  }

  it('queues its upload', async () => {
    const { store } = await renderWithPickedFile(SAMPLE_PDF);

    await pressButton('Attach');

    expect(selectEntries(store.getState())).toMatchObject([
      { payload: { parentType: 'meeting', parentId: MEETING.id, kind: 'file', fileName: 'opinion.pdf' } },
    ]);
  });

  it('keeps no copy when the user declines', async () => {
    const { services } = await renderWithPickedFile(SAMPLE_PDF);
    services.dialogs.isConfirmed = false;

    await pressButton('Attach');

    expect(services.fileStore.listStorageNames()).toEqual([]);
  });

  it('names the size limit when the file exceeds it', async () => {
    await renderWithPickedFile(new Uint8Array(30 * 1024 ** 2));

    await pressButton('Attach');

    expect(screen.getByText(/25 MB limit/)).toBeOnTheScreen();
  });
});
