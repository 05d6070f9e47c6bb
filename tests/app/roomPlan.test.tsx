import { act, fireEvent, screen } from 'expo-router/testing-library';
import { restartQueries } from '../../src/services/restartQueries';
import { buildPilgrim } from '../support/builders';
import { buildHotelResponses, buildRoom, TEST_HOTEL } from '../support/housingBuilders';
import { buildErrorResponse } from '../support/mockHttpTransport';
import { pressButton, pressText, renderScreen } from '../support/renderScreen';

const assigned = buildPilgrim({ fullName: 'Ratna Sari', status: 'received' });
const withoutBed = buildPilgrim({ fullName: 'Wulan Putri', status: 'received' });
const notReceived = buildPilgrim({ fullName: 'Dewi Lestari' });
const pilgrims = [assigned, withoutBed, notReceived];

const plan = {
  assignments: [{ pilgrimId: assigned.id, roomId: 'room-501', expectedStayId: null }],
  unassigned: [
    { pilgrimId: withoutBed.id, code: 'NO_ELIGIBLE_ROOM' },
    { pilgrimId: notReceived.id, code: 'PILGRIM_NOT_RECEIVED' },
  ],
  pilgrims: pilgrims.map(({ id, ...fields }) => ({ ...fields, pilgrimId: id, openStayId: null })),
};

function renderPlan({ responses = {}, ...options } = {}) {
  const rooms = [buildRoom('501', { capacity: 1 }), buildRoom('502', { gender: 'm' })];
  return renderScreen(`/housing/plan/${TEST_HOTEL.id}?pilgrimIds=${pilgrims.map(({ id }) => id)}`, {
    pilgrims,
    responses: {
      ...buildHotelResponses(rooms),
      'POST /stays/plan': plan,
      'POST /stays/batch': { items: [] },
      ...responses,
    },
    ...options,
  });
}

const listRequests = (server, route) =>
  server.requests.filter((request) => request.route === route);

async function openRoomOptions() {
  await pressText('Room 501');
  await pressButton(/^Ratna Sari/);
}

test('names whoever is left out, with the reason', async () => {
  await renderPlan();
  expect(await screen.findByText('1 pilgrim has no suitable bed here')).toBeOnTheScreen();
  expect(screen.getByText('Wulan Putri')).toBeOnTheScreen();
  expect(screen.getByText('1 pilgrim is not received yet and is left out')).toBeOnTheScreen();
  expect(screen.getByText('Dewi Lestari')).toBeOnTheScreen();
});

test('a bed freed in the plan can go to a pilgrim who had none', async () => {
  const { server } = await renderPlan();
  await openRoomOptions();
  await pressButton('Leave out of this plan');
  await fireEvent.press(screen.getAllByRole('button', { name: 'Review' })[0]);
  await pressButton(/^Wulan Putri/);
  await pressText('Room 501');
  await pressButton('Check in 1 pilgrim');
  await screen.findByText('1 pilgrim housed at Dar Al Safwa');
  expect(listRequests(server, 'POST /stays/batch')[0].body.assignments).toEqual([
    { pilgrimId: withoutBed.id, roomId: 'room-501', expectedStayId: null },
  ]);
});

test('reassigning to an ineligible room shows the refusal', async () => {
  await renderPlan();
  await openRoomOptions();
  await pressText('Room 502');
  expect(await screen.findByText('This room is for the other gender')).toBeOnTheScreen();
});

test('leaving an edited plan asks before discarding it', async () => {
  await renderPlan();
  await openRoomOptions();
  await pressButton('Leave out of this plan');
  await pressButton('Back');
  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('a plan under review is not requested again when queries are invalidated', async () => {
  const { server, services } = await renderPlan();
  await screen.findByText('Room 501');
  await act(() => services.queryClient.invalidateQueries());
  expect(listRequests(server, 'POST /stays/plan')).toHaveLength(1);
});

test('a batch with an unknown outcome is resent with the same idempotency key', async () => {
  const respondToBatch = jest
    .fn()
    .mockRejectedValueOnce(new Error('Network Error'))
    .mockResolvedValue({ items: [] });
  const { server } = await renderPlan({ responses: { 'POST /stays/batch': respondToBatch } });
  await pressButton('Check in 1 pilgrim');
  await screen.findByText(/^Connection needed/);
  await pressButton('Check in 1 pilgrim');
  await screen.findByText('1 pilgrim housed at Dar Al Safwa');
  const keys = listRequests(server, 'POST /stays/batch').map(
    ({ headers }) => headers['Idempotency-Key'],
  );
  expect(keys).toEqual([expect.any(String), keys[0]]);
});

test('names a pilgrim whose stay changed and offers a new plan', async () => {
  const refusal = buildErrorResponse(409, 'STAY_CHANGED', { pilgrimId: assigned.id });
  await renderPlan({ responses: { 'POST /stays/batch': refusal } });
  await pressButton('Check in 1 pilgrim');
  expect(await screen.findByText(/^Ratna Sari · Someone else has just changed/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Make a new plan' })).toBeOnTheScreen();
});

test("requests no plan while a member's receive is still queued", async () => {
  const { server } = await renderPlan({
    beforeLaunch: ({ queue }) =>
      queue.enqueuePendingOp({
        kind: 'receivePilgrim',
        payload: {},
        recordId: notReceived.id,
        recordLabel: notReceived.fullName,
      }),
  });
  expect(await screen.findByText('Connection needed')).toBeOnTheScreen();
  expect(listRequests(server, 'POST /stays/plan')).toEqual([]);
});

test('restarting queries during a replan does not restore the refused plan', async () => {
  const refusal = buildErrorResponse(409, 'ROOM_FULL', { roomNumber: '501' });
  const { server, services } = await renderPlan({ responses: { 'POST /stays/batch': refusal } });
  await pressButton('Check in 1 pilgrim');
  const newPlan = Promise.withResolvers();
  server.responses['POST /stays/plan'] = () => newPlan.promise;
  await pressButton('Make a new plan');
  await act(() => restartQueries(services.queryClient, { queryKey: [] }));
  newPlan.resolve({ ...plan, assignments: [{ pilgrimId: assigned.id, roomId: 'room-502' }] });
  expect(await screen.findByText('Room 502')).toBeOnTheScreen();
});
