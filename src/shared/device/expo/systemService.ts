import Constants from 'expo-constants';
import * as Linking from 'expo-linking';
import { getLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { Appearance, AppState } from 'react-native';
import type { SystemService } from '../contracts/system';

/** Call it before the first render: it keeps the splash screen visible until `hideSplashScreen`. */
export function createSystemService(): SystemService {
  void SplashScreen.preventAutoHideAsync();

  return {
    getAppVersion: () => Constants.expoConfig?.version ?? '',
    getLanguageTag: () => getLocales()[0].languageTag,
    openSettings: () => Linking.openSettings(),

    async openUrl(url) {
      await Linking.openURL(url);
    },

    addForegroundListener(listener) {
      const subscription = AppState.addEventListener('change', (state) => {
        // iOS is `inactive` while the app is still visible, for example behind a permission prompt.
        if (state !== 'inactive') {
          listener(state === 'active');
        }
      });
      return () => subscription.remove();
    },

    hideSplashScreen: () => SplashScreen.hide(),
    setAppearance: (appearance) =>
      Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
  };
}
