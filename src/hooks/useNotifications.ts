import type {
  NoticeInput,
  Notification,
  NotificationCategory,
  ReadReceipts,
} from '../api/generated/api';
import { buildInbox, type InboxEntry } from '../domain/notifications';
import { useApiMutation, type Mutation } from './useApiMutation';
import { useApiQuery, usePagedQuery, type DataSource } from './useApiQuery';
import { usePendingOps } from './usePendingOps';

/** The server's notifications and, without a `category`, this phone's rejected ops. */
export function useInbox(category: NotificationCategory | undefined): DataSource<InboxEntry[]> {
  const { rejectedOps } = usePendingOps();
  const source = usePagedQuery(['notifications', category], (api, cursor) =>
    api.listNotifications({ category, cursor }),
  );
  const listedOps = category ? [] : rejectedOps;
  const hasEntries = source.data !== undefined || listedOps.length > 0;
  return { ...source, data: hasEntries ? buildInbox(source.data ?? [], listedOps) : undefined };
}

export function useUnreadCount(): number {
  return useApiQuery(['unreadCount'], (api) => api.getUnreadCount()).data?.unreadCount ?? 0;
}

export function useNotification(notificationId: string): DataSource<Notification> {
  return useApiQuery(['notification', notificationId], (api) =>
    api.getNotification(notificationId),
  );
}

export function useReadReceipts(noticeId: string): DataSource<ReadReceipts> {
  return useApiQuery(['readReceipts', noticeId], (api) => api.getReadReceipts(noticeId));
}

export function useSendNotice(): Mutation<NoticeInput, Notification> {
  return useApiMutation((api, input: NoticeInput, options) => api.sendNotice(input, options));
}

export function useMarkRead(): Mutation<string, Notification> {
  return useApiMutation((api, notificationId: string) => api.markNotificationRead(notificationId));
}

export function useMarkAllRead(): Mutation<void, void> {
  return useApiMutation((api) => api.markAllNotificationsRead());
}
