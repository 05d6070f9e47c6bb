import type { Database } from '../../db/database.ts';
import { getOnlyRow, updateRecord } from '../../db/records.ts';
import { pilgrims, stays } from '../../db/schema/index.ts';
import { ApiError } from '../../http/apiError.ts';
import type { ActorContext } from '../../http/defineRoute.ts';
import { findRoomRefusal, type RoomRefusalCode } from '../../rules/roomEligibility.ts';
import { recordPilgrimEvents } from '../pilgrims/history.ts';
import { getPilgrim, lockPilgrim, type PilgrimRow } from '../pilgrims/queries.ts';
import type { Pilgrim } from '../pilgrims/schemas.ts';
import { lockRoom } from '../rooms/occupancy.ts';
import { getStay } from './queries.ts';
import type { Stay, StayInput } from './schemas.ts';

const REFUSAL_MESSAGES: Record<RoomRefusalCode, string> = {
  ROOM_FULL: 'Room just filled',
  GENDER_MISMATCH: "Pilgrim's gender does not match the room's",
  GROUP_MISMATCH: 'Family room is occupied by another group',
};

/** Opens a stay for the locked `pilgrim`, who must have no open stay. */
async function openStay(
  context: ActorContext,
  pilgrim: PilgrimRow,
  roomId: string,
  kind: 'checkedIn' | 'moved',
): Promise<Stay> {
  const { db, actor, now } = context;
  const room = await lockRoom(db, roomId);
  const refusal = findRoomRefusal(room, room.occupants, pilgrim);
  if (refusal) {
    const message = `${REFUSAL_MESSAGES[refusal]}: roomId=${roomId}, pilgrimId=${pilgrim.id}`;
    throw new ApiError(refusal, message, { roomId, roomNumber: room.number });
  }
  const values = { pilgrimId: pilgrim.id, roomId, checkInAt: now, byStaff: actor.id };
  const { id } = getOnlyRow(await db.insert(stays).values(values).returning());
  // A move also writes the pilgrim's row, so that cache deltas carry the new room.
  await updateRecord(db, pilgrims, pilgrim.id, { status: 'housed' });
  await recordPilgrimEvents(context, [{ pilgrimId: pilgrim.id, kind, roomId }]);
  return getStay(db, id);
}

/** Locks the stay's pilgrim, which serializes every change to that pilgrim's stays. */
async function lockOpenStay(
  db: Database,
  stayId: string,
): Promise<{ stay: Stay; pilgrim: PilgrimRow }> {
  const { pilgrimId } = await getStay(db, stayId);
  const pilgrim = await lockPilgrim(db, pilgrimId);
  // Read again: another request may have closed the stay while this one waited for the lock.
  const stay = await getStay(db, stayId);
  if (stay.checkOutAt)
    throw new ApiError('STAY_CHANGED', `Stay is already closed: stayId=${stayId}`);
  return { stay, pilgrim };
}

export async function checkInPilgrim(
  context: ActorContext,
  { pilgrimId, roomId }: StayInput,
): Promise<Stay> {
  const pilgrim = await lockPilgrim(context.db, pilgrimId);
  if (pilgrim.status !== 'received') {
    const code = pilgrim.status === 'housed' ? 'ALREADY_HOUSED' : 'PILGRIM_NOT_RECEIVED';
    throw new ApiError(
      code,
      `Only a received pilgrim can be housed: pilgrimId=${pilgrimId}, status=${pilgrim.status}`,
    );
  }
  return openStay(context, pilgrim, roomId, 'checkedIn');
}

export async function moveStay(
  context: ActorContext,
  stayId: string,
  roomId: string,
): Promise<Stay> {
  const { stay, pilgrim } = await lockOpenStay(context.db, stayId);
  if (stay.roomId === roomId) {
    throw new ApiError(
      'SAME_ROOM',
      `Stay is already in this room: stayId=${stayId}, roomId=${roomId}`,
    );
  }
  await updateRecord(context.db, stays, stayId, { checkOutAt: context.now });
  return openStay(context, pilgrim, roomId, 'moved');
}

export async function checkOutStay(context: ActorContext, stayId: string): Promise<Stay> {
  const { db, now } = context;
  const { stay } = await lockOpenStay(db, stayId);
  await updateRecord(db, stays, stayId, { checkOutAt: now });
  await updateRecord(db, pilgrims, stay.pilgrimId, { status: 'checkedOut' });
  await recordPilgrimEvents(context, [
    { pilgrimId: stay.pilgrimId, kind: 'checkedOut', roomId: stay.roomId },
  ]);
  return getStay(db, stayId);
}

export async function reactivatePilgrim(
  context: ActorContext,
  pilgrimId: string,
): Promise<Pilgrim> {
  const { db } = context;
  const { status } = await lockPilgrim(db, pilgrimId);
  if (status !== 'checkedOut') {
    throw new ApiError(
      'PILGRIM_NOT_CHECKED_OUT',
      `Only a checked-out pilgrim can be reactivated: pilgrimId=${pilgrimId}, status=${status}`,
    );
  }
  await updateRecord(db, pilgrims, pilgrimId, { status: 'received' });
  await recordPilgrimEvents(context, [{ pilgrimId, kind: 'reactivated' }]);
  return getPilgrim(db, pilgrimId);
}
