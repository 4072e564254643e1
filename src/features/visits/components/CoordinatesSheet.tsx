import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BottomSheet, Button, FormTextField } from '../../../shared/ui';
import { formatCoordinates, type Coordinates } from '../model/coordinates';
import { buildCoordinatesSchema } from '../model/schemas';

interface CoordinatesSheetProps {
  isVisible: boolean;
  coordinates: Coordinates | null;
  onConfirm(coordinates: Coordinates): void;
  onClose(): void;
}

export function CoordinatesSheet({
  isVisible,
  coordinates,
  onConfirm,
  onClose,
}: CoordinatesSheetProps): ReactNode {
  const { t } = useTranslation('visits');
  const currentText = coordinates ? formatCoordinates(coordinates) : '';
  const { control, handleSubmit, reset, formState } = useForm({
    resolver: zodResolver(buildCoordinatesSchema(t)),
    defaultValues: { coordinates: currentText },
  });
  const { isDirty } = formState;

  // A position that arrives while the sheet is open must not replace what is being typed.
  useEffect(() => {
    if (!isVisible) {
      reset({ coordinates: currentText });
    }
  }, [currentText, isVisible, reset]);

  const submitForm = handleSubmit((values) => {
    // Confirming the unchanged text keeps the measured accuracy.
    if (isDirty) {
      onConfirm(values.coordinates);
    }
    onClose();
  });

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('location.enter')}
      isDirty={isDirty}
      onClose={onClose}
      footer={<Button label={t('location.confirm')} onPress={submitForm} />}
    >
      <FormTextField
        control={control}
        name="coordinates"
        label={t('location.coordinates')}
        hint={t('location.coordinatesHint')}
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={() => submitForm()}
      />
    </BottomSheet>
  );
}
