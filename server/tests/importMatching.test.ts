import { expect } from 'vitest';
import {
  createMany,
  createTestFlight,
  createTestPilgrim,
  createTestRoom,
  createTestStay,
} from './support/factories.ts';
import { matchError, test } from './support/fixtures.ts';
import { AHMAD, buildManifestRows, HEADER, importRows, listPilgrims } from './support/imports.ts';

async function createDefaults(admin, flightFields = {}) {
  return { flightId: (await createTestFlight(admin, flightFields)).id };
}

test('a second import with 15 more rows and 6 corrections keeps 100 receives', async ({
  admin,
}) => {
  const defaults = await createDefaults(admin);
  await importRows(admin, buildManifestRows(400), { defaults });
  const pilgrims = await listPilgrims(admin);
  await createMany(100, (index) => admin.post(`/pilgrims/${pilgrims[index].id}/receive`));
  const rows = buildManifestRows(415);
  for (const cells of rows.slice(1, 7)) cells[0] += ' Corrected';

  expect(await importRows(admin, rows, { defaults })).toMatchObject({
    createdCount: 15,
    updatedCount: 6,
    unchangedCount: 394,
  });
  expect(await listPilgrims(admin)).toHaveLength(415);
  expect(await listPilgrims(admin, 'status=received')).toHaveLength(100);
  expect(await listPilgrims(admin, 'search=Corrected')).toHaveLength(6);
});

test('two simultaneous imports of one file create each pilgrim once', async ({ admin }) => {
  const defaults = await createDefaults(admin);
  await createMany(2, () => importRows(admin, buildManifestRows(200), { defaults }));
  expect(await listPilgrims(admin)).toHaveLength(200);
});

test('saves nothing if a row has an error and neither flag is set', async ({ admin }) => {
  expect(
    await admin.post('/pilgrims/import', { rows: [HEADER, AHMAD, ['B', 'C12', 'M', 'ID']] }),
  ).toMatchObject(matchError(422, 'IMPORT_HAS_ERRORS'));
  expect(await listPilgrims(admin)).toEqual([]);
});

test('a dry run lists changes and absent pilgrims, and saves nothing', async ({ admin }) => {
  const defaults = await createDefaults(admin);
  await importRows(admin, [HEADER, AHMAD, ['Budi', 'X1000002', 'M', 'ID']], { defaults });
  const { preview } = await importRows(admin, [HEADER, AHMAD.with(0, 'Ahmad Fawzi')], {
    defaults,
    dryRun: true,
  });
  expect(preview).toMatchObject({
    updatedRows: [
      {
        rowNumber: 2,
        changes: [{ field: 'fullName', oldValue: 'Ahmad Fauzi', newValue: 'Ahmad Fawzi' }],
      },
    ],
    absentRows: [{ label: 'Budi' }],
  });
  expect((await listPilgrims(admin))[0].fullName).toBe('Ahmad Fauzi');
});

test('a preview lists at most 500 rows of a kind and counts them all', async ({ admin }) => {
  const { createdCount, preview } = await importRows(admin, buildManifestRows(501), {
    dryRun: true,
  });
  expect([createdCount, preview.createdRows.length]).toEqual([501, 500]);
});

test.for([
  ['2027-04-15', 'ID', { updatedCount: 1 }],
  ['2027-04-16', 'ID', { createdCount: 1 }],
  ['2027-04-02', 'MY', { createdCount: 1 }],
])(
  'a passport of 1 April sent again for %s with nationality %s gives %j',
  async ([date, nationality, expectedCounts], { admin }) => {
    await importRows(admin, [HEADER, AHMAD], {
      defaults: await createDefaults(admin, { scheduledArrival: '2027-04-01T07:00:00Z' }),
    });
    const defaults = await createDefaults(admin, { scheduledArrival: `${date}T07:00:00Z` });
    expect(
      await importRows(admin, [HEADER, AHMAD.with(3, nationality)], { defaults }),
    ).toMatchObject(expectedCounts);
  },
);

