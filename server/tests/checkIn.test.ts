import { expect } from 'vitest';
import {
  createMany,
  createReceivedPilgrim,
  createTestPilgrim,
  createTestRoom,
  createTestStay,
} from './support/factories.ts';
import { countStatuses, matchError, test } from './support/fixtures.ts';

const checkIn = (client, pilgrim, room) =>
  client.post('/stays', { pilgrimId: pilgrim.id, roomId: room.id });

test('a check-in houses the pilgrim in the room', async ({ admin, supervisor }) => {
  const pilgrim = await createReceivedPilgrim(admin);
  expect(
    (await checkIn(supervisor, pilgrim, await createTestRoom(admin, { number: '512' }))).status,
  ).toBe(201);
  expect((await admin.get(`/pilgrims/${pilgrim.id}`)).body).toMatchObject({
    status: 'housed',
    roomNumber: '512',
  });
});

test('returns 422 PILGRIM_NOT_RECEIVED for an expected pilgrim', async ({ admin }) => {
  const response = await checkIn(
    admin,
    await createTestPilgrim(admin),
    await createTestRoom(admin),
  );
  expect(response).toMatchObject(matchError(422, 'PILGRIM_NOT_RECEIVED'));
});

test('returns 409 ROOM_FULL when open stays equal capacity', async ({ admin }) => {
  const room = await createTestRoom(admin, { capacity: 2 });
  await createMany(2, () => createTestStay(admin, room.id));
  const response = await checkIn(admin, await createReceivedPilgrim(admin), room);
  expect(response).toMatchObject(matchError(409, 'ROOM_FULL'));
  expect(response.body.message).toMatch(/^Room just filled/);
});

test('returns 422 GENDER_MISMATCH for a woman in a male room', async ({ admin }) => {
  const response = await checkIn(
    admin,
    await createReceivedPilgrim(admin, { gender: 'f' }),
    await createTestRoom(admin),
  );
  expect(response).toMatchObject(matchError(422, 'GENDER_MISMATCH'));
});

test.for([
  ['Solo 24', ' solo  24', 201],
  ['Solo 24', 'Solo 25', 422],
  ['Solo 24', null, 422],
  [null, null, 422],
])(
  'a family room of group %j answers group %j with %i',
  async ([occupantGroup, groupName, expectedStatus], { admin }) => {
    const room = await createTestRoom(admin, { gender: 'family' });
    await createTestStay(admin, room.id, { groupName: occupantGroup });
    const response = await checkIn(
      admin,
      await createReceivedPilgrim(admin, { gender: 'f', groupName }),
      room,
    );
    expect(response.status).toBe(expectedStatus);
  },
);

test('exactly one of 200 simultaneous check-ins takes the last bed', async ({ admin }) => {
  const room = await createTestRoom(admin, { capacity: 2 });
  await createTestStay(admin, room.id);
  const pilgrims = await createMany(200, () => createReceivedPilgrim(admin));
  const responses = await Promise.all(pilgrims.map((pilgrim) => checkIn(admin, pilgrim, room)));
  expect(countStatuses(responses)).toEqual({ 201: 1, 409: 199 });
  expect((await admin.get(`/rooms/${room.id}`)).body.occupants).toHaveLength(2);
});

test('simultaneous check-ins of one pilgrim into different rooms open one stay', async ({
  admin,
}) => {
  const pilgrim = await createReceivedPilgrim(admin);
  const rooms = await createMany(8, () => createTestRoom(admin));
  const responses = await Promise.all(rooms.map((room) => checkIn(admin, pilgrim, room)));
  expect(countStatuses(responses)).toEqual({ 201: 1, 409: 7 });
});

async function createFamilyRoomWithMan(admin) {
  const room = await createTestRoom(admin, { gender: 'family' });
  await createTestStay(admin, room.id, { gender: 'm', groupName: 'Solo 1' });
  return room;
}

test('requiresSameFamily refuses a check-in that mixes unrelated genders', async ({ admin }) => {
  const room = await createFamilyRoomWithMan(admin);
  const woman = await createReceivedPilgrim(admin, { gender: 'f', groupName: 'Solo 1' });
  expect(
    await admin.post('/stays', { pilgrimId: woman.id, roomId: room.id, requiresSameFamily: true }),
  ).toMatchObject(matchError(422, 'FAMILY_MISMATCH'));
});

test('requiresSameFamily refuses a move that mixes unrelated genders', async ({ admin }) => {
  const room = await createFamilyRoomWithMan(admin);
  const oldRoom = await createTestRoom(admin, { gender: 'f' });
  const stay = await createTestStay(admin, oldRoom.id, { gender: 'f', groupName: 'Solo 1' });
  expect(
    await admin.post(`/stays/${stay.id}/move`, { roomId: room.id, requiresSameFamily: true }),
  ).toMatchObject(matchError(422, 'FAMILY_MISMATCH'));
});
