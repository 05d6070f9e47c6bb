import { ApiError } from '../../../http/apiError.ts';
import { MAX_HEADER_SEARCH_ROWS, MAX_SHEET_ROWS } from '../../../rules/importLimits.ts';
import { MAX_IMPORT_COLUMNS, MAX_IMPORT_ROWS } from '../../../rules/limits.ts';
import { collapseWhitespace } from '../../../rules/text.ts';
import type { ImportColumn, ImportField, ImportRequest } from '../schemas.ts';
import { cleanCell, hasEncodingDamage } from './cells.ts';
import { assignColumns, type HeaderMatcher } from './headers.ts';
import { TableRow } from './tableRow.ts';

const SERIAL_NUMBER = /^\d{1,5}\.?$/;

export interface ImportTable {
  header: TableRow;
  rows: TableRow[];
  columns: ImportColumn[];
  availableFields: ImportField[];
}

interface FileRow {
  rowNumber: number;
  cells: string[];
}

export function createLimitError(): ApiError {
  return new ApiError(
    'IMPORT_LIMIT_EXCEEDED',
    `File is over a limit: maxRows=${MAX_IMPORT_ROWS}, maxColumns=${MAX_IMPORT_COLUMNS}`,
    { maxRows: MAX_IMPORT_ROWS, maxColumns: MAX_IMPORT_COLUMNS },
  );
}

function listFilledRows(rows: string[][]): FileRow[] {
  const filledRows: FileRow[] = [];
  for (const [rowIndex, rawCells] of rows.entries()) {
    const cells = rawCells.map(cleanCell);
    const columnCount = cells.findLastIndex(Boolean) + 1;
    if (columnCount > 0) filledRows.push({ rowNumber: rowIndex + 1, cells });
    if (columnCount > MAX_IMPORT_COLUMNS || filledRows.length > MAX_SHEET_ROWS)
      throw createLimitError();
  }
  return filledRows;
}

/** The header is the first row that names the most fields or, if none names two, the widest. */
function findHeaderRow(fileRows: FileRow[], matcher: HeaderMatcher): FileRow | undefined {
  const scoredRows = fileRows.slice(0, MAX_HEADER_SEARCH_ROWS).map((fileRow) => {
    const cells = fileRow.cells.filter(Boolean);
    const fieldCount = new Set(cells.flatMap((cell) => matcher.matchHeader(cell)?.field ?? []))
      .size;
    return { fileRow, score: fieldCount >= 2 ? MAX_IMPORT_COLUMNS + fieldCount : cells.length };
  });
  return scoredRows.sort((first, second) => second.score - first.score)[0]?.fileRow;
}

function listColumns(headerRow: FileRow, bodyRows: FileRow[]): ImportColumn[] {
  return headerRow.cells
    .slice(0, MAX_IMPORT_COLUMNS)
    .map((header, columnIndex) => ({
      columnIndex,
      header,
      sample: bodyRows.find(({ cells }) => cells[columnIndex])?.cells[columnIndex] ?? '',
    }))
    .filter(({ header, sample }) => header || sample);
}

/**
 * Finds the header, maps its columns and returns the data rows. An issue of a whole row is
 * reported on `labelField`.
 */
export function readTable(
  request: ImportRequest,
  matcher: HeaderMatcher,
  labelField: ImportField,
): ImportTable {
  const emptyFileError = new ApiError(
    'IMPORT_EMPTY',
    `File has no data rows: rowCount=${request.rows.length}`,
  );
  const fileRows = listFilledRows(request.rows);
  const headerRow = findHeaderRow(fileRows, matcher);
  if (!headerRow) throw emptyFileError;
  const bodyRows = fileRows.filter(({ rowNumber }) => rowNumber > headerRow.rowNumber);
  const columns = listColumns(headerRow, bodyRows);
  const { columnIndexesByField, duplicatedFields } = assignColumns(
    columns,
    matcher,
    request.columnMappings,
  );
  const mappedColumns = [...columnIndexesByField];
  const headerCells = headerRow.cells;

  function isRepeatedHeader({ cells }: FileRow): boolean {
    return (
      mappedColumns.length > 0 &&
      mappedColumns.every(
        ([field, columnIndex]) =>
          cells[columnIndex] === headerCells[columnIndex] ||
          matcher.matchWholeHeader(cells[columnIndex] ?? '')?.field === field,
      )
    );
  }

  function toTableRow({ rowNumber, cells }: FileRow): TableRow {
    const row = new TableRow(
      rowNumber,
      new Map(
        mappedColumns.map(([field, columnIndex]) => [
          field,
          collapseWhitespace(cells[columnIndex] ?? ''),
        ]),
      ),
    );
    // An unquoted separator shifts every later cell into the wrong column.
    if (cells.slice(headerCells.length).some(Boolean)) row.addError(labelField, 'EXTRA_CELLS');
    return row;
  }

  const dataRows = bodyRows.filter(
    (fileRow) => !SERIAL_NUMBER.test(fileRow.cells.join('')) && !isRepeatedHeader(fileRow),
  );
  if (dataRows.length === 0) throw emptyFileError;
  if (dataRows.length > MAX_IMPORT_ROWS) throw createLimitError();

  const header = toTableRow(headerRow);
  for (const field of duplicatedFields) header.addError(field, 'DUPLICATE_COLUMN');
  if (headerCells.some(hasEncodingDamage)) header.addError(labelField, 'INVALID_ENCODING');
  return {
    header,
    rows: dataRows.map(toTableRow),
    columns: columns.map((column) => ({
      ...column,
      field: mappedColumns.find(([, columnIndex]) => columnIndex === column.columnIndex)?.[0],
    })),
    availableFields: matcher.fields,
  };
}
