import {
  buildDeletion,
  buildLeadCreation,
  buildLeadUpdate,
  buildTaskCreation,
  buildVisitChanges,
} from '../../../tests/support/changes';
import { buildLead, buildStatement } from '../../../tests/support/records';
import { selectLeadsById } from '../../store';
import { discardEntry, moveEntriesToLead } from '../outboxWrites';
import { advanceTime, startEngine } from './support';

const lead = buildLead();
const leadCreation = buildLeadCreation();

async function queueRefusedLead() {
  const engine = await startEngine({ records: { leads: [lead] } });
  engine.server.setError('POST /leads', 409, { code: 'duplicate_document_number' });
  await engine.queueChanges(leadCreation);
  return engine;
}

async function queueConflictingEdit() {
  const engine = await startEngine({ records: { leads: [lead] } });
  const currentRecord = { ...lead, notes: 'Theirs', version: 2, changeSequence: 100 };
  engine.server.setError(`PATCH /leads/${lead.id}`, 409, { code: 'version_conflict', currentRecord });
  await engine.queueChanges(buildLeadUpdate(lead.id, { version: 1, notes: 'Mine' }));
  return engine;
}

test('a refused entry holds back only the entries that depend on it', async () => {
  const { server, queueChanges } = await queueRefusedLead();

  await queueChanges(
    buildTaskCreation({ leadId: leadCreation.recordId }),
    buildTaskCreation({ title: 'Independent' }),
  );

  expect(server.listRequestBodies('POST /tasks')).toMatchObject([{ title: 'Independent' }]);
});

test('editing a refused lead resends its creation under a new idempotency key', async () => {
  const { server, queueChanges } = await queueRefusedLead();

  await queueChanges(buildLeadUpdate(leadCreation.recordId, { version: 1, documentNumber: '52998224725' }));

  const [firstRequest, secondRequest] = server.requests.filter(({ route }) => route === 'POST /leads');
  expect(secondRequest.body).toMatchObject({ id: leadCreation.recordId, documentNumber: '52998224725' });
  expect(secondRequest.idempotencyKey).not.toBe(firstRequest.idempotencyKey);
});

test('the work queued under a duplicate lead can move to the existing lead', async () => {
  const { store, server, queueChanges } = await queueRefusedLead();
  await queueChanges(buildTaskCreation({ leadId: leadCreation.recordId }));

  await store.dispatch(moveEntriesToLead(leadCreation.recordId, lead.id));
  await advanceTime();

  expect(server.listRequestBodies('POST /tasks')).toMatchObject([{ leadId: lead.id }]);
});

test('a statement correction moved to another lead is sent as a new statement', async () => {
  const { store, server, queueChanges } = await startEngine({ records: { leads: [lead] } });
  const statement = buildStatement({ fiscalYear: 2025, version: 3 });
  await queueChanges({ op: 'saveStatement', recordId: statement.id, title: '2025', payload: statement });

  await store.dispatch(moveEntriesToLead(statement.leadId, lead.id));
  await advanceTime();

  expect(server.listRequestBodies(`PUT /leads/${lead.id}/financial-statements/2025`)).toMatchObject([
    { id: expect.not.stringContaining(statement.id), version: 0 },
  ]);
});

test('discarding a refused lead drops its visit and files', async () => {
  const { store, services, queueChanges, getEntries } = await queueRefusedLead();
  await queueChanges(...buildVisitChanges(leadCreation.recordId, services.fileStore, 2));

  await store.dispatch(discardEntry(getEntries()[0].id));

  expect(getEntries()).toEqual([]);
  expect(services.fileStore.listStorageNames()).toEqual([]);
});

test("a version conflict shows the server's record", async () => {
  const { store } = await queueConflictingEdit();

  expect(selectLeadsById(store.getState()).get(lead.id)?.notes).toBe('Theirs');
});

test("a version conflict keeps the user's edit in the outbox", async () => {
  const { getEntries } = await queueConflictingEdit();

  expect(getEntries()).toMatchObject([{ status: 'conflict', payload: { notes: 'Mine' } }]);
});

test("a form opened before this phone's own edit was acknowledged takes the returned version", async () => {
  const { server, queueChanges } = await startEngine({ records: { leads: [lead] } });
  server.setResponse(`PATCH /leads/${lead.id}`, { ...lead, version: 2 });
  await queueChanges(buildLeadUpdate(lead.id, { version: 1, stage: 'qualified' }));

  await queueChanges(buildLeadUpdate(lead.id, { version: 1, notes: 'Typed meanwhile' }));

  expect(server.listRequestBodies(`PATCH /leads/${lead.id}`)).toMatchObject([{ version: 1 }, { version: 2 }]);
});

test("a pull of someone else's edit does not change the version that a form sends", async () => {
  const { server, queueChanges } = await startEngine({ records: { leads: [{ ...lead, version: 2 }] } });

  await queueChanges(buildLeadUpdate(lead.id, { version: 1, notes: 'Typed meanwhile' }));

  expect(server.listRequestBodies(`PATCH /leads/${lead.id}`)).toMatchObject([{ version: 1 }]);
});

test('deleting a record that is already gone succeeds', async () => {
  const { server, queueChanges, getEntries } = await startEngine({ records: { leads: [lead] } });
  server.setError(`DELETE /leads/${lead.id}`, 404, { code: 'not_found' });

  await queueChanges(buildDeletion('deleteLead', lead.id));

  expect(getEntries()).toEqual([]);
});

test('a lead that reuses a document number waits for the deletion that releases it', async () => {
  const { server, queueChanges } = await startEngine({ records: { leads: [lead] } });
  server.setError(`DELETE /leads/${lead.id}`, 503);

  await queueChanges(
    buildDeletion('deleteLead', lead.id),
    buildLeadCreation({ documentNumber: lead.documentNumber }),
  );

  expect(server.listRequestBodies('POST /leads')).toEqual([]);
});
