import { runCommand } from './cli/runCommand.ts';
import { readDatabaseUrl, readServerConfig } from './config.ts';
import { applyMigrations } from './db/migrate.ts';
import { requireHttps } from './http/middleware.ts';
import { scheduledJobs } from './jobs/scheduledJobs.ts';
import { createLogger } from './logger.ts';
import { createRuntime } from './runtime.ts';
import { startServer, stopOnSignal } from './server.ts';

await runCommand(async () => {
  const config = readServerConfig(process.env);
  const runtime = createRuntime(readDatabaseUrl(process.env), createLogger(config.logLevel));
  await applyMigrations(runtime.pool);
  const server = await startServer(runtime, {
    ...config,
    entryMiddleware: requireHttps,
    requiresSecureSockets: true,
    scheduledJobs,
  });
  stopOnSignal(server);
  runtime.logger.info({ host: config.host, port: server.port }, 'Server is listening');
});
