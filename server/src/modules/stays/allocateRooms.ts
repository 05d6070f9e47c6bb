import {
  findPlanRefusal,
  findRoomRefusal,
  isSameFamily,
  type OccupantAttributes,
  type RoomConstraints,
} from '../../rules/roomEligibility.ts';
import { toComparisonKey } from '../../rules/text.ts';

interface AllocationPilgrim extends OccupantAttributes {
  pilgrimId: string;
  needsWheelchair: boolean;
}

interface AllocationRoom extends RoomConstraints {
  id: string;
  isAccessible: boolean;
  occupants: readonly OccupantAttributes[];
}

/** A working copy of a room. `groupKeys` saves normalizing its occupants' group names per pilgrim. */
interface RoomState extends AllocationRoom {
  occupants: OccupantAttributes[];
  groupKeys: Set<string | null>;
}

function createRoomState(room: AllocationRoom): RoomState {
  const groupKeys = new Set(room.occupants.map(({ groupName }) => toComparisonKey(groupName)));
  return { ...room, occupants: [...room.occupants], groupKeys };
}

/** Returns the families of two or more, largest first. */
function listFamilies(pilgrims: readonly AllocationPilgrim[]): AllocationPilgrim[][] {
  const membersByFamilyKey = Map.groupBy(pilgrims, ({ groupName, familyCode }) => {
    const keys = [toComparisonKey(groupName), toComparisonKey(familyCode)];
    return keys.includes(null) ? null : JSON.stringify(keys);
  });
  membersByFamilyKey.delete(null);
  return [...membersByFamilyKey.values()]
    .filter((members) => members.length > 1)
    .sort((first, second) => second.length - first.length);
}

/** Drops the rooms that refuse all of `pilgrims`, so that they are not tested once per pilgrim. */
function listUsableRooms(
  rooms: readonly AllocationRoom[],
  pilgrims: readonly AllocationPilgrim[],
): AllocationRoom[] {
  const samplesByKind = new Map(
    pilgrims.map((pilgrim) => [JSON.stringify([pilgrim.gender, pilgrim.groupName]), pilgrim]),
  );
  const samples = [...samplesByKind.values()];
  return rooms.filter((room) =>
    samples.some((pilgrim) => !findRoomRefusal(room, room.occupants, pilgrim)),
  );
}

function canHoldFamily(room: RoomState, family: AllocationPilgrim[]): boolean {
  return (
    room.occupants.length + family.length <= room.capacity &&
    family.every((member) => !findPlanRefusal(room, room.occupants, member))
  );
}

/** Returns the smallest room that holds `family`, an accessible one if a member needs that. */
function findFamilyRoom(
  roomsBySize: RoomState[],
  family: AllocationPilgrim[],
): RoomState | undefined {
  const accessibleRoom = family.some((member) => member.needsWheelchair)
    ? roomsBySize.find((room) => room.isAccessible && canHoldFamily(room, family))
    : undefined;
  return accessibleRoom ?? roomsBySize.find((room) => canHoldFamily(room, family));
}

/** Prefers a relative's room, then the group's. Empty family rooms come last: either gender can use them. */
function findPilgrimRoom(rooms: RoomState[], pilgrim: AllocationPilgrim): RoomState | undefined {
  const isEligible = (room: RoomState): boolean => !findPlanRefusal(room, room.occupants, pilgrim);
  const groupKey = toComparisonKey(pilgrim.groupName);
  const groupRooms = groupKey
    ? rooms.filter((room) => room.groupKeys.has(groupKey) && isEligible(room))
    : [];
  return (
    groupRooms.find((room) => room.occupants.some((occupant) => isSameFamily(occupant, pilgrim))) ??
    groupRooms[0] ??
    rooms.find((room) => room.gender !== 'family' && isEligible(room)) ??
    rooms.find(isEligible)
  );
}

/**
 * Returns a room id per pilgrim id, without the pilgrims whom no room accepts. Pure and
 * deterministic: ties follow the order of `pilgrims` and `rooms`.
 */
export function allocateRooms(
  pilgrims: readonly AllocationPilgrim[],
  rooms: readonly AllocationRoom[],
): Map<string, string> {
  const roomStates = listUsableRooms(rooms, pilgrims).map(createRoomState);
  const roomIdsByPilgrimId = new Map<string, string>();

  function assignRoom(pilgrim: AllocationPilgrim, room: RoomState | undefined): void {
    if (!room) return;
    room.occupants.push(pilgrim);
    room.groupKeys.add(toComparisonKey(pilgrim.groupName));
    roomIdsByPilgrimId.set(pilgrim.pilgrimId, room.id);
  }

  function listUnassigned(): AllocationPilgrim[] {
    return pilgrims.filter(({ pilgrimId }) => !roomIdsByPilgrimId.has(pilgrimId));
  }

  const roomsBySize = roomStates.toSorted((first, second) => first.capacity - second.capacity);
  for (const family of listFamilies(pilgrims)) {
    const room = findFamilyRoom(roomsBySize, family);
    for (const member of family) assignRoom(member, room);
  }

  const accessibleRooms = roomStates.filter((room) => room.isAccessible);
  for (const pilgrim of listUnassigned()) {
    if (pilgrim.needsWheelchair) assignRoom(pilgrim, findPilgrimRoom(accessibleRooms, pilgrim));
  }

  for (const pilgrim of listUnassigned()) assignRoom(pilgrim, findPilgrimRoom(roomStates, pilgrim));
  return roomIdsByPilgrimId;
}
