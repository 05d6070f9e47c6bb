import {
  findPlanRefusal,
  findRoomRefusal,
  getOccupantKeys,
  isSameFamily,
  isSameGroup,
  type OccupantAttributes,
  type RoomConstraints,
} from '../../rules/roomEligibility.ts';

interface AllocationPilgrim extends OccupantAttributes {
  pilgrimId: string;
  needsWheelchair: boolean;
}

interface AllocationRoom extends RoomConstraints {
  id: string;
  isAccessible: boolean;
  occupants: readonly OccupantAttributes[];
}

/** A working copy of a room, to which the plan adds occupants. */
interface RoomState extends AllocationRoom {
  occupants: OccupantAttributes[];
}

/** Returns the families of two or more, largest first. */
function listFamilies(pilgrims: readonly AllocationPilgrim[]): AllocationPilgrim[][] {
  const membersByFamilyKey = Map.groupBy(pilgrims, (pilgrim) => getOccupantKeys(pilgrim).familyKey);
  membersByFamilyKey.delete(null);
  return [...membersByFamilyKey.values()]
    .filter((members) => members.length > 1)
    .sort((first, second) => second.length - first.length);
}

/** Drops the rooms that refuse everyone. A room judges only gender and group, so one of each is tested. */
function listUsableRooms(
  pilgrims: readonly AllocationPilgrim[],
  rooms: readonly AllocationRoom[],
): AllocationRoom[] {
  const representatives = [
    ...new Map(
      pilgrims.map((pilgrim) => [pilgrim.gender + (pilgrim.groupName ?? ''), pilgrim]),
    ).values(),
  ];
  return rooms.filter((room) =>
    representatives.some((pilgrim) => !findRoomRefusal(room, room.occupants, pilgrim)),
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
  const groupRooms = rooms.filter(
    (room) => room.occupants.some((occupant) => isSameGroup(occupant, pilgrim)) && isEligible(room),
  );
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
  const roomStates = listUsableRooms(pilgrims, rooms).map((room) => ({
    ...room,
    occupants: [...room.occupants],
  }));
  const roomIdsByPilgrimId = new Map<string, string>();

  function assignRoom(pilgrim: AllocationPilgrim, room: RoomState | undefined): void {
    if (!room) return;
    room.occupants.push(pilgrim);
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
