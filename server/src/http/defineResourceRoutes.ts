import type { z } from 'zod';
import type { Database } from '../db/database.ts';
import type { Page } from '../db/pagination.ts';
import type { Role } from '../rules/enums.ts';
import { defineRoute, type ActorContext, type Route } from './defineRoute.ts';
import { createPageSchema, idParamsSchema } from './fieldSchemas.ts';
import { replayCreatedRecord } from './idempotency.ts';

interface Resource<TRecord, TQuery, TInput, TPatch> {
  path: string;
  /** PascalCase; forms the operation ids, as in `getHotel` and `listHotels`. */
  name: string;
  pluralName: string;
  /** The lowest role that may create, update and delete. Every role may read. */
  writeRole: Role;
  schemas: {
    record: z.ZodType<TRecord>;
    query: z.ZodObject & z.ZodType<TQuery>;
    input: z.ZodType<TInput>;
    patch: z.ZodType<TPatch>;
  };
  listRecords: (db: Database, query: TQuery) => Promise<Page<NoInfer<TRecord>>>;
  getRecord: (db: Database, id: string) => Promise<NoInfer<TRecord>>;
  createRecord: (context: ActorContext, input: TInput) => Promise<NoInfer<TRecord>>;
  updateRecord: (context: ActorContext, id: string, patch: TPatch) => Promise<void>;
  deleteRecord: (context: ActorContext, id: string) => Promise<void>;
}

/** Declares the list, get, create, update and delete routes of one resource. */
export function defineResourceRoutes<TRecord extends { id: string }, TQuery, TInput, TPatch>(
  resource: Resource<TRecord, TQuery, TInput, TPatch>,
): Route[] {
  const { path, name, pluralName, writeRole, schemas } = resource;
  const recordRoute = { path: `${path}/{id}`, params: idParamsSchema };
  return [
    defineRoute({
      method: 'get',
      path,
      operationId: `list${pluralName}`,
      summary: `List ${name} records`,
      role: 'supervisor',
      query: schemas.query,
      response: createPageSchema(schemas.record, `${name}Page`),
      handler: ({ db }, { query }) => resource.listRecords(db, query),
    }),
    defineRoute({
      ...recordRoute,
      method: 'get',
      operationId: `get${name}`,
      summary: `Get a ${name} record`,
      role: 'supervisor',
      response: schemas.record,
      handler: ({ db }, { params }) => resource.getRecord(db, params.id),
    }),
    defineRoute({
      method: 'post',
      path,
      operationId: `create${name}`,
      summary: `Create a ${name} record`,
      role: writeRole,
      body: schemas.input,
      response: schemas.record,
      status: 201,
      replay: replayCreatedRecord(resource.getRecord),
      handler: (context, { body }) => resource.createRecord(context, body),
    }),
    defineRoute({
      ...recordRoute,
      method: 'patch',
      operationId: `update${name}`,
      summary: `Update a ${name} record`,
      role: writeRole,
      body: schemas.patch,
      response: schemas.record,
      handler: async (context, { params, body }) => {
        await resource.updateRecord(context, params.id, body);
        return resource.getRecord(context.db, params.id);
      },
    }),
    defineRoute({
      ...recordRoute,
      method: 'delete',
      operationId: `delete${name}`,
      summary: `Delete a ${name} record`,
      role: writeRole,
      handler: (context, { params }) => resource.deleteRecord(context, params.id),
    }),
  ];
}
