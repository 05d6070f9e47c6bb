import { count, eq, sql } from 'drizzle-orm';
import { definePreparedQuery, type Database } from '../../db/database.ts';
import { getOnlyRow } from '../../db/records.ts';
import { flights, pilgrims } from '../../db/schema/index.ts';
import { dateSchema } from '../../http/fieldSchemas.ts';
import { getCacheRange, getOperationalDate } from '../../rules/operationalDay.ts';
import type { Flight } from '../flights/schemas.ts';
import { arrivesInRange, flightColumns } from '../flights/service.ts';
import { selectPilgrims } from '../pilgrims/queries.ts';
import type { Pilgrim } from '../pilgrims/schemas.ts';

interface CacheContents {
  flights: Flight[];
  partitions: { id: string; rowCount: number }[];
}

const prepareFlightsQuery = definePreparedQuery((db) =>
  db
    .select({
      flight: flightColumns,
      rowCount: db.$count(pilgrims, eq(pilgrims.flightId, flights.id)),
    })
    .from(flights)
    .where(arrivesInRange)
    .orderBy(flights.arrivalAt, flights.id)
    .prepare('select_flight_partitions'),
);

const prepareDateCountQuery = definePreparedQuery((db) =>
  db
    .select({ rowCount: count() })
    .from(pilgrims)
    .where(eq(pilgrims.arrivalDate, sql.placeholder('date')))
    .prepare('count_date_partition'),
);

/** Lists the flights and partitions that a phone must hold at `now`. */
export async function listCacheContents(db: Database, now: Date): Promise<CacheContents> {
  const date = getOperationalDate(now);
  const flightRows = await prepareFlightsQuery(db).execute({ ...getCacheRange(now) });
  return {
    flights: flightRows.map(({ flight }) => flight),
    partitions: [
      ...flightRows.map(({ flight, rowCount }) => ({ id: flight.id, rowCount })),
      { id: date, ...getOnlyRow(await prepareDateCountQuery(db).execute({ date })) },
    ],
  };
}

/** One statement reads the whole partition, so its rows come from one snapshot. */
export async function listPartitionPilgrims(db: Database, partitionId: string): Promise<Pilgrim[]> {
  const column = dateSchema.safeParse(partitionId).success
    ? pilgrims.arrivalDate
    : pilgrims.flightId;
  return selectPilgrims(db)
    .where(eq(column, partitionId))
    .orderBy(pilgrims.groupKey, pilgrims.status, pilgrims.fullName);
}
