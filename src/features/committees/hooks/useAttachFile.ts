import { useTranslation } from 'react-i18next';
import { showErrorToast, showToast, useConfirmation } from '../../../shared/ui';
import { useAppDispatch } from '../../../store';
import { deleteUnqueuedFile, useFilePicker, type ImportedFile } from '../../media';
import { attachFile } from '../model/attachments';

/** Picks a file and asks before attaching it, because a meeting's files cannot be deleted. */
export function useAttachFile(committeeId: string): () => Promise<void> {
  const { t } = useTranslation('meeting', { keyPrefix: 'files' });
  const dispatch = useAppDispatch();
  const pickFile = useFilePicker();
  const requestConfirmation = useConfirmation();

  async function confirmAttachment({ fileName, file }: ImportedFile): Promise<void> {
    const confirmation = {
      title: t('attachTitle'),
      message: t('attachMessage', { fileName }),
      confirmLabel: t('attach'),
    };
    try {
      if (await requestConfirmation(confirmation)) {
        await dispatch(attachFile(committeeId, fileName, file));
        showToast({ message: t('attached') });
      }
    } finally {
      await dispatch(deleteUnqueuedFile(file.storageName));
    }
  }

  return async () => {
    try {
      const importedFile = await pickFile();
      if (importedFile) {
        await confirmAttachment(importedFile);
      }
    } catch (error) {
      showErrorToast(error);
    }
  };
}
