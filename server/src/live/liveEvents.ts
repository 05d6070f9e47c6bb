import type { notifications } from '../db/schema/index.ts';
import type { ChangeMessage } from '../rules/liveMessages.ts';

export type NotificationRow = typeof notifications.$inferSelect;

/** Something that connected phones must learn of once its transaction has committed. */
export type LiveEvent =
  | ChangeMessage
  | { type: 'sessionsRevoked'; sessionIds: string[] }
  | { type: 'notificationCreated'; notification: NotificationRow };
