import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError, type LeadRecord } from '../../../shared/api';
import { Button, showToast, useConfirmation } from '../../../shared/ui';
import { useAppStore, type OutboxEntry } from '../../../store';
import { moveEntriesToLead } from '../../../sync';
import { describeRecordCounts } from '../model/descriptions';
import { selectMovableEntries } from '../model/recovery';

interface MoveToExistingLeadButtonProps {
  /** The refused creation of a lead that has the document number of `existingLead`. */
  duplicateEntry: OutboxEntry;
  existingLead: LeadRecord;
}

export function MoveToExistingLeadButton({
  duplicateEntry,
  existingLead,
}: MoveToExistingLeadButtonProps): ReactNode {
  const { t } = useTranslation('outbox');
  const store = useAppStore();
  const requestConfirmation = useConfirmation();
  const name = existingLead.companyName;

  async function moveQueuedWork(): Promise<void> {
    const records = describeRecordCounts(selectMovableEntries(store.getState(), duplicateEntry.recordId));
    const isConfirmed = await requestConfirmation({
      title: t('duplicate.confirmTitle', { name }),
      message: t('duplicate.confirmMessage', { records, duplicateName: duplicateEntry.title }),
      confirmLabel: t('move.confirm'),
    });
    if (!isConfirmed) {
      return;
    }
    try {
      await store.dispatch(moveEntriesToLead(duplicateEntry.recordId, existingLead.id));
      showToast({ message: t('move.done', { name }) });
    } catch (error) {
      showToast({ tone: 'negative', message: describeError(error) });
    }
  }

  return <Button isCompact label={t('duplicate.move')} onPress={moveQueuedWork} />;
}
