import { applyLanguage } from '../../i18n';
import { formatDecimal, formatFileSize, formatNumber, formatPercent } from '../numbers';

beforeEach(() => applyLanguage('pt-BR'));

it('formatNumber omits trailing zeros', () => {
  expect(formatNumber(1500.2, 2)).toBe('1.500,2');
});

it('formatDecimal keeps trailing zeros', () => {
  expect(formatDecimal(1.4)).toBe('1,40');
});

it('formatDecimal follows a language change', () => {
  formatDecimal(1500);

  applyLanguage('en');

  expect(formatDecimal(1500)).toBe('1,500.00');
});

it.each([
  [0.094, '9,4%'],
  [-0.25, '-25,0%'],
  [-0.0001, '0,0%'],
])('formatPercent formats %d as %s', (ratio, expectedText) => {
  expect(formatPercent(ratio)).toBe(expectedText);
});

it.each([
  [1, '1\u00A0KB'],
  [999 * 1024, '999\u00A0KB'],
  [1000 * 1024, '1\u00A0MB'],
  [2_200_000, '2,1\u00A0MB'],
])('formatFileSize formats %d bytes as %s', (sizeBytes, expectedText) => {
  expect(formatFileSize(sizeBytes)).toBe(expectedText);
});
