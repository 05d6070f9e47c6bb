import { expect } from 'vitest';
import { createTestFlight, createTestHotel, createTestRoom } from './support/factories.ts';
import { matchError, test } from './support/fixtures.ts';

const RANGE = {
  firstFloor: 1,
  lastFloor: 10,
  firstRoom: 1,
  lastRoom: 40,
  capacity: 4,
  gender: 'f',
};

test('one range creates rooms 101 to 1040', async ({ admin }) => {
  const { id: hotelId } = await createTestHotel(admin);
  await admin.post('/rooms/range', { ...RANGE, hotelId });
  const { items } = (await admin.get(`/rooms?hotelId=${hotelId}&limit=500`)).body;
  expect([items.length, items[0].number, items.at(-1).number]).toEqual([400, '101', '1040']);
});

test('a range leaves an existing room as it is', async ({ admin }) => {
  const room = await createTestRoom(admin, { number: '101' });
  expect((await admin.post('/rooms/range', { ...RANGE, hotelId: room.hotelId })).body).toEqual({
    createdCount: 399,
    skippedCount: 1,
  });
  expect((await admin.get(`/rooms/${room.id}`)).body).toEqual(room);
});

test.for([{ firstFloor: 11 }, { lastFloor: 51 }])(
  'refuses a range with %o',
  async (fields, { admin }) => {
    const { id: hotelId } = await createTestHotel(admin);
    expect(await admin.post('/rooms/range', { ...RANGE, hotelId, ...fields })).toMatchObject(
      matchError(422, 'VALIDATION_FAILED'),
    );
  },
);

test('GET /setup-status reports the steps that are done', async ({ admin }) => {
  await createTestFlight(admin);
  expect((await admin.get('/setup-status')).body).toEqual({
    hasFlights: true,
    hasPilgrims: false,
    hasRooms: false,
    hasStaff: false,
  });
});
