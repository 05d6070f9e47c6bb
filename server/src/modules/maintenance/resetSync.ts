import { gt, sql } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { pilgrims, renamedRecords, syncState } from '../../db/schema/index.ts';

/** Invalidates every cursor, so that each phone downloads its cache again at its next refresh. */
export async function resetSync(db: Database): Promise<void> {
  await db.update(syncState).set({ syncEpoch: sql`gen_random_uuid()` });
  // Only a cursor of the old epoch could select these rows.
  await db.delete(renamedRecords);
  // A dump keeps the source cluster's transaction ids. A row whose id is ahead of this cluster's
  // would be in every delta.
  const currentXid = sql`pg_current_xact_id()`;
  await db
    .update(pilgrims)
    .set({ changeXid: currentXid })
    .where(gt(pilgrims.changeXid, currentXid));
}
