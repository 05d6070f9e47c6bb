import { randomUUID } from 'node:crypto';
import type { ActorContext } from '../../src/http/defineRoute.ts';
import type { Staff } from '../../src/modules/staff/schemas.ts';
import type { Role } from '../../src/rules/enums.ts';
import { HOUR_MS, MINUTE_MS } from '../../src/rules/operationalDay.ts';
import type { ServiceContext } from '../../src/runtime.ts';

const QUARTER_HOUR_MS = 15 * MINUTE_MS;

/** Returns the time `hourCount` hours after `now`, rounded down to a quarter of an hour. */
export function addHours(now: Date, hourCount: number): Date {
  const timeMs = now.getTime() + hourCount * HOUR_MS;
  return new Date(timeMs - (timeMs % QUARTER_HOUR_MS));
}

/** The test accounts come first in `seededStaff`. */
export function getTestAccount(seededStaff: Staff[], role: Role): Staff {
  const account = seededStaff.find((member) => member.role === role);
  if (!account) throw new Error(`dev/accounts.json has no account: role=${role}`);
  return account;
}

/** Builds the context of a request that `member` sent `hoursAgo` hours before `context.now`. */
export function buildActorContext(
  context: ServiceContext,
  member: Staff,
  hoursAgo: number,
): ActorContext {
  return {
    ...context,
    now: new Date(context.now.getTime() - hoursAgo * HOUR_MS),
    actor: { ...member, sessionId: randomUUID() },
    idempotencyKey: undefined,
  };
}
