import {
  findRoomRefusal,
  isSameGroup,
  type OccupantAttributes,
  type RoomRefusalCode,
} from '../../server/src/rules/roomEligibility';
import type { Room } from '../api/generated/api';

export interface RoomOption {
  room: Room;
  refusal: RoomRefusalCode | 'SAME_ROOM' | null;
  hasGroupMember: boolean;
}

type RoomCandidate = OccupantAttributes & { id: string; needsWheelchair: boolean };

/** Sorts eligible rooms first; among them those that suit a wheelchair need, then the group's. */
export function buildRoomOptions(rooms: readonly Room[], pilgrim: RoomCandidate): RoomOption[] {
  function scoreOption({ room, refusal, hasGroupMember }: RoomOption): number {
    if (refusal) return -1;
    return (pilgrim.needsWheelchair && room.isAccessible ? 2 : 0) + (hasGroupMember ? 1 : 0);
  }
  return rooms
    .map((room): RoomOption => {
      const isCurrentRoom = room.occupants.some((occupant) => occupant.pilgrimId === pilgrim.id);
      return {
        room,
        refusal: isCurrentRoom ? 'SAME_ROOM' : findRoomRefusal(room, room.occupants, pilgrim),
        hasGroupMember: room.occupants.some((occupant) => isSameGroup(occupant, pilgrim)),
      };
    })
    .sort((first, second) => scoreOption(second) - scoreOption(first));
}
