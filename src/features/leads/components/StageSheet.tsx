import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { LeadRecord, Stage } from '../../../shared/api';
import { ActionSheet, BottomSheet, type SheetAction } from '../../../shared/ui';
import { selectCurrentUser, useAppSelector } from '../../../store';
import { findMoveRestriction } from '../model/permissions';
import { STAGES } from '../model/stages';
import { CommitteeLockNotice } from './CommitteeLockNotice';
import { STAGE_ICONS, STAGE_TONES } from './StageBadge';

interface StageSheetProps {
  lead: LeadRecord;
  isVisible: boolean;
  onSelect(stage: Stage): void;
  onClose(): void;
}

export function StageSheet({ lead, isVisible, onSelect, onClose }: StageSheetProps): ReactNode {
  const { t } = useTranslation('leads');
  const user = useAppSelector(selectCurrentUser);
  const sheetProps = { title: t('stagePicker.title'), subtitle: lead.companyName, isVisible, onClose };

  const buildAction = (stage: Stage): SheetAction => {
    const restriction = findMoveRestriction(user, lead, stage);
    const requiresReason = stage === 'lost' && lead.stage !== 'lost';
    return {
      label: t(`stages.${stage}`),
      icon: STAGE_ICONS[stage],
      tone: STAGE_TONES[stage],
      badge: stage === lead.stage ? t('stagePicker.current') : undefined,
      description: requiresReason ? t('stagePicker.requiresReason') : undefined,
      hasChevron: requiresReason,
      disabledReason: restriction ? t(`moveRestrictions.${restriction}`) : undefined,
      onPress: () => onSelect(stage),
    };
  };

  return lead.isLocked ? (
    <BottomSheet {...sheetProps}>
      <CommitteeLockNotice lead={lead} />
    </BottomSheet>
  ) : (
    <ActionSheet {...sheetProps} actions={STAGES.map(buildAction)} />
  );
}
