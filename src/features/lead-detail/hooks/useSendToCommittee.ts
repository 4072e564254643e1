import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError, type CommitteeRecord, type LeadRecord } from '../../../shared/api';
import { showToast, useConfirmation } from '../../../shared/ui';
import { useAppDispatch } from '../../../store';
import { formatSchedule } from '../model/schedule';
import { sendToCommittee } from '../model/sendToCommittee';

interface CommitteeSubmission {
  isSending: boolean;
  confirmAndSend(expectedCommittee: CommitteeRecord): Promise<void>;
}

export function useSendToCommittee(lead: LeadRecord, onSent: () => void): CommitteeSubmission {
  const { t } = useTranslation('leadDetail');
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirmation();
  const [isSending, setIsSending] = useState(false);

  async function sendLead(): Promise<void> {
    setIsSending(true);
    try {
      const committee = await dispatch(sendToCommittee(lead.id));
      showToast({ message: committee ? t('send.doneWithDate', formatSchedule(committee)) : t('send.done') });
      onSent();
    } catch (error) {
      showToast({ message: describeError(error), tone: 'negative' });
    } finally {
      setIsSending(false);
    }
  }

  async function confirmAndSend(expectedCommittee: CommitteeRecord): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('send.title'),
      message: t('send.message', { name: lead.companyName, ...formatSchedule(expectedCommittee) }),
      confirmLabel: t('send.confirm'),
    });
    if (isConfirmed) {
      await sendLead();
    }
  }

  return { isSending, confirmAndSend };
}
