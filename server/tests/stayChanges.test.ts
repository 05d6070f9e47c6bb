import { expect } from 'vitest';
import { createMany, createTestRoom, createTestStay } from './support/factories.ts';
import { countStatuses, matchError, test as baseTest } from './support/fixtures.ts';

const test = baseTest.extend('stay', async ({ admin }) =>
  createTestStay(admin, (await createTestRoom(admin)).id),
);

async function listOpenRoomIds(client, pilgrimId) {
  return (await client.get(`/stays?pilgrimId=${pilgrimId}`)).body.items.map((stay) => stay.roomId);
}

test('a move leaves one open stay, in the new room', async ({ admin, stay }) => {
  const targetRoom = await createTestRoom(admin);
  await admin.post(`/stays/${stay.id}/move`, { roomId: targetRoom.id });
  expect(await listOpenRoomIds(admin, stay.pilgrimId)).toEqual([targetRoom.id]);
});

test('a refused move keeps the old stay open', async ({ admin, stay }) => {
  const femaleRoom = await createTestRoom(admin, { gender: 'f' });
  expect((await admin.post(`/stays/${stay.id}/move`, { roomId: femaleRoom.id })).status).toBe(422);
  expect(await listOpenRoomIds(admin, stay.pilgrimId)).toEqual([stay.roomId]);
});

test('returns 422 SAME_ROOM for a move into the current room', async ({ admin, stay }) => {
  expect(await admin.post(`/stays/${stay.id}/move`, { roomId: stay.roomId })).toMatchObject(
    matchError(422, 'SAME_ROOM'),
  );
});

test('simultaneous moves in opposite directions do not deadlock', async ({ admin }) => {
  const rooms = await createMany(2, () => createTestRoom(admin, { capacity: 8 }));
  const stays = await createMany(8, (index) => createTestStay(admin, rooms[index % 2].id));
  const responses = await createMany(8, (index) =>
    admin.post(`/stays/${stays[index].id}/move`, { roomId: rooms[(index + 1) % 2].id }),
  );
  expect(countStatuses(responses)).toEqual({ 200: 8 });
});

test('check-out sets the status to checkedOut', async ({ admin, stay }) => {
  await admin.post(`/stays/${stay.id}/checkout`);
  expect((await admin.get(`/pilgrims/${stay.pilgrimId}`)).body).toMatchObject({
    status: 'checkedOut',
    roomNumber: null,
  });
});

test('returns 409 STAY_CHANGED for a closed stay', async ({ admin, stay }) => {
  await admin.post(`/stays/${stay.id}/checkout`);
  expect(await admin.post(`/stays/${stay.id}/checkout`)).toMatchObject(
    matchError(409, 'STAY_CHANGED'),
  );
});

test('reactivate returns a checked-out pilgrim to received and keeps receivedAt', async ({
  admin,
  stay,
}) => {
  const { receivedAt } = (await admin.get(`/pilgrims/${stay.pilgrimId}`)).body;
  await admin.post(`/stays/${stay.id}/checkout`);
  expect((await admin.post(`/pilgrims/${stay.pilgrimId}/reactivate`)).body).toMatchObject({
    status: 'received',
    receivedAt,
  });
});

test('refuses to reactivate a housed pilgrim', async ({ admin, stay }) => {
  expect(await admin.post(`/pilgrims/${stay.pilgrimId}/reactivate`)).toMatchObject(
    matchError(409, 'PILGRIM_NOT_CHECKED_OUT'),
  );
});

test('the history lists every change, newest first', async ({ admin, stay }) => {
  const newStay = (
    await admin.post(`/stays/${stay.id}/move`, { roomId: (await createTestRoom(admin)).id })
  ).body;
  await admin.post(`/stays/${newStay.id}/checkout`);
  const { body } = await admin.get(`/pilgrims/${stay.pilgrimId}/events`);
  expect(body.items.map((event) => event.kind)).toEqual([
    'checkedOut',
    'moved',
    'checkedIn',
    'received',
  ]);
});
