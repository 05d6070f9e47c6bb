import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type RouteConfig,
} from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';
import {
  acceptsIdempotencyKey,
  getSuccessStatus,
  idempotencyKeySchema,
  type Route,
} from './defineRoute.ts';
import { STATUS_BY_ERROR_CODE } from './errorCodes.ts';

const errorBodySchema = z
  .object({
    code: z.enum(Object.keys(STATUS_BY_ERROR_CODE)).meta({
      id: 'ErrorCode',
      description: Object.entries(STATUS_BY_ERROR_CODE)
        .map(([code, status]) => `- ${code}: HTTP ${status}`)
        .join('\n'),
    }),
    message: z.string(),
    details: z.record(z.string(), z.unknown()).optional(),
  })
  .meta({ id: 'ErrorBody' });

function toJsonContent(schema: z.ZodType): Record<string, { schema: z.ZodType }> {
  return { 'application/json': { schema } };
}

function toRouteConfig(route: Route): RouteConfig {
  return {
    method: route.method,
    path: route.path,
    operationId: route.operationId,
    summary: route.summary,
    tags: route.path.split('/').slice(1, 2),
    security: route.role === 'public' ? [] : [{ bearerAuth: [] }],
    'x-required-role': route.role,
    request: {
      params: route.params,
      query: route.query,
      headers: acceptsIdempotencyKey(route)
        ? z.object({ 'Idempotency-Key': idempotencyKeySchema })
        : undefined,
      body: route.body && { required: true, content: toJsonContent(route.body) },
    },
    responses: {
      [getSuccessStatus(route)]: {
        description: 'Success',
        content: route.response && toJsonContent(route.response),
      },
      default: { description: 'Error', content: toJsonContent(errorBodySchema) },
    },
  };
}

export function buildOpenApiDocument(routes: Route[]): object {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'bearerAuth', { type: 'http', scheme: 'bearer' });
  for (const route of routes) registry.registerPath(toRouteConfig(route));
  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Wufud API', version: '1.0.0' },
  });
}
