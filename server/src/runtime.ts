import { EventEmitter } from 'node:events';
import type pg from 'pg';
import type { Logger } from 'pino';
import {
  createPool,
  getDatabase,
  runTransaction,
  type Database,
  type TransactionMode,
} from './db/database.ts';
import type { LiveEvent } from './live/liveEvents.ts';
import { createSignInLimiter, type SignInLimiter } from './modules/auth/signInLimiter.ts';

/** The dependencies of one server instance. */
export interface Runtime {
  databaseUrl: string;
  pool: pg.Pool;
  db: Database;
  logger: Logger;
  getNow: () => Date;
  liveEvents: EventEmitter<{ committed: [LiveEvent] }>;
  limitSignIn: SignInLimiter;
}

/** What a service function receives from a request or a job. */
export interface ServiceContext {
  db: Database;
  now: Date;
  /** Queues `event` for delivery after the commit; a rollback discards it. */
  publishEvent: (event: LiveEvent) => void;
}

export function createRuntime(
  databaseUrl: string,
  logger: Logger,
  getNow = (): Date => new Date(),
): Runtime {
  const pool = createPool(databaseUrl, logger);
  return {
    databaseUrl,
    pool,
    db: getDatabase(pool),
    logger,
    getNow,
    liveEvents: new EventEmitter(),
    limitSignIn: createSignInLimiter(pool),
  };
}

/** Runs `callback` in one transaction (none for `autocommit`), then emits its events. */
export async function runInContext<TResult>(
  runtime: Runtime,
  callback: (context: ServiceContext) => Promise<TResult>,
  mode: TransactionMode | 'autocommit' = 'readWrite',
): Promise<TResult> {
  const events: LiveEvent[] = [];
  const runCallback = (db: Database): Promise<TResult> =>
    callback({ db, now: runtime.getNow(), publishEvent: (event) => events.push(event) });
  const result =
    mode === 'autocommit'
      ? await runCallback(runtime.db)
      : await runTransaction(runtime.pool, runCallback, mode);
  for (const event of events) runtime.liveEvents.emit('committed', event);
  return result;
}
