import { and, eq, getTableColumns, gte, lt, sql } from 'drizzle-orm';
import { filterContains } from '../../db/conditions.ts';
import type { Database } from '../../db/database.ts';
import { selectPage, type Page, type SortOrder } from '../../db/pagination.ts';
import { getOnlyRow, requireRecord, updateRecord } from '../../db/records.ts';
import { flights } from '../../db/schema/index.ts';
import { createIdSortKey } from '../../db/sortOrders.ts';
import { timestampSchema } from '../../http/fieldSchemas.ts';
import { normalizeFlightCode } from '../../rules/identifiers.ts';
import { getDayRange } from '../../rules/operationalDay.ts';
import type { ServiceContext } from '../../runtime.ts';
import type { Flight, FlightInput, FlightQuery } from './schemas.ts';
import { syncFlights } from './sync.ts';

const { scheduledDate, syncedArrival, announcedArrival, syncedStatus, ...publicColumns } =
  getTableColumns(flights);
export const flightColumns = publicColumns;

const arrivalOrder: SortOrder<Flight> = {
  keys: [
    {
      expression: flights.arrivalAt,
      schema: timestampSchema,
      getValue: (flight) => flight.arrivalAt,
    },
    createIdSortKey(flights),
  ],
};

/** For a prepared query that takes a `TimeRange` as its values. */
export const arrivesInRange = and(
  gte(flights.arrivalAt, sql.placeholder('start')),
  lt(flights.arrivalAt, sql.placeholder('end')),
);

export async function getFlight(db: Database, id: string): Promise<Flight> {
  return requireRecord(
    await db.select(flightColumns).from(flights).where(eq(flights.id, id)),
    flights,
    id,
  );
}

export function listFlights(db: Database, query: FlightQuery): Promise<Page<Flight>> {
  const searchedColumns = [flights.flightCode, flights.originIata, flights.arrivalIata];
  const filter = and(
    filterContains(searchedColumns, normalizeFlightCode(query.search ?? '')),
    query.fromDate ? gte(flights.arrivalAt, getDayRange(query.fromDate).start) : undefined,
  );
  return selectPage(db.select(flightColumns).from(flights), filter, arrivalOrder, query);
}

/** A new flight's arrival and status count as already synced and announced. */
export function buildFlightRow(input: FlightInput): typeof flights.$inferInsert {
  const arrivalAt = input.estimatedArrival ?? input.scheduledArrival;
  return {
    ...input,
    syncedArrival: arrivalAt,
    announcedArrival: arrivalAt,
    syncedStatus: input.status ?? 'scheduled',
  };
}

export async function createFlight(db: Database, input: FlightInput): Promise<Flight> {
  return getOnlyRow(
    await db.insert(flights).values(buildFlightRow(input)).returning(flightColumns),
  );
}

export async function updateFlight(
  context: ServiceContext,
  id: string,
  changes: Partial<FlightInput>,
): Promise<void> {
  await updateRecord(context.db, flights, id, changes);
  await syncFlights(context, id);
}
