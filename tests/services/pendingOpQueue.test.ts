import { signInAsSupervisor } from '../../server/tests/support/factories';
import { applyQueuedOps } from '../../src/services/reception/applyQueuedOps';
import { NETWORKS, setUpBackend } from '../support/testPhone';

const backend = setUpBackend();

const answerWith = (status, data) => async (config) => ({ status, data, config, headers: {} });
const answerWithError = (status, code) =>
  answerWith(status, JSON.stringify({ code, message: code }));

async function startWithQueuedReceives(pilgrimCount, network = NETWORKS.offline) {
  const pilgrims = await backend.createFlightOfPilgrims(pilgrimCount);
  const phone = await backend.startPhone();
  await phone.receiveAllOn(network, pilgrims);
  return { phone, pilgrims };
}

async function countEvents(pilgrims) {
  return Promise.all(pilgrims.map(async (pilgrim) => (await backend.listEvents(pilgrim)).length));
}

test('50 offline receives survive a relaunch and reach the server once each', async () => {
  const { phone, pilgrims } = await startWithQueuedReceives(50);
  await phone.relaunch();
  expect(phone.services.queue.listWaitingOps()).toHaveLength(50);
  await phone.reconnect();
  expect(await countEvents(pilgrims)).toEqual(Array(50).fill(1));
  expect(phone.listOps()).toEqual([]);
});

test('ops reach the server oldest first', async () => {
  const { phone, pilgrims } = await startWithQueuedReceives(12);
  await phone.relaunch();
  await phone.reconnect();
  const eventIds = (await Promise.all(pilgrims.map(backend.listEvents))).map(([event]) => event.id);
  expect(eventIds).toEqual(eventIds.toSorted((first, second) => first - second));
});

test('the retry after a lost response is acknowledged, not rejected', async () => {
  const { phone, pilgrims } = await startWithQueuedReceives(1, NETWORKS.dropsResponses);
  expect(phone.listOpStatuses()).toEqual(['waiting']);
  await phone.reconnect();
  expect(phone.listOps()).toEqual([]);
  expect(await countEvents(pilgrims)).toEqual([1]);
});

test('a receive at 23:50 that syncs at 00:20 keeps its time and its cached flight', async () => {
  await backend.setNow('2026-04-21T23:50:00+03:00');
  const { phone } = await startWithQueuedReceives(1);
  await backend.setNow('2026-04-22T00:20:00+03:00');
  await phone.reconnect();
  expect(phone.listCachedPilgrims()).toMatchObject([{ receivedAt: '2026-04-21T20:50:00.000Z' }]);
});

test("receivedAt is corrected by the phone's clock offset, also after an offline relaunch", async () => {
  await backend.setNow('2026-04-21T06:00:00.000Z');
  await backend.server.setNow('2026-04-21T09:00:00.000Z');
  const pilgrims = await backend.createFlightOfPilgrims(1);
  const phone = await backend.startPhone();
  await phone.relaunch();
  await phone.receiveAllOn(NETWORKS.offline, pilgrims);
  expect(phone.listOps()).toMatchObject([{ createdAt: '2026-04-21T09:00:00.000Z' }]);
});

test('ops queued when the token expires are sent after the next sign-in', async () => {
  const { phone, pilgrims } = await startWithQueuedReceives(5);
  for (const active of [false, true])
    await backend.admin.patch(`/staff/${backend.supervisor.staff.id}`, { active });
  await phone.reconnect();
  expect(phone.services.stores.session.getState().status).toBe('signedOut');
  await phone.signIn(backend.supervisor);
  expect(await countEvents(pilgrims)).toEqual([1, 1, 1, 1, 1]);
});

