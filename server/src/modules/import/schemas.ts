import { z } from 'zod';
import { idSchema } from '../../http/fieldSchemas.ts';
import { MAX_IMPORT_COLUMNS, MAX_IMPORT_ROWS } from '../../rules/limits.ts';
import { nationalitySchema } from '../pilgrims/schemas.ts';

export const pilgrimImportSchema = z
  .object({
    rows: z.array(z.array(z.string()).max(MAX_IMPORT_COLUMNS)).max(MAX_IMPORT_ROWS + 1),
    defaults: z
      .object({ flightId: idSchema.optional(), nationality: nationalitySchema.optional() })
      .optional(),
    dryRun: z.boolean().optional(),
    skipInvalidRows: z.boolean().optional(),
  })
  .meta({ id: 'PilgrimImport' });
export type PilgrimImport = z.output<typeof pilgrimImportSchema>;

const rowErrorSchema = z
  .object({
    rowNumber: z.int(),
    field: z.string(),
    code: z.enum(['REQUIRED', 'INVALID_VALUE', 'DUPLICATE_ROW']),
  })
  .meta({ id: 'ImportRowError' });
export type RowError = z.output<typeof rowErrorSchema>;

export const importResultSchema = z
  .object({
    createdCount: z.int(),
    updatedCount: z.int(),
    unchangedCount: z.int(),
    errors: z.array(rowErrorSchema),
  })
  .meta({ id: 'ImportResult' });
export type ImportResult = z.output<typeof importResultSchema>;
