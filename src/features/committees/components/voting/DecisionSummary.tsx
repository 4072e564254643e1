import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { AgendaItemRecord, Terms } from '../../../../shared/api';
import { formatAmount, formatBasisPoints, formatDate, formatTime } from '../../../../shared/lib';
import { AppText, DetailParagraph, DetailRow, SectionTitle } from '../../../../shared/ui';
import { useUserName } from '../../../../store';
import { AgendaItemStatusBadge } from './AgendaItemStatusBadge';

interface DecisionSummaryProps {
  item: AgendaItemRecord;
  /** The heading beside the status badge. Defaults to "Outcome". */
  title?: string;
}

/** Rows for a `Card` or a sheet, which supplies the gap between them. */
export function DecisionSummary({ item, title }: DecisionSummaryProps): ReactNode {
  const { t } = useTranslation('meeting', { keyPrefix: 'decision' });
  return (
    <>
      <SectionTitle
        variant="card"
        title={title ?? t('outcome')}
        trailing={<AgendaItemStatusBadge item={item} />}
      />
      {item.terms && <TermsRows terms={item.terms} />}
      {!!item.reason && <DetailParagraph label={t('reason')} value={item.reason} />}
      {!!item.justification && <DetailParagraph label={t('justification')} value={item.justification} />}
      {!!item.decidedAt && !!item.decidedBy && (
        <DecisionAttribution decidedBy={item.decidedBy} decidedAt={item.decidedAt} />
      )}
    </>
  );
}

function DecisionAttribution({ decidedBy, decidedAt }: { decidedBy: string; decidedAt: string }): ReactNode {
  const { t } = useTranslation('meeting', { keyPrefix: 'decision' });
  const name = useUserName(decidedBy);
  return (
    <AppText variant="secondary" tone="muted">
      {t('recordedBy', { name, date: formatDate(decidedAt), time: formatTime(decidedAt) })}
    </AppText>
  );
}

function TermsRows({ terms }: { terms: Terms }): ReactNode {
  const { t } = useTranslation('meeting', { keyPrefix: 'terms' });
  const { approvedAmount, monthlyRateBasisPoints, termMonths, validUntil, guarantees, conditions } = terms;
  return (
    <>
      <DetailRow label={t('approvedAmount')} value={formatAmount(approvedAmount)} tone="positive" />
      {monthlyRateBasisPoints !== null && (
        <DetailRow
          label={t('monthlyRate')}
          value={t('monthlyRateValue', { rate: formatBasisPoints(monthlyRateBasisPoints) })}
        />
      )}
      {termMonths !== null && <DetailRow label={t('term')} value={t('termValue', { count: termMonths })} />}
      {!!validUntil && <DetailRow label={t('validUntil')} value={formatDate(validUntil)} />}
      {!!guarantees && <DetailParagraph label={t('guarantees')} value={guarantees} />}
      {!!conditions && <DetailParagraph label={t('conditions')} value={conditions} />}
    </>
  );
}
