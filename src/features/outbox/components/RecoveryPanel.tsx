import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStackNavigation } from '../../../shared/navigation';
import { Button, ButtonRow, Notice } from '../../../shared/ui';
import { useAppSelector } from '../../../store';
import { useUploadActions } from '../hooks/useUploadActions';
import type { UploadProblem } from '../hooks/useUploadDescription';
import type { PendingUpload } from '../model/pendingUploads';
import { selectExistingLead, selectMovableEntries, selectRecovery } from '../model/recovery';
import { MoveToExistingLeadButton } from './MoveToExistingLeadButton';

interface RecoveryPanelProps {
  upload: PendingUpload;
  problem: UploadProblem;
  onView(): void;
  onMove(): void;
}

/** The reason why `upload` needs attention, and the actions that resolve it. */
export function RecoveryPanel({ upload, problem, onView, onMove }: RecoveryPanelProps): ReactNode {
  const { t } = useTranslation(['outbox', 'common']);
  const navigation = useStackNavigation();
  const { retryUpload, editUpload, discardUpload } = useUploadActions(upload);
  const { primaryEntry, title } = upload;
  const recovery = useAppSelector((state) => selectRecovery(state, primaryEntry));
  const existingLead = useAppSelector((state) => selectExistingLead(state, primaryEntry));
  const hasQueuedChildren = useAppSelector(
    (state) =>
      primaryEntry.op === 'createLead' && selectMovableEntries(state, primaryEntry.recordId).length > 0,
  );

  const canMoveChildren = existingLead !== undefined && hasQueuedChildren;
  const recoveryHandlers = {
    retry: retryUpload,
    edit: editUpload,
    review: editUpload,
    move: onMove,
    view: onView,
  };
  const recoveryLabel = t(`recoveries.${recovery}`);
  const existingLeadLink = existingLead && {
    label: t('duplicate.open', { name: existingLead.companyName }),
    onPress: () => navigation.navigate('LeadDetail', { leadId: existingLead.id }),
  };

  return (
    <>
      <Notice {...problem} action={existingLeadLink} />
      <ButtonRow>
        <Button
          isCompact
          variant="outline"
          label={t('common:discard')}
          aria-label={`${t('common:discard')}: ${title}`}
          onPress={discardUpload}
        />
        <Button
          isCompact
          variant={canMoveChildren ? 'outline' : 'primary'}
          label={recoveryLabel}
          aria-label={`${recoveryLabel}: ${title}`}
          onPress={recoveryHandlers[recovery]}
        />
      </ButtonRow>
      {canMoveChildren && (
        <MoveToExistingLeadButton duplicateEntry={primaryEntry} existingLead={existingLead} />
      )}
    </>
  );
}
