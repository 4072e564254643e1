import { createSelector } from '@reduxjs/toolkit';
import type { LeadRecord, TaskRecord } from '../../../shared/api';
import {
  selectCurrentUser,
  selectHasRole,
  selectLeadsById,
  selectLeadTasks,
  selectTasksById,
  type RootState,
} from '../../../store';
import { isClosedStage } from '../../leads';
import { getDayStartMs } from './dueDates';
import { getTaskTimestamp, listOpenTasks } from './ordering';

export interface TaskGroup {
  /** The start of the group's day in epoch milliseconds, or `overdue` for all days before today. */
  day: number | 'overdue';
  tasks: TaskRecord[];
}

export function selectCanManageTasks(state: RootState): boolean {
  return selectHasRole(state, 'agent', 'member', 'secretary');
}

export function selectLinkedLead(state: RootState, leadId: string | null): LeadRecord | undefined {
  return leadId === null ? undefined : selectLeadsById(state).get(leadId);
}

/** True if `previousTask` is done and its current record in `tasksById` is open, or the reverse. */
export function hasCompletionChanged(
  previousTask: TaskRecord,
  tasksById: ReadonlyMap<string, TaskRecord>,
): boolean {
  return tasksById.get(previousTask.id)?.done === !previousTask.done;
}

export const selectNextLeadTask = createSelector([selectLeadTasks], (tasks) => listOpenTasks(tasks)[0]);

/** Tasks are private, so the absence of a task is known only for the current user's own leads. */
export function selectRequiresNextTask(state: RootState, leadId: string): boolean {
  const lead = selectLeadsById(state).get(leadId);
  return lead?.ownerId === selectCurrentUser(state).id && !isClosedStage(lead.stage);
}

export const selectOpenTaskGroups = createSelector(
  [selectTasksById, (_state: RootState, todayStartMs: number) => todayStartMs],
  (tasksById, todayStartMs) =>
    groupTasks(listOpenTasks(tasksById.values()), (timeMs) =>
      timeMs < todayStartMs ? 'overdue' : getDayStartMs(timeMs),
    ),
);

export const selectCompletedTaskGroups = createSelector([selectTasksById], (tasksById) => {
  const completedTasks = [...tasksById.values()]
    .filter((task) => task.done)
    .sort((first, second) => Date.parse(getTaskTimestamp(second)) - Date.parse(getTaskTimestamp(first)));
  return groupTasks(completedTasks, getDayStartMs);
});

function groupTasks(sortedTasks: TaskRecord[], getDay: (timeMs: number) => TaskGroup['day']): TaskGroup[] {
  const groups: TaskGroup[] = [];
  for (const task of sortedTasks) {
    const day = getDay(Date.parse(getTaskTimestamp(task)));
    const lastGroup = groups.at(-1);
    if (lastGroup?.day === day) {
      lastGroup.tasks.push(task);
    } else {
      groups.push({ day, tasks: [task] });
    }
  }
  return groups;
}
