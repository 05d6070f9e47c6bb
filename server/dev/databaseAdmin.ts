import { existsSync } from 'node:fs';
import { getTableName, is, sql } from 'drizzle-orm';
import { PgTable } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Database } from '../src/db/database.ts';
import * as schema from '../src/db/schema/index.ts';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/wufud_dev';
const ENV_FILE_URL = new URL('../.env', import.meta.url);

/** Reads `DATABASE_URL` from the environment, then from `server/.env`. */
export function readDevDatabaseUrl(): string {
  if (existsSync(ENV_FILE_URL)) process.loadEnvFile(ENV_FILE_URL);
  return process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL;
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

async function runOnMaintenanceDatabase(
  databaseUrl: string,
  callback: (client: pg.Client, databaseName: string) => Promise<unknown>,
): Promise<void> {
  const client = new pg.Client(replaceDatabaseName(databaseUrl, 'postgres'));
  await client.connect();
  try {
    await callback(client, decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
  } finally {
    await client.end();
  }
}

export function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  return runOnMaintenanceDatabase(databaseUrl, async (client, databaseName) => {
    const { rowCount } = await client.query('select from pg_database where datname = $1', [
      databaseName,
    ]);
    if (rowCount === 0) {
      await client.query(
        `create database ${pg.escapeIdentifier(databaseName)} encoding 'UTF8' template template0`,
      );
    }
  });
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return runOnMaintenanceDatabase(databaseUrl, (client, databaseName) =>
    client.query(`drop database if exists ${pg.escapeIdentifier(databaseName)} with (force)`),
  );
}

/** Empties every table and starts a new sync epoch, so that phones download afresh. */
export async function truncateAllTables(db: Database): Promise<void> {
  const tableNames = Object.values(schema)
    .filter((value) => is(value, PgTable))
    .map(getTableName);
  await db.execute(sql.raw(`truncate ${tableNames.join(', ')}`));
  await db.insert(schema.syncState).values({});
}
