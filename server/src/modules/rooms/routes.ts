import { deleteRecord } from '../../db/records.ts';
import { rooms } from '../../db/schema/index.ts';
import { defineResourceRoutes } from '../../http/defineResourceRoutes.ts';
import { roomInputSchema, roomPatchSchema, roomQuerySchema, roomSchema } from './schemas.ts';
import { createRoom, getRoom, listRooms, updateRoom } from './service.ts';

export const roomRoutes = defineResourceRoutes({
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
