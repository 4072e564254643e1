import type { AgendaItemRecord, Ratio } from '../../src/shared/api';
import { buildStatement } from './records';

/** Builds one ratio, by default the operating margin, for each year of `valuesByYear`. */
export function buildRatios(
  valuesByYear: Record<number, number | null>,
  overrides: Partial<Ratio> = {},
): Ratio[] {
  return Object.entries(valuesByYear).map(([period, value]) => ({
    key: 'operating_margin',
    name: 'Operating margin',
    isPercentage: true,
    isHigherSafer: true,
    period,
    value,
    ...overrides,
  }));
}

export const EVALUATION = {
  statements: [buildStatement({ fiscalYear: 2024 }), buildStatement({ fiscalYear: 2025 })],
  ratios: [
    ...buildRatios({ 2024: 0.078, 2025: 0.094 }),
    ...buildRatios({ 2024: null, 2025: -0.142 }, { key: 'sales_growth', name: 'Sales growth' }),
  ],
  score: 742,
  riskBand: 'moderate',
  criteria: [
    {
      name: 'Profitability',
      result: 'pass',
      rationale: 'Operating margin is 9.4%.',
      source: 'ai',
      weight: 0.27,
      points: 248,
      maxPoints: 270,
    },
  ],
  methodology: 'A scorecard turns six ratios into points.\n\nThe committee makes the decision.',
  modelVersion: '1',
  pendingReason: null,
} satisfies Partial<AgendaItemRecord>;
