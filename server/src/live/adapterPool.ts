import { setTimeout as delay } from 'node:timers/promises';
import type pg from 'pg';
import { createPool } from '../db/database.ts';
import type { Runtime } from '../runtime.ts';

/** One connection listens, and one publishes in order. */
const POOL_SIZE = 2;
const CLOSE_TIMEOUT_MS = 1000;

/** Creates the pool of the socket.io adapter, which holds one connection for as long as it runs. */
export function createAdapterPool({ databaseUrl, logger }: Runtime): pg.Pool {
  const pool = createPool(databaseUrl, logger, POOL_SIZE);
  // The adapter replaces a dropped connection without releasing it, which would exhaust the pool.
  const acquiredClients = new Set<pg.PoolClient>();
  pool.on('acquire', (client) => acquiredClients.add(client));
  pool.on('release', (_error, client) => acquiredClients.delete(client));
  pool.on('connect', (client) =>
    client.once('end', () => {
      if (acquiredClients.has(client)) client.release(true);
    }),
  );
  return pool;
}

/** `end()` alone never resolves if the adapter was still connecting when it closed. */
export async function closeAdapterPool(pool: pg.Pool): Promise<void> {
  await Promise.race([pool.end(), delay(CLOSE_TIMEOUT_MS)]);
}
