import { defineResourceRoutes } from '../../http/defineResourceRoutes.ts';
import { defineRoute } from '../../http/defineRoute.ts';
import { createPageSchema, idParamsSchema, pageQuerySchema } from '../../http/fieldSchemas.ts';
import { listPilgrimEvents, pilgrimEventSchema } from './history.ts';
import { getPilgrim, listPilgrims } from './queries.ts';
import {
  pilgrimInputSchema,
  pilgrimPatchSchema,
  pilgrimQuerySchema,
  pilgrimSchema,
} from './schemas.ts';
import { createPilgrim, deletePilgrim, updatePilgrim } from './service.ts';

export const pilgrimRoutes = [
  ...defineResourceRoutes({
    path: '/pilgrims',
    name: 'Pilgrim',
    pluralName: 'Pilgrims',
    writeRole: 'admin',
    schemas: {
      record: pilgrimSchema,
      query: pilgrimQuerySchema,
      input: pilgrimInputSchema,
      patch: pilgrimPatchSchema,
    },
    listRecords: listPilgrims,
    getRecord: getPilgrim,
    createRecord: createPilgrim,
    updateRecord: updatePilgrim,
    deleteRecord: deletePilgrim,
  }),
  defineRoute({
    method: 'get',
    path: '/pilgrims/{id}/events',
    operationId: 'listPilgrimEvents',
    summary: "List a pilgrim's history, newest first",
    role: 'supervisor',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(pilgrimEventSchema, 'PilgrimEventPage'),
    handler: ({ db }, { params, query }) => listPilgrimEvents(db, params.id, query),
  }),
];
