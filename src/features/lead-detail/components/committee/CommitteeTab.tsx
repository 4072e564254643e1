import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionTitle } from '../../../../shared/ui';
import { useAppSelector } from '../../../../store';
import { LeadStatements } from '../../../scoring';
import { selectItemsLatestFirst, selectOpenItem } from '../../model/agendaItems';
import { AgendaItemCard } from './AgendaItemCard';
import { DossierChecklist } from './DossierChecklist';

export function CommitteeTab({ leadId }: { leadId: string }): ReactNode {
  const { t } = useTranslation('leadDetail');
  const items = useAppSelector((state) => selectItemsLatestFirst(state, leadId));
  const openItem = useAppSelector((state) => selectOpenItem(state, leadId));
  const pastItems = items.filter((item) => item !== openItem);

  return (
    <>
      {openItem && <AgendaItemCard item={openItem} />}
      <DossierChecklist leadId={leadId} />
      <LeadStatements leadId={leadId} />
      {pastItems.length > 0 && <SectionTitle title={t('committee.history')} />}
      {pastItems.map((item) => (
        <AgendaItemCard key={item.id} item={item} />
      ))}
    </>
  );
}
