import AsyncStorage from '@react-native-async-storage/async-storage';

/** Each write is atomic. There is no multi-key write, because iOS cannot make one atomic. */
export interface KeyValueStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
  getAllKeys: () => Promise<readonly string[]>;
}

export const deviceKeyValueStorage: KeyValueStorage = AsyncStorage;
