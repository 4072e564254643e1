import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { AgendaItemRecord, Terms } from '../../../../shared/api';
import { formatAmount, formatDate, formatPercent, formatTime } from '../../../../shared/lib';
import { AppText, DetailParagraph, DetailRow, SectionTitle } from '../../../../shared/ui';
import { selectUsersById, useAppSelector } from '../../../../store';
import { AgendaItemStatusBadge } from './AgendaItemStatusBadge';

const BASIS_POINTS_PER_UNIT = 10_000;

interface DecisionSummaryProps {
  item: AgendaItemRecord;
  /** The heading beside the status badge. Defaults to "Outcome". */
  title?: string;
}

/** Rows for a `Card` or a sheet, which supplies the gap between them. */
export function DecisionSummary({ item, title }: DecisionSummaryProps): ReactNode {
  const { t } = useTranslation('agendaItem');
  const usersById = useAppSelector(selectUsersById);
  return (
    <>
      <SectionTitle
        variant="card"
        title={title ?? t('outcome.title')}
        trailing={<AgendaItemStatusBadge item={item} />}
      />
      {item.terms && <TermsRows terms={item.terms} />}
      {!!item.reason && <DetailParagraph label={t('outcome.reason')} value={item.reason} />}
      {!!item.justification && (
        <DetailParagraph label={t('outcome.justification')} value={item.justification} />
      )}
      {!!item.decidedAt && !!item.decidedBy && (
        <AppText variant="secondary" tone="muted">
          {t('outcome.recordedBy', {
            name: usersById.get(item.decidedBy)?.name ?? t('formerMember'),
            date: formatDate(item.decidedAt),
            time: formatTime(item.decidedAt),
          })}
        </AppText>
      )}
    </>
  );
}

function TermsRows({ terms }: { terms: Terms }): ReactNode {
  const { t } = useTranslation('agendaItem', { keyPrefix: 'outcome' });
  const { approvedAmount, monthlyRateBasisPoints, termMonths, validUntil, guarantees, conditions } = terms;
  return (
    <>
      <DetailRow label={t('approvedAmount')} value={formatAmount(approvedAmount)} tone="positive" />
      {monthlyRateBasisPoints !== null && (
        <DetailRow
          label={t('monthlyRate')}
          value={t('monthlyRateValue', {
            rate: formatPercent(monthlyRateBasisPoints / BASIS_POINTS_PER_UNIT, 2),
          })}
        />
      )}
      {termMonths !== null && <DetailRow label={t('term')} value={t('termValue', { count: termMonths })} />}
      {!!validUntil && <DetailRow label={t('validUntil')} value={formatDate(validUntil)} />}
      {!!guarantees && <DetailParagraph label={t('guarantees')} value={guarantees} />}
      {!!conditions && <DetailParagraph label={t('conditions')} value={conditions} />}
    </>
  );
}
