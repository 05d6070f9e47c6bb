import { act, screen, within } from 'expo-router/testing-library';
import { REFRESH_INTERVAL_MS } from '../../src/services/offline/syncTriggers';
import { buildPage, buildPilgrim, buildStaff, TEST_FLIGHT } from '../support/builders';
import { buildErrorResponse } from '../support/mockHttpTransport';
import { pressButton, pressText, renderScreen } from '../support/renderScreen';
import { buildMeeting, buildNotification } from '../support/teamBuilders';

const ALERT_TITLE = 'XY207 is 40 minutes late';

function renderNotifications(notifications, { responses = {}, ...options } = {}) {
  return renderScreen('/notifications', {
    responses: { 'GET /notifications': buildPage(notifications), ...responses },
    ...options,
  });
}

/** Launches offline, after the server has rejected a receive of each named pilgrim. */
function renderRejectedReceives(fullNames) {
  const pilgrims = fullNames.map((fullName) => buildPilgrim({ fullName }));
  const rejection = buildErrorResponse(409, 'ALREADY_RECEIVED', {
    receivedAt: '2027-04-21T06:52:00Z',
    receivedByName: 'Huda Nasser',
  });
  return renderNotifications([], {
    isOffline: true,
    responses: Object.fromEntries(
      pilgrims.map(({ id }) => [`POST /pilgrims/${id}/receive`, rejection]),
    ),
    async beforeLaunch({ queue }) {
      for (const { id, fullName } of pilgrims) {
        await queue.enqueuePendingOp({
          kind: 'receivePilgrim',
          payload: {},
          recordId: id,
          recordLabel: fullName,
        });
      }
      await queue.flushPendingOps();
    },
  });
}

function pushNotification(device, notification) {
  return act(() => device.createPushService().emitMessages({ type: 'notification', notification }));
}

test('groups by Riyadh day and labels unread items', async () => {
  await renderNotifications([
    buildNotification({ createdAt: '2027-04-20T21:00:00Z' }),
    buildNotification({ createdAt: '2027-04-20T20:59:00Z', isRead: true }),
  ]);
  expect(await screen.findByRole('button', { name: /^Unread/ })).toHaveTextContent(/00:00/);
  expect(screen.getAllByRole('heading', { name: /Today|Yesterday/ })).toHaveLength(2);
});

test("an unknown message key falls back to the server's text", async () => {
  await renderNotifications([buildNotification({ messageKey: 'addedByNewerServer' })]);
  expect(await screen.findByText('English title from the server')).toBeOnTheScreen();
});

test.each(['flight', 'pilgrim', 'task', 'meeting'])(
  'says that a linked %s is gone',
  async (targetType) => {
    const notification = buildNotification({ targetType });
    await renderNotifications([notification], {
      responses: {
        [`GET /${targetType}s/${notification.targetId}`]: buildErrorResponse(404, 'NOT_FOUND'),
      },
    });
    await pressText(ALERT_TITLE);
    expect(await screen.findByText('No longer available')).toBeOnTheScreen();
  },
);

test('offline, a rejected op is listed with its reason', async () => {
  await renderRejectedReceives(['Nur Hayati']);
  expect(
    await screen.findByText('Mark Nur Hayati received Already received at 09:52 by Huda Nasser'),
  ).toBeOnTheScreen();
});

test('rejected ops of one kind collapse into one expandable item', async () => {
  await renderRejectedReceives(['Nur Hayati', 'Ahmad Fauzi', 'Siti Aminah']);
  expect(screen.queryByText(/Already received/)).toBeNull();
  await pressButton(/3 changes were not saved/);
  expect(screen.getAllByText(/Already received/)).toHaveLength(3);
});

test('the bell and the More tab show the unread count', async () => {
  await renderScreen('/', { responses: { 'GET /notifications/unread-count': { unreadCount: 2 } } });
  expect(await screen.findByRole('button', { name: 'Notifications · 2 unread' })).toBeOnTheScreen();
  expect(within(screen.getByRole('tab', { name: /More/ })).getByText('2')).toBeOnTheScreen();
});

