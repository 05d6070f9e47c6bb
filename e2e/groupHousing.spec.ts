import {
  createMany,
  createReceivedPilgrim,
  createTestFlight,
  createTestStay,
} from '../server/tests/support/factories';
import {
  createHotelWithRooms,
  createReceivedGroup,
  houseGroup,
  listHotelStays,
} from '../server/tests/support/housingFactories';
import { expect, test } from './support/fixtures';
import { chooseHotel, openHousing, shareRoomingList } from './support/housingSteps';

test.beforeEach(({ phone, supervisor }) => phone.signIn(supervisor));

async function openGroup(phone) {
  await openHousing(phone);
  await phone.pressText('Solo 24');
}

async function openGroupPlan(phone, hotel) {
  await openGroup(phone);
  await phone.pressButton('House group');
  await chooseHotel(phone, hotel);
}

async function getRoomNumbersByName(client, hotel) {
  const stays = await listHotelStays(client, hotel);
  return Object.fromEntries(stays.map((stay) => [stay.fullName, stay.roomNumber]));
}

/** Returns a function that reads the number of taps since this call. */
async function startTapCounter({ page }) {
  await page.evaluate(() => {
    window.tapCount = 0;
    window.addEventListener('pointerdown', () => window.tapCount++, { capture: true });
  });
  return () => page.evaluate(() => window.tapCount);
}

test('houses a group of 45 in at most 8 taps, then moves it from Madinah to Makkah', async ({
  phone,
  admin,
}) => {
  const { id: flightId } = await createTestFlight(admin);
  await createMany(45, (index) =>
    createReceivedPilgrim(admin, {
      flightId,
      groupName: 'Solo 24',
      gender: index % 2 === 0 ? 'm' : 'f',
      familyCode: index < 10 ? `F${Math.floor(index / 2)}` : null,
    }),
  );
  const rooms = ['family', 'm', 'f'].flatMap((gender) => Array(5).fill({ gender, capacity: 4 }));
  const madinahHotel = await createHotelWithRooms(admin, rooms, {
    city: 'Madinah',
    name: 'Quba Palms',
  });
  const makkahHotel = await createHotelWithRooms(admin, rooms);

  const getTapCount = await startTapCounter(phone);
  await openGroupPlan(phone, madinahHotel);
  await phone.pressButton('Check in 45 pilgrims');
  await expect(phone.getText('45 pilgrims housed at Quba Palms')).toBeVisible();
  expect(await getTapCount()).toBe(7);
  expect(await listHotelStays(admin, madinahHotel)).toHaveLength(45);

  await phone.pressButton('Move group');
  await chooseHotel(phone, makkahHotel);
  await phone.pressButton('Move 45 pilgrims');
  await expect(phone.getText('Dar Al Safwa · Makkah')).toBeVisible();
  expect(await listHotelStays(admin, makkahHotel)).toHaveLength(45);
  expect(await listHotelStays(admin, madinahHotel)).toEqual([]);
});

test('a room that filled after the plan is named, and a new plan avoids it', async ({
  phone,
  admin,
}) => {
  const hotel = await createHotelWithRooms(admin, [{ capacity: 1 }, { capacity: 1 }]);
  await createReceivedGroup(admin, 1);
  await openGroupPlan(phone, hotel);
  await expect(phone.getText('Room 101')).toBeVisible();
  await createTestStay(admin, hotel.rooms[0].id);
  await phone.pressButton('Check in 1 pilgrim');
  await expect(phone.getText('Room 101 just filled')).toBeVisible();
  await phone.pressButton('Make a new plan');
  await phone.pressButton('Check in 1 pilgrim');
  await expect.poll(() => getRoomNumbersByName(admin, hotel)).toMatchObject({ 'Pilgrim 1': '102' });
});

