import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { COLORS } from '../../src/shared/theme/colors';

const PROJECT_ROOT = path.resolve(__dirname, '../..');
const BARCODE_SCANNER_PROPERTY = 'expo.camera.barcode-scanner-enabled';

const EXPECTED_USAGE_KEYS = [
  'NSCameraUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

interface XmlElement {
  $: Record<string, string>;
}

function runJsonCommand(modulePath: string, args: string[]) {
  const output = execFileSync(process.execPath, [require.resolve(modulePath), ...args, '--json'], {
    cwd: PROJECT_ROOT,
    encoding: 'utf8',
  });
  return JSON.parse(output);
}

const config = runJsonCommand('expo/bin/cli', ['config', '--type', 'introspect']);
const autolinking = runJsonCommand('expo/bin/autolinking', ['resolve', '--platform', 'android']);
const { android, ios } = config._internal.modResults;
const { manifest } = android.manifest;
const [application] = manifest.application;

function readModulePermissions(sourceDirectory: string): string[] {
  const manifestPath = path.join(sourceDirectory, 'src/main/AndroidManifest.xml');
  const xml = fs.existsSync(manifestPath) ? fs.readFileSync(manifestPath, 'utf8') : '';
  return [...xml.matchAll(/<uses-permission[^>]+android:name="([^"]+)"/g)].map((match) => match[1]);
}

/** Merges the app's manifest with those of the Expo modules, as Gradle does. */
function listAndroidPermissions(): string[] {
  const projects = autolinking.modules.flatMap((module: { projects: unknown[] }) => module.projects);
  const permissions = new Set<string>(
    projects.flatMap(({ sourceDir }: { sourceDir: string }) => readModulePermissions(sourceDir)),
  );
  for (const { $: attributes } of manifest['uses-permission'] as XmlElement[]) {
    if (attributes['tools:node'] === 'remove') {
      permissions.delete(attributes['android:name']);
    } else {
      permissions.add(attributes['android:name']);
    }
  }
  return [...permissions].map((permission) => permission.replace('android.permission.', '')).sort();
}

describe('Android', () => {
  test('is named Alçada', () => {
    expect(android.strings.resources.string).toContainEqual({ $: { name: 'app_name' }, _: 'Alçada' });
  });

  test('registers the scheme of the sign-in redirect', () => {
    const intentFilters: { data?: XmlElement[] }[] = application.activity[0]['intent-filter'];

    expect(intentFilters.flatMap(({ data }) => data ?? [])).toContainEqual({
      $: { 'android:scheme': 'alcada' },
    });
  });

  test('declares only the permissions in use', () => {
    expect(listAndroidPermissions()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'CAMERA',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_MICROPHONE',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'RECORD_AUDIO',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
    ]);
  });

  test('disables cleartext traffic', () => {
    expect(application.$['android:usesCleartextTraffic']).toBe('false');
  });

  test('applies the network security configuration', () => {
    expect(application.$['android:networkSecurityConfig']).toBe('@xml/network_security_config');
  });

  test('disables backups', () => {
    expect(application.$['android:allowBackup']).toBe('false');
  });

  test('declares a foreground service only for recording', () => {
    const services: XmlElement[] = application.service;

    expect(services.map((service) => service.$['android:foregroundServiceType'])).toEqual(['microphone']);
  });

  test('compiles the camera without the barcode scanner', () => {
    expect(autolinking.configuration.buildFromSource).toContain('expo-camera');
    expect(android.gradleProperties).toContainEqual({
      type: 'property',
      key: BARCODE_SCANNER_PROPERTY,
      value: 'false',
    });
  });

  test.each([
    ['light', android.colors],
    ['dark', android.colorsNight],
  ] as const)('draws the splash screen on the %s theme background', (colorScheme, { resources }) => {
    expect(resources.color).toContainEqual({
      $: { name: 'splashscreen_background' },
      _: COLORS[colorScheme].background,
    });
  });
});

describe('iOS', () => {
  test('is named Alçada', () => {
    expect(ios.infoPlist).toMatchObject({ CFBundleDisplayName: 'Alçada', CFBundleName: 'Alçada' });
  });

  test('registers the scheme of the sign-in redirect', () => {
    expect(ios.infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('alcada');
  });

  test('declares only the permissions in use', () => {
    const usageKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));

    // expo-dev-client adds the local network key, and its build phase removes it from a release.
    expect(new Set(usageKeys)).toEqual(new Set([...EXPECTED_USAGE_KEYS, 'NSLocalNetworkUsageDescription']));
  });

  test.each(EXPECTED_USAGE_KEYS)('replaces the library default of %s', (key) => {
    expect(ios.infoPlist[key]).toMatch(/^Alçada /);
  });

  test.each(['en', 'pt-BR'])('explains each permission in %s', (language) => {
    const strings = JSON.parse(fs.readFileSync(path.join(PROJECT_ROOT, config.locales[language]), 'utf8'));

    expect(Object.keys(strings.ios)).toEqual(EXPECTED_USAGE_KEYS);
  });

  test('disables cleartext traffic outside the local network', () => {
    expect(ios.infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    });
  });

  test('runs in the background only for audio', () => {
    expect(ios.infoPlist.UIBackgroundModes).toEqual(['audio']);
  });

  test('requires no entitlement', () => {
    expect(ios.entitlements).toEqual({});
  });

  test('links the camera without the barcode scanner', () => {
    expect(ios.podfileProperties[BARCODE_SCANNER_PROPERTY]).toBe('false');
  });
});
