import { maskDate, parseMonthlyRate, parseTermMonths, parseValidUntil } from '../model/termsParsing';

describe('parseMonthlyRate', () => {
  it.each([
    ['1,85', 185],
    ['1.85', 185],
    [' 1,85% ', 185],
    ['1,85% a.m.', 185],
    ['1,8500', 185],
    ['1,1', 110],
    [',99', 99],
    ['2', 200],
    ['2,', 200],
    ['0', 0],
    ['100', 100_00],
  ])('reads %j as %i basis points', (text, expected) => {
    expect(parseMonthlyRate(text)).toBe(expected);
  });

  it.each(['', '%', ',', '1,855', '100,01', '-1', '1,8,5', '1 85', 'CDI + 2'])('refuses %j', (text) => {
    expect(parseMonthlyRate(text)).toBeNull();
  });
});

describe('parseTermMonths', () => {
  it.each([
    ['36', 36],
    [' 36 meses', 36],
    ['1 month', 1],
    ['600', 600],
  ])('reads %j as %i months', (text, expected) => {
    expect(parseTermMonths(text)).toBe(expected);
  });

  it.each(['', '0', '601', '1,5', '3 anos'])('refuses %j', (text) => {
    expect(parseTermMonths(text)).toBeNull();
  });
});

describe('parseValidUntil', () => {
  beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-08T23:30:00-03:00') }));

  it.each(['05/03/2027', '5/3/2027', '05/3/2027', '5/03/27', '05.03.2027', '2027-03-05'])(
    'reads %j as 5 March',
    (text) => {
      expect(parseValidUntil(text)).toBe('2027-03-05');
    },
  );

  it('accepts the local day late in the evening', () => {
    expect(parseValidUntil('08/01/2027')).toBe('2027-01-08');
  });

  it.each(['', '07/01/2027', '31/02/2027', '03/25/2027', '05/03', '05/03/202'])('refuses %j', (text) => {
    expect(parseValidUntil(text)).toBeNull();
  });
});

describe('maskDate', () => {
  it.each([
    ['05', '05'],
    ['050', '05/0'],
    ['05/032', '05/03/2'],
    ['05032027', '05/03/2027'],
    ['5/3/2027', '5/3/2027'],
    ['2027-03-05', '2027-03-05'],
  ])('formats %j as %j', (text, expected) => {
    expect(maskDate(text)).toBe(expected);
  });
});
