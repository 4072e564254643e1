import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { AgendaItemRecord, CommitteeRecord } from '../../../../shared/api';
import { BottomSheet, Button, showToast } from '../../../../shared/ui';
import { selectCommitteesById, useAppDispatch, useAppSelector } from '../../../../store';
import { useReopenItem } from '../../hooks/useItemActions';
import { useSubmission } from '../../hooks/useSubmission';
import { selectAgendaItem } from '../../model/agenda';
import { buildDecisionDefaults, buildDecisionSchema } from '../../model/decisionForm';
import { decideItem } from '../../model/decisions';
import { selectQuorum } from '../../model/quorum';
import { SubmitFooter } from '../SubmitFooter';
import { DecisionSummary } from '../voting/DecisionSummary';
import { TallyBar } from '../voting/TallyBar';
import { DecisionFields } from './DecisionFields';

interface SheetProps {
  isVisible: boolean;
  onClose(): void;
}

/** Records the decision on an open item. For a decided item, it shows the decision and offers to reopen it. */
export function DecisionSheet({ itemId, ...sheetProps }: SheetProps & { itemId: string }): ReactNode {
  const item = useAppSelector((state) => selectAgendaItem(state, itemId));
  const committee = useAppSelector((state) => item && selectCommitteesById(state).get(item.committeeId));
  return (
    item && committee && <ItemDecisionSheet key={itemId} item={item} committee={committee} {...sheetProps} />
  );
}

interface ItemDecisionSheetProps extends SheetProps {
  item: AgendaItemRecord;
  committee: CommitteeRecord;
}

function ItemDecisionSheet({ item, committee, isVisible, onClose }: ItemDecisionSheetProps): ReactNode {
  const { t } = useTranslation('meeting');
  const dispatch = useAppDispatch();
  const reopenItem = useReopenItem();
  const quorum = useAppSelector((state) => selectQuorum(state, committee));
  const { isPending, errorMessage, submitRequest, clearError } = useSubmission();
  const { control, formState, handleSubmit, reset } = useForm({
    resolver: zodResolver(buildDecisionSchema(t, item.tally, quorum)),
    defaultValues: buildDecisionDefaults(item),
    mode: 'onTouched',
  });
  const isDecided = item.status === 'decided';
  const hasTypedText = Object.keys(formState.dirtyFields).some((name) => name !== 'decision');

  const submitForm = handleSubmit((decisionInput) =>
    submitRequest(async () => {
      await dispatch(decideItem(item.id, decisionInput));
      showToast({ message: t('decision.done') });
      onClose();
    }),
  );

  function resetForm(): void {
    reset();
    clearError();
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('decision.title')}
      subtitle={item.companyName}
      isDirty={hasTypedText}
      onClose={onClose}
      onDismiss={resetForm}
      footer={
        isDecided ? (
          <Button
            variant="outline"
            icon="rotate-ccw"
            label={t('reopen.action')}
            onPress={() => reopenItem(item)}
          />
        ) : (
          <SubmitFooter
            label={t('decision.submit')}
            isPending={isPending}
            errorMessage={errorMessage}
            onPress={submitForm}
          />
        )
      }
    >
      <TallyBar item={item} />
      {isDecided ? (
        <DecisionSummary item={item} />
      ) : (
        <DecisionFields control={control} item={item} quorum={quorum} />
      )}
    </BottomSheet>
  );
}
