import { io } from 'socket.io-client';
import { expect, onTestFinished } from 'vitest';
import { LIVE_SOCKET_PATH } from '../../src/rules/liveMessages.ts';
import type { ApiClient } from './apiClient.ts';

const MARKER_TITLE = 'End of test';
export const POLL_OPTIONS = { timeout: 20_000 };

/** Opens a socket as a phone does, and closes it when the test ends. Rejects if it is refused. */
export async function connectLiveClient({ baseUrl, token }, extraHeaders = {}) {
  const socket = io(baseUrl, {
    path: LIVE_SOCKET_PATH,
    transports: ['websocket'],
    auth: { token },
    forceNew: true,
    reconnection: false,
    extraHeaders,
  });
  onTestFinished(() => void socket.disconnect());
  const messages = [];
  socket.on('message', (message) => messages.push(message));
  await new Promise((resolve, reject) => socket.on('connect', resolve).on('connect_error', reject));
  return {
    socket,
    messages,
    listTitles: () => messages.flatMap((message) => message.notification?.title ?? []),
  };
}

/**
 * Returns the notification titles that each client has received. A notice to everyone serves as an
 * end marker, so that a test can assert that something did not arrive.
 */
export async function collectPushedTitles(lead: ApiClient, liveClients) {
  await lead.post('/notifications', { title: MARKER_TITLE, body: MARKER_TITLE });
  for (const client of liveClients)
    await expect.poll(client.listTitles, POLL_OPTIONS).toContain(MARKER_TITLE);
  return liveClients.map((client) => client.listTitles().filter((title) => title !== MARKER_TITLE));
}
