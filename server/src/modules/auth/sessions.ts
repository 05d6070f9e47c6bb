import { hash, randomBytes } from 'node:crypto';
import { and, eq, lt, ne, sql, type SQL } from 'drizzle-orm';
import { definePreparedQuery, type Database } from '../../db/database.ts';
import { sessions, staff } from '../../db/schema/index.ts';
import type { Role } from '../../rules/enums.ts';
import { DAY_MS, HOUR_MS } from '../../rules/operationalDay.ts';
import type { ServiceContext } from '../../runtime.ts';

const TOKEN_BYTE_COUNT = 32;
const SESSION_IDLE_TIMEOUT_MS = 14 * DAY_MS;
/** `lastUsedAt` is written at most this often, so that most requests write nothing. */
const LAST_USED_RESOLUTION_MS = HOUR_MS;

/** The signed-in staff member of a request. */
export interface Actor {
  id: string;
  name: string;
  role: Role;
  teamId: string | null;
  mustChangePassword: boolean;
  sessionId: string;
}

function hashToken(token: string): string {
  return hash('sha256', token, 'base64url');
}

const prepareActorQuery = definePreparedQuery((db) =>
  db
    .select({
      id: staff.id,
      name: staff.name,
      role: staff.role,
      teamId: staff.teamId,
      mustChangePassword: staff.mustChangePassword,
      sessionId: sessions.id,
      lastUsedAt: sessions.lastUsedAt,
    })
    .from(sessions)
    .innerJoin(staff, eq(staff.id, sessions.staffId))
    .where(and(eq(sessions.tokenHash, sql.placeholder('tokenHash')), eq(staff.active, true)))
    .prepare('select_actor'),
);

export async function authenticateToken(
  db: Database,
  token: string,
  now: Date,
): Promise<Actor | null> {
  const [row] = await prepareActorQuery(db).execute({ tokenHash: hashToken(token) });
  if (!row) return null;
  const { lastUsedAt, ...actor } = row;
  const idleMs = now.getTime() - lastUsedAt.getTime();
  if (idleMs > SESSION_IDLE_TIMEOUT_MS) return null;
  if (idleMs > LAST_USED_RESOLUTION_MS) {
    await db.update(sessions).set({ lastUsedAt: now }).where(eq(sessions.id, actor.sessionId));
  }
  return actor;
}

/** Returns the new session's token; only its hash is stored. */
export async function createSession(db: Database, staffId: string, now: Date): Promise<string> {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  await db.insert(sessions).values({ tokenHash: hashToken(token), staffId, lastUsedAt: now });
  return token;
}

async function revokeSessionsWhere(
  { db, publishEvent }: ServiceContext,
  filter: SQL | undefined,
): Promise<void> {
  const revokedSessions = await db.delete(sessions).where(filter).returning({ id: sessions.id });
  if (revokedSessions.length === 0) return;
  publishEvent({ type: 'sessionsRevoked', sessionIds: revokedSessions.map(({ id }) => id) });
}

export function revokeSession(context: ServiceContext, sessionId: string): Promise<void> {
  return revokeSessionsWhere(context, eq(sessions.id, sessionId));
}

export function revokeStaffSessions(
  context: ServiceContext,
  staffId: string,
  retainedSessionId?: string,
): Promise<void> {
  const excludeRetained = retainedSessionId ? ne(sessions.id, retainedSessionId) : undefined;
  return revokeSessionsWhere(context, and(eq(sessions.staffId, staffId), excludeRetained));
}

export function revokeExpiredSessions(context: ServiceContext): Promise<void> {
  const expiryThreshold = new Date(context.now.getTime() - SESSION_IDLE_TIMEOUT_MS);
  return revokeSessionsWhere(context, lt(sessions.lastUsedAt, expiryThreshold));
}
