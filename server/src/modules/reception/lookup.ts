import { eq, or, sql } from 'drizzle-orm';
import { definePreparedQuery } from '../../db/database.ts';
import { pilgrims } from '../../db/schema/index.ts';
import { sortByNearestArrival } from '../../rules/arrivalOrder.ts';
import type { ServiceContext } from '../../runtime.ts';
import { selectPilgrims } from '../pilgrims/queries.ts';
import type { Pilgrim } from '../pilgrims/schemas.ts';

const prepareLookupQuery = definePreparedQuery((db) => {
  const identifier = sql.placeholder('identifier');
  return selectPilgrims(db)
    .where(
      or(
        eq(pilgrims.passportNo, identifier),
        eq(pilgrims.nationalId, identifier),
        eq(pilgrims.cardCode, identifier),
      ),
    )
    .prepare('lookup_pilgrims');
});

/** Returns every trip whose passport number, national ID or card code equals the normalized `identifier`. */
export async function lookUpPilgrims(
  { db, now }: ServiceContext,
  identifier: string,
): Promise<Pilgrim[]> {
  return sortByNearestArrival(await prepareLookupQuery(db).execute({ identifier }), now);
}
