import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionTitle } from '../../../../shared/ui';
import { useAppSelector } from '../../../../store';
import { LeadStatements } from '../../../scoring';
import { selectItemsLatestFirst } from '../../model/agendaItems';
import { AgendaItemCard } from './AgendaItemCard';
import { DossierChecklist } from './DossierChecklist';

export function CommitteeTab({ leadId }: { leadId: string }): ReactNode {
  const { t } = useTranslation('leadDetail');
  const [latestItem, ...earlierItems] = useAppSelector((state) => selectItemsLatestFirst(state, leadId));

  return (
    <>
      {latestItem && <AgendaItemCard item={latestItem} />}
      <DossierChecklist leadId={leadId} />
      <LeadStatements leadId={leadId} />
      {earlierItems.length > 0 && <SectionTitle title={t('committee.history')} />}
      {earlierItems.map((item) => (
        <AgendaItemCard key={item.id} item={item} />
      ))}
    </>
  );
}
