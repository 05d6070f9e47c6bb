import type { Hotel, Pilgrim, Room } from '../../src/api/generated/api';
import { buildPage } from './builders';

export const TEST_HOTEL: Hotel = {
  id: 'hotel-1',
  city: 'Makkah',
  name: 'Dar Al Safwa',
  roomCount: 3,
  bedCount: 6,
  freeBedCount: 3,
};

export function buildOccupant({ id, ...fields }: Pilgrim) {
  return { ...fields, pilgrimId: id, stayId: `stay-${id}` };
}

/** By default an empty double room for women in `TEST_HOTEL`. */
export function buildRoom(number: string, fields: Partial<Room> = {}): Room {
  const { capacity = 2, occupants = [] } = fields;
  return {
    id: `room-${number}`,
    hotelId: TEST_HOTEL.id,
    number,
    capacity,
    gender: 'f',
    isAccessible: false,
    occupants,
    freeBedCount: capacity - occupants.length,
    ...fields,
  };
}

export function buildHotelResponses(rooms: Room[]) {
  return { [`GET /hotels/${TEST_HOTEL.id}`]: TEST_HOTEL, 'GET /rooms': buildPage(rooms) };
}
