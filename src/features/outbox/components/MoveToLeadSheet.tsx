import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { describeError } from '../../../shared/api';
import { AppText, BottomSheet, Button, Notice, showToast } from '../../../shared/ui';
import { selectEntries, selectLeadsById, useAppDispatch, useAppSelector } from '../../../store';
import { moveEntriesToLead } from '../../../sync';
import { LeadPickerField } from '../../leads';
import { describeRecordCounts } from '../model/descriptions';
import { selectMovableEntries } from '../model/recovery';

interface MoveToLeadSheetProps {
  deletedLeadId: string;
  isVisible: boolean;
  onClose(): void;
}

export function MoveToLeadSheet({ deletedLeadId, isVisible, onClose }: MoveToLeadSheetProps): ReactNode {
  const { t } = useTranslation('outbox');
  const dispatch = useAppDispatch();
  const [targetLeadId, setTargetLeadId] = useState<string | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const targetLead = useAppSelector((state) =>
    targetLeadId ? selectLeadsById(state).get(targetLeadId) : undefined,
  );
  const movableEntries = useAppSelector((state) => selectMovableEntries(state, deletedLeadId), shallowEqual);
  const hasLeadEdit = useAppSelector((state) =>
    selectEntries(state).some(({ op, recordId }) => op === 'updateLead' && recordId === deletedLeadId),
  );

  function changeTargetLead(leadId: string | null): void {
    setTargetLeadId(leadId);
    setErrorMessage(null);
  }

  async function moveQueuedWork(): Promise<void> {
    if (!targetLead) {
      setErrorMessage(t('move.leadRequired'));
      return;
    }
    try {
      await dispatch(moveEntriesToLead(deletedLeadId, targetLead.id));
      onClose();
      showToast({ message: t('move.done', { name: targetLead.companyName }) });
    } catch (error) {
      setErrorMessage(describeError(error));
    }
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('move.title')}
      onClose={onClose}
      onDismiss={() => changeTargetLead(null)}
      footer={<Button label={t('move.confirm')} onPress={moveQueuedWork} />}
    >
      {movableEntries.length > 0 && (
        <AppText tone="muted">
          {t('move.explanation', { records: describeRecordCounts(movableEntries) })}
        </AppText>
      )}
      <LeadPickerField label={t('move.targetLead')} value={targetLeadId} onChange={changeTargetLead} />
      {hasLeadEdit && <Notice tone="warning" message={t('move.leadEditDiscarded')} />}
      {errorMessage && <Notice tone="negative" message={errorMessage} />}
    </BottomSheet>
  );
}
