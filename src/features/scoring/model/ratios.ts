import i18next from 'i18next';
import type { Ratio } from '../../../shared/api';
import { formatDecimal, formatPercent } from '../../../shared/lib';

const UNAVAILABLE_SYMBOL = '—';

export interface RatioSeries {
  latestRatio: Ratio;
  /** The same ratio in every fiscal year, oldest first. */
  ratios: Ratio[];
}

interface RatioChange {
  previousRatio: Ratio;
  difference: number;
  direction: 'up' | 'down' | 'unchanged';
  tone: 'positive' | 'negative' | 'neutral';
}

/** `ratios` must be ordered oldest first, as the server sends them. */
export function groupRatios(ratios: readonly Ratio[]): RatioSeries[] {
  const latestRatiosByKey = new Map(ratios.map((ratio) => [ratio.key, ratio]));
  return [...latestRatiosByKey.values()].map((latestRatio) => ({
    latestRatio,
    ratios: ratios.filter(({ key }) => key === latestRatio.key),
  }));
}

export function formatRatio({ value, isPercentage }: Ratio): string {
  if (value === null) {
    return UNAVAILABLE_SYMBOL;
  }
  return isPercentage ? formatPercent(value) : formatDecimal(value);
}

/** Like `formatRatio`, with a word instead of the symbol for an unavailable value. */
export function describeRatio(ratio: Ratio): string {
  return ratio.value === null ? i18next.t('ratios.unavailable', { ns: 'scoring' }) : formatRatio(ratio);
}

/** "Sales growth. 2025: Unavailable; 2026: 14.2%" */
export function describeSeries({ latestRatio, ratios }: RatioSeries): string {
  const yearlyValues = ratios.map((ratio) => `${ratio.period}: ${describeRatio(ratio)}`);
  return `${latestRatio.name}. ${yearlyValues.join('; ')}`;
}

/** Compares the latest value with the nearest earlier one. Returns null when either is missing. */
export function computeLatestChange({ latestRatio, ratios }: RatioSeries): RatioChange | null {
  const previousRatio = ratios.slice(0, -1).findLast(({ value }) => value !== null);
  if (latestRatio.value === null || !previousRatio || previousRatio.value === null) {
    return null;
  }
  const difference = latestRatio.value - previousRatio.value;
  if (difference === 0) {
    return { previousRatio, difference, direction: 'unchanged', tone: 'neutral' };
  }
  const isIncrease = difference > 0;
  return {
    previousRatio,
    difference,
    direction: isIncrease ? 'up' : 'down',
    tone: isIncrease === latestRatio.isHigherSafer ? 'positive' : 'negative',
  };
}

/** "+1.6 pp" for a percentage, and "-0.17" otherwise. */
export function formatChange({ difference, previousRatio }: RatioChange): string {
  const sign = difference > 0 ? '+' : '';
  return previousRatio.isPercentage
    ? i18next.t('ratios.percentagePoints', {
        ns: 'scoring',
        value: sign + formatDecimal(difference * 100, 1),
      })
    : sign + formatDecimal(difference);
}
