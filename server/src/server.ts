import { once } from 'node:events';
import http from 'node:http';
import https from 'node:https';
import type { AddressInfo } from 'node:net';
import type { Express, Request } from 'express';
import { createApp, type AppOptions } from './app.ts';
import { startScheduler, type ScheduledJob } from './jobs/scheduler.ts';
import { attachLiveServer } from './live/liveServer.ts';
import type { Runtime } from './runtime.ts';

/** Longer than the app's 30 s polling interval, so that a phone reuses its TLS connection. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
/** The longest that an import may take. */
const SHUTDOWN_TIMEOUT_MS = 120_000;
const IDLE_CHECK_INTERVAL_MS = 100;

export interface ServerOptions extends AppOptions {
  host: string;
  port: number;
  tls?: { cert: Buffer; key: Buffer };
  /** Socket connections bypass `entryMiddleware`, so they need their own HTTPS check. */
  requiresSecureSockets?: boolean;
  scheduledJobs?: ScheduledJob[];
}

export interface RunningServer {
  port: number;
  /** Finishes the jobs and requests in flight, then closes the database connections. */
  stop: () => Promise<void>;
}

/** Express's own test, which honours `trust proxy`, for a request that Express has not handled. */
function isSecureRequest(app: Express, request: http.IncomingMessage): boolean {
  return (Object.setPrototypeOf(request, app.request) as Request).secure;
}

/**
 * Closes each connection after its request in flight. `close()` alone closes only those that are
 * idle at that moment, and a phone that keeps polling would hold the others open indefinitely.
 */
function drainConnections(httpServer: http.Server): void {
  httpServer.prependListener('request', (_request, response) =>
    response.setHeader('Connection', 'close'),
  );
  const intervalId = setInterval(() => httpServer.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const timeoutId = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  httpServer.once('close', () => {
    clearInterval(intervalId);
    clearTimeout(timeoutId);
  });
}

export async function startServer(
  runtime: Runtime,
  options: ServerOptions,
): Promise<RunningServer> {
  const app = createApp(runtime, options);
  const httpServer = options.tls ? https.createServer(options.tls, app) : http.createServer(app);
  httpServer.keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;
  const liveServer = attachLiveServer(
    runtime,
    httpServer,
    (request) => !options.requiresSecureSockets || isSecureRequest(app, request),
  );
  const scheduler = options.scheduledJobs && (await startScheduler(runtime, options.scheduledJobs));
  // Listen last: no request may be in flight before the caller can register `stop`.
  await once(httpServer.listen(options.port, options.host), 'listening');

  return {
    port: (httpServer.address() as AddressInfo).port,
    async stop() {
      await scheduler?.stop();
      drainConnections(httpServer);
      await liveServer.close();
      await runtime.pool.end();
    },
  };
}

export function stopOnSignal(server: RunningServer): void {
  const signalled = Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  void signalled.then(server.stop).then(() => process.exit(0));
}
