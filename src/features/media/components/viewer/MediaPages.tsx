import { useContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useDeviceServices } from '../../../../shared/device';
import { useTheme } from '../../../../shared/theme';
import { EmptyView, ErrorView } from '../../../../shared/ui';
import { AudioRecordingContext } from '../../AudioRecordingContext';
import { useMediaSource, type MediaSource, type ViewableMedia } from '../../hooks/useMediaSource';
import { CenteredMessage } from '../CenteredMessage';
import { ZoomableView, type ZoomProps } from './ZoomableView';

interface PhotoPageProps extends ZoomProps {
  media: ViewableMedia;
  label: string;
}

export function PhotoPage({ media, label, ...zoomProps }: PhotoPageProps): ReactNode {
  const { ImageView } = useDeviceServices();
  const { colors } = useTheme();
  const mediaSource = useMediaSource(media, 'content');
  if (mediaSource.failureCause) {
    return <LoadFailure mediaSource={mediaSource} />;
  }
  return (
    <ZoomableView {...zoomProps}>
      {/* The photo covers the indicator once it has loaded. */}
      <ActivityIndicator aria-hidden color={colors.textOnMedia} style={StyleSheet.absoluteFill} />
      <ImageView
        source={mediaSource.source}
        contentFit="contain"
        accessibilityLabel={label}
        style={StyleSheet.absoluteFill}
        onError={mediaSource.reportFailure}
      />
    </ZoomableView>
  );
}

/** A player starts as soon as it mounts, so only the active page has one. */
export function VideoPage({ media, isActive }: { media: ViewableMedia; isActive: boolean }): ReactNode {
  const { t } = useTranslation('media');
  const { VideoPlayer } = useDeviceServices();
  const isRecordingAudio = useContext(AudioRecordingContext);
  const mediaSource = useMediaSource(media, 'content');
  if (isRecordingAudio) {
    return (
      <CenteredMessage>
        <EmptyView
          icon="mic"
          tone="warning"
          title={t('videoBlocked.title')}
          message={t('videoBlocked.message')}
        />
      </CenteredMessage>
    );
  }
  if (mediaSource.failureCause) {
    return <LoadFailure mediaSource={mediaSource} />;
  }
  return (
    isActive && (
      <VideoPlayer
        source={mediaSource.source}
        style={StyleSheet.absoluteFill}
        onError={mediaSource.reportFailure}
      />
    )
  );
}

function LoadFailure({ mediaSource }: { mediaSource: MediaSource }): ReactNode {
  const { t } = useTranslation('media');
  return (
    <CenteredMessage>
      {mediaSource.failureCause === 'offline' ? (
        <EmptyView
          icon="cloud-off"
          tone="warning"
          title={t('viewer.offlineTitle')}
          message={t('loadFailures.offline')}
        />
      ) : (
        <ErrorView message={t('loadFailures.failed')} onRetry={mediaSource.clearFailure} />
      )}
    </CenteredMessage>
  );
}
