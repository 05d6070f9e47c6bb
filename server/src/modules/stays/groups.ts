import { and, count, eq, exists, gt, isNotNull, or, sql, type SQL } from 'drizzle-orm';
import { countWhere, filterEquals, matchAny } from '../../db/conditions.ts';
import type { Database } from '../../db/database.ts';
import { selectPage, type Page, type SortOrder } from '../../db/pagination.ts';
import { flights, pilgrims } from '../../db/schema/index.ts';
import { textSchema, timestampSchema, type SearchQuery } from '../../http/fieldSchemas.ts';
import { HOUR_MS, OPERATIONAL_TIME_ZONE } from '../../rules/operationalDay.ts';
import { toComparisonKey } from '../../rules/text.ts';
import type { ServiceContext } from '../../runtime.ts';
import { idOrder, pilgrimArrivalId, selectPilgrims } from '../pilgrims/queries.ts';
import type { Pilgrim } from '../pilgrims/schemas.ts';
import { filterBySearch, planSearch } from '../pilgrims/search.ts';
import type { GroupArrival, GroupFilter, GroupMemberQuery } from './groupSchemas.ts';

/** Later arrivals are not searched for received pilgrims: that would read the rest of the season. */
const MAX_EARLY_ARRIVAL_MS = 24 * HOUR_MS;

type Arrival = Omit<GroupArrival, 'groups'>;

// `expected` is the first status, and an index can serve `>` but not `<>`.
const isReceivedGroupMember = and(isNotNull(pilgrims.groupKey), gt(pilgrims.status, 'expected'));

export function filterByGroup({ groupName, flightId, arrivalDate }: GroupFilter): SQL | undefined {
  return and(
    filterEquals(pilgrims.groupKey, groupName && (toComparisonKey(groupName) ?? '')),
    filterEquals(pilgrims.flightId, flightId),
    filterEquals(pilgrims.arrivalDate, arrivalDate),
  );
}

export function listGroupMembers(db: Database, query: GroupMemberQuery): Promise<Page<Pilgrim>> {
  return selectPage(selectPilgrims(db), filterByGroup(query), idOrder, query);
}

/** Every flight, and every date on which pilgrims arrive without one. */
function buildArrivalsSubquery(db: Database) {
  const flightArrivals = db
    .select({
      id: sql<string>`${flights.id}::text`.as('arrival_id'),
      flightId: sql<string | null>`${flights.id}`.as('arrival_flight_id'),
      flightCode: sql<string | null>`${flights.flightCode}`.as('arrival_flight_code'),
      arrivalDate: sql<string | null>`null::date`.as('arrival_day'),
      arrivalAt: flights.arrivalAt,
    })
    .from(flights);
  const dateArrivals = db
    .select({
      id: sql<string>`${pilgrims.arrivalDate}::text`,
      flightId: sql<string | null>`null::uuid`,
      flightCode: sql<string | null>`null::text`,
      arrivalDate: pilgrims.arrivalDate,
      // As an aggregate, it is computed once per date and not for each pilgrim.
      arrivalAt: sql<Date>`min(${pilgrims.arrivalDate})::timestamp at time zone ${OPERATIONAL_TIME_ZONE}`,
    })
    .from(pilgrims)
    .where(isNotNull(pilgrims.arrivalDate))
    .groupBy(pilgrims.arrivalDate);
  // Sorted before the caller filters it, so that the scan of pilgrims ends with the page.
  return flightArrivals
    .unionAll(dateArrivals)
    .orderBy(sql`arrival_at desc, arrival_id desc`)
    .as('arrivals');
}

/** Reads a page of the arrivals that have a received group member who matches the search, latest first. */
async function listArrivals(
  { db, now }: ServiceContext,
  query: SearchQuery,
): Promise<Page<Arrival>> {
  const arrivals = buildArrivalsSubquery(db);
  const latestFirst: SortOrder<Arrival> = {
    keys: [
      { expression: arrivals.arrivalAt, schema: timestampSchema, getValue: (row) => row.arrivalAt },
      { expression: arrivals.id, schema: textSchema, getValue: (row) => row.id },
    ],
    isDescending: true,
  };
  const search = await planSearch(db, query.search);
  const selectMembers = (condition?: SQL) =>
    db
      .select({ arrivalId: pilgrimArrivalId })
      .from(pilgrims)
      .where(and(condition, isReceivedGroupMember, search.filter));
  // An indexed search runs once for all arrivals (`is true` keeps it from becoming a join). Any
  // other stops at each arrival's first match.
  const hasMember =
    search.filter && !search.isCommon
      ? sql`(${arrivals.id} in ${selectMembers()}) is true`
      : or(
          exists(selectMembers(eq(pilgrims.flightId, arrivals.flightId))),
          exists(selectMembers(eq(pilgrims.arrivalDate, arrivals.arrivalDate))),
        );
  const filter = and(
    sql`${arrivals.arrivalAt} <= ${new Date(now.getTime() + MAX_EARLY_ARRIVAL_MS)}`,
    hasMember,
  );
  return selectPage(db.select().from(arrivals), filter, latestFirst, query);
}

/**
 * Lists the groups in which somebody has been received. It pages by arrival, so that only the
 * pilgrims of one page's flights are aggregated.
 */
export async function listGroupArrivals(
  context: ServiceContext,
  query: SearchQuery,
): Promise<Page<GroupArrival>> {
  const page = await listArrivals(context, query);
  const flightIds = page.items.flatMap((arrival) => arrival.flightId ?? []);
  const arrivalDates = page.items.flatMap((arrival) => arrival.arrivalDate ?? []);
  // Byte order sorts several times faster than the database's collation.
  const groupKey = sql`${pilgrims.groupKey} collate "C"`;
  const rows = await context.db
    .select({
      arrivalId: pilgrimArrivalId,
      summary: {
        groupName: sql<string>`mode() within group (order by ${pilgrims.groupName})`,
        pilgrimCount: count(),
        awaitingRoomCount: countWhere(eq(pilgrims.status, 'received')),
        housedCount: countWhere(eq(pilgrims.status, 'housed')),
      },
    })
    .from(pilgrims)
    .where(or(matchAny(pilgrims.flightId, flightIds), matchAny(pilgrims.arrivalDate, arrivalDates)))
    .groupBy(pilgrims.flightId, pilgrims.arrivalDate, groupKey)
    .having(sql`bool_or(${and(isReceivedGroupMember, filterBySearch(query.search))})`)
    .orderBy(sql`length(${groupKey})`, groupKey);
  const rowsByArrivalId = Map.groupBy(rows, (row) => row.arrivalId);
  const items = page.items.map((arrival) => ({
    ...arrival,
    groups: (rowsByArrivalId.get(arrival.id) ?? []).map((row) => row.summary),
  }));
  return { ...page, items };
}
