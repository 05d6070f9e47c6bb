import type http from 'node:http';
import { createAdapter } from '@socket.io/postgres-adapter';
import { Server } from 'socket.io';
import { LIVE_SOCKET_PATH } from '../rules/liveMessages.ts';
import { MINUTE_MS } from '../rules/operationalDay.ts';
import type { Runtime } from '../runtime.ts';
import { closeAdapterPool, createAdapterPool } from './adapterPool.ts';
import { deliverEvent } from './deliverEvent.ts';
import {
  disconnectRevokedSockets,
  requireSocketSession,
  type SocketServer,
} from './socketSessions.ts';

/** A phone sends only its handshake. */
const MAX_CLIENT_MESSAGE_BYTES = 1024;
export const SESSION_CHECK_INTERVAL_MS = MINUTE_MS;

export interface LiveServer {
  /** Closes the sockets, then `httpServer` once its requests in flight have finished. */
  close: () => Promise<void>;
}

/** Serves socket.io on `httpServer`, and delivers the runtime's committed events through it. */
export function attachLiveServer(
  runtime: Runtime,
  httpServer: http.Server,
  isRequestAllowed: (request: http.IncomingMessage) => boolean,
): LiveServer {
  // A lost message is not retried: phones also poll.
  const logError = (error: unknown): void =>
    runtime.logger.warn({ err: error }, 'Live delivery failed');
  const adapterPool = createAdapterPool(runtime);
  const io: SocketServer = new Server(httpServer, {
    path: LIVE_SOCKET_PATH,
    // Without HTTP long-polling, a load balancer needs no sticky sessions.
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_CLIENT_MESSAGE_BYTES,
    allowRequest: (request, answer) => answer(null, isRequestAllowed(request)),
    adapter: createAdapter(adapterPool, { errorHandler: logError }),
  });
  requireSocketSession(runtime, io);
  runtime.liveEvents.on(
    'committed',
    (event) => void deliverEvent(runtime.db, io, event).catch(logError),
  );
  const intervalId = setInterval(
    () => void disconnectRevokedSockets(runtime, io).catch(logError),
    SESSION_CHECK_INTERVAL_MS,
  );

  return {
    async close() {
      clearInterval(intervalId);
      await io.close();
      await closeAdapterPool(adapterPool);
    },
  };
}
