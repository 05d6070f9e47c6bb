import { sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Database } from '../../db/database.ts';
import { getOnlyRow } from '../../db/records.ts';
import { flights, pilgrims, rooms, staff } from '../../db/schema/index.ts';

export const setupStatusSchema = z
  .object({
    hasFlights: z.boolean(),
    hasPilgrims: z.boolean(),
    hasRooms: z.boolean(),
    hasStaff: z.boolean().describe('An account exists besides the first admin'),
  })
  .meta({ id: 'SetupStatus' });
type SetupStatus = z.output<typeof setupStatusSchema>;

export async function getSetupStatus(db: Database): Promise<SetupStatus> {
  const { rows } = await db.execute<SetupStatus>(sql`select
    exists(select from ${flights}) as "hasFlights",
    exists(select from ${pilgrims}) as "hasPilgrims",
    exists(select from ${rooms}) as "hasRooms",
    exists(select from ${staff} offset 1) as "hasStaff"`);
  return getOnlyRow(rows);
}
