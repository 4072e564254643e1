import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { FinancialStatementRecord } from '../../../shared/api';
import { formatDate, formatTime } from '../../../shared/lib';
import { AppText } from '../../../shared/ui';
import { useUserName } from '../../../store';

export function StatementAttribution({ statement }: { statement: FinancialStatementRecord }): ReactNode {
  const { t } = useTranslation('scoring');
  const authorName = useUserName(statement.enteredBy);
  return (
    <AppText variant="secondary" tone="muted">
      {t('statements.enteredBy', {
        name: authorName,
        date: formatDate(statement.enteredAt),
        time: formatTime(statement.enteredAt),
      })}
    </AppText>
  );
}
