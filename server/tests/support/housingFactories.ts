import { requireSuccess, type ApiClient } from './apiClient.ts';
import { createMany, createReceivedPilgrim, createTestHotel, createTestRoom } from './factories.ts';

export const listIds = (records: { id: string }[]) => records.map((record) => record.id);

/** Creates a hotel with one room per entry of `roomFields`, numbered from 101. */
export async function createHotelWithRooms(
  admin: ApiClient,
  roomFields: object[],
  hotelFields = {},
) {
  const hotel = await createTestHotel(admin, hotelFields);
  const rooms = await createMany(roomFields.length, (index) =>
    createTestRoom(admin, { hotelId: hotel.id, number: String(101 + index), ...roomFields[index] }),
  );
  return { ...hotel, rooms };
}

/** By default the members are men of "Solo 24" with no flight, named "Pilgrim 1" onwards. */
export function createReceivedGroup(admin: ApiClient, memberCount: number, fields = {}) {
  return createMany(memberCount, (index) =>
    createReceivedPilgrim(admin, {
      fullName: `Pilgrim ${index + 1}`,
      groupName: 'Solo 24',
      ...fields,
    }),
  );
}

export function requestPlan(client: ApiClient, hotel: { id: string }, pilgrims: { id: string }[]) {
  return requireSuccess(
    client.post('/stays/plan', { hotelId: hotel.id, pilgrimIds: listIds(pilgrims) }),
  );
}

/** Plans and saves a batch, and returns the new stays. */
export async function houseGroup(
  client: ApiClient,
  hotel: { id: string },
  pilgrims: { id: string }[],
) {
  const { assignments } = await requestPlan(client, hotel, pilgrims);
  return (await requireSuccess(client.post('/stays/batch', { assignments }))).items;
}

export async function listHotelStays(client: ApiClient, hotel: { id: string }) {
  return (await requireSuccess(client.get(`/stays?hotelId=${hotel.id}&limit=500`))).items;
}
