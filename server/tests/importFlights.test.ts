import { expect } from 'vitest';
import { createTestFlight } from './support/factories.ts';
import { test } from './support/fixtures.ts';
import { readSampleRows } from './support/imports.ts';

const HEADER = ['Flight No.', 'From', 'To', 'Date', 'STA', 'ETA'];
const buildRow = (...timeCells: string[]) => ['xy 0412', 'Jakarta (CGK)', 'jed', ...timeCells];
const importSchedule = async (admin, rows, options = {}) =>
  (await admin.post('/flights/import', { rows, skipInvalidRows: true, ...options })).body;
const listFlights = async (admin) => (await admin.get('/flights')).body.items;

test('imports the sample schedule, and finds it unchanged the second time', async ({ admin }) => {
  const rows = readSampleRows('flight-schedule.csv');
  expect(await importSchedule(admin, rows)).toMatchObject({ createdCount: 6, errors: [] });
  expect(await importSchedule(admin, rows)).toMatchObject({ createdCount: 0, unchangedCount: 6 });
});

test.for([
  ['2027-04-21', '14:30'],
  ['21/04/2027', '14.30'],
  ['4/21/27', '2:30 PM'],
  ['21.04.27', '14:30:00'],
  ['21APR27', '1430'],
  ['Rabu, 21 April 2027', '14:30'],
  ['Apr 21, 2027', '11:30Z'],
  ['٢١ أبريل ٢٠٢٧', '٢:٣٠ م'],
  ['46498', '14:30'],
  ['', '2027-04-21T18:30:00+07:00'],
  ['21-04-2027 14:30', ''],
])('reads "%s" and "%s" as 21 April 14:30 in Riyadh', async (cells, { admin }) => {
  await importSchedule(admin, [HEADER, buildRow(...cells)]);
  expect(await listFlights(admin)).toMatchObject([
    { flightCode: 'XY412', originIata: 'CGK', scheduledArrival: '2027-04-21T11:30:00.000Z' },
  ]);
});

test('honours UTC in a header', async ({ admin }) => {
  await importSchedule(admin, [HEADER.with(4, 'STA (UTC)'), buildRow('2027-04-21', '11:30')]);
  expect((await listFlights(admin))[0].scheduledArrival).toBe('2027-04-21T11:30:00.000Z');
});

test('an estimate after midnight falls on the next day', async ({ admin }) => {
  await importSchedule(admin, [HEADER, buildRow('2027-04-21', '23:40', '00:20')]);
  expect((await listFlights(admin))[0].estimatedArrival).toBe('2027-04-21T21:20:00.000Z');
});

test.for([
  ['31/02/2027', '14:30', 'INVALID_DATE'],
  ['1448-11-14', '14:30', 'INVALID_DATE'],
  ['2027-04-21', '25:00', 'INVALID_DATE'],
  ['2027-04-21', '06:10+1', 'INVALID_DATE'],
  ['2027-04-21', '', 'TIME_REQUIRED'],
  ['05/04/2027', '14:30', 'AMBIGUOUS_DATE'],
])('"%s" and "%s" give %s', async ([date, time, code], { admin }) => {
  expect((await importSchedule(admin, [HEADER, buildRow(date, time)])).errors).toMatchObject([
    { code },
  ]);
});

test('dateOrder settles an ambiguous date', async ({ admin }) => {
  await importSchedule(admin, [HEADER, buildRow('05/04/2027', '14:30')], {
    dateOrder: 'monthFirst',
  });
  expect((await listFlights(admin))[0].scheduledArrival).toBe('2027-05-04T11:30:00.000Z');
});

test('another date in the file settles an ambiguous date', async ({ admin }) => {
  await importSchedule(admin, [
    HEADER,
    buildRow('05/04/2027', '14:30'),
    buildRow('21/04/2027', '14:30'),
  ]);
  expect((await listFlights(admin))[0].scheduledArrival).toBe('2027-04-05T11:30:00.000Z');
});

test('a second row for one code and date is DUPLICATE_ROW', async ({ admin }) => {
  const { errors } = await importSchedule(admin, [
    HEADER,
    buildRow('2027-04-21', '14:30'),
    buildRow('2027-04-21', '18:00'),
  ]);
  expect(errors).toEqual([
    { rowNumber: 3, field: 'flightCode', code: 'DUPLICATE_ROW', otherRowNumber: 2 },
  ]);
});

test('an update keeps the fields that the file lacks', async ({ admin }) => {
  await createTestFlight(admin, {
    flightCode: 'XY412',
    scheduledArrival: '2027-04-21T07:00:00Z',
    status: 'active',
    expectedCount: 400,
  });
  await importSchedule(admin, [HEADER, buildRow('2027-04-21', '14:30')]);
  expect(await listFlights(admin)).toMatchObject([
    { scheduledArrival: '2027-04-21T11:30:00.000Z', status: 'active', expectedCount: 400 },
  ]);
});

test('an imported delay of 40 minutes creates one flight notification', async ({ admin }) => {
  await importSchedule(admin, [HEADER, buildRow('2027-04-21', '14:30')]);
  await importSchedule(admin, [HEADER, buildRow('2027-04-21', '14:30', '15:10')]);
  expect((await admin.get('/notifications')).body.items).toMatchObject([{ category: 'flight' }]);
});
