import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../shared/navigation';
import { ActionFooter, Button, FormBody, MissingRecordScreen, Screen, TopBar } from '../../../shared/ui';
import { useAppStore } from '../../../store';
import { CommitteeLockNotice } from '../components/CommitteeLockNotice';
import { LeadFormFields } from '../components/LeadFormFields';
import { RefusedEditReview } from '../components/RefusedEditReview';
import { useLeadForm } from '../hooks/useLeadForm';
import { getLeadFormSource, type LeadFormSource } from '../model/formSource';

export function LeadFormScreen({ route: { params } }: ScreenProps<'LeadForm'>): ReactNode {
  const { t } = useTranslation('leads');
  const store = useAppStore();
  // Read once, because an update must have the `version` that the form opened with.
  const [source] = useState(() => getLeadFormSource(store.getState(), params));
  const { control, lead, leadId, isLeadDeleted, isSubmitting, submitForm } = useLeadForm(source);

  if ((params.leadId || params.entryId) && !source.lead) {
    return <MissingRecordScreen title={t('form.editTitle')} />;
  }
  return (
    <Screen
      topBar={<TopBar variant="close" title={t(getTitleKey(source))} />}
      footer={
        <ActionFooter hint={isLeadDeleted ? t('form.leadDeleted') : undefined}>
          <Button
            label={t(isLeadDeleted ? 'form.saveAsNew' : 'form.save')}
            isLoading={isSubmitting}
            onPress={submitForm}
          />
        </ActionFooter>
      }
    >
      <FormBody>
        {lead && source.refusedEntry && <RefusedEditReview lead={lead} refusedEntry={source.refusedEntry} />}
        {lead?.isLocked && <CommitteeLockNotice lead={lead} />}
        <LeadFormFields control={control} lead={lead} leadId={leadId} />
      </FormBody>
    </Screen>
  );
}

function getTitleKey({ lead, refusedEntry }: LeadFormSource) {
  if (refusedEntry) {
    return 'form.reviewTitle';
  }
  return lead ? 'form.editTitle' : 'form.newTitle';
}
