import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Staff } from '../api/generated/api';

export interface SessionState {
  status: 'restoring' | 'signedOut' | 'locked' | 'signedIn';
  staff: Staff | null;
  /** Null until a password or a biometric prompt has released it in this launch. */
  token: string | null;
  /** True if the server, not the user, ended the last sign-in. */
  hasExpired: boolean;
}

export type SessionStore = StoreApi<SessionState>;

export function createSessionStore(): SessionStore {
  return createStore<SessionState>(() => ({
    status: 'restoring',
    staff: null,
    token: null,
    hasExpired: false,
  }));
}

/** Returns the staff member on whose behalf the app may call the API, or null. */
export function selectActiveStaff({ staff, token }: SessionState): Staff | null {
  return token && !staff?.mustChangePassword ? staff : null;
}
