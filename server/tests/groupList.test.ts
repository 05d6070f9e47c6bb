import { expect } from 'vitest';
import {
  createMany,
  createReceivedPilgrim,
  createTestFlight,
  createTestPilgrim,
} from './support/factories.ts';
import { matchError, test } from './support/fixtures.ts';
import {
  createHotelWithRooms,
  createReceivedGroup,
  houseGroup,
  listIds,
} from './support/housingFactories.ts';

const listArrivals = async (client, query = '') =>
  (await client.get(`/groups/arrivals?${query}`)).body;

test('counts the members of a group by status', async ({ admin, supervisor }) => {
  const { id: flightId, flightCode } = await createTestFlight(admin);
  const [member] = await createReceivedGroup(admin, 3, { flightId });
  await createTestPilgrim(admin, { flightId, groupName: 'SOLO 24' });
  await houseGroup(admin, await createHotelWithRooms(admin, [{}]), [member]);
  expect((await listArrivals(supervisor)).items).toMatchObject([
    {
      flightId,
      flightCode,
      groups: [{ groupName: 'Solo 24', pilgrimCount: 4, awaitingRoomCount: 2, housedCount: 1 }],
    },
  ]);
});

test('omits individuals and groups in which nobody is received', async ({ admin }) => {
  await createReceivedPilgrim(admin);
  await createTestPilgrim(admin, { groupName: 'Solo 24' });
  expect((await listArrivals(admin)).items).toEqual([]);
});

test('pages through flights and flightless dates, latest first', async ({ admin, server }) => {
  server.setNow('2020-04-22T09:00:00Z');
  const flight = await createTestFlight(admin);
  await createReceivedGroup(admin, 1, { flightId: flight.id });
  await createReceivedGroup(admin, 1, { arrivalDate: '2020-04-21' });
  const firstPage = await listArrivals(admin, 'limit=1');
  const secondPage = await listArrivals(admin, `limit=1&cursor=${firstPage.nextCursor}`);
  expect(firstPage.items).toMatchObject([{ flightId: flight.id, arrivalDate: null }]);
  expect(secondPage).toMatchObject({
    items: [{ flightId: null, arrivalDate: '2020-04-21' }],
    nextCursor: null,
  });
});

test('a search keeps only the matching groups', async ({ admin }) => {
  await createReceivedGroup(admin, 1);
  await createReceivedGroup(admin, 1, { groupName: 'Lahore 2' });
  expect((await listArrivals(admin, 'search=lahore')).items).toMatchObject([
    { groups: [{ groupName: 'Lahore 2' }] },
  ]);
});

test("a group name that recurs selects only one flight's members and stays", async ({ admin }) => {
  const flights = await createMany(2, () => createTestFlight(admin));
  const groups = await createMany(2, (index) =>
    createReceivedGroup(admin, 1, { flightId: flights[index].id }),
  );
  await houseGroup(admin, await createHotelWithRooms(admin, [{}]), groups.flat());
  const query = `groupName=solo 24&flightId=${flights[0].id}`;
  expect(listIds((await admin.get(`/groups/members?${query}`)).body.items)).toEqual(
    listIds(groups[0]),
  );
  expect((await admin.get(`/stays?${query}`)).body.items).toMatchObject([
    { pilgrimId: groups[0][0].id },
  ]);
});

test('refuses to list members by group name alone', async ({ admin }) => {
  expect(await admin.get('/groups/members?groupName=Solo')).toMatchObject(
    matchError(422, 'VALIDATION_FAILED'),
  );
});
