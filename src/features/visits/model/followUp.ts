import moment from 'moment';

const MAX_TASK_TITLE_LENGTH = 200;
const DUE_HOUR = 9;
const ISO_FRIDAY = 5;

/** Returns 09:00 on the next weekday. */
export function getDefaultFollowUpAt(now: Date): Date {
  const dueAt = moment(now).add(1, 'day').startOf('day').hour(DUE_HOUR);
  while (dueAt.isoWeekday() > ISO_FRIDAY) {
    dueAt.add(1, 'day');
  }
  return dueAt.toDate();
}

/** Joins the lines of `nextSteps`, without their list markers, into a title that the server accepts. */
export function buildFollowUpTitle(nextSteps: string): string {
  const steps = nextSteps
    .split('\n')
    .map((line) =>
      line
        .replace(/^\s*([-–•*]|\d+[.)])(\s|$)/, '')
        .replace(/[.;,\s]+$/, '')
        .trim(),
    )
    .filter(Boolean);
  const characters = [...(steps.join('; ') || nextSteps.trim())];
  return characters.length > MAX_TASK_TITLE_LENGTH
    ? `${characters.slice(0, MAX_TASK_TITLE_LENGTH - 1).join('')}…`
    : characters.join('');
}
