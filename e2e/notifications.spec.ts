import {
  createTestFlight,
  createTestTeam,
  signInAsSupervisor,
} from '../server/tests/support/factories';
import { createTestTask, delayFlight, sendTestNotice } from '../server/tests/support/teamFactories';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/phone';
import { openPicker } from './support/teamSteps';

const POLLING_INTERVAL_MS = 30_000;
/** The socket.io packet with which the server accepts a handshake. */
const CONNECT_PACKET_PREFIX = '40';

const getBanner = (phone: Phone) => phone.page.getByTestId('system-banner');

/** Without polling, only a message on the socket can update a screen. */
function disablePolling({ page }: Phone) {
  return page.addInitScript((pollingIntervalMs) => {
    const startInterval = window.setInterval;
    window.setInterval = (callback, intervalMs) =>
      intervalMs === pollingIntervalMs ? 0 : startInterval(callback, intervalMs);
  }, POLLING_INTERVAL_MS);
}

async function signInAndConnect(phone: Phone, account) {
  await disablePolling(phone);
  const connection = new Promise<void>((resolve) =>
    phone.page.on('websocket', (socket) =>
      socket.on('framereceived', ({ payload }) => {
        if (String(payload).startsWith(CONNECT_PACKET_PREFIX)) resolve();
      }),
    ),
  );
  await phone.signIn(account);
  await connection;
}

test('acceptance 10: a 40-minute delay gives a flight notification and a push', async ({
  phone,
  admin,
  supervisor,
}) => {
  const flight = await createTestFlight(admin, { flightCode: 'XY207' });
  await signInAndConnect(phone, supervisor);
  await phone.pressButton('Notifications');
  await expect(phone.getText('No notifications yet')).toBeVisible();
  await delayFlight(admin, flight, 40);
  await admin.post('/flights/sync');
  await expect(getBanner(phone)).toContainText('XY207 is 40 minutes late');
  await expect(phone.getText('1 unread')).toBeVisible();
  await phone.pressText('XY207 is 40 minutes late');
  await expect(phone.getByRole('heading', 'XY207')).toBeVisible();
});

test('one flight alert reads in Arabic on one phone and Indonesian on another', async ({
  addPhone,
  admin,
  lead,
  supervisor,
}) => {
  const flight = await createTestFlight(admin, { flightCode: 'XY207' });
  const readers = [
    {
      phone: await addPhone('ar'),
      account: lead,
      expectedTitle: /الرحلة \p{Cf}+XY207\p{Cf} متأخرة \p{Cf}+40\p{Cf} دقيقة/u,
    },
    { phone: await addPhone('id'), account: supervisor, expectedTitle: /XY207 terlambat 40 menit/ },
  ];
  for (const { phone, account } of readers) {
    await signInAndConnect(phone, account);
    await phone.pressButton(phone.t('notifications.title'));
  }
  await delayFlight(admin, flight, 40);
  for (const { phone, expectedTitle } of readers) {
    await expect(getBanner(phone)).toContainText(expectedTitle);
    await expect(phone.getText(expectedTitle)).toBeVisible();
  }
});

test('a team notice reaches a member, and its sender sees who has not read it', async ({
  phone,
  addPhone,
  admin,
  lead,
}) => {
  const team = await createTestTeam(admin, { name: 'Night shift' });
  await signInAsSupervisor(admin, { name: 'Yusuf Bakr', teamId: team.id });
  const memberPhone = await addPhone();
  await signInAndConnect(memberPhone, await signInAsSupervisor(admin, { teamId: team.id }));
  await phone.signIn(lead);
  await phone.pressButton('Notifications');
  await phone.pressButton('Send notice');
  await openPicker(phone, 'To');
  await phone.chooseOption(/Night shift/);
  await phone.fillField('Title', 'Use gate 4');
  await phone.fillField('Message', 'Gate 2 is closed');
  await phone.pressButton('Send');

  await memberPhone.pressButton('Notifications · 1 unread');
  await memberPhone.pressText('Use gate 4');
  await expect(memberPhone.getText('Khalid Mansour')).toBeVisible();
  await phone.pressText('Use gate 4');
  await expect(phone.getText('1 / 2')).toBeVisible();
  await expect(phone.getText('Yusuf Bakr')).toBeVisible();
});

test('mark all read clears the unread count', async ({ phone, lead, supervisor }) => {
  await sendTestNotice(lead);
  await sendTestNotice(lead);
  await phone.signIn(supervisor);
  await phone.pressButton('Notifications · 2 unread');
  await phone.pressButton('Mark all read');
  await expect(phone.getButton(/^Use gate 4/)).toHaveCount(2);
  await expect(phone.getText('2 unread')).toBeHidden();
});

test("a task's status change reaches a phone that shows its list, then the task", async ({
  phone,
  lead,
  supervisor,
}) => {
  const task = await createTestTask(lead, { assigneeId: supervisor.staff.id });
  await signInAndConnect(phone, lead);
  await phone.openTab('Tasks');
  await expect(phone.getText('Pending')).toBeVisible();
  await supervisor.post(`/tasks/${task.id}/status`, { status: 'inProgress' });
  await phone.pressText('In progress');
  await expect(phone.getButton('Suspend')).toBeVisible();
  await supervisor.post(`/tasks/${task.id}/status`, { status: 'suspended' });
  await expect(phone.getButton('Resume task')).toBeVisible();
});

test('the app works with the socket down, and catches up when it reconnects', async ({
  phone,
  lead,
  supervisor,
}) => {
  let isSocketDown = true;
  await phone.page.routeWebSocket(/\/live\//, (socket) =>
    isSocketDown ? socket.close() : socket.connectToServer(),
  );
  await disablePolling(phone);
  await phone.signIn(supervisor);
  await phone.pressButton('Notifications');
  await expect(phone.getText('No notifications yet')).toBeVisible();
  await sendTestNotice(lead);
  isSocketDown = false;
  await expect(phone.getText('Use gate 4')).toBeVisible();
});

test('deactivation signs a connected phone out without any action on it', async ({
  phone,
  admin,
  supervisor,
}) => {
  await signInAndConnect(phone, supervisor);
  await admin.patch(`/staff/${supervisor.staff.id}`, { active: false });
  await expect(phone.getButton('Sign in')).toBeVisible();
});
