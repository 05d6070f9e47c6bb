import { and, eq, isNull, sql } from 'drizzle-orm';
import { filterEquals, matchAny } from '../../db/conditions.ts';
import { definePreparedQuery, type Database } from '../../db/database.ts';
import { selectPage, type Page, type SortOrder } from '../../db/pagination.ts';
import { requireRecord } from '../../db/records.ts';
import { flights, guides, hotels, pilgrims, rooms, staff, stays } from '../../db/schema/index.ts';
import { createIdSortKey } from '../../db/sortOrders.ts';
import { textSchema } from '../../http/fieldSchemas.ts';
import { toComparisonKey } from '../../rules/text.ts';
import type { Pilgrim, PilgrimQuery } from './schemas.ts';
import { filterBySearch, planSearch } from './search.ts';

export type PilgrimRow = typeof pilgrims.$inferSelect;

/** A pilgrim's flight id, or their arrival date without a flight. */
export const pilgrimArrivalId = sql<string>`coalesce(${pilgrims.flightId}::text, ${pilgrims.arrivalDate}::text)`;

const nameOrder: SortOrder<Pick<Pilgrim, 'id' | 'fullName'>> = {
  keys: [
    { expression: pilgrims.fullName, schema: textSchema, getValue: (pilgrim) => pilgrim.fullName },
    createIdSortKey(pilgrims),
  ],
};

export const idOrder: SortOrder<Pick<Pilgrim, 'id'>> = { keys: [createIdSortKey(pilgrims)] };

/** Selects API `Pilgrim` records; the caller adds the filter. */
export function selectPilgrims(db: Database) {
  return db
    .select({
      id: pilgrims.id,
      fullName: pilgrims.fullName,
      nationalId: pilgrims.nationalId,
      passportNo: pilgrims.passportNo,
      cardCode: pilgrims.cardCode,
      nationality: pilgrims.nationality,
      gender: pilgrims.gender,
      birthYear: pilgrims.birthYear,
      needsWheelchair: pilgrims.needsWheelchair,
      flightId: pilgrims.flightId,
      flightCode: flights.flightCode,
      flightArrivalAt: flights.arrivalAt,
      arrivalDate: pilgrims.arrivalDate,
      groupName: pilgrims.groupName,
      isIndividual: sql<boolean>`${pilgrims.groupKey} is null`,
      familyCode: pilgrims.familyCode,
      guideId: pilgrims.guideId,
      guideName: guides.name,
      guidePhone: guides.phone,
      status: pilgrims.status,
      receivedAt: pilgrims.receivedAt,
      receivedBy: pilgrims.receivedBy,
      receivedByName: staff.name,
      roomNumber: rooms.number,
      hotelName: hotels.name,
      hotelCity: hotels.city,
      notes: pilgrims.notes,
      createdAt: pilgrims.createdAt,
    })
    .from(pilgrims)
    .leftJoin(flights, eq(flights.id, pilgrims.flightId))
    .leftJoin(guides, eq(guides.id, pilgrims.guideId))
    .leftJoin(staff, eq(staff.id, pilgrims.receivedBy))
    .leftJoin(stays, and(eq(stays.pilgrimId, pilgrims.id), isNull(stays.checkOutAt)))
    .leftJoin(rooms, eq(rooms.id, stays.roomId))
    .leftJoin(hotels, eq(hotels.id, rooms.hotelId));
}

const preparePilgrimQuery = definePreparedQuery((db) =>
  selectPilgrims(db)
    .where(eq(pilgrims.id, sql.placeholder('id')))
    .prepare('select_pilgrim'),
);

export async function getPilgrim(db: Database, id: string): Promise<Pilgrim> {
  return requireRecord(await preparePilgrimQuery(db).execute({ id }), pilgrims, id);
}

export async function listPilgrims(db: Database, query: PilgrimQuery): Promise<Page<Pilgrim>> {
  const search = query.flightId
    ? { filter: filterBySearch(query.search), isCommon: false }
    : await planSearch(db, query.search);
  const filter = and(
    filterEquals(pilgrims.flightId, query.flightId),
    filterEquals(pilgrims.status, query.status),
    filterEquals(pilgrims.groupKey, query.groupName && (toComparisonKey(query.groupName) ?? '')),
    search.filter,
  );
  // A scan by name would pass most of the season before its first "Zainab". By id, matches are
  // spread evenly.
  const coversSeason = !query.groupName && query.status !== 'received';
  const order = search.isCommon && coversSeason ? idOrder : nameOrder;
  // The page is chosen first, so that only its rows are joined and not every match.
  const keySelect = db.select({ id: pilgrims.id, fullName: pilgrims.fullName }).from(pilgrims);
  const keyPage = await selectPage(keySelect, filter, order, query);
  const isOnPage = matchAny(
    pilgrims.id,
    keyPage.items.map(({ id }) => id),
  );
  const { items } = await selectPage(selectPilgrims(db), isOnPage, order, query);
  return { items, nextCursor: keyPage.nextCursor };
}

/** Locks a pilgrim until the transaction ends. Lock pilgrims before rooms, to avoid deadlocks. */
export async function lockPilgrim(db: Database, id: string): Promise<PilgrimRow> {
  const rows = await db.select().from(pilgrims).where(eq(pilgrims.id, id)).for('no key update');
  return requireRecord(rows, pilgrims, id);
}
