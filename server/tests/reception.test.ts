import { expect } from 'vitest';
import {
  createMany,
  createReceivedPilgrim,
  createTestFlight,
  createTestPilgrim,
} from './support/factories.ts';
import { countStatuses, matchError, test } from './support/fixtures.ts';

async function lookUpIds(client, text) {
  const { body } = await client.get(`/pilgrims/lookup?q=${encodeURIComponent(text)}`);
  return body.items.map((pilgrim) => pilgrim.id);
}

test.for(['ab1234567 ', '\u200Fab١٢٣٤٥٦٧', 'ＡＢ１２３４５６７', '۱۰۹۸۷۶۵۴۳۲', 'c-0001'])(
  'lookup matches %j',
  async (text, { admin }) => {
    const pilgrim = await createTestPilgrim(admin, {
      passportNo: 'AB1234567',
      nationalId: '1098765432',
      cardCode: 'C-0001',
    });
    expect(await lookUpIds(admin, text)).toEqual([pilgrim.id]);
  },
);

test('lookup does not match a prefix', async ({ admin }) => {
  await createTestPilgrim(admin, { passportNo: 'AB1234567' });
  expect(await lookUpIds(admin, 'AB123456')).toEqual([]);
});

test('lookup lists several trips nearest arrival first', async ({ server, admin }) => {
  server.setNow('2026-04-21T10:00:00+03:00');
  const tripIds = [];
  for (const date of ['2026-01-05', '2026-04-22', '2026-05-30']) {
    const flight = await createTestFlight(admin, { scheduledArrival: `${date}T10:00:00+03:00` });
    tripIds.push(
      (await createTestPilgrim(admin, { passportNo: 'AB1234567', flightId: flight.id })).id,
    );
  }
  expect(await lookUpIds(admin, 'AB1234567')).toEqual([tripIds[1], tripIds[2], tripIds[0]]);
});

test('receive records the reported time and the staff member', async ({ admin, supervisor }) => {
  const pilgrim = await createTestPilgrim(admin);
  const receivedAt = '2026-04-21T20:50:00.000Z';
  const { body } = await supervisor.post(`/pilgrims/${pilgrim.id}/receive`, { receivedAt });
  expect(body).toMatchObject({ status: 'received', receivedAt, receivedBy: supervisor.staff.id });
});

test("a future receivedAt becomes the server's time", async ({ server, admin }) => {
  const pilgrim = await createTestPilgrim(admin);
  server.setNow('2026-04-21T07:00:00.000Z');
  const { body } = await admin.post(`/pilgrims/${pilgrim.id}/receive`, {
    receivedAt: '2026-04-21T09:00:00Z',
  });
  expect(body.receivedAt).toBe('2026-04-21T07:00:00.000Z');
});

test('a second receive returns 409 ALREADY_RECEIVED and changes nothing', async ({
  admin,
  supervisor,
}) => {
  const pilgrim = await createReceivedPilgrim(admin);
  const details = { receivedAt: pilgrim.receivedAt, receivedByName: admin.staff.name };
  expect(await supervisor.post(`/pilgrims/${pilgrim.id}/receive`)).toMatchObject(
    matchError(409, 'ALREADY_RECEIVED', details),
  );
  expect((await admin.get(`/pilgrims/${pilgrim.id}`)).body).toEqual(pilgrim);
});

test('exactly one of 32 simultaneous receives succeeds', async ({ admin }) => {
  const pilgrim = await createTestPilgrim(admin);
  const responses = await createMany(32, () => admin.post(`/pilgrims/${pilgrim.id}/receive`));
  expect(countStatuses(responses)).toEqual({ 200: 1, 409: 31 });
  expect((await admin.get(`/pilgrims/${pilgrim.id}/events`)).body.items).toHaveLength(1);
});
