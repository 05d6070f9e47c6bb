import { act, screen, within } from 'expo-router/testing-library';
import { processColor } from 'react-native';
import { REFRESH_INTERVAL_MS } from '../../src/services/offline/syncTriggers';
import { darkColors } from '../../src/theme/colors';
import { buildPage, buildStaff } from '../support/builders';
import { pressButton, renderScreen } from '../support/renderScreen';
import { buildTask, buildTaskSummary } from '../support/teamBuilders';

const STATUS_BUTTONS = /Start task|Resume task|Mark done|Suspend|Back to pending/;
const staff = buildStaff();
const summary = buildTaskSummary({
  totalCount: 3,
  completionPercent: 67,
  countByStatus: { pending: 1, inProgress: 0, delayed: 0, suspended: 0, done: 2 },
  countByKind: { program: 3, companyEvaluation: 0, internal: 0, hajjAffairsOffice: 0 },
});

function renderTaskList(tasks, options = {}) {
  return renderScreen('/tasks', {
    staff,
    responses: { 'GET /tasks': buildPage(tasks) },
    ...options,
  });
}

async function renderTaskDetail(fields, options = {}) {
  const task = buildTask({ assigneeId: staff.id, ...fields });
  const responses = { 'GET /tasks': buildPage([task]), [`GET /tasks/${task.id}`]: task };
  await renderScreen(`/tasks/${task.id}`, { staff, responses, ...options });
  await screen.findByText(task.title);
}

function renderDashboard(options = {}) {
  return renderScreen('/tasks/dashboard', {
    responses: { 'GET /tasks/summary': summary },
    ...options,
  });
}

function listStatusButtons() {
  return screen
    .queryAllByRole('button', { name: STATUS_BUTTONS })
    .map((button) => button.props.accessibilityLabel);
}

test.each([
  ['pending', ['Start task', 'Suspend']],
  ['inProgress', ['Mark done', 'Suspend']],
  ['delayed', ['Resume task', 'Mark done']],
  ['suspended', ['Resume task', 'Back to pending']],
  ['done', []],
])('the assignee of a %s task gets the buttons %j', async (status, expectedButtons) => {
  await renderTaskDetail({ status });
  expect(listStatusButtons()).toEqual(expectedButtons);
});

test("a supervisor gets no status buttons on another's task, and is told why", async () => {
  await renderTaskDetail({ assigneeId: buildStaff().id });
  expect(listStatusButtons()).toEqual([]);
  expect(screen.getByText(/Only the assignee or a team lead/)).toBeOnTheScreen();
});

test('a delayed task resumed offline is in progress and overdue', async () => {
  await renderTaskDetail({ status: 'delayed', dueAt: '2027-04-21T06:00:00Z' }, { isOffline: true });
  await pressButton('Resume task');
  expect(await screen.findByText('Overdue')).toBeOnTheScreen();
  expect(listStatusButtons()).toEqual(['Mark done', 'Suspend']);
});

test('a response that was requested before a status change does not revert it', async () => {
  const cachedTask = buildTask({ assigneeId: staff.id });
  let serverTask = cachedTask;
  const slowResponse = Promise.withResolvers();
  const path = `/tasks/${cachedTask.id}`;
  await renderScreen(path, {
    staff,
    responses: {
      'GET /tasks': buildPage([cachedTask]),
      [`GET ${path}`]: jest.fn(() => serverTask).mockReturnValueOnce(slowResponse.promise),
      [`POST ${path}/status`]: ({ body }) => (serverTask = { ...cachedTask, ...body }),
    },
  });
  await pressButton('Start task');
  await act(() => jest.advanceTimersByTimeAsync(1000));
  slowResponse.resolve(cachedTask);
  await act(() => jest.advanceTimersByTimeAsync(1000));
  expect(listStatusButtons()).toEqual(['Mark done', 'Suspend']);
});

test('offline, a cached task past its due time is delayed and counted on the tab', async () => {
  await renderTaskList([buildTask({ dueAt: '2027-04-21T07:00:00Z' })], { isOffline: true });
  expect(await screen.findByText('Delayed')).toBeOnTheScreen();
  expect(within(screen.getByRole('tab', { name: /Tasks/ })).getByText('1')).toBeOnTheScreen();
});

test('the open list refreshes on the polling interval', async () => {
  const { server } = await renderTaskList([]);
  await screen.findByText('No tasks yet');
  server.responses['GET /tasks'] = buildPage([buildTask()]);
  await act(() => jest.advanceTimersByTimeAsync(REFRESH_INTERVAL_MS));
  expect(await screen.findByText('Confirm buses')).toBeOnTheScreen();
});

test('the task form is for leads only', async () => {
  await renderScreen('/tasks/new');
  expect(screen.getByText('For team leads only')).toBeOnTheScreen();
});

test.each(['/tasks', '/tasks/dashboard'])(
  '%s with no tasks shows no percentage and links an admin to Admin',
  async (url) => {
    await renderScreen(url, {
      staff: buildStaff({ role: 'admin' }),
      responses: { 'GET /tasks/summary': buildTaskSummary() },
    });
    expect(await screen.findByText('No tasks yet')).toBeOnTheScreen();
    expect(screen.queryByText(/%/)).toBeNull();
    expect(screen.getByRole('button', { name: 'Open Admin' })).toBeOnTheScreen();
  },
);

test("the dashboard opens under the list's filters", async () => {
  const { server } = await renderTaskList([]);
  await pressButton('Task dashboard');
  await screen.findByText('My tasks');
  expect(server.requests).toContainEqual(
    expect.objectContaining({ route: 'GET /tasks/summary', params: { assigneeId: staff.id } }),
  );
});

test('each figure of the charts, zeros included, has a label for screen readers', async () => {
  await renderDashboard();
  const buttons = await screen.findAllByRole('button', { name: /: \d$/ });
  expect(buttons.map((button) => button.props.accessibilityLabel)).toEqual([
    'Done: 2',
    'In progress: 0',
    'Pending: 1',
    'Delayed: 0',
    'Suspended: 0',
    'Program: 3',
    'Company evaluation: 0',
    'Internal: 0',
    'Hajj Affairs Office: 0',
  ]);
});

test('night mode draws the donut in the dark palette', async () => {
  await renderDashboard({
    beforeLaunch: ({ preferences }) => preferences.updatePreferences({ theme: 'dark' }),
  });
  await screen.findByText('67%');
  const paths = screen.container.queryAll((element) => element.type === 'RNSVGPath');
  expect(paths.map((path) => path.props.fill?.payload)).toContain(processColor(darkColors.success));
});

test('status buttons are disabled for 500 ms after a status change', async () => {
  await renderTaskDetail({ status: 'inProgress' }, { isOffline: true });
  await pressButton('Suspend');
  expect(await screen.findByRole('button', { name: 'Back to pending' })).toBeDisabled();
  await act(() => jest.advanceTimersByTimeAsync(500));
  expect(screen.getByRole('button', { name: 'Back to pending' })).toBeEnabled();
});
