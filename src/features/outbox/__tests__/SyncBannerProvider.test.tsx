import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { buildLeadUpdate, buildTaskCreation } from '../../../../tests/support/changes';
import { pressButton } from '../../../../tests/support/interactions';
import { buildCommittee, buildLead, buildTask, SECRETARY } from '../../../../tests/support/records';
import { renderScreen } from '../../../../tests/support/renderScreen';
import { forceSync, saveChanges } from '../../../sync';

const LEAD = buildLead();
const LEAD_UPDATE = buildLeadUpdate(LEAD.id, { version: 1, notes: 'Call on Monday' });

function renderToday({ isOffline = false } = {}) {
  return renderScreen('Tabs', { screen: 'Today' }, { isOffline, records: { leads: [LEAD] } });
}

describe('the banner', () => {
  it('counts the changes saved while offline', async () => {
    const { store } = await renderToday({ isOffline: true });

    await act(() => store.dispatch(saveChanges([LEAD_UPDATE, buildTaskCreation()])));

    expect(screen.getByText('Offline · 2 changes saved on this phone')).toBeOnTheScreen();
  });

  it('opens Pending uploads', async () => {
    const { navigation } = await renderToday({ isOffline: true });

    await pressButton(/^Offline/);

    expect(navigation.getCurrentRoute()?.name).toBe('PendingUploads');
  });

  it('is absent from Pending uploads', async () => {
    await renderScreen('PendingUploads', undefined, { isOffline: true });

    expect(screen.queryByRole('button', { name: /^Offline/ })).not.toBeOnTheScreen();
  });

  it('leaves the recording indicator on Pending uploads', async () => {
    const committee = buildCommittee({ status: 'in_session' });
    const { navigation } = await renderScreen(
      'Meeting',
      { committeeId: committee.id },
      { user: SECRETARY, records: { committees: [committee] } },
    );
    await pressButton('Record');

    await act(async () => navigation.navigate('PendingUploads'));

    expect(screen.getByRole('button', { name: /^Recording/ })).toBeOnTheScreen();
  });

  it('reports an unreachable server', async () => {
    const { server, receiveChanges } = await renderToday();
    server.setError('GET /sync', 502);

    await receiveChanges({});

    expect(screen.getByText('Server unreachable · trying again')).toBeOnTheScreen();
  });

  it('counts only the changes that need attention when there are any', async () => {
    const { store, server } = await renderToday();
    server.setError(`PATCH /leads/${LEAD.id}`, 409, { code: 'lead_locked' });

    await act(() => store.dispatch(saveChanges([LEAD_UPDATE, buildTaskCreation()])));

    expect(await screen.findByText('1 change needs your attention')).toBeOnTheScreen();
  });

  it('appears only after a change has been sending for four seconds', async () => {
    const { store, server } = await renderToday();
    server.setHandler('POST /tasks', () => new Promise(() => {}));

    await act(() => store.dispatch(saveChanges([buildTaskCreation()])));
    expect(screen.queryByText('Sending 1 change…')).not.toBeOnTheScreen();

    await act(() => jest.advanceTimersByTimeAsync(4_000));
    expect(screen.getByText('Sending 1 change…')).toBeOnTheScreen();
  });

  it('waits again for the save that follows a slow one', async () => {
    const { store, server } = await renderToday();
    await act(() => store.dispatch(saveChanges([buildTaskCreation()])));
    await act(() => jest.advanceTimersByTimeAsync(4_000));
    server.setResponse('POST /tasks', buildTask());
    await act(() => store.dispatch(forceSync()));

    await act(() => store.dispatch(saveChanges([LEAD_UPDATE])));

    expect(screen.queryByText(/^Sending/)).not.toBeOnTheScreen();
  });
});

describe('the toast', () => {
  it.each([
    ['version_conflict', 'Changed by someone else; reloaded.'],
    ['lead_locked', 'The change to “Transportes Ipê” was not accepted.'],
  ])('announces the error %s', async (code, expectedMessage) => {
    const { store, server } = await renderToday();
    server.setError(`PATCH /leads/${LEAD.id}`, 409, { code });

    await act(() => store.dispatch(saveChanges([LEAD_UPDATE])));

    expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
  });

  it('opens Pending uploads', async () => {
    const { store, server, navigation } = await renderToday();
    server.setError(`PATCH /leads/${LEAD.id}`, 409, { code: 'version_conflict' });
    await act(() => store.dispatch(saveChanges([LEAD_UPDATE])));

    await fireEventAsync.press(await screen.findByRole('button', { name: 'Review' }));

    expect(navigation.getCurrentRoute()?.name).toBe('PendingUploads');
  });
});
