import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Logger } from 'pino';

const CONNECTION_TIMEOUT_MS = 10_000;
const DEFAULT_POOL_SIZE = 10;

/** Runs queries on the pool or, inside `runTransaction`, on that transaction's connection. */
export type Database = NodePgDatabase;

const databasesByClient = new WeakMap<pg.Pool | pg.PoolClient, Database>();

export function createPool(
  databaseUrl: string,
  logger: Logger,
  poolSize = DEFAULT_POOL_SIZE,
): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // Detects a database host that vanished without closing its connections.
    keepAlive: true,
    keepAliveInitialDelayMillis: CONNECTION_TIMEOUT_MS,
    // The default random_page_cost assumes spinning disks and scans all pilgrims for one day's.
    // JIT compilation and parallel workers take longer to start than the queries here take to run.
    options:
      '-c random_page_cost=1.1 -c jit=off -c max_parallel_workers_per_gather=0 -c timezone=UTC',
  });
  // An `error` event without a listener terminates the process.
  const logConnectionError = (error: Error): void =>
    logger.warn({ err: error }, 'Database connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return pool;
}

/** Returns one `Database` per client, so that its prepared queries are built once. */
export function getDatabase(client: pg.Pool | pg.PoolClient): Database {
  const db = databasesByClient.get(client) ?? drizzle({ client, casing: 'snake_case' });
  databasesByClient.set(client, db);
  return db;
}

const BEGIN_STATEMENTS = {
  readWrite: 'begin',
  snapshot: 'begin isolation level repeatable read read only',
};

export type TransactionMode = keyof typeof BEGIN_STATEMENTS;

export async function runTransaction<TResult>(
  pool: pg.Pool,
  callback: (db: Database) => Promise<TResult>,
  mode: TransactionMode = 'readWrite',
): Promise<TResult> {
  const client = await pool.connect();
  try {
    await client.query(BEGIN_STATEMENTS[mode]);
    const result = await callback(getDatabase(client));
    await client.query('commit');
    client.release();
    return result;
  } catch (error) {
    // A failed rollback means a broken connection; release(error) removes it from the pool.
    await client.query('rollback').then(
      () => client.release(),
      (rollbackError: Error) => client.release(rollbackError),
    );
    throw error;
  }
}

/** Caches the result of `buildQuery` per `Database`: a Drizzle prepared query is bound to one. */
export function definePreparedQuery<TQuery>(
  buildQuery: (db: Database) => TQuery,
): (db: Database) => TQuery {
  const queriesByDatabase = new WeakMap<Database, TQuery>();
  return (db) => {
    const query = queriesByDatabase.get(db) ?? buildQuery(db);
    queriesByDatabase.set(db, query);
    return query;
  };
}
