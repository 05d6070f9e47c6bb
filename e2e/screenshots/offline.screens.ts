import { createTestPilgrim } from '../../server/tests/support/factories';
import { test } from '../support/screenshotFixtures';

test('waiting changes', async ({ phone, phone: { t }, admin, supervisor, captureScreen }) => {
  const pilgrim = await createTestPilgrim(admin, {
    fullName: 'Raden Ayu Nur Hayati Kusumaningrum binti Abdurrahman Wiranata',
    gender: 'f',
  });
  await phone.signIn(supervisor);
  await phone.setOffline(true);
  await phone.lookUp(pilgrim.passportNo);
  await phone.pressButton(t('pilgrims.markReceived'));
  await phone.pressButton(t('issues.report'));
  await phone.chooseOption(t('issues.category.baggage'));
  await phone.fillField(t('issues.note'), 'One blue suitcase did not arrive.');
  await captureScreen('offline-report-issue');
  await phone.pressButton(t('issues.send'));
  await captureScreen('offline-pilgrim');
  await phone.goBack();
  await captureScreen('offline-receive');
  await phone.launch('/settings');
  await phone.pressButton(t('settings.signOut'));
  await captureScreen('offline-sign-out');
  await phone.pressButton(t('common.cancel'));
  await phone.pressText(t('offline.offlineWaiting', { count: 2 }));
  await captureScreen('offline-waiting');
  await admin.post(`/pilgrims/${pilgrim.id}/receive`);
  await phone.setOffline(false);
  await phone.getButton(t('offline.dismiss')).waitFor();
  await captureScreen('offline-rejected');
  await phone.pressButton(t('offline.dismiss'));
  await captureScreen('offline-all-sent');
});
