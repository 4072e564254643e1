import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '../../../shared/ui';
import type { DraftExit } from '../hooks/useDraftExit';

interface DraftExitSheetProps {
  title: string;
  draftExit: DraftExit;
  /** Warns that the draft will lack the files whose import has not ended. */
  isImporting?: boolean;
}

/** Asks whether to keep or discard the draft of a form that is being closed. */
export function DraftExitSheet({ title, draftExit, isImporting }: DraftExitSheetProps): ReactNode {
  const { t } = useTranslation(['drafts', 'common']);
  const { isPending, keepDraft, discardDraft, cancelExit } = draftExit;
  return (
    <ActionSheet
      isVisible={isPending}
      title={title}
      onClose={cancelExit}
      actions={[
        {
          label: t('common:unsavedChanges.keepEditing'),
          icon: 'edit-3',
          tone: 'neutral',
          onPress: cancelExit,
        },
        {
          label: t('keep'),
          description: t(isImporting ? 'keepDuringImportHint' : 'keepHint'),
          icon: 'save',
          onPress: keepDraft,
        },
        {
          label: t('discard'),
          description: t('discardHint'),
          icon: 'trash-2',
          isDestructive: true,
          onPress: discardDraft,
        },
      ]}
    />
  );
}
