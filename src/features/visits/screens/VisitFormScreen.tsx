import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { describeError } from '../../../shared/api';
import type { ScreenProps } from '../../../shared/navigation';
import {
  ActionFooter,
  Button,
  Card,
  FormBody,
  ListGroup,
  Notice,
  Screen,
  showToast,
  TopBar,
} from '../../../shared/ui';
import { useAppDispatch } from '../../../store';
import { DraftExitSheet, ReplacementLeadCard, useDraftExit, useDraftLead } from '../../drafts';
import { MediaField } from '../../media';
import { FollowUpField } from '../components/FollowUpField';
import { LocationRow } from '../components/LocationRow';
import { VisitDateRow } from '../components/VisitDateRow';
import { NextStepsField, ObservationFields } from '../components/VisitTextFields';
import { useVisitForm } from '../hooks/useVisitForm';
import { useVisitMedia } from '../hooks/useVisitMedia';
import { VISIT_DRAFT_TYPE } from '../model/drafts';
import { saveVisit } from '../model/visitWrites';

export function VisitFormScreen({ route }: ScreenProps<'VisitForm'>): ReactNode {
  const { t } = useTranslation(['visits', 'drafts']);
  const dispatch = useAppDispatch();
  const { form, initialDraft } = useVisitForm(route.params.leadId);
  const { control, formState, handleSubmit } = form;
  const mediaFieldProps = useVisitMedia(form);
  const lead = useDraftLead(initialDraft);
  const draftExit = useDraftExit(VISIT_DRAFT_TYPE, initialDraft.recordId);
  const isRestored = VISIT_DRAFT_TYPE.hasUserInput(initialDraft);

  const submitForm = handleSubmit(async (draft) => {
    const leadId = lead.id;
    if (!leadId) {
      showToast({ message: t('drafts:leadRequired'), tone: 'warning' });
      return;
    }
    try {
      await dispatch(saveVisit({ ...draft, leadId }));
      showToast({ message: t('form.saved') });
      draftExit.closeSavedForm({ leadId, tab: 'activity' });
    } catch (error) {
      showToast({ message: describeError(error), tone: 'negative' });
    }
  });

  return (
    <Screen
      topBar={<TopBar variant="close" title={t('form.title')} subtitle={lead.companyName} />}
      footer={
        <ActionFooter hint={mediaFieldProps.isImporting ? t('form.importing') : undefined}>
          <Button
            label={t('form.save')}
            isLoading={formState.isSubmitting}
            isDisabled={mediaFieldProps.isImporting}
            onPress={submitForm}
          />
        </ActionFooter>
      }
    >
      <FormBody>
        {isRestored && !lead.isMissing && <Notice icon="rotate-ccw" message={t('drafts:restored')} />}
        {lead.isMissing && <ReplacementLeadCard lead={lead} />}
        <ListGroup>
          {/* A draft can be reopened far from the client, so it keeps the location that it has. */}
          <LocationRow control={control} locatesOnMount={!isRestored} />
          <VisitDateRow control={control} />
        </ListGroup>
        <FormProvider {...form}>
          <Card>
            <ObservationFields />
          </Card>
          <MediaField {...mediaFieldProps} />
          <Card>
            <NextStepsField />
            <FollowUpField control={control} />
          </Card>
        </FormProvider>
      </FormBody>
      <DraftExitSheet
        title={t('form.exitTitle')}
        draftExit={draftExit}
        isImporting={mediaFieldProps.isImporting}
      />
    </Screen>
  );
}
