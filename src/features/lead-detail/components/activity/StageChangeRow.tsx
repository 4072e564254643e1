import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StageChangeRecord } from '../../../../shared/api';
import { formatRelativeDateTime, useNow } from '../../../../shared/lib';
import { IconCircle, ListItem } from '../../../../shared/ui';
import { useUserName } from '../../../../store';
import { STAGE_TONES } from '../../../leads';

interface StageChangeRowProps {
  stageChange: StageChangeRecord;
}

export const StageChangeRow = memo(function StageChangeRow({ stageChange }: StageChangeRowProps): ReactNode {
  const { t } = useTranslation(['leadDetail', 'leads']);
  const { fromStage, toStage, lostReason, changedBy, changedAt } = stageChange;
  const userName = useUserName(changedBy);
  const now = useNow();
  const attribution = `${formatRelativeDateTime(changedAt, now)} · ${userName}`;

  return (
    <ListItem
      title={t('activity.stageChange', {
        fromStage: t(`leads:stages.${fromStage}`),
        toStage: t(`leads:stages.${toStage}`),
      })}
      subtitle={lostReason ? `${attribution}\n${lostReason}` : attribution}
      leading={<IconCircle icon="flag" size="small" tone={STAGE_TONES[toStage]} />}
    />
  );
});
