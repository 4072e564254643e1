import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import type { NetworkMonitor } from '../contracts/network';

// isInternetReachable is not used: Android reports false on a private network that reaches the server.
function isConnected(state: NetworkState): boolean {
  return state.isConnected !== false;
}

export const networkMonitor: NetworkMonitor = {
  isOnline: async () => isConnected(await getNetworkStateAsync()),

  addListener(listener) {
    // Repeated values are reported too, since the caller may have read the opposite one from `isOnline`.
    const subscription = addNetworkStateListener((state) => listener(isConnected(state)));
    return () => subscription.remove();
  },
};
