import { configure, fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import { App } from '../../../src/app/App';
import type { FakeDeviceServices } from '../../support/device';
import { createConnectedDevice } from './connectedDevice';
import { server } from './server';

configure({ asyncUtilTimeout: 30_000 });

// A real server answers at any moment, so its updates cannot all happen inside `act`.
beforeEach(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});

export { server };

/** Starts the app as the user would, on a device that may hold the data of an earlier run. */
export async function launchApp(services: FakeDeviceServices): Promise<void> {
  // `App` keeps one store for each `services` object, so a copy simulates a new process.
  await renderAsync(<App services={{ ...services }} serverUrl={server.url} />);
}

export async function pressControl(
  role: 'button' | 'tab' | 'radio' | 'checkbox',
  name: string | RegExp,
): Promise<void> {
  await fireEventAsync.press(await screen.findByRole(role, { name }));
}

/** Launches the app on a new device and waits for the tabs. */
export async function signInAs(username: string): Promise<FakeDeviceServices> {
  const services = createConnectedDevice(server, username);
  await launchApp(services);
  await pressControl('button', 'Sign in with your organization');
  await screen.findByRole('tab', { name: 'Today' });
  return services;
}
