import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useThemedStyles, type Theme } from '../../../../shared/theme';
import { IconButton, Touchable } from '../../../../shared/ui';
import type { CameraSession } from '../../hooks/useCameraSession';
import type { ImportedMedia } from '../../model/fileImport';
import { MediaThumbnail } from '../MediaThumbnail';

const SHUTTER_DIAMETER = 76;
const SHUTTER_FILL_DIAMETER = 60;

interface CameraControlsProps {
  session: CameraSession;
  latestMedia?: ImportedMedia;
  isShutterDisabled: boolean;
}

export function CameraControls({ session, latestMedia, isShutterDisabled }: CameraControlsProps): ReactNode {
  const { t } = useTranslation('media');
  const styles = useThemedStyles(createStyles);
  const { mode, status } = session;
  const isRecording = status === 'recording';
  const isShutterEnabled = isRecording || (status === 'ready' && !isShutterDisabled);

  return (
    <View style={styles.row}>
      <View style={styles.side}>{latestMedia && <MediaThumbnail media={latestMedia} />}</View>
      <Touchable
        aria-label={t(isRecording ? 'camera.stopRecording' : `camera.shutter.${mode}`)}
        disabled={!isShutterEnabled}
        onPress={isRecording ? session.stopRecording : () => void session.captureMedia()}
        style={[styles.shutter, !isShutterEnabled && styles.disabled]}
      >
        <View style={[styles.fill, mode === 'video' && styles.videoFill, isRecording && styles.stopFill]} />
      </Touchable>
      <View style={styles.side}>
        <IconButton
          icon="refresh-ccw"
          label={t('camera.flip')}
          isDisabled={status !== 'ready'}
          onPress={session.flipCamera}
        />
      </View>
    </View>
  );
}

const createStyles = ({ colors, radius, sizes, spacing, tones }: Theme) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
      paddingHorizontal: spacing.xxl,
      paddingVertical: spacing.lg,
    },
    side: { width: sizes.control, alignItems: 'center' },
    shutter: {
      width: SHUTTER_DIAMETER,
      height: SHUTTER_DIAMETER,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.pill,
      borderWidth: spacing.xs,
      borderColor: colors.textOnMedia,
    },
    disabled: { opacity: 0.45 },
    fill: {
      width: SHUTTER_FILL_DIAMETER,
      aspectRatio: 1,
      borderRadius: radius.pill,
      backgroundColor: colors.textOnMedia,
    },
    videoFill: { backgroundColor: tones.negative.color },
    stopFill: { width: spacing.xxl, borderRadius: spacing.sm },
  });
