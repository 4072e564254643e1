import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { AgendaItemRecord, CommitteeRecord } from '../../../../shared/api';
import { BottomSheet, showToast } from '../../../../shared/ui';
import { useAppDispatch, useAppSelector } from '../../../../store';
import { useSubmission } from '../../hooks/useSubmission';
import { buildDecisionDefaults, buildDecisionSchema } from '../../model/decisionForm';
import { decideItem } from '../../model/decisions';
import { selectQuorum } from '../../model/quorum';
import { SubmitFooter } from '../SubmitFooter';
import { AwaitedVoters } from '../voting/AwaitedVoters';
import { DecisionSummary } from '../voting/DecisionSummary';
import { TallyBar } from '../voting/TallyBar';
import { DecisionFields } from './DecisionFields';

interface DecisionSheetProps {
  item: AgendaItemRecord;
  committee: CommitteeRecord;
  isVisible: boolean;
  onClose(): void;
}

/** Records the decision on `item`. Shows the outcome instead if another user decides or withdraws it first. */
export function DecisionSheet({ item, committee, isVisible, onClose }: DecisionSheetProps): ReactNode {
  const { t } = useTranslation('meeting');
  const dispatch = useAppDispatch();
  const quorum = useAppSelector((state) => selectQuorum(state, committee));
  const { isPending, errorMessage, submitRequest, clearError } = useSubmission();
  const { control, formState, handleSubmit, reset } = useForm({
    resolver: zodResolver(buildDecisionSchema(t, item.tally, quorum)),
    defaultValues: buildDecisionDefaults(item),
    mode: 'onTouched',
  });
  const isOpen = item.status === 'open';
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
        isOpen && (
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
      {isOpen ? (
        <>
          <AwaitedVoters item={item} />
          <DecisionFields control={control} item={item} quorum={quorum} />
        </>
      ) : (
        <DecisionSummary item={item} />
      )}
    </BottomSheet>
  );
}
