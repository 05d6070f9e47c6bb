import { expect } from 'vitest';
import { createTestFlight, createTestPilgrim } from './support/factories.ts';
import { matchError, test } from './support/fixtures.ts';

test.for([
  ['SV 5212', 'SV5212'],
  ['sv-5212', 'SV5212'],
  ['XY0412', 'XY412'],
  ['6E 0061', '6E61'],
  ['F3 105', 'F3105'],
])('stores flightCode %s as %s', async ([flightCode, expectedCode], { admin }) => {
  expect((await createTestFlight(admin, { flightCode })).flightCode).toBe(expectedCode);
});

test('returns 409 DUPLICATE_FLIGHT for the same code on the same Riyadh date', async ({
  admin,
}) => {
  const flight = await createTestFlight(admin, {
    flightCode: 'XY412',
    scheduledArrival: '2027-04-21T01:00:00+03:00',
  });
  const response = await admin.post('/flights', {
    ...flight,
    flightCode: 'xy 0412',
    scheduledArrival: '2027-04-21T23:00:00+03:00',
  });
  expect(response).toMatchObject(matchError(409, 'DUPLICATE_FLIGHT'));
});

test('accepts the same code on the next Riyadh date', async ({ admin }) => {
  const flight = await createTestFlight(admin, { scheduledArrival: '2027-04-21T23:00:00+03:00' });
  expect(
    (await admin.post('/flights', { ...flight, scheduledArrival: '2027-04-22T01:00:00+03:00' }))
      .status,
  ).toBe(201);
});

test('refuses to delete a flight that has pilgrims and names them as the reason', async ({
  admin,
}) => {
  const flight = await createTestFlight(admin);
  await createTestPilgrim(admin, { flightId: flight.id });
  expect(await admin.delete(`/flights/${flight.id}`)).toMatchObject(
    matchError(409, 'RECORD_IN_USE', { referencedBy: 'pilgrims' }),
  );
});
