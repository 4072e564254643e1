import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { describeError, translateErrorBody, type VisitRecord } from '../../../shared/api';
import { useStackNavigation, type ScreenProps } from '../../../shared/navigation';
import {
  ActionFooter,
  Button,
  Card,
  FormBody,
  MissingRecordScreen,
  Notice,
  Screen,
  showToast,
  TopBar,
  useUnsavedChangesGuard,
} from '../../../shared/ui';
import {
  selectEntry,
  selectLeadsById,
  selectVisitsById,
  useAppDispatch,
  useAppSelector,
  type OutboxEntry,
} from '../../../store';
import { NextStepsField, ObservationFields } from '../components/VisitTextFields';
import { getVisitText, saveCorrection } from '../model/corrections';
import { buildVisitTextSchema } from '../model/schemas';

export function VisitCorrectionScreen({ route }: ScreenProps<'VisitCorrection'>): ReactNode {
  const { t } = useTranslation('visits');
  const visit = useAppSelector((state) => selectVisitsById(state).get(route.params.visitId));
  const refusedEntry = useAppSelector((state) => selectEntry(state, route.params.entryId));
  const [openedVisit] = useState(visit);
  if (!openedVisit) {
    return <MissingRecordScreen title={t('correction.title')} />;
  }
  return <CorrectionForm openedVisit={openedVisit} refusedEntry={refusedEntry} isVisitMissing={!visit} />;
}

interface CorrectionFormProps {
  openedVisit: VisitRecord;
  refusedEntry: OutboxEntry | undefined;
  isVisitMissing: boolean;
}

function CorrectionForm({ openedVisit, refusedEntry, isVisitMissing }: CorrectionFormProps): ReactNode {
  const { t } = useTranslation('visits');
  const dispatch = useAppDispatch();
  const navigation = useStackNavigation();
  const companyName = useAppSelector((state) => selectLeadsById(state).get(openedVisit.leadId)?.companyName);
  const form = useForm({
    resolver: zodResolver(buildVisitTextSchema(t)),
    defaultValues: getVisitText(openedVisit, refusedEntry),
    mode: 'onChange',
  });
  const { isDirty, isSubmitting } = form.formState;
  const leaveScreen = useUnsavedChangesGuard(isDirty);

  const submitForm = form.handleSubmit(async (text) => {
    try {
      if (isDirty || refusedEntry) {
        await dispatch(saveCorrection(openedVisit, text, refusedEntry));
        showToast({ message: t('correction.saved') });
      }
      leaveScreen(() => navigation.goBack());
    } catch (error) {
      showToast({ message: describeError(error), tone: 'negative' });
    }
  });

  return (
    <Screen
      topBar={<TopBar variant="close" title={t('correction.title')} subtitle={companyName} />}
      footer={
        <ActionFooter hint={isVisitMissing ? t('correction.visitMissing') : undefined}>
          <Button
            label={t('correction.save')}
            isLoading={isSubmitting}
            isDisabled={isVisitMissing}
            onPress={submitForm}
          />
        </ActionFooter>
      }
    >
      <FormBody>
        {refusedEntry?.lastError && (
          <Notice
            tone="warning"
            message={`${translateErrorBody(refusedEntry.lastError)} ${t('correction.textKept')}`}
          />
        )}
        <Card>
          <FormProvider {...form}>
            <ObservationFields />
            <NextStepsField />
          </FormProvider>
          <Notice tone="neutral" icon="lock" message={t('correction.hint')} />
        </Card>
      </FormBody>
    </Screen>
  );
}