test('a push refreshes the open list even if the system refuses its banner', async () => {
  const { device, server } = await renderNotifications([]);
  await screen.findByText('No notifications yet');
  const showBanner = jest
    .spyOn(device.systemBanners, 'showBanner')
    .mockRejectedValue(new Error('Denied'));
  const notification = buildNotification();
  server.responses['GET /notifications'] = buildPage([notification]);
  await pushNotification(device, notification);
  expect(showBanner).toHaveBeenCalledWith(expect.objectContaining({ title: ALERT_TITLE }));
  expect(await screen.findByText(ALERT_TITLE)).toBeOnTheScreen();
});

test('a sender gets no banner for their own notice', async () => {
  const staff = buildStaff({ role: 'lead' });
  const { device } = await renderNotifications([], { staff });
  const showBanner = jest.spyOn(device.systemBanners, 'showBanner');
  await pushNotification(device, buildNotification({ messageKey: null, senderId: staff.id }));
  expect(showBanner).not.toHaveBeenCalled();
});

test('pressing a banner opens its record', async () => {
  const meeting = buildMeeting();
  const { device } = await renderScreen('/', {
    responses: { [`GET /meetings/${meeting.id}`]: meeting },
  });
  await act(() =>
    device.systemBanners.pressBanner({ id: 'id', targetType: 'meeting', targetId: meeting.id }),
  );
  expect(await screen.findByText(meeting.title)).toBeOnTheScreen();
});

test('the list loads when the permission request and the registration fail', async () => {
  await renderNotifications([buildNotification()], {
    beforeLaunch({ device }) {
      jest.spyOn(device.systemBanners, 'requestPermission').mockRejectedValue(new Error('Denied'));
      jest.spyOn(device.createPushService(), 'register').mockRejectedValue(new Error('Denied'));
    },
  });
  expect(await screen.findByText(ALERT_TITLE)).toBeOnTheScreen();
});

test('the push token is sent to the server', async () => {
  const { server } = await renderNotifications([]);
  expect(server.requests).toContainEqual(
    expect.objectContaining({
      route: 'PUT /staff/me/push-token',
      body: { pushToken: 'fake-push-token' },
    }),
  );
});

test('sign-out unregisters the phone', async () => {
  const { device, services } = await renderNotifications([]);
  expect(device.createPushService().isRegistered()).toBe(true);
  await act(() => services.session.signOut());
  expect(device.createPushService().isRegistered()).toBe(false);
});

test('the list is not polled in the background, and catches up in the foreground', async () => {
  const { device, server } = await renderNotifications([]);
  await screen.findByText('No notifications yet');
  await act(() => device.appLifecycle.emit('background'));
  server.responses['GET /notifications'] = buildPage([buildNotification()]);
  await act(() => jest.advanceTimersByTimeAsync(2 * REFRESH_INTERVAL_MS));
  expect(screen.queryByText(ALERT_TITLE)).toBeNull();
  await act(() => device.appLifecycle.emit('active'));
  expect(await screen.findByText(ALERT_TITLE)).toBeOnTheScreen();
});

test('a flight alert updates the Dashboard without refreshing the whole cache', async () => {
  const { device, server } = await renderScreen('/', {
    responses: { [`GET /flights/${TEST_FLIGHT.id}`]: { ...TEST_FLIGHT, status: 'diverted' } },
  });
  await act(() => jest.advanceTimersByTimeAsync(1000));
  server.requests.length = 0;
  await pushNotification(
    device,
    buildNotification({ category: 'flight', targetType: 'flight', targetId: TEST_FLIGHT.id }),
  );
  expect(await screen.findByText('Diverted')).toBeOnTheScreen();
  expect(server.requests.map((request) => request.route)).not.toContain('GET /sync/delta');
});
