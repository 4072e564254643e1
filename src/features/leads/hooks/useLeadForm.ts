import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { describeError, type LeadRecord } from '../../../shared/api';
import { useDeviceServices } from '../../../shared/device';
import { useStackNavigation } from '../../../shared/navigation';
import { showToast, useUnsavedChangesGuard } from '../../../shared/ui';
import {
  selectCurrentUser,
  selectLeadsById,
  useAppDispatch,
  useAppSelector,
  useAppStore,
} from '../../../store';
import { buildInitialValues, type LeadFormSource } from '../model/formSource';
import type { LeadFields, LeadFormValues } from '../model/formValues';
import { createLead, updateLead } from '../model/leadWrites';
import { buildLeadSchema } from '../model/schemas';
import { selectDuplicateLead } from '../model/selectors';
import { useMoveConfirmation } from './useMoveConfirmation';

export type LeadFormControl = Control<LeadFormValues, unknown, LeadFields>;

export interface LeadForm {
  control: LeadFormControl;
  /** The lead as it was when the form opened. Undefined when saving creates a lead. */
  lead: LeadRecord | undefined;
  /** The id of the lead that saving creates or updates. */
  leadId: string;
  isLeadDeleted: boolean;
  isSubmitting: boolean;
  submitForm(): Promise<void>;
}

export function useLeadForm(source: LeadFormSource): LeadForm {
  const { t } = useTranslation('leads');
  const { crypto } = useDeviceServices();
  const navigation = useStackNavigation();
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const confirmMove = useMoveConfirmation();
  const user = useAppSelector(selectCurrentUser);
  const isLeadDeleted = useAppSelector(
    (state) => !!source.lead && !selectLeadsById(state).has(source.lead.id),
  );
  const [newLeadId] = useState(() => crypto.generateUuid());
  const lead = isLeadDeleted ? undefined : source.lead;
  const leadId = lead?.id ?? newLeadId;

  const schema = buildLeadSchema(t, {
    isDuplicate: (documentNumber) => !!selectDuplicateLead(store.getState(), documentNumber, leadId),
    storedPhoneNumber: source.lead?.contactPhone,
  });
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: buildInitialValues(user, source),
    mode: 'all',
  });
  const leaveScreen = useUnsavedChangesGuard(formState.isDirty);

  // A review opens from Pending uploads, above any stack. There `popTo` could remove another lead's screens.
  const openLeadDetail = (): void =>
    source.refusedEntry
      ? navigation.replace('LeadDetail', { leadId })
      : navigation.popTo('LeadDetail', { leadId }, { merge: true });

  const saveLead = async (fields: LeadFields): Promise<void> => {
    if (lead && !(await confirmMove(lead, fields.stage))) {
      return;
    }
    try {
      await dispatch(lead ? updateLead(lead, fields, source.refusedEntry) : createLead(leadId, fields));
      showToast({ message: t('form.saved') });
      leaveScreen(openLeadDetail);
    } catch (error) {
      showToast({ tone: 'negative', message: describeError(error) });
    }
  };

  return {
    control,
    lead,
    leadId,
    isLeadDeleted,
    isSubmitting: formState.isSubmitting,
    submitForm: handleSubmit(saveLead),
  };
}
