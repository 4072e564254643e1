import i18next from 'i18next';
import { buildTaskCreation, buildTaskUpdate } from '../../../../tests/support/changes';
import { createSignedInStore } from '../../../../tests/support/createSignedInStore';
import { buildTask } from '../../../../tests/support/records';
import { selectEntries, type AppStore, type Change } from '../../../store';
import { saveChanges, syncRecords } from '../../../sync';
import {
  buildFormSnapshot,
  buildTaskSchema,
  saveTask,
  type TaskFormSnapshot,
  type TaskFormValues,
} from '../model/taskForm';

const NEW_TASK_ID = 'new-task-id';
const task = buildTask({ title: 'Call back', priority: 'low' });

function submitForm(store: AppStore, snapshot: TaskFormSnapshot, editedValues: Partial<TaskFormValues> = {}) {
  return store.dispatch(saveTask(snapshot, NEW_TASK_ID, { ...snapshot.defaultValues, ...editedValues }));
}

/** Sends `change`, which the server is set to refuse, and opens the form on its entry. */
async function openRefusedChange(store: AppStore, change: Change): Promise<TaskFormSnapshot> {
  await store.dispatch(saveChanges([change]));
  await store.dispatch(syncRecords());
  const entryId = selectEntries(store.getState())[0]?.id;
  return buildFormSnapshot(store.getState(), { taskId: change.recordId, entryId });
}

describe('the title', () => {
  function parseTitle(title: string) {
    return buildTaskSchema(i18next.getFixedT('en', 'tasks')).safeParse({ ...task, dueAt: new Date(), title });
  }

  it('becomes one line when it is pasted with line breaks', () => {
    expect(parseTitle('  Call Helena\r\n\tabout  the rate ').data?.title).toBe('Call Helena about the rate');
  });

  it.each([
    ['blank', ' \n ', 'Enter a title for the task.'],
    ['too long', 'a'.repeat(201), 'Use at most 200 characters.'],
  ])('is refused when it is %s', (_description, title, expectedMessage) => {
    expect(parseTitle(title).error?.issues).toMatchObject([{ message: expectedMessage }]);
  });
});

describe('saving', () => {
  it('queues only the changed fields, with the version that the form opened with', async () => {
    const { store, server } = await createSignedInStore({ records: { tasks: [task] } });
    const snapshot = buildFormSnapshot(store.getState(), { taskId: task.id });
    server.publishChanges({ tasks: [{ ...task, title: 'Renamed elsewhere', version: 2 }] });
    await store.dispatch(syncRecords());

    await submitForm(store, snapshot, { priority: 'high' });

    expect(selectEntries(store.getState())).toEqual([
      expect.objectContaining({ payload: { version: 1, priority: 'high' } }),
    ]);
  });

  it('creates one task when a new form is submitted twice', async () => {
    const { store } = await createSignedInStore();
    const snapshot = buildFormSnapshot(store.getState(), { title: 'Call back' });

    await submitForm(store, snapshot);
    await submitForm(store, snapshot);

    expect(selectEntries(store.getState()).filter(({ op }) => op === 'createTask')).toHaveLength(1);
  });

  it('drops the link to a lead that no longer exists', async () => {
    const { store } = await createSignedInStore();
    const snapshot = buildFormSnapshot(store.getState(), { title: 'Call back', leadId: 'deleted-lead-id' });

    await submitForm(store, snapshot);

    expect(selectEntries(store.getState())).toMatchObject([{ payload: { leadId: null } }]);
  });
});

describe('reviewing a refused entry', () => {
  it('replaces a conflicting edit with one on the newer version', async () => {
    const { store, server } = await createSignedInStore({ records: { tasks: [task] } });
    const currentRecord = { ...task, title: 'Renamed elsewhere', version: 2, changeSequence: 100 };
    server.setError(`PATCH /tasks/${task.id}`, 409, { code: 'version_conflict', currentRecord });
    const snapshot = await openRefusedChange(
      store,
      buildTaskUpdate(task.id, { version: 1, priority: 'high' }),
    );

    await submitForm(store, snapshot);

    expect(selectEntries(store.getState())).toEqual([
      expect.objectContaining({ payload: { version: 2, priority: 'high' } }),
    ]);
  });

  it('corrects a refused creation in place', async () => {
    const { store, server } = await createSignedInStore();
    const creation = buildTaskCreation();
    server.setError('POST /tasks', 422, { code: 'validation_failed' });
    const snapshot = await openRefusedChange(store, creation);

    await submitForm(store, snapshot, { title: 'Corrected' });

    expect(selectEntries(store.getState())).toMatchObject([
      { op: 'createTask', recordId: creation.recordId, payload: { title: 'Corrected' } },
    ]);
  });

  it('turns the edit of a deleted task into a new task', async () => {
    const { store, server } = await createSignedInStore();
    server.setError(`PATCH /tasks/${task.id}`, 404, { code: 'not_found' });
    const snapshot = await openRefusedChange(
      store,
      buildTaskUpdate(task.id, { version: 1, priority: 'high' }),
    );

    await submitForm(store, snapshot);

    expect(selectEntries(store.getState())).toMatchObject([
      { op: 'createTask', recordId: NEW_TASK_ID, payload: { title: 'Call back', priority: 'high' } },
    ]);
  });
});
