import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { networkMonitor } from '../networkMonitor';

const mockSubscription = { remove: jest.fn() };

jest.mock('expo-network', () => ({
  getNetworkStateAsync: jest.fn(),
  addNetworkStateListener: jest.fn(() => mockSubscription),
}));

test.each([
  [{ isConnected: true, isInternetReachable: false }, true],
  [{ isConnected: false }, false],
  [{}, true],
])('maps the state %j to online: %s', async (state, expectedIsOnline) => {
  jest.mocked(getNetworkStateAsync).mockResolvedValue(state);

  expect(await networkMonitor.isOnline()).toBe(expectedIsOnline);
});

test('reports each event, repeated values included', () => {
  const listener = jest.fn();
  networkMonitor.addListener(listener);
  const emitState = jest.mocked(addNetworkStateListener).mock.lastCall?.[0];

  [true, true, false, true].forEach((isConnected) => emitState?.({ isConnected }));

  expect(listener.mock.calls).toEqual([[true], [true], [false], [true]]);
});

test('removes its subscription on unsubscribe', () => {
  const unsubscribe = networkMonitor.addListener(jest.fn());

  unsubscribe();

  expect(mockSubscription.remove).toHaveBeenCalled();
});
