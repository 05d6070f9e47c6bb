import { and, eq, getTableColumns, isNull } from 'drizzle-orm';
import { filterEquals, matchAny } from '../../db/conditions.ts';
import type { Database } from '../../db/database.ts';
import { selectPage, type Page, type SortOrder } from '../../db/pagination.ts';
import { requireRecord } from '../../db/records.ts';
import { hotels, pilgrims, rooms, stays } from '../../db/schema/index.ts';
import { createIdSortKey } from '../../db/sortOrders.ts';
import { filterBySearch, planSearch } from '../pilgrims/search.ts';
import { createRoomNumberSortKeys } from '../rooms/service.ts';
import { filterByGroup } from './groups.ts';
import { createRecordLookup } from './recordLookup.ts';
import type { Stay, StayQuery } from './schemas.ts';

const roomNumberOrder: SortOrder<Stay> = {
  keys: [...createRoomNumberSortKeys((stay: Stay) => stay.roomNumber), createIdSortKey(stays)],
};

function selectStays(db: Database) {
  return db
    .select({
      ...getTableColumns(stays),
      fullName: pilgrims.fullName,
      gender: pilgrims.gender,
      nationality: pilgrims.nationality,
      passportNo: pilgrims.passportNo,
      nationalId: pilgrims.nationalId,
      groupName: pilgrims.groupName,
      roomNumber: rooms.number,
      hotelId: hotels.id,
      hotelName: hotels.name,
      hotelCity: hotels.city,
    })
    .from(stays)
    .innerJoin(pilgrims, eq(pilgrims.id, stays.pilgrimId))
    .innerJoin(rooms, eq(rooms.id, stays.roomId))
    .innerJoin(hotels, eq(hotels.id, rooms.hotelId));
}

export async function getStay(db: Database, id: string): Promise<Stay> {
  return requireRecord(await selectStays(db).where(eq(stays.id, id)), stays, id);
}

/** Returns the stays in the order of `ids`. */
export async function getStays(db: Database, ids: string[]): Promise<Stay[]> {
  const rows = await selectStays(db).where(matchAny(stays.id, ids));
  return ids.map(createRecordLookup(rows, stays));
}

export async function getOpenStaysByPilgrimId(
  db: Database,
  pilgrimIds: string[],
): Promise<Map<string, Stay>> {
  const rows = await selectStays(db).where(
    and(matchAny(stays.pilgrimId, pilgrimIds), isNull(stays.checkOutAt)),
  );
  return new Map(rows.map((stay) => [stay.pilgrimId, stay]));
}

export async function findOpenStay(db: Database, pilgrimId: string): Promise<Stay | undefined> {
  const [stay] = await selectStays(db).where(
    and(eq(stays.pilgrimId, pilgrimId), isNull(stays.checkOutAt)),
  );
  return stay;
}

export async function listOpenStays(db: Database, query: StayQuery): Promise<Page<Stay>> {
  const filter = and(
    isNull(stays.checkOutAt),
    filterEquals(stays.hotelId, query.hotelId),
    filterEquals(stays.pilgrimId, query.pilgrimId),
    filterByGroup(query),
    query.hotelId ? filterBySearch(query.search) : (await planSearch(db, query.search)).filter,
  );
  return selectPage(selectStays(db), filter, roomNumberOrder, query);
}
