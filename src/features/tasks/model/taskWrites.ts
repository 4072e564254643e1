import { createLocalError, type TaskRecord, type TaskUpdate } from '../../../shared/api';
import { selectTasksById, type AppThunk } from '../../../store';
import { saveChanges } from '../../../sync';

export type TaskChanges = Omit<TaskUpdate, 'version'>;

export function buildCompletionFields(isDone: boolean): Pick<TaskRecord, 'done' | 'doneAt'> {
  return { done: isDone, doneAt: isDone ? new Date().toISOString() : null };
}

/** Applies `changes` to the current version of the task. */
export function updateTask(taskId: string, changes: TaskChanges): AppThunk {
  return async (dispatch, getState) => {
    const task = selectTasksById(getState()).get(taskId);
    if (!task) {
      throw createLocalError('not_found');
    }
    const payload = { ...changes, version: task.version };
    await dispatch(saveChanges([{ op: 'updateTask', recordId: taskId, title: task.title, payload }]));
  };
}

export function deleteTask(task: TaskRecord): AppThunk {
  return saveChanges([{ op: 'deleteTask', recordId: task.id, title: task.title }]);
}
