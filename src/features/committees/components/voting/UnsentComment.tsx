import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, DetailParagraph, useConfirmation } from '../../../../shared/ui';
import type { VoteComment } from '../../hooks/useVoteComment';

/** A comment that was still unsent when voting ended stays readable until its author discards it. */
export function UnsentComment({ comment }: { comment: VoteComment }): ReactNode {
  const { t } = useTranslation(['agendaItem', 'common']);
  const requestConfirmation = useConfirmation();

  async function discardComment(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('vote.discardTitle'),
      message: t('vote.discardMessage'),
      confirmLabel: t('common:discard'),
      isDestructive: true,
    });
    if (isConfirmed) {
      comment.resetText();
    }
  }

  if (!comment.isChanged || !comment.text.trim()) {
    return null;
  }
  return (
    <>
      <DetailParagraph label={t('vote.unsentComment')} value={comment.text} />
      <Button isCompact variant="destructive" label={t('vote.discardComment')} onPress={discardComment} />
    </>
  );
}
