import {
  and,
  count,
  eq,
  getTableColumns,
  gte,
  inArray,
  isNull,
  ne,
  or,
  sql,
  type Placeholder,
  type SQL,
} from 'drizzle-orm';
import { filterEquals } from '../../db/conditions.ts';
import { definePreparedQuery } from '../../db/database.ts';
import { selectPage, type Page, type SortOrder } from '../../db/pagination.ts';
import { getOnlyRow, requireRecord } from '../../db/records.ts';
import {
  EVERYONE_AUDIENCE_ID,
  notificationAudienceId,
  notificationReads,
  notifications,
  staff,
  teams,
} from '../../db/schema/index.ts';
import { createIdSortKey } from '../../db/sortOrders.ts';
import { ApiError } from '../../http/apiError.ts';
import type { ActorContext } from '../../http/defineRoute.ts';
import { timestampSchema } from '../../http/fieldSchemas.ts';
import { DAY_MS } from '../../rules/operationalDay.ts';
import type { Notification, NotificationQuery, ReadReceipts } from './schemas.ts';

/** Bounds the count that every phone polls, so that its cost does not grow over the season. */
export const UNREAD_COUNT_DAYS = 7;

const isRead = sql<boolean>`${notificationReads.notificationId} is not null`;
export const isUnread = isNull(notificationReads.notificationId);

const newestFirstOrder: SortOrder<Notification> = {
  isDescending: true,
  keys: [
    {
      expression: notifications.createdAt,
      schema: timestampSchema,
      getValue: (notification) => notification.createdAt,
    },
    createIdSortKey(notifications),
  ],
};

/** An actor's ids, or a prepared query's placeholders for them. */
interface Reader {
  id: string | Placeholder;
  teamId: string | Placeholder | null;
}

/** A notice goes to its audience and its sender; anything else to its audience without its sender. */
export function filterVisibleTo({ id, teamId }: Reader): SQL | undefined {
  const { messageKey, senderId } = notifications;
  const isNotice = isNull(messageKey);
  const audienceIds = [EVERYONE_AUDIENCE_ID, id, teamId].filter(
    (audienceId) => audienceId !== null,
  );
  const concernsActor = or(
    inArray(notificationAudienceId, audienceIds),
    and(isNotice, eq(senderId, id)),
  );
  return and(concernsActor, or(isNotice, sql`${senderId} is distinct from ${id}`));
}

export function matchReadsOf({ id }: Reader): SQL | undefined {
  return and(
    eq(notificationReads.notificationId, notifications.id),
    eq(notificationReads.staffId, id),
  );
}

function selectNotifications({ db, actor }: ActorContext) {
  return db
    .select({
      ...getTableColumns(notifications),
      audienceTeamName: teams.name,
      senderName: staff.name,
      isRead,
    })
    .from(notifications)
    .leftJoin(notificationReads, matchReadsOf(actor))
    .leftJoin(teams, eq(teams.id, notifications.audienceTeamId))
    .leftJoin(staff, eq(staff.id, notifications.senderId));
}

export function listNotifications(
  context: ActorContext,
  query: NotificationQuery,
): Promise<Page<Notification>> {
  const filter = and(
    filterVisibleTo(context.actor),
    filterEquals(notifications.category, query.category),
  );
  return selectPage(selectNotifications(context), filter, newestFirstOrder, query);
}

/** Throws 404 NOT_FOUND for a notification that is not the actor's. */
export async function getNotification(context: ActorContext, id: string): Promise<Notification> {
  const filter = and(eq(notifications.id, id), filterVisibleTo(context.actor));
  return requireRecord(await selectNotifications(context).where(filter), notifications, id);
}

const prepareUnreadCountQuery = definePreparedQuery((db) => {
  const reader = { id: sql.placeholder('id'), teamId: sql.placeholder('teamId') };
  const isRecent = gte(notifications.createdAt, sql.placeholder('windowStart'));
  return db
    .select({ unreadCount: count() })
    .from(notifications)
    .leftJoin(notificationReads, matchReadsOf(reader))
    .where(and(filterVisibleTo(reader), isRecent, isUnread))
    .prepare('count_unread_notifications');
});

export async function countUnread({
  db,
  now,
  actor,
}: ActorContext): Promise<{ unreadCount: number }> {
  const windowStart = new Date(now.getTime() - UNREAD_COUNT_DAYS * DAY_MS);
  return getOnlyRow(await prepareUnreadCountQuery(db).execute({ ...actor, windowStart }));
}

export async function getReadReceipts(context: ActorContext, id: string): Promise<ReadReceipts> {
  const { db, actor } = context;
  const notice = await getNotification(context, id);
  if (notice.senderId !== actor.id) {
    throw new ApiError('FORBIDDEN', `Only the sender sees read receipts: notificationId=${id}`);
  }
  const recipients = await db
    .select({ id: staff.id, name: staff.name, teamName: teams.name, hasRead: isRead })
    .from(staff)
    .leftJoin(teams, eq(teams.id, staff.teamId))
    .leftJoin(
      notificationReads,
      and(eq(notificationReads.staffId, staff.id), eq(notificationReads.notificationId, id)),
    )
    .where(
      and(
        eq(staff.active, true),
        ne(staff.id, actor.id),
        filterEquals(staff.teamId, notice.audienceTeamId ?? undefined),
      ),
    )
    .orderBy(staff.name, staff.id);
  const unreadStaff = recipients.flatMap(({ hasRead, ...member }) => (hasRead ? [] : [member]));
  return {
    recipientCount: recipients.length,
    readCount: recipients.length - unreadStaff.length,
    unreadStaff,
  };
}
