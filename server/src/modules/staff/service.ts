import * as argon2 from '@node-rs/argon2';
import { and, eq, sql } from 'drizzle-orm';
import { filterContains, filterEquals } from '../../db/conditions.ts';
import { definePreparedQuery, type Database } from '../../db/database.ts';
import { acquireTransactionLock } from '../../db/locks.ts';
import { selectPage, type Page } from '../../db/pagination.ts';
import { deleteRecord, getOnlyRow, requireRecord, updateRecord } from '../../db/records.ts';
import { staff, teams } from '../../db/schema/index.ts';
import { createNameOrder } from '../../db/sortOrders.ts';
import { ApiError } from '../../http/apiError.ts';
import type { ServiceContext } from '../../runtime.ts';
import { revokeStaffSessions } from '../auth/sessions.ts';
import type { Staff, StaffInput, StaffQuery } from './schemas.ts';

/** Lists its columns so that `passwordHash` and `pushToken` never reach a response. */
function selectStaff(db: Database) {
  return db
    .select({
      id: staff.id,
      authUserId: staff.authUserId,
      name: staff.name,
      email: staff.email,
      role: staff.role,
      teamId: staff.teamId,
      teamName: teams.name,
      language: staff.language,
      active: staff.active,
      mustChangePassword: staff.mustChangePassword,
    })
    .from(staff)
    .leftJoin(teams, eq(teams.id, staff.teamId));
}

const prepareStaffQuery = definePreparedQuery((db) =>
  selectStaff(db)
    .where(eq(staff.id, sql.placeholder('id')))
    .prepare('select_staff'),
);

export async function getStaff(db: Database, id: string): Promise<Staff> {
  return requireRecord(await prepareStaffQuery(db).execute({ id }), staff, id);
}

export function listStaff(db: Database, query: StaffQuery): Promise<Page<Staff>> {
  const filter = and(
    filterContains([staff.name, staff.email], query.search),
    filterEquals(staff.teamId, query.teamId),
    filterEquals(staff.active, query.active),
  );
  return selectPage(selectStaff(db), filter, createNameOrder(staff), query);
}

export async function createStaff(
  db: Database,
  { password, mustChangePassword = true, ...fields }: StaffInput & { mustChangePassword?: boolean },
): Promise<Staff> {
  const values = { ...fields, mustChangePassword, passwordHash: await argon2.hash(password) };
  const { id } = getOnlyRow(await db.insert(staff).values(values).returning({ id: staff.id }));
  return getStaff(db, id);
}

async function assertNotLastAdmin(db: Database, id: string): Promise<void> {
  // Without the lock, two admins who demote each other would each see the other as remaining.
  await acquireTransactionLock(db, 'admins');
  const activeAdmins = await db
    .select({ id: staff.id })
    .from(staff)
    .where(and(eq(staff.role, 'admin'), eq(staff.active, true)));
  if (activeAdmins.every((admin) => admin.id === id)) {
    throw new ApiError('LAST_ADMIN', `The last active admin cannot be removed: staffId=${id}`);
  }
}

export async function updateStaff(
  context: ServiceContext,
  id: string,
  { password, ...changes }: Partial<StaffInput>,
): Promise<void> {
  const { db } = context;
  const isDeactivation = changes.active === false;
  const isDemotion = changes.role !== undefined && changes.role !== 'admin';
  if (isDeactivation || isDemotion) await assertNotLastAdmin(db, id);

  const passwordReset = password && {
    passwordHash: await argon2.hash(password),
    mustChangePassword: true,
  };
  await updateRecord(db, staff, id, { ...changes, ...passwordReset });
  if (isDeactivation || password) await revokeStaffSessions(context, id);
}

export async function deleteStaff(context: ServiceContext, id: string): Promise<void> {
  await assertNotLastAdmin(context.db, id);
  await revokeStaffSessions(context, id);
  await deleteRecord(context.db, staff, id);
}
