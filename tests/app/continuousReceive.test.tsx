import { act, fireEvent, screen } from 'expo-router/testing-library';
import { encodeBoardingPass } from '../support/boardingPasses';
import { buildFlight, buildPilgrim, TEST_FLIGHT } from '../support/builders';
import { buildErrorResponse } from '../support/mockHttpTransport';
import { pressButton, pressText, renderScreen } from '../support/renderScreen';
import { scanCard } from '../support/scanCard';

const OTHER_FLIGHT = buildFlight({ flightCode: 'XY207' });

const buildPilgrims = (pilgrimCount, fields = {}) =>
  Array.from({ length: pilgrimCount }, (_, index) =>
    buildPilgrim({ fullName: `Pilgrim ${index}`, cardCode: `C-${index}`, ...fields }),
  );

async function startScanningOffline(pilgrims) {
  const { device, server, services } = await renderScreen('/receive', {
    flights: [TEST_FLIGHT, OTHER_FLIGHT],
    pilgrims,
    isOffline: true,
  });
  const playSignal = jest.spyOn(device.scanFeedback, 'playSignal');
  await pressText('Continuous');
  await pressText('XY412');
  return {
    device,
    server,
    listSignals: () => playSignal.mock.calls.flat(),
    listQueuedNames: () => services.queue.listWaitingOps().map((op) => op.recordLabel),
  };
}

test('450 cards scanned offline with no tap queue 450 ops and no "Already received"', async () => {
  const pilgrims = buildPilgrims(450);
  const { listSignals, listQueuedNames } = await startScanningOffline(pilgrims);
  for (const { cardCode } of pilgrims) await scanCard(cardCode, 3);
  expect(listQueuedNames()).toEqual(pilgrims.map((pilgrim) => pilgrim.fullName));
  expect(listSignals()).toEqual(Array(450).fill('received'));
  expect(screen.getByText('Offline – 450 changes waiting')).toBeOnTheScreen();
}, 600_000);

test('a card presented again later is "Already received"', async () => {
  const { listSignals } = await startScanningOffline(buildPilgrims(1));
  await scanCard('C-0');
  await act(() => jest.advanceTimersByTimeAsync(5000));
  await scanCard('C-0');
  expect(screen.getByText('Already received')).toBeOnTheScreen();
  expect(listSignals()).toEqual(['received', 'alreadyReceived']);
});

test('a wheelchair need is shown with the result', async () => {
  await startScanningOffline(buildPilgrims(1, { needsWheelchair: true }));
  await scanCard('C-0');
  expect(screen.getByText('Needs a wheelchair')).toBeOnTheScreen();
});

test.each([
  ['Receive anyway', ['Pilgrim 0']],
  ['Skip', []],
])(
  "another flight's card waits for a decision, and %s queues %j",
  async (buttonName, expectedNames) => {
    const { listQueuedNames } = await startScanningOffline(
      buildPilgrims(1, { flightId: OTHER_FLIGHT.id }),
    );
    await scanCard('C-0');
    expect(listQueuedNames()).toEqual([]);
    await pressButton(buttonName);
    await act(() => jest.advanceTimersByTimeAsync(0));
    expect(listQueuedNames()).toEqual(expectedNames);
  },
);

test.each([
  ['a URL', 'https://example.test/menu', 'This is not a pilgrim’s card or a boarding pass.'],
  ['4 KB of text', 'q7#Z'.repeat(1024), 'This is not a pilgrim’s card or a boarding pass.'],
  [
    'a boarding pass for another day',
    encodeBoardingPass('PILGRIM/', '2027-04-10'),
    'This boarding pass is for XY412 · 10 Apr.',
  ],
])('%s gets a clear message and receives nobody', async (_description, text, expectedMessage) => {
  const { listQueuedNames } = await startScanningOffline(buildPilgrims(1));
  await scanCard(text);
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(listQueuedNames()).toEqual([]);
});

test('a failed storage write shows "Not saved" instead of "Received"', async () => {
  const { device, listSignals } = await startScanningOffline(buildPilgrims(1));
  jest.spyOn(device.keyValueStorage, 'setItem').mockRejectedValue(new Error('disk is full'));
  await scanCard('C-0');
  expect(screen.getByText('Not saved')).toBeOnTheScreen();
  expect(listSignals()).not.toContain('received');
});

test('two codes that a fast hardware scanner concatenated are received separately', async () => {
  const { listQueuedNames } = await startScanningOffline(buildPilgrims(2));
  for (const text of ['C-0', 'C-0C-1'])
    await fireEvent(screen.getByLabelText('Number or hand scanner'), 'submitEditing', {
      nativeEvent: { text },
    });
  await screen.findByText('2/2');
  expect(listQueuedNames()).toEqual(['Pilgrim 0', 'Pilgrim 1']);
});

test('an open question does not hold back the next card', async () => {
  const [otherFlightPilgrim, pilgrim] = buildPilgrims(2);
  const { listQueuedNames } = await startScanningOffline([
    { ...otherFlightPilgrim, flightId: OTHER_FLIGHT.id },
    pilgrim,
  ]);
  await scanCard('C-0');
  await scanCard('C-1');
  expect(listQueuedNames()).toEqual(['Pilgrim 1']);
  expect(screen.getByText('Receive anyway')).toBeOnTheScreen();
});

test('a slow lookup of an unknown code does not hold back the next card', async () => {
  const { server, listSignals } = await startScanningOffline(buildPilgrims(1));
  server.isOffline = false;
  server.responses['GET /pilgrims/lookup'] = () => new Promise(() => undefined);
  await scanCard('UNKNOWN');
  await scanCard('C-0');
  expect(listSignals()).toEqual(['received']);
});

test("a link printed beside a card's code does not replace its result", async () => {
  const { listSignals } = await startScanningOffline(buildPilgrims(1));
  await scanCard('C-0');
  await scanCard('https://operator.example');
  expect(listSignals()).toEqual(['received']);
});

test('a receive that another phone made first turns into "Already received"', async () => {
  const pilgrims = buildPilgrims(1);
  const { server } = await startScanningOffline(pilgrims);
  server.isOffline = false;
  server.responses[`POST /pilgrims/${pilgrims[0].id}/receive`] = buildErrorResponse(
    409,
    'ALREADY_RECEIVED',
  );
  await scanCard('C-0');
  expect(await screen.findByRole('heading', { name: 'Already received' })).toBeOnTheScreen();
});
