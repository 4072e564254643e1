import {
  buildDeletion,
  buildLeadCreation,
  buildLeadUpdate,
  buildTaskCreation,
} from '../../../../tests/support/changes';
import { buildCommittee, buildLead } from '../../../../tests/support/records';
import { sessionEnded, type Change } from '../../../store';
import { getEditRoute, selectRecovery, type Recovery } from '../model/recovery';
import { createOutbox } from './createOutbox';

const LEAD = buildLead();
const COMMITTEE = buildCommittee();
const RECORDS = { leads: [LEAD], committees: [COMMITTEE] };
const LEAD_UPDATE = buildLeadUpdate(LEAD.id, { version: 1, notes: 'Call on Monday' });
const MINUTES_UPDATE: Change = {
  op: 'updateMinutes',
  recordId: COMMITTEE.id,
  title: 'Minutes',
  payload: { version: 1, minutes: 'Item 1 approved.' },
};
const RECORDING_UPLOAD: Change = {
  op: 'uploadMedia',
  recordId: 'recording-id',
  title: 'Recording',
  payload: { parentType: 'meeting', parentId: COMMITTEE.id, kind: 'audio' },
  file: { storageName: 'recording.m4a', mimeType: 'audio/mp4', sizeBytes: 2048 },
};

it.each<[string, Recovery, Change, string]>([
  ['an edit in conflict', 'review', LEAD_UPDATE, 'version_conflict'],
  ['minutes in conflict', 'review', MINUTES_UPDATE, 'version_conflict'],
  ['an edit of a locked lead', 'edit', LEAD_UPDATE, 'lead_locked'],
  ['a duplicate lead', 'edit', buildLeadCreation(), 'duplicate_document_number'],
  ['an edit without the role', 'retry', LEAD_UPDATE, 'permission_denied'],
  ['a refused deletion', 'retry', buildDeletion('deleteLead', LEAD.id), 'lead_not_deletable'],
  ['a task of a deleted lead', 'move', buildTaskCreation({ leadId: 'deleted-lead-id' }), 'not_found'],
  ['an edit of a deleted lead', 'view', { ...LEAD_UPDATE, recordId: 'deleted-lead-id' }, 'not_found'],
  ['a recording of a closed meeting', 'view', RECORDING_UPLOAD, 'committee_closed'],
])('resolves %s with the %s recovery', async (_description, expectedRecovery, change, errorCode) => {
  const { store, getEntry, refuseEntry } = await createOutbox([change], { records: RECORDS });

  refuseEntry(0, errorCode);

  expect(selectRecovery(store.getState(), getEntry(0))).toBe(expectedRecovery);
});

it('does not treat a lead as deleted while the cached records are cleared', async () => {
  const { store, getEntry, refuseEntry } = await createOutbox([buildTaskCreation({ leadId: LEAD.id })], {
    records: RECORDS,
  });
  refuseEntry(0, 'validation_failed');

  store.dispatch(sessionEnded('expired'));

  expect(selectRecovery(store.getState(), getEntry(0))).toBe('view');
});

it('reviews minutes on the screen of their meeting', async () => {
  const { getEntry } = await createOutbox([MINUTES_UPDATE], { records: RECORDS });

  expect(getEditRoute(getEntry(0))).toEqual(['Meeting', { committeeId: COMMITTEE.id }]);
});
