import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { buildPage, buildPilgrim } from '../support/builders';
import {
  buildHotelResponses,
  buildOccupant,
  buildRoom,
  TEST_HOTEL,
} from '../support/housingBuilders';
import { pressButton, pressText, renderScreen } from '../support/renderScreen';

const woman = buildOccupant(buildPilgrim({ fullName: 'Ratna Sari' }));
const otherWoman = buildOccupant(buildPilgrim({ fullName: 'Wulan Putri' }));
const man = buildOccupant(buildPilgrim({ fullName: 'Agus Salim', gender: 'm' }));
const responses = {
  ...buildHotelResponses([
    buildRoom('501', { occupants: [woman] }),
    buildRoom('502', { occupants: [otherWoman] }),
    buildRoom('503', { occupants: [man], gender: 'm' }),
  ]),
  'GET /stays': buildPage([
    { ...woman, roomId: 'room-501', roomNumber: '501', hotelName: TEST_HOTEL.name },
  ]),
};
const renderHotel = () => renderScreen(`/housing/hotels/${TEST_HOTEL.id}`, { responses });
const renderSwap = (stayId) =>
  renderScreen(`/housing/swap/${stayId}?hotelId=${TEST_HOTEL.id}`, { responses });

test('shows the free beds for men, women and families', async () => {
  await renderHotel();
  expect(await screen.findByLabelText('Men: 1')).toBeOnTheScreen();
  expect(screen.getByLabelText('Women: 2')).toBeOnTheScreen();
  expect(screen.getByLabelText('Family: 0')).toBeOnTheScreen();
});

test('a room in the grid opens its occupants', async () => {
  await renderHotel();
  await pressButton('Room 503 · Men · 1 of 2');
  expect(await screen.findByText('Agus Salim')).toBeOnTheScreen();
});

test("shares the hotel's rooming list as CSV", async () => {
  const { device } = await renderHotel();
  const shareCsv = jest.spyOn(device.fileSharing, 'shareCsv');
  await pressButton('Share rooming list');
  await pressButton('Share as CSV');
  await waitFor(() =>
    expect(shareCsv).toHaveBeenCalledWith(
      'Rooming-list-Dar-Al-Safwa',
      '\uFEFFRoom,Full name,Gender,Nationality,Passport or ID,Group,Hotel\r\n501,Ratna Sari,Female,Indonesia,AB1234567,,Dar Al Safwa',
    ),
  );
});

test('a swap offers only pilgrims whose room suits both', async () => {
  await renderSwap(woman.stayId);
  expect(await screen.findByRole('radio')).toHaveTextContent(/Wulan Putri/);
});

test('a swap of a closed stay says that the pilgrim has left', async () => {
  await renderSwap('closed-stay');
  expect(await screen.findByText('This pilgrim has left that room')).toBeOnTheScreen();
});

describe('a sheet inside a sheet', () => {
  const listModals = () => screen.container.queryAll((element) => element.type === 'Modal');

  beforeEach(async () => {
    await renderHotel();
    await pressButton('Room 503 · Men · 1 of 2');
    await pressButton(/^Agus Salim/);
    await pressButton('Check out');
    await screen.findByRole('button', { name: 'Confirm check-out' });
  });

  test('shares one native modal', () => {
    expect(listModals()).toHaveLength(1);
  });

  test('hides the covered sheet from screen readers', () => {
    expect(screen.queryByRole('button', { name: 'Check out' })).toBeNull();
  });

  test('is the only one that Android Back closes', async () => {
    await fireEvent(listModals()[0], 'requestClose');
    expect(screen.queryByRole('button', { name: 'Confirm check-out' })).toBeNull();
    expect(screen.getByRole('button', { name: 'Check out' })).toBeOnTheScreen();
  });
});

test('a failed refresh keeps the bed counts and says that a connection is needed', async () => {
  const { server, services } = await renderScreen('/housing', {
    responses: { 'GET /hotels': buildPage([TEST_HOTEL]) },
  });
  await pressText('Hotels');
  await screen.findByText(TEST_HOTEL.name);
  server.isOffline = true;
  await act(() => services.queryClient.invalidateQueries());
  expect(await screen.findByText('Connection needed')).toBeOnTheScreen();
  expect(screen.getByText(TEST_HOTEL.name)).toBeOnTheScreen();
});
