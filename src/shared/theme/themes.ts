import { COLORS, TONES, type Colors, type ColorScheme, type Tone, type ToneColors } from './colors';
import { TYPOGRAPHY } from './typography';

const METRICS = {
  typography: TYPOGRAPHY,
  spacing: { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, gutter: 16 },
  radius: { card: 24, leadCard: 20, button: 16, field: 12, pill: 999 },
  sizes: { control: 52, touchTarget: 44, chip: 36, floatingButton: 60, progressBar: 6 },
  motion: { pressScale: 0.97, pressDurationMs: 100, durationMs: 250 },
};

/** Values for the `boxShadow` style. */
const SHADOWS = {
  light: {
    card: '0 10px 16px -8px rgba(15, 29, 51, 0.1)',
    floating: '0 8px 20px rgba(8, 56, 48, 0.26)',
  },
  dark: {
    card: '0 10px 16px -8px rgba(0, 0, 0, 0.35)',
    floating: '0 8px 20px rgba(0, 0, 0, 0.5)',
  },
};

export type Theme = typeof METRICS & {
  colorScheme: ColorScheme;
  colors: Colors;
  tones: Record<Tone, ToneColors>;
  shadows: typeof SHADOWS.light;
};

function buildTheme(colorScheme: ColorScheme): Theme {
  return {
    ...METRICS,
    colorScheme,
    colors: COLORS[colorScheme],
    tones: TONES[colorScheme],
    shadows: SHADOWS[colorScheme],
  };
}

export const THEMES: Record<ColorScheme, Theme> = { light: buildTheme('light'), dark: buildTheme('dark') };
