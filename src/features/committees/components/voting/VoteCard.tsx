import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  describeError,
  type AgendaItemRecord,
  type CommitteeRecord,
  type VoteChoice,
} from '../../../../shared/api';
import { formatTime } from '../../../../shared/lib';
import { Badge, Button, Card, CheckboxRow, Notice, SectionTitle } from '../../../../shared/ui';
import { selectCanSendRequests, selectCurrentUser, useAppSelector } from '../../../../store';
import { useVoteComment } from '../../hooks/useVoteComment';
import { useVoteSubmission } from '../../hooks/useVoteSubmission';
import { getVoteRestriction, listPermittedChoices, selectOwnVote } from '../../model/voting';
import { CommentField } from './CommentField';
import { UnsentComment } from './UnsentComment';
import { VoteButtons } from './VoteButtons';

interface VoteCardProps {
  item: AgendaItemRecord;
  committee: CommitteeRecord;
}

export function VoteCard({ item, committee }: VoteCardProps): ReactNode {
  const { t } = useTranslation('agendaItem', { keyPrefix: 'vote' });
  const restriction = useAppSelector((state) =>
    getVoteRestriction(selectCurrentUser(state), committee, item),
  );
  const ownVote = useAppSelector((state) => selectOwnVote(state, item));
  const isOnline = useAppSelector(selectCanSendRequests);
  const comment = useVoteComment(item.id, ownVote?.comment ?? '');
  const { pendingChoice, error, submitVote } = useVoteSubmission(item, ownVote);

  const isVotingOpen = restriction === null;
  const canSubmit = isVotingOpen && isOnline && !pendingChoice && !comment.isTooLong;
  const isUnreachable = error?.code === 'server_unreachable';
  const hasConflict = ownVote?.conflictOfInterest ?? false;
  const submitChoice = (choice: VoteChoice, conflictOfInterest = hasConflict): Promise<void> =>
    submitVote({ choice, conflictOfInterest, comment: comment.text.trim() });

  return (
    <Card>
      <SectionTitle
        variant="card"
        title={t('title')}
        trailing={
          ownVote && (
            <Badge tone="positive" icon="check" label={t('recorded', { time: formatTime(ownVote.castAt) })} />
          )
        }
      />
      {isVotingOpen && (!isOnline || isUnreachable) && (
        <Notice tone="warning" icon="wifi-off" message={t('connect')} />
      )}
      {error && !isUnreachable && <Notice tone="negative" message={describeError(error)} />}
      {(isVotingOpen || restriction === 'closed') && (
        <VoteButtons
          selectedChoice={ownVote?.choice}
          pendingChoice={pendingChoice}
          enabledChoices={canSubmit ? listPermittedChoices(hasConflict) : []}
          onSelect={submitChoice}
        />
      )}
      {isVotingOpen ? (
        <>
          <CommentField comment={comment} />
          {ownVote && comment.isChanged && (
            <Button
              variant="tinted"
              label={t('sendComment')}
              isDisabled={!canSubmit}
              onPress={() => submitChoice(ownVote.choice)}
            />
          )}
          <CheckboxRow
            label={t('conflictOfInterest')}
            hint={t(hasConflict ? 'conflictDeclaredHint' : 'conflictHint')}
            value={hasConflict}
            isDisabled={!canSubmit}
            onChange={(isChecked) => submitChoice('abstain', isChecked)}
          />
        </>
      ) : (
        <>
          <Notice tone="neutral" icon="lock" message={t(`restrictions.${restriction}`)} />
          <UnsentComment comment={comment} />
        </>
      )}
    </Card>
  );
}
