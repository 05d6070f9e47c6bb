import {
  createMany,
  createReceivedPilgrim,
  createTestFlight,
  createTestPilgrim,
} from '../server/tests/support/factories';
import { expect, test } from './support/fixtures';

test('acceptance 1: a typed passport opens the pilgrim, and receiving raises the count', async ({
  phone,
  admin,
  supervisor,
}) => {
  await createTestPilgrim(admin, {
    fullName: 'Siti Rahmawati',
    passportNo: 'AB1234567',
    flightId: (await createTestFlight(admin)).id,
  });
  await phone.signIn(supervisor);
  await expect(phone.getLabelled('Received: 0')).toBeVisible();

  await phone.lookUp('ab1234567 ');
  await expect(phone.getByRole('heading', 'Siti Rahmawati')).toBeVisible();
  await phone.pressButton('Mark received');
  await expect(phone.getText('Received')).toBeVisible();

  await phone.goBack();
  await phone.openTab('Dashboard');
  await expect(phone.getLabelled('Received: 1')).toBeVisible();
  await expect.poll(async () => (await admin.get('/dashboard')).body.receivedCount).toBe(1);
});

test('acceptance 2: a scanned QR code opens the pilgrim', async ({ phone, admin, supervisor }) => {
  await createTestPilgrim(admin, { fullName: 'Ahmad Fauzi', cardCode: 'C-0001' });
  await phone.signIn(supervisor);
  await phone.openTab('Receive');
  await phone.showQrCode('C-0001');
  await expect(phone.getByRole('heading', 'Ahmad Fauzi')).toBeVisible();
});

test('acceptance 3: a received pilgrim shows "Already received" and keeps one timestamp', async ({
  phone,
  admin,
  supervisor,
}) => {
  const pilgrim = await createReceivedPilgrim(admin);
  await phone.signIn(supervisor);
  await phone.lookUp(pilgrim.passportNo);
  await expect(phone.getText(/^Already received at .*\d\d:\d\d by Huda Nasser$/)).toBeVisible();
  await expect(phone.getButton('Mark received')).toBeHidden();
  expect((await admin.get(`/pilgrims/${pilgrim.id}/events`)).body.items).toMatchObject([
    { at: pilgrim.receivedAt },
  ]);
});

test('a passport with two trips shows the pick list', async ({ phone, admin, supervisor }) => {
  await createMany(2, (index) =>
    createTestPilgrim(admin, { fullName: `Trip ${index}`, passportNo: 'AB1234567' }),
  );
  await phone.signIn(supervisor);
  await phone.lookUp('AB1234567');
  await phone.pressText('Trip 1');
  await expect(phone.getByRole('heading', 'Trip 1')).toBeVisible();
});

test("another day's pilgrim is found on the server", async ({ phone, admin, supervisor }) => {
  const pilgrim = await createTestPilgrim(admin, { arrivalDate: '2040-01-01' });
  await phone.signIn(supervisor);
  await phone.lookUp(pilgrim.passportNo);
  await expect(phone.getText('1 Jan 2040')).toBeVisible();
});
