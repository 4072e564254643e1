import { StatusBar } from 'expo-status-bar';
import { useLayoutEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { useDeviceServices } from '../shared/device';
import { applyLanguage, resolveLanguage } from '../shared/i18n';
import { ThemeProvider } from '../shared/theme';
import type { Preferences } from '../store';

interface PreferencesProviderProps extends Pick<Preferences, 'language' | 'appearance'> {
  children: ReactNode;
}

export function PreferencesProvider({ language, appearance, children }: PreferencesProviderProps): ReactNode {
  const { system } = useDeviceServices();
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = appearance === 'system' ? systemColorScheme : appearance;

  useLayoutEffect(() => {
    applyLanguage(language === 'system' ? resolveLanguage(system.getLanguageTag()) : language);
  }, [language, system]);

  useLayoutEffect(() => system.setAppearance(appearance), [appearance, system]);

  return (
    <ThemeProvider colorScheme={colorScheme}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ThemeProvider>
  );
}
