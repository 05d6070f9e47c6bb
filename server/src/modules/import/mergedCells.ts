import path from 'node:path';

const SHEET_TAG = /<(?:\w+:)?sheet\s[^<>]*>/g;
const RELATIONSHIP_TAG = /<(?:\w+:)?Relationship\s[^<>]*>/g;
const MERGE_TAG = /<(?:\w+:)?mergeCell\s+ref="([A-Z]+)(\d+):[A-Z]+(\d+)"/g;

/** The first column of a merged range. Indexes are zero-based and inclusive. */
interface MergedRange {
  columnIndex: number;
  firstRowIndex: number;
  lastRowIndex: number;
}

export function toColumnNumber(columnLetters: string): number {
  return [...columnLetters].reduce((total, letter) => total * 26 + parseInt(letter, 36) - 9, 0);
}

function getAttribute(tag: string, name: string): string {
  return new RegExp(`[\\s:]${name}="([^"]*)"`).exec(tag)?.[1] ?? '';
}

function parseMergedRanges(sheetXml: string): MergedRange[] {
  return Array.from(sheetXml.matchAll(MERGE_TAG), ([, columnLetters = '', firstRow, lastRow]) => ({
    columnIndex: toColumnNumber(columnLetters) - 1,
    firstRowIndex: Number(firstRow) - 1,
    lastRowIndex: Number(lastRow) - 1,
  })).sort((first, second) => first.firstRowIndex - second.firstRowIndex);
}

/** Returns each sheet's merged ranges, in sheet order. The workbook parser does not report them. */
export function listMergedRanges(xmlByPath: Map<string, string>): MergedRange[][] {
  const getXml = (target: string): string =>
    xmlByPath.get(path.posix.resolve('/xl', target).slice(1)) ?? '';
  const relationshipTags = getXml('_rels/workbook.xml.rels').match(RELATIONSHIP_TAG) ?? [];
  const targetsById = new Map(
    relationshipTags.map((tag) => [getAttribute(tag, 'Id'), getAttribute(tag, 'Target')]),
  );
  const sheetTags = getXml('workbook.xml').match(SHEET_TAG) ?? [];
  return sheetTags
    .map((tag) => targetsById.get(getAttribute(tag, 'id')) ?? '')
    .map((target) => parseMergedRanges(getXml(target)));
}

/**
 * Copies each range's text down into those of its `rows` that have other content. `ranges` must be
 * in row order. Returns the number of bytes added.
 */
export function fillMergedCells(rows: string[][], ranges: MergedRange[]): number {
  const hasContent = rows.map((cells) => cells.some((cell) => cell !== ''));
  const lastRowIndexByColumn = new Map<number, number>();
  let addedBytes = 0;
  for (const { columnIndex, firstRowIndex, lastRowIndex } of ranges) {
    const text = rows[firstRowIndex]?.[columnIndex];
    // Overlapping ranges are invalid; skipping them limits the work to one visit per cell.
    const isOverlapping = firstRowIndex <= (lastRowIndexByColumn.get(columnIndex) ?? -1);
    if (!text || isOverlapping) continue;
    lastRowIndexByColumn.set(columnIndex, lastRowIndex);
    const targetRows = rows
      .slice(firstRowIndex + 1, lastRowIndex + 1)
      .filter((_cells, offset) => hasContent[firstRowIndex + 1 + offset]);
    for (const cells of targetRows) cells[columnIndex] = text;
    addedBytes += targetRows.length * Buffer.byteLength(text);
  }
  return addedBytes;
}
