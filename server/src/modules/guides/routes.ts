import { deleteRecord, updateRecord } from '../../db/records.ts';
import { guides } from '../../db/schema/index.ts';
import { defineResourceRoutes } from '../../http/defineResourceRoutes.ts';
import { guideInputSchema, guidePatchSchema, guideQuerySchema, guideSchema } from './schemas.ts';
import { createGuide, getGuide, listGuides } from './service.ts';

export const guideRoutes = defineResourceRoutes({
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
