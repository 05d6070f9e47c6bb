import type { ErrorRequestHandler, Request, RequestHandler, Response } from 'express';
import type { Logger } from 'pino';
import { pinoHttp } from 'pino-http';
import { z } from 'zod';
import { mapDatabaseError } from '../db/errors.ts';
import { ApiError } from './apiError.ts';

/** The shape of the errors that Express and its body parser raise for an unreadable request. */
const httpClientErrorSchema = z.object({
  status: z.number().min(400).max(499),
  limit: z.number().optional(),
});

/** Logs the route pattern and never the URL, which can hold a document number. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return pinoHttp<Request, Response>({
    logger,
    quietReqLogger: true,
    quietResLogger: true,
    customSuccessObject: describeExchange,
    customErrorObject: (request, response, _error, timing: { responseTime: number }) =>
      describeExchange(request, response, timing),
  });
}

function describeExchange(
  request: Request,
  response: Response,
  { responseTime }: { responseTime: number },
): object {
  const route = request.route as { path: string } | undefined;
  return { method: request.method, route: route?.path, status: response.statusCode, responseTime };
}

/** Phones keep an HTTP disk cache, in which pilgrim data would outlive the daily purge. */
export const disableCaching: RequestHandler = (_request, response, next) => {
  response.setHeader('Cache-Control', 'no-store');
  next();
};

export const requireHttps: RequestHandler = (request, _response, next) => {
  if (!request.secure) throw new ApiError('HTTPS_REQUIRED', 'Request did not arrive over HTTPS');
  next();
};

export const rejectUnknownRoute: RequestHandler = (request) => {
  throw new ApiError('NOT_FOUND', `No route matches the path: method=${request.method}`);
};

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  const { data: clientError } = httpClientErrorSchema.safeParse(error);
  if (clientError?.status === 413) {
    const maxBytes = clientError.limit;
    return new ApiError('PAYLOAD_TOO_LARGE', `Request body is too large: maxBytes=${maxBytes}`, {
      maxBytes,
    });
  }
  if (clientError)
    return new ApiError('MALFORMED_REQUEST', 'Request URL or JSON body is malformed');
  return mapDatabaseError(error) ?? new ApiError('INTERNAL_ERROR', 'Unexpected server error');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, next) => {
    if (response.headersSent) return next(error);
    const { status, code, message, details } = toApiError(error);
    if (status >= 500) logger.error({ err: error }, message);
    response.status(status).json({ code, message, details });
  };
}
