import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../../shared/ui';
import { selectCommitteesById, useAppSelector } from '../../../../store';
import { selectOpenItem } from '../../model/agendaItems';
import { formatSchedule } from '../../model/schedule';

/** Shows the meeting for which the lead `leadId` is locked. */
export function LockNotice({ leadId }: { leadId: string }): ReactNode {
  const { t } = useTranslation('leadDetail');
  const openItem = useAppSelector((state) => selectOpenItem(state, leadId));
  const committee = useAppSelector(
    (state) => openItem && selectCommitteesById(state).get(openItem.committeeId),
  );

  function getMessage(): string {
    if (!committee) return t('lock.decided');
    if (committee.status === 'in_session') return t('lock.inSession');
    return t('lock.scheduled', formatSchedule(committee));
  }

  return <Notice tone="violet" icon={committee ? 'users' : 'lock'} message={getMessage()} />;
}
