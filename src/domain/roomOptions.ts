import {
  isSameGroup,
  type EligibilityRule,
  type OccupantAttributes,
  type PlanRefusalCode,
} from '../../server/src/rules/roomEligibility';
import type { Occupant, Room } from '../api/generated/api';

/** A room whose occupants may include pilgrims of a plan, who have no stay in it yet. */
export type OccupiedRoom = Omit<Room, 'occupants' | 'freeBedCount'> & {
  occupants: Omit<Occupant, 'stayId'>[];
};

export interface RoomOption {
  room: OccupiedRoom;
  refusal: PlanRefusalCode | 'SAME_ROOM' | null;
  hasGroupMember: boolean;
}

export type RoomCandidate = OccupantAttributes & { id: string; needsWheelchair: boolean };

/** Sorts eligible rooms first; among them those that suit a wheelchair need, then the group's. */
export function buildRoomOptions(
  rooms: readonly OccupiedRoom[],
  pilgrim: RoomCandidate,
  findRefusal: EligibilityRule,
): RoomOption[] {
  function scoreOption({ room, refusal, hasGroupMember }: RoomOption): number {
    if (refusal) return -1;
    return (pilgrim.needsWheelchair && room.isAccessible ? 2 : 0) + (hasGroupMember ? 1 : 0);
  }
  return rooms
    .map((room): RoomOption => {
      const isCurrentRoom = room.occupants.some((occupant) => occupant.pilgrimId === pilgrim.id);
      return {
        room,
        refusal: isCurrentRoom ? 'SAME_ROOM' : findRefusal(room, room.occupants, pilgrim),
        hasGroupMember: room.occupants.some((occupant) => isSameGroup(occupant, pilgrim)),
      };
    })
    .sort((first, second) => scoreOption(second) - scoreOption(first));
}
