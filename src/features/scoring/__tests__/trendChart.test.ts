import fc from 'fast-check';
import { buildRatios } from '../../../../tests/support/evaluations';
import { computeChartLayout, computeTicks, formatTick } from '../model/trendChart';

const AREA = { left: 0, right: 200, top: 0, bottom: 100 };

function computeLayout(valuesByYear: Record<number, number | null>) {
  const ratios = buildRatios(valuesByYear);
  return computeChartLayout(ratios, computeTicks(ratios), AREA);
}

function listSegmentYears(valuesByYear: Record<number, number | null>) {
  return computeLayout(valuesByYear).segments.map((points) => points.map(({ year }) => year));
}

function assignYears(values: (number | null)[]) {
  return Object.fromEntries(values.map((value, index) => [2000 + index, value]));
}

test.each([
  { values: [0.052, 0.094], expectedLabels: ['0%', '5%', '10%'] },
  { values: [-0.12, 0.04], expectedLabels: ['-20%', '-10%', '0%', '10%'] },
  { values: [-0.03], expectedLabels: ['-3%', '-2%', '-1%', '0%'] },
  { values: [0, null], expectedLabels: ['0%', '10%'] },
])('the axis for $values has round ticks that include zero', ({ values, expectedLabels }) => {
  const ticks = computeTicks(buildRatios(assignYears(values)));

  expect(ticks.map((tick) => formatTick(tick, true))).toEqual(expectedLabels);
});

test('a single year is one point in the middle', () => {
  expect(computeLayout({ 2025: 0.1 }).segments).toEqual([[{ year: 2025, x: 100, y: 0 }]]);
});

test('a negative value is drawn below the zero line', () => {
  const { segments, zeroY } = computeLayout({ 2024: -0.1, 2025: 0.1 });

  expect(segments[0]?.[0]?.y).toBeGreaterThan(zeroY);
});

test('an unavailable value breaks the line', () => {
  expect(listSegmentYears({ 2022: 0.1, 2023: null, 2024: 0.2, 2025: 0.3 })).toEqual([[2022], [2024, 2025]]);
});

test('a year without a statement breaks the line', () => {
  expect(listSegmentYears({ 2022: 0.1, 2024: 0.2, 2025: 0.3 })).toEqual([[2022], [2024, 2025]]);
});

test('overlapping year labels are omitted, counting back from the latest', () => {
  const { yearLabels } = computeLayout(assignYears(Array(12).fill(0.1)));

  expect(yearLabels.map(({ year }) => year)).toEqual([2002, 2005, 2008, 2011]);
});

test('every point of any series lies inside the plot area', () => {
  const ratioValue = fc.option(fc.integer().map((thousandths) => thousandths / 1000));

  fc.assert(
    fc.property(fc.array(ratioValue, { minLength: 1, maxLength: 28 }), (values) => {
      const points = computeLayout(assignYears(values)).segments.flat();
      return points.every(
        ({ x, y }) =>
          x >= AREA.left && x <= AREA.right && Math.round(y) >= AREA.top && Math.round(y) <= AREA.bottom,
      );
    }),
    { seed: 1 },
  );
});