describe('when another supervisor signs in with 3 ops queued', () => {
  let phone, pilgrims;

  beforeEach(async () => {
    ({ phone, pilgrims } = await startWithQueuedReceives(3));
    await phone.services.session.signOut();
    await phone.reconnect();
    await phone.signIn(await signInAsSupervisor(backend.admin, { name: 'Maha Alharbi' }));
  });

  test('the ops are not sent', async () => {
    expect(await countEvents(pilgrims)).toEqual([0, 0, 0]);
  });

  test('neither the ops nor their effects are shown', () => {
    expect(phone.services.queue.listWaitingOps()).toEqual([]);
    expect(applyQueuedOps(phone.services.stores, pilgrims)).toEqual(pilgrims);
  });

  test('the ops are credited to their owner once the owner signs in again', async () => {
    await phone.signIn(backend.supervisor);
    expect(phone.listCachedPilgrims().map((pilgrim) => pilgrim.receivedBy)).toEqual(
      Array(3).fill(backend.supervisor.staff.id),
    );
  });
});

test('of two offline phones, the second is told who received the pilgrim and when', async () => {
  const { phone: firstPhone, pilgrims } = await startWithQueuedReceives(1);
  const secondPhone = await backend.startPhone(backend.admin);
  await secondPhone.receiveAllOn(NETWORKS.offline, pilgrims);
  const [{ createdAt }] = firstPhone.listOps();
  await firstPhone.reconnect();
  await secondPhone.reconnect();
  await secondPhone.relaunch();
  expect(secondPhone.listOps()).toMatchObject([
    {
      outcome: {
        code: 'ALREADY_RECEIVED',
        details: { receivedAt: createdAt, receivedByName: 'Omar Saleh' },
      },
    },
  ]);
});

test.each([
  ['a portal page with 200', answerWith(200, '<html>Accept the terms</html>')],
  ['a portal page with 403', answerWith(403, '<html>Sign in to Wi-Fi</html>')],
  ["a portal's JSON with 200", answerWith(200, '{"captive":true}')],
  ['an empty 204', answerWith(204, '')],
  ['429', answerWithError(429, 'TOO_MANY_ATTEMPTS')],
  ['403 PASSWORD_CHANGE_REQUIRED', answerWithError(403, 'PASSWORD_CHANGE_REQUIRED')],
  ['503', answerWithError(503, 'DATABASE_UNAVAILABLE')],
])('an op stays queued after %s', async (_description, network) => {
  const { phone } = await startWithQueuedReceives(1, network);
  expect(phone.listOpStatuses()).toEqual(['waiting']);
});

test('after five 500 responses an op holds back only later ops on its own record', async () => {
  const { phone, pilgrims } = await startWithQueuedReceives(2);
  await phone.receiveAllOn(NETWORKS.offline, [pilgrims[0]]);
  const failingKey = phone.listOps()[0].idempotencyKey;
  phone.network = (config) =>
    (config.headers['Idempotency-Key'] === failingKey
      ? answerWithError(500, 'INTERNAL_ERROR')
      : NETWORKS.online)(config);

  for (let attempt = 1; attempt < 5; attempt++) await phone.services.queue.flushPendingOps();
  expect(phone.listOpStatuses()).toEqual(['waiting', 'waiting', 'waiting']);
  await phone.services.queue.flushPendingOps();
  expect(phone.listOpStatuses()).toEqual(['waiting', 'acknowledged', 'waiting']);
});

test("an acknowledged op's effect stays until a refresh, also across a relaunch", async () => {
  const { phone } = await startWithQueuedReceives(1, NETWORKS.online);
  await phone.relaunch();
  expect(applyQueuedOps(phone.services.stores, phone.listCachedPilgrims())).toMatchObject([
    { status: 'received' },
  ]);
});

test('a failed storage write rejects the enqueue and leaves no op', async () => {
  const pilgrims = await backend.createFlightOfPilgrims(1);
  const phone = await backend.startPhone();
  jest
    .spyOn(phone.device.keyValueStorage, 'setItem')
    .mockRejectedValueOnce(new Error('disk is full'));
  await expect(phone.receiveAll(pilgrims)).rejects.toThrow('disk is full');
  expect(phone.listOps()).toEqual([]);
});

test('a corrupt op is reported and the others load', async () => {
  const { phone } = await startWithQueuedReceives(3);
  await phone.device.keyValueStorage.setItem('pendingOps/2', 'v1:corrupt');
  await phone.relaunch();
  expect(phone.services.stores.pendingOps.getState()).toMatchObject({
    ops: [{ id: 1 }, { id: 3 }],
    unreadableOpIds: [2],
  });
});
