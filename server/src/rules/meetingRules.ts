import type { MeetingStatus } from './enums.ts';

export type SelectableMeetingStatus = Exclude<MeetingStatus, 'scheduled'>;

/** The statuses that may follow each status; the usual next step comes first. */
export const MEETING_TRANSITIONS: Record<MeetingStatus, readonly SelectableMeetingStatus[]> = {
  scheduled: ['inProgress', 'done', 'cancelled'],
  inProgress: ['done', 'cancelled'],
  done: [],
  cancelled: [],
};

export function endsAfterStart({ startAt, endAt }: { startAt: Date; endAt: Date }): boolean {
  return endAt > startAt;
}

export function hasParticipantBesidesOrganizer(
  participantIds: readonly string[],
  organizerId: string | undefined,
): boolean {
  return participantIds.some((participantId) => participantId !== organizerId);
}
