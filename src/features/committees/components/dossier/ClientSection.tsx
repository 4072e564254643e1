import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { AgendaItemRecord, LeadRecord } from '../../../../shared/api';
import { formatAmount, formatCompactAmount, formatWholeAmount } from '../../../../shared/lib';
import { useStackNavigation } from '../../../../shared/navigation';
import {
  Button,
  Card,
  DetailParagraph,
  DetailRow,
  SectionTitle,
  SummaryCard,
  type SummaryFigure,
} from '../../../../shared/ui';
import { selectLeadsById, useAppSelector, useUserName } from '../../../../store';
import { formatDocumentNumber, formatPhoneNumber } from '../../../leads';
import { RISK_BAND_TONES } from '../../../scoring';
import { selectEarlierDecisions } from '../../model/dossier';
import { getItemStatus } from '../../model/voting';
import { DecisionSummary } from '../voting/DecisionSummary';
import { VisitFindings } from './VisitFindings';

export function ClientSection({ item }: { item: AgendaItemRecord }): ReactNode {
  const lead = useAppSelector((state) => selectLeadsById(state).get(item.leadId));
  return (
    <>
      <RequestSummary item={item} />
      {lead && <LeadDetails lead={lead} />}
      <VisitFindings item={item} />
      <EarlierDecisions item={item} />
    </>
  );
}

function RequestSummary({ item }: { item: AgendaItemRecord }): ReactNode {
  const { t } = useTranslation(['agendaItem', 'leads', 'scoring']);
  const { companyName, score, riskBand } = item;
  const scoreFigure: SummaryFigure = riskBand
    ? {
        label: t(`scoring:riskBands.${riskBand}`),
        value: t('client.scoreValue', { score }),
        tone: RISK_BAND_TONES[riskBand],
      }
    : { label: t('client.score'), value: t('client.scorePending'), tone: 'muted' };
  const salesFigures = item.statements.slice(-1).map(({ fiscalYear, netSales }) => ({
    label: t('client.netSales', { year: fiscalYear }),
    value: formatCompactAmount(netSales),
  }));

  return (
    <SummaryCard
      label={t('client.request', { product: t(`leads:products.${item.product}`) })}
      value={formatAmount(item.requestedAmount)}
      caption={companyName}
      badge={{ label: t(`statuses.${getItemStatus(item)}`) }}
      figures={[scoreFigure, ...salesFigures]}
    />
  );
}

function LeadDetails({ lead }: { lead: LeadRecord }): ReactNode {
  const { t } = useTranslation('agendaItem');
  const navigation = useStackNavigation();
  const ownerName = useUserName(lead.ownerId);
  return (
    <Card>
      <DetailRow label={t('client.documentNumber')} value={formatDocumentNumber(lead.documentNumber)} />
      <DetailRow label={t('client.owner')} value={ownerName} />
      {!!lead.contactName && <DetailRow label={t('client.contact')} value={lead.contactName} />}
      {!!lead.contactPhone && (
        <DetailRow label={t('client.phone')} value={formatPhoneNumber(lead.contactPhone)} />
      )}
      {!!lead.notes && <DetailParagraph label={t('client.notes')} value={lead.notes} />}
      <Button
        isCompact
        variant="tinted"
        label={t('client.openLead')}
        trailingIcon="chevron-right"
        onPress={() => navigation.navigate('LeadDetail', { leadId: lead.id })}
      />
    </Card>
  );
}

function EarlierDecisions({ item }: { item: AgendaItemRecord }): ReactNode {
  const { t } = useTranslation(['agendaItem', 'leads']);
  const earlierItems = useAppSelector((state) => selectEarlierDecisions(state, item));
  if (earlierItems.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle title={t('client.earlierDecisions')} />
      {earlierItems.map((earlierItem) => (
        <Card key={earlierItem.id}>
          <DecisionSummary
            item={earlierItem}
            title={`${t(`leads:products.${earlierItem.product}`)} · ${formatWholeAmount(earlierItem.requestedAmount)}`}
          />
        </Card>
      ))}
    </>
  );
}
