import { and, eq, gte, inArray, isNull, or, sql, type SQL } from 'drizzle-orm';
import { matchAny } from '../../db/conditions.ts';
import type { Database } from '../../db/database.ts';
import { getOnlyRow } from '../../db/records.ts';
import { pilgrims, renamedRecords, rooms, stays, syncState } from '../../db/schema/index.ts';
import type { ActorContext } from '../../http/defineRoute.ts';
import { getOperationalDate } from '../../rules/operationalDay.ts';
import { getDayInfo } from '../dashboard/service.ts';
import { selectPilgrims } from '../pilgrims/queries.ts';
import type { Pilgrim } from '../pilgrims/schemas.ts';
import { getStaff } from '../staff/service.ts';
import { listCacheContents } from './partitions.ts';
import type { CacheDelta } from './schemas.ts';

const MAX_DELTA_ROWS = 500;

interface Changes {
  pilgrims: Pilgrim[];
  stalePartitionIds: Set<string | null>;
}

/** Matches pilgrims written since `sinceXid`, and those who show a record renamed since then. */
async function buildChangeFilter(db: Database, sinceXid: string): Promise<SQL | undefined> {
  const isWritten = gte(pilgrims.changeXid, sinceXid);
  const renames = await db
    .select()
    .from(renamedRecords)
    .where(gte(renamedRecords.changeXid, sinceXid));
  if (renames.length === 0) return isWritten;

  const renamedIds = renames.map((rename) => rename.recordId);
  const occupantIds = db
    .select({ id: stays.pilgrimId })
    .from(stays)
    .innerJoin(rooms, eq(rooms.id, stays.roomId))
    .where(
      and(
        isNull(stays.checkOutAt),
        or(matchAny(rooms.id, renamedIds), matchAny(rooms.hotelId, renamedIds)),
      ),
    );
  return or(
    isWritten,
    matchAny(pilgrims.guideId, renamedIds),
    matchAny(pilgrims.receivedBy, renamedIds),
    inArray(pilgrims.id, occupantIds),
  );
}

async function findChanges(
  db: Database,
  cacheFilter: SQL | undefined,
  sinceXid: string,
): Promise<Changes> {
  const changedRows = await db
    .select({ id: pilgrims.id, flightId: pilgrims.flightId, arrivalDate: pilgrims.arrivalDate })
    .from(pilgrims)
    .where(and(cacheFilter, await buildChangeFilter(db, sinceXid)));
  if (changedRows.length === 0 || changedRows.length > MAX_DELTA_ROWS) {
    return {
      pilgrims: [],
      stalePartitionIds: new Set(changedRows.map((row) => row.flightId ?? row.arrivalDate)),
    };
  }
  const changedIds = changedRows.map((row) => row.id);
  return {
    pilgrims: await selectPilgrims(db).where(matchAny(pilgrims.id, changedIds)),
    stalePartitionIds: new Set(),
  };
}

/**
 * Must run in a snapshot transaction. The cursor holds the snapshot's xmin: every transaction that
 * this delta cannot see has an id at or above it, whatever order transactions commit in.
 */
export async function getCacheDelta(
  { db, now, actor }: ActorContext,
  cursor = '',
): Promise<CacheDelta> {
  const { syncEpoch, xmin } = getOnlyRow(
    await db
      .select({
        syncEpoch: syncState.syncEpoch,
        xmin: sql<string>`pg_snapshot_xmin(pg_current_snapshot())`,
      })
      .from(syncState),
  );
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
  };
}
