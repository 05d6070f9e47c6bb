import { expect } from 'vitest';
import { idempotencyKeys } from '../src/db/schema/index.ts';
import { createMany, createTestPilgrim, createTestRoom } from './support/factories.ts';
import { countStatuses, matchError, test } from './support/fixtures.ts';

const KEY_HEADER = { 'Idempotency-Key': '0b5f6f0e-6f0c-4d57-9d0e-5d1c8f6c1a11' };

test('concurrent repeats of a receive all succeed and write one event', async ({ admin }) => {
  const pilgrim = await createTestPilgrim(admin);
  const responses = await createMany(8, () =>
    admin.post(`/pilgrims/${pilgrim.id}/receive`, {}, KEY_HEADER),
  );
  expect(countStatuses(responses)).toEqual({ 200: 8 });
  expect((await admin.get(`/pilgrims/${pilgrim.id}/events`)).body.items).toHaveLength(1);
});

test('a repeated create returns the first record', async ({ admin }) => {
  const first = await admin.post('/teams', { name: 'Gate team' }, KEY_HEADER);
  expect(await admin.post('/teams', { name: 'Gate team' }, KEY_HEADER)).toMatchObject({
    status: 201,
    body: first.body,
  });
});

test('returns 422 IDEMPOTENCY_KEY_REUSED for another body', async ({ admin }) => {
  await admin.post('/teams', { name: 'Gate team' }, KEY_HEADER);
  expect(await admin.post('/teams', { name: 'Bus team' }, KEY_HEADER)).toMatchObject(
    matchError(422, 'IDEMPOTENCY_KEY_REUSED'),
  );
});

test('returns 422 IDEMPOTENCY_KEY_REUSED for another path', async ({ admin }) => {
  const [first, second] = await createMany(2, () => createTestPilgrim(admin));
  await admin.post(`/pilgrims/${first.id}/receive`, {}, KEY_HEADER);
  expect(await admin.post(`/pilgrims/${second.id}/receive`, {}, KEY_HEADER)).toMatchObject(
    matchError(422, 'IDEMPOTENCY_KEY_REUSED'),
  );
});

test("another staff member's equal key is a separate request", async ({ admin, supervisor }) => {
  const pilgrim = await createTestPilgrim(admin);
  await admin.post(`/pilgrims/${pilgrim.id}/receive`, {}, KEY_HEADER);
  expect((await supervisor.post(`/pilgrims/${pilgrim.id}/receive`, {}, KEY_HEADER)).status).toBe(
    409,
  );
});

test('a refused request does not consume its key', async ({ admin }) => {
  const pilgrim = await createTestPilgrim(admin);
  const input = { pilgrimId: pilgrim.id, roomId: (await createTestRoom(admin)).id };
  expect((await admin.post('/stays', input, KEY_HEADER)).status).toBe(422);
  await admin.post(`/pilgrims/${pilgrim.id}/receive`);
  expect((await admin.post('/stays', input, KEY_HEADER)).status).toBe(201);
});

test('a stored key holds no personal data', async ({ server, admin }) => {
  await admin.post(
    '/pilgrims',
    { fullName: 'Siti Rahmawati', nationality: 'ID', gender: 'f', passportNo: 'AB1234567' },
    KEY_HEADER,
  );
  const keyRows = await server.runtime.db.select().from(idempotencyKeys);
  expect(keyRows).toHaveLength(1);
  expect(JSON.stringify(keyRows)).not.toMatch(/Rahmawati|AB1234567/);
});
