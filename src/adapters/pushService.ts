import { io, type Socket } from 'socket.io-client';
import {
  LIVE_SOCKET_PATH,
  type LiveMessage,
  type LiveSocketEvents,
} from '../../server/src/rules/liveMessages';

/** socket.io waits this long, 20 s by default, to retry a connection that closed before its handshake. */
const CONNECT_TIMEOUT_MS = 8000;

/** `catchUp` comes from the adapter: messages may have been missed, or the sign-in revoked. */
export type PushMessage = LiveMessage | { type: 'catchUp' };

export interface PushService {
  /** Starts delivery. Resolves to the device's push token, or null if it has none. */
  register: () => Promise<string | null>;
  /** Returns a function that removes `handler`. */
  onMessage: (handler: (message: PushMessage) => void) => () => void;
  unregister: () => void;
}

/** Receives messages from the app's own server, for as long as the system lets the app run. */
export function createSocketPushService(
  apiUrl: string,
  getSessionToken: () => string | null,
): PushService {
  const handlers = new Set<(message: PushMessage) => void>();
  let socket: Socket<LiveSocketEvents> | null = null;

  function dispatchMessage(message: PushMessage): void {
    handlers.forEach((handler) => handler(message));
  }

  function unregister(): void {
    socket?.disconnect();
    socket = null;
  }

  return {
    unregister,
    register() {
      // A socket that the system suspended can look connected until its heartbeat times out.
      unregister();
      socket = io(apiUrl, {
        path: LIVE_SOCKET_PATH,
        transports: ['websocket'],
        auth: { token: getSessionToken() },
        timeout: CONNECT_TIMEOUT_MS,
        forceNew: true,
      });
      socket.on('message', dispatchMessage);
      socket.on('connect', () => dispatchMessage({ type: 'catchUp' }));
      socket.on('disconnect', (reason) => {
        if (reason === 'io server disconnect') dispatchMessage({ type: 'catchUp' });
      });
      // The session addresses this phone, so there is no device token.
      return Promise.resolve(null);
    },
    onMessage(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
  };
}
