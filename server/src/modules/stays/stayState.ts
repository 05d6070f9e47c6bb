import { matchAny } from '../../db/conditions.ts';
import type { Database } from '../../db/database.ts';
import { pilgrims, stays } from '../../db/schema/index.ts';
import { ApiError } from '../../http/apiError.ts';
import type { PilgrimStatus } from '../../rules/enums.ts';
import type { ServiceContext } from '../../runtime.ts';
import type { PilgrimRow } from '../pilgrims/queries.ts';
import { createRecordLookup } from './recordLookup.ts';

/**
 * Locks pilgrims in id order, which serializes every change to their stays, and returns a lookup
 * of the locked rows.
 */
export async function lockPilgrims(
  db: Database,
  ids: string[],
): Promise<(id: string) => PilgrimRow> {
  const rows = await db
    .select()
    .from(pilgrims)
    .where(matchAny(pilgrims.id, ids))
    .orderBy(pilgrims.id)
    .for('no key update');
  return createRecordLookup(rows, pilgrims);
}

export function createStayChangedError(pilgrimId: string, expectedStayId: string | null): ApiError {
  return new ApiError(
    'STAY_CHANGED',
    `Pilgrim's open stay is not the expected one: pilgrimId=${pilgrimId}, expectedStayId=${expectedStayId}`,
    { pilgrimId },
  );
}

export async function setPilgrimStatus(
  db: Database,
  ids: string[],
  status: PilgrimStatus,
): Promise<void> {
  await db.update(pilgrims).set({ status }).where(matchAny(pilgrims.id, ids));
}

export async function closeStays({ db, now }: ServiceContext, ids: string[]): Promise<void> {
  if (ids.length === 0) return;
  await db.update(stays).set({ checkOutAt: now }).where(matchAny(stays.id, ids));
}
