import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import type { TokenStore } from '../contracts/storage';

const TOKEN_KEY = 'alcada.accessToken';
const INSTALL_MARKER_KEY = 'alcada.installMarker';

// The default accessibility refuses reads while the phone is locked, as it is during a recording.
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

function deleteToken(): Promise<void> {
  return SecureStore.deleteItemAsync(TOKEN_KEY, KEYCHAIN_OPTIONS);
}

export const tokenStore: TokenStore = {
  async readToken() {
    // The iOS keychain survives an uninstall and AsyncStorage does not.
    if ((await AsyncStorage.getItem(INSTALL_MARKER_KEY)) === null) {
      await deleteToken();
      return null;
    }
    return SecureStore.getItemAsync(TOKEN_KEY, KEYCHAIN_OPTIONS);
  },

  async writeToken(token) {
    await SecureStore.setItemAsync(TOKEN_KEY, token, KEYCHAIN_OPTIONS);
    await AsyncStorage.setItem(INSTALL_MARKER_KEY, 'true');
  },

  deleteToken,
};
