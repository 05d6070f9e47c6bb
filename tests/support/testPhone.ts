import { getAdapter } from 'axios';
import { signIn, type SignedInClient } from '../../server/tests/support/apiClient';
import {
  createMany,
  createTestFlight,
  createTestPilgrim,
  signInAsSupervisor,
} from '../../server/tests/support/factories';
import { createAppServices } from '../../src/services/appServices';
import { createFakeDevice } from './fakeDevice';
import { forkTestServer, type TestServer } from './forkTestServer';

const sendHttpRequest = getAdapter('http');

/** Ways in which the network can treat a request. Assign one to `phone.network`. */
export const NETWORKS = {
  online: sendHttpRequest,
  offline: () => Promise.reject(new Error('Network Error')),
  dropsResponses: (config) => sendHttpRequest(config).then(NETWORKS.offline),
};

/** Runs the real server for a test file, and resets it before each test. Read the fields inside tests. */
export function setUpBackend() {
  const backend = {} as { server: TestServer; admin: SignedInClient; supervisor: SignedInClient };
  const phones = [];
  beforeAll(async () => {
    backend.server = await forkTestServer();
  });
  beforeEach(async () => {
    backend.admin = await signIn(backend.server.url, await backend.server.reset());
    backend.supervisor = await signInAsSupervisor(backend.admin);
  });
  afterEach(() => phones.splice(0).forEach((phone) => phone.kill()));
  afterAll(() => backend.server.stop());

  return Object.assign(backend, {
    /** Sets the clock of the server and of every phone. */
    async setNow(isoTimestamp: string) {
      jest.spyOn(Date, 'now').mockReturnValue(Date.parse(isoTimestamp));
      await backend.server.setNow(isoTimestamp);
    },
    async createFlightOfPilgrims(pilgrimCount: number) {
      const flight = await createTestFlight(backend.admin);
      return createMany(pilgrimCount, () =>
        createTestPilgrim(backend.admin, { flightId: flight.id }),
      );
    },
    listEvents: async (pilgrim) =>
      (await backend.admin.get(`/pilgrims/${pilgrim.id}/events`)).body.items,
    /** Returns a phone on which `account` has signed in and downloaded today's data. */
    async startPhone(account = backend.supervisor) {
      const phone = createTestPhone(backend.server.url);
      phones.push(phone);
      await phone.relaunch();
      await phone.signIn(account);
      return phone;
    },
  });
}

/** The app's services without screens or background triggers, talking to the real server. */
function createTestPhone(apiUrl: string) {
  let launchState = { isKilled: false };
  const phone = {
    network: NETWORKS.online,
    device: createFakeDevice(apiUrl, (config) => phone.network(config)),
    services: undefined as ReturnType<typeof createAppServices>,
    kill() {
      launchState.isKilled = true;
      phone.services?.stores.connection.setState({ isForeground: false });
      phone.services?.queue.cancelRetry();
      phone.services?.queryClient.clear();
    },
    /** Kills the running launch wherever it is, and starts a new one on the same storage. */
    async relaunch() {
      phone.kill();
      const state = { isKilled: false };
      launchState = state;
      const stopWhenKilled =
        (operation) =>
        (...args) =>
          state.isKilled ? new Promise(() => undefined) : operation(...args);
      const { keyValueStorage, httpTransport } = phone.device;
      phone.services = createAppServices({
        ...phone.device,
        httpTransport: (config) => (state.isKilled ? NETWORKS.offline() : httpTransport(config)),
        keyValueStorage: {
          ...keyValueStorage,
          setItem: stopWhenKilled((key, value) => keyValueStorage.setItem(key, value)),
          removeItem: stopWhenKilled(keyValueStorage.removeItem),
        },
      });
      await phone.services.restoreState();
    },
    async signIn({ credentials }) {
      await phone.services.session.signIn(credentials);
      await phone.synchronize();
    },
    synchronize: () => phone.services.sync.synchronize(),
    async reconnect() {
      phone.network = NETWORKS.online;
      await phone.synchronize();
    },
    async receiveAll(pilgrims) {
      for (const { id, fullName } of pilgrims) {
        await phone.services.queue.enqueuePendingOp({
          kind: 'receivePilgrim',
          payload: {},
          recordId: id,
          recordLabel: fullName,
        });
      }
    },
    /** Receives `pilgrims` while `network` is in effect, and lets the resulting attempt end. */
    async receiveAllOn(network, pilgrims) {
      phone.network = network;
      await phone.receiveAll(pilgrims);
      await phone.services.queue.flushPendingOps();
    },
    listOps: () => phone.services.stores.pendingOps.getState().ops,
    listOpStatuses: () => phone.listOps().map((op) => op.outcome.status),
    listCachedPilgrims: () =>
      [...phone.services.stores.pilgrimCache.getState().partitions.values()].flatMap(
        (partition) => partition.pilgrims,
      ),
  };
  return phone;
}
