import { count, eq, isNull, ne, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { getOnlyRow } from '../../db/records.ts';
import { flights, pilgrims } from '../../db/schema/index.ts';
import { mergeFlightCounts, sumDashboardTotals } from '../../rules/dashboardTotals.ts';
import { getDayRange } from '../../rules/operationalDay.ts';
import { filterArrivalWithin, flightColumns } from '../flights/service.ts';
import { countGuidesOnDuty } from '../guides/service.ts';
import { countOpenIssues } from '../issues/queries.ts';
import { toHijriDate } from './hijriDate.ts';
import type { Dashboard, DayInfo } from './schemas.ts';

function countPilgrimsWhere(condition: SQLWrapper): SQL<number> {
  return sql`count(${pilgrims.id}) filter (where ${condition})`.mapWith(Number);
}

const pilgrimCountColumns = {
  pilgrimCount: count(pilgrims.id),
  receivedCount: countPilgrimsWhere(ne(pilgrims.status, 'expected')),
  housedCount: countPilgrimsWhere(eq(pilgrims.status, 'housed')),
  awaitingRoomCount: countPilgrimsWhere(eq(pilgrims.status, 'received')),
  individualCount: countPilgrimsWhere(isNull(pilgrims.groupKey)),
  wheelchairCount: countPilgrimsWhere(pilgrims.needsWheelchair),
};

export async function getDayInfo(db: Database, date: string): Promise<DayInfo> {
  return {
    date,
    hijriDate: toHijriDate(date),
    guideCount: await countGuidesOnDuty(db, date),
    openIssueCount: await countOpenIssues(db),
  };
}

export async function getDashboard(db: Database, date: string): Promise<Dashboard> {
  const flightRows = await db
    .select({ flight: flightColumns, counts: pilgrimCountColumns })
    .from(flights)
    .leftJoin(pilgrims, eq(pilgrims.flightId, flights.id))
    .where(filterArrivalWithin(getDayRange(date)))
    .groupBy(flights.id)
    .orderBy(flights.arrivalAt, flights.id);
  const countsWithoutFlight = getOnlyRow(
    await db.select(pilgrimCountColumns).from(pilgrims).where(eq(pilgrims.arrivalDate, date)),
  );
  const dayFlights = flightRows.map(({ flight, counts }) => mergeFlightCounts(flight, counts));
  return {
    ...(await getDayInfo(db, date)),
    ...sumDashboardTotals(dayFlights, countsWithoutFlight),
    flights: dayFlights,
  };
}
