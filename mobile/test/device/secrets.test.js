import * as SecureStore from 'expo-secure-store';

import { secrets } from '../../src/device/secrets';
import { createVault } from '../../src/store/vault';

// The library's own JavaScript, which checks the keys, runs over a keychain in memory.
jest.mock('expo-secure-store/build/ExpoSecureStore', () => {
  const keychain = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    setValueWithKeyAsync: async (value, key, options) => keychain.set(key, { value, options }),
    getValueWithKeyAsync: async (key) => keychain.get(key)?.value ?? null,
    deleteValueWithKeyAsync: async (key) => keychain.delete(key),
    keychain,
  };
});

const { keychain } = jest.requireMock('expo-secure-store/build/ExpoSecureStore');

test('a token outlives a restart, stays on this phone, and can be removed', async () => {
  const { key, saved } = createVault(secrets).add('a-token');
  await saved;
  expect(keychain.get(key).options.keychainAccessible).toBe(
    SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  );

  const restarted = createVault(secrets);
  await restarted.load();
  expect(restarted.get(key)).toBe('a-token');

  await restarted.remove(key);
  expect(await secrets.get(key)).toBeNull();
});
