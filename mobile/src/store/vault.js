import { randomUUID } from 'expo-crypto';

// Secure storage can't list its keys, so one entry lists the others.
const INDEX = 'token-keys';

/** The tokens, which live in secure storage alone. The store holds only their keys. */
export function createVault(secrets) {
  const tokens = new Map();
  const saveIndex = () => secrets.set(INDEX, [...tokens.keys()].join(' '));

  return {
    async load() {
      const keys = (await secrets.get(INDEX))?.match(/\S+/g) ?? [];
      await Promise.all(keys.map(async (key) => tokens.set(key, await secrets.get(key))));
    },

    keys: () => [...tokens.keys()],

    get: (key) => tokens.get(key),

    /** The token can be read by its `key` at once, and outlives a restart once `saved`. */
    add(token) {
      const key = `token-${randomUUID()}`;
      tokens.set(key, token);
      return { key, saved: saveIndex().then(() => secrets.set(key, token)) };
    },

    async remove(key) {
      tokens.delete(key);
      await secrets.remove(key);
      await saveIndex();
    },
  };
}
