import { expect } from 'vitest';
import { createMany } from './support/factories.ts';
import { matchError, test } from './support/fixtures.ts';
import { createTestTask, getTimeInHours, listItems, listTitles } from './support/teamFactories.ts';

test('pages delayed tasks first, then open tasks by due time, then done tasks', async ({
  admin,
}) => {
  await createTestTask(admin, { title: 'Done', status: 'done', dueAt: getTimeInHours(-9) });
  await createTestTask(admin, { title: 'Later', dueAt: getTimeInHours(5) });
  await createTestTask(admin, {
    title: 'Resumed',
    status: 'inProgress',
    dueAt: getTimeInHours(-5),
  });
  await createTestTask(admin, { title: 'Delayed', status: 'delayed' });
  const { items, nextCursor } = (await admin.get('/tasks?limit=2')).body;
  expect(items.map((task) => task.title)).toEqual(['Delayed', 'Resumed']);
  expect(await listTitles(admin, `/tasks?cursor=${nextCursor}`)).toEqual(['Later', 'Done']);
});

test.for(['kind', 'status', 'assigneeId', 'isOpen'])(
  'filters the list and the summary by %s',
  async (filterName, { admin, supervisor }) => {
    await createTestTask(admin, { status: 'done' });
    const task = await createTestTask(admin, {
      title: 'Match',
      kind: 'internal',
      assigneeId: supervisor.staff.id,
    });
    const query = `${filterName}=${{ ...task, isOpen: true }[filterName]}`;
    expect(await listTitles(supervisor, `/tasks?${query}`)).toEqual(['Match']);
    expect((await supervisor.get(`/tasks/summary?${query}`)).body.totalCount).toBe(1);
  },
);

test('with no tasks the summary has zero counts and no percentage', async ({ admin }) => {
  expect((await admin.get('/tasks/summary')).body).toEqual({
    totalCount: 0,
    completionPercent: null,
    countByStatus: { pending: 0, inProgress: 0, delayed: 0, suspended: 0, done: 0 },
    countByKind: { program: 0, companyEvaluation: 0, internal: 0, hajjAffairsOffice: 0 },
  });
});

test.for([
  [0, 1, 0],
  [1, 4, 25],
  [1, 3, 33],
  [2, 3, 67],
])(
  '%i done of %i tasks is %i percent',
  async ([doneCount, totalCount, expectedPercent], { admin }) => {
    await createMany(totalCount, (index) =>
      createTestTask(admin, { status: index < doneCount ? 'done' : 'pending' }),
    );
    expect((await admin.get('/tasks/summary')).body.completionPercent).toBe(expectedPercent);
  },
);

test('pages workloads with the most delayed assignee first', async ({ admin, supervisor }) => {
  for (const status of ['pending', 'inProgress', 'done']) await createTestTask(admin, { status });
  await createTestTask(admin, { status: 'delayed', assigneeId: supervisor.staff.id });
  const { items, nextCursor } = (await admin.get('/tasks/workloads?limit=1')).body;
  expect([
    ...items,
    ...(await listItems(admin, `/tasks/workloads?cursor=${nextCursor}`)),
  ]).toMatchObject([
    { assigneeName: 'Omar Saleh', openCount: 1, delayedCount: 1 },
    { assigneeName: 'Huda Nasser', openCount: 2, delayedCount: 0 },
  ]);
});

test('refuses workloads to a supervisor', async ({ supervisor }) => {
  expect(await supervisor.get('/tasks/workloads')).toMatchObject(matchError(403, 'FORBIDDEN'));
});

test('refuses to assign a task to deactivated staff', async ({ admin, supervisor }) => {
  const task = await createTestTask(admin);
  await admin.patch(`/staff/${supervisor.staff.id}`, { active: false });
  expect(await admin.patch(`/tasks/${task.id}`, { assigneeId: supervisor.staff.id })).toMatchObject(
    matchError(422, 'VALIDATION_FAILED', { fields: [{ field: 'assigneeId' }] }),
  );
});

test('deletes a task that has events', async ({ admin }) => {
  const task = await createTestTask(admin, { status: 'done' });
  await admin.delete(`/tasks/${task.id}`);
  expect(await admin.get(`/tasks/${task.id}`)).toMatchObject(matchError(404, 'NOT_FOUND'));
});
