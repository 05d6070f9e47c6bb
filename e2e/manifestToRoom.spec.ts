import { createTestFlight, createTestRoom } from '../server/tests/support/factories';
import { chooseImportFile, pickOption } from './support/adminSteps';
import { expect, test } from './support/fixtures';
import { chooseRoom } from './support/housingSteps';

test('an imported pilgrim is scanned, received and housed, and the Dashboard counts it', async ({
  phone,
  admin,
}) => {
  await createTestFlight(admin, { flightCode: 'XY414' });
  const room = await createTestRoom(admin);
  await phone.signIn(admin);

  await phone.openTab('More');
  await phone.pressButton('Admin');
  await phone.pressText('Pilgrims');
  await phone.pressButton('Import pilgrims');
  await chooseImportFile(phone, 'template-450.csv');
  await pickOption(phone, 'Flight', /XY414/);
  await phone.pressButton('Save 450 pilgrims');
  await expect(phone.getByRole('heading', 'Pilgrims')).toBeVisible();

  await phone.launch('/receive');
  await phone.showQrCode('C-5001');
  await phone.pressButton('Mark received');
  await phone.showQrCode(null);
  await chooseRoom(phone, room);
  await phone.pressButton('Confirm check-in');
  await expect(phone.getText('Checked in')).toBeVisible();

  await phone.goBack();
  await phone.openTab('Dashboard');
  for (const count of ['Expected: 450', 'Received: 1', 'Housed: 1'])
    await expect(phone.getLabelled(count)).toBeVisible();
});
