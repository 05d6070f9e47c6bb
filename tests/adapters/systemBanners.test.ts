import * as Notifications from 'expo-notifications';
import { deviceSystemBanners } from '../../src/adapters/systemBanners';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const mocks = jest.mocked(Notifications);
const link = { id: 'notification-id', targetType: 'task', targetId: 'task-id' } as const;

beforeEach(() => jest.resetAllMocks());

test('creates the Android channel before it asks for permission', async () => {
  mocks.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
  await deviceSystemBanners.requestPermission('Alerts');
  expect(mocks.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
    mocks.requestPermissionsAsync.mock.invocationCallOrder[0],
  );
});

test('after a final denial it neither asks nor shows a banner', async () => {
  mocks.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });
  await deviceSystemBanners.requestPermission('Alerts');
  await deviceSystemBanners.showBanner({ title: 'A task is delayed', link });
  expect(mocks.requestPermissionsAsync).not.toHaveBeenCalled();
  expect(mocks.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test("identifies a banner by its notification's id", async () => {
  mocks.getPermissionsAsync.mockResolvedValue({ granted: true });
  await deviceSystemBanners.showBanner({ title: 'A task is delayed', link });
  expect(mocks.scheduleNotificationAsync).toHaveBeenCalledWith(
    expect.objectContaining({ identifier: link.id }),
  );
});

test('reports the press that launched the app', () => {
  mocks.getLastNotificationResponse.mockReturnValue({
    notification: { request: { content: { data: link } } },
  });
  const listener = jest.fn();
  deviceSystemBanners.onPress(listener);
  expect(listener).toHaveBeenCalledWith(link);
});
