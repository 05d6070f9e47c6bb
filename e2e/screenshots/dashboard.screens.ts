import { test } from '../support/screenshotFixtures';

test('dashboard and flight @main', async ({
  phone,
  phone: { t },
  signInWithDevData,
  captureScreen,
}) => {
  await signInWithDevData('supervisor');
  await captureScreen('dashboard');
  await phone.pressButton(t('dashboard.chooseDate'));
  await captureScreen('dashboard-calendar');
  await phone.pressButton(t('common.close'));
  await phone.getText('XY207').scrollIntoViewIfNeeded();
  await captureScreen('dashboard-flights');
  await phone.pressText('XY412');
  await captureScreen('dashboard-flight');
  await phone.fillField(t('pilgrims.search'), 'zzzz');
  await captureScreen('dashboard-flight-no-match');
});

test('empty dashboard', async ({ phone, admin, captureScreen }) => {
  await phone.signIn(admin);
  await captureScreen('dashboard-empty');
});

test('slow server', async ({ phone, phone: { t }, server, signInWithDevData, captureScreen }) => {
  await phone.page.clock.install();
  await signInWithDevData('supervisor');
  await phone.page.route(`${server.url}/**`, () => undefined);
  await phone.launch('/housing');
  await phone.getLabelled(t('common.loading')).waitFor();
  await captureScreen('dashboard-loading-list', { isLoading: true });
  await phone.page.clock.fastForward(15_000);
  await phone.goBack();
  await captureScreen('dashboard-timed-out');
});

test('open issues', async ({ phone, phone: { t }, signInWithDevData, captureScreen }) => {
  await signInWithDevData('lead');
  await phone.pressText(t('issues.openIssues'));
  await captureScreen('dashboard-issues');
});
