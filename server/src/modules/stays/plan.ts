import { asc, eq } from 'drizzle-orm';
import { matchAny } from '../../db/conditions.ts';
import type { Database } from '../../db/database.ts';
import { hotels, pilgrims, rooms } from '../../db/schema/index.ts';
import { requireRecord } from '../../db/records.ts';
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
async function getPlanPilgrims(db: Database, ids: string[]): Promise<PlanPilgrim[]> {
  const { id, fullName, gender, groupName, familyCode, needsWheelchair, status } = pilgrims;
  const rows = await db
    .select({ id, fullName, gender, groupName, familyCode, needsWheelchair, status })
    .from(pilgrims)
    .where(matchAny(id, ids))
    .orderBy(pilgrims.groupKey, familyCode, fullName, id);
  const requirePilgrim = createRecordLookup(rows, pilgrims);
  ids.forEach(requirePilgrim);
  return rows.map(({ id: pilgrimId, ...fields }) => ({ pilgrimId, ...fields }));
}

/** Proposes a room in the hotel for each pilgrim. Takes no lock and saves nothing. */
export async function planStays(
  db: Database,
  { hotelId, pilgrimIds }: PlanInput,
): Promise<RoomPlan> {
  const hotelRooms = await getHotelRooms(db, hotelId);
  const planPilgrims = await getPlanPilgrims(db, pilgrimIds);
  const openStays = await getOpenStaysByPilgrimId(db, pilgrimIds);

  function findExclusion({ pilgrimId, status }: PlanPilgrim): UnassignedCode | null {
    if (status !== 'received' && status !== 'housed') return 'PILGRIM_NOT_RECEIVED';
    return openStays.get(pilgrimId)?.hotelId === hotelId ? 'ALREADY_HOUSED' : null;
  }

  const candidates = planPilgrims.filter((pilgrim) => !findExclusion(pilgrim));
  const roomIdsByPilgrimId = allocateRooms(candidates, hotelRooms);
  const plan: RoomPlan = { assignments: [], unassigned: [], pilgrims: planPilgrims };
  for (const pilgrim of planPilgrims) {
    const { pilgrimId } = pilgrim;
    const roomId = roomIdsByPilgrimId.get(pilgrimId);
    const expectedStayId = openStays.get(pilgrimId)?.id ?? null;
    if (roomId) plan.assignments.push({ pilgrimId, roomId, expectedStayId });
    else plan.unassigned.push({ pilgrimId, code: findExclusion(pilgrim) ?? 'NO_ELIGIBLE_ROOM' });
  }
  return plan;
}
