import { ROLES, type Role } from './enums.ts';

/** `ROLES` is in ascending order: each role includes the permissions of those before it. */
export function hasRole(role: Role, requiredRole: Role): boolean {
  return ROLES.indexOf(role) >= ROLES.indexOf(requiredRole);
}
