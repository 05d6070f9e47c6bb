import { expect } from 'vitest';
import { notifications } from '../src/db/schema/index.ts';
import {
  createMany,
  createTestStay,
  createTestTeam,
  signInAsSupervisor,
} from './support/factories.ts';
import { test as baseTest } from './support/fixtures.ts';
import {
  createHotelWithRooms,
  createReceivedGroup,
  houseGroup,
  listIds,
} from './support/housingFactories.ts';

/** `hotel` has four beds; `officer` belongs to a team, and `admin` to none. */
const test = baseTest
  .extend('hotel', ({ admin }) => createHotelWithRooms(admin, [{}, {}]))
  .extend('officer', async ({ admin }) =>
    signInAsSupervisor(admin, { teamId: (await createTestTeam(admin)).id }),
  );

const listNotifications = (server) => server.runtime.db.select().from(notifications);

test('a single check-in sends nothing', async ({ server, admin, officer, hotel }) => {
  const [pilgrim] = await createReceivedGroup(admin, 1);
  const response = await officer.post('/stays', {
    pilgrimId: pilgrim.id,
    roomId: hotel.rooms[0].id,
  });
  expect(response.status).toBe(201);
  expect(await listNotifications(server)).toEqual([]);
});

test("a move notifies the actor's team", async ({ server, admin, officer, hotel }) => {
  const stay = await createTestStay(admin, hotel.rooms[0].id);
  await officer.post(`/stays/${stay.id}/move`, { roomId: hotel.rooms[1].id });
  expect(await listNotifications(server)).toMatchObject([
    {
      messageKey: 'pilgrimMoved',
      messageParams: { roomNumber: '102' },
      audienceTeamId: officer.staff.teamId,
      targetId: stay.pilgrimId,
    },
  ]);
});

test("a group check-in notifies the actor's team once", async ({
  server,
  admin,
  officer,
  hotel,
}) => {
  await houseGroup(officer, hotel, await createReceivedGroup(admin, 3));
  expect(await listNotifications(server)).toMatchObject([
    {
      messageKey: 'groupHoused',
      messageParams: { pilgrimCount: 3 },
      audienceTeamId: officer.staff.teamId,
    },
  ]);
});

test("a hotel's last bed notifies everyone", async ({ server, admin, hotel }) => {
  await houseGroup(admin, hotel, await createReceivedGroup(admin, 4));
  expect(await listNotifications(server)).toMatchObject([
    { messageKey: 'hotelFull', audienceTeamId: null, audienceStaffId: null },
  ]);
});

test('a swap in a full hotel reports two moves and no second full hotel', async ({
  server,
  admin,
  officer,
  hotel,
}) => {
  const stays = await houseGroup(admin, hotel, await createReceivedGroup(admin, 4));
  await officer.post('/stays/swap', { stayIds: listIds(stays).slice(1, 3) });
  const messageKeys = (await listNotifications(server)).map((row) => row.messageKey);
  expect(messageKeys.sort()).toEqual(['hotelFull', 'pilgrimMoved', 'pilgrimMoved']);
});

test('two last beds taken simultaneously notify once per hotel', async ({ server, admin }) => {
  const hotelNames = [...'ABCDEFGH'];
  for (const name of hotelNames) {
    const { rooms } = await createHotelWithRooms(admin, Array(2).fill({ capacity: 1 }), { name });
    const pilgrims = await createReceivedGroup(admin, 2);
    await createMany(2, (index) =>
      admin.post('/stays', { pilgrimId: pilgrims[index].id, roomId: rooms[index].id }),
    );
  }
  const notifiedNames = (await listNotifications(server)).map((row) => row.messageParams.hotelName);
  expect(notifiedNames.sort()).toEqual(hotelNames);
});
