import { useTranslation } from 'react-i18next';
import type { LeadRecord, Stage } from '../../../shared/api';
import { useConfirmation } from '../../../shared/ui';
import { isBackwardMove } from '../model/stages';

/** Returns a function that resolves true for a forward move, and requests confirmation for a backward one. */
export function useMoveConfirmation(): (lead: LeadRecord, targetStage: Stage) => Promise<boolean> {
  const { t } = useTranslation('leads');
  const requestConfirmation = useConfirmation();

  return async (lead, targetStage) => {
    if (!isBackwardMove(lead.stage, targetStage)) {
      return true;
    }
    return requestConfirmation({
      title: t('backwardMove.title', { stage: t(`stages.${targetStage}`) }),
      message: t(lead.stage === 'lost' ? 'backwardMove.lostMessage' : 'backwardMove.message', {
        name: lead.companyName,
        stage: t(`stages.${lead.stage}`),
      }),
      confirmLabel: t('backwardMove.confirm'),
    });
  };
}
