import { expect } from 'vitest';
import {
  createMany,
  createTestFlight,
  createTestGuide,
  createTestPilgrim,
  createTestRoom,
  createTestStay,
} from './support/factories.ts';
import { test } from './support/fixtures.ts';

const getDelta = async (client, cursor) =>
  (await client.get(`/sync/delta${cursor ? `?cursor=${cursor}` : ''}`)).body;

/** A cursor lags while any transaction on the PostgreSQL server is open, so poll until it is current. */
async function getCurrentCursor(client) {
  let { cursor } = await getDelta(client);
  const hasChanges = async () => {
    const delta = await getDelta(client, cursor);
    cursor = delta.cursor;
    return delta.pilgrims.length + delta.receives.length > 0;
  };
  await expect.poll(hasChanges, { timeout: 50_000 }).toBe(false);
  return cursor;
}

test('marks every partition stale without a cursor', async ({ admin }) => {
  const flight = await createTestFlight(admin);
  await createTestPilgrim(admin, { flightId: flight.id });
  const delta = await getDelta(admin);
  expect(delta.partitions).toEqual([
    { id: flight.id, rowCount: 1, isStale: true },
    { id: delta.day.date, rowCount: 0, isStale: true },
  ]);
});

test('resets for a cursor of another sync epoch', async ({ admin }) => {
  expect((await getDelta(admin, `${crypto.randomUUID()}:1`)).isReset).toBe(true);
});

test('returns only the pilgrims changed since the cursor', async ({ admin }) => {
  const [pilgrim] = await createMany(2, () => createTestPilgrim(admin));
  const cursor = await getCurrentCursor(admin);
  const { body: editedPilgrim } = await admin.patch(`/pilgrims/${pilgrim.id}`, { birthYear: 1960 });
  expect((await getDelta(admin, cursor)).pilgrims).toEqual([editedPilgrim]);
});

test('returns a receive as the fields that it sets', async ({ admin }) => {
  const { id } = await createTestPilgrim(admin);
  const cursor = await getCurrentCursor(admin);
  await admin.post(`/pilgrims/${id}/receive`, { receivedAt: '2026-04-22T09:00:00.123Z' });
  expect(await getDelta(admin, cursor)).toMatchObject({
    pilgrims: [],
    receives: [
      {
        receivedBy: admin.staff.id,
        receivedByName: admin.staff.name,
        pilgrimIds: [id],
        times: ['2026-04-22T09:00:00.123+00:00'],
      },
    ],
  });
});

test('returns the whole pilgrim after an edit and a receive', async ({ admin }) => {
  const { id } = await createTestPilgrim(admin);
  const cursor = await getCurrentCursor(admin);
  await admin.patch(`/pilgrims/${id}`, { birthYear: 1960 });
  const { body: receivedPilgrim } = await admin.post(`/pilgrims/${id}/receive`);
  expect((await getDelta(admin, cursor)).pilgrims).toEqual([receivedPilgrim]);
});

test('returns a change that commits after a later transaction', async ({ server, admin }) => {
  const [slowPilgrim, fastPilgrim] = await createMany(2, () => createTestPilgrim(admin));
  const client = await server.runtime.pool.connect();
  await client.query('begin');
  await client.query("update pilgrims set notes = 'slow' where id = $1", [slowPilgrim.id]);
  await admin.post(`/pilgrims/${fastPilgrim.id}/receive`);
  const { cursor } = await getDelta(admin);
  await client.query('commit');
  client.release();
  expect((await getDelta(admin, cursor)).pilgrims).toContainEqual({
    ...slowPilgrim,
    notes: 'slow',
  });
});

test.for([
  ['guides', 'name', 'guideName'],
  ['hotels', 'name', 'hotelName'],
  ['rooms', 'number', 'roomNumber'],
  ['staff', 'name', 'receivedByName'],
])(
  'a change to %s.%s reaches the pilgrim as %s',
  async ([resource, field, pilgrimField], { admin }) => {
    const guide = await createTestGuide(admin);
    const room = await createTestRoom(admin);
    await createTestStay(admin, room.id, { guideId: guide.id });
    const recordId = {
      guides: guide.id,
      hotels: room.hotelId,
      rooms: room.id,
      staff: admin.staff.id,
    }[resource];
    const cursor = await getCurrentCursor(admin);
    await admin.patch(`/${resource}/${recordId}`, { [field]: 'RENAMED' });
    expect((await getDelta(admin, cursor)).pilgrims).toMatchObject([{ [pilgrimField]: 'RENAMED' }]);
  },
);

test('marks the partition stale instead of listing more than 500 changes', async ({ admin }) => {
  const cursor = await getCurrentCursor(admin);
  await createMany(501, () => createTestPilgrim(admin));
  expect(await getDelta(admin, cursor)).toMatchObject({
    pilgrims: [],
    partitions: [{ rowCount: 501, isStale: true }],
  });
});

test.for([
  ['2026-04-22T00:20', '2026-04-21T23:30', 1],
  ['2026-04-22T09:00', '2026-04-21T23:30', 0],
  ['2026-04-21T22:00', '2026-04-22T01:30', 1],
  ['2026-04-21T12:00', '2026-04-22T01:30', 0],
])(
  'at %s a flight arriving at %s is listed %i times',
  async ([now, arrival, expectedCount], { server, admin }) => {
    await createTestFlight(admin, { scheduledArrival: `${arrival}:00+03:00` });
    server.setNow(`${now}:00+03:00`);
    expect((await getDelta(admin)).flights).toHaveLength(expectedCount);
  },
);
