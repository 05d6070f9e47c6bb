import { strFromU8, unzipSync } from 'fflate';
import readXlsxFile, { type SheetData } from 'read-excel-file/universal';
import { ApiError } from '../../http/apiError.ts';
import { MAX_SHEET_ROWS } from '../../rules/importLimits.ts';
import { MAX_IMPORT_COLUMNS, MAX_WORKBOOK_INFLATED_BYTES } from '../../rules/limits.ts';
import { DAY_MS, MINUTE_MS } from '../../rules/operationalDay.ts';
import type { Workbook } from './schemas.ts';
import { createLimitError } from './table/readTable.ts';

/** The opening tag of a cell with content; an empty cell's tag closes itself. */
const FILLED_CELL_TAG = /<(?:\w+:)?c\s[^<>]*?\br="([A-Z]+)(\d+)"[^<>/]*>/g;
/** Excel stores a time of day as a date at its epoch, which is in 1899 or 1904. */
const LAST_EPOCH_YEAR = 1904;

function toColumnNumber(columnLetters: string): number {
  return [...columnLetters].reduce((total, letter) => total * 26 + parseInt(letter, 36) - 9, 0);
}

/** Runs before parsing, because the parser pads each sheet to the rectangle of its farthest cell. */
function assertWithinLimits(content: Uint8Array): void {
  let inflatedBytes = 0;
  // fflate inflates an entry into a buffer of its declared size, so a false size cannot evade this.
  const sheetFiles = unzipSync(content, {
    filter({ name, originalSize }) {
      inflatedBytes += originalSize;
      if (inflatedBytes > MAX_WORKBOOK_INFLATED_BYTES) {
        const maxBytes = MAX_WORKBOOK_INFLATED_BYTES;
        throw new ApiError(
          'IMPORT_WORKBOOK_TOO_LARGE',
          `Workbook inflates past the limit: maxBytes=${maxBytes}`,
          { maxBytes },
        );
      }
      return name.includes('worksheets/');
    },
  });
  for (const sheetFile of Object.values(sheetFiles)) {
    for (const [, columnLetters = '', rowNumber] of strFromU8(sheetFile).matchAll(
      FILLED_CELL_TAG,
    )) {
      if (toColumnNumber(columnLetters) > MAX_IMPORT_COLUMNS || Number(rowNumber) > MAX_SHEET_ROWS)
        throw createLimitError();
    }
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
    assertWithinLimits(content);
    const sheets = await readXlsxFile(new Blob([content]));
    return {
      sheets: sheets
        .filter(({ data }) => data.length > 0)
        .map(({ sheet, data }) => ({ name: sheet, rows: toTextRows(data) })),
    };
  } catch (error) {
    if (error instanceof ApiError) throw error;
    throw new ApiError(
      'IMPORT_UNSUPPORTED_FILE',
      `Content is not a readable .xlsx workbook: byteCount=${content.length}`,
    );
  }
}
