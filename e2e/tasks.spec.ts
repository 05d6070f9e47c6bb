import { createTestTask, getTimeInHours, listItems } from '../server/tests/support/teamFactories';
import { expect, test } from './support/fixtures';
import { openPicker, pickDateTime } from './support/teamSteps';

const STATUS_BUTTONS = /Start task|Resume task|Mark done|Suspend|Back to pending/;

test('acceptance 6: a done task has no status buttons', async ({ phone, lead }) => {
  await createTestTask(lead, { status: 'done' });
  await phone.signIn(lead);
  await phone.openTab('Tasks');
  await phone.pressText('Confirm buses');
  await expect(phone.getButton('Comment')).toBeVisible();
  await expect(phone.getButton(STATUS_BUTTONS)).toHaveCount(0);
});

test('acceptance 6: a pending task past its due time shows as delayed and is counted', async ({
  phone,
  server,
  lead,
}) => {
  await createTestTask(lead);
  await phone.signIn(lead);
  await phone.openTab('Tasks');
  await expect(phone.getText('1 open · 0 delayed')).toBeVisible();
  await server.setNow(getTimeInHours(2));
  await phone.launch('/tasks');
  await expect(phone.getText('Delayed')).toBeVisible();
  await expect(phone.getText('1 open · 1 delayed')).toBeVisible();
  await expect(phone.getByRole('tab', 'Tasks 1')).toBeVisible();
});

test('acceptance 7: one done task of four is 25%, and its count opens it', async ({
  phone,
  lead,
}) => {
  await createTestTask(lead, { title: 'Hand out water', status: 'done' });
  for (const status of ['pending', 'inProgress', 'suspended'])
    await createTestTask(lead, { status });
  await phone.signIn(lead);
  await phone.openTab('Tasks');
  await phone.pressButton('Task dashboard');
  await expect(phone.getText('25%')).toBeVisible();
  await phone.pressButton('Done: 1');
  await expect(phone.getText(/Hand out water|Confirm buses/)).toHaveText(['Hand out water']);
});

test('a lead creates, edits and deletes a task', async ({ phone, lead, supervisor }) => {
  await phone.signIn(lead);
  await phone.openTab('Tasks');
  await phone.pressButton('New task');
  await phone.fillField('Title', 'Count wheelchairs');
  await openPicker(phone, 'Kind');
  await phone.chooseOption('Internal');
  await openPicker(phone, 'Assignee');
  await phone.fillField('Search', 'omar');
  await phone.chooseOption(/Omar Saleh/);
  await pickDateTime(phone, 'Due', '2099-04-21T10:00');
  await phone.pressButton('Save');
  await phone.pressText('Count wheelchairs');
  await phone.pressButton('Edit');
  await phone.chooseOption('High');
  await phone.pressButton('Save');
  await phone.pressButton('Delete');
  expect(await listItems(lead, '/tasks')).toMatchObject([
    {
      kind: 'internal',
      assigneeId: supervisor.staff.id,
      dueAt: '2099-04-21T07:00:00.000Z',
      priority: 'high',
    },
  ]);
  await phone.pressButton('Delete');
  await expect(phone.getText('No tasks yet')).toBeVisible();
});

test('status changes made after an offline cold start reach the server in order', async ({
  phone,
  lead,
  supervisor,
}) => {
  const task = await createTestTask(lead, { assigneeId: supervisor.staff.id });
  await phone.signIn(supervisor);
  await phone.openTab('Tasks');
  await expect(phone.getText('1 open · 0 delayed')).toBeVisible();
  await phone.setOffline(true);
  await phone.launch('/tasks');
  await phone.pressText('Confirm buses');
  for (const buttonName of ['Start task', 'Suspend', 'Resume task', 'Mark done', 'Mark done']) {
    await phone.pressButton(buttonName);
  }
  await expect(phone.getText('Offline – 4 changes waiting')).toBeVisible();
  await phone.setOffline(false);
  await expect
    .poll(async () =>
      (await lead.get(`/tasks/${task.id}`)).body.events.map((event) => event.toStatus),
    )
    .toEqual(['inProgress', 'suspended', 'inProgress', 'done']);
});

test('a comment appears in the timeline', async ({ phone, lead, supervisor }) => {
  const task = await createTestTask(lead);
  await phone.signIn(supervisor);
  await phone.launch(`/tasks/${task.id}`);
  await phone.pressButton('Comment');
  await phone.fillField('Your comment', 'Buses are at gate 4');
  await phone.pressButton('Post comment');
  await expect(phone.getText(/· Omar Saleh$/)).toBeVisible();
  await expect(phone.getText('Buses are at gate 4')).toBeVisible();
});

test('in Arabic each bar stands over its own label', async ({ addPhone, lead }) => {
  for (const kind of ['program', 'program', 'internal']) await createTestTask(lead, { kind });
  const phone = await addPhone('ar');
  await phone.signIn(lead);
  await phone.launch('/tasks/dashboard');
  const bars = phone.page.getByTestId(/^bar-chart-bar/);
  await bars.first().waitFor({ state: 'attached' });
  const barBoxes = await bars.evaluateAll((elements) =>
    elements.map((element) => element.getBoundingClientRect().toJSON()),
  );
  const [tallestBar] = barBoxes.sort((first, second) => second.height - first.height);
  const columnBox = await phone.getButton('البرنامج: 2').boundingBox();
  const centerOffset = tallestBar.x + tallestBar.width / 2 - (columnBox.x + columnBox.width / 2);
  expect(Math.abs(centerOffset)).toBeLessThan(5);
});
