import { deleteRecord, updateRecord } from '../../db/records.ts';
import { hotels } from '../../db/schema/index.ts';
import { defineResourceRoutes } from '../../http/defineResourceRoutes.ts';
import { hotelInputSchema, hotelPatchSchema, hotelQuerySchema, hotelSchema } from './schemas.ts';
import { createHotel, getHotel, listHotels } from './service.ts';

export const hotelRoutes = defineResourceRoutes({
  path: '/hotels',
  name: 'Hotel',
  pluralName: 'Hotels',
  writeRole: 'admin',
  schemas: {
    record: hotelSchema,
    query: hotelQuerySchema,
    input: hotelInputSchema,
    patch: hotelPatchSchema,
  },
  listRecords: listHotels,
  getRecord: getHotel,
  createRecord: ({ db }, input) => createHotel(db, input),
  updateRecord: ({ db }, id, patch) => updateRecord(db, hotels, id, patch),
  deleteRecord: ({ db }, id) => deleteRecord(db, hotels, id),
});
