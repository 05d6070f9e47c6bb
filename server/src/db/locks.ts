import { sql } from 'drizzle-orm';
import type { Database } from './database.ts';

/** Serializes the transactions that use the same `lockName`, across all instances. */
export async function acquireTransactionLock(db: Database, lockName: string): Promise<void> {
  await db.execute(sql`select pg_advisory_xact_lock(hashtext(${`wufud.${lockName}`}))`);
}
