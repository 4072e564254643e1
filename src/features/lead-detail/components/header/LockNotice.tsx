import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDate, formatTime } from '../../../../shared/lib';
import { Notice } from '../../../../shared/ui';
import { selectCommitteesById, useAppSelector } from '../../../../store';
import { selectOpenItem } from '../../model/agendaItems';

/** Names the meeting for which a lead is locked. */
export function LockNotice({ leadId }: { leadId: string }): ReactNode {
  const { t } = useTranslation('leadDetail');
  const openItem = useAppSelector((state) => selectOpenItem(state, leadId));
  const committee = useAppSelector(
    (state) => openItem && selectCommitteesById(state).get(openItem.committeeId),
  );

  function getMessage(): string {
    if (!committee) return t('lock.decided');
    if (committee.status === 'in_session') return t('lock.inSession');
    return t('lock.scheduled', {
      date: formatDate(committee.scheduledAt),
      time: formatTime(committee.scheduledAt),
    });
  }

  return <Notice tone="violet" icon={committee ? 'users' : 'lock'} message={getMessage()} />;
}
