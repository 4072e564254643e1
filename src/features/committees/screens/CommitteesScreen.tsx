import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LargeTopBar, Screen } from '../../../shared/ui';

export function CommitteesScreen(): ReactNode {
  const { t } = useTranslation('app');
  return <Screen topBar={<LargeTopBar title={t('tabs.Committees')} />}>{null}</Screen>;
}
