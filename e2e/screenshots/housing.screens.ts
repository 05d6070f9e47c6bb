import { test } from '../support/screenshotFixtures';

test('check-in @main', async ({ phone, phone: { t }, signInWithDevData, captureScreen }) => {
  await signInWithDevData('supervisor');
  await phone.lookUp('AB1234567');
  await captureScreen('housing-1-pilgrim-expected');
  await phone.pressButton(t('pilgrims.markReceived'));
  await captureScreen('housing-2-pilgrim-received', { showsToast: true });
  await phone.pressButton(t('pilgrims.house'));
  await captureScreen('housing-3-city');
  await phone.pressButton(t('housing.cityName.Makkah'));
  await captureScreen('housing-4-hotel');
  await phone.pressText('Dar Al Safwa');
  await phone.page.getByRole('radio').first().click();
  await captureScreen('housing-5-room');
  await phone.fillField(t('housing.roomNumber'), '11');
  await phone.pressText(t('housing.roomTitle', { number: '110' }));
  await captureScreen('housing-6-room-refused');
  await phone.fillField(t('housing.roomNumber'), '920');
  await phone.pressText(t('housing.roomTitle', { number: '920' }));
  await phone.pressButton(t('housing.confirmCheckIn'));
  await captureScreen('housing-7-pilgrim-housed');
  await phone.pressButton(t('housing.checkOut'));
  await captureScreen('housing-8-check-out');
  await phone.pressButton(t('housing.confirmCheckOut'));
  await phone.getText(t('pilgrims.event.checkedOut')).scrollIntoViewIfNeeded();
  await captureScreen('housing-9-pilgrim-history');
});

test('housing lists', async ({ phone, phone: { t }, signInWithDevData, captureScreen }) => {
  await signInWithDevData('supervisor');
  await phone.openTab(t('settings.more'));
  await phone.pressButton(t('housing.title'));
  await captureScreen('housing-needs-room');
  await phone.chooseOption(t('housing.segment.hotels'));
  await phone.pressText('Ajyad Towers');
  await captureScreen('housing-guests');
  await phone.setOffline(true);
  await phone.launch('/housing');
  await phone.getText(t('errors.connectionNeeded')).waitFor();
  await captureScreen('housing-offline');
});
