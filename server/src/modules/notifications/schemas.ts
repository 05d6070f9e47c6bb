import { z } from 'zod';
import { idSchema, nameSchema, pageQuerySchema, textSchema } from '../../http/fieldSchemas.ts';
import { NOTIFICATION_CATEGORIES, NOTIFICATION_TARGET_TYPES } from '../../rules/enums.ts';

const categorySchema = z.enum(NOTIFICATION_CATEGORIES).meta({ id: 'NotificationCategory' });

export const notificationSchema = z
  .object({
    id: idSchema,
    category: categorySchema,
    title: z.string(),
    body: z.string(),
    messageKey: z.string().nullable().describe('Identifies generated text; null for a notice'),
    messageParams: z.record(z.string(), z.union([z.string(), z.number()])).nullable(),
    targetType: z.enum(NOTIFICATION_TARGET_TYPES).meta({ id: 'NotificationTargetType' }),
    targetId: idSchema.nullable(),
    audienceTeamId: idSchema.nullable(),
    audienceTeamName: z.string().nullable(),
    audienceStaffId: idSchema.nullable(),
    senderId: idSchema.nullable(),
    senderName: z.string().nullable(),
    createdAt: z.date(),
    isRead: z.boolean(),
  })
  .meta({ id: 'Notification' });
export type Notification = z.output<typeof notificationSchema>;

export const notificationQuerySchema = pageQuerySchema.extend({
  category: categorySchema.optional(),
});
export type NotificationQuery = z.output<typeof notificationQuerySchema>;

export const noticeInputSchema = z
  .object({
    title: nameSchema,
    body: textSchema.min(1),
    audienceTeamId: idSchema.nullish().describe('Without a team, the audience is everyone'),
  })
  .meta({ id: 'NoticeInput' });
export type NoticeInput = z.output<typeof noticeInputSchema>;

export const unreadCountSchema = z.object({ unreadCount: z.int() }).meta({ id: 'UnreadCount' });

export const readReceiptsSchema = z
  .object({
    recipientCount: z.int().describe('Active staff in the audience, without the sender'),
    readCount: z.int(),
    unreadStaff: z.array(
      z.object({ id: idSchema, name: z.string(), teamName: z.string().nullable() }),
    ),
  })
  .meta({ id: 'ReadReceipts' });
export type ReadReceipts = z.output<typeof readReceiptsSchema>;
