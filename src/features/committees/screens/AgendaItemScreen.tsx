import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../shared/navigation';
import { MissingRecordScreen } from '../../../shared/ui';
import { selectCommitteesById, useAppSelector } from '../../../store';
import { LeadDocuments } from '../../documents';
import { FinancialAnalysis, RiskAnalysis } from '../../scoring';
import { ClientSection } from '../components/dossier/ClientSection';
import { DecisionSection } from '../components/dossier/DecisionSection';
import { DossierFooter } from '../components/dossier/DossierFooter';
import { DossierLayout } from '../components/dossier/DossierLayout';
import { DossierTopBar } from '../components/dossier/DossierTopBar';
import { PhotosSection } from '../components/dossier/PhotosSection';
import { selectAgendaItem } from '../model/agenda';

export function AgendaItemScreen({ route }: ScreenProps<'AgendaItem'>): ReactNode {
  const { t } = useTranslation('agendaItem');
  const item = useAppSelector((state) => selectAgendaItem(state, route.params.itemId));
  const committee = useAppSelector((state) => item && selectCommitteesById(state).get(item.committeeId));

  if (!item || !committee) {
    return <MissingRecordScreen title={t('title')} />;
  }
  return (
    <DossierLayout
      // Each item starts at the top, with its own comment and selected ratio.
      key={item.id}
      topBar={<DossierTopBar item={item} />}
      sections={{
        client: <ClientSection item={item} />,
        photos: <PhotosSection item={item} />,
        financial: <FinancialAnalysis item={item} />,
        risk: <RiskAnalysis item={item} />,
        documents: <LeadDocuments isReadOnly leadId={item.leadId} frozenAt={item.frozenAt} />,
        decision: <DecisionSection item={item} committee={committee} />,
      }}
      renderFooter={(currentSection, scrollToSection) => (
        <DossierFooter
          item={item}
          committee={committee}
          isAtDecision={currentSection === 'decision'}
          onGoToDecision={() => scrollToSection('decision')}
        />
      )}
    />
  );
}
