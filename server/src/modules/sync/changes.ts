import { and, eq, gte, inArray, isNull, lt, or, sql, type SQL } from 'drizzle-orm';
import { matchAny } from '../../db/conditions.ts';
import type { Database } from '../../db/database.ts';
import { pilgrims, renamedRecords, rooms, staff, stays } from '../../db/schema/index.ts';
import { pilgrimArrivalId, selectPilgrims } from '../pilgrims/queries.ts';
import type { CacheDelta } from './schemas.ts';

const MAX_CHANGED_PILGRIMS = 500;
const MAX_RECEIVES = 5000;

interface Changes extends Pick<CacheDelta, 'pilgrims' | 'receives'> {
  stalePartitionIds: Set<string>;
}

/** Matches pilgrims changed since `sinceXid` by more than a receive, and those who show a record renamed since then. */
async function buildDetailsFilter(db: Database, sinceXid: string): Promise<SQL | undefined> {
  // Only `changeXid` has an index.
  const isWritten = and(gte(pilgrims.changeXid, sinceXid), gte(pilgrims.detailsXid, sinceXid));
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

/** Every phone reads every receive, so PostgreSQL aggregates them into JSON. */
function listReceives(db: Database, filter: SQL | undefined): Promise<Changes['receives']> {
  return db
    .select({
      receivedBy: staff.id,
      receivedByName: staff.name,
      pilgrimIds: sql<string[]>`json_agg(${pilgrims.id})`,
      times: sql<string[]>`json_agg(${pilgrims.receivedAt})`,
    })
    .from(pilgrims)
    .innerJoin(staff, eq(staff.id, pilgrims.receivedBy))
    .where(filter)
    .groupBy(staff.id);
}

async function listPartitionIds(db: Database, filter: SQL | undefined): Promise<Set<string>> {
  const rows = await db.selectDistinct({ id: pilgrimArrivalId }).from(pilgrims).where(filter);
  return new Set(rows.map((row) => row.id));
}

/** Lists the changes to the pilgrims of `cacheFilter` or, past a limit, only the partitions that they are in. */
export async function findChanges(
  db: Database,
  cacheFilter: SQL | undefined,
  sinceXid: string,
): Promise<Changes> {
  const hasNewDetails = await buildDetailsFilter(db, sinceXid);
  const isOnlyReceived = and(gte(pilgrims.changeXid, sinceXid), lt(pilgrims.detailsXid, sinceXid));
  const changedRows = await db
    .select({ id: pilgrims.id })
    .from(pilgrims)
    .where(and(cacheFilter, hasNewDetails))
    .limit(MAX_CHANGED_PILGRIMS + 1);
  const receives = await listReceives(db, and(cacheFilter, isOnlyReceived));
  const receiveCount = receives.reduce((total, { pilgrimIds }) => total + pilgrimIds.length, 0);

  if (changedRows.length > MAX_CHANGED_PILGRIMS || receiveCount > MAX_RECEIVES) {
    const isChanged = and(cacheFilter, or(hasNewDetails, isOnlyReceived));
    return { pilgrims: [], receives: [], stalePartitionIds: await listPartitionIds(db, isChanged) };
  }
  const changedIds = changedRows.map((row) => row.id);
  return {
    pilgrims:
      changedIds.length > 0
        ? await selectPilgrims(db).where(matchAny(pilgrims.id, changedIds))
        : [],
    receives,
    stalePartitionIds: new Set(),
  };
}
