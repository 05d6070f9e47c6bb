import { unparse } from 'papaparse';

/** Excel reads a CSV file as UTF-8 only if it starts with a byte-order mark. */
const BYTE_ORDER_MARK = '\uFEFF';
/** papaparse's default pattern misses a formula that holds a line break. */
const FORMULA_START = /^[=+\-@\t\r]/;

/** Serializes `rows` for a spreadsheet; a cell that looks like a formula stays text. */
export function buildCsvText(rows: string[][]): string {
  return BYTE_ORDER_MARK + unparse(rows, { escapeFormulae: FORMULA_START });
}
