import { eq } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { pilgrims } from '../../db/schema/index.ts';
import { dateSchema } from '../../http/fieldSchemas.ts';
import { selectPilgrims } from '../pilgrims/queries.ts';
import type { Pilgrim } from '../pilgrims/schemas.ts';

/** One statement reads the whole partition, so its rows come from one snapshot. */
export async function listPartitionPilgrims(db: Database, partitionId: string): Promise<Pilgrim[]> {
  const column = dateSchema.safeParse(partitionId).success
    ? pilgrims.arrivalDate
    : pilgrims.flightId;
  return selectPilgrims(db)
    .where(eq(column, partitionId))
    .orderBy(pilgrims.groupKey, pilgrims.status, pilgrims.fullName);
}
