import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Stage } from '../../../../shared/api';
import type { Tone } from '../../../../shared/theme';
import { SegmentedBar } from '../../../../shared/ui';

const STEP_COUNT = 5;
// The three closed stages share the last step.
const STEP_NUMBERS: Record<Stage, number> = {
  prospect: 1,
  qualified: 2,
  proposal: 3,
  committee: 4,
  won: STEP_COUNT,
  lost: STEP_COUNT,
  client: STEP_COUNT,
};

export function StageProgress({ stage }: { stage: Stage }): ReactNode {
  const { t } = useTranslation('leadDetail');
  const stepNumber = STEP_NUMBERS[stage];
  const tone: Tone = stage === 'lost' ? 'negative' : 'brand';
  return (
    <SegmentedBar
      label={t('header.progress', { stepNumber, stepCount: STEP_COUNT })}
      total={STEP_COUNT}
      segments={Array.from({ length: stepNumber }, (_, index) => ({ key: String(index), value: 1, tone }))}
    />
  );
}
