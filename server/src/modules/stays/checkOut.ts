import { matchAny } from '../../db/conditions.ts';
import type { Database } from '../../db/database.ts';
import { pilgrims } from '../../db/schema/index.ts';
import { ApiError } from '../../http/apiError.ts';
import type { ActorContext } from '../../http/defineRoute.ts';
import { recordPilgrimEvents } from '../pilgrims/history.ts';
import { selectPilgrims } from '../pilgrims/queries.ts';
import type { Pilgrim } from '../pilgrims/schemas.ts';
import { getStays } from './queries.ts';
import type { Stay } from './schemas.ts';
import { closeStays, createStayChangedError, lockPilgrims, setPilgrimStatus } from './stayState.ts';

export async function checkOutStays(context: ActorContext, stayIds: string[]): Promise<Stay[]> {
  const { db, now } = context;
  const pilgrimIds = (await getStays(db, stayIds)).map((stay) => stay.pilgrimId);
  await lockPilgrims(db, pilgrimIds);
  // Read again: another request may have closed a stay while this one waited for the locks.
  const lockedStays = await getStays(db, stayIds);
  const closedStay = lockedStays.find((stay) => stay.checkOutAt);
  if (closedStay) throw createStayChangedError(closedStay.pilgrimId, closedStay.id);

  await closeStays(context, stayIds);
  await setPilgrimStatus(db, pilgrimIds, 'checkedOut');
  await recordPilgrimEvents(
    context,
    lockedStays.map(({ pilgrimId, roomId }) => ({ pilgrimId, kind: 'checkedOut', roomId })),
  );
  return lockedStays.map((stay) => ({ ...stay, checkOutAt: now }));
}

export function listPilgrimsByIds(db: Database, ids: string[]): Promise<Pilgrim[]> {
  return selectPilgrims(db)
    .where(matchAny(pilgrims.id, ids))
    .orderBy(pilgrims.fullName, pilgrims.id);
}

export async function reactivatePilgrims(
  context: ActorContext,
  pilgrimIds: string[],
): Promise<Pilgrim[]> {
  const { db } = context;
  const getLockedPilgrim = await lockPilgrims(db, pilgrimIds);
  for (const pilgrimId of pilgrimIds) {
    const { status } = getLockedPilgrim(pilgrimId);
    if (status !== 'checkedOut') {
      throw new ApiError(
        'PILGRIM_NOT_CHECKED_OUT',
        `Only a checked-out pilgrim can be reactivated: pilgrimId=${pilgrimId}, status=${status}`,
        { pilgrimId },
      );
    }
  }
  await setPilgrimStatus(db, pilgrimIds, 'received');
  await recordPilgrimEvents(
    context,
    pilgrimIds.map((pilgrimId) => ({ pilgrimId, kind: 'reactivated' })),
  );
  return listPilgrimsByIds(db, pilgrimIds);
}
