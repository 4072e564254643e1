import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { AgendaItemRecord } from '../../../shared/api';
import { Badge } from '../../../shared/ui';
import { RISK_BAND_TONES } from '../model/grades';

export function ScoreBadge({ score, riskBand }: Pick<AgendaItemRecord, 'score' | 'riskBand'>): ReactNode {
  const { t } = useTranslation('scoring');
  if (score === null || riskBand === null) {
    return <Badge icon="clock" label={t('pending.title')} />;
  }
  return <Badge tone={RISK_BAND_TONES[riskBand]} label={`${score} · ${t(`riskBands.${riskBand}`)}`} />;
}
