import { createMany } from '../../server/tests/support/factories';
import { createTestTask, getTimeInHours } from '../../server/tests/support/teamFactories';
import { projectTask } from '../../src/domain/tasks';
import { NETWORKS, setUpBackend } from '../support/testPhone';

const backend = setUpBackend();

const createOwnTask = (fields = {}) =>
  createTestTask(backend.admin, { assigneeId: backend.supervisor.staff.id, ...fields });
const listCachedTasks = (phone) => phone.services.stores.taskCache.getState().items;

async function queueStatusesOffline(statuses) {
  const task = await createOwnTask();
  const phone = await backend.startPhone();
  phone.network = NETWORKS.offline;
  for (const status of statuses) {
    await phone.services.queue.enqueuePendingOp({
      kind: 'changeTaskStatus',
      payload: { status },
      recordId: task.id,
      recordLabel: task.title,
    });
  }
  await phone.services.queue.flushPendingOps();
  return { phone, task };
}

test('only my open tasks are cached, and they survive a relaunch', async () => {
  await createMany(51, () => createOwnTask());
  await createOwnTask({ status: 'done' });
  await createTestTask(backend.admin);
  const phone = await backend.startPhone();
  await phone.relaunch();
  expect(listCachedTasks(phone)).toHaveLength(51);
});

test('sign-out purges the cached tasks', async () => {
  await createOwnTask();
  const phone = await backend.startPhone();
  await phone.services.session.signOut();
  expect(await phone.services.records.listKeys('taskCache/')).toEqual([]);
});

test.each([
  [['inProgress', 'suspended', 'pending'], 0, { status: 'pending', isOverdue: false }],
  [['inProgress'], 2, { status: 'inProgress', isOverdue: true }],
  [['inProgress', 'done'], 2, { status: 'done', isOverdue: false }],
  [['inProgress', 'suspended'], 2, { status: 'suspended', isOverdue: true }],
  [['suspended'], 2, { status: 'delayed', isOverdue: true }],
  [['suspended', 'inProgress'], 2, { status: 'inProgress', isOverdue: true }],
])(
  '%j queued an hour before dueAt and sent %i hours later gives %j on phone and server',
  async (statuses, hourCount, expectedTask) => {
    const { phone, task } = await queueStatusesOffline(statuses);
    await backend.setNow(getTimeInHours(hourCount));
    expect(projectTask(task, phone.listOps(), phone.services.clock.getNow())).toMatchObject(
      expectedTask,
    );
    await phone.reconnect();
    expect((await backend.admin.get(`/tasks/${task.id}`)).body).toMatchObject(expectedTask);
  },
);

test('a suspension that arrives after the delay is kept as rejected, with the reason', async () => {
  const { phone } = await queueStatusesOffline(['suspended']);
  await backend.setNow(getTimeInHours(2));
  await phone.reconnect();
  expect(phone.listOps()).toMatchObject([
    { outcome: { code: 'INVALID_TRANSITION', details: { fromStatus: 'delayed' } } },
  ]);
});
