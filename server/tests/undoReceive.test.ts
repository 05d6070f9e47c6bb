import { expect } from 'vitest';
import { createTestPilgrim, createTestRoom, signInAsSupervisor } from './support/factories.ts';
import { matchError, test as baseTest } from './support/fixtures.ts';

const RECEIVED_AT = '2026-04-21T07:00:00.000Z';
const RECEIVE_OP_ID = 'receive-key';

const test = baseTest.extend('pilgrim', async ({ admin, supervisor }) => {
  const { id } = await createTestPilgrim(admin);
  return (
    await supervisor.post(
      `/pilgrims/${id}/receive`,
      { receivedAt: RECEIVED_AT },
      { 'Idempotency-Key': RECEIVE_OP_ID },
    )
  ).body;
});

const undo = (client, pilgrim, input = {}) =>
  client.post(`/pilgrims/${pilgrim.id}/undo-receive`, input);

test('the receiver may undo at 5 minutes, however late the undo is sent', async ({
  supervisor,
  pilgrim,
}) => {
  const { body } = await undo(supervisor, pilgrim, {
    receiveOpId: RECEIVE_OP_ID,
    undoneAt: '2026-04-21T07:05:00Z',
  });
  expect(body).toMatchObject({ status: 'expected', receivedAt: null, receivedBy: null });
});

test('the receiver may not undo after 5 minutes', async ({ supervisor, pilgrim }) => {
  expect(await undo(supervisor, pilgrim, { undoneAt: '2026-04-21T07:05:01Z' })).toMatchObject(
    matchError(403, 'UNDO_NOT_PERMITTED'),
  );
});

test('another supervisor may not undo', async ({ admin, pilgrim }) => {
  expect(
    await undo(await signInAsSupervisor(admin), pilgrim, { undoneAt: RECEIVED_AT }),
  ).toMatchObject(matchError(403, 'UNDO_NOT_PERMITTED'));
});

test("a lead's undo is kept in the history", async ({ lead, pilgrim }) => {
  await undo(lead, pilgrim);
  expect((await lead.get(`/pilgrims/${pilgrim.id}/events`)).body.items).toMatchObject([
    { kind: 'receiveUndone' },
    { kind: 'received' },
  ]);
});

test.for([{ receiveOpId: 'another-key' }, { receivedAt: '2026-04-21T06:00:00Z' }])(
  'an undo of %o changes nothing while another receive stands',
  async (input, { lead, pilgrim }) => {
    expect(await undo(lead, pilgrim, input)).toMatchObject(matchError(409, 'RECEIVE_CHANGED'));
    expect((await lead.get(`/pilgrims/${pilgrim.id}`)).body).toEqual(pilgrim);
  },
);

test('returns 409 PILGRIM_HOUSED once the pilgrim has a room', async ({ admin, pilgrim }) => {
  await admin.post('/stays', { pilgrimId: pilgrim.id, roomId: (await createTestRoom(admin)).id });
  expect(await undo(admin, pilgrim)).toMatchObject(matchError(409, 'PILGRIM_HOUSED'));
});
