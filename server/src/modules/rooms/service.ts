import { and, eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import { filterContains, filterEquals } from '../../db/conditions.ts';
import type { Database } from '../../db/database.ts';
import { selectPage, type Page, type SortKey, type SortOrder } from '../../db/pagination.ts';
import { getOnlyRow, requireRecord, updateRecord } from '../../db/records.ts';
import { rooms } from '../../db/schema/index.ts';
import { createIdSortKey } from '../../db/sortOrders.ts';
import { textSchema } from '../../http/fieldSchemas.ts';
import { listRoomNumbers } from '../../rules/roomRange.ts';
import { assertOccupancyValid, attachOccupants, type RoomRow } from './occupancy.ts';
import type { Room, RoomInput, RoomQuery, RoomRangeInput, RoomRangeResult } from './schemas.ts';

/** Sorts shorter room numbers first, so that 999 precedes 1001. */
export function createRoomNumberSortKeys<TRow>(
  getRoomNumber: (row: TRow) => string,
): SortKey<TRow>[] {
  return [
    {
      expression: sql`length(${rooms.number})`,
      schema: z.int32(),
      getValue: (row) => [...getRoomNumber(row)].length,
    },
    { expression: rooms.number, schema: textSchema, getValue: getRoomNumber },
  ];
}

const roomNumberOrder: SortOrder<RoomRow> = {
  keys: [...createRoomNumberSortKeys((room: RoomRow) => room.number), createIdSortKey(rooms)],
};

export async function getRoom(db: Database, id: string): Promise<Room> {
  const roomRows = await db.select().from(rooms).where(eq(rooms.id, id));
  return requireRecord(await attachOccupants(db, roomRows), rooms, id);
}

export async function listRooms(db: Database, query: RoomQuery): Promise<Page<Room>> {
  const filter = and(
    filterEquals(rooms.hotelId, query.hotelId),
    filterContains([rooms.number], query.search),
  );
  const page = await selectPage(db.select().from(rooms), filter, roomNumberOrder, query);
  return { ...page, items: await attachOccupants(db, page.items) };
}

export async function createRoom(db: Database, input: RoomInput): Promise<Room> {
  const { id } = getOnlyRow(await db.insert(rooms).values(input).returning());
  return getRoom(db, id);
}

export async function updateRoom(
  db: Database,
  id: string,
  changes: Partial<RoomInput>,
): Promise<void> {
  await updateRecord(db, rooms, id, changes);
  await assertOccupancyValid(db, id);
}

/** Rooms that the hotel already has stay as they are. */
export async function createRoomRange(
  db: Database,
  input: RoomRangeInput,
): Promise<RoomRangeResult> {
  const { hotelId, capacity, gender, isAccessible } = input;
  const values = listRoomNumbers(input).map((number) => ({
    hotelId,
    number,
    capacity,
    gender,
    isAccessible,
  }));
  const createdRooms = await db
    .insert(rooms)
    .values(values)
    .onConflictDoNothing()
    .returning({ id: rooms.id });
  return { createdCount: createdRooms.length, skippedCount: values.length - createdRooms.length };
}
