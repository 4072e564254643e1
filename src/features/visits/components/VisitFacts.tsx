import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { VisitRecord } from '../../../shared/api';
import { formatDate, formatTime } from '../../../shared/lib';
import { AppText, Avatar, ListGroup, ListItem } from '../../../shared/ui';
import { useUserName } from '../../../store';
import { formatLocation } from '../model/coordinates';

/** Who made the visit, when and where. */
export function VisitFacts({ visit }: { visit: VisitRecord }): ReactNode {
  const { t } = useTranslation('visits');
  const authorName = useUserName(visit.authorId);
  const { lat, lng, accuracyMeters } = visit;
  const locationText = lat !== null && lng !== null ? formatLocation({ lat, lng, accuracyMeters }) : null;

  return (
    <ListGroup>
      <ListItem
        leading={<Avatar name={authorName} />}
        title={authorName}
        subtitle={`${formatDate(visit.visitedAt)} · ${formatTime(visit.visitedAt)}`}
      />
      <ListItem
        icon="map-pin"
        iconTone={locationText ? 'positive' : 'neutral'}
        title={visit.address || t('detail.noAddress')}
        titleTone={visit.address ? 'default' : 'muted'}
        subtitle={
          <AppText variant="secondary" tone="muted" selectable>
            {locationText ?? t('location.states.empty')}
          </AppText>
        }
      />
    </ListGroup>
  );
}
