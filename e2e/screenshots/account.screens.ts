import { signInAsNewStaff } from '../../server/tests/support/factories';
import { test } from '../support/screenshotFixtures';

test('sign-in @main', async ({ phone, phone: { t }, admin, captureScreen }) => {
  await phone.launch();
  await phone.getButton(t('auth.signIn')).waitFor();
  await captureScreen('account-sign-in');
  await phone.submitCredentials({ email: 'name@airline.example', password: 'incorrect' });
  await captureScreen('account-sign-in-failed');
  await phone.submitCredentials((await signInAsNewStaff(admin)).credentials);
  await phone.pressButton(t('auth.savePassword'));
  await captureScreen('account-set-password');
});

test('more and settings @main', async ({
  phone,
  phone: { t },
  signInWithDevData,
  captureScreen,
}) => {
  await signInWithDevData('admin');
  await phone.openTab(t('settings.more'));
  await captureScreen('account-more');
  await phone.pressButton(t('settings.title'));
  await captureScreen('account-settings');
  await phone.pressText(t('settings.language'));
  await captureScreen('account-language');
  await phone.pressButton(t('common.close'));
  await phone.pressButton(t('auth.changePassword'));
  await phone.fillField(t('auth.currentPassword'), 'unfinished');
  await phone.goBack();
  await captureScreen('account-discard-edits');
});

test('unavailable screens', async ({ phone, phone: { t }, supervisor, captureScreen }) => {
  await phone.signIn(supervisor);
  await phone.launch('/admin');
  await phone.getText(t('errors.notPermitted')).waitFor();
  await captureScreen('account-not-permitted');
  await phone.launch('/unknown-link');
  await phone.getText(t('errors.screenNotFound')).waitFor();
  await captureScreen('account-not-found');
});

test.describe(() => {
  test.use({ isBiometricsEnrolled: true });

  test('biometric unlock', async ({ phone, phone: { t }, supervisor, captureScreen }) => {
    await phone.signIn(supervisor);
    await captureScreen('account-biometric-offer');
    phone.page.once('dialog', (prompt) => prompt.accept());
    await phone.pressButton(t('auth.turnOn'));
    await phone.openTab(t('settings.more'));
    await phone.pressButton(t('settings.title'));
    await captureScreen('account-biometric-setting');
    await phone.launch();
    await phone.getText(t('auth.biometricFailed')).waitFor();
    await captureScreen('account-locked');
  });
});
