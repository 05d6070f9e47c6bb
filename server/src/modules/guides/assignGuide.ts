import { matchAny } from '../../db/conditions.ts';
import type { Database } from '../../db/database.ts';
import { pilgrims } from '../../db/schema/index.ts';
import { ApiError } from '../../http/apiError.ts';
import { filterByGroup } from '../stays/groups.ts';
import type { GuideAssignment } from './schemas.ts';
import { getGuide } from './service.ts';

/** Sets `guideId` on every member of `group`, locking them in id order. Returns their count. */
export async function assignGuide(
  db: Database,
  guideId: string,
  group: GuideAssignment,
): Promise<number> {
  await getGuide(db, guideId);
  const members = await db
    .select({ id: pilgrims.id })
    .from(pilgrims)
    .where(filterByGroup(group))
    .orderBy(pilgrims.id)
    .for('no key update');
  if (members.length === 0) {
    throw new ApiError(
      'NOT_FOUND',
      `Flight has no group with this groupName: flightId=${group.flightId}`,
    );
  }
  const memberIds = members.map(({ id }) => id);
  await db.update(pilgrims).set({ guideId }).where(matchAny(pilgrims.id, memberIds));
  return memberIds.length;
}
