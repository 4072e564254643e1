import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { translateErrorBody, type DocumentRecord } from '../../../shared/api';
import { formatDate } from '../../../shared/lib';
import { useStackNavigation } from '../../../shared/navigation';
import { useThemedStyles, type Theme } from '../../../shared/theme';
import { ActionSheet, Badge, IconButton, ListItem, Notice, type SheetAction } from '../../../shared/ui';
import {
  selectUploadEntry,
  useAppSelector,
  useFileSource,
  useUserName,
  type FileEntry,
} from '../../../store';
import { SyncStateBadge } from '../../../sync';
import { formatFileDetails, getFileIcon, UploadProgressBar, useOpenFile } from '../../media';
import { useDeleteAction } from '../hooks/useDeleteAction';
import { CATEGORY_TONES } from '../model/categories';

interface DocumentRowProps {
  document: DocumentRecord;
  isReadOnly: boolean;
  isAddedAfterFreeze: boolean;
}

export const DocumentRow = memo(function DocumentRow({
  document,
  isReadOnly,
  isAddedAfterFreeze,
}: DocumentRowProps): ReactNode {
  const { id, title, fileName, mimeType } = document;
  const { t } = useTranslation('documents');
  const styles = useThemedStyles(createStyles);
  const source = useFileSource(id, `/documents/${id}/content`);
  const { openFile, shareFile, isOpening } = useOpenFile({ source, fileName, mimeType });
  const deleteAction = useDeleteAction(document);
  const uploadEntry = useAppSelector((state) => selectUploadEntry(state, id));
  const uploaderName = useUserName(document.uploadedBy);
  const [isMenuVisible, setIsMenuVisible] = useState(false);

  const actions: SheetAction[] = [
    { label: t('list.open'), icon: 'external-link', onPress: openFile },
    { label: t('list.share'), icon: 'share-2', onPress: shareFile },
    ...(deleteAction && !isReadOnly ? [deleteAction] : []),
  ];

  return (
    <>
      <ListItem
        icon={isOpening ? 'download' : getFileIcon(mimeType)}
        iconTone={CATEGORY_TONES[document.category]}
        title={title}
        subtitle={
          isOpening
            ? t('list.opening')
            : `${formatFileDetails(fileName, document.sizeBytes)} · ${formatDate(document.uploadedAt)}`
        }
        onPress={openFile}
        trailingControl={
          <IconButton
            icon="more-horizontal"
            variant="plain"
            tone="muted"
            label={t('list.actions', { title })}
            onPress={() => setIsMenuVisible(true)}
          />
        }
      >
        {(isAddedAfterFreeze || uploadEntry) && (
          <View style={styles.badges}>
            {isAddedAfterFreeze && <Badge tone="warning" icon="clock" label={t('list.addedAfterFreeze')} />}
            <SyncStateBadge recordId={id} hidesSynced />
          </View>
        )}
        {uploadEntry && <UploadStatus entry={uploadEntry} />}
      </ListItem>
      <ActionSheet
        isVisible={isMenuVisible}
        title={title}
        subtitle={document.isGenerated ? t('list.generated') : t('list.uploader', { name: uploaderName })}
        actions={actions}
        onClose={() => setIsMenuVisible(false)}
      />
    </>
  );
});

function UploadStatus({ entry }: { entry: FileEntry }): ReactNode {
  const { t } = useTranslation('documents');
  const navigation = useStackNavigation();
  return (
    <>
      <UploadProgressBar recordId={entry.recordId} label={t('upload.progress', { title: entry.title })} />
      {entry.status !== 'pending' && entry.lastError && (
        <Notice
          tone="negative"
          message={translateErrorBody(entry.lastError)}
          action={{
            label: t('list.openPendingUploads'),
            onPress: () => navigation.navigate('PendingUploads'),
          }}
        />
      )}
    </>
  );
}

const createStyles = ({ sizes, spacing }: Theme) =>
  StyleSheet.create({
    // Aligned with the title, which follows the icon and its gap.
    badges: { gap: spacing.xs, marginTop: -spacing.sm, paddingLeft: sizes.touchTarget + spacing.md },
  });
