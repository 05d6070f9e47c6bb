import { deleteRecord } from '../../db/records.ts';
import { flights } from '../../db/schema/index.ts';
import { defineResourceRoutes } from '../../http/defineResourceRoutes.ts';
import { defineRoute } from '../../http/defineRoute.ts';
import {
  flightInputSchema,
  flightPatchSchema,
  flightQuerySchema,
  flightSchema,
} from './schemas.ts';
import { createFlight, getFlight, listFlights, updateFlight } from './service.ts';
import { runFlightSync } from './sync.ts';

export const flightRoutes = [
  defineRoute({
    method: 'post',
    path: '/flights/sync',
    operationId: 'syncFlights',
    summary: 'Run the flight sync now; returns when it has run',
    role: 'admin',
    handler: runFlightSync,
  }),
  ...defineResourceRoutes({
    path: '/flights',
    name: 'Flight',
    pluralName: 'Flights',
    writeRole: 'admin',
    schemas: {
      record: flightSchema,
      query: flightQuerySchema,
      input: flightInputSchema,
      patch: flightPatchSchema,
    },
    listRecords: listFlights,
    getRecord: getFlight,
    createRecord: ({ db }, input) => createFlight(db, input),
    updateRecord: updateFlight,
    deleteRecord: ({ db }, id) => deleteRecord(db, flights, id),
  }),
];
