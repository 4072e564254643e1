import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { clamp } from 'react-native-reanimated';
import type { MediaItemRecord } from '../../../../shared/api';
import { useThemedStyles, type Theme } from '../../../../shared/theme';
import { IconButton, Notice } from '../../../../shared/ui';
import { useFileSource } from '../../../../store';
import { useOpenFile } from '../../../media';
import { useAudioPlayer } from '../../hooks/useAudioPlayer';
import { SEEK_STEP_SEC, SeekBar } from './SeekBar';

export function RecordingPlayer({ recording }: { recording: MediaItemRecord }): ReactNode {
  const { t } = useTranslation('recording', { keyPrefix: 'player' });
  const styles = useThemedStyles(createStyles);
  const source = useFileSource(recording.id, `/media/${recording.id}/content`);
  const { shareFile } = useOpenFile({ source, fileName: recording.fileName, mimeType: recording.mimeType });
  const playback = useAudioPlayer(source);
  const { isPlaying, positionSec } = playback;
  const durationSec = recording.durationSec ?? playback.durationSec;
  const seekTo = (targetSec: number) => playback.seekTo(clamp(targetSec, 0, durationSec));

  return (
    <>
      {playback.hasFailed ? (
        <Notice
          tone="negative"
          message={t('failed')}
          action={{ label: t('retry'), onPress: playback.retryPlayback }}
        />
      ) : (
        <SeekBar positionSec={positionSec} durationSec={durationSec} onSeek={seekTo} />
      )}
      <View style={styles.row}>
        <View style={styles.transport}>
          <IconButton
            icon="rewind"
            label={t('rewind', { seconds: SEEK_STEP_SEC })}
            onPress={() => seekTo(positionSec - SEEK_STEP_SEC)}
          />
          <IconButton
            variant="active"
            icon={isPlaying ? 'pause' : 'play'}
            label={t(isPlaying ? 'pause' : 'play')}
            onPress={playback.hasFailed ? playback.retryPlayback : playback.togglePlayback}
          />
          <IconButton
            icon="fast-forward"
            label={t('forward', { seconds: SEEK_STEP_SEC })}
            onPress={() => seekTo(positionSec + SEEK_STEP_SEC)}
          />
        </View>
        <IconButton variant="plain" icon="share-2" tone="brand" label={t('share')} onPress={shareFile} />
      </View>
    </>
  );
}

const createStyles = ({ sizes, spacing }: Theme) =>
  StyleSheet.create({
    // The padding balances the share button, which keeps the transport controls centred.
    row: { flexDirection: 'row', paddingLeft: sizes.touchTarget },
    transport: { flex: 1, flexDirection: 'row', justifyContent: 'center', gap: spacing.md },
  });
