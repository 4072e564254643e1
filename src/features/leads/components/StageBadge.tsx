import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Stage } from '../../../shared/api';
import type { Tone } from '../../../shared/theme';
import { Badge, type IconName } from '../../../shared/ui';

export const STAGE_TONES: Record<Stage, Tone> = {
  prospect: 'neutral',
  qualified: 'info',
  proposal: 'cyan',
  committee: 'violet',
  won: 'positive',
  lost: 'negative',
  client: 'brand',
};

export const STAGE_ICONS: Record<Stage, IconName> = {
  prospect: 'target',
  qualified: 'user-check',
  proposal: 'file-text',
  committee: 'users',
  won: 'award',
  lost: 'x-circle',
  client: 'briefcase',
};

export function StageBadge({ stage }: { stage: Stage }): ReactNode {
  const { t } = useTranslation('leads');
  return <Badge label={t(`stages.${stage}`)} tone={STAGE_TONES[stage]} />;
}
