import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card, FormChipGroup, FormTextField } from '../../../shared/ui';
import { useAppDispatch } from '../../../store';
import { deleteUnqueuedFile, FileField, type FileSelection, type ImportedFile } from '../../media';
import type { DocumentForm } from '../hooks/useDocumentForm';
import { CATEGORIES } from '../model/categories';
import { buildDefaultTitle } from '../model/documentForm';

export function DocumentFields({
  form: { control, getValues, setValue },
}: {
  form: DocumentForm;
}): ReactNode {
  const { t } = useTranslation('documents');
  const dispatch = useAppDispatch();
  const {
    field: { value: attachment, onChange },
    fieldState,
  } = useController({ control, name: 'attachment' });

  const selectFile = ({ fileName, file, origin }: FileSelection): void => {
    onChange({ fileName, file });
    // The generated name of a photo does not describe its content.
    if (origin === 'files' && getValues('title').trim() === '') {
      setValue('title', buildDefaultTitle(fileName), { shouldValidate: true });
    }
  };

  const removeFile = ({ fileName, file }: ImportedFile): void => {
    if (getValues('title') === buildDefaultTitle(fileName)) {
      setValue('title', '');
    }
    onChange(null);
    void dispatch(deleteUnqueuedFile(file.storageName));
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