test.for([
  ['Ahmad Fauzi', { updatedCount: 1, errors: [] }],
  ['Budi', { updatedCount: 0, errors: [{ field: 'cardCode', code: 'IDENTIFIER_CONFLICT' }] }],
])(
  "Ahmad Fauzi's card with another passport and the name %s gives %j",
  async ([fullName, expectedResult], { admin }) => {
    const defaults = await createDefaults(admin);
    await createTestPilgrim(admin, { ...defaults, cardCode: 'C-1' });
    expect(
      await importRows(
        admin,
        [
          [...HEADER, 'Card'],
          [...AHMAD.with(0, fullName), 'c-1'],
        ],
        { defaults },
      ),
    ).toMatchObject(expectedResult);
  },
);

test('identifiers of two pilgrims are IDENTIFIER_CONFLICT', async ({ admin }) => {
  await createTestPilgrim(admin, { passportNo: 'X1000001' });
  await createTestPilgrim(admin, { nationalId: '1000000001' });
  expect(
    (
      await importRows(admin, [
        [...HEADER, 'National ID'],
        [...AHMAD, '1000000001'],
      ])
    ).errors,
  ).toMatchObject([{ code: 'IDENTIFIER_CONFLICT' }]);
});

test('an empty cell erases nothing', async ({ admin }) => {
  await createTestPilgrim(admin, {
    ...(await createDefaults(admin)),
    passportNo: 'X1000001',
    groupName: 'Solo',
    needsWheelchair: true,
  });
  expect(
    await importRows(admin, [
      [...HEADER, 'Group', 'Wheelchair'],
      [...AHMAD, '', '-'],
    ]),
  ).toMatchObject({ unchangedCount: 1 });
});

test('a confirmed possible match corrects the passport of the absent pilgrim', async ({
  admin,
}) => {
  const defaults = await createDefaults(admin);
  const { id } = await createTestPilgrim(admin, defaults);
  const { preview } = await importRows(admin, [HEADER, AHMAD], { defaults, dryRun: true });
  await importRows(admin, [HEADER, AHMAD], { defaults, confirmedMatches: preview.possibleMatches });
  expect(await listPilgrims(admin)).toMatchObject([{ id, passportNo: 'X1000001' }]);
});

test("refuses a gender that breaks the rule of the pilgrim's room", async ({ admin }) => {
  await createTestStay(admin, (await createTestRoom(admin)).id, { passportNo: 'X1000001' });
  expect(await importRows(admin, [HEADER, AHMAD.with(2, 'F')])).toMatchObject({
    updatedCount: 0,
    errors: [{ field: 'gender', code: 'OCCUPANCY_CONFLICT' }],
  });
});

test.for([
  ['Bandung', 2],
  ['Solo', 0],
])(
  "with a family room's groups set to Bandung and %s, updates %i pilgrims",
  async ([secondGroup, updatedCount], { admin }) => {
    const room = await createTestRoom(admin, { gender: 'family' });
    for (const passportNo of ['X1000001', 'X1000002'])
      await createTestStay(admin, room.id, { passportNo, groupName: 'Solo' });
    expect(
      await importRows(admin, [
        [...HEADER, 'Group'],
        [...AHMAD, 'Bandung'],
        [...AHMAD.with(1, 'X1000002'), secondGroup],
      ]),
    ).toMatchObject({ updatedCount });
  },
);

test('an idempotency key stores the counts and no personal data', async ({ admin, server }) => {
  await admin.post(
    '/pilgrims/import',
    { rows: [HEADER, AHMAD, AHMAD], dryRun: true },
    { 'Idempotency-Key': 'import-1' },
  );
  const { rows } = await server.runtime.pool.query('select saved_result from idempotency_keys');
  expect(rows).toMatchObject([{ saved_result: { value: { createdCount: 1 } } }]);
  expect(JSON.stringify(rows)).not.toMatch(/Ahmad|X1000001/);
});

test('saves every row of a file that spans several write batches', async ({ admin }) => {
  const rows = buildManifestRows(2001);
  await importRows(admin, rows);
  expect(await importRows(admin, rows)).toMatchObject({ createdCount: 0, unchangedCount: 2001 });
});
