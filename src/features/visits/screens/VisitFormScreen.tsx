import { useState, type ReactNode } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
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
  useExitGuard,
} from '../../../shared/ui';
import { selectHasSynced, selectLeadsById, useAppDispatch, useAppSelector } from '../../../store';
import { LeadPickerField } from '../../leads';
import { MediaField } from '../../media';
import { DraftExitSheet } from '../components/DraftExitSheet';
import { FollowUpField } from '../components/FollowUpField';
import { LocationRow } from '../components/LocationRow';
import { VisitDateRow } from '../components/VisitDateRow';
import { NextStepsField, ObservationFields } from '../components/VisitTextFields';
import { useVisitForm } from '../hooks/useVisitForm';
import { useVisitMedia } from '../hooks/useVisitMedia';
import { hasUserInput } from '../model/drafts';
import { saveVisit } from '../model/visitWrites';

export function VisitFormScreen({ navigation, route }: ScreenProps<'VisitForm'>): ReactNode {
  const { t } = useTranslation('visits');
  const dispatch = useAppDispatch();
  const { form, isRestored } = useVisitForm(route.params.leadId);
  const { control, formState, getValues, handleSubmit } = form;
  const mediaFieldProps = useVisitMedia(form);

  const lead = useAppSelector((state) => selectLeadsById(state).get(route.params.leadId));
  const isLeadMissing = useAppSelector(selectHasSynced) && !lead;
  const [replacementLeadId, setReplacementLeadId] = useState<string | null>(null);
  const leadId = isLeadMissing ? replacementLeadId : route.params.leadId;

  const [blockedExit, setBlockedExit] = useState<{ resumeExit(): void } | null>(null);
  const leaveScreen = useExitGuard(useWatch({ control, compute: hasUserInput }), (resumeExit) => {
    Keyboard.dismiss();
    setBlockedExit({ resumeExit });
  });

  const submitForm = handleSubmit(async (draft) => {
    if (!leadId) {
      showToast({ message: t('form.leadRequired'), tone: 'warning' });
      return;
    }
    try {
      await dispatch(saveVisit({ ...draft, leadId }));
      showToast({ message: t('form.saved') });
      leaveScreen(() => navigation.popTo('LeadDetail', { leadId, tab: 'activity' }));
    } catch (error) {
      showToast({ message: describeError(error), tone: 'negative' });
    }
  });

  return (
    <Screen
      topBar={
        <TopBar
          variant="close"
          title={t('form.title')}
          subtitle={lead?.companyName ?? getValues('companyName')}
        />
      }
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
        {isRestored && !isLeadMissing && <Notice icon="rotate-ccw" message={t('form.restored')} />}
        {isLeadMissing && (
          <Card>
            <Notice tone="warning" message={t('form.leadMissing')} />
            <LeadPickerField
              label={t('fields.lead')}
              value={replacementLeadId}
              onChange={setReplacementLeadId}
            />
          </Card>
        )}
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
        isVisible={blockedExit !== null}
        getDraft={getValues}
        onExit={() => blockedExit?.resumeExit()}
        onClose={() => setBlockedExit(null)}
      />
    </Screen>
  );
}
