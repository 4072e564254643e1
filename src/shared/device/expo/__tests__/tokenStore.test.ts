import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import { tokenStore } from '../tokenStore';

const mockKeychain = new Map<string, string>();

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after-first-unlock-this-device-only',
  getItemAsync: async (key: string) => mockKeychain.get(key) ?? null,
  setItemAsync: jest.fn(async (key: string, value: string) => mockKeychain.set(key, value)),
  deleteItemAsync: async (key: string) => mockKeychain.delete(key),
}));

beforeEach(() => tokenStore.writeToken('token'));

test('reads the written token', async () => {
  expect(await tokenStore.readToken()).toBe('token');
});

test('reads null after the token is deleted', async () => {
  await tokenStore.deleteToken();

  expect(await tokenStore.readToken()).toBeNull();
});

test('discards a token that survived an uninstall', async () => {
  await AsyncStorage.clear();

  expect(await tokenStore.readToken()).toBeNull();
  expect(mockKeychain.size).toBe(0);
});

test('keeps the token readable while the phone is locked', () => {
  expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith(expect.any(String), 'token', {
    keychainAccessible: 'after-first-unlock-this-device-only',
  });
});

test('rejects when the keychain write fails', async () => {
  jest.mocked(SecureStore.setItemAsync).mockRejectedValueOnce(new Error('Keystore unavailable'));

  await expect(tokenStore.writeToken('token')).rejects.toThrow('Keystore unavailable');
});
