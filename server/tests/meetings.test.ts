import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { matchError, test } from './support/fixtures.ts';
import {
  buildMeetingInput,
  createTestMeeting,
  getTimeInHours,
  listItems,
  listTitles,
} from './support/teamFactories.ts';

const matchFieldError = (field) => matchError(422, 'VALIDATION_FAILED', { fields: [{ field }] });
const buildTimes = (startInHours, endInHours) => ({
  startAt: getTimeInHours(startInHours),
  endAt: getTimeInHours(endInHours),
});

test('counts each participant once', async ({ admin, lead, supervisor }) => {
  const meeting = await createTestMeeting(lead, [supervisor, supervisor, admin]);
  expect(meeting).toMatchObject({
    status: 'scheduled',
    organizerId: lead.staff.id,
    participantCount: 2,
  });
});

test.for(['2027-04-21T09:00:00Z', '2027-04-21T10:00:00Z'])(
  'refuses endAt=%s for a start at 10:00',
  async (endAt, { admin, supervisor }) => {
    const input = buildMeetingInput([supervisor], { startAt: '2027-04-21T10:00:00Z', endAt });
    expect(await admin.post('/meetings', input)).toMatchObject(matchFieldError('endAt'));
  },
);

test('refuses an edit that moves startAt past the stored endAt', async ({ admin, supervisor }) => {
  const meeting = await createTestMeeting(admin, [supervisor]);
  expect(
    await admin.patch(`/meetings/${meeting.id}`, { startAt: getTimeInHours(3) }),
  ).toMatchObject(matchFieldError('endAt'));
});

test.for(['nobody', 'organizer', 'unknown'])(
  'refuses the participant list: %s',
  async (listName, { admin }) => {
    const participantIds = { nobody: [], organizer: [admin.staff.id], unknown: [randomUUID()] }[
      listName
    ];
    expect(await admin.post('/meetings', buildMeetingInput([], { participantIds }))).toMatchObject(
      matchFieldError('participantIds'),
    );
  },
);

test.for([
  ['scheduled', { inProgress: 200, done: 200, cancelled: 200 }],
  ['inProgress', { scheduled: 422, done: 200, cancelled: 200 }],
  ['done', { scheduled: 422, inProgress: 422, cancelled: 422 }],
  ['cancelled', { scheduled: 422, inProgress: 422, done: 422 }],
])(
  "answers a participant's status changes from %s with %o",
  async ([fromStatus, expectedStatuses], { admin, supervisor }) => {
    const responseStatuses = {};
    for (const status of Object.keys(expectedStatuses)) {
      const path = `/meetings/${(await createTestMeeting(admin, [supervisor])).id}`;
      await admin.patch(path, { status: fromStatus });
      responseStatuses[status] = (await supervisor.patch(path, { status })).status;
    }
    expect(responseStatuses).toEqual(expectedStatuses);
  },
);

test('a participant cannot create, edit or delete a meeting', async ({ admin, supervisor }) => {
  const path = `/meetings/${(await createTestMeeting(admin, [supervisor])).id}`;
  const responses = [
    await supervisor.post('/meetings', buildMeetingInput([admin])),
    await supervisor.patch(path, { status: 'done', title: 'Renamed' }),
    await supervisor.delete(path),
  ];
  expect(responses.map((response) => response.status)).toEqual([403, 403, 403]);
});

test("a supervisor cannot open or change another's meeting", async ({
  admin,
  lead,
  supervisor,
}) => {
  const path = `/meetings/${(await createTestMeeting(admin, [lead])).id}`;
  expect((await supervisor.get(path)).status).toBe(403);
  expect((await supervisor.patch(path, { status: 'done' })).status).toBe(403);
});

test('supervisors list their own meetings, and leads all', async ({ admin, lead, supervisor }) => {
  await createTestMeeting(admin, [supervisor], { title: 'Own' });
  await createTestMeeting(admin, [lead], { title: 'Other', ...buildTimes(3, 4) });
  expect(await listTitles(supervisor, '/meetings')).toEqual(['Own']);
  expect(await listTitles(lead, '/meetings')).toEqual(['Own', 'Other']);
});

test('a meeting is upcoming until endAt has passed', async ({ admin, supervisor }) => {
  await createTestMeeting(admin, [supervisor], { title: 'Running', ...buildTimes(-1, 1) });
  await createTestMeeting(admin, [supervisor], { title: 'Older', ...buildTimes(-5, -4) });
  await createTestMeeting(admin, [supervisor], { title: 'Ended', ...buildTimes(-2, -1) });
  expect(await listTitles(admin, '/meetings?period=upcoming')).toEqual(['Running']);
  expect(await listTitles(admin, '/meetings?period=past')).toEqual(['Ended', 'Older']);
});

test('a past meeting needs an update while it is scheduled', async ({ admin, supervisor }) => {
  const meeting = await createTestMeeting(admin, [supervisor], buildTimes(-2, -1));
  expect(await listItems(admin, '/meetings')).toMatchObject([
    { needsUpdate: true, participantCount: 1 },
  ]);
  expect((await admin.patch(`/meetings/${meeting.id}`, { status: 'done' })).body.needsUpdate).toBe(
    false,
  );
});

test('an edit replaces the participants', async ({ admin, lead, supervisor }) => {
  const meeting = await createTestMeeting(admin, [supervisor]);
  const { body } = await admin.patch(`/meetings/${meeting.id}`, {
    participantIds: [lead.staff.id],
  });
  expect(body.participants).toEqual([{ id: lead.staff.id, name: 'Khalid Mansour' }]);
});

test('a lead deletes a meeting', async ({ admin, lead, supervisor }) => {
  await lead.delete(`/meetings/${(await createTestMeeting(admin, [supervisor])).id}`);
  expect(await listItems(supervisor, '/meetings')).toEqual([]);
});
