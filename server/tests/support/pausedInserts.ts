import { expect, onTestFinished } from 'vitest';
import { POLL_OPTIONS } from './liveClient.ts';

const LOCK_ID = 1;

/**
 * Blocks each transaction that inserts a row matching `condition` into `tableName`, so that a test
 * can cause a fault at a known point in the middle of a request.
 */
export async function pauseInserts({ runtime }, tableName: string, condition = 'true') {
  const client = await runtime.pool.connect();
  await client.query(`
    select pg_advisory_lock(${LOCK_ID});
    create function pause_insert() returns trigger language plpgsql as
      'begin perform pg_advisory_xact_lock_shared(${LOCK_ID}); return null; end';
    create trigger pause_insert after insert on ${tableName}
      for each row when (${condition}) execute function pause_insert()`);

  async function countPausedTransactions() {
    const { rowCount } = await client.query(`
      select from pg_locks join pg_database on pg_database.oid = database
      where datname = current_database() and objid = ${LOCK_ID} and not granted`);
    return rowCount;
  }

  /** Returns once the paused transactions have ended: dropping the trigger waits for them. */
  async function resumeInserts() {
    await client.query('select pg_advisory_unlock_all()');
    await client.query('drop function if exists pause_insert cascade');
  }

  onTestFinished(() => resumeInserts().finally(() => client.release()));
  return {
    resumeInserts,
    waitUntilPaused: (transactionCount = 1) =>
      expect.poll(countPausedTransactions, POLL_OPTIONS).toBe(transactionCount),
  };
}
