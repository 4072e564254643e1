import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from '../../../shared/api';
import { ActionSheet, showToast } from '../../../shared/ui';
import { flushDrafts, useAppDispatch } from '../../../store';
import { removeDraft, type VisitDraft } from '../model/drafts';

interface DraftExitSheetProps {
  isVisible: boolean;
  getDraft(): VisitDraft;
  onExit(): void;
  onClose(): void;
}

/** Asks what becomes of an unsaved report when its form is closed. */
export function DraftExitSheet({ isVisible, getDraft, onExit, onClose }: DraftExitSheetProps): ReactNode {
  const { t } = useTranslation(['visits', 'common']);
  const dispatch = useAppDispatch();

  const keepDraft = async (): Promise<void> => {
    try {
      await dispatch(flushDrafts());
      onExit();
    } catch (error) {
      showToast({ message: describeError(error), tone: 'negative' });
    }
  };

  const discardDraft = (): void => {
    void dispatch(removeDraft(getDraft()));
    onExit();
  };

  return (
    <ActionSheet
      isVisible={isVisible}
      title={t('exit.title')}
      onClose={onClose}
      actions={[
        { label: t('common:unsavedChanges.keepEditing'), icon: 'edit-3', tone: 'neutral', onPress: onClose },
        { label: t('exit.keep'), description: t('exit.keepHint'), icon: 'save', onPress: keepDraft },
        {
          label: t('exit.discard'),
          description: t('exit.discardHint'),
          icon: 'trash-2',
          isDestructive: true,
          onPress: discardDraft,
        },
      ]}
    />
  );
}
