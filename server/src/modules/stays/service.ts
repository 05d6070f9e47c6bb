import { getOnlyRow } from '../../db/records.ts';
import { ApiError } from '../../http/apiError.ts';
import type { ActorContext } from '../../http/defineRoute.ts';
import {
  findPlanRefusal,
  findRoomRefusal,
  type EligibilityRule,
} from '../../rules/roomEligibility.ts';
import { lockPilgrim } from '../pilgrims/queries.ts';
import { assignRooms, lockAssignments } from './assignRooms.ts';
import { notifyGroupHoused, notifyPilgrimMoved } from './notifications.ts';
import { getStay, getStays } from './queries.ts';
import type { Assignment, MoveInput, Stay, StayInput } from './schemas.ts';

function buildMove(stay: Stay, roomId: string): Assignment {
  return { pilgrimId: stay.pilgrimId, roomId, expectedStayId: stay.id };
}

function getEligibilityRule(requiresSameFamily = false): EligibilityRule {
  return requiresSameFamily ? findPlanRefusal : findRoomRefusal;
}

export async function checkInPilgrim(
  context: ActorContext,
  { pilgrimId, roomId, requiresSameFamily }: StayInput,
): Promise<Stay> {
  const pilgrim = await lockPilgrim(context.db, pilgrimId);
  if (pilgrim.status === 'housed') {
    throw new ApiError('ALREADY_HOUSED', `Pilgrim has an open stay: pilgrimId=${pilgrimId}`);
  }
  return getOnlyRow(
    await assignRooms(context, [{ pilgrim, roomId }], getEligibilityRule(requiresSameFamily)),
  );
}

export async function moveStay(
  context: ActorContext,
  stayId: string,
  { roomId, requiresSameFamily }: MoveInput,
): Promise<Stay> {
  const oldStay = await getStay(context.db, stayId);
  const moves = await lockAssignments(context.db, [buildMove(oldStay, roomId)]);
  const newStay = getOnlyRow(
    await assignRooms(context, moves, getEligibilityRule(requiresSameFamily)),
  );
  await notifyPilgrimMoved(context, newStay);
  return newStay;
}

export async function saveStayBatch(
  context: ActorContext,
  assignments: Assignment[],
): Promise<Stay[]> {
  const lockedAssignments = await lockAssignments(context.db, assignments);
  const newStays = await assignRooms(context, lockedAssignments, findPlanRefusal);
  await notifyGroupHoused(context, newStays);
  return newStays;
}

export async function swapStays(context: ActorContext, stayIds: string[]): Promise<Stay[]> {
  const [first, second] = await getStays(context.db, stayIds);
  if (!first || !second) throw new Error(`Expected two stays: stayCount=${stayIds.length}`);
  const moves = await lockAssignments(context.db, [
    buildMove(first, second.roomId),
    buildMove(second, first.roomId),
  ]);
  const newStays = await assignRooms(context, moves, findPlanRefusal);
  for (const stay of newStays) await notifyPilgrimMoved(context, stay);
  return newStays;
}
