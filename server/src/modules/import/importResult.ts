import { ApiError } from '../../http/apiError.ts';
import { MAX_NAME_LENGTH, MAX_PAGE_SIZE } from '../../rules/limits.ts';
import type {
  ImportChange,
  ImportField,
  ImportIssue,
  ImportPreview,
  ImportRequest,
  ImportResult,
  PossibleMatch,
  PreviewRow,
} from './schemas.ts';
import type { ImportTable } from './table/readTable.ts';
import type { TableRow } from './table/tableRow.ts';
import type { ValueResolver } from './table/valueResolver.ts';

type Severity = 'errors' | 'warnings';

/** What saving one row would write. */
export interface PlannedRow<TValues = unknown> {
  row: TableRow;
  values: TValues;
  /** The main values as they were read, shown under the row's label. */
  summary: PreviewRow['summary'];
  /** Undefined for a new record. */
  storedId?: string;
  changes: ImportChange[];
}

export interface ImportPlan<TValues = unknown> {
  created: PlannedRow<TValues>[];
  updated: (PlannedRow<TValues> & { storedId: string })[];
  unchanged: PlannedRow<TValues>[];
}

interface ImportOutcome {
  table: ImportTable;
  resolver: ValueResolver;
  plan: ImportPlan;
  missingFields: ImportField[];
  ambiguousDate?: string;
  absentRows?: PreviewRow[];
  possibleMatches?: PossibleMatch[];
}

/** Sorts the rows without errors by what saving does with them. */
export function buildImportPlan<TValues>(plannedRows: PlannedRow<TValues>[]): ImportPlan<TValues> {
  const plan: ImportPlan<TValues> = { created: [], updated: [], unchanged: [] };
  for (const plannedRow of plannedRows.filter(({ row }) => row.isValid)) {
    const { storedId, changes } = plannedRow;
    if (!storedId) plan.created.push(plannedRow);
    else if (changes.length > 0) plan.updated.push({ ...plannedRow, storedId });
    else plan.unchanged.push(plannedRow);
  }
  return plan;
}

type FieldValue = string | number | boolean | Date | null | undefined;

function formatValue(value: FieldValue): string {
  if (typeof value === 'boolean') return value ? 'yes' : 'no';
  return value instanceof Date ? value.toISOString() : String(value ?? '');
}

export function summarizeValues<TField extends ImportField>(
  fields: readonly TField[],
  values: Record<NoInfer<TField>, FieldValue>,
): PreviewRow['summary'] {
  return fields
    .filter((field) => values[field])
    .map((field) => ({ field, value: formatValue(values[field]) }));
}

export function listChanges<TField extends ImportField>(
  fields: readonly TField[],
  oldValues: Record<NoInfer<TField>, FieldValue>,
  newValues: Record<NoInfer<TField>, FieldValue>,
): ImportChange[] {
  return fields
    .map((field) => ({
      field,
      oldValue: formatValue(oldValues[field]),
      newValue: formatValue(newValues[field]),
    }))
    .filter(({ oldValue, newValue }) => oldValue !== newValue);
}

function listRowsWithIssues({ header, rows }: ImportTable, severity: Severity): TableRow[] {
  return [header, ...rows].filter((row) => row[severity].length > 0);
}

function listIssues(table: ImportTable, severity: Severity): ImportIssue[] {
  return listRowsWithIssues(table, severity).flatMap((row) => row[severity]);
}

function truncateText(text: string): string {
  return text.slice(0, MAX_NAME_LENGTH);
}

function previewIssues(table: ImportTable, severity: Severity): PreviewRow[] {
  return listRowsWithIssues(table, severity)
    .slice(0, MAX_PAGE_SIZE)
    .map((row) => ({
      rowNumber: row.rowNumber,
      label: truncateText(row.label),
      issues: row[severity].map((issue) => ({
        ...issue,
        value: truncateText(row.getCell(issue.field)),
      })),
    }));
}

function previewPlannedRows(plannedRows: PlannedRow[]): PreviewRow[] {
  return plannedRows
    .slice(0, MAX_PAGE_SIZE)
    .map(({ row: { rowNumber, label }, summary, changes }) => ({
      rowNumber,
      label,
      summary,
      changes,
    }));
}

function buildPreview(outcome: ImportOutcome): ImportPreview {
  const { table, resolver, plan, absentRows = [], possibleMatches = [] } = outcome;
  return {
    rowCount: table.rows.length,
    headerRowNumber: table.header.rowNumber,
    columns: table.columns.map((column) => ({
      ...column,
      header: truncateText(column.header),
      sample: truncateText(column.sample),
    })),
    availableFields: table.availableFields,
    missingFields: outcome.missingFields,
    unknownValues: resolver.listUnknownValues().slice(0, MAX_PAGE_SIZE),
    ambiguousDate: outcome.ambiguousDate,
    errorRows: previewIssues(table, 'errors'),
    warningRows: previewIssues(table, 'warnings'),
    createdRows: previewPlannedRows(plan.created),
    updatedRows: previewPlannedRows(plan.updated),
    unchangedRows: previewPlannedRows(plan.unchanged),
    absentRows: absentRows.slice(0, MAX_PAGE_SIZE),
    absentCount: absentRows.length,
    possibleMatches: possibleMatches.slice(0, MAX_PAGE_SIZE),
  };
}

/** Throws 422 IMPORT_HAS_ERRORS if a row has an error and `request` sets neither flag. */
export function buildImportResult(request: ImportRequest, outcome: ImportOutcome): ImportResult {
  const { table, plan } = outcome;
  const errors = listIssues(table, 'errors');
  if (errors.length > 0 && !request.dryRun && !request.skipInvalidRows) {
    throw new ApiError(
      'IMPORT_HAS_ERRORS',
      `Import has invalid rows: errorCount=${errors.length}`,
      { errors },
    );
  }
  return {
    createdCount: plan.created.length,
    updatedCount: plan.updated.length,
    unchangedCount: plan.unchanged.length,
    errors,
    warnings: listIssues(table, 'warnings'),
    preview: request.dryRun ? buildPreview(outcome) : undefined,
  };
}
