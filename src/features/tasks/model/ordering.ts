import type { TaskRecord } from '../../../shared/api';
import { PRIORITIES } from './priorities';

function comparePriorities(first: TaskRecord, second: TaskRecord): number {
  return PRIORITIES.indexOf(first.priority) - PRIORITIES.indexOf(second.priority);
}

function compareByDueTime(first: TaskRecord, second: TaskRecord): number {
  return Date.parse(first.dueAt) - Date.parse(second.dueAt) || comparePriorities(first, second);
}

export function compareByPriority(first: TaskRecord, second: TaskRecord): number {
  return comparePriorities(first, second) || compareByDueTime(first, second);
}

/** Returns the tasks that are not done, earliest first. */
export function listOpenTasks(tasks: Iterable<TaskRecord>): TaskRecord[] {
  return [...tasks].filter((task) => !task.done).sort(compareByDueTime);
}

/** Returns the completion time of a completed task, and otherwise its due time. */
export function getTaskTimestamp(task: TaskRecord): string {
  return task.doneAt ?? task.dueAt;
}
