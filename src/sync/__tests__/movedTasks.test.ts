import {
  buildDeletion,
  buildLeadCreation,
  buildTaskCreation,
  buildTaskUpdate,
} from '../../../tests/support/changes';
import { buildLead, buildTask } from '../../../tests/support/records';
import { selectTasksById } from '../../store';
import { discardEntry } from '../outboxWrites';
import { syncRecords } from '../synchronize';
import { startEngine } from './support';

const sourceLead = buildLead();
const targetLead = buildLead();
const task = buildTask({ leadId: sourceLead.id });
const records = { leads: [sourceLead, targetLead], tasks: [task] };

function buildTaskMove(taskId: string, leadId = targetLead.id) {
  return buildTaskUpdate(taskId, { version: 1, leadId });
}

test('a synced task moved offline survives the deletion of its previous lead', async () => {
  const { store, queueChanges, setOnline } = await startEngine({ records });
  await setOnline(false);
  await queueChanges(buildTaskMove(task.id));

  await queueChanges(buildDeletion('deleteLead', sourceLead.id));

  expect(selectTasksById(store.getState()).get(task.id)?.leadId).toBe(targetLead.id);
});

test('a task created and moved offline survives the deletion of its previous lead', async () => {
  const { store, queueChanges, setOnline } = await startEngine({ records });
  const taskCreation = buildTaskCreation({ leadId: sourceLead.id });
  await setOnline(false);
  await queueChanges(taskCreation, buildTaskMove(taskCreation.recordId));

  await queueChanges(buildDeletion('deleteLead', sourceLead.id));

  expect(selectTasksById(store.getState()).get(taskCreation.recordId)?.leadId).toBe(targetLead.id);
});

test("a lead's deletion waits for an earlier task move that is in backoff", async () => {
  const { server, queueChanges } = await startEngine({ records });
  server.setError(`PATCH /tasks/${task.id}`, 503);
  await queueChanges(buildTaskMove(task.id));

  await queueChanges(buildDeletion('deleteLead', sourceLead.id));

  expect(server.listRequestBodies(`DELETE /leads/${sourceLead.id}`)).toEqual([]);
});

test("a page with a moved task and its previous lead's tombstone keeps the task", async () => {
  const { store, server } = await startEngine({ records });
  server.publishChanges({
    tasks: [{ ...task, leadId: targetLead.id }],
    deletions: [{ collection: 'leads', id: sourceLead.id }],
  });

  await store.dispatch(syncRecords());

  expect(selectTasksById(store.getState()).get(task.id)?.leadId).toBe(targetLead.id);
});

test('a new task moved away from a refused lead is sent', async () => {
  const { server, queueChanges } = await startEngine({ records });
  const leadCreation = buildLeadCreation();
  const taskCreation = buildTaskCreation({ leadId: leadCreation.recordId });
  server.setError('POST /leads', 409, { code: 'duplicate_document_number' });
  await queueChanges(leadCreation, taskCreation);

  await queueChanges(buildTaskMove(taskCreation.recordId));

  expect(server.listRequestBodies('POST /tasks')).toMatchObject([{ leadId: targetLead.id }]);
});

test('discarding a new lead keeps the later edits of a synced task that was moved to it', async () => {
  const { store, queueChanges, setOnline, getEntries } = await startEngine({ records });
  const leadCreation = buildLeadCreation();
  const titleUpdate = buildTaskUpdate(task.id, { version: 1, title: 'Edited' });
  await setOnline(false);
  await queueChanges(leadCreation, buildTaskMove(task.id, leadCreation.recordId), titleUpdate);

  await store.dispatch(discardEntry(getEntries()[0].id));

  expect(getEntries()).toMatchObject([titleUpdate]);
});
