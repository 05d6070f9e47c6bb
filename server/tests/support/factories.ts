import { randomInt, randomUUID } from 'node:crypto';
import { requireSuccess, signIn, type ApiClient } from './apiClient.ts';

let sequenceNumber = 0;

export function generateCredentials() {
  return { email: `${randomUUID().slice(0, 8)}@test.example`, password: randomUUID() };
}

/** Creates a staff member who still has the temporary password, and signs them in. */
export async function signInAsNewStaff(admin: ApiClient, fields = {}) {
  const credentials = generateCredentials();
  await requireSuccess(
    admin.post('/staff', { name: 'Omar Saleh', role: 'supervisor', ...credentials, ...fields }),
  );
  return signIn(admin.baseUrl, credentials);
}

export async function signInAsSupervisor(admin: ApiClient, fields = {}) {
  const client = await signInAsNewStaff(admin, fields);
  const passwordChange = {
    currentPassword: client.credentials.password,
    newPassword: randomUUID(),
  };
  const staff = await requireSuccess(client.put('/staff/me/password', passwordChange));
  return {
    ...client,
    staff,
    credentials: { ...client.credentials, password: passwordChange.newPassword },
  };
}

export function signInAsLead(admin: ApiClient, fields = {}) {
  return signInAsSupervisor(admin, { name: 'Khalid Mansour', role: 'lead', ...fields });
}

export function createTestTeam(admin: ApiClient, fields = {}) {
  return requireSuccess(admin.post('/teams', { name: `Team ${++sequenceNumber}`, ...fields }));
}

export function createTestGuide(admin: ApiClient, fields = {}) {
  return requireSuccess(
    admin.post('/guides', { name: 'Hendra Wijaya', onDutyDate: '2027-04-21', ...fields }),
  );
}

/** By default the flight arrives at the server's current time. */
export async function createTestFlight(admin: ApiClient, fields = {}) {
  const { serverTime } = await requireSuccess(admin.get('/sync/delta'));
  const defaults = {
    flightCode: `XY${++sequenceNumber}`,
    originIata: 'CGK',
    arrivalIata: 'JED',
    scheduledArrival: serverTime,
  };
  return requireSuccess(admin.post('/flights', { ...defaults, ...fields }));
}

export function createTestPilgrim(admin: ApiClient, fields = {}) {
  const defaults = {
    fullName: 'Ahmad Fauzi',
    nationality: 'ID',
    gender: 'm',
    passportNo: `T${randomInt(1e9, 1e10)}`,
  };
  return requireSuccess(admin.post('/pilgrims', { ...defaults, ...fields }));
}

/** Calls `createRecord` `recordCount` times concurrently, passing each call its index. */
export function createMany<TRecord>(
  recordCount: number,
  createRecord: (index: number) => Promise<TRecord>,
) {
  return Promise.all(Array.from({ length: recordCount }, (_, index) => createRecord(index)));
}

export async function createReceivedPilgrim(admin: ApiClient, fields = {}) {
  const pilgrim = await createTestPilgrim(admin, fields);
  return requireSuccess(admin.post(`/pilgrims/${pilgrim.id}/receive`));
}

export function createTestHotel(admin: ApiClient, fields = {}) {
  return requireSuccess(admin.post('/hotels', { city: 'Makkah', name: 'Dar Al Safwa', ...fields }));
}

/** Without `fields.hotelId` the room gets a hotel of its own. */
export async function createTestRoom(admin: ApiClient, fields: Record<string, unknown> = {}) {
  const hotelId = fields.hotelId ?? (await createTestHotel(admin)).id;
  return requireSuccess(
    admin.post('/rooms', {
      hotelId,
      number: String(++sequenceNumber),
      capacity: 2,
      gender: 'm',
      ...fields,
    }),
  );
}

/** Creates a received pilgrim with `pilgrimFields` and checks them into the room. */
export async function createTestStay(admin: ApiClient, roomId: string, pilgrimFields = {}) {
  const pilgrim = await createReceivedPilgrim(admin, pilgrimFields);
  return requireSuccess(admin.post('/stays', { pilgrimId: pilgrim.id, roomId }));
}
