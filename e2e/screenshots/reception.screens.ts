import { getOperationalDate } from '../../server/src/rules/operationalDay';
import { encodeBoardingPass } from '../../tests/support/boardingPasses';
import { test } from '../support/screenshotFixtures';

test.beforeEach(async ({ phone, signInWithDevData }) => {
  await signInWithDevData('supervisor');
  await phone.openTab(phone.t('reception.title'));
});

test('one at a time @main', async ({ phone, phone: { t }, captureScreen }) => {
  await captureScreen('reception-single');
  await phone.lookUp('ZZ9999999');
  await captureScreen('reception-not-found');
  await phone.lookUp('Z-9');
  await captureScreen('reception-invalid-format');
  await phone.showQrCode(encodeBoardingPass('FAUZI/AHMAD MR', getOperationalDate(new Date())));
  await phone.getText(t('reception.choosePilgrim')).waitFor();
  await captureScreen('reception-boarding-pass');
  await phone.pressButton(t('common.close'));
  await phone.pressButton(t('reception.findByName'));
  await captureScreen('reception-search-empty');
  await phone.fillField(t('pilgrims.search'), 'mohammed');
  await captureScreen('reception-search');
});

test('continuous @main', async ({ phone, phone: { t }, captureScreen }) => {
  async function enterCode(code: string) {
    await phone.fillField(t('reception.typeOrScan'), code);
    await phone.page.keyboard.press('Enter');
  }
  await phone.chooseOption(t('reception.mode.continuous'));
  await captureScreen('reception-continuous-flights');
  await phone.pressText('XY412');
  for (const code of ['C-2000', 'UNKNOWN', 'C-0001', 'C-2500']) await enterCode(code);
  await phone.getButton(t('reception.skip')).waitFor();
  await captureScreen('reception-continuous-other-flight');
  await phone.pressButton(t('reception.skip'));
  await enterCode('C-0002');
  await captureScreen('reception-continuous-received');
});

test('denied camera', async ({ phone, phone: { t }, captureScreen }) => {
  await phone.page.context().clearPermissions();
  await phone.launch('/receive');
  await phone.getText(t('reception.cameraDenied')).waitFor();
  await captureScreen('reception-camera-denied');
});
