import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { describeError } from '../../../shared/api';
import { BottomSheet, Button, Notice } from '../../../shared/ui';
import { buildLostReasonSchema } from '../model/schemas';
import { LostReasonField } from './LostReasonField';

interface LostReasonSheetProps {
  companyName: string;
  isVisible: boolean;
  /** The sheet stays open and shows the error if this rejects. */
  onSave(lostReason: string): Promise<void>;
  onClose(): void;
}

export function LostReasonSheet({
  companyName,
  isVisible,
  onSave,
  onClose,
}: LostReasonSheetProps): ReactNode {
  const { t } = useTranslation('leads');
  const { control, formState, handleSubmit, reset, setError } = useForm({
    resolver: zodResolver(buildLostReasonSchema(t)),
    defaultValues: { lostReason: '' },
  });
  const saveError = formState.errors.root?.message;

  const submitForm = handleSubmit(async ({ lostReason }) => {
    try {
      await onSave(lostReason);
      onClose();
    } catch (error) {
      setError('root', { message: describeError(error) });
    }
  });

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('lostReason.title')}
      subtitle={companyName}
      isDirty={formState.isDirty}
      onClose={onClose}
      onDismiss={() => reset()}
      footer={
        <Button
          variant="destructive"
          label={t('lostReason.confirm')}
          isLoading={formState.isSubmitting}
          onPress={submitForm}
        />
      }
    >
      {!!saveError && <Notice tone="negative" message={saveError} />}
      <LostReasonField control={control} name="lostReason" />
    </BottomSheet>
  );
}
