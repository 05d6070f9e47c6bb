import { expect } from 'vitest';
import { taskEvents } from '../src/db/schema/index.ts';
import { markOverdueTasks } from '../src/modules/tasks/overdue.ts';
import { runInContext } from '../src/runtime.ts';
import { createMany } from './support/factories.ts';
import { matchError, test } from './support/fixtures.ts';
import { startSecondInstance } from './support/secondInstance.ts';
import { createTestTask, getTimeInHours } from './support/teamFactories.ts';

test.for(['pending', 'inProgress', 'suspended'])(
  'a %s task past dueAt is delayed by an event without byStaff',
  async (status, { server, admin }) => {
    const task = await createTestTask(admin, { status });
    server.setNow(getTimeInHours(2));
    expect((await admin.get(`/tasks/${task.id}`)).body).toMatchObject({
      status: 'delayed',
      events: [...task.events, { fromStatus: status, toStatus: 'delayed', byStaff: null }],
    });
  },
);

test('a done task is never delayed', async ({ server, admin }) => {
  const task = await createTestTask(admin, { status: 'done' });
  server.setNow(getTimeInHours(2));
  expect((await admin.get(`/tasks/${task.id}`)).body).toEqual(task);
});

test('a task is not delayed at exactly dueAt', async ({ server, admin }) => {
  const task = await createTestTask(admin);
  server.setNow(task.dueAt);
  expect((await admin.get(`/tasks/${task.id}`)).body.status).toBe('pending');
});

test.for([
  ['/tasks?status=delayed', { items: [{ status: 'delayed' }] }],
  ['/tasks/summary', { countByStatus: { pending: 0, delayed: 1 } }],
  ['/tasks/workloads', { items: [{ delayedCount: 1 }] }],
])(
  'GET %s shows the delay before the job has run',
  async ([path, expectedBody], { server, admin }) => {
    await createTestTask(admin);
    server.setNow(getTimeInHours(2));
    expect((await admin.get(path)).body).toMatchObject(expectedBody);
  },
);

test('a status change is validated against the delay before the job has run', async ({
  server,
  admin,
}) => {
  const task = await createTestTask(admin);
  server.setNow(getTimeInHours(2));
  expect(await admin.post(`/tasks/${task.id}/status`, { status: 'suspended' })).toMatchObject(
    matchError(422, 'INVALID_TRANSITION', { fromStatus: 'delayed' }),
  );
});

test('a resumed task stays inProgress and overdue through an edit that keeps dueAt', async ({
  admin,
}) => {
  const task = await createTestTask(admin, { status: 'delayed' });
  await admin.post(`/tasks/${task.id}/status`, { status: 'inProgress' });
  const { body } = await admin.patch(`/tasks/${task.id}`, { title: 'Renamed', dueAt: task.dueAt });
  expect(body).toMatchObject({ status: 'inProgress', isOverdue: true });
});

test('a future dueAt restores the status from before the delay', async ({ server, admin }) => {
  const task = await createTestTask(admin, { status: 'suspended' });
  server.setNow(getTimeInHours(2));
  await admin.post(`/tasks/${task.id}/comments`, { comment: 'Needs more time' });
  const { body } = await admin.patch(`/tasks/${task.id}`, { dueAt: getTimeInHours(3) });
  expect(body).toMatchObject({ status: 'suspended', isOverdue: false });
});

test('a task is delayed again when its new dueAt passes', async ({ server, admin }) => {
  const task = await createTestTask(admin, { status: 'delayed' });
  await admin.patch(`/tasks/${task.id}`, { dueAt: getTimeInHours(1) });
  server.setNow(getTimeInHours(2));
  const { events } = (await admin.get(`/tasks/${task.id}`)).body;
  expect(events.map((event) => event.toStatus)).toEqual(['delayed', 'pending', 'delayed']);
});

test('another past dueAt leaves a delayed task delayed, with no new event', async ({ admin }) => {
  const task = await createTestTask(admin, { status: 'delayed' });
  const { body } = await admin.patch(`/tasks/${task.id}`, { dueAt: getTimeInHours(-2) });
  expect(body).toMatchObject({ status: 'delayed', events: task.events });
});

test('the job delays each task once when two instances run it together', async ({
  server,
  admin,
}) => {
  const secondInstance = await startSecondInstance(server);
  await createMany(20, () => createTestTask(admin));
  server.setNow(getTimeInHours(2));
  await Promise.all(
    [server, secondInstance].map(({ runtime }) => runInContext(runtime, markOverdueTasks)),
  );
  expect(await server.runtime.db.$count(taskEvents)).toBe(20);
});
