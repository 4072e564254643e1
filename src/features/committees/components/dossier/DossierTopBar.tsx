import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import type { AgendaItemRecord } from '../../../../shared/api';
import { formatWholeAmount } from '../../../../shared/lib';
import { IconButton, TopBar } from '../../../../shared/ui';
import { useAgendaNavigation } from '../../hooks/useAgendaNavigation';

// In a narrower window, a subtitle that includes the product wraps.
const MIN_WINDOW_WIDTH_FOR_PRODUCT = 390;

export function DossierTopBar({ item }: { item: AgendaItemRecord }): ReactNode {
  const { t } = useTranslation(['agendaItem', 'leads']);
  const { position, itemCount, openNextItem } = useAgendaNavigation(item);
  const { width } = useWindowDimensions();
  const subtitleParts = [
    t('position', { position, total: itemCount }),
    width >= MIN_WINDOW_WIDTH_FOR_PRODUCT && t(`leads:products.${item.product}`),
    formatWholeAmount(item.requestedAmount),
  ];
  return (
    <TopBar
      title={item.companyName}
      subtitle={subtitleParts.filter(Boolean).join(' · ')}
      actions={
        openNextItem && <IconButton icon="skip-forward" label={t('skipToNextItem')} onPress={openNextItem} />
      }
    />
  );
}
