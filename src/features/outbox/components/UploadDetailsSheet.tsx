import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  BottomSheet,
  Button,
  ButtonRow,
  DetailParagraph,
  Notice,
  SheetRows,
} from '../../../shared/ui';
import { isFileEntry } from '../../../store';
import { useUploadActions } from '../hooks/useUploadActions';
import { useUploadDescription } from '../hooks/useUploadDescription';
import { listEntryFields } from '../model/entryFields';
import { listTargetEntries, type PendingUpload } from '../model/pendingUploads';
import { QueuedFileRow } from './QueuedFileRow';

interface UploadDetailsSheetProps {
  upload: PendingUpload;
  isVisible: boolean;
  onClose(): void;
}

/** Reads only the outbox, so that text can be copied and files shared even after the record is gone. */
export function UploadDetailsSheet({ upload, isVisible, onClose }: UploadDetailsSheetProps): ReactNode {
  const { t } = useTranslation(['outbox', 'common']);
  const { summary, problem } = useUploadDescription(upload);
  const { retryUpload, discardUpload } = useUploadActions(upload);
  const { status } = upload.primaryEntry;
  const fields = listEntryFields(upload.primaryEntry);
  const fileEntries = upload.entries.filter(isFileEntry);

  const footer = listTargetEntries(upload).length > 0 && (
    <ButtonRow>
      <Button variant="destructive" label={t('common:discard')} onPress={discardUpload} />
      {(status === 'failed' || status === 'refused') && (
        <Button variant="outline" label={t('common:retry')} onPress={retryUpload} />
      )}
    </ButtonRow>
  );

  return (
    <BottomSheet
      isVisible={isVisible}
      title={upload.title}
      subtitle={summary}
      onClose={onClose}
      footer={footer}
    >
      {problem ? <Notice {...problem} /> : <Notice icon="smartphone" message={t('details.pending')} />}
      {fields.map((field) => (
        <DetailParagraph key={field.label} {...field} />
      ))}
      {fields.length > 0 && (
        <AppText variant="caption" tone="muted">
          {t('details.copyHint')}
        </AppText>
      )}
      {fileEntries.length > 0 && (
        <SheetRows>
          {fileEntries.map((entry) => (
            <QueuedFileRow key={entry.id} entry={entry} />
          ))}
        </SheetRows>
      )}
    </BottomSheet>
  );
}
