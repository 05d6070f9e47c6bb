import { defineRoute } from '../../http/defineRoute.ts';
import { idParamsSchema } from '../../http/fieldSchemas.ts';
import { replayPathRecord } from '../../http/idempotency.ts';
import { getPilgrim } from '../pilgrims/queries.ts';
import { pilgrimListSchema, pilgrimSchema } from '../pilgrims/schemas.ts';
import { lookUpPilgrims } from './lookup.ts';
import { receivePilgrim } from './receive.ts';
import { lookupQuerySchema, receiveInputSchema, undoReceiveInputSchema } from './schemas.ts';
import { undoReceive } from './undoReceive.ts';

export const receptionRoutes = [
  defineRoute({
    method: 'get',
    path: '/pilgrims/lookup',
    operationId: 'lookUpPilgrims',
    summary:
      'Find pilgrims by exact passport number, national ID or card code, nearest arrival first',
    role: 'supervisor',
    query: lookupQuerySchema,
    response: pilgrimListSchema,
    handler: async (context, { query }) => ({ items: await lookUpPilgrims(context, query.q) }),
  }),
  defineRoute({
    method: 'post',
    path: '/pilgrims/{id}/receive',
    operationId: 'receivePilgrim',
    summary: 'Mark an expected pilgrim as received',
    role: 'supervisor',
    params: idParamsSchema,
    body: receiveInputSchema,
    response: pilgrimSchema,
    replay: replayPathRecord(getPilgrim),
    handler: (context, { params, body }) => receivePilgrim(context, params.id, body.receivedAt),
  }),
  defineRoute({
    method: 'post',
    path: '/pilgrims/{id}/undo-receive',
    operationId: 'undoReceive',
    summary: 'Return a received pilgrim to expected',
    role: 'supervisor',
    params: idParamsSchema,
    body: undoReceiveInputSchema,
    response: pilgrimSchema,
    replay: replayPathRecord(getPilgrim),
    handler: (context, { params, body }) => undoReceive(context, params.id, body),
  }),
];
