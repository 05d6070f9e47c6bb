import { readdirSync } from 'node:fs';
import { expect } from 'vitest';
import { createTestFlight } from './support/factories.ts';
import { matchError, test } from './support/fixtures.ts';
import {
  AHMAD,
  buildManifestRows,
  HEADER,
  importRows,
  listPilgrims,
  MANIFEST_DIRECTORY,
  readSampleFile,
  readSampleRows,
} from './support/imports.ts';

const SAVED_AHMAD = {
  fullName: 'Ahmad Fauzi',
  passportNo: 'X1000001',
  gender: 'm',
  nationality: 'ID',
};
const expectationFiles = readdirSync(MANIFEST_DIRECTORY).filter((name) =>
  name.endsWith('.expected.json'),
);

test.for(expectationFiles)('a sample manifest gives %s', async (fileName, { admin }) => {
  const expected = JSON.parse(readSampleFile(fileName).toString());
  const defaults = {
    flightId: (await createTestFlight(admin)).id,
    nationality: expected.defaultNationality,
  };
  const { errors } = await importRows(
    admin,
    readSampleRows(fileName.replace('.expected.json', '.csv'), expected),
    { defaults },
  );
  const normalizePilgrims = (pilgrims) =>
    pilgrims
      .map((pilgrim) => ({ ...pilgrim, fullName: pilgrim.fullName.toLowerCase() }))
      .sort((first, second) => first.passportNo.localeCompare(second.passportNo));
  expect(errors.map((error) => error.rowNumber)).toEqual(expected.errorRowNumbers);
  expect(normalizePilgrims(await listPilgrims(admin))).toMatchObject(
    normalizePilgrims(expected.pilgrims),
  );
});

test.for(
  Object.entries({
    'title rows': [['Manifest'], ['Flight', 'XY1', 'Group', 'A'], [], HEADER, AHMAD],
    'empty rows and columns': [['', ...HEADER, ''], ['', '-', '—'], ['', ...AHMAD, ''], ['2']],
    'a repeated header': [HEADER, AHMAD, HEADER],
    'a header in two languages on two rows': [
      ['الاسم', 'رقم الجواز', 'الجنس', 'الجنسية'],
      HEADER,
      AHMAD,
    ],
    'reversed columns': [HEADER.toReversed(), AHMAD.toReversed()],
    'bilingual headers': [
      ['الاسم / Name', 'Passport No.\nرقم الجواز', 'Sex الجنس', 'Negara (ISO)'],
      AHMAD,
    ],
    'Urdu headers': [
      ['نام', 'پاسپورٹ نمبر', 'جنس', 'قومیت'],
      ['Ahmad Fauzi', 'X۱۰۰۰۰۰۱', 'مرد', 'انڈونیشیا'],
    ],
    'headers that contain a known header': [
      ['Father Name', 'Passport Expiry', ...HEADER],
      ['Umar', '20310101', ...AHMAD],
    ],
    'a split name': [
      ['Surname', 'Given Name', ...HEADER.slice(1)],
      ['Fauzi', 'Ahmad', ...AHMAD.slice(1)],
    ],
    'a surname beside a name': [
      ['Surname', ...HEADER],
      ['Fauzi', 'Ahmad', ...AHMAD.slice(1)],
    ],
    'stray spaces and control characters': [
      [' NAME\u0000', 'pass port', '\u200FGENDER', 'nationality\u00A0'],
      [' Ahmad\t Fauzi\u0007', "'x 1000001", 'mr.', 'Indonesian\u001A'],
    ],
  }),
)('reads the same pilgrim from a file with %s', async ([, rows], { admin }) => {
  expect((await importRows(admin, rows)).errors).toEqual([]);
  expect(await listPilgrims(admin)).toMatchObject([SAVED_AHMAD]);
});

test.for([
  ['INVALID_ENCODING', ['\uFFFD\uFFFD', 'X1000001', 'M', 'ID']],
  ['INVALID_ENCODING', ['???? ???', 'X1000001', 'M', 'ID']],
  ['TOO_LONG', ['A'.repeat(201), 'X1000001', 'M', 'ID']],
  ['IDENTIFIER_REQUIRED', ['Ahmad', '-', 'M', 'ID']],
  ['DAMAGED_NUMBER', ['Ahmad', '3.27E+15', 'M', 'ID']],
  ['UNKNOWN_VALUE', ['Ahmad', 'X1000001', 'P', 'ID']],
  ['EXTRA_CELLS', [...AHMAD, 'shifted']],
])('reports %s for row %j', async ([code, cells], { admin }) => {
  expect((await importRows(admin, [HEADER, cells])).errors).toMatchObject([{ rowNumber: 2, code }]);
});

