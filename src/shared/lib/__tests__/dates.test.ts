import { applyLanguage } from '../../i18n';
import { formatElapsedTime, formatLongDate, formatRelativeDateTime, formatRelativeDay } from '../dates';

// Timestamps without an offset are local, so the results are the same in every time zone.
const FRIDAY_MORNING = '2027-01-08T09:00';

describe('formatRelativeDay', () => {
  it.each([
    ['en', '2027-01-06T12:00', '6 Jan'],
    ['en', '2027-01-07T23:59', 'Yesterday'],
    ['en', '2027-01-08T00:00', 'Today'],
    ['en', '2027-01-08T23:59', 'Today'],
    ['en', '2027-01-09T00:00', 'Tomorrow'],
    ['en', '2027-01-14T12:00', 'Thursday'],
    ['en', '2027-01-15T00:00', '15 Jan'],
    ['en', '2026-12-31T12:00', '31 Dec 2026'],
    ['pt-BR', '2027-01-09T12:00', 'Amanhã'],
    ['pt-BR', '2027-01-11T12:00', 'Segunda-feira'],
    ['pt-BR', '2027-02-01T12:00', '1 fev'],
  ] as const)('in %s formats %s as %s', (language, date, expectedText) => {
    applyLanguage(language);

    expect(formatRelativeDay(date, FRIDAY_MORNING)).toBe(expectedText);
  });
});

describe('formatLongDate', () => {
  it.each([
    ['en', '2027-01-08T12:00', 'Friday, 8 January'],
    ['en', '2026-03-02T12:00', 'Monday, 2 March 2026'],
    ['pt-BR', '2027-01-08T12:00', 'Sexta-feira, 8 de janeiro'],
    ['pt-BR', '2026-03-02T12:00', 'Segunda-feira, 2 de março de 2026'],
  ] as const)('in %s formats %s as %s', (language, date, expectedText) => {
    applyLanguage(language);

    expect(formatLongDate(date, FRIDAY_MORNING)).toBe(expectedText);
  });
});

describe('formatRelativeDateTime', () => {
  it('appends the 24-hour time to the relative day', () => {
    applyLanguage('en');

    expect(formatRelativeDateTime('2027-01-07T16:05', FRIDAY_MORNING)).toBe('Yesterday 16:05');
  });
});

describe('formatElapsedTime', () => {
  it.each([
    [-1, '0:00'],
    [7.9, '0:07'],
    [1458, '24:18'],
    [3723, '1:02:03'],
    [90_000, '25:00:00'],
  ])('formats %d seconds as %s', (durationSec, expectedText) => {
    expect(formatElapsedTime(durationSec)).toBe(expectedText);
  });
});
