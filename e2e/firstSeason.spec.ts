import { execFileSync, fork } from 'node:child_process';
import { once } from 'node:events';
import { generateCredentials } from '../server/tests/support/factories';
import { chooseImportFile, fillRoomRange, openPicker, pickOption } from './support/adminSteps';
import { test as baseTest, expect } from './support/fixtures';
import { chooseRoom } from './support/housingSteps';

const test = baseTest.extend({
  server: [
    async ({}, provide) => {
      const childProcess = fork('server/tests/support/emptyServerChild.ts', { execArgv: [] });
      await provide((await once(childProcess, 'message'))[0]);
      childProcess.disconnect();
      await once(childProcess, 'exit');
    },
    { scope: 'worker' },
  ],
});

test('the screens lead from create-admin on an empty database to a housed pilgrim', async ({
  server,
  phone,
  addPhone,
}) => {
  const adminCredentials = generateCredentials();
  const supervisorCredentials = generateCredentials();
  execFileSync(
    'npm',
    ['run', 'create-admin', '--', '--email', adminCredentials.email, '--name', 'Huda Nasser'],
    {
      cwd: 'server',
      env: {
        ...process.env,
        DATABASE_URL: server.databaseUrl,
        ADMIN_PASSWORD: adminCredentials.password,
      },
    },
  );
  await phone.signIn({ credentials: adminCredentials });
  await phone.pressButton('Open Admin');

  await phone.pressText('1. Add the flights');
  await phone.pressButton('Add a flight');
  await phone.fillField('Flight number', 'xy 0412');
  await phone.fillField('From airport', 'cgk');
  await phone.fillField('To airport', 'jed');
  await openPicker(phone, 'Scheduled arrival');
  await phone.pressButton('Done');
  await phone.pressButton('Save');
  await expect(phone.getText('XY412')).toBeVisible();
  await phone.goBack();

  await phone.pressText('2. Import their pilgrims');
  await phone.pressButton('Import pilgrims');
  await chooseImportFile(phone, 'siskopatuh.csv');
  await pickOption(phone, 'Flight', /XY412/);
  await phone.pressButton('Save 20 pilgrims');
  await expect(phone.getByRole('heading', 'Pilgrims')).toBeVisible();
  await phone.goBack();

  await phone.pressText('3. Add hotels and rooms');
  await phone.pressButton('Add a hotel');
  await phone.fillField('Name', 'Dar Al Safwa');
  await pickOption(phone, 'City', 'Makkah');
  await phone.pressButton('Save');
  await phone.pressButton('Add rooms by floor');
  await fillRoomRange(phone);
  await phone.pressButton('Add 400 rooms');
  await expect(phone.getText('Dar Al Safwa · 400 rooms')).toBeVisible();
  await phone.goBack();
  await phone.goBack();

  await phone.pressText('4. Add your staff');
  await phone.pressButton('Add a staff member');
  await phone.fillField('Name', 'Omar Saleh');
  await phone.fillField('Email', supervisorCredentials.email);
  await phone.fillField('Temporary password', supervisorCredentials.password);
  await phone.pressButton('Save');
  await expect(phone.getText('Omar Saleh')).toBeVisible();

  const fieldPhone = await addPhone();
  await fieldPhone.launch();
  await fieldPhone.submitCredentials(supervisorCredentials);
  await fieldPhone.fillField('Temporary password', supervisorCredentials.password);
  await fieldPhone.fillField('New password', generateCredentials().password);
  await fieldPhone.pressButton('Save password');
  await fieldPhone.lookUp('X7304267');
  await fieldPhone.pressButton('Mark received');
  await chooseRoom(fieldPhone, { number: '101' });
  await fieldPhone.pressButton('Confirm check-in');
  await expect(fieldPhone.getText('Checked in')).toBeVisible();
});
