import { expect } from 'vitest';
import { createMany } from './support/factories.ts';
import { countStatuses, test } from './support/fixtures.ts';
import {
  createHotelWithRooms,
  createReceivedGroup,
  listHotelStays,
  listIds,
} from './support/housingFactories.ts';

/** Assigns one pilgrim to each room, in the order of `rooms`. */
function sendBatch(client, pilgrims, rooms) {
  const assignments = pilgrims.map(({ id }, index) => ({ pilgrimId: id, roomId: rooms[index].id }));
  return client.post('/stays/batch', { assignments });
}

const rotateItems = (items, offset) =>
  items.map((_, index) => items[(index + offset) % items.length]);

test('of simultaneous batches for the same beds, exactly one is saved', async ({ admin }) => {
  const hotel = await createHotelWithRooms(admin, Array(6).fill({ capacity: 1 }));
  const groups = await createMany(6, () => createReceivedGroup(admin, 6));
  const responses = await createMany(6, (index) =>
    sendBatch(admin, groups[index], rotateItems(hotel.rooms, index)),
  );
  expect(countStatuses(responses)).toEqual({ 200: 1, 409: 5 });
  expect(await listHotelStays(admin, hotel)).toHaveLength(6);
});

test('simultaneous batches for one group house it in one hotel', async ({ admin }) => {
  const group = await createReceivedGroup(admin, 6);
  const hotels = await createMany(4, () => createHotelWithRooms(admin, Array(6).fill({})));
  const responses = await createMany(4, (index) =>
    sendBatch(admin, rotateItems(group, index), hotels[index].rooms),
  );
  const staysPerHotel = await Promise.all(hotels.map((hotel) => listHotelStays(admin, hotel)));
  expect(countStatuses(responses)).toEqual({ 200: 1, 409: 3 });
  expect(staysPerHotel.map((stays) => stays.length).sort()).toEqual([0, 0, 0, 6]);
});

test.for([2, 3, 4, 5])(
  'batches, check-ins, moves and swaps on rooms of %i beds never overbook, deadlock or split a group',
  async (capacity, { admin }) => {
    const hotel = await createHotelWithRooms(admin, Array(4).fill({ capacity }));
    const [residents, singles, ...groups] = await createMany(6, () =>
      createReceivedGroup(admin, 4),
    );
    const stays = (await sendBatch(admin, residents, hotel.rooms)).body.items;

    const responseSets = await createMany(4, (index) => {
      const rooms = rotateItems(hotel.rooms, index);
      return Promise.all([
        sendBatch(admin, groups[index], rooms),
        admin.post('/stays/swap', { stayIds: listIds(rotateItems(stays, index)).slice(0, 2) }),
        admin.post('/stays', { pilgrimId: singles[index].id, roomId: rooms[0].id }),
        admin.post(`/stays/${stays[index].id}/move`, { roomId: rooms[2].id }),
      ]);
    });

    const housedIds = (await listHotelStays(admin, hotel)).map((stay) => stay.pilgrimId);
    const countHoused = (pilgrims) => pilgrims.filter(({ id }) => housedIds.includes(id)).length;
    const finalRooms = (await admin.get(`/rooms?hotelId=${hotel.id}`)).body.items;
    expect(responseSets.flat().filter(({ status }) => ![200, 201, 409].includes(status))).toEqual(
      [],
    );
    expect(finalRooms.filter((room) => room.occupants.length > capacity)).toEqual([]);
    expect(groups.map(countHoused)).toEqual(
      responseSets.map(([batchResponse]) => (batchResponse.status === 200 ? 4 : 0)),
    );
    expect(countHoused(residents)).toBe(4);
  },
);
