import type { NotificationCategory, NotificationTargetType } from './enums.ts';

export const LIVE_SOCKET_PATH = '/live';

export interface PushedNotification {
  id: string;
  category: NotificationCategory;
  title: string;
  body: string;
  /** Null for a notice, whose text a person wrote. */
  messageKey: string | null;
  messageParams: Record<string, string | number> | null;
  targetType: NotificationTargetType;
  targetId: string | null;
  senderId: string | null;
}

/** These hold no records: a phone that shows the subject requests it again. */
export type ChangeMessage =
  { type: 'tasksChanged'; assigneeIds: string[] } | { type: 'meetingsChanged' };

export type LiveMessage =
  ChangeMessage | { type: 'notification'; notification: PushedNotification };

/** The socket.io events from the server to a phone. A phone sends none. */
export interface LiveSocketEvents {
  message: (message: LiveMessage) => void;
}
