import { execFileSync } from 'node:child_process';
import { createDatabaseIfMissing, dropDatabase } from '../../dev/databaseAdmin.ts';
import { runEntryPoint } from './entryPoint.ts';

// These functions run the commands of docs/deployment.md, and need pg_dump and pg_restore on PATH.

export function dumpDatabase(databaseUrl: string, format = 'custom') {
  return execFileSync('pg_dump', [`--format=${format}`, '--exclude-schema=pgboss', databaseUrl]);
}

export async function restoreDatabase(databaseUrl: string, backup: Buffer) {
  await dropDatabase(databaseUrl);
  await createDatabaseIfMissing(databaseUrl);
  execFileSync('pg_restore', ['--no-owner', '--single-transaction', `--dbname=${databaseUrl}`], {
    input: backup,
  });
  const { status, stderr } = runEntryPoint(['src/cli/afterRestore.ts'], {
    DATABASE_URL: databaseUrl,
  });
  if (status !== 0) throw new Error(`after-restore failed: status=${status}, stderr=${stderr}`);
}
