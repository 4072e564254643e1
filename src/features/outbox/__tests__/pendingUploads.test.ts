import {
  buildLeadCreation,
  buildLeadUpdate,
  buildTaskCreation,
  buildVisitChanges,
} from '../../../../tests/support/changes';
import { FakeFileStore } from '../../../../tests/support/device';
import { buildLead } from '../../../../tests/support/records';
import { connectivityChanged, outboxActions, pullSettled } from '../../../store';
import { discardEntry } from '../../../sync';
import { selectWaitReason } from '../model/delivery';
import { listTargetEntries } from '../model/pendingUploads';
import { selectOverallStatus, selectPendingCount } from '../model/syncSummary';
import { createOutbox } from './createOutbox';

const LEAD = buildLead();
const TIMEOUT_ERROR = { code: 'server_unreachable', message: '' };

function createVisitOutbox(photoCount: number) {
  return createOutbox(buildVisitChanges(LEAD.id, new FakeFileStore(), photoCount));
}

describe('a visit with files', () => {
  it('counts as one upload', async () => {
    const { store } = await createVisitOutbox(3);

    expect(selectPendingCount(store.getState())).toBe(1);
  });

  it('still counts as one upload after one file is discarded', async () => {
    const { store, getEntry } = await createVisitOutbox(2);

    await store.dispatch(discardEntry(getEntry(1).id));

    expect(selectPendingCount(store.getState())).toBe(1);
  });

  it('applies Retry and Discard only to the files refused for the reason shown', async () => {
    const { getEntry, getUpload, refuseEntry } = await createVisitOutbox(3);

    refuseEntry(2, 'unsupported_photo');
    refuseEntry(3, 'file_missing');

    expect(listTargetEntries(getUpload(0))).toEqual([getEntry(2)]);
  });
});

describe('selectWaitReason', () => {
  it('names the lead of a task while that lead is unsent', async () => {
    const leadCreation = buildLeadCreation();
    const { store, getUpload } = await createOutbox([
      leadCreation,
      buildTaskCreation({ leadId: leadCreation.recordId }),
    ]);

    expect(selectWaitReason(store.getState(), getUpload(1))).toBe('lead');
  });

  it('names an earlier change to the same record', async () => {
    const { store, getUpload } = await createOutbox([
      buildLeadUpdate(LEAD.id, { version: 1, notes: 'First' }),
      buildLeadUpdate(LEAD.id, { version: 1, notes: 'Second' }),
    ]);

    expect(selectWaitReason(store.getState(), getUpload(1))).toBe('earlierChange');
  });

  it('names the queue for an entry behind the one being sent', async () => {
    const { store, getUpload } = await createOutbox([buildTaskCreation(), buildTaskCreation()]);

    store.dispatch(connectivityChanged(true));

    expect(selectWaitReason(store.getState(), getUpload(0))).toBeNull();
    expect(selectWaitReason(store.getState(), getUpload(1))).toBe('queue');
  });

  it('names the backoff after a failed attempt', async () => {
    const { store, getEntry, getUpload } = await createOutbox([buildTaskCreation()]);
    store.dispatch(connectivityChanged(true));

    store.dispatch(outboxActions.attemptFailed({ entryId: getEntry(0).id, error: TIMEOUT_ERROR, nowMs: 1 }));

    expect(selectWaitReason(store.getState(), getUpload(0))).toBe('backoff');
  });
});

describe('selectOverallStatus with a refused entry', () => {
  it.each([
    { isOnline: false, pullError: TIMEOUT_ERROR, expectedStatus: 'offline' },
    { isOnline: true, pullError: TIMEOUT_ERROR, expectedStatus: 'unreachable' },
    { isOnline: true, pullError: null, expectedStatus: 'attention' },
  ])(
    'is $expectedStatus for isOnline $isOnline and pullError $pullError',
    async ({ isOnline, pullError, expectedStatus }) => {
      const { store, refuseEntry } = await createOutbox([buildTaskCreation()]);
      refuseEntry(0, 'validation_failed');

      store.dispatch(connectivityChanged(isOnline));
      store.dispatch(pullSettled(pullError));

      expect(selectOverallStatus(store.getState())).toBe(expectedStatus);
    },
  );
});
