import type { TFunction } from 'i18next';
import { z } from 'zod';
import type { Priority, TaskRecord } from '../../../shared/api';
import { buildTextSchema } from '../../../shared/lib';
import type { StackRoutes } from '../../../shared/navigation';
import { selectEntry, selectTasksById, type AppThunk, type Change, type RootState } from '../../../store';
import { saveChanges } from '../../../sync';
import { getDefaultDueAt } from './dueDates';
import { PRIORITIES } from './priorities';
import { selectLinkedLead } from './selectors';
import { buildCompletionFields, type TaskChanges } from './taskWrites';

const MAX_TITLE_LENGTH = 200;

export interface TaskFormValues {
  title: string;
  priority: Priority;
  dueAt: Date;
  leadId: string | null;
  reminder: boolean;
  done: boolean;
}

/** The records and values from when the form opened. Later store updates do not change it. */
export interface TaskFormSnapshot {
  task: TaskRecord | undefined;
  replacesEntryId: string | undefined;
  defaultValues: TaskFormValues;
}

export function buildTaskSchema(t: TFunction<'tasks'>): z.ZodType<TaskFormValues, TaskFormValues> {
  return z.object({
    title: buildTextSchema(MAX_TITLE_LENGTH).min(1, t('form.titleRequired')).overwrite(collapseWhitespace),
    priority: z.enum(PRIORITIES),
    dueAt: z.date(),
    leadId: z.string().nullable(),
    reminder: z.boolean(),
    done: z.boolean(),
  });
}

export function buildFormSnapshot(state: RootState, params: StackRoutes['TaskForm']): TaskFormSnapshot {
  const entry = selectEntry(state, params.entryId);
  const taskId = params.taskId ?? entry?.recordId;
  const task = taskId === undefined ? undefined : selectTasksById(state).get(taskId);
  // A refused creation needs no overlay or replacement: it is `task`, and the outbox merges an edit into it.
  const refusedUpdate = entry?.op === 'updateTask' ? entry : undefined;

  const { title, priority, dueAt, leadId, reminder, done } = {
    title: params.title ?? entry?.title ?? '',
    priority: 'medium' as const,
    dueAt: getDefaultDueAt(new Date()),
    leadId: params.leadId ?? null,
    reminder: false,
    done: false,
    ...task,
    ...refusedUpdate?.payload,
  };
  return {
    task,
    replacesEntryId: refusedUpdate?.id,
    defaultValues: {
      title: collapseWhitespace(title),
      priority,
      dueAt: new Date(dueAt),
      leadId,
      reminder,
      done,
    },
  };
}

export function selectWasTaskDeleted(state: RootState, { task, replacesEntryId }: TaskFormSnapshot): boolean {
  return task ? !selectTasksById(state).has(task.id) : replacesEntryId !== undefined;
}

/** Updates `snapshot.task`. If it is undefined or has been deleted, creates the task `newTaskId`. */
export function saveTask(
  snapshot: TaskFormSnapshot,
  newTaskId: string,
  formValues: TaskFormValues,
): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    // The server refuses a link to a lead that was deleted meanwhile.
    const values = { ...formValues, leadId: selectLinkedLead(state, formValues.leadId)?.id ?? null };
    const editedTask = selectWasTaskDeleted(state, snapshot) ? undefined : snapshot.task;
    // After a first submission `newTaskId` exists, so a repeated one is an update.
    const task = editedTask ?? selectTasksById(state).get(newTaskId);
    const change = task ? buildUpdate(task, values) : buildCreation(newTaskId, values);
    return dispatch(saveChanges([change], { replacesEntryId: snapshot.replacesEntryId }));
  };
}

function buildCreation(taskId: string, values: TaskFormValues): Change {
  const payload = { ...values, dueAt: values.dueAt.toISOString(), ...buildCompletionFields(values.done) };
  return { op: 'createTask', recordId: taskId, title: values.title, payload };
}

function buildUpdate(task: TaskRecord, values: TaskFormValues): Change {
  const { title, priority, dueAt, leadId, reminder, done } = values;
  const changes: TaskChanges = {
    ...(title !== task.title && { title }),
    ...(priority !== task.priority && { priority }),
    ...(dueAt.getTime() !== Date.parse(task.dueAt) && { dueAt: dueAt.toISOString() }),
    ...(leadId !== task.leadId && { leadId }),
    ...(reminder !== task.reminder && { reminder }),
    ...(done !== task.done && buildCompletionFields(done)),
  };
  return { op: 'updateTask', recordId: task.id, title, payload: { ...changes, version: task.version } };
}

// Pasted text, and the next steps of a visit, can span several lines.
function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}
