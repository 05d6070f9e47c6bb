import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import {
  createMany,
  createReceivedPilgrim,
  createTestPilgrim,
  createTestRoom,
  createTestStay,
} from './support/factories.ts';
import { matchError, test as baseTest } from './support/fixtures.ts';
import {
  createHotelWithRooms,
  createReceivedGroup,
  houseGroup,
  listHotelStays,
  listIds,
  requestPlan,
} from './support/housingFactories.ts';

/** `hotel` has two male double rooms, which `group` fills exactly. */
const test = baseTest
  .extend('hotel', ({ admin }) => createHotelWithRooms(admin, [{}, {}]))
  .extend('group', ({ admin }) => createReceivedGroup(admin, 4));

describe('plan', () => {
  test('fills rooms in number order and saves nothing', async ({ supervisor, hotel, group }) => {
    const { assignments } = await requestPlan(supervisor, hotel, group.toReversed());
    expect(assignments).toEqual(
      group.map(({ id }, index) => ({
        pilgrimId: id,
        roomId: hotel.rooms[Math.floor(index / 2)].id,
        expectedStayId: null,
      })),
    );
    expect(await listHotelStays(supervisor, hotel)).toEqual([]);
  });

  test('gives the reason for each unassigned pilgrim', async ({ admin, hotel }) => {
    const expected = await createTestPilgrim(admin, { fullName: 'A' });
    const woman = await createReceivedPilgrim(admin, { fullName: 'B', gender: 'f' });
    const stay = await createTestStay(admin, hotel.rooms[0].id, { fullName: 'C' });
    const plan = await requestPlan(admin, hotel, [expected, woman, { id: stay.pilgrimId }]);
    expect(plan.unassigned).toEqual([
      { pilgrimId: expected.id, code: 'PILGRIM_NOT_RECEIVED' },
      { pilgrimId: woman.id, code: 'NO_ELIGIBLE_ROOM' },
      { pilgrimId: stay.pilgrimId, code: 'ALREADY_HOUSED' },
    ]);
  });

  test.for([
    [1, 404, 'NOT_FOUND'],
    [0, 422, 'VALIDATION_FAILED'],
    [501, 422, 'VALIDATION_FAILED'],
  ])('answers %i unknown pilgrims with %i %s', async ([length, status, code], { admin, hotel }) => {
    const pilgrimIds = Array.from({ length }, () => randomUUID());
    expect(await admin.post('/stays/plan', { hotelId: hotel.id, pilgrimIds })).toMatchObject(
      matchError(status, code),
    );
  });
});

describe('batch', () => {
  test('houses every pilgrim of the plan', async ({ supervisor, hotel, group }) => {
    await houseGroup(supervisor, hotel, group);
    expect((await supervisor.get('/pilgrims?status=housed')).body.items).toHaveLength(4);
  });

  test('names a room that filled and saves nothing', async ({ admin, hotel, group }) => {
    const { assignments } = await requestPlan(admin, hotel, group);
    const otherStay = await createTestStay(admin, hotel.rooms[1].id);
    expect(await admin.post('/stays/batch', { assignments })).toMatchObject(
      matchError(409, 'ROOM_FULL', { roomNumber: '102' }),
    );
    expect(await listHotelStays(admin, hotel)).toEqual([otherStay]);
  });

  test('answers a repeated Idempotency-Key with the same stays', async ({
    admin,
    hotel,
    group,
  }) => {
    const { assignments } = await requestPlan(admin, hotel, group);
    const headers = { 'Idempotency-Key': randomUUID() };
    const [first, second] = await createMany(2, () =>
      admin.post('/stays/batch', { assignments }, headers),
    );
    expect(second).toMatchObject({ status: 200, body: first.body });
  });

  test('moves a housed group and frees its old beds', async ({ admin, hotel, group }) => {
    const oldHotel = await createHotelWithRooms(admin, [{ capacity: 4 }], { city: 'Madinah' });
    await houseGroup(admin, oldHotel, group);
    await houseGroup(admin, hotel, group);
    expect(await listHotelStays(admin, oldHotel)).toEqual([]);
    expect(await listHotelStays(admin, hotel)).toHaveLength(4);
  });

  test('returns 409 STAY_CHANGED for a pilgrim housed after the plan', async ({
    admin,
    hotel,
    group,
  }) => {
    const { assignments } = await requestPlan(admin, hotel, group);
    const pilgrimId = group[3].id;
    await admin.post('/stays', { pilgrimId, roomId: (await createTestRoom(admin)).id });
    expect(await admin.post('/stays/batch', { assignments })).toMatchObject(
      matchError(409, 'STAY_CHANGED', { pilgrimId }),
    );
  });

  test('returns 422 FAMILY_MISMATCH for unrelated genders in one room', async ({
    admin,
    group,
  }) => {
    const room = await createTestRoom(admin, { gender: 'family' });
    const [woman] = await createReceivedGroup(admin, 1, { gender: 'f' });
    const assignments = [group[0], woman].map(({ id }) => ({ pilgrimId: id, roomId: room.id }));
    expect(await admin.post('/stays/batch', { assignments })).toMatchObject(
      matchError(422, 'FAMILY_MISMATCH'),
    );
  });

  test('refuses two assignments of one pilgrim', async ({ admin, hotel, group }) => {
    const assignments = hotel.rooms.map(({ id }) => ({ pilgrimId: group[0].id, roomId: id }));
    expect(await admin.post('/stays/batch', { assignments })).toMatchObject(
      matchError(422, 'VALIDATION_FAILED'),
    );
  });
});

