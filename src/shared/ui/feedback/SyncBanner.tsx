import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { useTheme, useThemedStyles, type Theme, type Tone } from '../../theme';
import { AppText } from '../primitives/AppText';
import { Icon, type IconName } from '../primitives/Icon';

const BANNER_HEIGHT = 32;

interface SyncBannerProps {
  message: string;
  tone: Tone;
  icon: IconName;
  onPress(): void;
}

export function SyncBanner({ message, tone, icon, onPress }: SyncBannerProps): ReactNode {
  const { sizes, tones } = useTheme();
  const styles = useThemedStyles(createStyles);
  return (
    <Pressable
      role="button"
      hitSlop={(sizes.touchTarget - BANNER_HEIGHT) / 2}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.banner,
        { backgroundColor: tones[tone].tint },
        pressed && styles.pressed,
      ]}
    >
      <Icon name={icon} size={14} tone={tone} />
      <AppText aria-live="polite" variant="badge" tone={tone} style={styles.message}>
        {message}
      </AppText>
      <Icon name="chevron-right" size={14} tone={tone} />
    </Pressable>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    banner: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      minHeight: BANNER_HEIGHT,
      paddingHorizontal: spacing.gutter,
      paddingVertical: spacing.xs,
    },
    pressed: { opacity: 0.7 },
    message: { flexShrink: 1 },
  });
