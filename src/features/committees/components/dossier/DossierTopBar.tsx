import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { AgendaItemRecord } from '../../../../shared/api';
import { formatWholeAmount } from '../../../../shared/lib';
import { IconButton, TopBar } from '../../../../shared/ui';
import { useAgendaNavigation } from '../../hooks/useAgendaNavigation';

export function DossierTopBar({ item }: { item: AgendaItemRecord }): ReactNode {
  const { t } = useTranslation(['agendaItem', 'leads']);
  const { position, itemCount, openNextItem } = useAgendaNavigation(item);
  const subtitleParts = [
    t('position', { position, total: itemCount }),
    t(`leads:products.${item.product}`),
    formatWholeAmount(item.requestedAmount),
  ];
  return (
    <TopBar
      title={item.companyName}
      subtitle={subtitleParts.join(' · ')}
      actions={
        openNextItem && <IconButton icon="skip-forward" label={t('skipToNextItem')} onPress={openNextItem} />
      }
    />
  );
}
