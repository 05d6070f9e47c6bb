import type { Database } from '../../db/database.ts';
import { rooms, stays } from '../../db/schema/index.ts';
import { ApiError } from '../../http/apiError.ts';
import type { ActorContext } from '../../http/defineRoute.ts';
import type {
  EligibilityRule,
  OccupantAttributes,
  PlanRefusalCode,
} from '../../rules/roomEligibility.ts';
import { recordPilgrimEvents } from '../pilgrims/history.ts';
import type { PilgrimRow } from '../pilgrims/queries.ts';
import { lockRooms } from '../rooms/occupancy.ts';
import { notifyFilledHotels } from './notifications.ts';
import { getOpenStaysByPilgrimId, getStays } from './queries.ts';
import { createRecordLookup } from './recordLookup.ts';
import type { Assignment, Stay } from './schemas.ts';
import { closeStays, createStayChangedError, lockPilgrims, setPilgrimStatus } from './stayState.ts';

const REFUSAL_MESSAGES: Record<PlanRefusalCode, string> = {
  ROOM_FULL: 'Room just filled',
  GENDER_MISMATCH: "Pilgrim's gender does not match the room's",
  GROUP_MISMATCH: 'Family room is occupied by another group',
  FAMILY_MISMATCH: 'Room would mix genders without a shared familyCode',
};

/** An assignment whose pilgrim this transaction has locked. */
interface LockedAssignment {
  pilgrim: PilgrimRow;
  roomId: string;
  openStay?: Stay;
}

/** Locks the pilgrims and verifies that each one's open stay is `expectedStayId`. */
export async function lockAssignments(
  db: Database,
  assignments: Assignment[],
): Promise<LockedAssignment[]> {
  const pilgrimIds = assignments.map(({ pilgrimId }) => pilgrimId);
  const getLockedPilgrim = await lockPilgrims(db, pilgrimIds);
  const openStays = await getOpenStaysByPilgrimId(db, pilgrimIds);
  return assignments.map(({ pilgrimId, roomId, expectedStayId = null }) => {
    const pilgrim = getLockedPilgrim(pilgrimId);
    const openStay = openStays.get(pilgrimId);
    if ((openStay?.id ?? null) !== expectedStayId) {
      throw createStayChangedError(pilgrimId, expectedStayId);
    }
    return { pilgrim, roomId, openStay };
  });
}

function assertPilgrimAssignable({ pilgrim, roomId, openStay }: LockedAssignment): void {
  if (!openStay && pilgrim.status !== 'received') {
    throw new ApiError(
      'PILGRIM_NOT_RECEIVED',
      `Only a received pilgrim can be housed: pilgrimId=${pilgrim.id}, status=${pilgrim.status}`,
      { pilgrimId: pilgrim.id },
    );
  }
  if (openStay?.roomId === roomId) {
    throw new ApiError(
      'SAME_ROOM',
      `Stay is already in this room: stayId=${openStay.id}, roomId=${roomId}`,
      { pilgrimId: pilgrim.id },
    );
  }
}

/** Locks only the target rooms: a room that loses an occupant cannot break a rule. */
async function lockAndValidateRooms(
  db: Database,
  assignments: LockedAssignment[],
  findRefusal: EligibilityRule,
): Promise<void> {
  const assignmentsByRoomId = Map.groupBy(assignments, ({ roomId }) => roomId);
  const getLockedRoom = createRecordLookup(
    await lockRooms(db, [...assignmentsByRoomId.keys()]),
    rooms,
  );
  for (const [roomId, roomAssignments] of assignmentsByRoomId) {
    const room = getLockedRoom(roomId);
    const occupants: OccupantAttributes[] = [...room.occupants];
    for (const { pilgrim } of roomAssignments) {
      const refusal = findRefusal(room, occupants, pilgrim);
      if (refusal) {
        const message = `${REFUSAL_MESSAGES[refusal]}: roomId=${roomId}, pilgrimId=${pilgrim.id}`;
        throw new ApiError(refusal, message, { roomId, roomNumber: room.number });
      }
      occupants.push(pilgrim);
    }
  }
}

/** The one write path of check-ins, moves, batches and swaps. Returns the new stays. */
export async function assignRooms(
  context: ActorContext,
  assignments: LockedAssignment[],
  findRefusal: EligibilityRule,
): Promise<Stay[]> {
  const { db, actor, now } = context;
  assignments.forEach(assertPilgrimAssignable);

  // Close the old stays first, so that the rooms are validated on their final occupancy.
  const oldStays = assignments.flatMap(({ openStay }) => openStay ?? []);
  await closeStays(
    context,
    oldStays.map(({ id }) => id),
  );
  await lockAndValidateRooms(db, assignments, findRefusal);

  const insertedRows = await db
    .insert(stays)
    .values(
      assignments.map(({ pilgrim, roomId }) => ({
        pilgrimId: pilgrim.id,
        roomId,
        checkInAt: now,
        byStaff: actor.id,
      })),
    )
    .returning({ id: stays.id });
  // A move also writes the pilgrim's row, so that cache deltas carry the new room.
  await setPilgrimStatus(
    db,
    assignments.map(({ pilgrim }) => pilgrim.id),
    'housed',
  );
  await recordPilgrimEvents(
    context,
    assignments.map(({ pilgrim, roomId, openStay }) => ({
      pilgrimId: pilgrim.id,
      kind: openStay ? 'moved' : 'checkedIn',
      roomId,
    })),
  );

  const newStays = await getStays(
    db,
    insertedRows.map(({ id }) => id),
  );
  await notifyFilledHotels(context, oldStays, newStays);
  return newStays;
}
