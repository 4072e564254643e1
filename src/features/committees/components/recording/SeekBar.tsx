import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { clamp } from 'react-native-reanimated';
import { formatElapsedTime } from '../../../../shared/lib';
import { useThemedStyles, type Theme } from '../../../../shared/theme';
import { AppText } from '../../../../shared/ui';

export const SEEK_STEP_SEC = 15;
const THUMB_DIAMETER = 16;

interface SeekBarProps {
  positionSec: number;
  durationSec: number;
  onSeek(positionSec: number): void;
}

export function SeekBar({ positionSec, durationSec, onSeek }: SeekBarProps): ReactNode {
  const { t } = useTranslation('recording');
  const styles = useThemedStyles(createStyles);
  const [trackWidth, setTrackWidth] = useState(1);
  const [dragPositionSec, setDragPositionSec] = useState<number | null>(null);
  const visiblePositionSec = dragPositionSec ?? positionSec;
  const percent = durationSec > 0 ? Math.min(100, (visiblePositionSec / durationSec) * 100) : 0;
  const position = formatElapsedTime(visiblePositionSec);
  const duration = formatElapsedTime(durationSec);

  const getTouchPositionSec = (event: GestureResponderEvent) =>
    clamp(event.nativeEvent.locationX / trackWidth, 0, 1) * durationSec;
  const updateDrag = (event: GestureResponderEvent) => setDragPositionSec(getTouchPositionSec(event));

  function finishDrag(event: GestureResponderEvent): void {
    setDragPositionSec(null);
    onSeek(getTouchPositionSec(event));
  }

  return (
    <View style={styles.row}>
      <AppText aria-hidden variant="caption" tone="muted" isTabular>
        {position}
      </AppText>
      <View
        accessible
        role="slider"
        aria-label={t('player.position')}
        aria-valuemin={0}
        aria-valuemax={Math.ceil(durationSec)}
        aria-valuenow={Math.floor(visiblePositionSec)}
        aria-valuetext={t('player.positionValue', { position, duration })}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          onSeek(positionSec + (nativeEvent.actionName === 'increment' ? SEEK_STEP_SEC : -SEEK_STEP_SEC))
        }
        onLayout={({ nativeEvent }) => setTrackWidth(nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderGrant={updateDrag}
        onResponderMove={updateDrag}
        onResponderRelease={finishDrag}
        onResponderTerminate={() => setDragPositionSec(null)}
        style={styles.touchArea}
      >
        <View style={styles.track}>
          <View style={[styles.fill, { width: `${percent}%` }]} />
          <View style={styles.thumb} />
        </View>
      </View>
      <AppText aria-hidden variant="caption" tone="muted" isTabular>
        {duration}
      </AppText>
    </View>
  );
}

const createStyles = ({ colors, radius, sizes, spacing, tones }: Theme) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
    touchArea: { flex: 1, justifyContent: 'center', height: sizes.touchTarget },
    // `locationX` is relative to the touched view, so the track must leave touches to its parent.
    track: {
      pointerEvents: 'none',
      flexDirection: 'row',
      alignItems: 'center',
      height: sizes.progressBar,
      borderRadius: radius.pill,
      backgroundColor: colors.divider,
    },
    fill: { height: sizes.progressBar, borderRadius: radius.pill, backgroundColor: tones.brand.color },
    thumb: {
      width: THUMB_DIAMETER,
      height: THUMB_DIAMETER,
      marginLeft: -THUMB_DIAMETER / 2,
      borderRadius: radius.pill,
      backgroundColor: tones.brand.color,
    },
  });
