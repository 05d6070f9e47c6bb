import { z } from 'zod';
import { idSchema } from '../../http/fieldSchemas.ts';
import { MAX_IMPORT_COLUMNS, MAX_IMPORT_ROWS, MAX_PAGE_SIZE } from '../../rules/limits.ts';
import { nationalitySchema } from '../pilgrims/schemas.ts';

const importFieldSchema = z
  .enum([
    'fullName',
    'givenName',
    'middleName',
    'surname',
    'gender',
    'title',
    'nationality',
    'passportNo',
    'nationalId',
    'cardCode',
    'groupName',
    'embarkation',
    'flightGroup',
    'familyCode',
    'birthYear',
    'needsWheelchair',
    'flightCode',
    'arrivalDate',
    'originIata',
    'arrivalIata',
    'scheduledArrival',
    'estimatedArrival',
    'status',
    'expectedCount',
  ])
  .meta({ id: 'ImportField' });
export type ImportField = z.output<typeof importFieldSchema>;
export const IMPORT_FIELDS = importFieldSchema.options;

const dateOrderSchema = z.enum(['dayFirst', 'monthFirst']).meta({ id: 'DateOrder' });
export type DateOrder = z.output<typeof dateOrderSchema>;

const columnMappingSchema = z
  .object({ columnIndex: z.int().min(0), field: importFieldSchema.optional() })
  .meta({ id: 'ColumnMapping', description: 'Without a field the column is ignored' });

const valueMappingSchema = z
  .object({
    field: importFieldSchema,
    value: z.string(),
    mappedValue: z.string().describe('A known value of the field; for flightCode, a flight id'),
  })
  .meta({ id: 'ValueMapping' });

const importRequestShape = {
  rows: z.array(z.array(z.string())).describe('Every row of the file, titles and header included'),
  dryRun: z.boolean().optional(),
  skipInvalidRows: z.boolean().optional(),
  columnMappings: z.array(columnMappingSchema).max(MAX_IMPORT_COLUMNS).optional(),
  valueMappings: z.array(valueMappingSchema).max(MAX_IMPORT_ROWS).optional(),
  dateOrder: dateOrderSchema.optional(),
};

export const flightImportSchema = z.object(importRequestShape).meta({ id: 'FlightImport' });
export type ImportRequest = z.output<typeof flightImportSchema>;

export const pilgrimImportSchema = z
  .object({
    ...importRequestShape,
    defaults: z
      .object({ flightId: idSchema.nullish(), nationality: nationalitySchema.nullish() })
      .optional(),
    confirmedMatches: z
      .array(z.object({ rowNumber: z.int(), pilgrimId: idSchema }))
      .max(MAX_IMPORT_ROWS)
      .optional()
      .describe('The possibleMatches of a preview that are the same person'),
  })
  .meta({ id: 'PilgrimImport' });
export type PilgrimImport = z.output<typeof pilgrimImportSchema>;

const issueCodeSchema = z
  .enum([
    'AMBIGUOUS_DATE',
    'DAMAGED_NUMBER',
    'DUPLICATE_COLUMN',
    'DUPLICATE_ROW',
    'EXTRA_CELLS',
    'FOREIGN_NATIONAL_ID',
    'IDENTIFIER_CONFLICT',
    'IDENTIFIER_REQUIRED',
    'INVALID_AIRPORT',
    'INVALID_BIRTH_YEAR',
    'INVALID_COUNT',
    'INVALID_DATE',
    'INVALID_ENCODING',
    'INVALID_FLIGHT_CODE',
    'INVALID_NATIONAL_ID',
    'INVALID_PASSPORT',
    'OCCUPANCY_CONFLICT',
    'REQUIRED',
    'TIME_REQUIRED',
    'TOO_LONG',
    'UNKNOWN_VALUE',
  ])
  .meta({ id: 'ImportIssueCode' });
export type IssueCode = z.output<typeof issueCodeSchema>;

