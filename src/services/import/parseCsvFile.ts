import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { parse } from 'papaparse';

/** Keeps empty rows, so that row numbers match the spreadsheet's. */
export function parseCsvFile(bytes: Uint8Array): string[][] {
  return parse<string[]>(legacyHookDecode(bytes, 'utf-8')).data;
}
