import type { Priority } from '../../../shared/api';
import type { Tone } from '../../../shared/theme';

/** In display order. */
export const PRIORITIES = ['high', 'medium', 'low'] as const satisfies Priority[];

export const PRIORITY_TONES: Record<Priority, Tone> = { high: 'negative', medium: 'warning', low: 'neutral' };
