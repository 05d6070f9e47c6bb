import { fireEvent, screen } from 'expo-router/testing-library';
import { buildPilgrim } from '../support/builders';
import { buildErrorResponse } from '../support/mockHttpTransport';
import { fillField, pressButton, pressText, renderScreen } from '../support/renderScreen';

const pilgrim = buildPilgrim({ guideName: 'Hendra Wijaya', guidePhone: '+966 50 000 1234' });
const renderPilgrim = (options = {}) =>
  renderScreen(`/pilgrims/${pilgrim.id}`, { pilgrims: [pilgrim], isOffline: true, ...options });

test('a second tap while the op is being stored queues nothing', async () => {
  const { device } = await renderPilgrim();
  const setItem = jest
    .spyOn(device.keyValueStorage, 'setItem')
    .mockReturnValueOnce(new Promise((resolve) => setTimeout(resolve, 100)));
  const button = screen.getByRole('button', { name: 'Mark received' });
  await fireEvent.press(button);
  await fireEvent.press(button);
  await screen.findByText('Offline – 1 change waiting');
  expect(setItem).not.toHaveBeenCalledWith('pendingOps/2', expect.anything());
});

test('a failed storage write shows an error instead of a confirmation', async () => {
  const { device } = await renderPilgrim();
  jest.spyOn(device.keyValueStorage, 'setItem').mockRejectedValue(new Error('disk is full'));
  await pressButton('Mark received');
  expect(await screen.findByText(/nothing was saved/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Mark received' })).toBeOnTheScreen();
});

test('the guide row dials the guide', async () => {
  const { device } = await renderPilgrim();
  const openUrl = jest.spyOn(device.systemLinks, 'openUrl');
  await pressButton('Call Hendra Wijaya');
  expect(openUrl).toHaveBeenCalledWith('tel:+966500001234');
});

test('an issue reported offline shows as a note', async () => {
  await renderPilgrim();
  await pressButton('Report issue');
  await pressText('Baggage');
  await fillField('What happened?', 'Lost suitcase');
  await pressButton('Send report');
  expect(await screen.findByText('Lost suitcase')).toBeOnTheScreen();
});

test('leaving a half-written report asks before discarding it', async () => {
  await renderPilgrim();
  await pressButton('Report issue');
  await fillField('What happened?', 'Lost');
  await pressButton('Back');
  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('says that a deleted pilgrim is gone', async () => {
  await renderPilgrim({
    isOffline: false,
    responses: { [`GET /pilgrims/${pilgrim.id}`]: buildErrorResponse(404, 'NOT_FOUND') },
  });
  expect(await screen.findByText('No longer available')).toBeOnTheScreen();
});

test('housing says "Connection needed" offline', async () => {
  await renderPilgrim();
  await pressButton('Mark received');
  await screen.findByText(/^Received at/);
  await pressButton('House pilgrim');
  await pressText('Makkah');
  expect(await screen.findByText('Connection needed')).toBeOnTheScreen();
});
