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
import { showToast } from '../../../shared/ui';
import { useAppDispatch } from '../../../store';
import { castVote } from '../model/castVote';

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
  const [pendingChoice, setPendingChoice] = useState<VoteChoice | null>(null);
  const [failure, setFailure] = useState<{ error: AppError; previousCastAt?: string } | null>(null);

  async function submitVote(vote: VoteCreate): Promise<void> {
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