describe('swap', () => {
  test('exchanges two pilgrims between full rooms', async ({ supervisor, hotel, group }) => {
    const [first, , second] = await houseGroup(supervisor, hotel, group);
    const { body } = await supervisor.post('/stays/swap', { stayIds: [first.id, second.id] });
    expect(body.items).toMatchObject([
      { pilgrimId: first.pilgrimId, roomNumber: '102' },
      { pilgrimId: second.pilgrimId, roomNumber: '101' },
    ]);
  });

  test('keeps both stays open when a room refuses', async ({ admin }) => {
    const hotel = await createHotelWithRooms(admin, [{ gender: 'm' }, { gender: 'f' }]);
    const stays = await Promise.all(
      hotel.rooms.map(({ id, gender }) => createTestStay(admin, id, { gender })),
    );
    expect(await admin.post('/stays/swap', { stayIds: listIds(stays) })).toMatchObject(
      matchError(422, 'GENDER_MISMATCH'),
    );
    expect(await listHotelStays(admin, hotel)).toEqual(stays);
  });

  test('returns 422 SAME_ROOM for two occupants of one room', async ({ admin, hotel, group }) => {
    const stayIds = listIds(await houseGroup(admin, hotel, group)).slice(0, 2);
    expect(await admin.post('/stays/swap', { stayIds })).toMatchObject(
      matchError(422, 'SAME_ROOM'),
    );
  });
});

describe('group check-out and reactivation', () => {
  const listStatuses = async (client) =>
    (await client.get('/pilgrims')).body.items.map((pilgrim) => pilgrim.status);

  test('checks out every stay', async ({ supervisor, hotel, group }) => {
    const stayIds = listIds(await houseGroup(supervisor, hotel, group));
    await supervisor.post('/stays/checkout', { stayIds });
    expect(await listStatuses(supervisor)).toEqual(Array(4).fill('checkedOut'));
  });

  test('checks out nobody if one stay is closed', async ({ admin, hotel, group }) => {
    const stayIds = listIds(await houseGroup(admin, hotel, group));
    await admin.post(`/stays/${stayIds[3]}/checkout`);
    expect(await admin.post('/stays/checkout', { stayIds })).toMatchObject(
      matchError(409, 'STAY_CHANGED'),
    );
    expect(await listHotelStays(admin, hotel)).toHaveLength(3);
  });

  test('returns a checked-out group to received', async ({ supervisor, hotel, group }) => {
    await supervisor.post('/stays/checkout', {
      stayIds: listIds(await houseGroup(supervisor, hotel, group)),
    });
    await supervisor.post('/pilgrims/reactivate', { pilgrimIds: listIds(group) });
    expect(await listStatuses(supervisor)).toEqual(Array(4).fill('received'));
  });

  test('reactivates nobody if one pilgrim is still housed', async ({ admin, hotel, group }) => {
    const [stay] = await houseGroup(admin, hotel, group);
    await admin.post(`/stays/${stay.id}/checkout`);
    expect(await admin.post('/pilgrims/reactivate', { pilgrimIds: listIds(group) })).toMatchObject(
      matchError(409, 'PILGRIM_NOT_CHECKED_OUT'),
    );
    expect(await listStatuses(admin)).not.toContain('received');
  });
});
