import { requireSuccess, type ApiClient, type SignedInClient } from './apiClient.ts';

const HOUR_MS = 3_600_000;

/** The status changes that lead from a new task to each status. `delayed` needs a past `dueAt`. */
const STATUS_PATHS = {
  pending: [],
  delayed: [],
  inProgress: ['inProgress'],
  suspended: ['suspended'],
  done: ['inProgress', 'done'],
};

/** Returns the ISO timestamp `hourCount` hours from the real clock's now. */
export function getTimeInHours(hourCount: number) {
  return new Date(Date.now() + hourCount * HOUR_MS).toISOString();
}

/** By default the task is pending, due in an hour, and assigned to `lead`. */
export async function createTestTask(lead: SignedInClient, { status = 'pending', ...fields } = {}) {
  let task = await requireSuccess(
    lead.post('/tasks', {
      title: 'Confirm buses',
      kind: 'program',
      priority: 'normal',
      assigneeId: lead.staff.id,
      dueAt: getTimeInHours(status === 'delayed' ? -1 : 1),
      ...fields,
    }),
  );
  for (const nextStatus of STATUS_PATHS[status]) {
    task = await requireSuccess(lead.post(`/tasks/${task.id}/status`, { status: nextStatus }));
  }
  return task;
}

export function buildMeetingInput(participants: SignedInClient[], fields = {}) {
  return {
    title: 'Morning briefing',
    startAt: getTimeInHours(1),
    endAt: getTimeInHours(2),
    place: 'Gate 4',
    participantIds: participants.map((participant) => participant.staff.id),
    ...fields,
  };
}

export function createTestMeeting(lead: ApiClient, participants: SignedInClient[], fields = {}) {
  return requireSuccess(lead.post('/meetings', buildMeetingInput(participants, fields)));
}

/** Returns the items of a list's first page. */
export async function listItems(client: ApiClient, path: string) {
  return (await requireSuccess(client.get(path))).items;
}

export async function listTitles(client: ApiClient, path: string) {
  return (await listItems(client, path)).map((item) => item.title);
}

export function sendTestNotice(lead: ApiClient, fields = {}) {
  return requireSuccess(
    lead.post('/notifications', { title: 'Use gate 4', body: 'Gate 2 is closed', ...fields }),
  );
}

/** Sets the estimated arrival to `minuteCount` minutes after the scheduled one. */
export function delayFlight(admin: ApiClient, flight, minuteCount: number, fields = {}) {
  const estimatedArrival = new Date(Date.parse(flight.scheduledArrival) + minuteCount * 60_000);
  return requireSuccess(admin.patch(`/flights/${flight.id}`, { estimatedArrival, ...fields }));
}
