import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError, translateErrorBody } from '../../../shared/api';
import type { ScreenProps } from '../../../shared/navigation';
import { ActionFooter, Button, FormBody, Notice, Screen, showToast, TopBar } from '../../../shared/ui';
import { selectUploadEntry, useAppDispatch, useAppSelector } from '../../../store';
import { DraftExitSheet, ReplacementLeadCard, useDraftExit, useDraftLead } from '../../drafts';
import { DocumentFields } from '../components/DocumentFields';
import { UploadCard } from '../components/UploadCard';
import { useDocumentForm } from '../hooks/useDocumentForm';
import { attachDocument } from '../model/documentWrites';
import { DOCUMENT_DRAFT_TYPE } from '../model/drafts';
import { selectUploadPhase } from '../model/selectors';

export function DocumentFormScreen({ route }: ScreenProps<'DocumentForm'>): ReactNode {
  const { t } = useTranslation(['documents', 'drafts']);
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const { form, initialDraft, isRestored } = useDocumentForm(route.params);
  const documentId = initialDraft.recordId;
  const lead = useDraftLead(initialDraft);
  const draftExit = useDraftExit(DOCUMENT_DRAFT_TYPE, documentId);
  const entry = useAppSelector((state) => selectUploadEntry(state, documentId));
  const [isQueued, setIsQueued] = useState(false);
  const uploadPhase = useAppSelector((state) => (isQueued ? selectUploadPhase(state, documentId) : null));

  const { closeSavedForm } = draftExit;
  const leadId = lead.id ?? initialDraft.leadId;
  const closeForm = useCallback(() => closeSavedForm({ leadId, tab: 'documents' }), [closeSavedForm, leadId]);

  useEffect(() => {
    if (isFocused && (uploadPhase === 'stored' || uploadPhase === 'deferred')) {
      showToast({ message: t(`upload.${uploadPhase}`) });
      closeForm();
    }
  }, [isFocused, closeForm, t, uploadPhase]);

  const submitForm = form.handleSubmit(async (documentInput) => {
    setIsQueued(false);
    try {
      await dispatch(attachDocument({ ...documentInput, leadId }));
      setIsQueued(true);
    } catch (error) {
      showToast({ message: describeError(error), tone: 'negative' });
    }
  });

  // The form must not reappear while the screen closes after the upload.
  const showsUpload = uploadPhase === 'sending' || uploadPhase === 'stored';
  const footer = showsUpload ? (
    <ActionFooter hint={t('upload.leaveHint')}>
      <Button variant="outline" label={t('upload.leave')} onPress={closeForm} />
    </ActionFooter>
  ) : (
    <ActionFooter hint={lead.id ? undefined : t('drafts:leadRequired')}>
      <Button
        icon="paperclip"
        label={t('form.submit')}
        isLoading={form.formState.isSubmitting}
        isDisabled={!lead.id}
        onPress={submitForm}
      />
    </ActionFooter>
  );

  return (
    <Screen
      topBar={<TopBar variant="close" title={t('form.title')} subtitle={lead.companyName} />}
      footer={footer}
    >
      {showsUpload ? (
        <FormBody>{entry && <UploadCard entry={entry} />}</FormBody>
      ) : (
        <FormBody>
          {entry?.lastError && <Notice tone="negative" message={translateErrorBody(entry.lastError)} />}
          {isRestored && !entry && !lead.isMissing && (
            <Notice icon="rotate-ccw" message={t('drafts:restored')} />
          )}
          {lead.isMissing && <ReplacementLeadCard lead={lead} />}
          <DocumentFields form={form} />
        </FormBody>
      )}
      <DraftExitSheet title={t('form.exitTitle')} draftExit={draftExit} />
    </Screen>
  );
}
