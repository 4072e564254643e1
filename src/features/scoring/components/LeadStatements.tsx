import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { FinancialStatementRecord } from '../../../shared/api';
import { formatCompactAmount } from '../../../shared/lib';
import { useStackNavigation } from '../../../shared/navigation';
import { ListGroup, ListItem } from '../../../shared/ui';
import { selectSyncState, useAppSelector } from '../../../store';
import { SyncStateBadge } from '../../../sync';
import { selectCanEnterStatements, selectStatementsNewestFirst } from '../model/selectors';
import { NoStatementsView } from './NoStatementsView';
import { StatementAttribution } from './StatementAttribution';

export function LeadStatements({ leadId }: { leadId: string }): ReactNode {
  const { t } = useTranslation('scoring');
  const navigation = useStackNavigation();
  const statements = useAppSelector((state) => selectStatementsNewestFirst(state, leadId));
  const canEnter = useAppSelector(selectCanEnterStatements);
  const openForm = (fiscalYear?: number): void =>
    navigation.navigate('StatementForm', { leadId, fiscalYear });

  if (statements.length === 0) {
    return <NoStatementsView onAdd={canEnter ? () => openForm() : undefined} />;
  }
  return (
    <ListGroup title={t('statements.title')}>
      {statements.map((statement) => (
        <StatementRow
          key={statement.id}
          statement={statement}
          onPress={canEnter ? () => openForm(statement.fiscalYear) : undefined}
        />
      ))}
      {canEnter && (
        <ListItem icon="plus" title={t('statements.add')} titleTone="brand" onPress={() => openForm()} />
      )}
    </ListGroup>
  );
}

interface StatementRowProps {
  statement: FinancialStatementRecord;
  onPress?(): void;
}

function StatementRow({ statement, onPress }: StatementRowProps): ReactNode {
  const { t } = useTranslation('scoring');
  const isSynced = useAppSelector((state) => selectSyncState(state, statement.id) === 'synced');
  const summary = t('statements.summary', {
    netSales: formatCompactAmount(statement.netSales),
    netProfit: formatCompactAmount(statement.netProfit),
  });
  return (
    <ListItem
      title={t('statements.fiscalYear', { year: statement.fiscalYear })}
      subtitle={
        <>
          {`${summary}\n`}
          <StatementAttribution statement={statement} />
        </>
      }
      trailing={!isSynced && <SyncStateBadge recordId={statement.id} />}
      hasChevron={!!onPress}
      onPress={onPress}
    />
  );
}
