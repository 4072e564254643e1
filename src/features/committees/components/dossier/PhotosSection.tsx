import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { AgendaItemRecord, MediaItemRecord } from '../../../../shared/api';
import { formatDate } from '../../../../shared/lib';
import { AppText, Card, EmptyView } from '../../../../shared/ui';
import { useAppSelector } from '../../../../store';
import { MediaGrid } from '../../../media';
import {
  describeVisitLocation,
  isAfterFreeze,
  selectMediaGroups,
  type MediaGroup,
} from '../../model/dossier';
import { ExpandableList } from './ExpandableList';
import { LateChangeBadge } from './LateChangeBadge';

export function PhotosSection({ item }: { item: AgendaItemRecord }): ReactNode {
  const { t } = useTranslation('agendaItem', { keyPrefix: 'photos' });
  const groups = useAppSelector((state) => selectMediaGroups(state, item.leadId));
  if (groups.length === 0) {
    return <EmptyView icon="image" title={t('emptyTitle')} message={t('emptyMessage')} />;
  }
  return (
    <ExpandableList expandLabel={t('showAll')}>
      {groups.map((group) => (
        <MediaGroupCard key={group.visit?.id ?? item.leadId} group={group} frozenAt={item.frozenAt} />
      ))}
    </ExpandableList>
  );
}

function MediaGroupCard({ group, frozenAt }: { group: MediaGroup; frozenAt: string | null }): ReactNode {
  const { t } = useTranslation('agendaItem', { keyPrefix: 'photos' });
  const { visit, mediaItems } = group;
  const location = (visit && describeVisitLocation(visit)) ?? t('unknownLocation');
  const getCaption = ({ capturedAt }: MediaItemRecord): string => `${formatDate(capturedAt)} · ${location}`;
  const lateItems = mediaItems.filter(({ uploadedAt }) => isAfterFreeze(uploadedAt, frozenAt));
  const originalItems = mediaItems.filter((mediaItem) => !lateItems.includes(mediaItem));

  return (
    <Card>
      <View accessible>
        <AppText variant="bodyStrong">
          {visit ? t('visitDate', { date: formatDate(visit.visitedAt) }) : t('leadMedia')}
        </AppText>
        <AppText variant="secondary" tone="muted">
          {location}
        </AppText>
      </View>
      {originalItems.length > 0 && <MediaGrid mediaItems={originalItems} getCaption={getCaption} />}
      {lateItems.length > 0 && (
        <>
          <LateChangeBadge change="added" />
          <MediaGrid mediaItems={lateItems} getCaption={getCaption} />
        </>
      )}
    </Card>
  );
}
