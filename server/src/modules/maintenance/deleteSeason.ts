import { and, eq, exists, isNotNull, lt, lte, ne, notExists, or, type SQL } from 'drizzle-orm';
import { matchAny } from '../../db/conditions.ts';
import type { Database } from '../../db/database.ts';
import {
  flights,
  guides,
  idempotencyKeys,
  notifications,
  pilgrims,
} from '../../db/schema/index.ts';
import { getDayRange } from '../../rules/operationalDay.ts';
import type { ServiceContext } from '../../runtime.ts';

type DataKind = 'pilgrims' | 'notifications' | 'guidePhones' | 'idempotencyKeys';
type SeasonFilters = Record<DataKind, SQL | undefined>;
export type SeasonCounts = Record<DataKind, number>;

async function buildSeasonFilters(
  { db, now }: ServiceContext,
  lastDate: string,
): Promise<SeasonFilters> {
  const { end } = getDayRange(lastDate);
  if (end > now) throw new Error(`The season's last day has not ended: lastDate=${lastDate}`);

  const seasonFlights = await db
    .select({ id: flights.id })
    .from(flights)
    .where(lt(flights.arrivalAt, end));
  const flightIds = seasonFlights.map((flight) => flight.id);
  const pilgrimFilter = or(
    matchAny(pilgrims.flightId, flightIds),
    lte(pilgrims.arrivalDate, lastDate),
  );
  const selectPilgrimIds = (filter: SQL | undefined) =>
    db.select({ id: pilgrims.id }).from(pilgrims).where(filter);
  const namesDeletedPilgrim = and(
    eq(notifications.targetType, 'pilgrim'),
    notExists(selectPilgrimIds(eq(pilgrims.id, notifications.targetId))),
  );
  return {
    pilgrims: pilgrimFilter,
    // All of the season's notifications, because a notice's free text can name a pilgrim too.
    notifications: or(
      lt(notifications.createdAt, end),
      exists(selectPilgrimIds(and(eq(pilgrims.id, notifications.targetId), pilgrimFilter))),
      namesDeletedPilgrim,
    ),
    guidePhones: and(lte(guides.onDutyDate, lastDate), isNotNull(guides.phone)),
    idempotencyKeys: lt(idempotencyKeys.createdAt, end),
  };
}

async function assertNoOpenStays(db: Database, filters: SeasonFilters): Promise<void> {
  const openStayCount = await db.$count(
    pilgrims,
    and(filters.pilgrims, eq(pilgrims.status, 'housed')),
  );
  if (openStayCount > 0) {
    throw new Error(`Check out the season's pilgrims first: openStayCount=${openStayCount}`);
  }
}

async function countSeasonData(db: Database, filters: SeasonFilters): Promise<SeasonCounts> {
  await assertNoOpenStays(db, filters);
  return {
    pilgrims: await db.$count(pilgrims, filters.pilgrims),
    notifications: await db.$count(notifications, filters.notifications),
    guidePhones: await db.$count(guides, filters.guidePhones),
    idempotencyKeys: await db.$count(idempotencyKeys, filters.idempotencyKeys),
  };
}

/** Counts what `deleteSeason` would delete, and throws where it would. */
export async function previewSeasonDeletion(
  context: ServiceContext,
  lastDate: string,
): Promise<SeasonCounts> {
  return countSeasonData(context.db, await buildSeasonFilters(context, lastDate));
}

/** Deletes the personal data of all arrivals up to and including `lastDate`, a Riyadh date. */
export async function deleteSeason(
  context: ServiceContext,
  lastDate: string,
): Promise<SeasonCounts> {
  const { db } = context;
  const filters = await buildSeasonFilters(context, lastDate);
  const counts = await countSeasonData(db, filters);
  // Stays, events and issues cascade. A pilgrim housed since the count remains and fails the check.
  await db.delete(pilgrims).where(and(filters.pilgrims, ne(pilgrims.status, 'housed')));
  await assertNoOpenStays(db, filters);
  await db.delete(notifications).where(filters.notifications);
  await db.update(guides).set({ phone: null }).where(filters.guidePhones);
  await db.delete(idempotencyKeys).where(filters.idempotencyKeys);
  return counts;
}
