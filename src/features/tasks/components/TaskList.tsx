import { useMemo, type ComponentProps, type ReactNode } from 'react';
import { GroupedList, useExitDelay } from '../../../shared/ui';
import { selectTasksById, useAppSelector } from '../../../store';
import { hasCompletionChanged } from '../model/selectors';
import { TaskMenuProvider } from './TaskMenuProvider';

type TaskListProps<Item> = ComponentProps<typeof GroupedList<Item>>;

/** A `GroupedList` that can contain `TaskRow`s. A completed or reopened task stays while its row animates out. */
export function TaskList<Item>({ sections, ...listProps }: TaskListProps<Item>): ReactNode {
  const tasksById = useAppSelector(selectTasksById);
  const snapshot = useMemo(() => ({ sections, tasks: [...tasksById.values()] }), [sections, tasksById]);
  const visibleSnapshot = useExitDelay(snapshot, ({ tasks }) =>
    tasks.some((task) => hasCompletionChanged(task, tasksById)),
  );

  return (
    <TaskMenuProvider>
      <GroupedList {...listProps} sections={visibleSnapshot.sections} />
    </TaskMenuProvider>
  );
}
