import { confirmDeletion, fillRoomRange } from '../support/adminSteps';
import { test } from '../support/screenshotFixtures';

test('empty admin @main', async ({ phone, phone: { t }, admin, captureScreen }) => {
  await phone.signIn(admin);
  await phone.launch('/admin');
  await captureScreen('admin-setup');
  for (const resource of ['flights', 'pilgrims', 'hotels', 'teams', 'guides']) {
    await phone.pressText(t(`admin.${resource}.hint`));
    await captureScreen(`admin-${resource}-empty`);
    await phone.pressButton(t(`admin.${resource}.add`));
    await phone.pressButton(t('common.save'));
    await captureScreen(`admin-${resource}-invalid`);
    await phone.goBack();
    await phone.goBack();
  }
  await phone.setOffline(true);
  await phone.pressText(t('admin.staff.hint'));
  await captureScreen('admin-offline');
});

test('admin lists and forms @main', async ({
  phone,
  phone: { t },
  signInWithDevData,
  captureScreen,
}) => {
  await signInWithDevData('admin');
  await phone.launch('/admin');
  await captureScreen('admin-home');
  for (const resource of ['flights', 'pilgrims', 'hotels', 'staff', 'teams', 'guides']) {
    await phone.pressText(t(`admin.${resource}.hint`));
    await captureScreen(`admin-${resource}-list`);
    await phone.goBack();
  }

  await phone.pressText(t('admin.flights.hint'));
  await phone.pressText('XY412');
  await captureScreen('admin-flights-update');
  await phone.pressButton(t('admin.flights.edit'));
  await captureScreen('admin-flights-form');
  await confirmDeletion(phone);
  await captureScreen('admin-flights-refused');

  await phone.launch('/admin/pilgrims');
  await phone.pressText(/XY\d/);
  await captureScreen('admin-pilgrims-form');

  await phone.launch('/admin/staff');
  await phone.pressText('Omar Saleh');
  await captureScreen('admin-staff-form');
  await phone.pressButton(t('admin.staff.resetPassword'));
  await captureScreen('admin-staff-reset');

  await phone.launch('/admin/hotels');
  await phone.pressText('Dar Al Safwa');
  await captureScreen('admin-rooms-list');
  await phone.pressText(t('housing.roomTitle', { number: '101' }));
  await captureScreen('admin-rooms-form');
  await phone.goBack();
  await phone.pressButton(t('admin.roomRange.title'));
  await fillRoomRange(phone);
  await phone.getText(t('admin.roomRange.existing')).scrollIntoViewIfNeeded();
  await captureScreen('admin-rooms-range');
});
