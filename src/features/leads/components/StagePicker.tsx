import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError, type LeadRecord, type Stage } from '../../../shared/api';
import { showToast } from '../../../shared/ui';
import { selectLeadsById, useAppDispatch, useAppSelector } from '../../../store';
import { useMoveConfirmation } from '../hooks/useMoveConfirmation';
import { moveLead } from '../model/leadWrites';
import { LostReasonSheet } from './LostReasonSheet';
import { StageSheet } from './StageSheet';

interface StagePickerProps {
  leadId: string;
  isVisible: boolean;
  onClose(): void;
}

/** Must stay mounted after `onClose`, which is called before the confirmation and `LostReasonSheet` open. */
export function StagePicker({ leadId, isVisible, onClose }: StagePickerProps): ReactNode {
  const { t } = useTranslation('leads');
  const dispatch = useAppDispatch();
  const confirmMove = useMoveConfirmation();
  const currentLead = useAppSelector((state) => selectLeadsById(state).get(leadId));
  // `lead` is a snapshot from when the sheet opened, so that the update has that `version`.
  const [reasonSheet, setReasonSheet] = useState<{ lead: LeadRecord; isVisible: boolean } | null>(null);

  const saveMove = async (lead: LeadRecord, stage: Stage, lostReason?: string): Promise<void> => {
    await dispatch(moveLead(lead, stage, lostReason));
    showToast({ message: t('stagePicker.moved', { stage: t(`stages.${stage}`) }) });
  };

  const requestMove = async (lead: LeadRecord, stage: Stage): Promise<void> => {
    if (stage === lead.stage || !(await confirmMove(lead, stage))) {
      return;
    }
    if (stage === 'lost') {
      setReasonSheet({ lead, isVisible: true });
      return;
    }
    try {
      await saveMove(lead, stage);
    } catch (error) {
      showToast({ tone: 'negative', message: describeError(error) });
    }
  };

  return (
    <>
      {currentLead && (
        <StageSheet
          lead={currentLead}
          isVisible={isVisible}
          onSelect={(stage) => requestMove(currentLead, stage)}
          onClose={onClose}
        />
      )}
      {reasonSheet && (
        <LostReasonSheet
          companyName={reasonSheet.lead.companyName}
          isVisible={reasonSheet.isVisible}
          onSave={(lostReason) => saveMove(reasonSheet.lead, 'lost', lostReason)}
          onClose={() => setReasonSheet({ ...reasonSheet, isVisible: false })}
        />
      )}
    </>
  );
}
