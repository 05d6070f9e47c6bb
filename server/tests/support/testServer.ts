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
import { dumpDatabase, restoreDatabase } from './backup.ts';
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
  const instanceOptions = { getNow: () => fixedNow ?? new Date(), ...options };
  let instance = await startTestInstance(databaseUrl, instanceOptions);
  let backup: Buffer;
  return {
    url: instance.url,
    get runtime() {
      return instance.runtime;
    },
    createBackup() {
      backup = dumpDatabase(databaseUrl);
    },
    /** Stops the server, restores the last backup and starts it again on the same port. */
    async restoreBackup() {
      await instance.stop();
      await restoreDatabase(databaseUrl, backup);
      const port = Number(new URL(instance.url).port);
      instance = await startTestInstance(databaseUrl, { ...instanceOptions, port });
    },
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
