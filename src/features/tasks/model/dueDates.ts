import moment from 'moment';

const ISO_MONDAY = 1;
const MINUTE_STEP = 5;

export interface DueDateShortcut {
  name: 'inOneHour' | 'tomorrow' | 'nextMonday';
  dueAt: Date;
}

/** Returns the midnight that starts the day of `date`, in the phone's time zone. */
export function getDayStartMs(date: Date | number): number {
  return new Date(date).setHours(0, 0, 0, 0);
}

/** True if `dueAt` is on a day before that of `now`. An earlier time on the same day is not overdue. */
export function isOverdue(dueAt: string, now: Date | number): boolean {
  return Date.parse(dueAt) < getDayStartMs(now);
}

export function isToday(timestamp: string, now: Date | number): boolean {
  return getDayStartMs(Date.parse(timestamp)) === getDayStartMs(now);
}

/** Returns the next full hour, capped at 23:59 so that a new task appears on Today. */
export function getDefaultDueAt(now: Date): Date {
  const nextHour = moment(now).add(1, 'hour').startOf('hour');
  return moment.min(nextHour, moment(now).endOf('day').startOf('minute')).toDate();
}

/** The shortcuts to another day keep the time of day of `dueAt`. */
export function listDueDateShortcuts(dueAt: Date, now: Date): DueDateShortcut[] {
  const roundedMinute = Math.ceil(now.getMinutes() / MINUTE_STEP) * MINUTE_STEP;
  const inOneHour = moment(now).add(1, 'hour').startOf('hour').add(roundedMinute, 'minutes');
  const tomorrow = moment(now).add(1, 'day').startOf('day').hour(dueAt.getHours()).minute(dueAt.getMinutes());
  const nextMonday = tomorrow.clone().add(1, 'week').isoWeekday(ISO_MONDAY);
  return [
    { name: 'inOneHour', dueAt: inOneHour.toDate() },
    { name: 'tomorrow', dueAt: tomorrow.toDate() },
    { name: 'nextMonday', dueAt: nextMonday.toDate() },
  ];
}
