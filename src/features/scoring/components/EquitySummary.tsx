import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { formatAmount } from '../../../shared/lib';
import { DetailRow, Divider, Notice } from '../../../shared/ui';
import type { StatementControl } from '../hooks/useStatementForm';

/** A Brazilian balance sheet's "passivo total" includes equity; copying that line makes the equity zero. */
export function EquitySummary({ control }: { control: StatementControl }): ReactNode {
  const { t } = useTranslation('scoring');
  const [totalAssets, totalLiabilities] = useWatch({ control, name: ['totalAssets', 'totalLiabilities'] });
  if (totalAssets === null || totalLiabilities === null) {
    return null;
  }
  const equity = totalAssets - totalLiabilities;
  return (
    <>
      <Divider />
      <DetailRow
        label={t('form.equity')}
        value={formatAmount(equity)}
        tone={equity < 0 ? 'negative' : 'default'}
      />
      {equity === 0 && totalAssets > 0 && <Notice tone="warning" message={t('form.zeroEquity')} />}
    </>
  );
}
