import { screen } from '@testing-library/react-native';
import { launchApp, pressControl, server, signInAs } from './support/app';
import { createConnectedDevice } from './support/connectedDevice';

test('an account without a membership sees the not-authorized message and no tabs', async () => {
  await launchApp(createConnectedDevice(server, 'no-membership'));

  await pressControl('button', 'Sign in with your organization');

  expect(await screen.findByText('Your account is not authorized for this organization.')).toBeOnTheScreen();
  expect(screen.queryAllByRole('tab')).toEqual([]);
});

test('an existing session opens offline after a restart', async () => {
  const services = await signInAs('agent');
  await screen.unmountAsync();
  services.networkMonitor.setOnline(false);

  await launchApp(services);

  expect(await screen.findByRole('tab', { name: 'Today' })).toBeOnTheScreen();
});
