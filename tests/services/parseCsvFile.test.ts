import { parseCsvFile } from '../../src/services/import/parseCsvFile';

const ROWS = [
  ['Name', 'Passport', 'Sex'],
  ['Fauzi, Ahmad', '0100001', 'M'],
];
const parseText = (text: string, encoding: BufferEncoding = 'utf8') =>
  parseCsvFile(Uint8Array.from(Buffer.from(text, encoding)), 'utf-8');

test.each([
  ['commas', 'Name,Passport,Sex\n"Fauzi, Ahmad",0100001,M'],
  ['semicolons and CRLF', 'Name;Passport;Sex\r\nFauzi, Ahmad;0100001;M'],
  ['tabs and CR', 'Name\tPassport\tSex\rFauzi, Ahmad\t0100001\tM'],
  ['pipes', 'Name|Passport|Sex\nFauzi, Ahmad|0100001|M'],
  ['a byte-order mark and a sep= line', '\uFEFFsep=^\r\nName^Passport^Sex\nFauzi, Ahmad^0100001^M'],
])('reads the same cells from a file with %s', (_description, text) => {
  expect(parseText(text)).toEqual(ROWS);
});

test('a byte-order mark overrides the chosen encoding', () => {
  expect(parseText('\uFEFFالاسم\tSex', 'utf16le')).toEqual([['الاسم', 'Sex']]);
});

test('keeps title rows and empty rows, so that row numbers match', () => {
  expect(parseText('Solo, Java\n\nName;Passport;Sex\nFauzi, Ahmad;0100001;M')).toEqual([
    ['Solo, Java'],
    [''],
    ...ROWS,
  ]);
});

test('an unclosed quote throws with its row number', () => {
  expect(() => parseText('Name,Sex\nAhmad,M\n"Siti,F\nBudi,M')).toThrow('rowNumber=3');
});
