import { randomUUID } from 'node:crypto';
import type { Flight, Pilgrim, Staff } from '../../src/api/generated/api';

/** The clock of screen tests: 10:02 in Riyadh. */
export const TEST_NOW = '2027-04-21T07:02:00.000Z';
export const TEST_DATE = '2027-04-21';

export const TEST_FLIGHT: Flight = {
  id: randomUUID(),
  flightCode: 'XY412',
  originIata: 'CGK',
  arrivalIata: 'JED',
  scheduledArrival: '2027-04-21T06:40:00.000Z',
  estimatedArrival: null,
  arrivalAt: '2027-04-21T06:40:00.000Z',
  status: 'landed',
  expectedCount: 0,
  lastSyncedAt: null,
};

export function buildFlight(fields: Partial<Flight> = {}): Flight {
  return { ...TEST_FLIGHT, id: randomUUID(), ...fields };
}

export function buildStaff(fields: Partial<Staff> = {}): Staff {
  return {
    id: randomUUID(),
    authUserId: randomUUID(),
    name: 'Omar Saleh',
    email: 'omar@test.example',
    role: 'supervisor',
    teamId: null,
    teamName: null,
    language: 'en',
    active: true,
    mustChangePassword: false,
    ...fields,
  };
}

/** By default an expected individual on `TEST_FLIGHT`. */
export function buildPilgrim(fields: Partial<Pilgrim> = {}): Pilgrim {
  return {
    id: randomUUID(),
    fullName: 'Siti Rahmawati',
    nationalId: null,
    passportNo: 'AB1234567',
    cardCode: null,
    nationality: 'ID',
    gender: 'f',
    birthYear: 1951,
    needsWheelchair: false,
    flightId: TEST_FLIGHT.id,
    flightCode: TEST_FLIGHT.flightCode,
    flightArrivalAt: TEST_FLIGHT.arrivalAt,
    arrivalDate: null,
    groupName: null,
    isIndividual: !fields.groupName,
    familyCode: null,
    guideId: null,
    guideName: null,
    guidePhone: null,
    status: 'expected',
    receivedAt: null,
    receivedBy: null,
    receivedByName: null,
    roomNumber: null,
    hotelName: null,
    hotelCity: null,
    notes: '',
    createdAt: TEST_NOW,
    ...fields,
  };
}

export function buildPage<TItem>(items: TItem[]) {
  return { items, nextCursor: null };
}
