import { createTestPilgrim } from '../../server/tests/support/factories';
import { NETWORKS, setUpBackend } from '../support/testPhone';

const backend = setUpBackend();

test('a phone converges on the restored data, also when the row count is unchanged', async () => {
  const pilgrims = await backend.createFlightOfPilgrims(2);
  const phone = await backend.startPhone();
  await backend.server.createBackup();
  await backend.admin.post(`/pilgrims/${pilgrims[0].id}/receive`);
  await backend.admin.delete(`/pilgrims/${pilgrims[1].id}`);
  await createTestPilgrim(backend.admin, { flightId: pilgrims[0].flightId });
  await phone.synchronize();
  expect(new Set(phone.listCachedPilgrims())).not.toEqual(new Set(pilgrims));

  await backend.server.restoreBackup();
  await phone.synchronize();
  expect(new Set(phone.listCachedPilgrims())).toEqual(new Set(pilgrims));
});

test('a receive that was queued during a restore is applied to the restored data', async () => {
  const pilgrims = await backend.createFlightOfPilgrims(1);
  const phone = await backend.startPhone();
  await backend.server.createBackup();
  await phone.receiveAllOn(NETWORKS.offline, pilgrims);

  await backend.server.restoreBackup();
  await phone.reconnect();
  expect(await backend.listEvents(pilgrims[0])).toMatchObject([{ kind: 'received' }]);
});
