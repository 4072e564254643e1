import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { LeadRecord } from '../../../../shared/api';
import { formatRelativeDateTime, useNow } from '../../../../shared/lib';
import { ActionFooter, Button } from '../../../../shared/ui';
import { useAppSelector } from '../../../../store';
import { selectNextMeeting } from '../../../committees';
import { isClosedStage } from '../../../leads';
import { useSendToCommittee } from '../../hooks/useSendToCommittee';

interface SendFooterProps {
  lead: LeadRecord;
  onSent(): void;
}

export function SendFooter({ lead, onSent }: SendFooterProps): ReactNode {
  const { t } = useTranslation(['leadDetail', 'errors']);
  const now = useNow();
  const isOnline = useAppSelector((state) => state.syncStatus.isOnline);
  const committee = useAppSelector((state) => selectNextMeeting(state, now));
  const { isSending, confirmAndSend } = useSendToCommittee(lead, onSent);

  function getHint(): string {
    if (!isOnline) return t('send.offline');
    if (!committee) return t('errors:no_scheduled_committee');
    return t('send.nextMeeting', { scheduledAt: formatRelativeDateTime(committee.scheduledAt, now) });
  }

  return (
    <ActionFooter hint={getHint()}>
      <Button
        label={t('send.action')}
        icon="send"
        variant={isClosedStage(lead.stage) ? 'outline' : 'primary'}
        isLoading={isSending}
        isDisabled={!isOnline || !committee}
        onPress={() => committee && confirmAndSend(committee)}
      />
    </ActionFooter>
  );
}
