import { deleteRecord } from '../../db/records.ts';
import { rooms } from '../../db/schema/index.ts';
import { defineResourceRoutes } from '../../http/defineResourceRoutes.ts';
import { defineRoute } from '../../http/defineRoute.ts';
import {
  roomInputSchema,
  roomPatchSchema,
  roomQuerySchema,
  roomRangeInputSchema,
  roomRangeResultSchema,
  roomSchema,
} from './schemas.ts';
import { createRoom, createRoomRange, getRoom, listRooms, updateRoom } from './service.ts';

const resourceRoutes = defineResourceRoutes({
  path: '/rooms',
  name: 'Room',
  pluralName: 'Rooms',
  writeRole: 'admin',
  schemas: {
    record: roomSchema,
    query: roomQuerySchema,
    input: roomInputSchema,
    patch: roomPatchSchema,
  },
  listRecords: listRooms,
  getRecord: getRoom,
  createRecord: ({ db }, input) => createRoom(db, input),
  updateRecord: ({ db }, id, patch) => updateRoom(db, id, patch),
  deleteRecord: ({ db }, id) => deleteRecord(db, rooms, id),
});

export const roomRoutes = [
  ...resourceRoutes,
  defineRoute({
    method: 'post',
    path: '/rooms/range',
    operationId: 'createRoomRange',
    summary: 'Create the same rooms on a range of floors',
    role: 'admin',
    body: roomRangeInputSchema,
    response: roomRangeResultSchema,
    status: 201,
    replay: {
      saveResult: (result) => result,
      loadResponse: (_context, _input, savedResult) =>
        roomRangeResultSchema.parseAsync(savedResult),
    },
    handler: ({ db }, { body }) => createRoomRange(db, body),
  }),
];
