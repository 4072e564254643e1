import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { AgendaItemRecord, VisitRecord } from '../../../../shared/api';
import { formatDate } from '../../../../shared/lib';
import { AppText, Card, DetailParagraph, SectionTitle } from '../../../../shared/ui';
import { useAppSelector, useUserName } from '../../../../store';
import { getLateChange, selectVisitsNewestFirst } from '../../model/dossier';
import { ExpandableList } from './ExpandableList';
import { LateChangeBadge } from './LateChangeBadge';

export function VisitFindings({ item }: { item: AgendaItemRecord }): ReactNode {
  const { t } = useTranslation('agendaItem', { keyPrefix: 'client' });
  const visits = useAppSelector((state) => selectVisitsNewestFirst(state, item.leadId));
  return (
    <>
      <SectionTitle title={t('visits')} />
      {visits.length === 0 && (
        <Card>
          <AppText tone="muted">{t('noVisits')}</AppText>
        </Card>
      )}
      <ExpandableList expandLabel={t('showAllVisits', { total: visits.length })}>
        {visits.map((visit) => (
          <VisitCard key={visit.id} visit={visit} frozenAt={item.frozenAt} />
        ))}
      </ExpandableList>
    </>
  );
}

function VisitCard({ visit, frozenAt }: { visit: VisitRecord; frozenAt: string | null }): ReactNode {
  const { t } = useTranslation('agendaItem');
  const authorName = useUserName(visit.authorId);
  const lateChange = getLateChange(visit, frozenAt);
  return (
    <Card>
      <View accessible>
        <AppText variant="bodyStrong">{visit.purpose}</AppText>
        <AppText variant="secondary" tone="muted">
          {`${formatDate(visit.visitedAt)} · ${authorName}`}
        </AppText>
      </View>
      {lateChange && <LateChangeBadge change={lateChange} />}
      {!!visit.findings && <AppText selectable>{visit.findings}</AppText>}
      {!!visit.nextSteps && <DetailParagraph label={t('client.nextSteps')} value={visit.nextSteps} />}
    </Card>
  );
}
