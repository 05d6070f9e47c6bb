import { act, screen } from 'expo-router/testing-library';
import { buildPage, buildPilgrim, buildStaff, TEST_FLIGHT } from '../support/builders';
import { buildErrorResponse } from '../support/mockHttpTransport';
import { fillField, pressButton, pressText, renderScreen } from '../support/renderScreen';

const renderAdmin = (url: string, responses = {}) =>
  renderScreen(url, { staff: buildStaff({ role: 'admin' }), responses });

function renderRoomRange() {
  return renderAdmin('/admin/hotels/h1/room-range', {
    'GET /hotels/h1': { id: 'h1', name: 'Dar Al Safwa' },
    'GET /rooms': buildPage([{ id: 'r1', number: '101' }]),
  });
}

test('a lead cannot open Admin', async () => {
  await renderScreen('/admin/staff', { staff: buildStaff({ role: 'lead' }) });
  expect(screen.getByText('For admins only')).toBeOnTheScreen();
});

test('marks the first unfinished set-up step as next', async () => {
  await renderAdmin('/admin', {
    'GET /setup-status': { hasFlights: true, hasPilgrims: false, hasRooms: false, hasStaff: false },
  });
  expect(
    await screen.findByRole('button', { name: /2\. Import their pilgrims/ }),
  ).toHaveTextContent(/Next/);
});

test('a new pilgrim needs an identifier', async () => {
  await renderAdmin('/admin/pilgrims/new');
  await pressButton('Save');
  expect(
    await screen.findByText('Enter a passport number, national ID or card code'),
  ).toBeOnTheScreen();
});

test('a national ID typed in Arabic-Indic digits is sent in ASCII', async () => {
  const pilgrim = buildPilgrim();
  const updatePilgrim = jest.fn(() => pilgrim);
  await renderAdmin(`/admin/pilgrims/${pilgrim.id}`, {
    [`GET /pilgrims/${pilgrim.id}`]: pilgrim,
    [`PATCH /pilgrims/${pilgrim.id}`]: updatePilgrim,
  });
  await fillField('National ID', '١٢٣٤٥٦٧٨٩٠');
  await pressButton('Save');
  await screen.findByText('Saved');
  expect(updatePilgrim.mock.calls[0][0].body).toEqual({ nationalId: '1234567890' });
});

test('a duplicate flight is reported and the input stays', async () => {
  await renderAdmin(`/admin/flights/${TEST_FLIGHT.id}`, {
    [`GET /flights/${TEST_FLIGHT.id}`]: TEST_FLIGHT,
    [`PATCH /flights/${TEST_FLIGHT.id}`]: buildErrorResponse(409, 'DUPLICATE_FLIGHT'),
  });
  await fillField('Flight number', 'XY999');
  await pressButton('Save');
  expect(await screen.findByText('This flight already exists on that date.')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('XY999')).toBeOnTheScreen();
});

test('the range preview leaves out rooms that exist', async () => {
  await renderRoomRange();
  await fillField('Last floor', '10');
  await fillField('Last room', '40');
  expect(await screen.findByText('1001 to 1040')).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Add 399 rooms' })).toBeOnTheScreen();
});

test('a range over the limit names the limit', async () => {
  await renderRoomRange();
  await fillField('Last floor', '100');
  await fillField('Last room', '40');
  await fillField('Beds per room', '4');
  await pressText('Men');
  await pressButton('Save');
  expect(await screen.findByText('Add at most 2,000 rooms at a time')).toBeOnTheScreen();
});

test("an admin assigns a guide to a group from its flight's list", async () => {
  const assignGuide = jest.fn(() => ({ pilgrimCount: 1 }));
  await renderScreen(`/flights/${TEST_FLIGHT.id}`, {
    staff: buildStaff({ role: 'admin' }),
    pilgrims: [buildPilgrim({ groupName: 'Solo 1' })],
    responses: {
      'GET /guides': buildPage([{ id: 'g1', name: 'Hendra', onDutyDate: '2027-04-21' }]),
      'POST /guides/g1/assign': assignGuide,
    },
  });
  await pressButton('Choose a guide for Solo 1');
  await pressText('Hendra');
  await screen.findByText('Hendra is now the guide of Solo 1');
  expect(assignGuide.mock.calls[0][0].body).toEqual({
    flightId: TEST_FLIGHT.id,
    groupName: 'Solo 1',
  });
});

test('an edit does not revert a field that someone else changed meanwhile', async () => {
  const updateFlight = jest.fn(() => TEST_FLIGHT);
  const { server, services } = await renderAdmin(`/admin/flights/${TEST_FLIGHT.id}`, {
    [`GET /flights/${TEST_FLIGHT.id}`]: TEST_FLIGHT,
    [`PATCH /flights/${TEST_FLIGHT.id}`]: updateFlight,
  });
  await fillField('Flight number', 'XY999');
  server.responses[`GET /flights/${TEST_FLIGHT.id}`] = { ...TEST_FLIGHT, status: 'cancelled' };
  await act(() => services.queryClient.invalidateQueries());
  await pressButton('Save');
  await screen.findByText('Saved');
  expect(updateFlight.mock.calls[0][0].body).toEqual({ flightCode: 'XY999' });
});
