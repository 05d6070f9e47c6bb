import { screen } from 'expo-router/testing-library';
import { getCountryNames } from '../../src/i18n/countries';
import { buildPilgrim } from '../support/builders';
import { pressButton, renderScreen } from '../support/renderScreen';

jest.mock('../../src/i18n/countries');

test('a render error shows the recovery screen and keeps the queue', async () => {
  jest.spyOn(console, 'error').mockReturnValue();
  getCountryNames.mockReturnValue({});
  const pilgrim = buildPilgrim();
  await renderScreen(`/pilgrims/${pilgrim.id}`, { pilgrims: [pilgrim], isOffline: true });

  getCountryNames.mockImplementation(() => {
    throw new Error('Render failure');
  });
  await pressButton('Mark received');
  expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();

  getCountryNames.mockReturnValue({});
  await pressButton('Try again');
  expect(await screen.findByText('Offline – 1 change waiting')).toBeOnTheScreen();
});
