import { isSameFamily } from '../../server/src/rules/roomEligibility';
import type { Assignment, Hotel, PlanPilgrim, Room, RoomPlan } from '../api/generated/api';
import { groupItems } from './collections';
import type { OccupiedRoom } from './roomOptions';

/** The server's plan, with the hotel's rooms as they were when it was made. */
export interface PlanSnapshot {
  plan: RoomPlan;
  hotel: Hotel;
  rooms: Room[];
}

/** The user's changes: a room id per pilgrim id, or null to leave the pilgrim out. */
export type PlanEdits = ReadonlyMap<string, string | null>;

export const UNASSIGNED_REASONS = [
  'noBed',
  'removed',
  'notReceived',
  'checkedOut',
  'alreadyHoused',
] as const;
export type UnassignedReason = (typeof UNASSIGNED_REASONS)[number];

export interface PlannedRoom extends OccupiedRoom {
  /** The plan's additions; `occupants` includes them. */
  assignedPilgrims: PlanPilgrim[];
}

export interface PlanDraft {
  assignments: Assignment[];
  /** Every room of the hotel. */
  rooms: PlannedRoom[];
  unassignedByReason: Map<UnassignedReason, PlanPilgrim[]>;
  /** The pilgrims who could be given a room, whether or not they have one. */
  assignableCount: number;
}

export function isAssignableReason(reason: UnassignedReason): boolean {
  return reason === 'noBed' || reason === 'removed';
}

function getUnassignedReason(plan: RoomPlan, { pilgrimId, status }: PlanPilgrim): UnassignedReason {
  switch (plan.unassigned.find((entry) => entry.pilgrimId === pilgrimId)?.code) {
    case 'NO_ELIGIBLE_ROOM':
      return 'noBed';
    case 'ALREADY_HOUSED':
      return 'alreadyHoused';
    case 'PILGRIM_NOT_RECEIVED':
      return status === 'checkedOut' ? 'checkedOut' : 'notReceived';
    case undefined:
      return 'removed';
  }
}

export function buildPlanDraft({ plan, rooms }: PlanSnapshot, edits: PlanEdits): PlanDraft {
  const roomIdsByPilgrimId = new Map([
    ...plan.assignments.map(({ pilgrimId, roomId }) => [pilgrimId, roomId] as const),
    ...edits,
  ]);
  const pilgrimsByRoomId = groupItems(
    plan.pilgrims,
    ({ pilgrimId }) => roomIdsByPilgrimId.get(pilgrimId) ?? null,
  );
  const plannedRooms = rooms.map((room): PlannedRoom => {
    const assignedPilgrims = pilgrimsByRoomId.get(room.id) ?? [];
    return { ...room, assignedPilgrims, occupants: [...room.occupants, ...assignedPilgrims] };
  });
  const noBedCount = plan.unassigned.filter(({ code }) => code === 'NO_ELIGIBLE_ROOM').length;
  return {
    assignments: plannedRooms.flatMap(({ id: roomId, assignedPilgrims }) =>
      assignedPilgrims.map(({ pilgrimId, openStayId }) => ({
        pilgrimId,
        roomId,
        expectedStayId: openStayId,
      })),
    ),
    rooms: plannedRooms,
    unassignedByReason: groupItems(pilgrimsByRoomId.get(null) ?? [], (pilgrim) =>
      getUnassignedReason(plan, pilgrim),
    ),
    assignableCount: plan.assignments.length + noBedCount,
  };
}

export function holdsOneFamily({ occupants: [first, ...others] }: OccupiedRoom): boolean {
  return !!first && others.length > 0 && others.every((other) => isSameFamily(first, other));
}
