import { Router, type Request, type RequestHandler, type Response } from 'express';
import { authenticateToken, type Actor } from '../modules/auth/sessions.ts';
import { hasRole } from '../rules/roles.ts';
import { runInContext, type Runtime } from '../runtime.ts';
import { ApiError } from './apiError.ts';
import {
  getSuccessStatus,
  getTransactionMode,
  type ProtectedRoute,
  type Route,
} from './defineRoute.ts';
import { runIdempotently } from './idempotency.ts';
import { createInputParser, parseIdempotencyKey } from './parseRequest.ts';

async function authorizeRequest(
  runtime: Runtime,
  route: ProtectedRoute,
  request: Request,
): Promise<Actor> {
  const token = /^Bearer (\S+)$/i.exec(request.get('Authorization') ?? '')?.[1];
  const actor = token ? await authenticateToken(runtime.db, token, runtime.getNow()) : null;
  if (!actor) throw new ApiError('UNAUTHENTICATED', 'Bearer token is missing, expired or revoked');
  if (actor.mustChangePassword && !route.allowsTemporaryPassword) {
    throw new ApiError(
      'PASSWORD_CHANGE_REQUIRED',
      `Temporary password must be changed: staffId=${actor.id}`,
    );
  }
  if (!hasRole(actor.role, route.role)) {
    throw new ApiError(
      'FORBIDDEN',
      `Insufficient role: role=${actor.role}, requiredRole=${route.role}`,
    );
  }
  return actor;
}

function createRequestHandler(runtime: Runtime, route: Route): RequestHandler {
  const parseInput = createInputParser(route);
  const mode = getTransactionMode(route);

  async function executeRoute(request: Request, response: Response): Promise<unknown> {
    if (route.role === 'public') {
      const input = await parseInput(request, response);
      const clientAddress = request.ip ?? '';
      return runInContext(
        runtime,
        (context) => route.handler({ ...context, runtime, clientAddress }, input),
        mode,
      );
    }
    // Authorize first, so that only a permitted caller can make the server parse a large body.
    const actor = await authorizeRequest(runtime, route, request);
    const input = await parseInput(request, response);
    const idempotencyKey = parseIdempotencyKey(route, request);
    return runInContext(
      runtime,
      (serviceContext) => {
        const context = { ...serviceContext, actor, idempotencyKey };
        return idempotencyKey
          ? runIdempotently(route, context, input, idempotencyKey)
          : route.handler(context, input);
      },
      mode,
    );
  }

  return async (request, response) => {
    const result = await executeRoute(request, response);
    response.status(getSuccessStatus(route)).json(result);
  };
}

export function createRouter(runtime: Runtime, routes: Route[]): Router {
  const router = Router();
  // Literal paths first: /pilgrims/{id} would otherwise match /pilgrims/lookup.
  const orderedRoutes = routes.toSorted(
    (first, second) => Number(!!first.params) - Number(!!second.params),
  );
  for (const route of orderedRoutes) {
    router[route.method](
      route.path.replace(/\{(\w+)\}/g, ':$1'),
      createRequestHandler(runtime, route),
    );
  }
  return router;
}
