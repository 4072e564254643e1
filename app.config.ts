import type { ExpoConfig } from 'expo/config';
import englishStrings from './assets/locales/en.json';
import packageJson from './package.json';

const APP_NAME = 'Alçada';
const APPLICATION_ID = 'app.alcada.mobile';
const BRAND_COLOR = '#0B6E58';
const BACKGROUND_COLORS = { light: '#F3F6FA', dark: '#0A1220' };

const config: ExpoConfig = {
  name: APP_NAME,
  slug: 'alcada',
  scheme: 'alcada',
  version: packageJson.version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: BRAND_COLOR,
  icon: './assets/icon.png',
  locales: { en: './assets/locales/en.json', 'pt-BR': './assets/locales/pt-BR.json' },

  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: '1',
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      ...englishStrings.ios,
      // The default is the Xcode target name, from which Expo drops the ç.
      CFBundleName: APP_NAME,
      // A development build loads its JavaScript from Metro over the local network.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },

  android: {
    package: APPLICATION_ID,
    versionCode: 1,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    // Without it, Android 12 and later may delay a task reminder.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    // Libraries declare these for features that the app does not use.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'com.google.android.c2dm.permission.RECEIVE',
      'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
    ],
  },

  plugins: [
    // Plugins edit native files in reverse order, so this one must precede expo-notifications.
    './plugins/withoutPushEntitlement',
    './plugins/withIosBackupExclusion',
    './plugins/withNetworkSecurityConfig',
    ['expo-audio', { enableBackgroundRecording: true, enableBackgroundPlayback: false }],
    ['expo-build-properties', { android: { usesCleartextTraffic: false } }],
    // The precompiled Android module always links ML Kit, so package.json lists it in buildFromSource.
    ['expo-camera', { barcodeScannerEnabled: false }],
    ['expo-localization', { supportedLocales: ['en', 'pt-BR'] }],
    [
      'expo-location',
      {
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 160,
        backgroundColor: BACKGROUND_COLORS.light,
        dark: { image: './assets/splash-dark.png', backgroundColor: BACKGROUND_COLORS.dark },
      },
    ],
  ],
};

export default config;
