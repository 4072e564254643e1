import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../../shared/ui';
import type { LateChange } from '../../model/dossier';

export function LateChangeBadge({ change }: { change: LateChange }): ReactNode {
  const { t } = useTranslation('agendaItem');
  return <Badge tone="warning" icon="clock" label={t(`lateChanges.${change}`)} />;
}
