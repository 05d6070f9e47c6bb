import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { getNotificationPath, type NotificationLink } from '../../../domain/notifications';
import { useAppServices } from '../../../hooks/useAppServices';
import { useMarkRead } from '../../../hooks/useNotifications';

/** Returns a function that opens a notification's record and marks the notification read. */
export function useOpenNotification(): (link: NotificationLink & { isRead?: boolean }) => void {
  const markRead = useMarkRead();
  return (link) => {
    // Offline the notification stays unread, which needs no message.
    if (!link.isRead) markRead(link.id).catch(() => undefined);
    router.navigate(getNotificationPath(link));
  };
}

export function useOpenPressedBanners(): void {
  const { systemBanners } = useAppServices().device;
  const handlePress = useEffectEvent(useOpenNotification());
  useEffect(() => systemBanners.onPress((link) => handlePress(link)), [systemBanners]);
}
