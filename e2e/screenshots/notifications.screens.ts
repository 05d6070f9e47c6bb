import { createTestTask } from '../../server/tests/support/teamFactories';
import { test } from '../support/screenshotFixtures';

test('notifications @main', async ({ phone, phone: { t }, signInWithDevData, captureScreen }) => {
  await signInWithDevData('supervisor');
  await captureScreen('notifications-bell');
  await phone.openTab(t('settings.more'));
  await captureScreen('notifications-more');
  await phone.pressText(t('notifications.title'));
  await captureScreen('notifications');
  await phone.pressText('Use gate 4 for buses');
  await captureScreen('notifications-notice');
});

test('notices @main', async ({ phone, phone: { t }, signInWithDevData, captureScreen }) => {
  await signInWithDevData('lead');
  await phone.launch('/notifications');
  await phone.pressText('Use gate 4 for buses');
  await captureScreen('notifications-receipts');
  await phone.goBack();
  await phone.pressButton(t('notifications.sendNotice'));
  await captureScreen('notifications-send');
});

test('no notifications, then rejected changes', async ({
  phone,
  phone: { t },
  admin,
  captureScreen,
}) => {
  const task = await createTestTask(admin);
  await phone.signIn(admin);
  await phone.pressButton(t('notifications.title'));
  await captureScreen('notifications-empty');
  await phone.setOffline(true);
  await phone.launch(`/tasks/${task.id}`);
  await phone.pressButton(t('tasks.action.suspended'));
  await phone.pressButton(t('tasks.action.pending'));
  await phone.getButton(t('tasks.action.inProgress')).waitFor();
  await admin.patch(`/tasks/${task.id}`, { dueAt: task.createdAt });
  await phone.setOffline(false);
  await phone.launch('/notifications');
  await phone.pressText(t('offline.opKind.changeTaskStatus'));
  await captureScreen('notifications-rejected');
});
