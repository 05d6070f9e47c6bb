import { updateRecord } from '../../db/records.ts';
import { staff } from '../../db/schema/index.ts';
import { defineResourceRoutes } from '../../http/defineResourceRoutes.ts';
import { defineRoute } from '../../http/defineRoute.ts';
import {
  profilePatchSchema,
  pushTokenInputSchema,
  staffInputSchema,
  staffPatchSchema,
  staffQuerySchema,
  staffSchema,
} from './schemas.ts';
import { createStaff, deleteStaff, getStaff, listStaff, updateStaff } from './service.ts';

export const staffRoutes = [
  defineRoute({
    method: 'get',
    path: '/staff/me',
    operationId: 'getProfile',
    summary: "Get the caller's Staff record",
    role: 'supervisor',
    response: staffSchema,
    handler: ({ db, actor }) => getStaff(db, actor.id),
  }),
  defineRoute({
    method: 'patch',
    path: '/staff/me',
    operationId: 'updateProfile',
    summary: "Set the caller's language",
    role: 'supervisor',
    body: profilePatchSchema,
    response: staffSchema,
    handler: async ({ db, actor }, { body }) => {
      await updateRecord(db, staff, actor.id, body);
      return getStaff(db, actor.id);
    },
  }),
  defineRoute({
    method: 'put',
    path: '/staff/me/push-token',
    operationId: 'setPushToken',
    summary: "Set or clear the caller's push token",
    role: 'supervisor',
    body: pushTokenInputSchema,
    handler: ({ db, actor }, { body }) => updateRecord(db, staff, actor.id, body),
  }),
  ...defineResourceRoutes({
    path: '/staff',
    name: 'Staff',
    pluralName: 'Staff',
    writeRole: 'admin',
    schemas: {
      record: staffSchema,
      query: staffQuerySchema,
      input: staffInputSchema,
      patch: staffPatchSchema,
    },
    listRecords: listStaff,
    getRecord: getStaff,
    createRecord: ({ db }, input) => createStaff(db, input),
    updateRecord: updateStaff,
    deleteRecord: deleteStaff,
  }),
];
