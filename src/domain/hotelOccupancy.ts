import { findPlanRefusal } from '../../server/src/rules/roomEligibility';
import { toComparisonKey } from '../../server/src/rules/text';
import type { Occupant, Room, RoomGender } from '../api/generated/api';

export interface HotelGuest extends Occupant {
  room: Room;
}

export function countFreeBeds(rooms: readonly Room[], gender: RoomGender): number {
  return rooms
    .filter((room) => room.gender === gender)
    .reduce((total, room) => total + room.freeBedCount, 0);
}

export function listHotelGuests(rooms: readonly Room[]): HotelGuest[] {
  return rooms.flatMap((room) => room.occupants.map((occupant) => ({ ...occupant, room })));
}

function canReplaceGuest(newcomer: HotelGuest, { room, stayId }: HotelGuest): boolean {
  const remainingOccupants = room.occupants.filter((occupant) => occupant.stayId !== stayId);
  return findPlanRefusal(room, remainingOccupants, newcomer) === null;
}

function canSwapRooms(first: HotelGuest, second: HotelGuest): boolean {
  return (
    first.room.id !== second.room.id &&
    canReplaceGuest(first, second) &&
    canReplaceGuest(second, first)
  );
}

/** Returns those of `guests` with whom `guest` can swap and whose name, group or room contains `search`. */
export function listSwapCandidates(
  guests: readonly HotelGuest[],
  guest: HotelGuest,
  search: string,
): HotelGuest[] {
  const searchKey = toComparisonKey(search);
  const matchesSearch = ({ fullName, groupName, room }: HotelGuest): boolean =>
    !searchKey ||
    [fullName, groupName, room.number].some((text) => toComparisonKey(text)?.includes(searchKey));
  return guests.filter((other) => canSwapRooms(guest, other) && matchesSearch(other));
}
