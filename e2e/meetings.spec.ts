import { createTestTeam, signInAsSupervisor } from '../server/tests/support/factories';
import {
  createTestMeeting,
  getTimeInHours,
  listItems,
} from '../server/tests/support/teamFactories';
import { expect, test } from './support/fixtures';
import { pickDateTime } from './support/teamSteps';

async function fillMeetingForm(phone, endTime: string) {
  await phone.openTab('Meetings');
  await phone.pressButton('New meeting');
  await phone.fillField('Title', 'Shift hand-over');
  await pickDateTime(phone, 'Starts', '2099-04-21T10:00');
  await pickDateTime(phone, 'Ends', `2099-04-21T${endTime}`);
}

test('acceptance 8: an end before the start blocks the save with a field error', async ({
  phone,
  lead,
}) => {
  await phone.signIn(lead);
  await fillMeetingForm(phone, '09:00');
  await phone.pressButton('Add people');
  await phone.getByRole('checkbox', /Huda Nasser/).click();
  await phone.pressButton('Done');
  await phone.pressButton('Save');
  await expect(phone.getText('The end must be after the start')).toBeVisible();
  expect(await listItems(lead, '/meetings')).toEqual([]);
});

test('a lead schedules a meeting for a whole team', async ({ phone, admin, lead }) => {
  const team = await createTestTeam(admin, { name: 'Night shift' });
  for (const name of ['Maha Alharbi', 'Yusuf Bakr'])
    await signInAsSupervisor(admin, { name, teamId: team.id });
  await phone.signIn(lead);
  await fillMeetingForm(phone, '10:30');
  await phone.pressButton('Add a team');
  await phone.chooseOption(/Night shift/);
  await expect(phone.getText('Yusuf Bakr')).toBeVisible();
  await phone.pressButton('Save');
  await expect(
    phone.getButton(/Shift hand-over 10:00–10:30 Scheduled 2 participants/),
  ).toBeVisible();
});

test('a participant closes a past meeting that needs an update', async ({
  phone,
  lead,
  supervisor,
}) => {
  await createTestMeeting(lead, [supervisor], {
    startAt: getTimeInHours(-2),
    endAt: getTimeInHours(-1),
  });
  await phone.signIn(supervisor);
  await phone.openTab('Meetings');
  await phone.chooseOption('Past');
  await phone.pressText('Needs update');
  await phone.pressButton('Mark done');
  await phone.pressButton('Mark done');
  await phone.goBack();
  await expect(phone.getButton(/Morning briefing.* Done 1 participant/)).toBeVisible();
});
