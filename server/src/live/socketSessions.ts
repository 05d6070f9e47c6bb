import type { DefaultEventsMap, Server } from 'socket.io';
import { matchAny } from '../db/conditions.ts';
import { sessions } from '../db/schema/index.ts';
import { authenticateToken, type Actor } from '../modules/auth/sessions.ts';
import type { LiveSocketEvents } from '../rules/liveMessages.ts';
import type { Runtime } from '../runtime.ts';

export type SocketServer = Server<
  DefaultEventsMap,
  LiveSocketEvents,
  DefaultEventsMap,
  { actor: Actor }
>;

export const getStaffRoom = (staffId: string): string => `staff:${staffId}`;
export const getSessionRoom = (sessionId: string): string => `session:${sessionId}`;

/** Admits only sockets whose handshake holds a valid token, and puts each in its two rooms. */
export function requireSocketSession(runtime: Runtime, io: SocketServer): void {
  io.use((socket, next) => {
    const token: unknown = socket.handshake.auth.token;
    if (typeof token !== 'string') return next(new Error('UNAUTHENTICATED'));
    authenticateToken(runtime.db, token, runtime.getNow()).then(
      (actor) => {
        if (!actor) return next(new Error('UNAUTHENTICATED'));
        if (actor.mustChangePassword) return next(new Error('PASSWORD_CHANGE_REQUIRED'));
        socket.data.actor = actor;
        next();
      },
      (error: unknown) => {
        runtime.logger.warn({ err: error }, 'Socket authentication failed');
        // A client retries after a closed transport, but not after a refusal.
        socket.conn.close();
      },
    );
  });
  io.on('connection', (socket) => {
    const { id, sessionId } = socket.data.actor;
    void socket.join([getStaffRoom(id), getSessionRoom(sessionId)]);
  });
}

/** Closes this instance's sockets whose revocation it missed, as it can during a database outage. */
export async function disconnectRevokedSockets({ db }: Runtime, io: SocketServer): Promise<void> {
  const sockets = await io.local.fetchSockets();
  if (sockets.length === 0) return;
  const sessionIds = sockets.map((socket) => socket.data.actor.sessionId);
  const validSessions = await db
    .select({ id: sessions.id })
    .from(sessions)
    .where(matchAny(sessions.id, sessionIds));
  const validIds = new Set(validSessions.map((session) => session.id));
  for (const socket of sockets) {
    if (!validIds.has(socket.data.actor.sessionId)) socket.disconnect(true);
  }
}
