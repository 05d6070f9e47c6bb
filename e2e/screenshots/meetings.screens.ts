import { test } from '../support/screenshotFixtures';

test('meetings @main', async ({ phone, phone: { t }, signInWithDevData, captureScreen }) => {
  await signInWithDevData('lead');
  await phone.openTab(t('meetings.title'));
  await phone.chooseOption(t('meetings.period.past'));
  await captureScreen('meetings-past');
  await phone.chooseOption(t('meetings.period.upcoming'));
  await captureScreen('meetings');
  await phone.pressText('Call with the bus company');
  await captureScreen('meetings-detail');
  await phone.pressButton(t('common.edit'));
  await captureScreen('meetings-form');
  await phone.pressButton(t('meetings.addPeople'));
  await captureScreen('meetings-participants');
});

test('no meetings', async ({ phone, phone: { t }, admin, captureScreen }) => {
  await phone.signIn(admin);
  await phone.openTab(t('meetings.title'));
  await captureScreen('meetings-empty');
  await phone.pressButton(t('meetings.create'));
  await phone.pressButton(t('common.save'));
  await captureScreen('meetings-form-errors');
});
