import type { RiskBand } from '../../../shared/api';
import type { Tone } from '../../../shared/theme';

export const RISK_BAND_TONES: Record<RiskBand, Tone> = {
  low: 'positive',
  moderate: 'brand',
  high: 'warning',
  very_high: 'negative',
};
