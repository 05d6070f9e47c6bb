import { del, get, keys, set } from 'idb-keyval';
import type { KeyValueStorage } from '../../src/adapters/keyValueStorage';

/** IndexedDB, because AsyncStorage's web build uses localStorage, which is full at about 5,000 pilgrims. */
export const browserStorage: KeyValueStorage = {
  getItem: async (key) => (await get<string>(key)) ?? null,
  setItem: (key, value) => set(key, value),
  removeItem: (key) => del(key),
  getAllKeys: () => keys<string>(),
};
