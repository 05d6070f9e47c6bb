import { defineRoute, type Replay } from '../../http/defineRoute.ts';
import { MAX_BODY_BYTES, MAX_IMPORT_BYTES } from '../../rules/limits.ts';
import { importFlights } from './flights/importFlights.ts';
import { importPilgrims } from './pilgrims/importPilgrims.ts';
import {
  flightImportSchema,
  importResultSchema,
  pilgrimImportSchema,
  workbookInputSchema,
  workbookSchema,
  type ImportResult,
} from './schemas.ts';
import { getSetupStatus, setupStatusSchema } from './setupStatus.ts';
import { readWorkbook } from './workbook.ts';

const BASE64_EXPANSION = 4 / 3;

/** The preview holds names and document numbers, so it is not stored with the key. */
const importReplay: Replay<unknown, ImportResult> = {
  saveResult: (result) => ({ ...result, preview: undefined }),
  loadResponse: (_context, _input, savedResult) => importResultSchema.parseAsync(savedResult),
};

const importRouteOptions = {
  method: 'post',
  role: 'admin',
  maxBodyBytes: MAX_IMPORT_BYTES,
  response: importResultSchema,
  replay: importReplay,
} as const;

export const importRoutes = [
  defineRoute({
    ...importRouteOptions,
    path: '/pilgrims/import',
    operationId: 'importPilgrims',
    summary: 'Preview or save a manifest',
    body: pilgrimImportSchema,
    handler: (context, { body }) => importPilgrims(context, body),
  }),
  defineRoute({
    ...importRouteOptions,
    path: '/flights/import',
    operationId: 'importFlights',
    summary: 'Preview or save a flight schedule',
    body: flightImportSchema,
    handler: (context, { body }) => importFlights(context, body),
  }),
  defineRoute({
    method: 'post',
    path: '/workbooks/read',
    operationId: 'readWorkbook',
    summary: 'Convert an .xlsx workbook to rows of text; saves nothing',
    role: 'admin',
    transactionMode: 'autocommit',
    body: workbookInputSchema,
    maxBodyBytes: Math.ceil(MAX_IMPORT_BYTES * BASE64_EXPANSION) + MAX_BODY_BYTES,
    response: workbookSchema,
    handler: (_context, { body }) => readWorkbook(Buffer.from(body.contentBase64, 'base64')),
  }),
  defineRoute({
    method: 'get',
    path: '/setup-status',
    operationId: 'getSetupStatus',
    summary: 'Report which set-up steps of a season are done',
    role: 'admin',
    response: setupStatusSchema,
    handler: ({ db }) => getSetupStatus(db),
  }),
];
