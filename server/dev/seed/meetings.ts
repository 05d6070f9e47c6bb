import { createMeeting, updateMeeting } from '../../src/modules/meetings/service.ts';
import type { Staff } from '../../src/modules/staff/schemas.ts';
import type { MeetingStatus } from '../../src/rules/enums.ts';
import type { ServiceContext } from '../../src/runtime.ts';
import { addHours, buildActorContext, getTestAccount } from './actors.ts';

interface MeetingScenario {
  title: string;
  place: string;
  startInHours: number;
  participantCount: number;
  status?: MeetingStatus;
}

// prettier-ignore
const SCENARIOS: MeetingScenario[] = [
  { title: 'Arrivals briefing', place: 'Hajj Terminal office', startInHours: 0, participantCount: 10, status: 'inProgress' },
  { title: 'Shift hand-over', place: 'Gate 4', startInHours: 6, participantCount: 4 },
  { title: 'Hotel readiness review', place: 'Dar Al Safwa lobby', startInHours: 23, participantCount: 7 },
  { title: 'Call with the bus company', place: 'https://meet.wufud.example/buses', startInHours: 47, participantCount: 3 },
  { title: 'Baggage debrief', place: 'Gate 2', startInHours: -4, participantCount: 4 },
  { title: 'Season kick-off', place: 'Head office', startInHours: -24, participantCount: 10, status: 'done' },
  { title: 'Caterer’s tasting', place: 'Ajyad Towers', startInHours: -22, participantCount: 3, status: 'cancelled' },
];

export async function seedMeetings(context: ServiceContext, seededStaff: Staff[]): Promise<void> {
  const lead = getTestAccount(seededStaff, 'lead');
  const leadContext = buildActorContext(context, lead, 50);
  const colleagueIds = seededStaff.filter((member) => member !== lead).map((member) => member.id);
  for (const { startInHours, participantCount, status, ...fields } of SCENARIOS) {
    const meeting = await createMeeting(leadContext, {
      ...fields,
      startAt: addHours(context.now, startInHours),
      endAt: addHours(context.now, startInHours + 1),
      participantIds: colleagueIds.slice(0, participantCount),
    });
    if (status) await updateMeeting(buildActorContext(context, lead, 23), meeting.id, { status });
  }
}
