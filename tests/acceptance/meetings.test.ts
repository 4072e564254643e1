import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import type { AxiosInstance } from 'axios';
import type { CommitteeRecord } from '../../src/shared/api';
import { createApiClient } from '../support/server/apiClient';
import { pressControl, server, signInAs } from './support/app';

let otherSecretary: AxiosInstance;

beforeAll(async () => {
  otherSecretary = await createApiClient(server, 'multi-role');
});

/** Starts a meeting and opens it as the secretary. `time` must be unique among the tests. */
async function openNewMeeting(time: string) {
  const { data: committee } = await otherSecretary.post('/committees', {
    scheduledAt: `2099-03-05T${time}:00-03:00`,
  });
  const path = `/committees/${committee.id}`;
  await otherSecretary.post(`${path}/start`);
  const services = await signInAs('secretary');
  await pressControl('tab', 'Committees');
  await pressControl('button', new RegExp(`2099 · ${time}`));
  const fetchMeeting = async () => (await otherSecretary.get<CommitteeRecord>(path)).data;
  return { services, path, fetchMeeting };
}

async function typeMinutes(text: string): Promise<void> {
  await fireEventAsync.changeText(await screen.findByLabelText('Minutes'), text);
}

async function closeMeeting(): Promise<void> {
  await pressControl('button', 'Close meeting');
  await pressControl('button', 'Close and lock voting');
  await screen.findByText('Minutes (PDF)');
}

test("text typed just before closing is in the closed meeting's minutes", async () => {
  const { fetchMeeting } = await openNewMeeting('09:00');
  await typeMinutes('Nothing further; the meeting was adjourned.');

  await closeMeeting();

  expect(await fetchMeeting()).toMatchObject({
    status: 'closed',
    minutes: 'Nothing further; the meeting was adjourned.',
  });
});

test('a recording in progress at the close is uploaded afterwards', async () => {
  const { services, fetchMeeting } = await openNewMeeting('10:00');
  const { sendRequest } = services.fileUploader;
  let resumeUploads = (): void => {};
  const uploadsResumed = new Promise<void>((resolve) => {
    resumeUploads = resolve;
  });
  services.fileUploader.sendRequest = (request) => uploadsResumed.then(() => sendRequest(request));
  await pressControl('button', 'Record');
  await closeMeeting();
  const [mediaId] = (await fetchMeeting()).pendingMediaIds;

  resumeUploads();

  const response = await waitFor(() => otherSecretary.get(`/media/${mediaId}/content`));
  expect(response.headers['content-type']).toBe('audio/mp4');
});

test('marking attendance while typing the minutes causes no conflict', async () => {
  const { fetchMeeting } = await openNewMeeting('11:00');

  await typeMinutes('Bruno arrived.');
  await pressControl('checkbox', 'Bruno Lima');
  await screen.findByText(/^Saved \d/);

  expect(await fetchMeeting()).toMatchObject({
    minutes: 'Bruno arrived.',
    attendeeIds: [expect.any(String)],
  });
});

test("minutes typed offline can be combined with a second secretary's", async () => {
  const { services, path, fetchMeeting } = await openNewMeeting('12:00');
  await act(async () => services.networkMonitor.setOnline(false));
  await typeMinutes('Typed offline.');
  await otherSecretary.patch(path, { version: (await fetchMeeting()).version, minutes: 'Typed by Rita.' });
  await act(async () => services.networkMonitor.setOnline(true));

  await pressControl('button', 'Keep both');
  await screen.findByText(/^Saved \d/);

  expect((await fetchMeeting()).minutes).toBe('Typed by Rita.\n\nTyped offline.');
});
