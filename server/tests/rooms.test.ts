import { expect } from 'vitest';
import {
  createMany,
  createTestHotel,
  createTestRoom,
  createTestStay,
} from './support/factories.ts';
import { matchError, test } from './support/fixtures.ts';

test("a hotel's freeBedCount is its capacity minus its open stays", async ({ admin }) => {
  const room = await createTestRoom(admin, { capacity: 4 });
  await createTestRoom(admin, { hotelId: room.hotelId, capacity: 3 });
  const [closedStay] = await createMany(3, () => createTestStay(admin, room.id));
  await admin.post(`/stays/${closedStay.id}/checkout`);
  expect((await admin.get('/hotels?city=Makkah')).body.items).toMatchObject([
    { roomCount: 2, bedCount: 7, freeBedCount: 5 },
  ]);
});

test('lists rooms in numeric order across pages', async ({ admin }) => {
  const hotel = await createTestHotel(admin);
  for (const number of ['1001', '999', '101'])
    await createTestRoom(admin, { hotelId: hotel.id, number });
  const firstPage = (await admin.get(`/rooms?hotelId=${hotel.id}&limit=2`)).body;
  const lastPage = (await admin.get(`/rooms?hotelId=${hotel.id}&cursor=${firstPage.nextCursor}`))
    .body;
  expect([...firstPage.items, ...lastPage.items].map((room) => room.number)).toEqual([
    '101',
    '999',
    '1001',
  ]);
});

test.for([{ capacity: 1 }, { gender: 'f' }, { gender: 'family' }])(
  'refuses PATCH %o on a room with two unrelated men',
  async (patch, { admin }) => {
    const room = await createTestRoom(admin);
    await createMany(2, () => createTestStay(admin, room.id));
    expect(await admin.patch(`/rooms/${room.id}`, patch)).toMatchObject(
      matchError(409, 'OCCUPANCY_CONFLICT'),
    );
  },
);

test("refuses to change a housed pilgrim's gender against the room's", async ({ admin }) => {
  const stay = await createTestStay(admin, (await createTestRoom(admin)).id);
  expect(await admin.patch(`/pilgrims/${stay.pilgrimId}`, { gender: 'f' })).toMatchObject(
    matchError(409, 'OCCUPANCY_CONFLICT'),
  );
});

test('refuses to delete an occupied room and names its stays as the reason', async ({ admin }) => {
  const room = await createTestRoom(admin);
  await createTestStay(admin, room.id);
  expect(await admin.delete(`/rooms/${room.id}`)).toMatchObject(
    matchError(409, 'RECORD_IN_USE', { referencedBy: 'stays' }),
  );
});

test('returns 409 DUPLICATE_ROOM for a number that the hotel has', async ({ admin }) => {
  const room = await createTestRoom(admin);
  expect(await admin.post('/rooms', room)).toMatchObject(matchError(409, 'DUPLICATE_ROOM'));
});

test('a room that moves to another hotel takes its open stays along', async ({ admin }) => {
  const room = await createTestRoom(admin, { capacity: 4 });
  await createTestStay(admin, room.id);
  const hotel = await createTestHotel(admin);
  await admin.patch(`/rooms/${room.id}`, { hotelId: hotel.id });
  expect((await admin.get(`/hotels/${hotel.id}`)).body.freeBedCount).toBe(3);
});
