import { test } from '../support/screenshotFixtures';

test('my tasks @main', async ({ phone, phone: { t }, signInWithDevData, captureScreen }) => {
  await signInWithDevData('supervisor');
  await phone.openTab(t('tasks.title'));
  await captureScreen('tasks');
  await phone.pressButton(t('tasks.field.status'));
  await captureScreen('tasks-filter');
  await phone.pressButton(t('common.close'));
  await phone.pressText('Confirm buses for XY207');
  await captureScreen('tasks-detail');
  await phone.pressButton(t('tasks.comment'));
  await captureScreen('tasks-comment');
  await phone.setOffline(true);
  await phone.launch('/tasks');
  await phone.pressText('Confirm buses for XY207');
  await phone.pressButton(t('tasks.action.resume'));
  await captureScreen('tasks-detail-offline');
  await phone.goBack();
  await captureScreen('tasks-offline');
});

test('task dashboard and form @main', async ({
  phone,
  phone: { t },
  signInWithDevData,
  captureScreen,
}) => {
  await signInWithDevData('lead');
  await phone.openTab(t('tasks.title'));
  await phone.pressButton(t('tasks.dashboard'));
  await captureScreen('tasks-dashboard');
  await phone.getText(t('tasks.byKind')).evaluate((element) => element.scrollIntoView());
  await captureScreen('tasks-dashboard-people');
  await phone.goBack();
  await phone.pressText('Confirm buses for XY207');
  await phone.pressButton(t('common.delete'));
  await captureScreen('tasks-delete');
  await phone.pressButton(t('common.cancel'));
  await phone.pressButton(t('common.edit'));
  await captureScreen('tasks-form');
});

test('no tasks', async ({ phone, phone: { t }, admin, captureScreen }) => {
  await phone.signIn(admin);
  await phone.openTab(t('tasks.title'));
  await captureScreen('tasks-empty');
  await phone.pressButton(t('tasks.dashboard'));
  await phone.pressButton(t('tasks.filters'));
  await captureScreen('tasks-dashboard-empty');
  await phone.goBack();
  await phone.pressButton(t('tasks.create'));
  await phone.pressButton(t('common.save'));
  await captureScreen('tasks-form-errors');
});
