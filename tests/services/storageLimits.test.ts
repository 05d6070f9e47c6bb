import { randomUUID } from 'node:crypto';
import { countCachedPilgrims } from '../../src/domain/pilgrimCache';
import { createAppServices } from '../../src/services/appServices';
import { buildFlight, buildPilgrim, buildStaff, TEST_NOW } from '../support/builders';
import { createFakeDevice } from '../support/fakeDevice';
import { buildSessionResponses, createMockServer } from '../support/mockHttpTransport';

const LARGEST_FIELDS = {
  fullName: 'عبد الرحمن محمد إبراهيم عبد العزيز الشافعي',
  nationalId: '1098765432',
  cardCode: 'C-1000001',
  groupName: 'فوج النور والإيمان 12',
  familyCode: 'F12',
  guideId: randomUUID(),
  guideName: 'خالد عبد الله منصور',
  guidePhone: '+966 50 000 1234',
  status: 'housed',
  receivedAt: TEST_NOW,
  receivedBy: randomUUID(),
  receivedByName: 'هدى ناصر العتيبي',
  roomNumber: '1204',
  hotelName: 'فندق دار الصفوة الذهبي',
  hotelCity: 'Makkah',
};

test("25,000 pilgrims and 2,000 ops fit Android's storage limits and load again", async () => {
  const flights = Array.from({ length: 5 }, () => buildFlight());
  const pilgrims = Array.from({ length: 25_000 }, (_, index) =>
    buildPilgrim({ ...LARGEST_FIELDS, flightId: flights[index % flights.length].id }),
  );
  const server = createMockServer(buildSessionResponses(buildStaff(), flights, pilgrims));
  const device = createFakeDevice('https://api.test', server.httpTransport);
  const { session, sync, queue, stores } = createAppServices(device);
  await session.signIn({ email: 'omar@test.example', password: 'unchecked' });
  await sync.refreshCaches();
  server.isOffline = true;
  stores.connection.setState({ isForeground: false });
  for (const { id, fullName } of pilgrims.slice(0, 2000)) {
    await queue.enqueuePendingOp({
      kind: 'receivePilgrim',
      payload: {},
      recordId: id,
      recordLabel: fullName,
    });
  }

  const nextLaunch = createAppServices(device);
  await nextLaunch.restoreState();
  expect(countCachedPilgrims(nextLaunch.stores.pilgrimCache.getState())).toBe(25_000);
  expect(nextLaunch.queue.listWaitingOps()).toHaveLength(2000);
});
