import { eq } from 'drizzle-orm';
import type { Database } from '../db/database.ts';
import { staff } from '../db/schema/index.ts';
import type { LiveMessage } from '../rules/liveMessages.ts';
import type { LiveEvent, NotificationRow } from './liveEvents.ts';
import { getSessionRoom, getStaffRoom, type SocketServer } from './socketSessions.ts';

/** Emits once, to the staff whom `filterVisibleTo` lets list the notification. */
async function deliverNotification(
  db: Database,
  io: SocketServer,
  { audienceStaffId, audienceTeamId, createdAt, ...notification }: NotificationRow,
): Promise<void> {
  const message: LiveMessage = { type: 'notification', notification };
  const senderRooms = notification.senderId ? [getStaffRoom(notification.senderId)] : [];
  const isNotice = notification.messageKey === null;
  const recipients = io.except(isNotice ? [] : senderRooms);

  if (audienceStaffId) {
    recipients.to(getStaffRoom(audienceStaffId)).emit('message', message);
  } else if (audienceTeamId) {
    // Read at delivery: a room joined at connection would outlast a move to another team.
    const members = await db
      .select({ id: staff.id })
      .from(staff)
      .where(eq(staff.teamId, audienceTeamId));
    const rooms = [...members.map((member) => getStaffRoom(member.id)), ...senderRooms];
    // socket.io treats an empty list of rooms as everyone.
    if (rooms.length > 0) recipients.to(rooms).emit('message', message);
  } else {
    recipients.emit('message', message);
  }
}

/** Reaches the sockets of every instance. */
export async function deliverEvent(
  db: Database,
  io: SocketServer,
  event: LiveEvent,
): Promise<void> {
  switch (event.type) {
    case 'notificationCreated':
      return deliverNotification(db, io, event.notification);
    case 'sessionsRevoked':
      return io.in(event.sessionIds.map(getSessionRoom)).disconnectSockets(true);
    default:
      io.emit('message', event);
  }
}
