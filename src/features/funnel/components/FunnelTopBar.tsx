import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStackNavigation } from '../../../shared/navigation';
import { IconButton, LargeTopBar } from '../../../shared/ui';
import type { FunnelFilter } from '../model/filters';

interface FunnelTopBarProps {
  filter: FunnelFilter;
  isDefaultFilter: boolean;
  onOpenFilter(): void;
}

export function FunnelTopBar({ filter, isDefaultFilter, onOpenFilter }: FunnelTopBarProps): ReactNode {
  const { t } = useTranslation(['funnel', 'leads', 'app']);
  const navigation = useStackNavigation();
  const ownerLabel = t(filter.ownerId ? 'filter.ownLeads' : 'filter.allLeads');

  return (
    <LargeTopBar
      eyebrow={filter.product ? `${ownerLabel} · ${t(`leads:products.${filter.product}`)}` : ownerLabel}
      title={t('app:tabs.Funnel')}
      actions={
        <>
          <IconButton
            icon="search"
            label={t('leads:search.title')}
            onPress={() => navigation.navigate('Search')}
          />
          <IconButton
            icon="sliders"
            label={t('filter.title')}
            variant={isDefaultFilter ? 'card' : 'active'}
            onPress={onOpenFilter}
          />
        </>
      }
    />
  );
}
