import { createSignedInStore } from '../../../../tests/support/createSignedInStore';
import type { FakeDeviceServices } from '../../../../tests/support/device';
import { FAKE_SERVER_URL } from '../../../../tests/support/FakeServer';
import { buildCommittee, SECRETARY } from '../../../../tests/support/records';
import { flushDrafts, loadStore, selectHasUnsentWork, sessionEnded, type AppStore } from '../../../store';
import { signOut, syncRecords } from '../../../sync';
import { selectAttachments } from '../model/attachments';
import { MeetingRecorder } from '../model/MeetingRecorder';

const MEETING = buildCommittee({ status: 'in_session' });
const MINUTE_MS = 60_000;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

async function createRecorder() {
  const { store, services, server } = await createSignedInStore({
    user: SECRETARY,
    records: { committees: [MEETING] },
  });
  services.fileUploader.sendRequest = () => Promise.reject(new Error('Simulated network failure'));
  const recorder = new MeetingRecorder(store, services);
  return { store, services, server, recorder, endSession: recorder.beginSession() };
}

async function recordFor(durationMs: number) {
  const context = await createRecorder();
  await context.recorder.startRecording(MEETING.id);
  await jest.advanceTimersByTimeAsync(durationMs);
  return context;
}

async function restartApp(services: FakeDeviceServices): Promise<AppStore> {
  jest.clearAllTimers();
  const store = await loadStore(services, FAKE_SERVER_URL);
  new MeetingRecorder(store, services).beginSession();
  await jest.advanceTimersByTimeAsync(0);
  return store;
}

function listPartDurations(store: AppStore): (number | null)[] {
  return selectAttachments(store.getState(), MEETING.id).recordings.map((part) => part.durationSec);
}

describe('parts', () => {
  it('queues one part for each pause', async () => {
    const { store, recorder } = await recordFor(5000);

    await recorder.stopRecording(MEETING.id);
    await recorder.startRecording(MEETING.id);
    await jest.advanceTimersByTimeAsync(3000);
    await recorder.stopRecording(MEETING.id);

    expect(listPartDurations(store)).toEqual([5, 3]);
  });

  it('starts a new part every 10 minutes', async () => {
    const { store } = await recordFor(21 * MINUTE_MS);

    expect(listPartDurations(store)).toEqual([600, 600]);
  });

  it('counts elapsed time across parts', async () => {
    const { recorder } = await recordFor(11 * MINUTE_MS);

    expect(recorder.getState()).toMatchObject({ status: 'recording', elapsedSec: 660 });
  });

  it('keeps one part going in the background', async () => {
    const { services } = await recordFor(1000);

    services.system.setForeground(false);
    await jest.advanceTimersByTimeAsync(11 * MINUTE_MS);

    expect(services.audioRecorder.getStatus()).toMatchObject({ isRecording: true, durationMs: 661_000 });
  });

  it('starts one part for a double tap', async () => {
    const { services, recorder } = await createRecorder();

    await Promise.all([recorder.startRecording(MEETING.id), recorder.startRecording(MEETING.id)]);

    expect(services.audioRecorder.parts).toHaveLength(1);
  });

  it('ignores a request to stop another meeting', async () => {
    const { recorder } = await recordFor(1000);

    await recorder.stopRecording(buildCommittee().id);

    expect(recorder.getState().status).toBe('recording');
  });
});

describe('failures', () => {
  it('keeps the audio recorded before a call', async () => {
    const { store, services, recorder } = await recordFor(5000);

    services.audioRecorder.interruptRecording();
    await jest.advanceTimersByTimeAsync(1000);

    expect(recorder.getState().status).toBe('interrupted');
    expect(listPartDurations(store)).toEqual([5]);
  });

  it('stops and keeps the part when another secretary closes the meeting', async () => {
    const { store, server, recorder } = await recordFor(5000);

    server.publishChanges({ committees: [{ ...MEETING, status: 'closed' }] });
    await store.dispatch(syncRecords());
    await jest.advanceTimersByTimeAsync(1000);

    expect(recorder.getState().status).toBe('meetingClosed');
    expect(listPartDurations(store)).toHaveLength(1);
  });

  it('reports a recorder that cannot be prepared', async () => {
    const { services, recorder } = await createRecorder();
    services.audioRecorder.failsPreparation = true;

    await recorder.startRecording(MEETING.id);

    expect(recorder.getState().status).toBe('failed');
  });

  it("records nothing when the part's name cannot be persisted", async () => {
    const { services, recorder } = await createRecorder();
    const startPart = jest.spyOn(services.audioRecorder, 'startPart');
    services.keyValueStore.failsWrites = true;

    await recorder.startRecording(MEETING.id);

    expect(startPart).not.toHaveBeenCalled();
  });
});

describe('after a restart', () => {
  it('queues the part that a crash cut off', async () => {
    const { services } = await recordFor(11 * MINUTE_MS);

    const restartedStore = await restartApp(services);

    expect(listPartDurations(restartedStore)).toEqual([600, null]);
  });

  it('does not queue a part again whose draft was still on disk', async () => {
    const { services, recorder } = await recordFor(5000);
    await recorder.stopRecording(MEETING.id);

    const restartedStore = await restartApp(services);

    expect(restartedStore.getState().outbox.entries).toHaveLength(1);
  });

  it('queues the complete part of a session that expired', async () => {
    const { store, services, endSession } = await recordFor(5000);
    store.dispatch(sessionEnded('expired'));
    endSession();
    await jest.advanceTimersByTimeAsync(0);
    await store.dispatch(flushDrafts());

    const restartedStore = await restartApp(services);

    expect(listPartDurations(restartedStore)).toEqual([5]);
  });
});

test('signing out stops the microphone and leaves nothing for the next user', async () => {
  const { store, services, endSession } = await recordFor(5000);

  await store.dispatch(signOut());
  endSession();
  await jest.advanceTimersByTimeAsync(1000);

  expect(services.audioRecorder.getStatus().isRecording).toBe(false);
  expect(selectHasUnsentWork(store.getState())).toBe(false);
});
