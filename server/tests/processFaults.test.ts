import { once } from 'node:events';
import { expect } from 'vitest';
import { pilgrimEvents, pilgrims } from '../src/db/schema/index.ts';
import { requireSuccess } from './support/apiClient.ts';
import { createMany, createTestPilgrim } from './support/factories.ts';
import { countStatuses, test } from './support/fixtures.ts';
import {
  createHotelWithRooms,
  createReceivedGroup,
  houseGroup,
  listHotelStays,
  listIds,
} from './support/housingFactories.ts';
import { AHMAD, buildManifestRows, HEADER, importRows, listPilgrims } from './support/imports.ts';
import { POLL_OPTIONS } from './support/liveClient.ts';
import { pauseInserts } from './support/pausedInserts.ts';
import { startProxiedProcess } from './support/serverProcess.ts';

const toIdSet = (records) => new Set(listIds(records));

function receiveAll(client, records) {
  return Promise.all(
    records.map(({ id }) => client.post(`/pilgrims/${id}/receive`, {}, { 'Idempotency-Key': id })),
  );
}

/** Sends SIGKILL while `transactionCount` transactions of `pendingRequests` are in `pause`. */
async function killWhilePaused(childProcess, pause, pendingRequests, transactionCount = 1) {
  const rejection = expect(pendingRequests).rejects.toThrow('fetch failed');
  await pause.waitUntilPaused(transactionCount);
  childProcess.kill('SIGKILL');
  await rejection;
  await pause.resumeInserts();
}

test.describe('SIGKILL', () => {
  async function killDuringReceives(server, admin) {
    const { childProcess, client } = await startProxiedProcess(server.runtime.databaseUrl, admin);
    const acknowledged = await createMany(3, () => createTestPilgrim(admin));
    const interrupted = await createMany(3, () => createTestPilgrim(admin));
    await receiveAll(client, acknowledged);
    const pause = await pauseInserts(server, 'pilgrim_events');
    await killWhilePaused(childProcess, pause, receiveAll(client, interrupted), interrupted.length);
    return { acknowledged, interrupted };
  }

  test('during receives keeps exactly the acknowledged ones, with their history', async ({
    server,
    admin,
  }) => {
    const { acknowledged } = await killDuringReceives(server, admin);
    const events = await server.runtime.db
      .select({ id: pilgrimEvents.pilgrimId })
      .from(pilgrimEvents);
    expect(toIdSet(await listPilgrims(admin, 'status=received'))).toEqual(toIdSet(acknowledged));
    expect(toIdSet(events)).toEqual(toIdSet(acknowledged));
  });

  test('during receives lets another instance apply each retry once', async ({ server, admin }) => {
    const { acknowledged, interrupted } = await killDuringReceives(server, admin);
    const responses = await receiveAll(admin, [...acknowledged, ...interrupted]);
    expect(countStatuses(responses)).toEqual({ 200: 6 });
    expect(await server.runtime.db.$count(pilgrimEvents)).toBe(6);
  });

  test('during a batch that moves a group leaves it in its acknowledged rooms', async ({
    server,
    admin,
  }) => {
    const { childProcess, client } = await startProxiedProcess(server.runtime.databaseUrl, admin);
    const [oldHotel, newHotel] = await createMany(2, () => createHotelWithRooms(admin, [{}, {}]));
    const members = await createReceivedGroup(admin, 4);
    const acknowledgedStays = await houseGroup(client, oldHotel, members);
    const pause = await pauseInserts(server, 'pilgrim_events');
    await killWhilePaused(childProcess, pause, houseGroup(client, newHotel, members));

    expect(toIdSet(await listHotelStays(admin, oldHotel))).toEqual(toIdSet(acknowledgedStays));
    expect(await listHotelStays(admin, newHotel)).toEqual([]);
  });

  test("at an import's last row keeps only the acknowledged import", async ({ server, admin }) => {
    const { childProcess, client } = await startProxiedProcess(server.runtime.databaseUrl, admin);
    await importRows(client, [HEADER, AHMAD]);
    const rows = buildManifestRows(2500);
    const pause = await pauseInserts(server, 'pilgrims', `new.full_name = '${rows.at(-1)[0]}'`);
    await killWhilePaused(childProcess, pause, importRows(client, rows));

    expect(await server.runtime.db.select().from(pilgrims)).toMatchObject([{ fullName: AHMAD[0] }]);
  });
});

test('SIGTERM refuses new connections, finishes the request in flight and exits', async ({
  server,
  admin,
}) => {
  const { childProcess, client } = await startProxiedProcess(server.runtime.databaseUrl, admin);
  const { id } = await createTestPilgrim(admin);
  const pause = await pauseInserts(server, 'pilgrim_events');
  const pendingReceive = requireSuccess(client.post(`/pilgrims/${id}/receive`));
  await pause.waitUntilPaused();

  const exit = once(childProcess, 'exit');
  childProcess.kill('SIGTERM');
  const getConnectionError = () => client.get('/health').catch((error) => error.cause.code);
  await expect.poll(getConnectionError, POLL_OPTIONS).toBe('ECONNREFUSED');
  await pause.resumeInserts();

  expect(await pendingReceive).toMatchObject({ id, status: 'received' });
  expect(await exit).toEqual([0, null]);
});
