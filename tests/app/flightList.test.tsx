import { act, screen } from 'expo-router/testing-library';
import { ListItem } from '../../src/components/ui/ListItem';
import { enqueueReceive } from '../../src/services/reception/enqueuePilgrimOps';
import { buildPilgrim, TEST_FLIGHT } from '../support/builders';
import { renderScreen } from '../support/renderScreen';

jest.mock('../../src/components/ui/ListItem', () => ({
  ListItem: jest.fn(jest.requireActual('../../src/components/ui/ListItem').ListItem),
}));

test("one receive re-renders only that pilgrim's row", async () => {
  const pilgrims = Array.from({ length: 5 }, (_, index) =>
    buildPilgrim({ fullName: `Pilgrim ${index}` }),
  );
  const { services } = await renderScreen(`/flights/${TEST_FLIGHT.id}`, {
    pilgrims,
    isOffline: true,
  });
  await screen.findByText('Pilgrim 4');
  ListItem.mockClear();
  await act(() => enqueueReceive(services, pilgrims[2]));
  expect(new Set(ListItem.mock.calls.map(([props]) => props.title))).toEqual(
    new Set(['Pilgrim 2']),
  );
});
