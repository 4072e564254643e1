import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatNumber } from '../../../../shared/lib';
import { TextField } from '../../../../shared/ui';
import type { VoteComment } from '../../hooks/useVoteComment';
import { MAX_COMMENT_LENGTH } from '../../model/castVote';

export function CommentField({ comment }: { comment: VoteComment }): ReactNode {
  const { t } = useTranslation(['agendaItem', 'common']);
  const lengthMessage = t('common:textTooLong', { maxLength: formatNumber(MAX_COMMENT_LENGTH) });
  return (
    <TextField
      multiline
      label={t('vote.comment')}
      value={comment.text}
      hint={comment.isChanged ? t('vote.commentUnsent') : undefined}
      error={comment.isTooLong ? lengthMessage : undefined}
      onChangeText={comment.setText}
      style={styles.input}
    />
  );
}

// Two lines at first, so that the tally stays on screen.
const styles = StyleSheet.create({ input: { minHeight: 68 } });
