import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  convertToAppError,
  type AgendaItemRecord,
  type AppError,
  type VoteChoice,
  type VoteCreate,
  type VoteRecord,
} from '../../../shared/api';
import { useDeviceServices } from '../../../shared/device';
import { formatAmount } from '../../../shared/lib';
import { showToast, useConfirmation } from '../../../shared/ui';
import { useAppDispatch } from '../../../store';
import { castVote } from '../model/castVote';
import { findVoteChange } from '../model/voting';

interface VoteSubmission {
  /** The choice whose request is in flight. */
  pendingChoice: VoteChoice | null;
  error: AppError | null;
  submitVote(vote: VoteCreate): Promise<void>;
}

export function useVoteSubmission(item: AgendaItemRecord, ownVote: VoteRecord | undefined): VoteSubmission {
  const { t } = useTranslation('agendaItem');
  const { haptics } = useDeviceServices();
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirmation();
  const [pendingChoice, setPendingChoice] = useState<VoteChoice | null>(null);
  const [failure, setFailure] = useState<{ error: AppError; previousCastAt?: string } | null>(null);

  // A vote cannot be deleted: the first one freezes the evaluation, and the audit log keeps replaced ones.
  async function confirmVote(vote: VoteCreate): Promise<boolean> {
    const change = findVoteChange(ownVote, vote);
    if (change === null) {
      return true;
    }
    return requestConfirmation({
      title: t(`vote.confirmationTitles.${change}`),
      message: t('vote.confirmationMessage', {
        companyName: item.companyName,
        amount: formatAmount(item.requestedAmount),
      }),
      confirmLabel: t('vote.confirm'),
    });
  }

  async function submitVote(vote: VoteCreate): Promise<void> {
    if (!(await confirmVote(vote))) {
      return;
    }
    setFailure(null);
    setPendingChoice(vote.choice);
    try {
      await dispatch(castVote(item.id, vote));
      haptics.playSuccess();
    } catch (error) {
      setFailure({ error: convertToAppError(error), previousCastAt: ownVote?.castAt });
      // The user may already be on another item.
      showToast({ tone: 'negative', message: t('vote.unconfirmed', { companyName: item.companyName }) });
    } finally {
      setPendingChoice(null);
    }
  }

  // A request that timed out may still have counted, which the refetch shows as a newer `castAt`.
  const error = failure && failure.previousCastAt === ownVote?.castAt ? failure.error : null;
  return { pendingChoice, error, submitVote };
}
