import { expect } from 'vitest';
import { createTestFlight, createTestTeam, signInAsSupervisor } from './support/factories.ts';
import { matchError, test } from './support/fixtures.ts';
import {
  createTestMeeting,
  createTestTask,
  delayFlight,
  getTimeInHours,
  listItems,
  listTitles,
  sendTestNotice,
} from './support/teamFactories.ts';

const countUnread = async (client) =>
  (await client.get('/notifications/unread-count')).body.unreadCount;
const listMessageKeys = async (client) =>
  (await listItems(client, '/notifications')).map((item) => item.messageKey).sort();

test('only its team and its sender can list or open a team notice', async ({
  admin,
  lead,
  supervisor,
}) => {
  const team = await createTestTeam(admin);
  const member = await signInAsSupervisor(admin, { teamId: team.id });
  const otherTeamMember = await signInAsSupervisor(admin, {
    teamId: (await createTestTeam(admin)).id,
  });
  const path = `/notifications/${(await sendTestNotice(lead, { audienceTeamId: team.id })).id}`;
  const probeAccess = async (client) => [
    (await listItems(client, '/notifications')).length,
    (await client.get(path)).status,
    (await client.post(`${path}/read`)).status,
  ];
  for (const client of [member, lead]) expect(await probeAccess(client)).toEqual([1, 200, 200]);
  for (const client of [otherTeamMember, supervisor, admin])
    expect(await probeAccess(client)).toEqual([0, 404, 404]);
});

test('a supervisor cannot send a notice', async ({ supervisor }) => {
  expect(await supervisor.post('/notifications', { title: 'Hello', body: 'Hello' })).toMatchObject(
    matchError(403, 'FORBIDDEN'),
  );
});

test('the sender sees how many have read a notice and who has not', async ({
  admin,
  lead,
  supervisor,
}) => {
  const notice = await sendTestNotice(lead);
  await admin.post(`/notifications/${notice.id}/read`);
  expect((await lead.get(`/notifications/${notice.id}/receipts`)).body).toEqual({
    recipientCount: 2,
    readCount: 1,
    unreadStaff: [{ id: supervisor.staff.id, name: 'Omar Saleh', teamName: null }],
  });
});

test('nobody but the sender sees the read receipts', async ({ admin, lead }) => {
  const notice = await sendTestNotice(lead);
  expect(await admin.get(`/notifications/${notice.id}/receipts`)).toMatchObject(
    matchError(403, 'FORBIDDEN'),
  );
});

test("marking all read changes only the caller's count", async ({ admin, lead, supervisor }) => {
  await sendTestNotice(lead);
  await sendTestNotice(lead);
  await supervisor.post('/notifications/read-all');
  expect([await countUnread(supervisor), await countUnread(admin)]).toEqual([0, 2]);
});

test('the unread count covers seven days', async ({ server, admin, supervisor }) => {
  await sendTestNotice(admin);
  server.setNow(getTimeInHours(7 * 24 + 1));
  await sendTestNotice(admin);
  expect(await countUnread(supervisor)).toBe(1);
});

test('pages one category, newest first', async ({ admin }) => {
  await sendTestNotice(admin, { title: 'First' });
  await delayFlight(admin, await createTestFlight(admin), 40);
  await sendTestNotice(admin, { title: 'Second' });
  const { items, nextCursor } = (await admin.get('/notifications?category=team&limit=1')).body;
  expect(items).toMatchObject([{ title: 'Second' }]);
  expect(await listTitles(admin, `/notifications?category=team&cursor=${nextCursor}`)).toEqual([
    'First',
  ]);
});

test('assignments and comments notify the people on the task, not the actor', async ({
  admin,
  lead,
  supervisor,
}) => {
  const task = await createTestTask(lead);
  await lead.patch(`/tasks/${task.id}`, { assigneeId: supervisor.staff.id });
  await supervisor.post(`/tasks/${task.id}/comments`, { comment: 'On my way' });
  expect(await Promise.all([supervisor, lead, admin].map(listMessageKeys))).toEqual([
    ['taskAssigned'],
    ['taskCommented'],
    [],
  ]);
});

test('a delay notifies the creator, and the assignee whose request noticed it', async ({
  server,
  lead,
  supervisor,
}) => {
  await createTestTask(lead, { assigneeId: supervisor.staff.id });
  server.setNow(getTimeInHours(2));
  await supervisor.get('/tasks');
  expect(await Promise.all([supervisor, lead].map(listMessageKeys))).toEqual([
    ['taskAssigned', 'taskDelayed'],
    ['taskDelayed'],
  ]);
});

test.for([
  ['a new title', { title: 'Renamed' }, ['meetingCreated']],
  ['a new time', { startAt: getTimeInHours(0.5) }, ['meetingCreated', 'meetingRescheduled']],
  ['a cancellation', { status: 'cancelled' }, ['meetingCancelled', 'meetingCreated']],
])(
  "a participant's notifications after %s",
  async ([, patch, expectedKeys], { admin, supervisor }) => {
    const meeting = await createTestMeeting(admin, [supervisor]);
    await admin.patch(`/meetings/${meeting.id}`, patch);
    expect(await listMessageKeys(supervisor)).toEqual(expectedKeys);
  },
);

test('a participant added while rescheduling gets only the invitation', async ({
  admin,
  lead,
  supervisor,
}) => {
  const meeting = await createTestMeeting(admin, [lead]);
  await admin.patch(`/meetings/${meeting.id}`, {
    startAt: getTimeInHours(0.5),
    participantIds: [lead.staff.id, supervisor.staff.id],
  });
  expect(await listMessageKeys(supervisor)).toEqual(['meetingCreated']);
});
