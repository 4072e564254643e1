import { useContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useThemedStyles, type Theme } from '../../../../shared/theme';
import { AppText, SegmentedControl } from '../../../../shared/ui';
import { AudioRecordingContext } from '../../AudioRecordingContext';
import type { CameraSession } from '../../hooks/useCameraSession';
import { RecordingCountdown } from './RecordingCountdown';

const MODES = ['photo', 'video'] as const;
const BAR_WIDTH = 240;

/** Switches between photo and video, and shows the countdown during a recording. */
export function CameraModeBar({ session }: { session: CameraSession }): ReactNode {
  const { t } = useTranslation('media');
  const styles = useThemedStyles(createStyles);
  const isRecordingAudio = useContext(AudioRecordingContext);

  const modeSwitch = isRecordingAudio ? (
    <AppText variant="secondary" tone="muted" isCentered>
      {t('videoBlocked.message')}
    </AppText>
  ) : (
    <SegmentedControl
      label={t('camera.mode')}
      options={MODES.map((mode) => ({ value: mode, label: t(`camera.modes.${mode}`) }))}
      value={session.mode}
      onChange={session.changeMode}
    />
  );

  return (
    <View style={styles.bar}>{session.status === 'recording' ? <RecordingCountdown /> : modeSwitch}</View>
  );
}

const createStyles = ({ sizes, spacing }: Theme) =>
  StyleSheet.create({
    bar: {
      alignSelf: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      width: BAR_WIDTH,
      minHeight: sizes.touchTarget,
      marginTop: spacing.md,
    },
  });
