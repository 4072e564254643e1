import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatAmount } from '../../../shared/lib';
import { FormAmountField } from '../../../shared/ui';
import type { StatementControl } from '../hooks/useStatementForm';
import { SIGNED_FIGURES, type FigureName, type StatementValues } from '../model/statementForm';

interface FigureFieldsProps {
  control: StatementControl;
  names: readonly FigureName[];
  /** Shown instead of the hints, so that a refused edit can be compared with them. */
  savedFigures: StatementValues | undefined;
}

export function FigureFields({ control, names, savedFigures }: FigureFieldsProps): ReactNode {
  const { t } = useTranslation('scoring');
  return names.map((name) => (
    <FormAmountField
      key={name}
      control={control}
      name={name}
      label={t(`figures.${name}`)}
      hint={
        savedFigures
          ? t('form.currentValue', { amount: formatAmount(savedFigures[name]) })
          : t(`hints.${name}`)
      }
      // The default placeholder is a zero amount, which would pass for a figure already entered.
      placeholder="R$"
      allowsNegative={SIGNED_FIGURES.includes(name)}
    />
  ));
}
