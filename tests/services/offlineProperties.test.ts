import * as fc from 'fast-check';
import {
  createMany,
  createTestFlight,
  createTestPilgrim,
} from '../../server/tests/support/factories';
import { NETWORKS, setUpBackend } from '../support/testPhone';

const PROPERTY_OPTIONS = { seed: 1448, numRuns: 20 };
const PILGRIM_COUNT = 5;

const backend = setUpBackend();

function generateSteps(actionNames: string[]) {
  const step = fc.record({
    action: fc.constantFrom(...actionNames),
    pilgrimIndex: fc.nat(PILGRIM_COUNT - 1),
    network: fc.constantFrom(...Object.keys(NETWORKS)),
  });
  return fc.array(step, { minLength: 8, maxLength: 24 });
}

/** `startRefresh` does not await its refresh, so that a later step can interrupt it. */
const PHONE_ACTIONS = {
  relaunch: ({ phone }) => phone.relaunch(),
  startRefresh: ({ phone }) => void phone.synchronize(),
};

async function runSteps(steps, actions, context) {
  for (const { action, pilgrimIndex, network } of steps) {
    context.phone.network = NETWORKS[network];
    await actions[action]({ ...context, pilgrim: context.pilgrims[pilgrimIndex] });
  }
  await context.phone.reconnect();
}

test('every confirmed receive reaches the server exactly once or is shown as rejected', async () => {
  const actions = {
    ...PHONE_ACTIONS,
    receive: ({ phone, pilgrim }) => phone.receiveAll([pilgrim]),
    receiveElsewhere: ({ pilgrim }) => backend.admin.post(`/pilgrims/${pilgrim.id}/receive`),
  };
  const property = fc.asyncProperty(
    generateSteps([...Object.keys(actions), 'receive', 'receive']),
    async (steps) => {
      const pilgrims = await backend.createFlightOfPilgrims(PILGRIM_COUNT);
      const phone = await backend.startPhone();
      await runSteps(steps, actions, { phone, pilgrims });

      for (const [pilgrimIndex, pilgrim] of pilgrims.entries()) {
        const confirmedCount = steps.filter(
          (step) => step.action === 'receive' && step.pilgrimIndex === pilgrimIndex,
        ).length;
        const savedEvents = (await backend.listEvents(pilgrim)).filter(
          (event) => event.byStaff === backend.supervisor.staff.id,
        );
        const rejectedOps = phone
          .listOps()
          .filter((op) => op.recordId === pilgrim.id && op.outcome.status === 'rejected');
        expect(savedEvents.length + rejectedOps.length).toBe(confirmedCount);
      }
    },
  );
  await fc.assert(property, PROPERTY_OPTIONS);
});

test('after any edits and interrupted refreshes the cache equals a fresh download', async () => {
  const { admin } = backend;
  const [todaysFlight, futureFlight] = await createMany(2, (index) =>
    createTestFlight(admin, index ? { scheduledArrival: '2040-01-01T00:00:00Z' } : {}),
  );
  const patchWith =
    (fields) =>
    ({ pilgrim }) =>
      admin.patch(`/pilgrims/${pilgrim.id}`, fields);
  const actions = {
    ...PHONE_ACTIONS,
    create: ({ pilgrim }) => createTestPilgrim(admin, { flightId: pilgrim.flightId }),
    delete: ({ pilgrim }) => admin.delete(`/pilgrims/${pilgrim.id}`),
    receive: ({ pilgrim }) => admin.post(`/pilgrims/${pilgrim.id}/receive`),
    undoReceive: ({ pilgrim }) => admin.post(`/pilgrims/${pilgrim.id}/undo-receive`),
    rename: patchWith({ fullName: 'Renamed' }),
    moveWithinToday: patchWith({ flightId: todaysFlight.id }),
    moveToAnotherDay: patchWith({ flightId: futureFlight.id }),
    removeFlight: patchWith({ flightId: null }),
  };
  const listSorted = (phone) =>
    phone.listCachedPilgrims().sort((first, second) => first.id.localeCompare(second.id));
  const property = fc.asyncProperty(generateSteps(Object.keys(actions)), async (steps) => {
    const pilgrims = await backend.createFlightOfPilgrims(PILGRIM_COUNT);
    const phone = await backend.startPhone();
    await runSteps(steps, actions, { phone, pilgrims });
    await phone.relaunch();
    expect(listSorted(phone)).toEqual(listSorted(await backend.startPhone()));
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});
