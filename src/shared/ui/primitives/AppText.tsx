import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { useTheme, type TextVariant, type Theme, type Tone } from '../../theme';
import { useMaxFontScale } from './fontScale';

export type TextTone = Tone | 'default' | 'muted';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  tone?: TextTone;
  /** Gives every digit the same width, for columns of figures and running timers. */
  isTabular?: boolean;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  tone = 'default',
  isTabular,
  isCentered,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const theme = useTheme();
  const maxFontScale = useMaxFontScale(variant);
  return (
    <Text
      maxFontSizeMultiplier={maxFontScale}
      {...textProps}
      style={[
        theme.typography[variant],
        { color: getTextColor(theme, tone) },
        isTabular && styles.tabular,
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

export function getTextColor({ colors, tones }: Theme, tone: TextTone): string {
  if (tone === 'default') return colors.text;
  if (tone === 'muted') return colors.textMuted;
  return tones[tone].color;
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
});
