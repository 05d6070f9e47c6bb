import { signInAsNewStaff } from '../server/tests/support/factories';
import { expect, test } from './support/fixtures';

test('acceptance 12: switching to Arabic translates and mirrors the layout', async ({
  phone,
  supervisor,
}) => {
  await phone.signIn(supervisor);
  await phone.openTab('More');
  await phone.pressButton('Settings');
  await phone.pressText('Language');
  await phone.chooseOption('العربية');
  const titleBox = await phone.getByRole('heading', 'الإعدادات').boundingBox();
  const backButtonBox = await phone.getButton('رجوع').boundingBox();
  expect(backButtonBox.x).toBeGreaterThan(titleBox.x);
});

test('a 401 returns to Sign-in', async ({ phone, admin, supervisor }) => {
  await phone.signIn(supervisor);
  await admin.patch(`/staff/${supervisor.staff.id}`, { active: false });
  await phone.launch();
  await expect(phone.getButton('Sign in')).toBeVisible();
});

test('a temporary password must be changed before the Dashboard opens', async ({
  phone,
  admin,
}) => {
  const { credentials } = await signInAsNewStaff(admin);
  await phone.launch();
  await phone.submitCredentials(credentials);
  await phone.fillField('Temporary password', credentials.password);
  await phone.fillField('New password', 'my-own-password');
  await phone.pressButton('Save password');
  await expect(phone.getText('Ready offline')).toBeVisible();
});

test('a deep link opens Sign-in when nobody is signed in', async ({ phone }) => {
  await phone.launch('/housing');
  await expect(phone.getButton('Sign in')).toBeVisible();
});

test.describe('with biometric unlock on', () => {
  test.use({ isBiometricsEnrolled: true });

  test.beforeEach(async ({ phone, supervisor }) => {
    await phone.signIn(supervisor);
    phone.page.once('dialog', (prompt) => prompt.accept());
    await phone.pressButton('Turn on');
    await expect(phone.getButton('Turn on')).toBeHidden();
  });

  test('acceptance 11: three failed prompts lead to the password screen', async ({ phone }) => {
    let promptCount = 0;
    phone.page.on('dialog', (prompt) => {
      promptCount++;
      return prompt.dismiss();
    });
    await phone.launch();
    await phone.pressButton('Unlock');
    await phone.pressButton('Unlock');
    await expect(phone.getLabelled('Password')).toBeVisible();
    expect(promptCount).toBe(3);
  });

  test('a deep link opens only after the unlock', async ({ phone }) => {
    await phone.launch('/settings');
    await expect(phone.getText('Not unlocked. Try again.')).toBeVisible();
    await expect(phone.page.getByText('Settings')).toHaveCount(0);
    phone.page.once('dialog', (prompt) => prompt.accept());
    await phone.pressButton('Unlock');
    await expect(phone.getByRole('heading', 'Settings')).toBeVisible();
  });
});
