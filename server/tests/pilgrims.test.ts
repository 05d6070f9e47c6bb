import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import {
  createMany,
  createTestPilgrim,
  createTestRoom,
  createTestStay,
} from './support/factories.ts';
import { matchError, test } from './support/fixtures.ts';

const VALID_INPUT = {
  fullName: 'Ahmad Fauzi',
  nationality: 'ID',
  gender: 'm',
  passportNo: 'AB1234567',
};

test.for([
  ['passportNo', 'C12'],
  ['passportNo', null],
  ['nationalId', '123'],
  ['nationality', 'ZZ'],
  ['fullName', ' '],
  ['fullName', 'x'.repeat(201)],
  ['flightId', randomUUID()],
])('names %s as invalid for value %#', async ([field, value], { admin }) => {
  const response = await admin.post('/pilgrims', { ...VALID_INPUT, [field]: value });
  expect(response).toMatchObject(matchError(422, 'VALIDATION_FAILED', { fields: [{ field }] }));
});

test('a pilgrim with no flight arrives on the Riyadh day of entry', async ({ server, admin }) => {
  server.setNow('2026-04-20T22:30:00Z');
  expect((await createTestPilgrim(admin)).arrivalDate).toBe('2026-04-21');
});

test('a blank groupName makes the pilgrim an individual', async ({ admin }) => {
  expect(await createTestPilgrim(admin, { groupName: '  ' })).toMatchObject({
    groupName: null,
    isIndividual: true,
  });
});

test('PATCH keeps the fields that it omits', async ({ admin }) => {
  const pilgrim = await createTestPilgrim(admin, { groupName: 'Solo 1', needsWheelchair: true });
  const { body } = await admin.patch(`/pilgrims/${pilgrim.id}`, { fullName: 'Ahmad Salim' });
  expect(body).toEqual({ ...pilgrim, fullName: 'Ahmad Salim' });
});

test('paging returns each pilgrim once when names are equal', async ({ admin }) => {
  const pilgrims = await createMany(5, () => createTestPilgrim(admin));
  const firstPage = (await admin.get('/pilgrims?limit=3')).body;
  const lastPage = (await admin.get(`/pilgrims?limit=3&cursor=${firstPage.nextCursor}`)).body;
  const listedIds = [...firstPage.items, ...lastPage.items].map((pilgrim) => pilgrim.id);
  expect(listedIds).toEqual(pilgrims.map((pilgrim) => pilgrim.id).sort());
  expect(lastPage.nextCursor).toBeNull();
});

test('the groupName filter ignores case and extra spaces', async ({ admin }) => {
  const member = await createTestPilgrim(admin, { groupName: 'Solo 24' });
  await createTestPilgrim(admin, { groupName: 'Solo 25' });
  expect((await admin.get('/pilgrims?groupName=solo%20%2024')).body.items).toEqual([member]);
});

test('refuses to delete a housed pilgrim', async ({ admin }) => {
  const stay = await createTestStay(admin, (await createTestRoom(admin)).id);
  expect(await admin.delete(`/pilgrims/${stay.pilgrimId}`)).toMatchObject(
    matchError(409, 'PILGRIM_HOUSED'),
  );
});

test('deletes a checked-out pilgrim together with their history', async ({ admin }) => {
  const stay = await createTestStay(admin, (await createTestRoom(admin)).id);
  await admin.post(`/stays/${stay.id}/checkout`);
  expect((await admin.delete(`/pilgrims/${stay.pilgrimId}`)).status).toBe(204);
  expect((await admin.get(`/pilgrims/${stay.pilgrimId}/events`)).status).toBe(404);
});

test('each issue report appends its note', async ({ admin, supervisor }) => {
  const pilgrim = await createTestPilgrim(admin);
  await supervisor.post(`/pilgrims/${pilgrim.id}/issues`, { note: 'Lost bag' });
  const { body } = await supervisor.post(`/pilgrims/${pilgrim.id}/issues`, {
    note: 'Needs insulin',
  });
  expect(body.notes).toBe('Lost bag\nNeeds insulin');
});
