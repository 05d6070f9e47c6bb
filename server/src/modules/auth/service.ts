import * as argon2 from '@node-rs/argon2';
import { and, eq } from 'drizzle-orm';
import { requireRecord } from '../../db/records.ts';
import { staff } from '../../db/schema/index.ts';
import { ApiError } from '../../http/apiError.ts';
import type { ActorContext } from '../../http/defineRoute.ts';
import type { ServiceContext } from '../../runtime.ts';
import { getStaff } from '../staff/service.ts';
import type { LoginInput, LoginResult, PasswordChange } from './schemas.ts';
import { createSession, revokeStaffSessions } from './sessions.ts';

/** Hashes `password` even without a `passwordHash`, so that timing does not reveal which emails exist. */
async function verifyPassword(
  passwordHash: string | undefined,
  password: string,
): Promise<boolean> {
  if (passwordHash) return argon2.verify(passwordHash, password);
  await argon2.hash(password);
  return false;
}

export async function logIn(
  { db, now }: ServiceContext,
  { email, password }: LoginInput,
): Promise<LoginResult> {
  // The share lock makes a concurrent password reset wait, and then revoke this session too.
  const [account] = await db
    .select({ id: staff.id, passwordHash: staff.passwordHash })
    .from(staff)
    .where(and(eq(staff.email, email), eq(staff.active, true)))
    .for('share');
  const isPasswordCorrect = await verifyPassword(account?.passwordHash, password);
  if (!account || !isPasswordCorrect)
    throw new ApiError('INVALID_CREDENTIALS', 'Email or password is incorrect');

  const token = await createSession(db, account.id, now);
  const staffMember = await getStaff(db, account.id);
  return { token, staff: staffMember, role: staffMember.role };
}

export async function changePassword(context: ActorContext, input: PasswordChange): Promise<void> {
  const { db, actor } = context;
  const accounts = await db.select().from(staff).where(eq(staff.id, actor.id)).for('no key update');
  const { passwordHash } = requireRecord(accounts, staff, actor.id);
  if (!(await verifyPassword(passwordHash, input.currentPassword))) {
    throw new ApiError('INCORRECT_PASSWORD', `currentPassword is incorrect: staffId=${actor.id}`);
  }
  await db
    .update(staff)
    .set({ passwordHash: await argon2.hash(input.newPassword), mustChangePassword: false })
    .where(eq(staff.id, actor.id));
  await revokeStaffSessions(context, actor.id, actor.sessionId);
}
