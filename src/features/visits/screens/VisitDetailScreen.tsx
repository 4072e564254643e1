import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import type { VisitRecord } from '../../../shared/api';
import { formatDate } from '../../../shared/lib';
import type { ScreenProps } from '../../../shared/navigation';
import { Card, MissingRecordScreen, Screen, ScrollBody, SectionTitle, TopBar } from '../../../shared/ui';
import { selectLeadsById, selectVisitsById, useAppSelector } from '../../../store';
import { useForceSync } from '../../../sync';
import { MediaGrid } from '../../media';
import { VisitActions } from '../components/VisitActions';
import { VisitFacts } from '../components/VisitFacts';
import { VisitReportCard } from '../components/VisitReportCard';
import { VisitSyncNotice } from '../components/VisitSyncNotice';
import { selectCanEditVisit, selectVisitMedia } from '../model/selectors';

export function VisitDetailScreen({ route }: ScreenProps<'VisitDetail'>): ReactNode {
  const { t } = useTranslation('visits');
  const visit = useAppSelector((state) => selectVisitsById(state).get(route.params.visitId));
  return visit ? <VisitDetail visit={visit} /> : <MissingRecordScreen title={t('detail.title')} />;
}

function VisitDetail({ visit }: { visit: VisitRecord }): ReactNode {
  const { t } = useTranslation(['visits', 'media']);
  const forceSync = useForceSync();
  const companyName = useAppSelector((state) => selectLeadsById(state).get(visit.leadId)?.companyName);
  const mediaItems = useAppSelector((state) => selectVisitMedia(state, visit), shallowEqual);
  const canEdit = useAppSelector((state) => selectCanEditVisit(state, visit));

  return (
    <Screen
      topBar={<TopBar title={t('detail.title')} subtitle={companyName} />}
      footer={canEdit && <VisitActions visit={visit} />}
    >
      <ScrollBody onRefresh={forceSync}>
        <VisitSyncNotice visit={visit} />
        <VisitReportCard visit={visit} />
        <VisitFacts visit={visit} />
        {mediaItems.length > 0 && (
          <Card>
            <SectionTitle variant="card" title={t('media:title')} />
            <MediaGrid
              mediaItems={mediaItems}
              getCaption={() => `${formatDate(visit.visitedAt)} · ${visit.purpose}`}
            />
          </Card>
        )}
      </ScrollBody>
    </Screen>
  );
}
