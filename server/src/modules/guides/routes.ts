import { deleteRecord, updateRecord } from '../../db/records.ts';
import { guides } from '../../db/schema/index.ts';
import { defineResourceRoutes } from '../../http/defineResourceRoutes.ts';
import { defineRoute } from '../../http/defineRoute.ts';
import { idParamsSchema } from '../../http/fieldSchemas.ts';
import { assignGuide } from './assignGuide.ts';
import {
  guideAssignmentResultSchema,
  guideAssignmentSchema,
  guideInputSchema,
  guidePatchSchema,
  guideQuerySchema,
  guideSchema,
} from './schemas.ts';
import { createGuide, getGuide, listGuides } from './service.ts';

const resourceRoutes = defineResourceRoutes({
  path: '/guides',
  name: 'Guide',
  pluralName: 'Guides',
  writeRole: 'admin',
  schemas: {
    record: guideSchema,
    query: guideQuerySchema,
    input: guideInputSchema,
    patch: guidePatchSchema,
  },
  listRecords: listGuides,
  getRecord: getGuide,
  createRecord: ({ db }, input) => createGuide(db, input),
  updateRecord: ({ db }, id, patch) => updateRecord(db, guides, id, patch),
  deleteRecord: ({ db }, id) => deleteRecord(db, guides, id),
});

export const guideRoutes = [
  ...resourceRoutes,
  defineRoute({
    method: 'post',
    path: '/guides/{id}/assign',
    operationId: 'assignGuide',
    summary: 'Assign a guide to every pilgrim of one group on one flight',
    role: 'admin',
    params: idParamsSchema,
    body: guideAssignmentSchema,
    response: guideAssignmentResultSchema,
    replay: {
      saveResult: (result) => result,
      loadResponse: (_context, _input, savedResult) =>
        guideAssignmentResultSchema.parseAsync(savedResult),
    },
    handler: async ({ db }, { params, body }) => ({
      pilgrimCount: await assignGuide(db, params.id, body),
    }),
  }),
];
