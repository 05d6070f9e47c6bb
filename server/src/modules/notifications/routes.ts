import { defineRoute } from '../../http/defineRoute.ts';
import { createPageSchema, idParamsSchema, idSchema } from '../../http/fieldSchemas.ts';
import {
  countUnread,
  getNotification,
  getReadReceipts,
  listNotifications,
  UNREAD_COUNT_DAYS,
} from './queries.ts';
import {
  noticeInputSchema,
  notificationQuerySchema,
  notificationSchema,
  readReceiptsSchema,
  unreadCountSchema,
} from './schemas.ts';
import { markAllRead, markRead, sendNotice } from './service.ts';

export const notificationRoutes = [
  defineRoute({
    method: 'get',
    path: '/notifications',
    operationId: 'listNotifications',
    summary: "List the caller's notifications, newest first",
    role: 'supervisor',
    query: notificationQuerySchema,
    response: createPageSchema(notificationSchema, 'NotificationPage'),
    handler: (context, { query }) => listNotifications(context, query),
  }),
  defineRoute({
    method: 'get',
    path: '/notifications/unread-count',
    operationId: 'getUnreadCount',
    summary: `Count the caller's unread notifications of the last ${UNREAD_COUNT_DAYS} days`,
    role: 'supervisor',
    response: unreadCountSchema,
    handler: countUnread,
  }),
  defineRoute({
    method: 'get',
    path: '/notifications/{id}',
    operationId: 'getNotification',
    summary: "Get one of the caller's notifications",
    role: 'supervisor',
    params: idParamsSchema,
    response: notificationSchema,
    handler: (context, { params }) => getNotification(context, params.id),
  }),
  defineRoute({
    method: 'get',
    path: '/notifications/{id}/receipts',
    operationId: 'getReadReceipts',
    summary: 'Show the sender of a notice how many have read it, and who has not',
    role: 'supervisor',
    params: idParamsSchema,
    response: readReceiptsSchema,
    handler: (context, { params }) => getReadReceipts(context, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/notifications',
    operationId: 'sendNotice',
    summary: 'Send a notice to everyone or to a team',
    role: 'lead',
    body: noticeInputSchema,
    response: notificationSchema,
    status: 201,
    replay: {
      saveResult: (notice) => notice.id,
      loadResponse: (context, _input, savedId) => getNotification(context, idSchema.parse(savedId)),
    },
    handler: (context, { body }) => sendNotice(context, body),
  }),
  defineRoute({
    method: 'post',
    path: '/notifications/{id}/read',
    operationId: 'markNotificationRead',
    summary: 'Mark a notification as read by the caller',
    role: 'supervisor',
    params: idParamsSchema,
    response: notificationSchema,
    replay: { loadResponse: (context, { params }) => getNotification(context, params.id) },
    handler: (context, { params }) => markRead(context, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/notifications/read-all',
    operationId: 'markAllNotificationsRead',
    summary: "Mark all of the caller's notifications as read",
    role: 'supervisor',
    handler: markAllRead,
  }),
];
