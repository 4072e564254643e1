import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import type { NetworkMonitor } from '../contracts/network';

// isInternetReachable is not used: Android reports false on a private network that reaches the server.
function isConnected(state: NetworkState): boolean {
  return state.isConnected !== false;
}

export const networkMonitor: NetworkMonitor = {
  isOnline: async () => isConnected(await getNetworkStateAsync()),

  addListener(listener) {
    let wasOnline: boolean | null = null;
    const subscription = addNetworkStateListener((state) => {
      // Android also emits for each change of signal strength or bandwidth.
      if (isConnected(state) !== wasOnline) {
        wasOnline = isConnected(state);
        listener(wasOnline);
      }
    });
    return () => subscription.remove();
  },
};
