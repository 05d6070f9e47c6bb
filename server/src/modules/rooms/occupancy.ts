import { and, eq, isNull } from 'drizzle-orm';
import { matchAny } from '../../db/conditions.ts';
import type { Database } from '../../db/database.ts';
import { requireRecord } from '../../db/records.ts';
import { pilgrims, rooms, stays } from '../../db/schema/index.ts';
import { ApiError } from '../../http/apiError.ts';
import { findOccupancyViolation } from '../../rules/roomEligibility.ts';
import type { Room } from './schemas.ts';

export type RoomRow = typeof rooms.$inferSelect;

/** Adds each room's current occupants and free bed count. */
export async function attachOccupants(db: Database, roomRows: RoomRow[]): Promise<Room[]> {
  const openStays = await db
    .select({
      roomId: stays.roomId,
      occupant: {
        stayId: stays.id,
        pilgrimId: pilgrims.id,
        fullName: pilgrims.fullName,
        gender: pilgrims.gender,
        groupName: pilgrims.groupName,
        familyCode: pilgrims.familyCode,
        needsWheelchair: pilgrims.needsWheelchair,
      },
    })
    .from(stays)
    .innerJoin(pilgrims, eq(pilgrims.id, stays.pilgrimId))
    .where(
      and(
        matchAny(
          stays.roomId,
          roomRows.map((room) => room.id),
        ),
        isNull(stays.checkOutAt),
      ),
    )
    .orderBy(stays.checkInAt, pilgrims.fullName);
  const staysByRoomId = Map.groupBy(openStays, (stay) => stay.roomId);
  return roomRows.map((room) => {
    const occupants = (staysByRoomId.get(room.id) ?? []).map((stay) => stay.occupant);
    return { ...room, occupants, freeBedCount: room.capacity - occupants.length };
  });
}

/** Locks rooms in id order until the transaction ends and returns them with their occupants. */
export async function lockRooms(db: Database, ids: string[]): Promise<Room[]> {
  const roomRows = await db
    .select()
    .from(rooms)
    .where(matchAny(rooms.id, ids))
    .orderBy(rooms.id)
    .for('no key update');
  // Read the occupants in a separate statement: READ COMMITTED takes its snapshot before the
  // row lock is granted.
  return attachOccupants(db, roomRows);
}

async function lockRoom(db: Database, id: string): Promise<Room> {
  return requireRecord(await lockRooms(db, [id]), rooms, id);
}

/** Call after editing a room or an occupant; the error rolls the edit back. */
export async function assertOccupancyValid(db: Database, roomId: string): Promise<void> {
  const room = await lockRoom(db, roomId);
  const violation = findOccupancyViolation(room, room.occupants);
  if (violation) {
    throw new ApiError(
      'OCCUPANCY_CONFLICT',
      `Edit conflicts with the room's occupants: roomId=${roomId}, violation=${violation}`,
      {
        violation,
        roomNumber: room.number,
      },
    );
  }
}
