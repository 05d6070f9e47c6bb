import { eq, or, sql } from 'drizzle-orm';
import { matchAny } from '../../db/conditions.ts';
import { definePreparedQuery } from '../../db/database.ts';
import { getOnlyRow } from '../../db/records.ts';
import { pilgrims, syncState } from '../../db/schema/index.ts';
import type { ActorContext } from '../../http/defineRoute.ts';
import { getOperationalDate } from '../../rules/operationalDay.ts';
import { getDayInfo } from '../dashboard/service.ts';
import { getStaff } from '../staff/service.ts';
import { findChanges } from './changes.ts';
import { listCacheContents } from './partitions.ts';
import type { CacheDelta } from './schemas.ts';

const prepareCursorQuery = definePreparedQuery((db) =>
  db
    .select({
      syncEpoch: syncState.syncEpoch,
      xmin: sql<string>`pg_snapshot_xmin(pg_current_snapshot())`,
    })
    .from(syncState)
    .prepare('select_sync_cursor'),
);

/**
 * Must run in a snapshot transaction. The cursor holds the snapshot's xmin: every transaction that
 * this delta cannot see has an id at or above it, whatever order transactions commit in.
 */
export async function getCacheDelta(
  { db, now, actor }: ActorContext,
  cursor = '',
): Promise<CacheDelta> {
  const { syncEpoch, xmin } = getOnlyRow(await prepareCursorQuery(db).execute());
  const today = getOperationalDate(now);
  const { flights, partitions } = await listCacheContents(db, now);

  const [cursorEpoch, sinceXid] = cursor.split(':');
  const flightIds = flights.map((flight) => flight.id);
  const cacheFilter = or(matchAny(pilgrims.flightId, flightIds), eq(pilgrims.arrivalDate, today));
  const changes =
    cursorEpoch === syncEpoch && sinceXid ? await findChanges(db, cacheFilter, sinceXid) : null;

  return {
    cursor: `${syncEpoch}:${xmin}`,
    isReset: changes === null,
    serverTime: now,
    staff: await getStaff(db, actor.id),
    day: await getDayInfo(db, today),
    flights,
    partitions: partitions.map((partition) => ({
      ...partition,
      isStale: changes?.stalePartitionIds.has(partition.id) ?? true,
    })),
    pilgrims: changes?.pilgrims ?? [],
    receives: changes?.receives ?? [],
  };
}
