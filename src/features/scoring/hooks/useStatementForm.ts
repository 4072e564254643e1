import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm, useWatch, type Control, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { FinancialStatementRecord } from '../../../shared/api';
import { useDeviceServices } from '../../../shared/device';
import { useStackNavigation, type StackRoutes } from '../../../shared/navigation';
import { showErrorToast, showToast, useConfirmation, useUnsavedChangesGuard } from '../../../shared/ui';
import { useAppDispatch, useAppStore } from '../../../store';
import { saveChanges } from '../../../sync';
import { selectInitialFormState, selectStatementByYear } from '../model/selectors';
import { buildStatementSchema, type StatementFormValues, type StatementValues } from '../model/statementForm';

export type StatementControl = Control<StatementFormValues, unknown, StatementValues>;

interface StatementFormController {
  control: StatementControl;
  /** The statement being corrected, as it was when the form opened. */
  originalStatement: FinancialStatementRecord | undefined;
  isSaving: boolean;
  submitForm(): void;
}

export function useStatementForm(
  params: StackRoutes['StatementForm'],
  companyName: string,
): StatementFormController {
  const { t } = useTranslation('scoring');
  const { crypto } = useDeviceServices();
  const store = useAppStore();
  const dispatch = useAppDispatch();
  const navigation = useStackNavigation();
  const requestConfirmation = useConfirmation();
  const [newStatementId] = useState(() => crypto.generateUuid());
  const [{ originalStatement, defaultValues }] = useState(() =>
    selectInitialFormState(store.getState(), params),
  );
  const form = useForm({
    resolver: zodResolver(buildStatementSchema(t, new Date().getFullYear())),
    defaultValues,
    mode: 'onTouched',
  });
  const leaveScreen = useUnsavedChangesGuard(form.formState.isDirty);
  useSubtotalRevalidation(form);

  function confirmReplacement(year: number): Promise<boolean> {
    return requestConfirmation({
      title: t('form.replace.title', { year }),
      message: t('form.replace.message'),
      confirmLabel: t('form.replace.confirm'),
      isDestructive: true,
    });
  }

  async function saveStatement(values: StatementValues): Promise<void> {
    const { leadId, entryId } = params;
    const statement = originalStatement ?? selectStatementByYear(store.getState(), leadId, values.fiscalYear);
    if (statement && !originalStatement && !(await confirmReplacement(values.fiscalYear))) {
      return;
    }
    const change = {
      op: 'saveStatement',
      recordId: statement?.id ?? newStatementId,
      title: `${companyName} · ${values.fiscalYear}`,
      payload: { ...values, leadId, version: statement?.version ?? 0 },
    } as const;
    try {
      await dispatch(saveChanges([change], { replacesEntryId: entryId }));
      showToast({ message: t('form.saved') });
      leaveScreen(() => navigation.goBack());
    } catch (error) {
      showErrorToast(error);
    }
  }

  return {
    control: form.control,
    originalStatement,
    isSaving: form.formState.isSubmitting,
    submitForm: form.handleSubmit(saveStatement),
  };
}

/** react-hook-form revalidates only the edited field, but correcting a total also clears its subtotal's error. */
function useSubtotalRevalidation({
  control,
  getFieldState,
  trigger,
}: UseFormReturn<StatementFormValues, unknown, StatementValues>): void {
  const [totalAssets, totalLiabilities] = useWatch({ control, name: ['totalAssets', 'totalLiabilities'] });
  useEffect(() => {
    for (const name of ['currentAssets', 'currentLiabilities'] as const) {
      if (getFieldState(name).invalid) {
        void trigger(name);
      }
    }
  }, [getFieldState, totalAssets, totalLiabilities, trigger]);
}
