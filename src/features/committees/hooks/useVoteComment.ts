import { useEffect, useState } from 'react';
import { useAppDispatch, useAppStore } from '../../../store';
import { MAX_COMMENT_LENGTH, saveCommentDraft, selectCommentDraft } from '../model/castVote';

export interface VoteComment {
  text: string;
  /** Whether `text` differs from the comment of the recorded vote. */
  isChanged: boolean;
  isTooLong: boolean;
  setText(text: string): void;
  resetText(): void;
}

/** Keeps the typed comment as a draft until the server has recorded it. */
export function useVoteComment(itemId: string, recordedText: string): VoteComment {
  const store = useAppStore();
  const dispatch = useAppDispatch();
  const [typedText, setTypedText] = useState(() => selectCommentDraft(store.getState(), itemId));
  const text = typedText ?? recordedText;
  const trimmedText = text.trim();
  const isChanged = trimmedText !== recordedText;

  // Once the typed text is recorded, the field follows the vote again, which another device may change.
  const [previousRecordedText, setPreviousRecordedText] = useState(recordedText);
  if (previousRecordedText !== recordedText) {
    setPreviousRecordedText(recordedText);
    setTypedText(isChanged ? typedText : undefined);
  }

  useEffect(() => {
    dispatch(saveCommentDraft(itemId, isChanged ? trimmedText : ''));
  }, [dispatch, isChanged, itemId, trimmedText]);

  return {
    text,
    isChanged,
    isTooLong: trimmedText.length > MAX_COMMENT_LENGTH,
    setText: setTypedText,
    resetText: () => setTypedText(undefined),
  };
}
