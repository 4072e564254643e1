export { NextTaskBadge } from './components/NextTaskBadge';
export { TaskMenuProvider } from './components/TaskMenuProvider';
export { TaskRow } from './components/TaskRow';
export { getDayStartMs, isOverdue, isToday } from './model/dueDates';
export { compareByPriority, getTaskTimestamp, listOpenTasks } from './model/ordering';
export { selectCanManageTasks } from './model/selectors';
