import * as Linking from 'expo-linking';
import * as SplashScreen from 'expo-splash-screen';
import { Appearance, AppState } from 'react-native';
import { createSystemService } from '../systemService';

jest.mock('expo-constants', () => ({ expoConfig: { version: '2.3.4' } }));
jest.mock('expo-linking', () => ({ openURL: jest.fn() }));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'pt-BR' }, { languageTag: 'en' }],
}));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn() }));

const system = createSystemService();

test('keeps the splash screen visible at start', () => {
  expect(SplashScreen.preventAutoHideAsync).toHaveBeenCalled();
});

test('returns the version from the app configuration', () => {
  expect(system.getAppVersion()).toBe('2.3.4');
});

test('returns the first preferred language', () => {
  expect(system.getLanguageTag()).toBe('pt-BR');
});

test('rejects when no app handles a URL', async () => {
  jest.mocked(Linking.openURL).mockRejectedValue(new Error('Unable to open URL'));

  await expect(system.openUrl('tel:+5511999990000')).rejects.toThrow('Unable to open URL');
});

test('does not report the inactive state as background', () => {
  const listener = jest.fn();
  system.addForegroundListener(listener);
  const emitState = jest.mocked(AppState.addEventListener).mock.lastCall?.[1];

  emitState?.('inactive');
  emitState?.('background');
  emitState?.('active');

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
] as const)('maps the appearance %s to the color scheme %s', (appearance, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  system.setAppearance(appearance);

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});
