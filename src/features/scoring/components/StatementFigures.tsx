import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { FinancialStatementRecord } from '../../../shared/api';
import { formatNumber, formatWholeAmount } from '../../../shared/lib';
import { Button } from '../../../shared/ui';
import { FIGURE_NAMES } from '../model/statementForm';
import { YearTable } from './YearTable';

const CENTS_PER_THOUSAND_REAIS = 1000_00;

/** The figures behind the ratios, collapsed at first. */
export function StatementFigures({ statements }: { statements: FinancialStatementRecord[] }): ReactNode {
  const { t } = useTranslation('scoring');
  const [isExpanded, setIsExpanded] = useState(false);
  const rows = FIGURE_NAMES.map((name) => {
    const label = t(`figures.${name}`);
    const yearlyAmounts = statements.map(
      (statement) => `${statement.fiscalYear}: ${formatWholeAmount(statement[name])}`,
    );
    return {
      key: name,
      label,
      values: statements.map((statement) => formatNumber(statement[name] / CENTS_PER_THOUSAND_REAIS)),
      accessibleName: `${label}. ${yearlyAmounts.join('; ')}`,
    };
  });

  return (
    <>
      <Button
        isCompact
        variant="outline"
        label={t(isExpanded ? 'table.hideFigures' : 'table.showFigures')}
        trailingIcon={isExpanded ? 'chevron-up' : 'chevron-down'}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <YearTable
          title={t('table.thousands')}
          years={statements.map(({ fiscalYear }) => String(fiscalYear))}
          rows={rows}
        />
      )}
    </>
  );
}
