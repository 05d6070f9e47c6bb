import { and, sql } from 'drizzle-orm';
import { getOnlyRow } from '../../db/records.ts';
import { notificationReads, notifications } from '../../db/schema/index.ts';
import type { ActorContext } from '../../http/defineRoute.ts';
import { filterVisibleTo, getNotification, isUnread, matchReadsOf } from './queries.ts';
import type { NoticeInput, Notification } from './schemas.ts';

export async function markRead(context: ActorContext, id: string): Promise<Notification> {
  const notification = await getNotification(context, id);
  await context.db
    .insert(notificationReads)
    .values({ notificationId: id, staffId: context.actor.id })
    .onConflictDoNothing();
  return { ...notification, isRead: true };
}

export async function markAllRead({ db, actor }: ActorContext): Promise<void> {
  const unreadRows = db
    .select({
      notificationId: notifications.id,
      staffId: sql<string>`${actor.id}::uuid`.as('staff_id'),
    })
    .from(notifications)
    .leftJoin(notificationReads, matchReadsOf(actor))
    .where(and(filterVisibleTo(actor), isUnread))
    // One insertion order, so that two concurrent requests cannot deadlock.
    .orderBy(notifications.id);
  await db.insert(notificationReads).select(unreadRows).onConflictDoNothing();
}

/** The sender gets the notice too, already read. */
export async function sendNotice(context: ActorContext, input: NoticeInput): Promise<Notification> {
  const { db, now, actor } = context;
  const notification = getOnlyRow(
    await db
      .insert(notifications)
      .values({ ...input, category: 'team', senderId: actor.id, createdAt: now })
      .returning(),
  );
  context.publishEvent({ type: 'notificationCreated', notification });
  return markRead(context, notification.id);
}
