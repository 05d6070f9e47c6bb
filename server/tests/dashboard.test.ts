import { expect } from 'vitest';
import {
  createMany,
  createReceivedPilgrim,
  createTestFlight,
  createTestGuide,
  createTestPilgrim,
  createTestRoom,
  createTestStay,
} from './support/factories.ts';
import { test } from './support/fixtures.ts';

const DATE = '2027-04-21';
const scheduledArrival = `${DATE}T09:40:00+03:00`;
const getDashboard = async (client, date = DATE) =>
  (await client.get(`/dashboard?date=${date}`)).body;

test('returns the Umm al-Qura date', async ({ admin }) => {
  expect((await getDashboard(admin)).hijriDate).toBe('1448-11-14');
});

test('counts every status but expected as received', async ({ admin }) => {
  const fields = { flightId: (await createTestFlight(admin, { scheduledArrival })).id };
  const room = await createTestRoom(admin);
  await createTestPilgrim(admin, fields);
  await createReceivedPilgrim(admin, fields);
  const [closedStay] = await createMany(2, () => createTestStay(admin, room.id, fields));
  await admin.post(`/stays/${closedStay.id}/checkout`);
  expect(await getDashboard(admin)).toMatchObject({
    expectedCount: 4,
    receivedCount: 3,
    housedCount: 1,
    awaitingRoomCount: 1,
  });
});

test.for([
  [5, 5],
  [1, 2],
])(
  'a flight with expectedCount %i and two pilgrims expects %i',
  async ([expectedCount, expectedTotal], { admin }) => {
    const flight = await createTestFlight(admin, { scheduledArrival, expectedCount });
    await createMany(2, () => createTestPilgrim(admin, { flightId: flight.id }));
    expect((await getDashboard(admin)).expectedCount).toBe(expectedTotal);
  },
);

test('lists a cancelled flight without adding to the expected total', async ({ admin }) => {
  await createTestFlight(admin, { scheduledArrival, expectedCount: 300, status: 'cancelled' });
  expect(await getDashboard(admin)).toMatchObject({
    flightCount: 1,
    expectedCount: 0,
    individualCount: 0,
  });
});

test('a flight belongs to the Riyadh date of its estimatedArrival', async ({ admin }) => {
  await createTestFlight(admin, {
    scheduledArrival,
    estimatedArrival: '2027-04-22T00:20:00+03:00',
  });
  expect((await getDashboard(admin)).flightCount).toBe(0);
  expect((await getDashboard(admin, '2027-04-22')).flightCount).toBe(1);
});

test('counts a pilgrim with no flight on their arrivalDate', async ({ admin }) => {
  await createTestPilgrim(admin, { arrivalDate: DATE });
  expect(await getDashboard(admin)).toMatchObject({
    flightCount: 0,
    expectedCount: 1,
    individualCount: 1,
  });
});

test('counts the guides on duty on that date', async ({ admin }) => {
  await createTestGuide(admin, { onDutyDate: DATE });
  await createTestGuide(admin, { onDutyDate: '2027-04-22' });
  expect((await getDashboard(admin)).guideCount).toBe(1);
});
