import { getDefaultDueAt, isOverdue, listDueDateShortcuts } from '../model/dueDates';

// A timestamp without an offset is in the phone's time zone. 8 January 2027 is a Friday.

it.each([
  ['2027-01-07T23:59', true],
  ['2027-01-08T00:00', false],
  ['2027-01-08T09:00', false],
  ['2027-01-09T00:00', false],
])('on the morning of 8 January, a task due %s is overdue: %s', (dueAt, expectedResult) => {
  expect(isOverdue(dueAt, new Date('2027-01-08T09:41'))).toBe(expectedResult);
});

it.each([
  ['2027-01-08T09:41', '2027-01-08T10:00'],
  ['2027-01-08T10:00', '2027-01-08T11:00'],
  ['2027-01-08T23:20', '2027-01-08T23:59'],
])('a task created at %s is due %s by default', (now, expectedDueAt) => {
  expect(getDefaultDueAt(new Date(now))).toEqual(new Date(expectedDueAt));
});

it.each([
  ['inOneHour', '2027-01-08T09:41', '2027-01-08T10:45'],
  ['inOneHour', '2027-01-08T22:58', '2027-01-09T00:00'],
  ['tomorrow', '2027-01-08T23:50', '2027-01-09T16:30'],
  ['nextMonday', '2027-01-08T09:41', '2027-01-11T16:30'],
  ['nextMonday', '2027-01-09T09:41', '2027-01-11T16:30'],
  ['nextMonday', '2027-01-10T09:41', '2027-01-18T16:30'],
  ['nextMonday', '2027-01-11T09:41', '2027-01-18T16:30'],
])('the %s shortcut at %s moves a 16:30 task to %s', (name, now, expectedDueAt) => {
  const shortcuts = listDueDateShortcuts(new Date('2027-01-04T16:30'), new Date(now));

  expect(shortcuts).toContainEqual({ name, dueAt: new Date(expectedDueAt) });
});
