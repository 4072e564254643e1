import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { useTheme, type TextVariant, type Theme, type Tone } from '../../theme';

export type TextTone = Tone | 'default' | 'muted';

export const MAX_FONT_SCALE = 2;
// Titles are already large, and scale less so that a single word still fits on a line.
const MAX_TITLE_FONT_SCALE = 1.3;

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
  return (
    <Text
      maxFontSizeMultiplier={getMaxFontScale(variant)}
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

export function getMaxFontScale(variant: TextVariant): number {
  return variant === 'display' || variant === 'title' ? MAX_TITLE_FONT_SCALE : MAX_FONT_SCALE;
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
