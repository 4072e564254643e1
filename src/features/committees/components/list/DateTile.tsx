import moment from 'moment';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme, useThemedStyles, type Theme, type Tone } from '../../../../shared/theme';
import { AppText } from '../../../../shared/ui';

const TILE_SIZE = 48;

export function DateTile({ date, tone }: { date: string; tone: Tone }): ReactNode {
  const { tones } = useTheme();
  const styles = useThemedStyles(createStyles);
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: tones[tone].tint }]}>
      <AppText variant="badge" tone={tone} allowFontScaling={false}>
        {moment(date).format('MMM').toUpperCase()}
      </AppText>
      <AppText variant="heading" tone={tone} allowFontScaling={false} style={styles.day}>
        {moment(date).date()}
      </AppText>
    </View>
  );
}

const createStyles = ({ radius, spacing }: Theme) =>
  StyleSheet.create({
    tile: {
      width: TILE_SIZE,
      height: TILE_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.field,
    },
    day: { marginTop: -spacing.xs / 2 },
  });
