import { MAX_IMPORT_ROWS } from './limits.ts';

/** The header is one of this many first non-empty rows. */
export const MAX_HEADER_SEARCH_ROWS = 50;

/** Bounds a file before its header is known, with room for empty rows and repeated headers. */
export const MAX_SHEET_ROWS = 3 * MAX_IMPORT_ROWS;
