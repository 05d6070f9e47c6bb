import { expect } from 'vitest';
import { createTestFlight, createTestGuide, createTestPilgrim } from './support/factories.ts';
import { matchError, test } from './support/fixtures.ts';

const assignGuide = (client, guide, flight) =>
  client.post(`/guides/${guide.id}/assign`, { flightId: flight.id, groupName: 'Solo 1' });

test('assigns the guide to one group of one flight only', async ({ admin }) => {
  const guide = await createTestGuide(admin);
  const flight = await createTestFlight(admin);
  const otherFlight = await createTestFlight(admin);
  const pilgrims = [
    await createTestPilgrim(admin, { flightId: flight.id, groupName: 'Solo 1' }),
    await createTestPilgrim(admin, { flightId: flight.id, groupName: 'SOLO 1' }),
    await createTestPilgrim(admin, { flightId: flight.id, groupName: 'Solo 2' }),
    await createTestPilgrim(admin, { flightId: otherFlight.id, groupName: 'Solo 1' }),
  ];
  expect((await assignGuide(admin, guide, flight)).body).toEqual({ pilgrimCount: 2 });
  const responses = await Promise.all(pilgrims.map(({ id }) => admin.get(`/pilgrims/${id}`)));
  expect(responses.map(({ body }) => body.guideId)).toEqual([guide.id, guide.id, null, null]);
});

test('returns 404 NOT_FOUND for a group that is not on the flight', async ({ admin }) => {
  const response = await assignGuide(
    admin,
    await createTestGuide(admin),
    await createTestFlight(admin),
  );
  expect(response).toMatchObject(matchError(404, 'NOT_FOUND'));
});

test('a supervisor cannot assign a guide', async ({ admin, supervisor }) => {
  const response = await assignGuide(
    supervisor,
    await createTestGuide(admin),
    await createTestFlight(admin),
  );
  expect(response).toMatchObject(matchError(403, 'FORBIDDEN'));
});
