export type { ColorScheme, Tone } from './colors';
export { ThemeProvider, useTheme } from './ThemeProvider';
export type { Theme } from './themes';
export { fontAssets, type TextVariant } from './typography';
export { useThemedStyles } from './useThemedStyles';
