import { createSelector } from '@reduxjs/toolkit';
import type { StageChangeRecord, TaskRecord, VisitRecord } from '../../../shared/api';
import { selectLeadStageChanges, selectLeadTasks, selectLeadVisits } from '../../../store';
import { getTaskTimestamp, listOpenTasks } from '../../tasks';

export type ActivityItem =
  | { type: 'task'; record: TaskRecord }
  | { type: 'visit'; record: VisitRecord }
  | { type: 'stageChange'; record: StageChangeRecord };

/** Selects a lead's open tasks, earliest first, and its history, latest first. */
export const selectLeadActivity = createSelector(
  [selectLeadTasks, selectLeadVisits, selectLeadStageChanges],
  (tasks, visits, stageChanges) => ({
    openTasks: listOpenTasks(tasks).map(buildTaskItem),
    history: [
      ...tasks.filter((task) => task.done).map(buildTaskItem),
      ...visits.map((record): ActivityItem => ({ type: 'visit', record })),
      ...stageChanges.map((record): ActivityItem => ({ type: 'stageChange', record })),
    ].sort(compareLatestFirst),
  }),
);

function buildTaskItem(record: TaskRecord): ActivityItem {
  return { type: 'task', record };
}

function compareLatestFirst(first: ActivityItem, second: ActivityItem): number {
  return (
    Date.parse(getItemTimestamp(second)) - Date.parse(getItemTimestamp(first)) ||
    second.record.changeSequence - first.record.changeSequence
  );
}

function getItemTimestamp({ type, record }: ActivityItem): string {
  switch (type) {
    case 'task':
      return getTaskTimestamp(record);
    case 'visit':
      return record.visitedAt;
    case 'stageChange':
      return record.changedAt;
  }
}
