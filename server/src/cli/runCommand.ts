import { readDatabaseUrl } from '../config.ts';
import { isDatabaseUnavailable, unwrapQueryError } from '../db/errors.ts';
import { createLogger } from '../logger.ts';
import { createRuntime, type Runtime } from '../runtime.ts';

function describeFailure(error: unknown): string {
  const cause = unwrapQueryError(error);
  const message = cause instanceof Error ? cause.message : String(cause);
  if (!isDatabaseUnavailable(error)) return message;
  return `Cannot connect to PostgreSQL: start it or correct DATABASE_URL. ${message}`.trim();
}

/** Runs a process entry point; a failure prints its message without a stack trace and exits with 1. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    console.error(describeFailure(error));
    process.exit(1);
  }
}

/** Runs a one-off command against `DATABASE_URL`. */
export function runDatabaseCommand(command: (runtime: Runtime) => Promise<void>): Promise<void> {
  return runCommand(async () => {
    const runtime = createRuntime(readDatabaseUrl(process.env), createLogger('warn'));
    await command(runtime);
    await runtime.pool.end();
  });
}
