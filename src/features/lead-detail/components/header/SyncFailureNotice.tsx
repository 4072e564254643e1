import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { translateErrorBody } from '../../../../shared/api';
import { useStackNavigation } from '../../../../shared/navigation';
import { Notice } from '../../../../shared/ui';
import { selectEntries, useAppSelector } from '../../../../store';

export function SyncFailureNotice({ leadId }: { leadId: string }): ReactNode {
  const { t } = useTranslation('leadDetail');
  const navigation = useStackNavigation();
  const failedEntry = useAppSelector((state) =>
    selectEntries(state).find(({ recordId, status }) => recordId === leadId && status !== 'pending'),
  );

  if (!failedEntry?.lastError) {
    return null;
  }
  const messageKey = failedEntry.op === 'createLead' ? 'syncFailure.creation' : 'syncFailure.update';
  return (
    <Notice
      tone="negative"
      message={t(messageKey, { reason: translateErrorBody(failedEntry.lastError) })}
      action={{ label: t('syncFailure.review'), onPress: () => navigation.navigate('PendingUploads') }}
    />
  );
}
