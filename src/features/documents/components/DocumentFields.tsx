import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card, FormChipGroup, FormTextField } from '../../../shared/ui';
import { FileField, type FileOrigin, type ImportedFile } from '../../media';
import type { DocumentForm } from '../hooks/useDocumentForm';
import { CATEGORIES } from '../model/categories';
import { buildDefaultTitle } from '../model/documentForm';

export function DocumentFields({
  form: { control, getValues, setValue },
}: {
  form: DocumentForm;
}): ReactNode {
  const { t } = useTranslation('documents');
  const {
    field: { value: attachment, onChange },
    fieldState,
  } = useController({ control, name: 'attachment' });

  const selectFile = (importedFile: ImportedFile, origin: FileOrigin): void => {
    onChange(importedFile);
    // The generated name of a photo says nothing about its content.
    if (origin === 'files' && getValues('title').trim() === '') {
      setValue('title', buildDefaultTitle(importedFile.fileName), { shouldValidate: true });
    }
  };

  const removeFile = (): void => {
    if (attachment && getValues('title') === buildDefaultTitle(attachment.fileName)) {
      setValue('title', '');
    }
    onChange(null);
  };

  return (
    <>
      <FileField
        value={attachment}
        error={fieldState.error?.message}
        onSelect={selectFile}
        onRemove={removeFile}
      />
      <Card>
        <FormChipGroup
          control={control}
          name="category"
          label={t('form.category')}
          options={CATEGORIES.map((category) => ({ value: category, label: t(`categories.${category}`) }))}
        />
        <FormTextField
          control={control}
          name="title"
          label={t('form.documentTitle')}
          placeholder={t('form.titlePlaceholder')}
          returnKeyType="done"
        />
      </Card>
    </>
  );
}
