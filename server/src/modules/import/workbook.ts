import { strFromU8, unzipSync } from 'fflate';
import readXlsxFile, { type SheetData } from 'read-excel-file/universal';
import { ApiError } from '../../http/apiError.ts';
import { MAX_SHEET_ROWS } from '../../rules/importLimits.ts';
import { MAX_IMPORT_COLUMNS, MAX_WORKBOOK_INFLATED_BYTES } from '../../rules/limits.ts';
import { DAY_MS, MINUTE_MS } from '../../rules/operationalDay.ts';
import { fillMergedCells, listMergedRanges, toColumnNumber } from './mergedCells.ts';
import type { Workbook } from './schemas.ts';
import { createLimitError } from './table/readTable.ts';

/** The opening tag of a cell with content; an empty cell's tag closes itself. */
const FILLED_CELL_TAG = /<(?:\w+:)?c\s[^<>]*?\br="([A-Z]+)(\d+)"[^<>/]*>/g;
/** Excel stores a time of day as a date at its epoch, which is in 1899 or 1904. */
const LAST_EPOCH_YEAR = 1904;

function assertInflatedSize(inflatedBytes: number): void {
  const maxBytes = MAX_WORKBOOK_INFLATED_BYTES;
  if (inflatedBytes > maxBytes) {
    throw new ApiError(
      'IMPORT_WORKBOOK_TOO_LARGE',
      `Workbook inflates past the limit: maxBytes=${maxBytes}`,
      { maxBytes },
    );
  }
}

/** Inflates the sheets and the files that list them. `inflatedBytes` covers the whole archive. */
function unzipWorkbook(content: Uint8Array): {
  xmlByPath: Map<string, string>;
  inflatedBytes: number;
} {
  let inflatedBytes = 0;
  // fflate inflates an entry into a buffer of its declared size, so a false size cannot evade this.
  const files = unzipSync(content, {
    filter({ name, originalSize }) {
      inflatedBytes += originalSize;
      assertInflatedSize(inflatedBytes);
      return name.includes('worksheets/') || name.includes('workbook.xml');
    },
  });
  const xmlByPath = new Map(Object.entries(files).map(([name, bytes]) => [name, strFromU8(bytes)]));
  return { xmlByPath, inflatedBytes };
}

/** Runs before parsing, because the parser pads each sheet to the rectangle of its farthest cell. */
function assertCellsWithinLimits(xml: string): void {
  for (const [, columnLetters = '', rowNumber] of xml.matchAll(FILLED_CELL_TAG)) {
    if (toColumnNumber(columnLetters) > MAX_IMPORT_COLUMNS || Number(rowNumber) > MAX_SHEET_ROWS)
      throw createLimitError();
  }
}

function formatDateCell(date: Date, showsTime: boolean): string {
  // Excel stores a fraction of a day, so 14:30 can arrive as 14:29:59.999.
  const isoText = new Date(Math.round(date.getTime() / MINUTE_MS) * MINUTE_MS).toISOString();
  const [dateText, timeText] = [isoText.slice(0, 10), isoText.slice(11, 16)];
  if (date.getUTCFullYear() <= LAST_EPOCH_YEAR) return timeText;
  return showsTime ? `${dateText} ${timeText}` : dateText;
}

function toTextRows(sheetData: SheetData): string[][] {
  // Midnight is a time only in a column where another cell has one.
  const columnsWithTime = new Set(
    sheetData.flatMap((cells) =>
      cells.flatMap((cell, columnIndex) =>
        cell instanceof Date && cell.getTime() % DAY_MS !== 0 ? columnIndex : [],
      ),
    ),
  );
  return sheetData.map((cells) =>
    cells.map((cell, columnIndex) =>
      cell instanceof Date
        ? formatDateCell(cell, columnsWithTime.has(columnIndex))
        : String(cell ?? ''),
    ),
  );
}

/** Returns each non-empty sheet as the cells that its CSV export would hold. */
export async function readWorkbook(content: Uint8Array<ArrayBuffer>): Promise<Workbook> {
  try {
    const { xmlByPath, inflatedBytes } = unzipWorkbook(content);
    for (const xml of xmlByPath.values()) assertCellsWithinLimits(xml);
    const parsedSheets = await readXlsxFile(new Blob([content]));
    const sheets = parsedSheets.map(({ sheet, data }) => ({ name: sheet, rows: toTextRows(data) }));
    const rangesBySheet = listMergedRanges(xmlByPath);
    let addedBytes = 0;
    for (const [sheetIndex, { rows }] of sheets.entries())
      addedBytes += fillMergedCells(rows, rangesBySheet[sheetIndex] ?? []);
    assertInflatedSize(inflatedBytes + addedBytes);
    return { sheets: sheets.filter(({ rows }) => rows.length > 0) };
  } catch (error) {
    if (error instanceof ApiError) throw error;
    throw new ApiError(
      'IMPORT_UNSUPPORTED_FILE',
      `Content is not a readable .xlsx workbook: byteCount=${content.length}`,
    );
  }
}
