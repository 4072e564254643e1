import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useThemedStyles, type Theme } from '../../../../shared/theme';
import { useRecorderState } from '../../hooks/useMeetingRecorder';

const BAR_WIDTH = 3;
const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 28;

export function LevelMeter(): ReactNode {
  const { t } = useTranslation('recording');
  const styles = useThemedStyles(createStyles);
  const levels = useRecorderState((state) => state.levels);
  return (
    <View accessible role="img" aria-label={t('level')} style={styles.meter}>
      {levels.map((level, index) => (
        <View
          key={index}
          style={[styles.bar, { height: Math.max(MIN_BAR_HEIGHT, level * MAX_BAR_HEIGHT) }]}
        />
      ))}
    </View>
  );
}

const createStyles = ({ radius, tones }: Theme) =>
  StyleSheet.create({
    // The meter takes only the width that the text leaves, and clips its oldest bars.
    meter: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'flex-end',
      gap: BAR_WIDTH,
      height: MAX_BAR_HEIGHT,
      overflow: 'hidden',
    },
    bar: { width: BAR_WIDTH, borderRadius: radius.pill, backgroundColor: tones.negative.color },
  });
