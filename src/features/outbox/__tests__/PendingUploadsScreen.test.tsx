import { act, screen } from '@testing-library/react-native';
import { buildLeadCreation, buildTaskCreation, buildVisitChanges } from '../../../../tests/support/changes';
import { pressButton } from '../../../../tests/support/interactions';
import { buildTask } from '../../../../tests/support/records';
import * as listItemModule from '../../../shared/ui/lists/ListItem';
import { MEGABYTE, LEAD, VIDEO_UPLOAD, renderPendingUploads } from './pendingUploadsSupport';

describe('the list', () => {
  it('says that nothing is pending', async () => {
    await renderPendingUploads();

    expect(screen.getByText('Nothing to send')).toBeOnTheScreen();
  });

  it('shows a visit and its files as one local row while offline', async () => {
    const { services, queueChanges } = await renderPendingUploads({ isOffline: true });

    await queueChanges(buildVisitChanges(LEAD.id, services.fileStore, 2));

    expect(screen.getByRole('button', { name: /Plant inspection/ })).toHaveTextContent(
      /Visit · Metalúrgica Serra Azul · 2 files.*Local/,
    );
  });

  it('renders only the first rows of 500 entries', async () => {
    const { queueChanges } = await renderPendingUploads({ isOffline: true });

    await queueChanges(Array.from({ length: 500 }, () => buildTaskCreation()));

    expect(screen.getAllByText('Call back').length).toBeLessThan(50);
  });

  it('shows the progress of all the files of a visit', async () => {
    const { services, queueChanges } = await renderPendingUploads();
    services.fileUploader.sendRequest = () => new Promise(() => {});
    await queueChanges([VIDEO_UPLOAD]);

    act(() => services.fileUploader.requests[0]?.onProgress(8 * MEGABYTE, 15 * MEGABYTE));

    expect(screen.getByText('File 2 of 2 · 12 of 19 MB')).toBeOnTheScreen();
    expect(screen.getByRole('progressbar', { name: 'Uploading Plant inspection' })).toHaveAccessibilityValue({
      now: 63,
    });
  });

  it('renders only the uploading row again on a progress event', async () => {
    const listItemSpy = jest.spyOn(listItemModule, 'ListItem');
    const { server, services, queueChanges } = await renderPendingUploads();
    server.setHandler('POST /leads', () => new Promise(() => {}));
    services.fileUploader.sendRequest = () => new Promise(() => {});
    await queueChanges([VIDEO_UPLOAD, buildLeadCreation(), buildTaskCreation()]);
    listItemSpy.mockClear();

    act(() => services.fileUploader.requests[0]?.onProgress(8 * MEGABYTE, 15 * MEGABYTE));

    expect(listItemSpy.mock.calls.map(([props]) => props.title)).toEqual(['Plant inspection']);
  });
});

describe('Sync now', () => {
  it('sends an entry without waiting for its backoff', async () => {
    const { server, queueChanges } = await renderPendingUploads();
    await queueChanges([buildTaskCreation()]);
    await screen.findByText(/Next attempt at/);
    server.setResponse('POST /tasks', buildTask());

    await pressButton('Sync now');

    expect(await screen.findByText('Everything is up to date')).toBeOnTheScreen();
  });

  it('is disabled while offline, and says why', async () => {
    await renderPendingUploads({ isOffline: true });

    expect(screen.getByRole('button', { name: 'Sync now' })).toBeDisabled();
    expect(screen.getByText('Connect to sync.')).toBeOnTheScreen();
  });
});

it('offers Retry after the fifth failed attempt', async () => {
  const { server, queueChanges } = await renderPendingUploads();
  server.setError('POST /tasks', 500);
  await queueChanges([buildTaskCreation()]);

  await act(() => jest.advanceTimersByTimeAsync(5_000 + 30_000 + 300_000 + 300_000));

  expect(screen.getByText(/It is safe on this phone/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retry: Call back' })).toBeOnTheScreen();
});
