import { findPlanRefusal } from '../../server/src/rules/roomEligibility';
import { toComparisonKey } from '../../server/src/rules/text';
import type { Occupant, Room, RoomGender } from '../api/generated/api';

export interface HotelOccupant extends Occupant {
  room: Room;
}

export function countFreeBeds(rooms: readonly Room[], gender: RoomGender): number {
  return rooms
    .filter((room) => room.gender === gender)
    .reduce((total, room) => total + room.freeBedCount, 0);
}

export function listHotelOccupants(rooms: readonly Room[]): HotelOccupant[] {
  return rooms.flatMap((room) => room.occupants.map((occupant) => ({ ...occupant, room })));
}

function canReplaceOccupant(replacement: HotelOccupant, { room, stayId }: HotelOccupant): boolean {
  const remainingOccupants = room.occupants.filter((occupant) => occupant.stayId !== stayId);
  return findPlanRefusal(room, remainingOccupants, replacement) === null;
}

function canSwapRooms(first: HotelOccupant, second: HotelOccupant): boolean {
  return (
    first.room.id !== second.room.id &&
    canReplaceOccupant(first, second) &&
    canReplaceOccupant(second, first)
  );
}

/** Returns those of `occupants` with whom `occupant` can swap and whose name, group or room contains `search`. */
export function listSwapCandidates(
  occupants: readonly HotelOccupant[],
  occupant: HotelOccupant,
  search: string,
): HotelOccupant[] {
  const searchKey = toComparisonKey(search);
  const matchesSearch = ({ fullName, groupName, room }: HotelOccupant): boolean =>
    !searchKey ||
    [fullName, groupName, room.number].some((text) => toComparisonKey(text)?.includes(searchKey));
  return occupants.filter((other) => canSwapRooms(occupant, other) && matchesSearch(other));
}
