import { act, screen } from 'expo-router/testing-library';
import { buildFlight, buildPilgrim, buildStaff, TEST_FLIGHT } from '../support/builders';
import { pressButton, pressText, renderScreen } from '../support/renderScreen';

test('shows the six counts of the cached day after an offline launch', async () => {
  await renderScreen('/', {
    pilgrims: [buildPilgrim(), buildPilgrim({ status: 'housed', groupName: 'Solo 1' })],
    isOffline: true,
  });
  for (const label of [
    'Flights: 1',
    'Expected: 2',
    'Received: 1',
    'Housed: 1',
    'Individuals: 1',
    'Guides: 2',
  ]) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
});

test('shows the Gregorian and Hijri dates', async () => {
  await renderScreen('/');
  expect(screen.getByText('Wed 21 Apr · 14 Dhu al-Qa‘dah 1448')).toBeOnTheScreen();
});

test("lists last night's cached flight without counting it", async () => {
  await renderScreen('/', { flights: [buildFlight({ arrivalAt: '2027-04-20T20:30:00.000Z' })] });
  expect(screen.getByText('Yesterday')).toBeOnTheScreen();
  expect(screen.getByLabelText('Flights: 0')).toBeOnTheScreen();
});

test.each([
  ['admin', 1],
  ['supervisor', 0],
])('"No flights today" gives the role %s %i links to Admin', async (role, expectedCount) => {
  await renderScreen('/', { flights: [], staff: buildStaff({ role }) });
  expect(screen.getByText('No flights today')).toBeOnTheScreen();
  expect(screen.queryAllByText('Open Admin')).toHaveLength(expectedCount);
});

test('refreshes every 30 seconds', async () => {
  const { server } = await renderScreen('/');
  await act(() => jest.advanceTimersByTimeAsync(1000));
  server.requests.length = 0;
  await act(() => jest.advanceTimersByTimeAsync(60_000));
  expect(server.requests.filter((request) => request.route === 'GET /sync/delta')).toHaveLength(2);
});

test('requests a picked date in ASCII while the app is in Arabic', async () => {
  const { server } = await renderScreen('/', {
    beforeLaunch: ({ preferences }) => preferences.changeLanguage('ar'),
  });
  await pressButton('اختر التاريخ');
  await pressText('14');
  expect(server.requests.at(-1)).toMatchObject({
    route: 'GET /dashboard',
    params: { date: '2027-04-14' },
  });
});

test("a flight's list says when it differs from the expected count", async () => {
  await renderScreen('/', {
    flights: [{ ...TEST_FLIGHT, expectedCount: 3 }],
    pilgrims: [buildPilgrim()],
  });
  await pressText('XY412');
  expect(await screen.findByText('The flight expects 3, but its list has 1')).toBeOnTheScreen();
});
