import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  clearLastNotificationResponse,
  dismissAllNotificationsAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  requestPermissionsAsync,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
  type NotificationResponse,
} from 'expo-notifications';
import { notificationLinkSchema, type NotificationLink } from '../domain/notifications';

const CHANNEL_ID = 'alerts';

export interface Banner {
  title: string;
  body?: string;
  link: NotificationLink;
}

/** The system's local notifications. */
export interface SystemBanners {
  /** Prompts for as long as the system allows it. Android lists `channelName` in its settings. */
  requestPermission: (channelName: string) => Promise<void>;
  /** Shows nothing without permission. A banner replaces one with the same `link.id`. */
  showBanner: (banner: Banner) => Promise<void>;
  dismissBanners: () => Promise<void>;
  /** Also reports the press that launched the app. Returns a function that removes `listener`. */
  onPress: (listener: (link: NotificationLink) => void) => () => void;
}

export const deviceSystemBanners: SystemBanners = {
  async requestPermission(channelName) {
    // Android shows no heads-up banner for a silent notification.
    setNotificationHandler({
      handleNotification: () =>
        Promise.resolve({
          shouldShowBanner: true,
          shouldShowList: true,
          shouldPlaySound: true,
          shouldSetBadge: false,
        }),
    });
    // Android 13 and later prompt only once a channel exists.
    await setNotificationChannelAsync(CHANNEL_ID, {
      name: channelName,
      importance: AndroidImportance.HIGH,
    });
    const { granted, canAskAgain } = await getPermissionsAsync();
    if (!granted && canAskAgain) await requestPermissionsAsync();
  },
  async showBanner({ title, body, link }) {
    if (!(await getPermissionsAsync()).granted) return;
    await scheduleNotificationAsync({
      identifier: link.id,
      content: { title, body, data: link, sound: true },
      trigger: { channelId: CHANNEL_ID },
    });
  },
  dismissBanners: dismissAllNotificationsAsync,
  onPress(listener) {
    function handleResponse(response: NotificationResponse | null): void {
      const { data: link } = notificationLinkSchema.safeParse(
        response?.notification.request.content.data,
      );
      if (!link) return;
      clearLastNotificationResponse();
      listener(link);
    }
    handleResponse(getLastNotificationResponse());
    const subscription = addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
