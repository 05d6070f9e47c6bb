import type { Gender, RoomGender } from './enums.ts';
import { toComparisonKey } from './text.ts';

export type RoomRefusalCode = 'ROOM_FULL' | 'GENDER_MISMATCH' | 'GROUP_MISMATCH';
export type PlanRefusalCode = RoomRefusalCode | 'FAMILY_MISMATCH';

export interface RoomConstraints {
  capacity: number;
  gender: RoomGender;
}

export interface OccupantAttributes {
  gender: Gender;
  readonly groupName: string | null;
  readonly familyCode: string | null;
}

/** `findRoomRefusal` or `findPlanRefusal`. */
export type EligibilityRule = (
  room: RoomConstraints,
  occupants: readonly OccupantAttributes[],
  pilgrim: OccupantAttributes,
) => PlanRefusalCode | null;

interface OccupantKeys {
  groupKey: string | null;
  /** Unique across groups; null without both a group and a family code. */
  familyKey: string | null;
}

// A plan compares each pilgrim with thousands of occupants, and normalization would dominate it.
const keysByOccupant = new WeakMap<OccupantAttributes, OccupantKeys>();

export function getOccupantKeys(occupant: OccupantAttributes): OccupantKeys {
  const cachedKeys = keysByOccupant.get(occupant);
  if (cachedKeys) return cachedKeys;
  const groupKey = toComparisonKey(occupant.groupName);
  const codeKey = toComparisonKey(occupant.familyCode);
  const keys = { groupKey, familyKey: groupKey && codeKey && JSON.stringify([groupKey, codeKey]) };
  keysByOccupant.set(occupant, keys);
  return keys;
}

export function isSameGroup(first: OccupantAttributes, second: OccupantAttributes): boolean {
  const { groupKey } = getOccupantKeys(first);
  return groupKey !== null && groupKey === getOccupantKeys(second).groupKey;
}

export function isSameFamily(first: OccupantAttributes, second: OccupantAttributes): boolean {
  const { familyKey } = getOccupantKeys(first);
  return familyKey !== null && familyKey === getOccupantKeys(second).familyKey;
}

/** Returns why `pilgrim` cannot join `occupants` in `room`, or null if the check-in is allowed. */
export function findRoomRefusal(
  room: RoomConstraints,
  occupants: readonly OccupantAttributes[],
  pilgrim: OccupantAttributes,
): RoomRefusalCode | null {
  if (room.gender !== 'family' && room.gender !== pilgrim.gender) return 'GENDER_MISMATCH';
  if (occupants.length >= room.capacity) return 'ROOM_FULL';
  if (room.gender === 'family' && !occupants.every((occupant) => isSameGroup(occupant, pilgrim))) {
    return 'GROUP_MISMATCH';
  }
  return null;
}

/** Returns the first rule that `occupants` together break in `room`, or null. */
export function findOccupancyViolation(
  room: RoomConstraints,
  occupants: readonly OccupantAttributes[],
): RoomRefusalCode | null {
  for (const [index, occupant] of occupants.entries()) {
    const refusal = findRoomRefusal(room, occupants.slice(0, index), occupant);
    if (refusal) return refusal;
  }
  return null;
}

/** True if an occupant has the other gender than `pilgrim` and is not of the same family. */
function mixesUnrelatedGenders(
  occupants: readonly OccupantAttributes[],
  pilgrim: OccupantAttributes,
): boolean {
  return occupants.some(
    (occupant) => occupant.gender !== pilgrim.gender && !isSameFamily(occupant, pilgrim),
  );
}

/** The rule of a plan, batch or swap, where nobody is asked to confirm a mixed room. */
export function findPlanRefusal(
  room: RoomConstraints,
  occupants: readonly OccupantAttributes[],
  pilgrim: OccupantAttributes,
): PlanRefusalCode | null {
  return (
    findRoomRefusal(room, occupants, pilgrim) ??
    (mixesUnrelatedGenders(occupants, pilgrim) ? 'FAMILY_MISMATCH' : null)
  );
}
