import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { AgendaItemRecord, LeadRecord } from '../../../../shared/api';
import { formatAmount, formatDate } from '../../../../shared/lib';
import { BottomSheet, Notice } from '../../../../shared/ui';
import { useAppSelector } from '../../../../store';
import { DecisionSummary } from '../../../committees';
import { selectApprovedItem } from '../../model/agendaItems';

/** Shows the lost reason of `lead`, or the source of its win. Renders nothing for a lead in progress. */
export function LeadOutcome({ lead }: { lead: LeadRecord }): ReactNode {
  const { t } = useTranslation('leadDetail');
  const approvedItem = useAppSelector((state) => selectApprovedItem(state, lead));

  if (lead.lostReason) {
    return (
      <Notice tone="negative" icon="x-circle" message={t('outcome.lost', { reason: lead.lostReason })} />
    );
  }
  if (approvedItem) {
    return <ApprovalNotice item={approvedItem} />;
  }
  if (lead.wonAt && !lead.approvedItemId) {
    return (
      <Notice
        tone="info"
        icon="user-check"
        message={t('outcome.wonByOwner', { date: formatDate(lead.wonAt) })}
      />
    );
  }
  return null;
}

function ApprovalNotice({ item }: { item: AgendaItemRecord }): ReactNode {
  const { t } = useTranslation('leadDetail');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const amount = formatAmount(item.terms?.approvedAmount ?? item.requestedAmount);

  return (
    <>
      <Notice
        tone="positive"
        icon="award"
        message={t('outcome.approved', { amount })}
        action={{ label: t('outcome.showTerms'), onPress: () => setIsSheetVisible(true) }}
      />
      <BottomSheet
        isVisible={isSheetVisible}
        title={t('outcome.termsTitle')}
        subtitle={item.companyName}
        onClose={() => setIsSheetVisible(false)}
      >
        <DecisionSummary item={item} />
      </BottomSheet>
    </>
  );
}
