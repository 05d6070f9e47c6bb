import { and, eq } from 'drizzle-orm';
import { matchAny } from '../../db/conditions.ts';
import type { Database } from '../../db/database.ts';
import { staff } from '../../db/schema/index.ts';
import { createFieldError } from '../../http/apiError.ts';

/** Throws a validation error on `field` unless each of the distinct `staffIds` is an active account. */
export async function assertActiveStaff(
  db: Database,
  staffIds: string[],
  field: string,
): Promise<void> {
  const activeCount = await db.$count(
    staff,
    and(matchAny(staff.id, staffIds), eq(staff.active, true)),
  );
  if (activeCount < staffIds.length) throw createFieldError(field, 'Expected active staff');
}
