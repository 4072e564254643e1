import type { CriterionResult, RiskBand } from '../../../shared/api';
import type { Tone } from '../../../shared/theme';
import type { IconName } from '../../../shared/ui';

export const RISK_BAND_TONES: Record<RiskBand, Tone> = {
  low: 'positive',
  moderate: 'brand',
  high: 'warning',
  very_high: 'negative',
};

export const CRITERION_RESULTS: readonly CriterionResult[] = ['pass', 'attention', 'fail'];

export const CRITERION_RESULT_STYLES: Record<CriterionResult, { tone: Tone; icon: IconName }> = {
  pass: { tone: 'positive', icon: 'check' },
  attention: { tone: 'warning', icon: 'alert-triangle' },
  fail: { tone: 'negative', icon: 'x' },
};
