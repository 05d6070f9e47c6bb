import { randomUUID } from 'node:crypto';
import type {
  MeetingDetail,
  Notification,
  TaskDetail,
  TaskSummary,
} from '../../src/api/generated/api';
import { TEST_NOW } from './builders';

/** By default a pending task that is due at 15:00 on the day of `TEST_NOW`. */
export function buildTask(fields: Partial<TaskDetail> = {}): TaskDetail {
  return {
    id: randomUUID(),
    title: 'Confirm buses',
    kind: 'program',
    description: '',
    assigneeId: randomUUID(),
    assigneeName: 'Omar Saleh',
    creatorId: randomUUID(),
    creatorName: 'Khalid Mansour',
    dueAt: '2027-04-21T12:00:00.000Z',
    priority: 'normal',
    status: 'pending',
    isOverdue: fields.status === 'delayed',
    createdAt: TEST_NOW,
    updatedAt: TEST_NOW,
    events: [],
    ...fields,
  };
}

/** By default the summary of no tasks. */
export function buildTaskSummary(fields: Partial<TaskSummary> = {}): TaskSummary {
  return {
    totalCount: 0,
    completionPercent: null,
    countByStatus: { pending: 0, inProgress: 0, delayed: 0, suspended: 0, done: 0 },
    countByKind: { program: 0, companyEvaluation: 0, internal: 0, hajjAffairsOffice: 0 },
    ...fields,
  };
}

export function buildMeeting(fields: Partial<MeetingDetail> = {}): MeetingDetail {
  const participant = { id: randomUUID(), name: 'Omar Saleh' };
  return {
    id: randomUUID(),
    title: 'Shift hand-over',
    startAt: '2027-04-21T15:00:00.000Z',
    endAt: '2027-04-21T15:20:00.000Z',
    place: 'Gate 4',
    status: 'scheduled',
    needsUpdate: false,
    organizerId: randomUUID(),
    organizerName: 'Khalid Mansour',
    participantCount: 1,
    participantIds: [participant.id],
    participants: [participant],
    ...fields,
  };
}

/** By default an unread alert that flight XY207 is 40 minutes late. */
export function buildNotification(fields: Partial<Notification> = {}): Notification {
  return {
    id: randomUUID(),
    category: 'flight',
    title: 'English title from the server',
    body: 'English body from the server',
    messageKey: 'flightLater',
    messageParams: { flightCode: 'XY207', minuteCount: 40, arrivalAt: '2027-04-21T10:15:00.000Z' },
    targetType: 'flight',
    targetId: randomUUID(),
    audienceTeamId: null,
    audienceTeamName: null,
    audienceStaffId: null,
    senderId: null,
    senderName: null,
    createdAt: TEST_NOW,
    isRead: false,
    ...fields,
  };
}
