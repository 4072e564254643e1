import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStackNavigation } from '../../../shared/navigation';
import { ListGroup, ListItem } from '../../../shared/ui';
import { useAppSelector } from '../../../store';
import { useLastSyncLabel } from '../hooks/useLastSyncLabel';
import { OVERALL_STATUS_STYLES, selectOverallStatus, selectPendingCount } from '../model/syncSummary';

export function SyncStatusGroup({ title }: { title: string }): ReactNode {
  const { t } = useTranslation('outbox');
  const navigation = useStackNavigation();
  const status = useAppSelector(selectOverallStatus);
  const pendingCount = useAppSelector(selectPendingCount);
  const lastSyncLabel = useLastSyncLabel();
  const { icon, tone } = OVERALL_STATUS_STYLES[status];

  return (
    <ListGroup title={title}>
      <ListItem icon={icon} iconTone={tone} title={t(`statuses.${status}`)} subtitle={lastSyncLabel} />
      <ListItem
        icon="upload-cloud"
        iconTone={pendingCount > 0 ? tone : 'brand'}
        title={t('title')}
        subtitle={t('pendingCount', { count: pendingCount })}
        hasChevron
        onPress={() => navigation.navigate('PendingUploads')}
      />
    </ListGroup>
  );
}