const issueShape = {
  rowNumber: z.int().describe('Numbered as in a spreadsheet'),
  field: importFieldSchema,
  code: issueCodeSchema,
  otherRowNumber: z.int().optional().describe('For DUPLICATE_ROW, the earlier row'),
};
const issueSchema = z.object(issueShape).meta({ id: 'ImportIssue' });
export type ImportIssue = z.output<typeof issueSchema>;

const changeSchema = z
  .object({ field: importFieldSchema, oldValue: z.string(), newValue: z.string() })
  .meta({ id: 'ImportChange' });
export type ImportChange = z.output<typeof changeSchema>;

const previewRowSchema = z
  .object({
    rowNumber: z.int().optional(),
    label: z.string(),
    summary: z
      .array(z.object({ field: importFieldSchema, value: z.string() }).meta({ id: 'ImportValue' }))
      .optional(),
    issues: z
      .array(z.object({ ...issueShape, value: z.string() }).meta({ id: 'ImportCellIssue' }))
      .optional(),
    changes: z.array(changeSchema).optional(),
  })
  .meta({ id: 'ImportPreviewRow' });
export type PreviewRow = z.output<typeof previewRowSchema>;
const previewRowsSchema = z.array(previewRowSchema).describe(`The first ${MAX_PAGE_SIZE} rows`);

const columnSchema = z
  .object({
    columnIndex: z.int(),
    header: z.string(),
    sample: z.string(),
    field: importFieldSchema.optional(),
  })
  .meta({ id: 'ImportColumn' });
export type ImportColumn = z.output<typeof columnSchema>;

const possibleMatchSchema = z
  .object({
    rowNumber: z.int(),
    pilgrimId: idSchema,
    fullName: z.string(),
    oldIdentifier: z.string(),
    newIdentifier: z.string(),
  })
  .meta({
    id: 'ImportPossibleMatch',
    description: 'A new row with the name of a pilgrim who is missing from the file',
  });
export type PossibleMatch = z.output<typeof possibleMatchSchema>;

const unknownValueSchema = z
  .object({ field: importFieldSchema, value: z.string(), rowCount: z.int() })
  .meta({ id: 'ImportUnknownValue' });
export type UnknownValue = z.output<typeof unknownValueSchema>;

const previewSchema = z
  .object({
    rowCount: z.int(),
    headerRowNumber: z.int(),
    columns: z.array(columnSchema),
    availableFields: z.array(importFieldSchema),
    missingFields: z.array(importFieldSchema).describe('Required, with no column and no default'),
    unknownValues: z
      .array(unknownValueSchema)
      .describe('Includes those that valueMappings resolves'),
    ambiguousDate: z.string().optional().describe('A date that needs dateOrder'),
    errorRows: previewRowsSchema,
    warningRows: previewRowsSchema,
    createdRows: previewRowsSchema,
    updatedRows: previewRowsSchema,
    unchangedRows: previewRowsSchema,
    absentRows: previewRowsSchema,
    absentCount: z.int().describe("Pilgrims of the file's flights who are not in the file"),
    possibleMatches: z.array(possibleMatchSchema),
  })
  .meta({ id: 'ImportPreview' });
export type ImportPreview = z.output<typeof previewSchema>;

export const importResultSchema = z
  .object({
    createdCount: z.int(),
    updatedCount: z.int(),
    unchangedCount: z.int(),
    errors: z.array(issueSchema),
    warnings: z.array(issueSchema),
    preview: previewSchema.optional(),
  })
  .meta({ id: 'ImportResult', description: 'Only a dry run has a preview' });
export type ImportResult = z.output<typeof importResultSchema>;

export const workbookInputSchema = z
  .object({ contentBase64: z.string().describe('An .xlsx file') })
  .meta({ id: 'WorkbookInput' });

export const workbookSchema = z
  .object({
    sheets: z.array(
      z
        .object({ name: z.string(), rows: z.array(z.array(z.string())) })
        .meta({ id: 'WorkbookSheet' }),
    ),
  })
  .meta({ id: 'Workbook' });
export type Workbook = z.output<typeof workbookSchema>;
