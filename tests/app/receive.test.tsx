import { act, screen } from 'expo-router/testing-library';
import { buildPilgrim } from '../support/builders';
import { fillField, pressButton, pressText, renderScreen } from '../support/renderScreen';
import { scanCard } from '../support/scanCard';

const pilgrim = buildPilgrim({ cardCode: 'C-0001' });

const renderReceive = (options = {}) =>
  renderScreen('/receive', {
    pilgrims: [pilgrim],
    responses: { 'GET /pilgrims/lookup': { items: [] } },
    ...options,
  });

async function findByNumber(text) {
  await fillField('Passport number', text);
  await pressButton('Find pilgrim');
}

test('a card that is still in view after going back does not open its pilgrim again', async () => {
  await renderReceive();
  await scanCard('C-0001', 1);
  await act(() => jest.advanceTimersByTimeAsync(10_000));
  await pressButton('Back');
  await scanCard('C-0001', 100);
  expect(screen.queryByText('Mark received')).toBeNull();
});

test('the camera is off while another tab is focused', async () => {
  await renderReceive();
  expect(screen.getByTestId('camera')).toBeOnTheScreen();
  await pressText('More');
  expect(screen.queryByTestId('camera', { includeHiddenElements: true })).toBeNull();
});

test('a denied camera is replaced by "Open settings"', async () => {
  const { device } = await renderReceive({
    cameraPermission: { status: 'denied', granted: false, canAskAgain: false },
  });
  const openAppSettings = jest.spyOn(device.systemLinks, 'openAppSettings');
  await pressButton('Open settings');
  expect(openAppSettings).toHaveBeenCalled();
  expect(screen.queryByTestId('camera')).toBeNull();
});

test('a typed card code opens its pilgrim although it is no passport number', async () => {
  await renderReceive();
  await findByNumber('c-0001');
  expect(await screen.findByText('Mark received')).toBeOnTheScreen();
});

test("a card code wins over another pilgrim's equal passport number", async () => {
  await renderReceive({
    pilgrims: [
      pilgrim,
      buildPilgrim({ fullName: 'Card Holder', passportNo: null, cardCode: pilgrim.passportNo }),
    ],
  });
  await findByNumber(pilgrim.passportNo);
  expect(await screen.findByRole('heading', { name: 'Card Holder' })).toBeOnTheScreen();
});

test.each([
  ['ZZ9999999', 'No pilgrim found'],
  ['Z-9', 'A passport number has 6–12 letters and digits.'],
])('the unknown number %s shows %j', async (text, expectedMessage) => {
  await renderReceive();
  await findByNumber(text);
  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test("after 3 seconds without an answer, a miss says that only this phone's list was searched", async () => {
  await renderReceive({
    responses: { 'GET /pilgrims/lookup': () => new Promise(() => undefined) },
  });
  await findByNumber('ZZ9999999');
  await act(() => jest.advanceTimersByTimeAsync(3000));
  expect(screen.getByText(/only this phone’s list was searched/)).toBeOnTheScreen();
});
