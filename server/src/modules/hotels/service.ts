import { and, count, eq, getTableColumns, gt, isNull, sql } from 'drizzle-orm';
import { filterContains, filterEquals } from '../../db/conditions.ts';
import type { Database } from '../../db/database.ts';
import { selectPage, type Page } from '../../db/pagination.ts';
import { getOnlyRow, requireRecord } from '../../db/records.ts';
import { hotels, rooms, stays } from '../../db/schema/index.ts';
import { createNameOrder } from '../../db/sortOrders.ts';
import type { Hotel, HotelInput, HotelQuery } from './schemas.ts';

function selectHotels(db: Database) {
  const capacity = db
    .select({
      roomCount: count().as('room_count'),
      bedCount: sql<number>`coalesce(sum(${rooms.capacity}), 0)::int`.as('bed_count'),
    })
    .from(rooms)
    .where(eq(rooms.hotelId, hotels.id))
    .as('capacity');
  const occupancy = db
    .select({ openStayCount: count().as('open_stay_count') })
    .from(stays)
    .where(and(eq(stays.hotelId, hotels.id), isNull(stays.checkOutAt)))
    .as('occupancy');
  return db
    .select({
      ...getTableColumns(hotels),
      roomCount: capacity.roomCount,
      bedCount: capacity.bedCount,
      freeBedCount: sql<number>`(${capacity.bedCount} - ${occupancy.openStayCount})::int`,
    })
    .from(hotels)
    .crossJoinLateral(capacity)
    .crossJoinLateral(occupancy);
}

export async function getHotel(db: Database, id: string): Promise<Hotel> {
  return requireRecord(await selectHotels(db).where(eq(hotels.id, id)), hotels, id);
}

/** Cheaper than `getHotel`: it stops at the first room with a free bed. */
export async function hasFreeBed(db: Database, hotelId: string): Promise<boolean> {
  const occupancy = db
    .select({ openStayCount: count().as('open_stay_count') })
    .from(stays)
    .where(and(eq(stays.roomId, rooms.id), isNull(stays.checkOutAt)))
    .as('occupancy');
  const roomRows = await db
    .select({ id: rooms.id })
    .from(rooms)
    .crossJoinLateral(occupancy)
    .where(and(eq(rooms.hotelId, hotelId), gt(rooms.capacity, occupancy.openStayCount)))
    .limit(1);
  return roomRows.length > 0;
}

export function listHotels(db: Database, query: HotelQuery): Promise<Page<Hotel>> {
  const filter = and(
    filterContains([hotels.name], query.search),
    filterEquals(hotels.city, query.city),
  );
  return selectPage(selectHotels(db), filter, createNameOrder(hotels), query);
}

export async function createHotel(db: Database, input: HotelInput): Promise<Hotel> {
  const { id } = getOnlyRow(await db.insert(hotels).values(input).returning());
  return getHotel(db, id);
}