test.for([
  ['L', 'f'],
  ['W', 'm'],
])('beside %s, gender P is %s', async ([otherLetter, expectedGender], { admin }) => {
  await importRows(admin, [
    HEADER,
    ['A', 'X1000001', 'P', 'ID'],
    ['B', 'X1000002', otherLetter, 'ID'],
  ]);
  expect((await listPilgrims(admin))[0].gender).toBe(expectedGender);
});

test('a foreign national ID is a warning with a passport and an error without', async ({
  admin,
}) => {
  const result = await importRows(admin, [
    [...HEADER, 'CNIC'],
    [...AHMAD, '35202-1234567-1'],
    ['B', '', 'M', 'PK', '35202-1234567-2'],
  ]);
  const issue = { field: 'nationalId', code: 'FOREIGN_NATIONAL_ID' };
  expect(result).toEqual({
    createdCount: 1,
    updatedCount: 0,
    unchangedCount: 0,
    warnings: [{ rowNumber: 2, ...issue }],
    errors: [{ rowNumber: 3, ...issue }],
  });
});

test('uses neither of two columns with the same header', async ({ admin }) => {
  const { createdCount, errors } = await importRows(admin, [
    [...HEADER, 'passport'],
    [...AHMAD, 'X9999999'],
  ]);
  expect(createdCount).toBe(0);
  expect(errors[0]).toEqual({ rowNumber: 1, field: 'passportNo', code: 'DUPLICATE_COLUMN' });
});

test('applies columnMappings and valueMappings', async ({ admin }) => {
  await importRows(
    admin,
    [
      ['Who', ...HEADER.slice(1)],
      ['Ahmad Fauzi', 'X1000001', '1', 'ID'],
    ],
    {
      columnMappings: [{ columnIndex: 0, field: 'fullName' }],
      valueMappings: [{ field: 'gender', value: '1', mappedValue: 'm' }],
    },
  );
  expect(await listPilgrims(admin)).toMatchObject([SAVED_AHMAD]);
});

test.for(['1950', '1,950', '14/03/1950', '1950-03-14', '14 Maret 1950', '19500314', '18336'])(
  'keeps only the year of birth date %s',
  async (birthDate, { admin }) => {
    await importRows(admin, [
      [...HEADER, 'DOB'],
      [...AHMAD, birthDate],
    ]);
    expect((await listPilgrims(admin))[0].birthYear).toBe(1950);
  },
);

test.for([
  [['SOC', '024', '01'], 'SOC 24/1'],
  [['', '', '1'], 'XY412 2027-04-21/1'],
  [['SOC', '24', 'Al Noor'], 'Al Noor'],
])('names the group of cells %j as %s', async ([cells, expectedName], { admin }) => {
  const flight = await createTestFlight(admin, {
    flightCode: 'XY412',
    scheduledArrival: '2027-04-21T07:00:00Z',
  });
  await importRows(
    admin,
    [
      [...HEADER, 'Embarkasi', 'Kloter', 'Rombongan'],
      [...AHMAD, ...cells],
    ],
    { defaults: { flightId: flight.id } },
  );
  expect((await listPilgrims(admin))[0].groupName).toBe(expectedName);
});

test('a flight code that recurs needs its date', async ({ admin }) => {
  await createTestFlight(admin, { flightCode: 'XY412', scheduledArrival: '2027-04-21T07:00:00Z' });
  const flight = await createTestFlight(admin, {
    flightCode: 'XY412',
    scheduledArrival: '2027-04-22T07:00:00Z',
  });
  const { errors } = await importRows(admin, [
    [...HEADER, 'Flight', 'Arrival date'],
    [...AHMAD, 'xy 0412', '22/04/2027'],
    ['B', 'X1000002', 'M', 'ID', 'XY412', ''],
  ]);
  expect(errors).toEqual([{ rowNumber: 3, field: 'flightCode', code: 'UNKNOWN_VALUE' }]);
  expect(await listPilgrims(admin)).toMatchObject([{ flightId: flight.id }]);
});

test.for([
  ['no rows', [], 422, 'IMPORT_EMPTY'],
  ['only a header', [HEADER], 422, 'IMPORT_EMPTY'],
  ['20,001 data rows', buildManifestRows(20_001), 422, 'IMPORT_LIMIT_EXCEEDED'],
  ['101 columns', [Array(101).fill('Name'), AHMAD], 422, 'IMPORT_LIMIT_EXCEEDED'],
  ['11 MB', [['x'.repeat(11 * 1024 * 1024)]], 413, 'PAYLOAD_TOO_LARGE'],
])('refuses a file with %s', async ([, rows, status, code], { admin }) => {
  expect(await admin.post('/pilgrims/import', { rows })).toMatchObject(matchError(status, code));
});
