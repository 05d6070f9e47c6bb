import { randomUUID } from 'node:crypto';
import {
  createDatabaseIfMissing,
  dropDatabase,
  readDevDatabaseUrl,
  replaceDatabaseName,
  truncateAllTables,
} from '../../dev/databaseAdmin.ts';
import { applyMigrations } from '../../src/db/migrate.ts';
import { createLogger } from '../../src/logger.ts';
import { createStaff } from '../../src/modules/staff/service.ts';
import { createRuntime } from '../../src/runtime.ts';
import { startServer } from '../../src/server.ts';
import { generateCredentials } from './factories.ts';

/** Creates an empty temporary database on the PostgreSQL server of `DATABASE_URL`. */
export async function createTestDatabase() {
  const databaseUrl = replaceDatabaseName(
    readDevDatabaseUrl(),
    `wufud_test_${randomUUID().slice(0, 8)}`,
  );
  await createDatabaseIfMissing(databaseUrl);
  return databaseUrl;
}

/** Starts one server instance on a loopback port. */
export async function startTestInstance(
  databaseUrl: string,
  { getNow, logger = createLogger('silent'), ...serverOptions } = {},
) {
  const runtime = createRuntime(databaseUrl, logger, getNow);
  await applyMigrations(runtime.pool);
  const { port, stop } = await startServer(runtime, {
    host: '127.0.0.1',
    port: 0,
    ...serverOptions,
  });
  return { runtime, url: `http://127.0.0.1:${port}`, stop };
}

/** Starts the real server on a temporary database, with a clock that tests can set. */
export async function startTestServer(options = {}) {
  let fixedNow: Date | null = null;
  const databaseUrl = await createTestDatabase();
  const instance = await startTestInstance(databaseUrl, {
    getNow: () => fixedNow ?? new Date(),
    ...options,
  });
  return {
    ...instance,
    setNow(isoTimestamp: string) {
      fixedNow = new Date(isoTimestamp);
    },
    /** Restores the real clock, leaves one admin in the database and returns their credentials. */
    async reset() {
      fixedNow = null;
      const credentials = generateCredentials();
      await truncateAllTables(instance.runtime.db);
      await createStaff(instance.runtime.db, {
        ...credentials,
        name: 'Huda Nasser',
        role: 'admin',
        mustChangePassword: false,
      });
      return credentials;
    },
    async stop() {
      await instance.stop();
      await dropDatabase(databaseUrl);
    },
  };
}
