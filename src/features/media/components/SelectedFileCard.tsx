import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDeviceServices } from '../../../shared/device';
import { useThemedStyles, type Theme } from '../../../shared/theme';
import { IconButton, ListGroup, ListItem } from '../../../shared/ui';
import { useOpenFile } from '../hooks/useOpenFile';
import { useRemovalConfirmation } from '../hooks/useRemovalConfirmation';
import type { ImportedFile } from '../model/fileImport';
import { formatFileDetails, getFileIcon } from '../model/fileTypes';

interface SelectedFileCardProps {
  importedFile: ImportedFile;
  onRemove(): void;
}

export function SelectedFileCard({
  importedFile: { fileName, file },
  onRemove,
}: SelectedFileCardProps): ReactNode {
  const { t } = useTranslation('media');
  const { fileStore, ImageView } = useDeviceServices();
  const styles = useThemedStyles(createStyles);
  const confirmRemoval = useRemovalConfirmation();
  const source = { uri: fileStore.getUri(file.storageName) };
  const { openFile } = useOpenFile({ source, fileName, mimeType: file.mimeType });
  const isPhoto = file.mimeType === 'image/jpeg';

  return (
    <ListGroup>
      <ListItem
        icon={getFileIcon(file.mimeType)}
        title={fileName}
        subtitle={formatFileDetails(fileName, file.sizeBytes)}
        onPress={openFile}
        trailingControl={
          <IconButton
            icon="x"
            variant="plain"
            tone="muted"
            label={t('removal.label', { mediaLabel: fileName })}
            onPress={isPhoto ? () => confirmRemoval('photo', onRemove) : onRemove}
          />
        }
      >
        {isPhoto && (
          <ImageView
            source={source}
            contentFit="contain"
            accessibilityLabel={t('file.preview')}
            style={styles.preview}
          />
        )}
      </ListItem>
    </ListGroup>
  );
}

const createStyles = ({ colors, radius }: Theme) =>
  StyleSheet.create({
    preview: {
      width: '100%',
      aspectRatio: 16 / 10,
      borderRadius: radius.field,
      backgroundColor: colors.field,
    },
  });
