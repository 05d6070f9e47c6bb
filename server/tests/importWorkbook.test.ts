import { strToU8, unzipSync, zipSync } from 'fflate';
import { expect } from 'vitest';
import { matchError, test } from './support/fixtures.ts';
import { importRows, listPilgrims, readSampleFile } from './support/imports.ts';

const sampleWorkbook = readSampleFile('operator-workbook.xlsx');
const readWorkbook = (admin, content: Uint8Array) =>
  admin.post('/workbooks/read', { contentBase64: Buffer.from(content).toString('base64') });
const replaceFirstSheet = (content: Uint8Array) =>
  zipSync({ ...unzipSync(sampleWorkbook), 'xl/worksheets/sheet1.xml': content }, { level: 1 });

test('imports a sheet with numeric and date cells', async ({ admin }) => {
  const [sheet] = (await readWorkbook(admin, sampleWorkbook)).body.sheets;
  expect(await importRows(admin, sheet.rows)).toMatchObject({ createdCount: 3, errors: [] });
  expect((await listPilgrims(admin))[0]).toMatchObject({
    fullName: 'Abdullah Al Harbi',
    nationalId: '1000000001',
    birthYear: 1950,
  });
});

test('converts date and time cells to unambiguous text', async ({ admin }) => {
  const [, sheet] = (await readWorkbook(admin, sampleWorkbook)).body.sheets;
  expect(sheet.rows[1]).toEqual(['XY412', 'CGK', 'JED', '2027-04-21', '14:30']);
});

test('refuses a PDF', async ({ admin }) => {
  expect(await readWorkbook(admin, strToU8('%PDF-1.7'))).toMatchObject(
    matchError(422, 'IMPORT_UNSUPPORTED_FILE'),
  );
});

test('refuses a ZIP archive that is not a workbook', async ({ admin }) => {
  expect(
    await readWorkbook(admin, zipSync({ 'word/document.xml': strToU8('<document/>') })),
  ).toMatchObject(matchError(422, 'IMPORT_UNSUPPORTED_FILE'));
});

test('refuses a workbook that inflates past 100 MB', async ({ admin }) => {
  expect(
    await readWorkbook(admin, replaceFirstSheet(new Uint8Array(101 * 1024 * 1024))),
  ).toMatchObject(matchError(422, 'IMPORT_WORKBOOK_TOO_LARGE'));
});

test('refuses a sheet with a cell far outside the limits', async ({ admin }) => {
  const sheetXml =
    '<worksheet><sheetData><row r="1"><c r="XFD1"><v>1</v></c></row></sheetData></worksheet>';
  expect(await readWorkbook(admin, replaceFirstSheet(strToU8(sheetXml)))).toMatchObject(
    matchError(422, 'IMPORT_LIMIT_EXCEEDED'),
  );
});

function buildMergedWorkbook(rows: string[][], mergedRange: string) {
  const rowTags = rows.map((cells, rowIndex) => {
    const cellTags = cells.map(
      (text, columnIndex) =>
        text &&
        `<c r="${'AB'[columnIndex]}${rowIndex + 1}" t="inlineStr"><is><t>${text}</t></is></c>`,
    );
    return `<row r="${rowIndex + 1}">${cellTags.join('')}</row>`;
  });
  const mergeTag = `<mergeCells><mergeCell ref="${mergedRange}"/></mergeCells>`;
  return replaceFirstSheet(
    strToU8(`<worksheet><sheetData>${rowTags.join('')}</sheetData>${mergeTag}</worksheet>`),
  );
}

test('fills a merged cell into the rows of its range that have other content', async ({
  admin,
}) => {
  const rows = [[], ['Siti', 'Solo 1'], ['Dewi'], [], ['Agus'], ['Budi']];
  const [sheet] = (await readWorkbook(admin, buildMergedWorkbook(rows, 'B2:B5'))).body.sheets;
  expect(sheet.rows.map(([, groupName]) => groupName)).toEqual([
    '',
    'Solo 1',
    'Solo 1',
    '',
    'Solo 1',
    '',
  ]);
});

test('filled merged cells count toward the 100 MB limit', async ({ admin }) => {
  const rows = [['Siti', 'x'.repeat(30_000)], ...Array(4000).fill(['Dewi'])];
  expect(await readWorkbook(admin, buildMergedWorkbook(rows, 'B1:B1048576'))).toMatchObject(
    matchError(422, 'IMPORT_WORKBOOK_TOO_LARGE'),
  );
});
