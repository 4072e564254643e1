import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDeviceServices } from '../../../shared/device';
import { formatElapsedTime } from '../../../shared/lib';
import { useTheme, useThemedStyles, type Theme } from '../../../shared/theme';
import { AppText, Icon } from '../../../shared/ui';
import { useMediaSource, type ViewableMedia } from '../hooks/useMediaSource';

interface MediaThumbnailProps {
  media: ViewableMedia;
}

/** A square as wide as its parent. Decorative: the enclosing control carries the accessible name. */
export function MediaThumbnail({ media }: MediaThumbnailProps): ReactNode {
  return media.kind === 'video' ? <VideoThumbnail media={media} /> : <PhotoThumbnail media={media} />;
}

function PhotoThumbnail({ media }: MediaThumbnailProps): ReactNode {
  const { ImageView } = useDeviceServices();
  const styles = useThemedStyles(createStyles);
  const { source, failureCause, reportFailure } = useMediaSource(media, 'thumbnail');
  return (
    <View style={styles.tile}>
      <Icon name={failureCause === 'offline' ? 'cloud-off' : 'image'} tone="muted" />
      {!failureCause && (
        <ImageView
          source={source}
          contentFit="cover"
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
          onError={reportFailure}
        />
      )}
    </View>
  );
}

function VideoThumbnail({ media }: MediaThumbnailProps): ReactNode {
  const { colors } = useTheme();
  const styles = useThemedStyles(createStyles);
  return (
    <View style={[styles.tile, styles.video]}>
      <Icon name="play" color={colors.textOnSummary} />
      {!!media.durationSec && (
        <AppText variant="badge" allowFontScaling={false} style={styles.duration}>
          {formatElapsedTime(media.durationSec)}
        </AppText>
      )}
    </View>
  );
}

const createStyles = ({ colors, radius, spacing }: Theme) =>
  StyleSheet.create({
    tile: {
      width: '100%',
      aspectRatio: 1,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.field,
      overflow: 'hidden',
      backgroundColor: colors.field,
    },
    video: { gap: spacing.xs, backgroundColor: colors.summaryEnd },
    duration: { color: colors.textOnSummary },
  });
