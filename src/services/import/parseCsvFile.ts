import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { parse } from 'papaparse';

export const CSV_ENCODINGS = ['utf-8', 'windows-1256'] as const;
export type CsvEncoding = (typeof CSV_ENCODINGS)[number];

const DELIMITERS = [',', ';', '\t', '|', '،', '؛'];
const DELIMITER_SAMPLE_LENGTH = 50_000;
/** Excel takes the delimiter from this first line and does not show it as a row. */
const SEPARATOR_LINE = /^"?sep=(.)"?[,;\t ]*\n/i;

export class CsvQuoteError extends Error {
  readonly rowNumber: number;

  constructor(rowNumber: number) {
    super(`CSV has an unbalanced quotation mark: rowNumber=${rowNumber}`);
    this.rowNumber = rowNumber;
  }
}

/** Picks the delimiter that splits off the most cells. papaparse's own guess fails on title rows. */
function selectDelimiter(text: string): string | undefined {
  const sample = text.slice(0, DELIMITER_SAMPLE_LENGTH);
  const cellCounts = DELIMITERS.map(
    (delimiter) => parse<string[]>(sample, { delimiter, newline: '\n' }).data.flat().length,
  );
  return DELIMITERS[cellCounts.indexOf(Math.max(...cellCounts))];
}

/** Keeps empty rows, so that row numbers match the spreadsheet's. */
export function parseCsvFile(bytes: Uint8Array, encoding: CsvEncoding): string[][] {
  const text = legacyHookDecode(bytes, encoding).replace(/\r{1,2}\n|\r/g, '\n');
  const delimiter = SEPARATOR_LINE.exec(text)?.[1] ?? selectDelimiter(text);
  const { data, errors } = parse<string[]>(text.replace(SEPARATOR_LINE, ''), {
    delimiter,
    newline: '\n',
  });
  // An unclosed quote would merge every later row into one cell.
  const quoteError = errors.find((error) => error.type === 'Quotes');
  if (quoteError) throw new CsvQuoteError((quoteError.row ?? 0) + 1);
  return data;
}
