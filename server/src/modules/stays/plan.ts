import { asc, eq } from 'drizzle-orm';
import { matchAny } from '../../db/conditions.ts';
import type { Database } from '../../db/database.ts';
import { requireRecord } from '../../db/records.ts';
import { hotels, pilgrims, rooms } from '../../db/schema/index.ts';
import type { PilgrimRow } from '../pilgrims/queries.ts';
import { attachOccupants, type RoomRow } from '../rooms/occupancy.ts';
import type { Room } from '../rooms/schemas.ts';
import { createRoomNumberSortKeys } from '../rooms/service.ts';
import { allocateRooms } from './allocateRooms.ts';
import { getOpenStaysByPilgrimId } from './queries.ts';
import { createRecordLookup } from './recordLookup.ts';
import type { PlanInput, PlanPilgrim, RoomPlan, UnassignedCode } from './schemas.ts';

async function getHotelRooms(db: Database, hotelId: string): Promise<Room[]> {
  requireRecord(await db.select().from(hotels).where(eq(hotels.id, hotelId)), hotels, hotelId);
  const sortKeys = createRoomNumberSortKeys((room: RoomRow) => room.number);
  const roomRows = await db
    .select()
    .from(rooms)
    .where(eq(rooms.hotelId, hotelId))
    .orderBy(...sortKeys.map((key) => asc(key.expression)));
  return attachOccupants(db, roomRows);
}

/** Sorts relatives together, and makes the plan independent of the order of `ids`. */
async function getPilgrimRows(db: Database, ids: string[]): Promise<PilgrimRow[]> {
  const rows = await db
    .select()
    .from(pilgrims)
    .where(matchAny(pilgrims.id, ids))
    .orderBy(pilgrims.groupKey, pilgrims.familyCode, pilgrims.fullName, pilgrims.id);
  const requirePilgrim = createRecordLookup(rows, pilgrims);
  ids.forEach(requirePilgrim);
  return rows;
}

function toPlanPilgrim(row: PilgrimRow, openStayId: string | null): PlanPilgrim {
  return {
    pilgrimId: row.id,
    fullName: row.fullName,
    gender: row.gender,
    nationality: row.nationality,
    passportNo: row.passportNo,
    nationalId: row.nationalId,
    groupName: row.groupName,
    familyCode: row.familyCode,
    needsWheelchair: row.needsWheelchair,
    status: row.status,
    openStayId,
  };
}

/** Proposes a room in the hotel for each pilgrim. Takes no lock and saves nothing. */
export async function planStays(
  db: Database,
  { hotelId, pilgrimIds }: PlanInput,
): Promise<RoomPlan> {
  const hotelRooms = await getHotelRooms(db, hotelId);
  const openStays = await getOpenStaysByPilgrimId(db, pilgrimIds);
  const planPilgrims = (await getPilgrimRows(db, pilgrimIds)).map((row) =>
    toPlanPilgrim(row, openStays.get(row.id)?.id ?? null),
  );

  function findExclusion({ pilgrimId, status }: PlanPilgrim): UnassignedCode | null {
    if (status !== 'received' && status !== 'housed') return 'PILGRIM_NOT_RECEIVED';
    return openStays.get(pilgrimId)?.hotelId === hotelId ? 'ALREADY_HOUSED' : null;
  }

  const candidates = planPilgrims.filter((pilgrim) => !findExclusion(pilgrim));
  const roomIdsByPilgrimId = allocateRooms(candidates, hotelRooms);
  const plan: RoomPlan = { assignments: [], unassigned: [], pilgrims: planPilgrims };
  for (const pilgrim of planPilgrims) {
    const { pilgrimId, openStayId: expectedStayId } = pilgrim;
    const roomId = roomIdsByPilgrimId.get(pilgrimId);
    if (roomId) plan.assignments.push({ pilgrimId, roomId, expectedStayId });
    else plan.unassigned.push({ pilgrimId, code: findExclusion(pilgrim) ?? 'NO_ELIGIBLE_ROOM' });
  }
  return plan;
}
