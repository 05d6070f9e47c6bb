import { z } from 'zod';
import { NOTIFICATION_TARGET_TYPES } from '../../server/src/rules/enums';
import type { Notification } from '../api/generated/api';
import { groupItems } from './collections';
import type { RejectedOp } from './pendingOps';

/** What it takes to open a notification. A system banner stores this and nothing else of it. */
export const notificationLinkSchema = z.object({
  id: z.string(),
  targetType: z.enum(NOTIFICATION_TARGET_TYPES).catch('none'),
  targetId: z.string().nullish(),
});
export type NotificationLink = z.output<typeof notificationLinkSchema>;

const PATHS_BY_TARGET_TYPE = {
  flight: '/flights',
  pilgrim: '/pilgrims',
  task: '/tasks',
  meeting: '/meetings',
};

/** Returns the route of the linked record, or of the notification itself if it has none. */
export function getNotificationPath({ id, targetType, targetId }: NotificationLink): string {
  return targetType === 'none' || !targetId
    ? `/notifications/${id}`
    : `${PATHS_BY_TARGET_TYPE[targetType]}/${targetId}`;
}

export type InboxEntry = { key: string; createdAt: string } & (
  { notification: Notification } | { rejectedOps: [RejectedOp, ...RejectedOp[]] }
);

/** Merges the server's notifications with one entry per kind of rejected op, newest first. */
export function buildInbox(
  notifications: readonly Notification[],
  rejectedOps: readonly RejectedOp[],
): InboxEntry[] {
  const opsByKind = groupItems([...rejectedOps].reverse(), (op) => op.kind);
  const entries: InboxEntry[] = [
    ...[...opsByKind].map(([kind, ops]) => ({
      key: kind,
      createdAt: ops[0].outcome.rejectedAt,
      rejectedOps: ops,
    })),
    ...notifications.map((notification) => ({
      key: notification.id,
      createdAt: notification.createdAt,
      notification,
    })),
  ];
  return entries.sort(
    (first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt),
  );
}
