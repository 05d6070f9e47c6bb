import { getOnlyRow } from '../../db/records.ts';
import { defineRoute } from '../../http/defineRoute.ts';
import { createPageSchema, idParamsSchema } from '../../http/fieldSchemas.ts';
import { replayCreatedRecord, replayPathRecord } from '../../http/idempotency.ts';
import { getPilgrim } from '../pilgrims/queries.ts';
import { pilgrimSchema } from '../pilgrims/schemas.ts';
import { checkOutStays, reactivatePilgrims } from './checkOut.ts';
import { groupRoutes } from './groupRoutes.ts';
import { getStay, listOpenStays } from './queries.ts';
import { moveInputSchema, stayInputSchema, stayQuerySchema, staySchema } from './schemas.ts';
import { checkInPilgrim, moveStay } from './service.ts';

export const stayRoutes = [
  defineRoute({
    method: 'get',
    path: '/stays',
    operationId: 'listStays',
    summary: 'List open stays in room-number order',
    role: 'supervisor',
    query: stayQuerySchema,
    response: createPageSchema(staySchema, 'StayPage'),
    handler: ({ db }, { query }) => listOpenStays(db, query),
  }),
  defineRoute({
    method: 'post',
    path: '/stays',
    operationId: 'checkInPilgrim',
    summary: 'Check a received pilgrim into a room',
    role: 'supervisor',
    body: stayInputSchema,
    response: staySchema,
    status: 201,
    replay: replayCreatedRecord(getStay),
    handler: (context, { body }) => checkInPilgrim(context, body),
  }),
  defineRoute({
    method: 'post',
    path: '/stays/{id}/move',
    operationId: 'moveStay',
    summary: 'Close a stay and open one in another room; returns the new stay',
    role: 'supervisor',
    params: idParamsSchema,
    body: moveInputSchema,
    response: staySchema,
    replay: replayCreatedRecord(getStay),
    handler: (context, { params, body }) => moveStay(context, params.id, body),
  }),
  defineRoute({
    method: 'post',
    path: '/stays/{id}/checkout',
    operationId: 'checkOutStay',
    summary: 'Close a stay and set its pilgrim to checkedOut',
    role: 'supervisor',
    params: idParamsSchema,
    response: staySchema,
    replay: replayPathRecord(getStay),
    handler: async (context, { params }) => getOnlyRow(await checkOutStays(context, [params.id])),
  }),
  defineRoute({
    method: 'post',
    path: '/pilgrims/{id}/reactivate',
    operationId: 'reactivatePilgrim',
    summary: 'Return a checked-out pilgrim to received, to be housed in the next city',
    role: 'supervisor',
    params: idParamsSchema,
    response: pilgrimSchema,
    replay: replayPathRecord(getPilgrim),
    handler: async (context, { params }) =>
      getOnlyRow(await reactivatePilgrims(context, [params.id])),
  }),
  ...groupRoutes,
];
