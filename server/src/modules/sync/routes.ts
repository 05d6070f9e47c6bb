import { defineRoute } from '../../http/defineRoute.ts';
import { pilgrimListSchema } from '../pilgrims/schemas.ts';
import { getCacheDelta } from './delta.ts';
import { listPartitionPilgrims } from './partitions.ts';
import { cacheDeltaQuerySchema, cacheDeltaSchema, partitionParamsSchema } from './schemas.ts';

export const syncRoutes = [
  defineRoute({
    method: 'get',
    path: '/sync/delta',
    operationId: 'getCacheDelta',
    summary: "Get today's flights and the pilgrims changed since a cursor",
    role: 'supervisor',
    query: cacheDeltaQuerySchema,
    response: cacheDeltaSchema,
    transactionMode: 'snapshot',
    handler: (context, { query }) => getCacheDelta(context, query.cursor),
  }),
  defineRoute({
    method: 'get',
    path: '/sync/partitions/{id}',
    operationId: 'getCachePartition',
    summary: "Get all pilgrims of a flight id, or of a date's pilgrims with no flight",
    role: 'supervisor',
    params: partitionParamsSchema,
    response: pilgrimListSchema,
    handler: async ({ db }, { params }) => ({ items: await listPartitionPilgrims(db, params.id) }),
  }),
];
