import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { FinancialStatementRecord } from '../../../shared/api';
import { formatDate, formatTime } from '../../../shared/lib';
import { AppText } from '../../../shared/ui';
import { selectUsersById, useAppSelector } from '../../../store';

export function StatementAttribution({ statement }: { statement: FinancialStatementRecord }): ReactNode {
  const { t } = useTranslation('scoring');
  const author = useAppSelector((state) => selectUsersById(state).get(statement.enteredBy));
  return (
    <AppText variant="secondary" tone="muted">
      {t('statements.enteredBy', {
        name: author?.name ?? t('statements.formerMember'),
        date: formatDate(statement.enteredAt),
        time: formatTime(statement.enteredAt),
      })}
    </AppText>
  );
}
