import { useCallback, useState } from 'react';
import { Keyboard } from 'react-native';
import { describeError } from '../../../shared/api';
import { useStackNavigation, type StackRoutes } from '../../../shared/navigation';
import { showToast, useExitGuard } from '../../../shared/ui';
import { flushDrafts, useAppDispatch, useAppSelector } from '../../../store';
import { removeDraft, selectStoredDraft, type DraftType, type FormDraft } from '../model/formDrafts';

export interface DraftExit {
  /** True from an attempt to close the form until the user chooses one of the next three actions. */
  isPending: boolean;
  keepDraft(): Promise<void>;
  discardDraft(): void;
  cancelExit(): void;
  /** Closes the form without asking, and shows the lead unless Pending uploads opened the form. */
  closeSavedForm(leadParams: StackRoutes['LeadDetail']): void;
}

/** Blocks the removal of the screen while a draft of `recordId` is stored. */
export function useDraftExit<Draft extends FormDraft>(
  draftType: DraftType<Draft>,
  recordId: string,
): DraftExit {
  const dispatch = useAppDispatch();
  const navigation = useStackNavigation();
  const hasDraft = useAppSelector((state) => selectStoredDraft(state, draftType, recordId) !== undefined);
  const [blockedExit, setBlockedExit] = useState<{ resumeExit(): void } | null>(null);
  const leaveScreen = useExitGuard(hasDraft, (resumeExit) => {
    Keyboard.dismiss();
    setBlockedExit({ resumeExit });
  });

  const keepDraft = async (): Promise<void> => {
    try {
      await dispatch(flushDrafts());
      blockedExit?.resumeExit();
    } catch (error) {
      showToast({ message: describeError(error), tone: 'negative' });
    }
  };

  const discardDraft = (): void => {
    void dispatch(removeDraft(draftType, recordId));
    blockedExit?.resumeExit();
  };

  const closeSavedForm = useCallback(
    (leadParams: StackRoutes['LeadDetail']) =>
      leaveScreen(() => {
        // `popTo` is limited to the previous route, because it removes every screen above its target.
        const previousRouteName = navigation.getState().routes.at(-2)?.name;
        if (previousRouteName === 'LeadDetail') {
          navigation.popTo('LeadDetail', leadParams);
        } else if (previousRouteName === 'PendingUploads') {
          navigation.goBack();
        } else {
          navigation.replace('LeadDetail', leadParams);
        }
      }),
    [leaveScreen, navigation],
  );

  return {
    isPending: blockedExit !== null,
    keepDraft,
    discardDraft,
    cancelExit: () => setBlockedExit(null),
    closeSavedForm,
  };
}
