import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet, Button, ChipGroup } from '../../../shared/ui';
import { selectCurrentUser, useAppSelector } from '../../../store';
import { canEditLeads, PRODUCTS } from '../../leads';
import type { FunnelFilter } from '../model/filters';

interface FilterSheetProps {
  isVisible: boolean;
  filter: FunnelFilter;
  matchCount: number;
  onChange(filter: FunnelFilter): void;
  onClose(): void;
}

export function FilterSheet({
  isVisible,
  filter,
  matchCount,
  onChange,
  onClose,
}: FilterSheetProps): ReactNode {
  const { t } = useTranslation(['funnel', 'leads']);
  const user = useAppSelector(selectCurrentUser);
  // `filter.ownerId` stays set when a sync removes the user's agent role.
  const showsOwnerFilter = canEditLeads(user) || filter.ownerId !== null;

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('filter.title')}
      onClose={onClose}
      footer={<Button label={t('filter.apply', { count: matchCount })} onPress={onClose} />}
    >
      {showsOwnerFilter && (
        <ChipGroup
          label={t('filter.owner')}
          options={[
            { value: user.id, label: t('filter.ownLeads'), icon: 'user' },
            { value: null, label: t('filter.allLeads'), icon: 'users' },
          ]}
          value={filter.ownerId}
          onChange={(ownerId) => onChange({ ...filter, ownerId })}
        />
      )}
      <ChipGroup
        label={t('leads:fields.product')}
        options={[
          { value: null, label: t('filter.allProducts') },
          ...PRODUCTS.map((product) => ({ value: product, label: t(`leads:products.${product}`) })),
        ]}
        value={filter.product}
        onChange={(product) => onChange({ ...filter, product })}
      />
    </BottomSheet>
  );
}
