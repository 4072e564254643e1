import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { AgendaItemRecord } from '../../../../shared/api';
import { Badge } from '../../../../shared/ui';
import { getItemStatus } from '../../model/voting';

const STATUS_TONES = {
  open: 'info',
  withdrawn: 'neutral',
  approved: 'positive',
  rejected: 'negative',
  postponed: 'warning',
} as const;

export function AgendaItemStatusBadge({ item }: { item: AgendaItemRecord }): ReactNode {
  const { t } = useTranslation('agendaItem');
  const status = getItemStatus(item);
  return <Badge tone={STATUS_TONES[status]} label={t(`statuses.${status}`)} />;
}
