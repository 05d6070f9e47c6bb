import { z } from 'zod';
import type { SecureStorage } from '../adapters/secureStorage';
import type { Staff } from '../api/generated/api';
import type { RecordStore } from './recordStore';

const TOKEN_KEY_NAME = 'wufud.token';
const SESSION_KEY = 'session';
const TOKEN_SUFFIX_LENGTH = 8;

export interface StoredSession {
  token: string;
  staff: Staff;
}

export interface SessionStorage {
  readSession: () => Promise<StoredSession | null>;
  writeSession: (session: StoredSession) => Promise<void>;
  /** Replaces the staff record and leaves the stored token alone. */
  writeStaff: (session: StoredSession) => Promise<void>;
  /** Never rejects: either of its two deletions is enough to end the session. */
  deleteSession: () => Promise<void>;
}

const sessionRecordSchema = z.object({ staff: z.custom<Staff>(), tokenSuffix: z.string() });

/**
 * The token is valid only beside the staff record that holds its suffix. That rejects a token left
 * in the iOS keychain by an earlier install, and a pair torn by a crash between the two writes.
 */
export function createSessionStorage(
  records: RecordStore,
  secureStorage: SecureStorage,
): SessionStorage {
  async function deleteSession(): Promise<void> {
    await Promise.allSettled([
      records.deleteRecord(SESSION_KEY),
      secureStorage.removeItem(TOKEN_KEY_NAME),
    ]);
  }

  function writeStaff({ token, staff }: StoredSession): Promise<void> {
    return records.writeRecord(SESSION_KEY, {
      staff,
      tokenSuffix: token.slice(-TOKEN_SUFFIX_LENGTH),
    });
  }

  return {
    deleteSession,
    writeStaff,
    async readSession() {
      const token = await secureStorage.getItem(TOKEN_KEY_NAME).catch(() => null);
      if (!token) return null;
      const record = await records.readRecord(SESSION_KEY, sessionRecordSchema);
      if (record && token.endsWith(record.tokenSuffix)) return { token, staff: record.staff };
      await deleteSession();
      return null;
    },
    async writeSession(session) {
      await secureStorage.setItem(TOKEN_KEY_NAME, session.token);
      await writeStaff(session);
    },
  };
}
