import { screen } from 'expo-router/testing-library';
import { buildPage, buildStaff } from '../support/builders';
import { pressButton, renderScreen } from '../support/renderScreen';
import { buildMeeting } from '../support/teamBuilders';

async function renderMeeting(fields, staff = buildStaff()) {
  const meeting = buildMeeting(fields);
  const phone = await renderScreen(`/meetings/${meeting.id}`, {
    staff,
    responses: { [`GET /meetings/${meeting.id}`]: meeting },
  });
  await screen.findByText(meeting.title);
  return phone;
}

test('no meetings links an admin to Admin', async () => {
  await renderScreen('/meetings', {
    staff: buildStaff({ role: 'admin' }),
    responses: { 'GET /meetings': buildPage([]) },
  });
  expect(await screen.findByText('No meetings scheduled')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open Admin' })).toBeOnTheScreen();
});

test('an item shows its date, Riyadh times, status and participant count', async () => {
  await renderScreen('/meetings', { responses: { 'GET /meetings': buildPage([buildMeeting()]) } });
  expect(await screen.findByRole('button', { name: /Shift hand-over/ })).toHaveTextContent(
    /21Apr.*18:00–18:20Gate 4.*Scheduled1 participant/,
  );
});

test('an https location opens as a link', async () => {
  const { device } = await renderMeeting({ place: 'Https://meet.test/Room' });
  const openUrl = jest.spyOn(device.systemLinks, 'openUrl');
  await pressButton(/Open the meeting link/);
  expect(openUrl).toHaveBeenCalledWith('https://meet.test/Room');
});

test('a location with another scheme stays text', async () => {
  await renderMeeting({ place: 'http://meet.test/room' });
  expect(screen.queryByRole('button', { name: /Open the meeting link/ })).toBeNull();
});

test('a participant can change the status but not edit or delete', async () => {
  await renderMeeting({});
  expect(screen.getByRole('button', { name: 'Start meeting' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Edit|Delete/ })).toBeNull();
});

test('removing the last participant blocks the save', async () => {
  await renderMeeting({}, buildStaff({ role: 'lead' }));
  await pressButton('Edit');
  await pressButton('Remove Omar Saleh');
  await pressButton('Save');
  expect(await screen.findByText(/at least one person besides the organizer/)).toBeOnTheScreen();
});
