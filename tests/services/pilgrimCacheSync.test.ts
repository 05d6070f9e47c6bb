import {
  createMany,
  createTestFlight,
  createTestPilgrim,
} from '../../server/tests/support/factories';
import { NETWORKS, setUpBackend } from '../support/testPhone';

const backend = setUpBackend();

/** Records the ids of downloaded partitions, and goes offline after `maxDownloadCount` of them. */
function recordDownloads(phone, maxDownloadCount = Infinity) {
  const partitionIds = [];
  phone.network = (config) => {
    const [, partitionId] = config.url.split('/sync/partitions/');
    if (partitionId && partitionIds.length === maxDownloadCount) return NETWORKS.offline();
    if (partitionId) partitionIds.push(partitionId);
    return NETWORKS.online(config);
  };
  return partitionIds;
}

describe('with a cached flight', () => {
  let phone, pilgrims;

  beforeEach(async () => {
    await backend.setNow('2026-04-21T15:00:00+03:00');
    pilgrims = await backend.createFlightOfPilgrims(2);
    phone = await backend.startPhone();
  });

  test('a refresh at 09:00 the next day leaves no pilgrim of yesterday in storage', async () => {
    await backend.setNow('2026-04-22T09:00:00+03:00');
    await phone.synchronize();
    await phone.relaunch();
    expect(phone.listCachedPilgrims()).toEqual([]);
  });

  test('a refresh that fails midway purges nothing', async () => {
    await backend.setNow('2026-04-22T09:00:00+03:00');
    recordDownloads(phone, 0);
    await phone.synchronize();
    await phone.relaunch();
    expect(phone.listCachedPilgrims()).toHaveLength(2);
  });

  test('48 hours without a refresh purge the cache', async () => {
    await backend.setNow('2026-04-23T15:01:00+03:00');
    await phone.relaunch();
    expect(phone.listCachedPilgrims()).toEqual([]);
  });

  test('sign-out deletes the cache from storage', async () => {
    await phone.services.session.signOut();
    expect(await phone.services.records.listKeys('pilgrimCache/')).toEqual([]);
  });

  test('stored values are versioned and reveal no name', async () => {
    for (const storedValue of phone.device.keyValueStorage.values.values()) {
      expect(storedValue).toMatch(/^v1:/);
      expect(Buffer.from(storedValue.slice(3), 'base64').includes(pilgrims[0].fullName)).toBe(
        false,
      );
    }
  });

  test('an edit arrives without downloading the flight again', async () => {
    const { body: editedPilgrim } = await backend.admin.patch(`/pilgrims/${pilgrims[0].id}`, {
      fullName: 'Edited Name',
    });
    const downloadedIds = recordDownloads(phone);
    await phone.synchronize();
    expect(phone.listCachedPilgrims()).toContainEqual(editedPilgrim);
    expect(downloadedIds).toEqual([]);
  });

  test('a deleted pilgrim leaves the cache', async () => {
    await backend.admin.delete(`/pilgrims/${pilgrims[0].id}`);
    await phone.synchronize();
    expect(phone.listCachedPilgrims()).toEqual([pilgrims[1]]);
  });

  test('a corrupt flight is skipped at launch and downloaded again', async () => {
    await backend.createFlightOfPilgrims(1);
    await phone.synchronize();
    await phone.device.keyValueStorage.setItem(
      `pilgrimCache/chunks/${pilgrims[0].flightId}/0`,
      'v1:corrupt',
    );
    await phone.relaunch();
    expect(phone.listCachedPilgrims()).toHaveLength(1);
    await phone.synchronize();
    expect(phone.listCachedPilgrims()).toHaveLength(3);
  });

  test('an interrupted download resumes with the next nearest flight', async () => {
    const flights = await Promise.all(
      ['08:00', '16:00', '19:00'].map((time) =>
        createTestFlight(backend.admin, { scheduledArrival: `2026-04-21T${time}:00+03:00` }),
      ),
    );
    const firstDownloadIds = recordDownloads(phone, 1);
    await phone.synchronize();
    await phone.relaunch();
    const resumedDownloadIds = recordDownloads(phone);
    await phone.synchronize();
    expect([firstDownloadIds, resumedDownloadIds]).toEqual([
      [flights[1].id],
      [flights[2].id, flights[0].id],
    ]);
  });
});

test('a partition above 500 pilgrims is whole after a relaunch', async () => {
  await createMany(520, () => createTestPilgrim(backend.admin));
  const phone = await backend.startPhone();
  await phone.relaunch();
  expect(phone.listCachedPilgrims()).toHaveLength(520);
});
