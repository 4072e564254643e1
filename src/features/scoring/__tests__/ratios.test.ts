import { buildRatios } from '../../../../tests/support/evaluations';
import type { Ratio } from '../../../shared/api';
import { computeLatestChange, describeSeries, formatChange, formatRatio, groupRatios } from '../model/ratios';

function computeChange(ratios: Ratio[]) {
  const [change] = groupRatios(ratios).map(computeLatestChange);
  return change && { ...change, text: formatChange(change) };
}

test.each([
  { value: 0.094, isPercentage: true, expectedText: '9.4%' },
  { value: -0.5, isPercentage: true, expectedText: '-50.0%' },
  { value: 0, isPercentage: true, expectedText: '0.0%' },
  { value: 1.4, isPercentage: false, expectedText: '1.40' },
  { value: null, isPercentage: true, expectedText: '—' },
])('a ratio of $value is shown as $expectedText', ({ value, isPercentage, expectedText }) => {
  expect(buildRatios({ 2025: value }, { isPercentage }).map(formatRatio)).toEqual([expectedText]);
});

test('the text summary gives every year, with a word for an unavailable value', () => {
  const seriesList = groupRatios(buildRatios({ 2024: null, 2025: 0.094 }));

  expect(seriesList.map(describeSeries)).toEqual(['Operating margin. 2024: Unavailable; 2025: 9.4%']);
});

describe('the latest change', () => {
  it('is given in percentage points for a percentage', () => {
    expect(computeChange(buildRatios({ 2024: 0.078, 2025: 0.094 }))?.text).toBe('+1.6 pp');
  });

  it('is a plain difference for any other ratio', () => {
    expect(computeChange(buildRatios({ 2024: 1.25, 2025: 1.08 }, { isPercentage: false }))?.text).toBe(
      '-0.17',
    );
  });

  it.each([
    { latestValue: 0.6, isHigherSafer: true, expectedTone: 'positive' },
    { latestValue: 0.6, isHigherSafer: false, expectedTone: 'negative' },
    { latestValue: 0.4, isHigherSafer: false, expectedTone: 'positive' },
    { latestValue: 0.5, isHigherSafer: true, expectedTone: 'neutral' },
  ])(
    'from 0.5 to $latestValue is $expectedTone when isHigherSafer is $isHigherSafer',
    ({ latestValue, isHigherSafer, expectedTone }) => {
      expect(computeChange(buildRatios({ 2024: 0.5, 2025: latestValue }, { isHigherSafer }))?.tone).toBe(
        expectedTone,
      );
    },
  );

  it('skips an unavailable year', () => {
    expect(computeChange(buildRatios({ 2023: 0.1, 2024: null, 2025: 0.2 }))?.previousRatio.period).toBe(
      '2023',
    );
  });

  it.each<Record<number, number | null>>([
    { 2025: 0.1 },
    { 2024: null, 2025: 0.1 },
    { 2024: 0.1, 2025: null },
  ])('is absent for %j', (valuesByYear) => {
    expect(computeChange(buildRatios(valuesByYear))).toBeNull();
  });
});
