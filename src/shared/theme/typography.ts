// The package roots of these fonts would bundle every weight and every icon set.
import Feather from '@expo/vector-icons/Feather';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import type { TextStyle } from 'react-native';

export const fontAssets = { Inter_400Regular, Inter_600SemiBold, Inter_700Bold, ...Feather.font };

// Each weight is its own family, because Android ignores `fontWeight` for fonts loaded at run time.
const REGULAR = 'Inter_400Regular';
const SEMIBOLD = 'Inter_600SemiBold';
const BOLD = 'Inter_700Bold';

export const TYPOGRAPHY = {
  display: { fontFamily: BOLD, fontSize: 40, lineHeight: 48, letterSpacing: -1 },
  title: { fontFamily: BOLD, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  heading: { fontFamily: BOLD, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  bodyLarge: { fontFamily: REGULAR, fontSize: 18, lineHeight: 26 },
  body: { fontFamily: REGULAR, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: SEMIBOLD, fontSize: 15, lineHeight: 22 },
  secondary: { fontFamily: REGULAR, fontSize: 13, lineHeight: 18 },
  secondaryStrong: { fontFamily: SEMIBOLD, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: REGULAR, fontSize: 12, lineHeight: 16 },
  badge: { fontFamily: SEMIBOLD, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;
