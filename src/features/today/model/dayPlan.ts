import { createSelector } from '@reduxjs/toolkit';
import type { TaskRecord } from '../../../shared/api';
import { selectTasksById, type RootState } from '../../../store';
import { compareByPriority, isOverdue, isToday, listOpenTasks } from '../../tasks';

export interface DayPlan {
  /** Overdue tasks and today's, by priority and then by due time. */
  tasks: TaskRecord[];
  overdueCount: number;
  dueTodayCount: number;
  /** Tasks completed today, whenever they were due. */
  doneCount: number;
  /** The earliest open task after today. */
  nextTask: TaskRecord | undefined;
}

export const selectDayPlan = createSelector(
  [selectTasksById, (_state: RootState, todayStartMs: number) => todayStartMs],
  (tasksById, todayStartMs): DayPlan => {
    const allTasks = [...tasksById.values()];
    const openTasks = listOpenTasks(allTasks);
    const overdueTasks = openTasks.filter(({ dueAt }) => isOverdue(dueAt, todayStartMs));
    const todayTasks = openTasks.filter(({ dueAt }) => isToday(dueAt, todayStartMs));
    const laterTasks = openTasks.slice(overdueTasks.length + todayTasks.length);
    return {
      tasks: [...overdueTasks, ...todayTasks].sort(compareByPriority),
      overdueCount: overdueTasks.length,
      dueTodayCount: todayTasks.length,
      doneCount: allTasks.filter(({ doneAt }) => doneAt && isToday(doneAt, todayStartMs)).length,
      nextTask: laterTasks[0],
    };
  },
);
