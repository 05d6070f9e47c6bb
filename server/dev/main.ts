import cors from 'cors';
import { runCommand } from '../src/cli/runCommand.ts';
import { applyMigrations } from '../src/db/migrate.ts';
import { scheduledJobs } from '../src/jobs/scheduledJobs.ts';
import { createLogger } from '../src/logger.ts';
import { createRuntime, runInContext } from '../src/runtime.ts';
import { startServer, stopOnSignal } from '../src/server.ts';
import { createDatabaseIfMissing, readDevDatabaseUrl } from './databaseAdmin.ts';
import { seedIfOutdated } from './seed/index.ts';
import { readTestAccounts } from './seed/staff.ts';

const DEFAULT_PORT = 4000;

await runCommand(async () => {
  const databaseUrl = readDevDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  const runtime = createRuntime(databaseUrl, createLogger(process.env.LOG_LEVEL ?? 'warn'));
  await applyMigrations(runtime.pool);
  await runInContext(runtime, seedIfOutdated);

  const server = await startServer(runtime, {
    host: process.env.HOST ?? '0.0.0.0',
    port: Number(process.env.PORT ?? DEFAULT_PORT),
    entryMiddleware: cors({ maxAge: 600 }),
    scheduledJobs,
  });
  stopOnSignal(server);
  console.log(`Wufud dev server: http://localhost:${server.port}\nTest logins:`);
  for (const { role, email, password } of readTestAccounts()) {
    console.log(`  ${role.padEnd(12)}${email.padEnd(28)}${password}`);
  }
});
