import { expect } from 'vitest';
import { requireSuccess } from './support/apiClient.ts';
import {
  createMany,
  createTestGuide,
  createTestPilgrim,
  createTestRoom,
  createTestStay,
} from './support/factories.ts';
import { test } from './support/fixtures.ts';
import { listPilgrims } from './support/imports.ts';

function getDelta(client, previousDelta?) {
  return requireSuccess(
    client.get(`/sync/delta${previousDelta ? `?cursor=${previousDelta.cursor}` : ''}`),
  );
}

test('a restore brings back the data of the backup and nothing later', async ({
  server,
  admin,
}) => {
  const stay = await createTestStay(admin, (await createTestRoom(admin)).id);
  const expectedPilgrims = await listPilgrims(admin);
  server.createBackup();
  await requireSuccess(admin.post(`/stays/${stay.id}/checkout`));
  await createTestPilgrim(admin);
  await server.restoreBackup();
  expect(await listPilgrims(admin)).toEqual(expectedPilgrims);
});

test('a cursor from before a restore marks every partition stale', async ({ server, admin }) => {
  await createTestPilgrim(admin);
  server.createBackup();
  const delta = await getDelta(admin);
  await server.restoreBackup();
  expect(await getDelta(admin, delta)).toMatchObject({
    isReset: true,
    partitions: [{ rowCount: 1, isStale: true }],
  });
});

test('no transaction id is in the future after a restore from a cluster with higher ids', async ({
  server,
  admin,
}) => {
  const guide = await createTestGuide(admin);
  await createMany(2, () => createTestPilgrim(admin, { guideId: guide.id }));
  await requireSuccess(admin.patch(`/guides/${guide.id}`, { name: 'Budi Santoso' }));
  await server.runtime.pool.query(`
    alter table pilgrims disable trigger set_change_xid;
    update pilgrims set change_xid = '900000000000';
    update renamed_records set change_xid = '900000000000';
    alter table pilgrims enable trigger set_change_xid`);
  const countFutureRows = async () => {
    const { rowCount } = await server.runtime.pool.query(`
      select from (select change_xid from pilgrims union all select change_xid from renamed_records) as changes
      where change_xid > pg_current_xact_id()`);
    return rowCount;
  };
  expect(await countFutureRows()).toBe(3);

  server.createBackup();
  await server.restoreBackup();
  expect(await countFutureRows()).toBe(0);
});

test('a change after a restore is in the next delta', async ({ server, admin }) => {
  const { id } = await createTestPilgrim(admin);
  server.createBackup();
  await server.restoreBackup();
  const delta = await getDelta(admin);
  await requireSuccess(admin.post(`/pilgrims/${id}/receive`));
  expect((await getDelta(admin, delta)).receives).toMatchObject([{ pilgrimIds: [id] }]);
});
