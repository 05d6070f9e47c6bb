import { promisify } from 'node:util';
import express, { type Request, type Response } from 'express';
import type { z } from 'zod';
import { MAX_BODY_BYTES } from '../rules/limits.ts';
import { createValidationError } from './apiError.ts';
import {
  acceptsIdempotencyKey,
  idempotencyKeySchema,
  type Route,
  type RouteInput,
} from './defineRoute.ts';

const MAX_REPORTED_ISSUES = 20;

function parseValue<TValue>(schema: z.ZodType<TValue>, value: unknown, sourceName: string): TValue {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const issues = result.error.issues.slice(0, MAX_REPORTED_ISSUES);
  throw createValidationError(
    issues.map(({ path, message }) => ({ field: path.join('.') || sourceName, message })),
  );
}

/** Returns a function that reads a request's body and validates it against `route`. */
export function createInputParser(
  route: Route,
): (request: Request, response: Response) => Promise<RouteInput> {
  // Every body is read as JSON, so that a wrong Content-Type cannot pass as an empty body.
  const readJsonBody = promisify(
    express.json({ limit: route.maxBodyBytes ?? MAX_BODY_BYTES, type: () => true }),
  );
  return async (request, response) => {
    if (route.body) await readJsonBody(request, response);
    return {
      params: route.params && parseValue(route.params, request.params, 'params'),
      query: route.query && parseValue(route.query, request.query, 'query'),
      body: route.body && parseValue(route.body, request.body ?? {}, 'body'),
    };
  };
}

export function parseIdempotencyKey(route: Route, request: Request): string | undefined {
  if (!acceptsIdempotencyKey(route)) return undefined;
  return parseValue(idempotencyKeySchema, request.get('Idempotency-Key'), 'Idempotency-Key');
}
