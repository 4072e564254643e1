import { Appearance } from 'react-native';
import type { ColorScheme } from '../../../src/shared/theme';

/** The CSS `color-scheme` themes the browser's scroll bars and inputs, as a phone themes its own controls. */
export function setAppearance(appearance: ColorScheme | 'system'): void {
  document.documentElement.style.colorScheme = appearance === 'system' ? 'light dark' : appearance;
}

export function getColorScheme(): ColorScheme {
  const { colorScheme } = document.documentElement.style;
  if (colorScheme === 'light' || colorScheme === 'dark') {
    return colorScheme;
  }
  return Appearance.getColorScheme() === 'dark' ? 'dark' : 'light';
}
