import { Mutex } from 'async-mutex';
import { shallow } from 'zustand/vanilla/shallow';
import type { LoginInput, Staff } from '../../api/generated/api';
import { createSessionStorage, type StoredSession } from '../../persistence/sessionStorage';
import type { ServiceDependencies } from '../serviceDependencies';

export interface SessionService {
  restoreSession: () => Promise<void>;
  signIn: (credentials: LoginInput) => Promise<void>;
  signOut: () => Promise<void>;
  /** Ends a sign-in whose token the server no longer accepts. */
  expireSession: () => Promise<void>;
  lockSession: () => void;
  /** Releases the stored token. Call only after a successful biometric prompt. */
  unlockSession: () => void;
  /** Stores a newer copy of the signed-in staff member's record. */
  updateStaff: (staff: Staff) => Promise<void>;
}

/** `clearSessionData` drops everything downloaded under a sign-in; the queue is not part of it. */
export function createSessionService(
  { api, device, records, stores }: ServiceDependencies,
  clearSessionData: () => Promise<void>,
): SessionService {
  const storage = createSessionStorage(records, device.secureStorage);
  const mutex = new Mutex();
  let currentSession: StoredSession | null = null;

  function usesBiometricUnlock(staff: Staff): boolean {
    return stores.preferences.getState().biometricUnlockByStaffId[staff.id] === true;
  }

  function unlockSession(): void {
    if (currentSession)
      stores.session.setState({ ...currentSession, status: 'signedIn', hasExpired: false });
  }

  /** Best effort: offline, the deleted token expires on the server by itself. */
  function revokeToken(token: string): void {
    api.logOut({ headers: { Authorization: `Bearer ${token}` } }).catch(() => undefined);
  }

  async function endSession(hasExpired: boolean): Promise<void> {
    currentSession = null;
    stores.session.setState({ status: 'signedOut', staff: null, token: null, hasExpired });
    // A failed purge is repeated by the next launch and the next sign-in.
    await Promise.allSettled([storage.deleteSession(), clearSessionData()]);
  }

  async function restoreSession(): Promise<void> {
    currentSession = await storage.readSession();
    if (!currentSession) {
      await clearSessionData();
      stores.session.setState({ status: 'signedOut' });
    } else if (usesBiometricUnlock(currentSession.staff)) {
      stores.session.setState({ status: 'locked', staff: currentSession.staff });
    } else {
      unlockSession();
    }
  }

  async function signIn(credentials: LoginInput): Promise<void> {
    const { token, staff } = (await api.logIn(credentials)).data;
    const replacedSession = currentSession;
    if (replacedSession?.staff.id !== staff.id) await endSession(false);
    await storage.writeSession({ token, staff });
    currentSession = { token, staff };
    unlockSession();
    if (replacedSession) revokeToken(replacedSession.token);
  }

  async function signOut(): Promise<void> {
    const endedSession = currentSession;
    await endSession(false);
    if (endedSession) revokeToken(endedSession.token);
  }

  return {
    unlockSession,
    restoreSession: () => mutex.runExclusive(restoreSession),
    signIn: (credentials) => mutex.runExclusive(() => signIn(credentials)),
    signOut: () => mutex.runExclusive(signOut),
    expireSession() {
      const expiredSession = currentSession;
      return mutex.runExclusive(() =>
        currentSession?.token === expiredSession?.token ? endSession(true) : undefined,
      );
    },
    lockSession() {
      if (currentSession && usesBiometricUnlock(currentSession.staff))
        stores.session.setState({ status: 'locked' });
    },
    async updateStaff(staff) {
      if (currentSession?.staff.id !== staff.id || shallow(currentSession.staff, staff)) return;
      currentSession = { ...currentSession, staff };
      stores.session.setState({ staff });
      await storage.writeStaff(currentSession);
    },
  };
}
