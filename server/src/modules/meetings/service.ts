import { eq } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { deleteRecord, getOnlyRow, updateRecord } from '../../db/records.ts';
import { meetingParticipants, meetings } from '../../db/schema/index.ts';
import { ApiError, createFieldError } from '../../http/apiError.ts';
import type { ActorContext } from '../../http/defineRoute.ts';
import type { MeetingStatus } from '../../rules/enums.ts';
import {
  endsAfterStart,
  hasParticipantBesidesOrganizer,
  MEETING_TRANSITIONS,
} from '../../rules/meetingRules.ts';
import { hasRole } from '../../rules/roles.ts';
import { createNotifications } from '../notifications/createNotifications.ts';
import { assertActiveStaff } from '../staff/activeStaff.ts';
import { getMeeting } from './queries.ts';
import type { MeetingDetail, MeetingInput, MeetingPatch } from './schemas.ts';

function assertValidMeeting(meeting: MeetingInput, organizerId: string): void {
  if (!endsAfterStart(meeting)) throw createFieldError('endAt', 'Expected a time after startAt');
  if (!hasParticipantBesidesOrganizer(meeting.participantIds, organizerId)) {
    throw createFieldError('participantIds', 'Expected a participant besides the organizer');
  }
}

function assertValidTransition(
  { id, status: fromStatus }: MeetingDetail,
  toStatus: MeetingStatus,
): void {
  if (MEETING_TRANSITIONS[fromStatus].some((status) => status === toStatus)) return;
  throw new ApiError(
    'INVALID_TRANSITION',
    `Invalid meeting transition: meetingId=${id}, fromStatus=${fromStatus}, toStatus=${toStatus}`,
    { fromStatus, toStatus },
  );
}

function excludeIds(ids: string[], excludedIds: string[]): string[] {
  return [...new Set(ids).difference(new Set(excludedIds))];
}

/** Only newly added participants must be active, so that a deactivation blocks no later edit. */
async function replaceParticipants(
  db: Database,
  meetingId: string,
  staffIds: string[],
  previousStaffIds: string[],
): Promise<void> {
  await assertActiveStaff(db, excludeIds(staffIds, previousStaffIds), 'participantIds');
  await db.delete(meetingParticipants).where(eq(meetingParticipants.meetingId, meetingId));
  await db.insert(meetingParticipants).values(staffIds.map((staffId) => ({ meetingId, staffId })));
}

function notifyStaff(
  context: ActorContext,
  messageKey: 'meetingCreated' | 'meetingRescheduled' | 'meetingCancelled',
  meeting: MeetingDetail,
  staffIds: string[],
): Promise<void> {
  return createNotifications(context, {
    messageKey,
    messageParams: { meetingTitle: meeting.title, startAt: meeting.startAt.toISOString() },
    audience: { staffIds },
    target: { type: 'meeting', id: meeting.id },
  });
}

/** Sends each person at most one notification about an edit. */
async function notifyOfChanges(
  context: ActorContext,
  previousMeeting: MeetingDetail,
  meeting: MeetingDetail,
): Promise<void> {
  const addedIds = excludeIds(meeting.participantIds, previousMeeting.participantIds);
  const retainedIds = excludeIds([meeting.organizerId, ...meeting.participantIds], addedIds);
  if (meeting.status === 'cancelled' && previousMeeting.status !== 'cancelled') {
    await notifyStaff(context, 'meetingCancelled', meeting, retainedIds);
  }
  if (meeting.status === 'cancelled' || meeting.status === 'done') return;

  await notifyStaff(context, 'meetingCreated', meeting, addedIds);
  const isRescheduled =
    meeting.startAt.getTime() !== previousMeeting.startAt.getTime() ||
    meeting.endAt.getTime() !== previousMeeting.endAt.getTime();
  if (isRescheduled) await notifyStaff(context, 'meetingRescheduled', meeting, retainedIds);
}

export async function createMeeting(
  context: ActorContext,
  input: MeetingInput,
): Promise<MeetingDetail> {
  const { db, actor } = context;
  const { participantIds, ...fields } = input;
  assertValidMeeting(input, actor.id);
  const values = { ...fields, organizerId: actor.id };
  const { id } = getOnlyRow(await db.insert(meetings).values(values).returning());
  await replaceParticipants(db, id, participantIds, []);
  const meeting = await getMeeting(context, id);
  await notifyStaff(context, 'meetingCreated', meeting, participantIds);
  context.publishEvent({ type: 'meetingsChanged' });
  return meeting;
}

export async function updateMeeting(
  context: ActorContext,
  id: string,
  patch: MeetingPatch,
): Promise<MeetingDetail> {
  const { db, actor } = context;
  if (!hasRole(actor.role, 'lead') && Object.keys(patch).some((field) => field !== 'status')) {
    throw new ApiError('FORBIDDEN', `A participant may change only the status: meetingId=${id}`);
  }
  await db.select({ id: meetings.id }).from(meetings).where(eq(meetings.id, id)).for('update');
  const previousMeeting = await getMeeting(context, id);
  assertValidMeeting({ ...previousMeeting, ...patch }, previousMeeting.organizerId);
  // Repeating the current status succeeds, so that a retry after a lost response does too.
  if (patch.status && patch.status !== previousMeeting.status) {
    assertValidTransition(previousMeeting, patch.status);
  }

  const { participantIds, ...changes } = patch;
  await updateRecord(db, meetings, id, changes);
  if (participantIds) {
    await replaceParticipants(db, id, participantIds, previousMeeting.participantIds);
  }
  const meeting = await getMeeting(context, id);
  await notifyOfChanges(context, previousMeeting, meeting);
  context.publishEvent({ type: 'meetingsChanged' });
  return meeting;
}

export async function deleteMeeting({ db, publishEvent }: ActorContext, id: string): Promise<void> {
  await deleteRecord(db, meetings, id);
  publishEvent({ type: 'meetingsChanged' });
}
