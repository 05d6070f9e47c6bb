import compression from 'compression';
import express, { type Express } from 'express';
import helmet from 'helmet';
import {
  createErrorHandler,
  createRequestLogger,
  disableCaching,
  rejectUnknownRoute,
} from './http/middleware.ts';
import { createRouter } from './http/router.ts';
import { routes } from './routes.ts';
import type { Runtime } from './runtime.ts';

export interface AppOptions {
  /** Runs before the routes: the HTTPS check in production, CORS in development. */
  entryMiddleware?: express.RequestHandler;
  /** Express's `trust proxy` setting. */
  trustProxy?: boolean | number | string;
}

export function createApp(
  runtime: Runtime,
  { entryMiddleware, trustProxy = false }: AppOptions = {},
): Express {
  const app = express();
  app.set('trust proxy', trustProxy);
  app.set('etag', false);
  app.use(createRequestLogger(runtime.logger), helmet(), disableCaching, compression());
  if (entryMiddleware) app.use(entryMiddleware);
  app.use(createRouter(runtime, routes), rejectUnknownRoute);
  app.use(createErrorHandler(runtime.logger));
  return app;
}
