import type { z } from 'zod';
import type { DeviceServices } from '../adapters/deviceServices';

const ENCRYPTION_KEY_NAME = 'wufud.storageKey';
/** Starts every stored value. A new format needs a new version and a migration from this one. */
const FORMAT_PREFIX = 'v1:';

/** Versioned, encrypted JSON records. Only single-record writes are atomic. */
export interface RecordStore {
  /** Resolves to null for a record that is missing, corrupt or does not match `schema`. */
  readRecord: <TRecord>(key: string, schema: z.ZodType<TRecord>) => Promise<TRecord | null>;
  writeRecord: (key: string, record: unknown) => Promise<void>;
  deleteRecord: (key: string) => Promise<void>;
  listKeys: (keyPrefix: string) => Promise<string[]>;
}

export function createRecordStore({
  keyValueStorage,
  secureStorage,
  cipher,
}: DeviceServices): RecordStore {
  let encryptionKeyPromise: Promise<string> | null = null;

  // A failed read must reject: generating a key instead would make every queued op unreadable.
  async function loadOrCreateKey(): Promise<string> {
    const storedKey = await secureStorage.getItem(ENCRYPTION_KEY_NAME);
    if (storedKey) return storedKey;
    const newKey = await cipher.generateKey();
    await secureStorage.setItem(ENCRYPTION_KEY_NAME, newKey);
    return newKey;
  }

  function getEncryptionKey(): Promise<string> {
    encryptionKeyPromise ??= loadOrCreateKey().catch((error: unknown) => {
      encryptionKeyPromise = null;
      throw error;
    });
    return encryptionKeyPromise;
  }

  return {
    async readRecord(key, schema) {
      try {
        const storedValue = await keyValueStorage.getItem(key);
        if (!storedValue?.startsWith(FORMAT_PREFIX)) return null;
        const json = await cipher.decryptText(
          await getEncryptionKey(),
          storedValue.slice(FORMAT_PREFIX.length),
        );
        return schema.parse(JSON.parse(json));
      } catch {
        return null;
      }
    },
    async writeRecord(key, record) {
      const ciphertext = await cipher.encryptText(await getEncryptionKey(), JSON.stringify(record));
      await keyValueStorage.setItem(key, FORMAT_PREFIX + ciphertext);
    },
    deleteRecord: (key) => keyValueStorage.removeItem(key),
    async listKeys(keyPrefix) {
      return (await keyValueStorage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
    },
  };
}
