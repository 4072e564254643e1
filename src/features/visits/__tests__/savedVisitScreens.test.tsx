import { act, screen } from '@testing-library/react-native';
import { buildVisitChanges } from '../../../../tests/support/changes';
import { fillField, pressButton } from '../../../../tests/support/interactions';
import { buildLead, buildVisit, OTHER_AGENT } from '../../../../tests/support/records';
import { renderScreen } from '../../../../tests/support/renderScreen';
import { selectEntries, selectVisitsById, type Change } from '../../../store';
import { saveChanges, syncRecords } from '../../../sync';

const LEAD = buildLead();
const VISIT = buildVisit({ leadId: LEAD.id, findings: 'One shift.', nextSteps: 'Send the proposal.' });
const records = { leads: [LEAD], visits: [VISIT] };

describe('detail', () => {
  test('the author can correct a synced visit but not delete it', async () => {
    await renderScreen('VisitDetail', { visitId: VISIT.id }, { records });

    expect(screen.getByRole('button', { name: 'Correct text' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Delete' })).not.toBeOnTheScreen();
  });

  test('another agent only reads it', async () => {
    await renderScreen('VisitDetail', { visitId: VISIT.id }, { records, user: OTHER_AGENT });

    expect(screen.getByText('One shift.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Correct text' })).not.toBeOnTheScreen();
  });

  test("counts the files that are still on the author's phone", async () => {
    const visit = buildVisit({ mediaIds: ['a', 'b'], pendingMediaIds: ['a', 'b'], syncState: 'uploading' });

    await renderScreen(
      'VisitDetail',
      { visitId: visit.id },
      { records: { visits: [visit] }, user: OTHER_AGENT },
    );

    expect(screen.getByText(/2 files have yet to arrive/)).toBeOnTheScreen();
  });

  test('opens a task form with the next steps', async () => {
    const { navigation } = await renderScreen('VisitDetail', { visitId: VISIT.id }, { records });

    await pressButton('Create a follow-up task');

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'TaskForm',
      params: { leadId: LEAD.id, title: 'Send the proposal' },
    });
  });

  test('deleting an unsynced visit deletes its files', async () => {
    const { store, services } = await renderScreen(
      'LeadDetail',
      { leadId: LEAD.id },
      { records: { leads: [LEAD] }, isOffline: true },
    );
    await act(() => store.dispatch(saveChanges(buildVisitChanges(LEAD.id, services.fileStore, 2))));
    await pressButton(/Plant inspection/);

    await pressButton('Delete');

    expect(selectVisitsById(store.getState()).size).toBe(0);
    expect(services.fileStore.listStorageNames()).toEqual([]);
  });
});

describe('correction', () => {
  test('queues only the changed field, with the version that the form opened with', async () => {
    const { store, receiveChanges } = await renderScreen(
      'VisitCorrection',
      { visitId: VISIT.id },
      { records },
    );
    await fillField('Findings', 'Two shifts.');
    await receiveChanges({ visits: [{ ...VISIT, purpose: 'Audit', version: 2 }] });

    await pressButton('Save correction');

    expect(selectEntries(store.getState())[0]).toHaveProperty('payload', {
      version: 1,
      findings: 'Two shifts.',
    });
  });

  test('keeps the typed text when the visit is deleted', async () => {
    const { receiveChanges } = await renderScreen('VisitCorrection', { visitId: VISIT.id }, { records });
    await fillField('Findings', 'Two shifts.');

    await receiveChanges({ deletions: [{ collection: 'leads', id: LEAD.id }] });

    expect(screen.getByLabelText('Findings')).toHaveDisplayValue('Two shifts.');
    expect(screen.getByRole('button', { name: 'Save correction' })).toBeDisabled();
  });

  /** Sends `change`, which the server must refuse, and opens its entry offline. */
  async function openRefusedChange(
    { store, services, navigation }: Awaited<ReturnType<typeof renderScreen>>,
    change: Change,
  ) {
    await act(async () => {
      await store.dispatch(saveChanges([change]));
      await store.dispatch(syncRecords());
      services.networkMonitor.setOnline(false);
      navigation.navigate('VisitCorrection', {
        visitId: change.recordId,
        entryId: selectEntries(store.getState())[0]?.id,
      });
    });
  }

  test('a conflicting edit is queued again on the newer version', async () => {
    const app = await renderScreen('VisitDetail', { visitId: VISIT.id }, { records });
    const currentRecord = { ...VISIT, version: 2, changeSequence: 100 };
    app.server.setError(`PATCH /visits/${VISIT.id}`, 409, { code: 'version_conflict', currentRecord });
    const payload = { version: 1, findings: 'Two shifts.' };
    await openRefusedChange(app, { op: 'updateVisit', recordId: VISIT.id, title: VISIT.purpose, payload });

    await pressButton('Save correction');

    expect(selectEntries(app.store.getState())).toMatchObject([
      { status: 'pending', payload: { ...payload, version: 2 } },
    ]);
  });

  test('a refused creation is queued again with the corrected text', async () => {
    const app = await renderScreen('VisitDetail', { visitId: VISIT.id }, { records });
    app.server.setError('POST /visits', 422, { code: 'validation_failed' });
    const [creation] = buildVisitChanges(LEAD.id, app.services.fileStore, 0) as [Change];
    await openRefusedChange(app, creation);
    await fillField('Purpose', 'Audit');

    await pressButton('Save correction');

    expect(selectEntries(app.store.getState())).toMatchObject([
      { op: 'createVisit', status: 'pending', payload: { purpose: 'Audit' } },
    ]);
  });
});
