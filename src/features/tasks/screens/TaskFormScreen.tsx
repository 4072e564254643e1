import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../shared/navigation';
import {
  ActionFooter,
  Button,
  FormBody,
  IconButton,
  MissingRecordScreen,
  Notice,
  Screen,
  TopBar,
} from '../../../shared/ui';
import { useAppSelector, useAppStore } from '../../../store';
import { TaskFields } from '../components/TaskFields';
import { useTaskForm } from '../hooks/useTaskForm';
import { buildFormSnapshot, selectWasTaskDeleted } from '../model/taskForm';

export function TaskFormScreen({ route: { params } }: ScreenProps<'TaskForm'>): ReactNode {
  const { t } = useTranslation('tasks');
  const store = useAppStore();
  const [snapshot] = useState(() => buildFormSnapshot(store.getState(), params));
  const wasDeleted = useAppSelector((state) => selectWasTaskDeleted(state, snapshot));
  const { control, isSubmitting, isDeleting, submitForm, deleteTask } = useTaskForm(snapshot);
  const isNewTask = !params.taskId && !params.entryId;
  const title = t(isNewTask ? 'newTask' : 'editTask');

  if (!isNewTask && !snapshot.task && !snapshot.replacesEntryId) {
    return <MissingRecordScreen title={title} />;
  }

  const deleteButton = (
    <IconButton icon="trash-2" tone="negative" label={t('deleteTask')} onPress={deleteTask} />
  );
  return (
    <Screen
      topBar={<TopBar variant="close" title={title} actions={!isNewTask && !wasDeleted && deleteButton} />}
      footer={
        <ActionFooter>
          <Button label={t('form.save')} isLoading={isSubmitting} onPress={submitForm} />
        </ActionFooter>
      }
    >
      <FormBody>
        {wasDeleted && !isDeleting && <Notice tone="warning" message={t('form.deletedNotice')} />}
        <TaskFields control={control} isNewTask={isNewTask} />
      </FormBody>
    </Screen>
  );
}
