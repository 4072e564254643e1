import { act, fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import { createFakeDeviceServices } from '../../../tests/support/device';
import { FAKE_SERVER_URL } from '../../../tests/support/FakeServer';
import { renderScreen } from '../../../tests/support/renderScreen';
import { preferencesChanged } from '../../store';
import { App } from '../App';

test('refuses a server URL without the https scheme', async () => {
  await renderAsync(<App services={createFakeDeviceServices()} serverUrl="http://alcada.example.com" />);

  expect(await screen.findByText(/secure \(HTTPS\) server address/)).toBeOnTheScreen();
});

test('starts on retry after a failed storage read', async () => {
  const services = createFakeDeviceServices();
  services.keyValueStore.failsReads = true;
  await renderAsync(<App services={services} serverUrl={FAKE_SERVER_URL} />);
  services.keyValueStore.failsReads = false;

  await fireEventAsync.press(await screen.findByRole('button', { name: 'Try again' }));

  expect(await screen.findByRole('button', { name: 'Sign in with your organization' })).toBeOnTheScreen();
});

test('a remount in the same process does not load a second store', async () => {
  const services = createFakeDeviceServices();
  const readRows = jest.spyOn(services.recordStore, 'readRows');
  await renderAsync(<App services={services} serverUrl={FAKE_SERVER_URL} />);
  await screen.unmountAsync();

  await renderAsync(<App services={services} serverUrl={FAKE_SERVER_URL} />);

  expect(readRows).toHaveBeenCalledTimes(1);
});

test('keeps the splash screen during a slow storage read', async () => {
  const services = createFakeDeviceServices();
  services.keyValueStore.pauseReads();

  await renderAsync(<App services={services} serverUrl={FAKE_SERVER_URL} />);

  expect(services.system.isSplashScreenVisible).toBe(true);
});

test("uses the phone's language by default", async () => {
  const services = createFakeDeviceServices();
  services.system.languageTag = 'pt-BR';

  await renderAsync(<App services={services} serverUrl={FAKE_SERVER_URL} />);

  expect(await screen.findByRole('button', { name: 'Entrar com sua organização' })).toBeOnTheScreen();
});

test('a language change keeps the selected tab', async () => {
  const { store } = await renderScreen('Tabs', { screen: 'Settings' });

  await act(async () => store.dispatch(preferencesChanged({ language: 'pt-BR' })));

  expect(screen.getByRole('tab', { name: 'Ajustes' })).toBeSelected();
});
