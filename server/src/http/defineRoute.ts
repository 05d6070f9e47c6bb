import { z } from 'zod';
import type { TransactionMode } from '../db/database.ts';
import type { Actor } from '../modules/auth/sessions.ts';
import type { Role } from '../rules/enums.ts';
import type { Runtime, ServiceContext } from '../runtime.ts';

/** The context of a signed-in request. */
export interface ActorContext extends ServiceContext {
  actor: Actor;
  idempotencyKey: string | undefined;
}

/** The context of a request that needs no token. */
interface PublicContext extends ServiceContext {
  runtime: Runtime;
  clientAddress: string;
}

export interface RouteInput<TParams = unknown, TQuery = unknown, TBody = unknown> {
  params: TParams;
  query: TQuery;
  body: TBody;
}

/** How a POST answers a repeated `Idempotency-Key` without running its handler again. */
export interface Replay<TInput, TResponse> {
  /** Selects what is stored with the key: ids and counts, never personal data. */
  saveResult?(response: TResponse): unknown;
  loadResponse(context: ActorContext, input: TInput, savedResult: unknown): Promise<TResponse>;
}

interface RouteDeclaration<TParams, TQuery, TBody, TResponse> {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** In OpenAPI syntax: `/pilgrims/{id}`. */
  path: string;
  operationId: string;
  summary: string;
  params?: z.ZodObject & z.ZodType<TParams>;
  query?: z.ZodObject & z.ZodType<TQuery>;
  body?: z.ZodType<TBody>;
  /** Defaults to `MAX_BODY_BYTES`. */
  maxBodyBytes?: number;
  /** Without a response schema the status is 204. */
  response?: z.ZodType<TResponse>;
  status?: 200 | 201;
  /** Defaults to `autocommit` for GET and `readWrite` for other methods. */
  transactionMode?: TransactionMode | 'autocommit';
}

export interface ProtectedRoute<
  TParams = unknown,
  TQuery = unknown,
  TBody = unknown,
  TResponse = unknown,
> extends RouteDeclaration<TParams, TQuery, TBody, TResponse> {
  /** The lowest role that may call the route. */
  role: Role;
  allowsTemporaryPassword?: boolean;
  /** Required for a POST that writes and has a response. */
  replay?: NoInfer<Replay<RouteInput<TParams, TQuery, TBody>, TResponse>>;
  handler(
    context: ActorContext,
    input: RouteInput<TParams, TQuery, TBody>,
  ): Promise<NoInfer<TResponse>>;
}

export interface PublicRoute<TBody = unknown, TResponse = unknown> extends RouteDeclaration<
  unknown,
  unknown,
  TBody,
  TResponse
> {
  role: 'public';
  handler(
    context: PublicContext,
    input: RouteInput<unknown, unknown, TBody>,
  ): Promise<NoInfer<TResponse>>;
}

export type Route = ProtectedRoute | PublicRoute;

export const idempotencyKeySchema = z.string().min(1).max(255).optional();

export function getTransactionMode(route: Route): TransactionMode | 'autocommit' {
  return route.transactionMode ?? (route.method === 'get' ? 'autocommit' : 'readWrite');
}

export function getSuccessStatus(route: Route): number {
  return route.response ? (route.status ?? 200) : 204;
}

export function acceptsIdempotencyKey(route: Route): boolean {
  return (
    route.role !== 'public' && route.method === 'post' && getTransactionMode(route) === 'readWrite'
  );
}

/** Declares a route once for validation, handler types, access control and OpenAPI. */
export function defineRoute<TParams, TQuery, TBody, TResponse = void>(
  route: ProtectedRoute<TParams, TQuery, TBody, TResponse>,
): Route {
  if (acceptsIdempotencyKey(route) && route.response && !route.replay) {
    throw new Error(`POST route declares no replay: operationId=${route.operationId}`);
  }
  return route;
}

export function definePublicRoute<TBody, TResponse>(
  route: Omit<PublicRoute<TBody, TResponse>, 'role'>,
): Route {
  return { ...route, role: 'public' };
}
