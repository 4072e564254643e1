export { NextTaskBadge } from './components/NextTaskBadge';
export { TaskList } from './components/TaskList';
export { TaskReminders } from './components/TaskReminders';
export { TaskRow } from './components/TaskRow';
export { getDayStartMs, isOverdue, isToday } from './model/dueDates';
export { compareByPriority, getTaskTimestamp, listOpenTasks } from './model/ordering';
export { selectCanManageTasks } from './model/selectors';
export { AllTasksScreen } from './screens/AllTasksScreen';
export { TaskFormScreen } from './screens/TaskFormScreen';
