import { hash } from 'node:crypto';
import { eq, lt } from 'drizzle-orm';
import type pg from 'pg';
import { RateLimiterPostgres } from 'rate-limiter-flexible';
import { getDatabase, type Database } from '../../db/database.ts';
import { signInFailures, staff } from '../../db/schema/index.ts';
import { ApiError } from '../../http/apiError.ts';
import { createConcurrencyLimit } from './concurrencyLimit.ts';
import type { LoginResult } from './schemas.ts';

export const MAX_ACCOUNT_FAILURES = 10;
/** Every phone on an airport's Wi-Fi has the same address. */
export const MAX_ADDRESS_FAILURES = 200;
const WINDOW_SECONDS = 15 * 60;
/** Bounds the points that attempts in flight hold, and the connections that wait for argon2. */
const MAX_CONCURRENT_ATTEMPTS = 4;

type SignIn = () => Promise<LoginResult>;

/** Runs `signIn`, or throws 429 TOO_MANY_ATTEMPTS if the account or the address is at its limit. */
export type SignInLimiter = (
  attempt: { email: string; clientAddress: string },
  signIn: SignIn,
) => Promise<LoginResult>;

/** Includes the password hash, so that an admin's password reset also unlocks the account. */
async function getAccountIdentity(db: Database, email: string): Promise<string> {
  const [account] = await db
    .select({ passwordHash: staff.passwordHash })
    .from(staff)
    .where(eq(staff.email, email));
  return JSON.stringify([email, account?.passwordHash]);
}

/**
 * Counts the attempt as a failure before it runs, so that concurrent attempts cannot all pass the
 * check. Any outcome but wrong credentials returns the point.
 */
async function runWithinLimit(
  limiter: RateLimiterPostgres,
  identity: string,
  signIn: SignIn,
): Promise<LoginResult> {
  // Hashed, because people type passwords into the email field.
  const key = hash('sha256', identity, 'base64url');
  const { consumedPoints, msBeforeNext } = await limiter.penalty(key);
  let isFailure = false;
  try {
    if (consumedPoints <= limiter.points) return await signIn();
    const retryAfterSeconds = Math.ceil(msBeforeNext / 1000);
    throw new ApiError(
      'TOO_MANY_ATTEMPTS',
      `Too many failed sign-ins: scope=${limiter.keyPrefix}, maxFailureCount=${limiter.points}`,
      { retryAfterSeconds },
    );
  } catch (error) {
    isFailure = error instanceof ApiError && error.code === 'INVALID_CREDENTIALS';
    throw error;
  } finally {
    if (!isFailure) await limiter.reward(key);
  }
}

/** The counters are written outside the sign-in's transaction, which a failure rolls back. */
export function createSignInLimiter(pool: pg.Pool): SignInLimiter {
  const createLimiter = (keyPrefix: string, points: number): RateLimiterPostgres =>
    new RateLimiterPostgres({
      storeClient: pool,
      storeType: 'pool',
      tableName: 'sign_in_failures',
      tableCreated: true,
      clearExpiredByTimeout: false,
      duration: WINDOW_SECONDS,
      keyPrefix,
      points,
    });
  const accountLimiter = createLimiter('account', MAX_ACCOUNT_FAILURES);
  const addressLimiter = createLimiter('address', MAX_ADDRESS_FAILURES);
  const runAttempt = createConcurrencyLimit(MAX_CONCURRENT_ATTEMPTS);

  return ({ email, clientAddress }, signIn) =>
    runAttempt(async () => {
      const accountIdentity = await getAccountIdentity(getDatabase(pool), email);
      return runWithinLimit(addressLimiter, clientAddress, () =>
        runWithinLimit(accountLimiter, accountIdentity, signIn),
      );
    });
}

export async function deleteExpiredSignInFailures(db: Database, now: Date): Promise<void> {
  await db.delete(signInFailures).where(lt(signInFailures.expire, now.getTime()));
}
