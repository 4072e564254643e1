import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { translateErrorBody, type VisitRecord } from '../../../shared/api';
import { useStackNavigation } from '../../../shared/navigation';
import { Notice } from '../../../shared/ui';
import { selectSyncState, useAppSelector } from '../../../store';
import { selectFailedEntry, selectVisitMedia } from '../model/selectors';

/** Explains why `visit` is not synced. */
export function VisitSyncNotice({ visit }: { visit: VisitRecord }): ReactNode {
  const { t } = useTranslation('visits');
  const navigation = useStackNavigation();
  const lastError = useAppSelector((state) => selectFailedEntry(state, visit.id)?.lastError);
  const isLocal = useAppSelector((state) => selectSyncState(state, visit.id) === 'local');
  const missingCount = useAppSelector(
    (state) => visit.mediaIds.length - selectVisitMedia(state, visit).length,
  );

  if (lastError) {
    const action = {
      label: t('detail.openPendingUploads'),
      onPress: () => navigation.navigate('PendingUploads'),
    };
    return <Notice tone="negative" message={translateErrorBody(lastError)} action={action} />;
  }
  if (isLocal) {
    return <Notice tone="warning" icon="smartphone" message={t('detail.local')} />;
  }
  return (
    missingCount > 0 && <Notice icon="clock" message={t('detail.missingMedia', { count: missingCount })} />
  );
}
