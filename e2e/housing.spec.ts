import {
  createMany,
  createReceivedPilgrim,
  createTestRoom,
  createTestStay,
} from '../server/tests/support/factories';
import { expect, test } from './support/fixtures';
import { chooseRoom } from './support/housingSteps';

const listStays = async (client, pilgrimId) =>
  (await client.get(`/stays?pilgrimId=${pilgrimId}`)).body.items;

test.beforeEach(({ phone, supervisor }) => phone.signIn(supervisor));

async function openReceivedPilgrim(phone, admin, fields = {}) {
  const pilgrim = await createReceivedPilgrim(admin, fields);
  await phone.lookUp(pilgrim.passportNo);
  return pilgrim;
}

test('acceptance 4: a full room is refused and no stay is created', async ({ phone, admin }) => {
  const room = await createTestRoom(admin, { capacity: 2 });
  await createMany(2, () => createTestStay(admin, room.id));
  const pilgrim = await openReceivedPilgrim(phone, admin);
  await chooseRoom(phone, room);
  await expect(phone.getText('This room is full')).toBeVisible();
  await expect(phone.getButton('Confirm check-in')).toBeDisabled();
  expect(await listStays(admin, pilgrim.id)).toEqual([]);
});

test('acceptance 5: a male room is refused for a female pilgrim', async ({ phone, admin }) => {
  const room = await createTestRoom(admin, { gender: 'm' });
  await openReceivedPilgrim(phone, admin, { gender: 'f' });
  await chooseRoom(phone, room);
  await expect(phone.getText('This room is for the other gender')).toBeVisible();
  await expect(phone.getButton('Confirm check-in')).toBeDisabled();
});

test('a room that fills after the list loaded says "Room just filled"', async ({
  phone,
  admin,
}) => {
  const room = await createTestRoom(admin, { capacity: 1 });
  await openReceivedPilgrim(phone, admin);
  await chooseRoom(phone, room);
  await createTestStay(admin, room.id);
  await phone.pressButton('Confirm check-in');
  await expect(phone.getText('Room just filled')).toBeVisible();
});

test('mixing genders without a shared family code asks for confirmation', async ({
  phone,
  admin,
}) => {
  const room = await createTestRoom(admin, { gender: 'family' });
  await createTestStay(admin, room.id, { groupName: 'Solo 1' });
  const pilgrim = await openReceivedPilgrim(phone, admin, { gender: 'f', groupName: 'Solo 1' });
  await chooseRoom(phone, room);
  await phone.pressButton('Confirm check-in');
  await phone.pressButton('They are one family');
  await expect.poll(() => listStays(admin, pilgrim.id)).toHaveLength(1);
});

test('housing starts at the hotel that was chosen last', async ({ phone, admin }) => {
  const room = await createTestRoom(admin);
  await openReceivedPilgrim(phone, admin);
  await chooseRoom(phone, room);
  await phone.goBack();
  await phone.pressButton('House pilgrim');
  await expect(phone.getText(`Room ${room.number}`)).toBeVisible();
});

test('confirming without a connection says "Connection needed"', async ({ phone, admin }) => {
  const room = await createTestRoom(admin);
  await openReceivedPilgrim(phone, admin);
  await chooseRoom(phone, room);
  await phone.setOffline(true);
  await phone.pressButton('Confirm check-in');
  await expect(phone.getText('Connection needed. Try again when you have a signal.')).toBeVisible();
});

test('a move puts the pilgrim in the new room', async ({ phone, admin }) => {
  const stay = await createTestStay(admin, (await createTestRoom(admin)).id);
  const targetRoom = await createTestRoom(admin, { hotelId: stay.hotelId });
  await phone.launch(`/pilgrims/${stay.pilgrimId}`);
  await chooseRoom(phone, targetRoom);
  await phone.pressButton('Confirm move');
  await expect(phone.getText('Moved to another room')).toBeVisible();
  expect(await listStays(admin, stay.pilgrimId)).toMatchObject([{ roomId: targetRoom.id }]);
});

test('after check-out, "Continue to next city" lets the pilgrim be housed again', async ({
  phone,
  admin,
}) => {
  const stay = await createTestStay(admin, (await createTestRoom(admin)).id);
  await phone.launch(`/pilgrims/${stay.pilgrimId}`);
  await phone.pressButton('Check out');
  await phone.pressButton('Confirm check-out');
  await phone.pressButton('Continue to next city');
  await expect(phone.getButton('House pilgrim')).toBeEnabled();
});
