import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { TASK_STATUSES } from '../src/rules/enums.ts';
import { createMany, signInAsSupervisor } from './support/factories.ts';
import { countStatuses, matchError, test } from './support/fixtures.ts';
import { createTestTask } from './support/teamFactories.ts';

const VALID_PAIRS = [
  ['pending', 'inProgress'],
  ['pending', 'suspended'],
  ['inProgress', 'done'],
  ['inProgress', 'suspended'],
  ['suspended', 'pending'],
  ['suspended', 'inProgress'],
  ['delayed', 'inProgress'],
  ['delayed', 'done'],
];
const INVALID_PAIRS = TASK_STATUSES.flatMap((fromStatus) =>
  TASK_STATUSES.map((toStatus) => [fromStatus, toStatus]),
).filter((pair) => !VALID_PAIRS.some((validPair) => validPair.join() === pair.join()));

test.for(VALID_PAIRS)(
  'changes %s to %s and writes the event',
  async ([fromStatus, toStatus], { admin }) => {
    const task = await createTestTask(admin, { status: fromStatus });
    const { body } = await admin.post(`/tasks/${task.id}/status`, { status: toStatus });
    expect(body).toMatchObject({
      status: toStatus,
      events: [...task.events, { fromStatus, toStatus, byStaff: admin.staff.id }],
    });
  },
);

test.for(INVALID_PAIRS)(
  'refuses %s to %s with 422 and writes no event',
  async ([fromStatus, toStatus], { admin }) => {
    const task = await createTestTask(admin, { status: fromStatus });
    expect(await admin.post(`/tasks/${task.id}/status`, { status: toStatus })).toMatchObject(
      matchError(422, 'INVALID_TRANSITION', { fromStatus, toStatus }),
    );
    expect((await admin.get(`/tasks/${task.id}`)).body).toEqual(task);
  },
);

test.for([
  [
    'otherSupervisor',
    { read: 200, comment: 200, status: 403, create: 403, edit: 403, delete: 403 },
  ],
  ['assignee', { read: 200, comment: 200, status: 200, create: 403, edit: 403, delete: 403 }],
  ['lead', { read: 200, comment: 200, status: 200, create: 201, edit: 200, delete: 204 }],
  ['admin', { read: 200, comment: 200, status: 200, create: 201, edit: 200, delete: 204 }],
])(
  'enforces the task permissions of %s',
  async ([caller, expectedStatuses], { admin, lead, supervisor }) => {
    const client =
      { admin, lead, assignee: supervisor }[caller] ?? (await signInAsSupervisor(admin));
    const task = await createTestTask(admin, { assigneeId: supervisor.staff.id });
    const path = `/tasks/${task.id}`;
    expect({
      read: (await client.get(path)).status,
      comment: (await client.post(`${path}/comments`, { comment: 'On my way' })).status,
      status: (await client.post(`${path}/status`, { status: 'inProgress' })).status,
      create: (await client.post('/tasks', task)).status,
      edit: (await client.patch(path, { assigneeId: client.staff.id })).status,
      delete: (await client.delete(path)).status,
    }).toEqual(expectedStatuses);
  },
);

test('a comment is an event whose statuses are equal', async ({ admin }) => {
  const task = await createTestTask(admin);
  const { body } = await admin.post(`/tasks/${task.id}/comments`, { comment: ' Gate 4 ' });
  expect(body.events).toMatchObject([
    { fromStatus: 'pending', toStatus: 'pending', comment: 'Gate 4', byStaffName: 'Huda Nasser' },
  ]);
});

test('simultaneous status changes leave events that chain', async ({ admin }) => {
  const task = await createTestTask(admin);
  const statuses = ['inProgress', 'suspended', 'pending'];
  const responses = await createMany(18, (index) =>
    admin.post(`/tasks/${task.id}/status`, { status: statuses[index % statuses.length] }),
  );
  const { events, status } = (await admin.get(`/tasks/${task.id}`)).body;
  expect(events).toHaveLength(countStatuses(responses)[200]);
  expect([...events.map((event) => event.fromStatus), status]).toEqual([
    'pending',
    ...events.map((event) => event.toStatus),
  ]);
});

test('a status change repeated with its Idempotency-Key succeeds and writes one event', async ({
  admin,
}) => {
  const task = await createTestTask(admin);
  const headers = { 'Idempotency-Key': randomUUID() };
  const responses = await createMany(2, () =>
    admin.post(`/tasks/${task.id}/status`, { status: 'inProgress' }, headers),
  );
  expect(responses.map(({ body }) => body.events.length)).toEqual([1, 1]);
});
