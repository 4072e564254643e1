import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError, translateErrorBody } from '../../../shared/api';
import type { ScreenProps } from '../../../shared/navigation';
import {
  ActionFooter,
  Button,
  FormBody,
  Notice,
  Screen,
  showToast,
  TopBar,
  useUnsavedChangesGuard,
} from '../../../shared/ui';
import { selectLeadsById, selectUploadEntry, useAppDispatch, useAppSelector } from '../../../store';
import { DocumentFields } from '../components/DocumentFields';
import { UploadCard } from '../components/UploadCard';
import { useDocumentForm } from '../hooks/useDocumentForm';
import { attachDocument } from '../model/documentWrites';
import { selectUploadPhase } from '../model/selectors';

export function DocumentFormScreen({ navigation, route }: ScreenProps<'DocumentForm'>): ReactNode {
  const { leadId, entryId } = route.params;
  const { t } = useTranslation('documents');
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const { form, documentId } = useDocumentForm(entryId);
  const { isDirty, isSubmitting } = form.formState;
  const leaveScreen = useUnsavedChangesGuard(isDirty);
  const lead = useAppSelector((state) => selectLeadsById(state).get(leadId));
  const entry = useAppSelector((state) => selectUploadEntry(state, documentId));
  const [isQueued, setIsQueued] = useState(false);
  const uploadPhase = useAppSelector((state) => (isQueued ? selectUploadPhase(state, documentId) : null));

  const returnToLead = useCallback(
    () => leaveScreen(() => navigation.popTo('LeadDetail', { leadId, tab: 'documents' })),
    [leadId, leaveScreen, navigation],
  );

  useEffect(() => {
    if (isFocused && (uploadPhase === 'stored' || uploadPhase === 'deferred')) {
      showToast({ message: t(`upload.${uploadPhase}`) });
      returnToLead();
    }
  }, [isFocused, returnToLead, t, uploadPhase]);

  const submitForm = form.handleSubmit(async (documentInput) => {
    setIsQueued(false);
    try {
      await dispatch(attachDocument(documentId, leadId, documentInput));
      form.reset(documentInput);
      setIsQueued(true);
    } catch (error) {
      showToast({ message: describeError(error), tone: 'negative' });
    }
  });

  // The form must not reappear while the screen closes after the upload.
  const showsUpload = uploadPhase === 'sending' || uploadPhase === 'stored';
  const footer = showsUpload ? (
    <ActionFooter hint={t('upload.leaveHint')}>
      <Button variant="outline" label={t('upload.leave')} onPress={returnToLead} />
    </ActionFooter>
  ) : (
    <ActionFooter hint={lead ? undefined : t('form.leadMissing')}>
      <Button
        icon="paperclip"
        label={t('form.submit')}
        isLoading={isSubmitting}
        isDisabled={!lead}
        onPress={submitForm}
      />
    </ActionFooter>
  );

  return (
    <Screen
      topBar={<TopBar variant="close" title={t('form.title')} subtitle={lead?.companyName} />}
      footer={footer}
    >
      <FormBody>
        {entry?.lastError && <Notice tone="negative" message={translateErrorBody(entry.lastError)} />}
        {showsUpload ? entry && <UploadCard entry={entry} /> : <DocumentFields form={form} />}
      </FormBody>
    </Screen>
  );
}
