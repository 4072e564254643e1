import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { describeError } from '../../../shared/api';
import { useDeviceServices } from '../../../shared/device';
import { formatRelativeDateTime } from '../../../shared/lib';
import { useStackNavigation } from '../../../shared/navigation';
import { showToast, useUnsavedChangesGuard } from '../../../shared/ui';
import { useAppDispatch } from '../../../store';
import { buildTaskSchema, saveTask, type TaskFormSnapshot, type TaskFormValues } from '../model/taskForm';
import { useTaskActions } from './useTaskActions';

interface TaskForm {
  control: Control<TaskFormValues>;
  isSubmitting: boolean;
  isDeleting: boolean;
  submitForm(): Promise<void>;
  deleteTask(): Promise<void>;
}

export function useTaskForm(snapshot: TaskFormSnapshot): TaskForm {
  const { t } = useTranslation('tasks');
  const { crypto } = useDeviceServices();
  const { goBack } = useStackNavigation();
  const { confirmAndDeleteTask } = useTaskActions();
  const dispatch = useAppDispatch();
  const [newTaskId] = useState(() => crypto.generateUuid());
  const [isDeleting, setIsDeleting] = useState(false);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(buildTaskSchema(t)),
    defaultValues: snapshot.defaultValues,
    mode: 'onChange',
  });
  const leaveScreen = useUnsavedChangesGuard(formState.isDirty);

  const submitForm = handleSubmit(async (values) => {
    try {
      await dispatch(saveTask(snapshot, newTaskId, values));
      showToast({ message: t('toasts.saved', { dueAt: formatRelativeDateTime(values.dueAt) }) });
      leaveScreen(goBack);
    } catch (error) {
      showToast({ message: describeError(error), tone: 'negative' });
    }
  });

  async function deleteTask(): Promise<void> {
    setIsDeleting(true);
    if (snapshot.task && (await confirmAndDeleteTask(snapshot.task))) {
      leaveScreen(goBack);
    } else {
      setIsDeleting(false);
    }
  }

  return { control, isSubmitting: formState.isSubmitting, isDeleting, submitForm, deleteTask };
}
