import {
  createMany,
  createTestFlight,
  createTestHotel,
  createTestPilgrim,
  createTestRoom,
  createTestStay,
} from '../server/tests/support/factories';
import { confirmDeletion, pickOption } from './support/adminSteps';
import { expect, test } from './support/fixtures';

test.beforeEach(({ phone, admin }) => phone.signIn(admin));

test('shrinking an occupied room is refused with the reason', async ({ phone, admin }) => {
  const room = await createTestRoom(admin, { number: '101' });
  await createMany(2, () => createTestStay(admin, room.id));
  await phone.launch(`/admin/rooms/${room.id}`);
  await phone.fillField('Beds per room', '1');
  await phone.pressButton('Save');
  await expect(phone.getText(/Room 101 has more guests than that/)).toBeVisible();
});

test('deleting an occupied room is refused with the reason', async ({ phone, admin }) => {
  const room = await createTestRoom(admin);
  await createTestStay(admin, room.id);
  await phone.launch(`/admin/rooms/${room.id}`);
  await confirmDeletion(phone);
  await expect(phone.getText(/current or past check-ins refer to it/)).toBeVisible();
});

test('deleting the last admin is refused with the reason', async ({ phone, admin }) => {
  await phone.launch(`/admin/staff/${admin.staff.id}`);
  await confirmDeletion(phone);
  await expect(phone.getText(/This is the last active admin/)).toBeVisible();
});

test('demoting the last admin is refused with the reason', async ({ phone, admin }) => {
  await phone.launch(`/admin/staff/${admin.staff.id}`);
  await pickOption(phone, 'Role', /^Team lead/);
  await phone.pressButton('Save');
  await expect(phone.getText(/This is the last active admin/)).toBeVisible();
});

test("a password reset ends the staff member's sign-in", async ({ phone, supervisor }) => {
  await phone.launch(`/admin/staff/${supervisor.staff.id}`);
  await phone.pressButton('Reset password');
  await phone.fillField('Temporary password', 'temporary-2027');
  await phone.pressButton('Reset password');
  await expect(phone.getText('Password reset')).toBeVisible();
  expect((await supervisor.get('/teams')).status).toBe(401);
});

test('the quick update sets a status and a delay', async ({ phone, admin }) => {
  await createTestFlight(admin, { flightCode: 'XY412' });
  await phone.launch('/admin/flights');
  await phone.pressText('XY412');
  await phone.chooseOption('In the air');
  await phone.pressButton('+30 min');
  await phone.pressButton('Save');
  await expect(phone.getText('30 min late')).toBeVisible();
  await expect(phone.getText('In the air')).toBeVisible();
});

test('an edited pilgrim shows in the list', async ({ phone, admin }) => {
  await createTestPilgrim(admin);
  await phone.launch('/admin/pilgrims');
  await phone.pressText('Ahmad Fauzi');
  await phone.fillField('Full name', 'Ahmad Fawzi');
  await phone.pressButton('Save');
  await expect(phone.getByRole('heading', 'Pilgrims')).toBeVisible();
  await expect(phone.getText('Ahmad Fawzi')).toBeVisible();
});

test('deleting a hotel with unsaved edits returns to the hotel list', async ({ phone, admin }) => {
  await createTestHotel(admin);
  await phone.launch('/admin/hotels');
  await phone.pressText('Dar Al Safwa');
  await phone.pressButton('Edit hotel');
  await phone.fillField('Name', 'Dar');
  await confirmDeletion(phone);
  await expect(phone.getText('No hotels yet')).toBeVisible();
});
