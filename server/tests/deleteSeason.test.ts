import { expect } from 'vitest';
import { idempotencyKeys } from '../src/db/schema/index.ts';
import { requireSuccess } from './support/apiClient.ts';
import { dumpDatabase } from './support/backup.ts';
import { runEntryPoint } from './support/entryPoint.ts';
import {
  createTestFlight,
  createTestGuide,
  createTestPilgrim,
  createTestRoom,
  createTestStay,
} from './support/factories.ts';
import { test } from './support/fixtures.ts';
import { listPilgrims } from './support/imports.ts';
import { listItems, sendTestNotice } from './support/teamFactories.ts';

const LAST_DATE = '2025-06-30';
const LAST_SECOND = `${LAST_DATE}T23:59:59+03:00`;
const PERSONAL_DATA = {
  fullName: 'Siti Rahmawati',
  passportNo: 'X7654321',
  nationalId: '1098765432',
  note: 'Needs insulin',
  phone: '+62 812 5550 123',
};

function runDeleteSeason({ runtime }, ...args) {
  return runEntryPoint(['src/cli/deleteSeason.ts', '--through', ...args], {
    DATABASE_URL: runtime.databaseUrl,
  });
}

function listStoredPersonalData({ runtime }) {
  const dump = dumpDatabase(runtime.databaseUrl, 'plain').toString();
  return Object.values(PERSONAL_DATA).filter((value) => dump.includes(value));
}

/** The issue is reported after the season's last day, and the notice is sent within it. */
async function createFinishedSeason({ server, admin, supervisor }) {
  const { fullName, passportNo, nationalId, note, phone } = PERSONAL_DATA;
  const flight = await createTestFlight(admin, { scheduledArrival: LAST_SECOND });
  const room = await createTestRoom(admin);
  await createTestGuide(admin, { onDutyDate: LAST_DATE, phone });
  await createTestPilgrim(admin, { nationalId, arrivalDate: LAST_DATE });
  const stay = await createTestStay(admin, room.id, { fullName, passportNo, flightId: flight.id });
  await requireSuccess(supervisor.post(`/pilgrims/${stay.pilgrimId}/issues`, { note }));
  await requireSuccess(admin.post(`/stays/${stay.id}/checkout`));
  server.setNow(LAST_SECOND);
  await sendTestNotice(admin, { body: `${fullName} is at gate 4` });
}

test('without --confirm it prints the counts and deletes nothing', async ({
  server,
  admin,
  supervisor,
}) => {
  await createFinishedSeason({ server, admin, supervisor });
  expect(runDeleteSeason(server, LAST_DATE).stdout).toMatch(
    /issues: 2\nNotifications: 2\n.*numbers: 1\n/,
  );
  expect(listStoredPersonalData(server)).toEqual(Object.values(PERSONAL_DATA));
});

test("with --confirm no table holds the season's personal data", async ({
  server,
  admin,
  supervisor,
}) => {
  await createFinishedSeason({ server, admin, supervisor });
  expect(runDeleteSeason(server, LAST_DATE, '--confirm').status).toBe(0);
  expect(listStoredPersonalData(server)).toEqual([]);
});

test("keeps the next Riyadh day's pilgrims, guides and notifications", async ({
  server,
  admin,
  supervisor,
}) => {
  const flight = await createTestFlight(admin, { scheduledArrival: '2025-07-01T00:00:00+03:00' });
  const guide = await createTestGuide(admin, {
    onDutyDate: '2025-07-01',
    phone: PERSONAL_DATA.phone,
  });
  const { id } = await createTestPilgrim(admin, { flightId: flight.id, guideId: guide.id });
  await createTestPilgrim(admin, { arrivalDate: '2025-07-01' });
  await requireSuccess(supervisor.post(`/pilgrims/${id}/issues`, { note: PERSONAL_DATA.note }));
  const expectedPilgrims = await listPilgrims(admin);

  expect(runDeleteSeason(server, LAST_DATE, '--confirm').status).toBe(0);
  expect(await listPilgrims(admin)).toEqual(expectedPilgrims);
  expect(await listItems(admin, '/notifications')).toMatchObject([{ targetId: id }]);
});

test("deletes only the season's idempotency keys", async ({ server, admin }) => {
  const { db } = server.runtime;
  const keyFields = { staffId: admin.staff.id, requestHash: '' };
  await db.insert(idempotencyKeys).values([
    { ...keyFields, keyHash: 'season', createdAt: new Date(LAST_SECOND) },
    { ...keyFields, keyHash: 'later' },
  ]);
  runDeleteSeason(server, LAST_DATE, '--confirm');
  expect(await db.select().from(idempotencyKeys)).toMatchObject([{ keyHash: 'later' }]);
});

test('deletes nothing while a pilgrim of the season has an open stay', async ({
  server,
  admin,
}) => {
  await createTestPilgrim(admin, { arrivalDate: LAST_DATE });
  await createTestStay(admin, (await createTestRoom(admin)).id, { arrivalDate: LAST_DATE });
  expect(runDeleteSeason(server, LAST_DATE, '--confirm')).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('openStayCount=1'),
  });
  expect(await listPilgrims(admin)).toHaveLength(2);
});

test.for([
  ['2199-01-01', 'has not ended'],
  ['30/06/2025', 'Usage'],
])('refuses --through %s', ([lastDate, expectedMessage], { server }) => {
  expect(runDeleteSeason(server, lastDate, '--confirm')).toMatchObject({
    status: 1,
    stderr: expect.stringContaining(expectedMessage),
  });
});
