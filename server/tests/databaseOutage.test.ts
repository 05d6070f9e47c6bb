import { once } from 'node:events';
import { mkdtempDisposable } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import request from 'supertest';
import { expect, onTestFinished } from 'vitest';
import { createApp } from '../src/app.ts';
import { createLogger } from '../src/logger.ts';
import { createRuntime } from '../src/runtime.ts';
import { startDatabaseProxy } from './support/databaseProxy.ts';
import { createTestPilgrim } from './support/factories.ts';
import { matchError, test } from './support/fixtures.ts';
import { POLL_OPTIONS } from './support/liveClient.ts';
import { pauseInserts } from './support/pausedInserts.ts';
import { startProxiedProcess } from './support/serverProcess.ts';

const UNAVAILABLE = matchError(503, 'DATABASE_UNAVAILABLE');

/** Uses a real process, with its scheduler and live messages, so that an unhandled error ends it. */
async function startWithDatabaseProxy(server, admin) {
  const proxy = await startDatabaseProxy(server.runtime.databaseUrl);
  return { proxy, ...(await startProxiedProcess(proxy.databaseUrl, admin)) };
}

test('answers 503 while the database is unreachable, and recovers without a restart', async ({
  server,
  admin,
}) => {
  const { proxy, client } = await startWithDatabaseProxy(server, admin);
  const sendRequests = () =>
    Promise.all([
      client.get('/health'),
      client.get('/dashboard'),
      client.post('/auth/login', admin.credentials),
      client.patch('/staff/me', { language: 'ar' }),
    ]);
  await sendRequests();

  proxy.cutConnections();
  expect(await sendRequests()).toMatchObject(Array(4).fill(UNAVAILABLE));
  proxy.acceptConnections();
  await expect.poll(sendRequests, POLL_OPTIONS).toMatchObject(Array(4).fill({ status: 200 }));
});

test('a write whose connection is cut answers 503 and rolls back', async ({ server, admin }) => {
  const { proxy, client } = await startWithDatabaseProxy(server, admin);
  const { id } = await createTestPilgrim(admin);
  const pause = await pauseInserts(server, 'pilgrim_events');
  const pendingReceive = client.post(`/pilgrims/${id}/receive`);
  await pause.waitUntilPaused();

  proxy.cutConnections();
  expect(await pendingReceive).toMatchObject(UNAVAILABLE);
  await pause.resumeInserts();
  expect((await admin.get(`/pilgrims/${id}`)).body.status).toBe('expected');
});

test('SIGTERM during an outage exits with 0', async ({ server, admin }) => {
  const { proxy, childProcess } = await startWithDatabaseProxy(server, admin);
  proxy.cutConnections();
  childProcess.kill('SIGTERM');
  expect(await once(childProcess, 'exit')).toEqual([0, null]);
});

test("answers 503 when the database's Unix socket is missing", async () => {
  const directory = await mkdtempDisposable(join(tmpdir(), 'wufud-socket-'));
  onTestFinished(directory.remove);
  const runtime = createRuntime(`postgres:///wufud?host=${directory.path}`, createLogger('silent'));
  expect(await request(createApp(runtime)).get('/health')).toMatchObject(UNAVAILABLE);
});
