import i18next from 'i18next';
import moment from 'moment';

/** A `Date`, an ISO 8601 timestamp or epoch milliseconds. All are shown in the phone's time zone. */
type DateInput = Date | string | number;

const DAYS_PER_WEEK = 7;

// moment's Portuguese weekdays are lowercase.
function capitalizeFirstLetter(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** "09:00" */
export function formatTime(date: DateInput): string {
  return moment(date).format('HH:mm');
}

/** "8 Jan 2027" */
export function formatDate(date: DateInput): string {
  return moment(date).format(i18next.t('datePatterns.date'));
}

/** "Friday" */
export function formatWeekday(date: DateInput): string {
  return capitalizeFirstLetter(moment(date).format('dddd'));
}

/** "Friday, 8 January", followed by the year when it differs from that of `now`. */
export function formatLongDate(date: DateInput, now: DateInput = Date.now()): string {
  const patternName = moment(date).isSame(now, 'year') ? 'longDate' : 'longDateWithYear';
  return capitalizeFirstLetter(moment(date).format(i18next.t(`datePatterns.${patternName}`)));
}

/** "Yesterday", "Today", "Tomorrow", a weekday in the six days after `now`, and otherwise the date. */
export function formatRelativeDay(date: DateInput, now: DateInput = Date.now()): string {
  const dayOffset = moment(date).startOf('day').diff(moment(now).startOf('day'), 'days');
  if (dayOffset === -1) return i18next.t('dates.yesterday');
  if (dayOffset === 0) return i18next.t('dates.today');
  if (dayOffset === 1) return i18next.t('dates.tomorrow');
  if (dayOffset > 1 && dayOffset < DAYS_PER_WEEK) return formatWeekday(date);
  if (moment(date).isSame(now, 'year')) return moment(date).format(i18next.t('datePatterns.dayAndMonth'));
  return formatDate(date);
}

/** "Yesterday 16:00", "Monday 10:00", "22 Jan 10:00" */
export function formatRelativeDateTime(date: DateInput, now: DateInput = Date.now()): string {
  return `${formatRelativeDay(date, now)} ${formatTime(date)}`;
}

/** "0:07", "24:18", "1:02:03" */
export function formatElapsedTime(durationSec: number): string {
  const wholeSeconds = Math.max(0, Math.floor(durationSec));
  const hours = Math.floor(wholeSeconds / 3600);
  const time = moment.utc(wholeSeconds * 1000);
  return hours > 0 ? `${hours}:${time.format('mm:ss')}` : time.format('m:ss');
}
