import { expect } from 'vitest';
import { flights } from '../src/db/schema/index.ts';
import { createApiClient } from './support/apiClient.ts';
import { createTestFlight } from './support/factories.ts';
import { matchError, test as baseTest } from './support/fixtures.ts';
import { startSecondInstance } from './support/secondInstance.ts';
import { delayFlight, listItems, listTitles } from './support/teamFactories.ts';

const SCHEDULED_ARRIVAL = '2027-04-21T10:00:00Z';
const shiftBy = (minuteCount) => ({
  estimatedArrival: new Date(Date.parse(SCHEDULED_ARRIVAL) + minuteCount * 60_000),
});

const test = baseTest.extend('flight', ({ admin }) =>
  createTestFlight(admin, { flightCode: 'XY207', scheduledArrival: SCHEDULED_ARRIVAL }),
);

const SCENARIOS = [
  ['14 minutes', [shiftBy(14)], []],
  ['15 minutes', [shiftBy(15)], ['XY207 is 15 minutes late']],
  ['15 minutes earlier', [shiftBy(-15)], ['XY207 arrives 15 minutes earlier']],
  ['two slips of 10', [shiftBy(10), shiftBy(20)], ['XY207 is 20 minutes late']],
  ['10 early, then 10 late', [shiftBy(-10), shiftBy(10)], ['XY207 arrives 20 minutes later']],
  ['a slip of 10 after an alert', [shiftBy(40), shiftBy(50)], ['XY207 is 40 minutes late']],
  [
    'two large delays',
    [shiftBy(40), shiftBy(60)],
    ['XY207 is 60 minutes late', 'XY207 is 40 minutes late'],
  ],
  ['a cancellation', [{ status: 'cancelled' }, { expectedCount: 1 }], ['XY207 is cancelled']],
  ['a diversion', [{ status: 'diverted' }], ['XY207 is diverted']],
  [
    'a diversion with a delay',
    [{ status: 'diverted', ...shiftBy(90) }, { expectedCount: 1 }],
    ['XY207 is diverted'],
  ],
  ['a landing', [{ status: 'landed' }], []],
];

test.for(SCENARIOS)(
  'alerts for edits: %s',
  async ([, edits, expectedTitles], { admin, flight }) => {
    for (const edit of edits) await admin.patch(`/flights/${flight.id}`, edit);
    expect(await listTitles(admin, '/notifications')).toEqual(expectedTitles);
  },
);

test.for(SCENARIOS)(
  'alerts with two instances syncing together: %s',
  async ([, edits, expectedTitles], { server, admin, flight }) => {
    const secondAdmin = createApiClient((await startSecondInstance(server)).url, admin.token);
    for (const edit of edits) {
      await server.runtime.db.update(flights).set(edit);
      await Promise.all([admin, secondAdmin].map((client) => client.post('/flights/sync')));
    }
    expect(await listItems(admin, '/notifications')).toMatchObject(
      expectedTitles.map((title) => ({ title, targetId: flight.id })),
    );
  },
);

test('an alert carries its message key, parameters and target', async ({
  admin,
  supervisor,
  flight,
}) => {
  await delayFlight(admin, flight, 40);
  expect(await listItems(supervisor, '/notifications')).toMatchObject([
    {
      category: 'flight',
      messageKey: 'flightLater',
      messageParams: {
        flightCode: 'XY207',
        minuteCount: 40,
        arrivalAt: '2027-04-21T10:40:00.000Z',
      },
      targetType: 'flight',
      targetId: flight.id,
      isRead: false,
    },
  ]);
});

test('a sync sets lastSyncedAt', async ({ server, admin, flight }) => {
  const now = new Date().toISOString();
  server.setNow(now);
  await admin.post('/flights/sync');
  expect((await admin.get(`/flights/${flight.id}`)).body.lastSyncedAt).toBe(now);
});

test('only an admin runs the sync', async ({ lead }) => {
  expect(await lead.post('/flights/sync')).toMatchObject(matchError(403, 'FORBIDDEN'));
});
