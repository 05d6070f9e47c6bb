import { and, eq, getTableColumns, gte, inArray, lt, sql, type SQL } from 'drizzle-orm';
import { selectPage, type Page, type SortKey } from '../../db/pagination.ts';
import { requireRecord } from '../../db/records.ts';
import { meetingParticipants, meetings, staff } from '../../db/schema/index.ts';
import { createIdSortKey } from '../../db/sortOrders.ts';
import { ApiError } from '../../http/apiError.ts';
import type { ActorContext } from '../../http/defineRoute.ts';
import { timestampSchema } from '../../http/fieldSchemas.ts';
import { hasRole } from '../../rules/roles.ts';
import type { Meeting, MeetingDetail, MeetingQuery } from './schemas.ts';

const startSortKeys: SortKey<Meeting>[] = [
  { expression: meetings.startAt, schema: timestampSchema, getValue: (meeting) => meeting.startAt },
  createIdSortKey(meetings),
];

function selectMeetings({ db, now }: ActorContext) {
  return db
    .select({
      ...getTableColumns(meetings),
      needsUpdate: sql<boolean>`${meetings.status} = 'scheduled' and ${lt(meetings.endAt, now)}`,
      organizerName: staff.name,
      participantCount: db.$count(
        meetingParticipants,
        eq(meetingParticipants.meetingId, meetings.id),
      ),
    })
    .from(meetings)
    .innerJoin(staff, eq(staff.id, meetings.organizerId));
}

/** Leads see every meeting, and supervisors those that they take part in. */
function filterVisibleMeetings({ db, actor }: ActorContext): SQL | undefined {
  if (hasRole(actor.role, 'lead')) return undefined;
  const ownMeetingIds = db
    .select({ id: meetingParticipants.meetingId })
    .from(meetingParticipants)
    .where(eq(meetingParticipants.staffId, actor.id));
  return inArray(meetings.id, ownMeetingIds);
}

export function listMeetings(context: ActorContext, query: MeetingQuery): Promise<Page<Meeting>> {
  const isPast = query.period === 'past';
  const compareEnd = isPast ? lt : gte;
  const filter = and(
    filterVisibleMeetings(context),
    query.period && compareEnd(meetings.endAt, context.now),
  );
  const order = { keys: startSortKeys, isDescending: isPast };
  return selectPage(selectMeetings(context), filter, order, query);
}

/** Throws 403 FORBIDDEN unless the actor is a lead or a participant. */
export async function getMeeting(context: ActorContext, id: string): Promise<MeetingDetail> {
  const { db, actor } = context;
  const meeting = requireRecord(
    await selectMeetings(context).where(eq(meetings.id, id)),
    meetings,
    id,
  );
  const participants = await db
    .select({ id: staff.id, name: staff.name })
    .from(meetingParticipants)
    .innerJoin(staff, eq(staff.id, meetingParticipants.staffId))
    .where(eq(meetingParticipants.meetingId, id))
    .orderBy(staff.name, staff.id);
  const participantIds = participants.map((participant) => participant.id);
  if (!hasRole(actor.role, 'lead') && !participantIds.includes(actor.id)) {
    throw new ApiError('FORBIDDEN', `Not a participant: meetingId=${id}, staffId=${actor.id}`);
  }
  return { ...meeting, participantIds, participants };
}
