import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useThemedStyles, type Theme } from '../../../shared/theme';
import { AppText } from '../../../shared/ui';
import type { ViewableMedia } from '../hooks/useMediaSource';
import { MediaThumbnail } from './MediaThumbnail';

const VISIBLE_COUNT = 3;
const THUMBNAIL_SIZE = 72;

/** A non-interactive preview of the first few of `mediaItems`, for a list row. */
export function MediaStrip({ mediaItems }: { mediaItems: readonly ViewableMedia[] }): ReactNode {
  const { t } = useTranslation('media');
  const styles = useThemedStyles(createStyles);
  const hiddenCount = mediaItems.length - VISIBLE_COUNT;
  return (
    <View accessible role="img" aria-label={t('itemCount', { count: mediaItems.length })} style={styles.row}>
      {mediaItems.slice(0, VISIBLE_COUNT).map((media) => (
        <View key={media.id} style={styles.cell}>
          <MediaThumbnail media={media} />
        </View>
      ))}
      {hiddenCount > 0 && <AppText variant="secondaryStrong" tone="muted">{`+${hiddenCount}`}</AppText>}
    </View>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    cell: { width: THUMBNAIL_SIZE, flexShrink: 1 },
  });
