import { useTranslation } from 'react-i18next';
import { describeError, type TaskRecord } from '../../../shared/api';
import { formatRelativeDateTime } from '../../../shared/lib';
import { showToast, useConfirmation, type LabeledAction } from '../../../shared/ui';
import { useAppDispatch, type AppThunk } from '../../../store';
import { buildCompletionFields, deleteTask, updateTask, type TaskChanges } from '../model/taskWrites';

/** Each action reports its outcome in a toast, and resolves true if it was saved. */
interface TaskActions {
  toggleCompletion(task: TaskRecord): Promise<boolean>;
  rescheduleTask(task: TaskRecord, dueAt: Date): Promise<boolean>;
  confirmAndDeleteTask(task: TaskRecord): Promise<boolean>;
}

export function useTaskActions(): TaskActions {
  const { t } = useTranslation(['tasks', 'common']);
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirmation();

  async function runWrite(write: AppThunk, message: string, action?: LabeledAction): Promise<boolean> {
    try {
      await dispatch(write);
      showToast({ message, action });
      return true;
    } catch (error) {
      showToast({ message: describeError(error), tone: 'negative' });
      return false;
    }
  }

  function buildUndoAction(taskId: string, previousValues: TaskChanges): LabeledAction {
    return {
      label: t('common:undo'),
      onPress: () => runWrite(updateTask(taskId, previousValues), t('toasts.undone')),
    };
  }

  return {
    toggleCompletion: ({ id, done, doneAt }) =>
      runWrite(
        updateTask(id, buildCompletionFields(!done)),
        t(done ? 'toasts.reopened' : 'toasts.completed'),
        buildUndoAction(id, { done, doneAt }),
      ),

    rescheduleTask: (task, dueAt) =>
      runWrite(
        updateTask(task.id, { dueAt: dueAt.toISOString() }),
        t('toasts.rescheduled', { dueAt: formatRelativeDateTime(dueAt) }),
        buildUndoAction(task.id, { dueAt: task.dueAt }),
      ),

    async confirmAndDeleteTask(task) {
      const isConfirmed = await requestConfirmation({
        title: t('deletion.title'),
        message: t('deletion.message', { title: task.title }),
        confirmLabel: t('common:delete'),
        isDestructive: true,
      });
      return isConfirmed && runWrite(deleteTask(task), t('toasts.deleted'));
    },
  };
}
