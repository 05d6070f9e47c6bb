import { count, eq, isNull, ne, sql, type SQL } from 'drizzle-orm';
import { countWhere } from '../../db/conditions.ts';
import { definePreparedQuery, type Database } from '../../db/database.ts';
import { getOnlyRow } from '../../db/records.ts';
import { flights, guides, issues, pilgrims } from '../../db/schema/index.ts';
import {
  mergeFlightCounts,
  sumDashboardTotals,
  type PilgrimCounts,
} from '../../rules/dashboardTotals.ts';
import { getDayRange } from '../../rules/operationalDay.ts';
import { arrivesInRange, flightColumns } from '../flights/service.ts';
import { toHijriDate } from './hijriDate.ts';
import type { Dashboard, DayInfo } from './schemas.ts';

function selectPilgrimCounts(db: Database, filter: SQL) {
  return db
    .select({
      pilgrimCount: count().as('pilgrimCount'),
      receivedCount: countWhere(ne(pilgrims.status, 'expected')).as('receivedCount'),
      housedCount: countWhere(eq(pilgrims.status, 'housed')).as('housedCount'),
      awaitingRoomCount: countWhere(eq(pilgrims.status, 'received')).as('awaitingRoomCount'),
      individualCount: countWhere(isNull(pilgrims.groupKey)).as('individualCount'),
      wheelchairCount: countWhere(pilgrims.needsWheelchair).as('wheelchairCount'),
    })
    .from(pilgrims)
    .where(filter);
}

const prepareFlightCountsQuery = definePreparedQuery((db) => {
  const counts = selectPilgrimCounts(db, eq(pilgrims.flightId, flights.id)).as('counts');
  return db
    .select({ flight: flightColumns, counts: sql<PilgrimCounts>`to_json(counts)` })
    .from(flights)
    .crossJoinLateral(counts)
    .where(arrivesInRange)
    .orderBy(flights.arrivalAt, flights.id)
    .prepare('count_pilgrims_by_flight');
});

const prepareDateCountsQuery = definePreparedQuery((db) =>
  selectPilgrimCounts(db, eq(pilgrims.arrivalDate, sql.placeholder('date'))).prepare(
    'count_pilgrims_without_flight',
  ),
);

const prepareDayCountsQuery = definePreparedQuery((db) =>
  db
    .select({ guideCount: count(), openIssueCount: db.$count(issues, isNull(issues.resolvedAt)) })
    .from(guides)
    .where(eq(guides.onDutyDate, sql.placeholder('date')))
    .prepare('count_guides_and_open_issues'),
);

export async function getDayInfo(db: Database, date: string): Promise<DayInfo> {
  const counts = getOnlyRow(await prepareDayCountsQuery(db).execute({ date }));
  return { date, hijriDate: toHijriDate(date), ...counts };
}

export async function getDashboard(db: Database, date: string): Promise<Dashboard> {
  const flightRows = await prepareFlightCountsQuery(db).execute({ ...getDayRange(date) });
  const countsWithoutFlight = getOnlyRow(await prepareDateCountsQuery(db).execute({ date }));
  const dayFlights = flightRows.map(({ flight, counts }) => mergeFlightCounts(flight, counts));
  return {
    ...(await getDayInfo(db, date)),
    ...sumDashboardTotals(dayFlights, countsWithoutFlight),
    flights: dayFlights,
  };
}
