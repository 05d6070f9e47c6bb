import { sql } from 'drizzle-orm';
import { expect, onTestFinished, vi } from 'vitest';
import { sessions } from '../src/db/schema/index.ts';
import { SESSION_CHECK_INTERVAL_MS } from '../src/live/liveServer.ts';
import { createNotifications } from '../src/modules/notifications/createNotifications.ts';
import { MAX_TEXT_LENGTH } from '../src/rules/limits.ts';
import { runInContext } from '../src/runtime.ts';
import { createTestTeam, signInAsNewStaff, signInAsSupervisor } from './support/factories.ts';
import { test } from './support/fixtures.ts';
import { collectPushedTitles, connectLiveClient, POLL_OPTIONS } from './support/liveClient.ts';
import { startSecondInstance } from './support/secondInstance.ts';
import { startProductionProcess } from './support/serverProcess.ts';
import { createTestTask, sendTestNotice } from './support/teamFactories.ts';

const HOTEL_FULL = {
  messageKey: 'hotelFull',
  messageParams: { hotelName: 'Ajyad' },
  audience: 'everyone',
};
const LISTENING_BACKENDS = sql`pg_stat_activity where datname = current_database() and query like 'LISTEN%'`;

function waitUntilListening({ runtime }, instanceCount) {
  const countListeners = async () =>
    (await runtime.db.execute(sql`select from ${LISTENING_BACKENDS}`)).rowCount;
  return expect.poll(countListeners, POLL_OPTIONS).toBe(instanceCount);
}

test.for([
  ['short', 'Gate 2 is closed'],
  ['larger than a NOTIFY payload', 'ح'.repeat(MAX_TEXT_LENGTH)],
])(
  'a notice reaches a phone on another instance: %s',
  async ([, body], { server, admin, supervisor }) => {
    const { url } = await startSecondInstance(server);
    const phone = await connectLiveClient({ ...supervisor, baseUrl: url });
    await waitUntilListening(server, 2);
    const { id } = await sendTestNotice(admin, { body });
    await expect
      .poll(() => phone.messages, POLL_OPTIONS)
      .toMatchObject([{ type: 'notification', notification: { id, body } }]);
  },
);

test('delivery between instances resumes after repeated connection losses', async ({
  server,
  admin,
}) => {
  const { url } = await startSecondInstance(server);
  const phone = await connectLiveClient({ ...admin, baseUrl: url });
  for (let lossCount = 0; lossCount < 2; lossCount++) {
    await waitUntilListening(server, 2);
    await server.runtime.db.execute(
      sql`select pg_terminate_backend(pid, 5000) from ${LISTENING_BACKENDS}`,
    );
  }
  await waitUntilListening(server, 2);
  await sendTestNotice(admin);
  await expect.poll(phone.listTitles, POLL_OPTIONS).toEqual(['Use gate 4']);
});

test('a team notice is pushed only to its sender and its current members', async ({
  admin,
  lead,
}) => {
  const team = await createTestTeam(admin);
  const member = await signInAsSupervisor(admin, { teamId: team.id });
  const formerMember = await signInAsSupervisor(admin, { teamId: team.id });
  const phones = await Promise.all(
    [member, lead, formerMember, admin].map((client) => connectLiveClient(client)),
  );
  await admin.patch(`/staff/${formerMember.staff.id}`, { teamId: null });
  await sendTestNotice(lead, { audienceTeamId: team.id });
  await expect.poll(phones[0].listTitles, POLL_OPTIONS).toHaveLength(1);
  expect(await collectPushedTitles(admin, phones)).toEqual([
    ['Use gate 4'],
    ['Use gate 4'],
    [],
    [],
  ]);
});

test('a notification for an empty team is pushed to nobody', async ({ server, admin }) => {
  const audience = { teamId: (await createTestTeam(admin)).id };
  const phone = await connectLiveClient(admin);
  await runInContext(server.runtime, (context) =>
    createNotifications(context, { ...HOTEL_FULL, audience }),
  );
  expect(await collectPushedTitles(admin, [phone])).toEqual([[]]);
});

test('a generated notification is not pushed to its actor', async ({
  server,
  admin,
  supervisor,
}) => {
  const phones = [await connectLiveClient(admin), await connectLiveClient(supervisor)];
  await runInContext(server.runtime, (context) =>
    createNotifications({ ...context, actor: admin.staff }, HOTEL_FULL),
  );
  expect(await collectPushedTitles(admin, phones)).toEqual([[], ['Ajyad is full']]);
});

test('a rolled-back notification is not pushed', async ({ server, admin }) => {
  const phone = await connectLiveClient(admin);
  const transaction = runInContext(server.runtime, async (context) => {
    await createNotifications(context, HOTEL_FULL);
    throw new Error('Rollback');
  });
  await expect(transaction).rejects.toThrow('Rollback');
  expect(await collectPushedTitles(admin, [phone])).toEqual([[]]);
});

test("a task's status change is announced to other phones", async ({ admin, supervisor }) => {
  const phone = await connectLiveClient(supervisor);
  await createTestTask(admin, { status: 'inProgress' });
  const expectedMessage = { type: 'tasksChanged', assigneeIds: [admin.staff.id] };
  await expect.poll(() => phone.messages, POLL_OPTIONS).toEqual([expectedMessage, expectedMessage]);
});

test.for([[undefined], ['unknown'], [{ id: 1 }]])(
  'refuses a socket with token=%o',
  async ([token], { server }) => {
    await expect(connectLiveClient({ baseUrl: server.url, token })).rejects.toThrow(
      'UNAUTHENTICATED',
    );
  },
);

test('refuses a socket until a temporary password is changed', async ({ admin }) => {
  await expect(connectLiveClient(await signInAsNewStaff(admin))).rejects.toThrow(
    'PASSWORD_CHANGE_REQUIRED',
  );
});

test.for([
  ['sign-out', (_admin, client) => client.post('/auth/logout')],
  ['deactivation', (admin, client) => admin.patch(`/staff/${client.staff.id}`, { active: false })],
])(
  "%s closes only that person's socket, on another instance too",
  async ([, revoke], { server, admin, supervisor }) => {
    const { url } = await startSecondInstance(server);
    const phones = await Promise.all(
      [supervisor, admin].map(({ token }) => connectLiveClient({ baseUrl: url, token })),
    );
    await waitUntilListening(server, 2);
    await revoke(admin, supervisor);
    await expect
      .poll(() => phones.map(({ socket }) => socket.connected), POLL_OPTIONS)
      .toEqual([false, true]);
  },
);

test('the periodic check closes a socket whose revocation was never announced', async ({
  server,
  admin,
}) => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  onTestFinished(() => void vi.useRealTimers());
  const { url } = await startSecondInstance(server);
  const { socket } = await connectLiveClient({ ...admin, baseUrl: url });
  await server.runtime.db.delete(sessions);
  vi.advanceTimersByTime(SESSION_CHECK_INTERVAL_MS);
  await expect.poll(() => socket.connected, POLL_OPTIONS).toBe(false);
});

test('behind a proxy, the production entry accepts only sockets that arrived over HTTPS', async ({
  server,
  admin,
}) => {
  const { port } = await startProductionProcess({
    DATABASE_URL: server.runtime.databaseUrl,
    TRUST_PROXY: '1',
  });
  const client = { ...admin, baseUrl: `http://127.0.0.1:${port}` };
  await expect(connectLiveClient(client)).rejects.toThrow('websocket error');
  expect((await connectLiveClient(client, { 'X-Forwarded-Proto': 'https' })).socket.connected).toBe(
    true,
  );
});
