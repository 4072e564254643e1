import type { Ratio } from '../../../shared/api';
import { formatNumber } from '../../../shared/lib';

const TARGET_INTERVAL_COUNT = 3;
// The spacing for a series whose values are all zero or unavailable.
const DEFAULT_TICK_STEP = 0.1;
const MIN_YEAR_LABEL_SPACING = 40;

interface PlotArea {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

export interface ChartPoint {
  year: number;
  x: number;
  y: number;
}

interface ChartLayout {
  gridLines: { value: number; y: number }[];
  yearLabels: { year: number; x: number }[];
  /** Runs of consecutive years. An unavailable value or a year without a statement ends a run. */
  segments: ChartPoint[][];
  zeroY: number;
}

/** Returns round, evenly spaced values that span zero and every value of `ratios`. */
export function computeTicks(ratios: readonly Ratio[]): number[] {
  const values = ratios.map(({ value }) => value ?? 0);
  const minimum = Math.min(0, ...values);
  const maximum = Math.max(0, ...values);
  if (minimum === maximum) {
    return [0, DEFAULT_TICK_STEP];
  }
  const step = roundUpStep((maximum - minimum) / TARGET_INTERVAL_COUNT);
  const firstIndex = Math.floor(minimum / step);
  const tickCount = Math.ceil(maximum / step) - firstIndex + 1;
  return Array.from({ length: tickCount }, (_, index) => (firstIndex + index) * step);
}

/** Rounds `step` up to 1, 2 or 5 times a power of ten. */
function roundUpStep(step: number): number {
  const powerOfTen = 10 ** Math.floor(Math.log10(step));
  const multiplier = [1, 2, 5].find((candidate) => candidate * powerOfTen >= step) ?? 10;
  return multiplier * powerOfTen;
}

export function formatTick(value: number, isPercentage: boolean): string {
  return isPercentage ? `${formatNumber(value * 100, 2)}%` : formatNumber(value, 3);
}

export function computeChartLayout(ratios: readonly Ratio[], ticks: number[], area: PlotArea): ChartLayout {
  const years = ratios.map(({ period }) => Number(period));
  const scaleYear = createScale(years, area.left, area.right);
  const scaleValue = createScale(ticks, area.bottom, area.top);
  const points = ratios.flatMap(({ period, value }) => {
    const year = Number(period);
    return value === null ? [] : { year, x: scaleYear(year), y: scaleValue(value) };
  });
  return {
    gridLines: ticks.map((value) => ({ value, y: scaleValue(value) })),
    yearLabels: omitOverlappingLabels(years.map((year) => ({ year, x: scaleYear(year) }))),
    segments: splitAtGaps(points),
    zeroY: scaleValue(0),
  };
}

/** Maps the extent of `domain` onto `start`–`end`. A domain of one value maps to the middle. */
function createScale(domain: number[], start: number, end: number): (value: number) => number {
  const minimum = Math.min(...domain);
  const extent = Math.max(...domain) - minimum;
  return (value) => start + (end - start) * (extent === 0 ? 0.5 : (value - minimum) / extent);
}

function splitAtGaps(points: ChartPoint[]): ChartPoint[][] {
  const segments: ChartPoint[][] = [];
  for (const point of points) {
    const lastSegment = segments.at(-1);
    if (lastSegment?.at(-1)?.year === point.year - 1) {
      lastSegment.push(point);
    } else {
      segments.push([point]);
    }
  }
  return segments;
}

/** Works from the right, so that the latest year always has its label. */
function omitOverlappingLabels(labels: ChartLayout['yearLabels']): ChartLayout['yearLabels'] {
  return labels.reduceRight<ChartLayout['yearLabels']>((retainedLabels, label) => {
    const nextX = retainedLabels[0]?.x ?? Infinity;
    return nextX - label.x >= MIN_YEAR_LABEL_SPACING ? [label, ...retainedLabels] : retainedLabels;
  }, []);
}
