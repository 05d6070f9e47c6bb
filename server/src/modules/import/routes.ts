import { defineRoute } from '../../http/defineRoute.ts';
import { MAX_IMPORT_BYTES } from '../../rules/limits.ts';
import { importResultSchema, pilgrimImportSchema } from './schemas.ts';
import { importPilgrims } from './service.ts';

export const importRoutes = [
  defineRoute({
    method: 'post',
    path: '/pilgrims/import',
    operationId: 'importPilgrims',
    summary: 'Preview or save a manifest',
    role: 'admin',
    body: pilgrimImportSchema,
    maxBodyBytes: MAX_IMPORT_BYTES,
    response: importResultSchema,
    replay: {
      saveResult: (result) => result,
      loadResponse: (_context, _input, savedResult) => importResultSchema.parseAsync(savedResult),
    },
    handler: (context, { body }) => importPilgrims(context, body),
  }),
];
