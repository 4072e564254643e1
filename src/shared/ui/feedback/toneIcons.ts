import type { Tone } from '../../theme';
import type { IconName } from '../primitives/Icon';

const TONE_ICONS: Partial<Record<Tone, IconName>> = {
  positive: 'check-circle',
  negative: 'alert-circle',
  warning: 'alert-triangle',
};

export function getToneIcon(tone: Tone): IconName {
  return TONE_ICONS[tone] ?? 'info';
}
