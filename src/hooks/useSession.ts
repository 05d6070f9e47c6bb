import { useStore } from 'zustand';
import { hasRole } from '../../server/src/rules/roles';
import type { PasswordChange, Role, Staff } from '../api/generated/api';
import type { SessionState } from '../stores/sessionStore';
import { useAppServices } from './useAppServices';

export function useSession<TValue>(selector: (session: SessionState) => TValue): TValue {
  return useStore(useAppServices().stores.session, selector);
}

/** Null outside a sign-in, which a signed-in screen sees for one render while it is being removed. */
export function useCurrentStaff(): Staff | null {
  return useSession((session) => session.staff);
}

export function useHasRole(requiredRole: Role): boolean {
  return useSession(({ staff }) => staff !== null && hasRole(staff.role, requiredRole));
}

export function useChangePassword(): (change: PasswordChange) => Promise<void> {
  const { api, session } = useAppServices();
  return async (change) => session.updateStaff((await api.changePassword(change)).data);
}