test('a pilgrim reassigned before confirming gets the chosen room', async ({ phone, admin }) => {
  const hotel = await createHotelWithRooms(admin, [{}, {}]);
  await createReceivedGroup(admin, 2);
  await openGroupPlan(phone, hotel);
  await phone.pressText('Room 101');
  await phone.pressButton(/^Pilgrim 2/);
  await phone.chooseOption(/^Room 102/);
  await phone.pressButton('Check in 2 pilgrims');
  await expect(phone.getButton('Move group')).toBeVisible();
  expect(await getRoomNumbersByName(admin, hotel)).toEqual({
    'Pilgrim 1': '101',
    'Pilgrim 2': '102',
  });
});

test('houses only the selected pilgrims', async ({ phone, admin }) => {
  const hotel = await createHotelWithRooms(admin, [{ capacity: 3 }]);
  await createReceivedGroup(admin, 3, { groupName: null });
  await openHousing(phone);
  await phone.chooseOption('Need a room');
  await phone.pressButton('Select');
  await phone.pressText('Pilgrim 1');
  await phone.pressText('Pilgrim 3');
  await phone.pressButton('House 2 pilgrims');
  await chooseHotel(phone, hotel);
  await phone.pressButton('Check in 2 pilgrims');
  await expect
    .poll(() => getRoomNumbersByName(admin, hotel))
    .toEqual({ 'Pilgrim 1': '101', 'Pilgrim 3': '101' });
  await expect(phone.getButton('Select')).toBeVisible();
});

test('the selection survives leaving a plan unsaved', async ({ phone, admin }) => {
  await createReceivedGroup(admin, 1, { groupName: null });
  await openHousing(phone);
  await phone.chooseOption('Need a room');
  await phone.pressButton('Select');
  await phone.pressText('Pilgrim 1');
  await phone.pressButton('House 1 pilgrim');
  await phone.goBack();
  await expect(phone.getButton('House 1 pilgrim')).toBeVisible();
});

test('a checked-out group continues to the next city', async ({ phone, admin }) => {
  await houseGroup(
    admin,
    await createHotelWithRooms(admin, [{}]),
    await createReceivedGroup(admin, 2),
  );
  await openGroup(phone);
  await phone.pressButton('Check out');
  await phone.pressButton('Confirm check-out');
  await phone.pressButton('Continue to next city');
  await phone.pressButton('Yes, continue');
  await expect(phone.getButton('House group')).toBeVisible();
  expect((await admin.get('/pilgrims?status=received')).body.items).toHaveLength(2);
});

test('swaps two pilgrims between full rooms', async ({ phone, admin }) => {
  const hotel = await createHotelWithRooms(admin, [{ capacity: 1 }, { capacity: 1 }]);
  await houseGroup(admin, hotel, await createReceivedGroup(admin, 2));
  await phone.launch(`/housing/hotels/${hotel.id}`);
  await phone.pressText('101');
  await phone.pressText('Pilgrim 1');
  await phone.pressButton('Swap rooms');
  await phone.pressText('Pilgrim 2');
  await phone.pressButton('Confirm swap');
  await expect(phone.getText('Rooms swapped')).toBeVisible();
  expect(await getRoomNumbersByName(admin, hotel)).toEqual({
    'Pilgrim 1': '102',
    'Pilgrim 2': '101',
  });
});

test("a group's printed rooming list shows only its members, with markup as text", async ({
  page,
  phone,
  admin,
}) => {
  const fullName = '<b>محمد</b> &amp; <img src=x>';
  const hotel = await createHotelWithRooms(admin, [{}]);
  await houseGroup(
    admin,
    hotel,
    await createReceivedGroup(admin, 1, { fullName, passportNo: 'AB1234567' }),
  );
  await createTestStay(admin, hotel.rooms[0].id);
  await openGroup(phone);
  const html = await shareRoomingList(phone, 'pdf');
  await page.setContent(html);
  await expect(page.locator('td')).toHaveText([
    '101',
    fullName,
    'Male',
    'Indonesia',
    'AB1234567',
    'Solo 24',
    'Dar Al Safwa',
  ]);
});
