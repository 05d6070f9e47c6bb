import { sql } from 'drizzle-orm';
import { index, jsonb, pgEnum, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { NOTIFICATION_CATEGORIES, NOTIFICATION_TARGET_TYPES } from '../../rules/enums.ts';
import { staff, teams } from './accounts.ts';
import { createIdColumn, createTimestampColumn } from './columns.ts';

export const notificationCategoryEnum = pgEnum('notification_category', NOTIFICATION_CATEGORIES);
export const notificationTargetTypeEnum = pgEnum(
  'notification_target_type',
  NOTIFICATION_TARGET_TYPES,
);

export const EVERYONE_AUDIENCE_ID = '00000000-0000-0000-0000-000000000000';
/** One indexed key for all three audiences. The planner misjudges how often both columns are null. */
export const notificationAudienceId = sql.raw(
  `coalesce(audience_staff_id, audience_team_id, '${EVERYONE_AUDIENCE_ID}')`,
);

export const notifications = pgTable(
  'notifications',
  {
    id: createIdColumn(),
    category: notificationCategoryEnum().notNull(),
    title: text().notNull(),
    body: text().notNull(),
    messageKey: text(),
    messageParams: jsonb().$type<Record<string, string | number>>(),
    targetType: notificationTargetTypeEnum().notNull().default('none'),
    targetId: uuid(),
    // With both audience columns null, the audience is everyone.
    audienceTeamId: uuid().references(() => teams.id),
    audienceStaffId: uuid().references(() => staff.id, { onDelete: 'cascade' }),
    /** The staff member whose action caused the notification; null for a scheduled job. */
    senderId: uuid().references(() => staff.id),
    createdAt: createTimestampColumn().notNull(),
  },
  (table) => [
    // No index on `createdAt` alone: the planner would scan everyone's notifications for one reader's.
    index('notifications_audience').on(notificationAudienceId, table.createdAt),
    index('notifications_notice_sender')
      .on(table.senderId, table.createdAt)
      .where(sql`message_key is null`),
  ],
);

export const notificationReads = pgTable(
  'notification_reads',
  {
    notificationId: uuid()
      .notNull()
      .references(() => notifications.id, { onDelete: 'cascade' }),
    staffId: uuid()
      .notNull()
      .references(() => staff.id, { onDelete: 'cascade' }),
  },
  (table) => [primaryKey({ columns: [table.staffId, table.notificationId] })],
);
