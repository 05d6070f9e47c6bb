import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { allocateRooms } from '../src/modules/stays/allocateRooms.ts';

const buildPilgrim = (pilgrimId, fields = {}) => ({
  pilgrimId,
  gender: 'm',
  groupName: 'Solo',
  familyCode: null,
  needsWheelchair: false,
  ...fields,
});
const buildRoom = (id, fields = {}) => ({
  id,
  capacity: 2,
  gender: 'm',
  isAccessible: false,
  occupants: [],
  ...fields,
});
const buildFamilyRoom = (id, capacity, fields = {}) =>
  buildRoom(id, { gender: 'family', capacity, ...fields });
const buildFamily = (familyCode, genders) =>
  [...genders].map((gender, index) =>
    buildPilgrim(`${familyCode}${index}`, { gender, familyCode }),
  );
const allocateRoomIds = (pilgrims, rooms) => Object.fromEntries(allocateRooms(pilgrims, rooms));

test('a family takes the smallest room that holds it', () => {
  const rooms = [
    buildFamilyRoom('large', 4),
    buildFamilyRoom('single', 1),
    buildFamilyRoom('double', 2),
  ];
  expect(allocateRoomIds(buildFamily('a', 'mf'), rooms)).toEqual({ a0: 'double', a1: 'double' });
});

test('the largest family is allocated first', () => {
  const pilgrims = [...buildFamily('a', 'mf'), ...buildFamily('b', 'mff')];
  expect(allocateRoomIds(pilgrims, [buildFamilyRoom('101', 3)])).toEqual({
    b0: '101',
    b1: '101',
    b2: '101',
  });
});

test('a family that fits no room is split by gender', () => {
  const rooms = [buildRoom('male'), buildRoom('female', { gender: 'f' })];
  expect(allocateRoomIds(buildFamily('a', 'mff'), rooms)).toEqual({
    a0: 'male',
    a1: 'female',
    a2: 'female',
  });
});

test('a wheelchair user gets the accessible bed before others', () => {
  const pilgrims = [buildPilgrim('other'), buildPilgrim('wheelchair', { needsWheelchair: true })];
  const rooms = [buildRoom('101', { capacity: 1, isAccessible: true }), buildRoom('102')];
  expect(allocateRoomIds(pilgrims, rooms)).toEqual({ wheelchair: '101', other: '102' });
});

test('a family with a wheelchair user takes an accessible room over a smaller one', () => {
  const [husband, wife] = buildFamily('a', 'mf');
  const rooms = [buildFamilyRoom('101', 2), buildFamilyRoom('102', 4, { isAccessible: true })];
  expect(allocateRoomIds([husband, { ...wife, needsWheelchair: true }], rooms)).toEqual({
    a0: '102',
    a1: '102',
  });
});

test("the group's partly used room fills before an earlier empty one", () => {
  const rooms = [buildRoom('101'), buildRoom('102', { occupants: [buildPilgrim('housed')] })];
  expect(allocateRoomIds([buildPilgrim('a'), buildPilgrim('b')], rooms)).toEqual({
    a: '102',
    b: '101',
  });
});

test("a pilgrim who arrives later joins their family's room", () => {
  const [husband, wife] = buildFamily('a', 'mf');
  const rooms = [
    buildRoom('101', { occupants: [buildPilgrim('housed')] }),
    buildFamilyRoom('102', 2, { occupants: [wife] }),
  ];
  expect(allocateRoomIds([husband], rooms)).toEqual({ a0: '102' });
});

test('an empty family room is kept for the gender that has no other room', () => {
  const pilgrims = [buildPilgrim('man'), buildPilgrim('woman', { gender: 'f' })];
  expect(allocateRoomIds(pilgrims, [buildFamilyRoom('101', 2), buildRoom('102')])).toEqual({
    man: '102',
    woman: '101',
  });
});

/** States the rules independently of `roomEligibility.ts`. */
function isValidOccupancy(room, occupants) {
  const shareField = (first, second, field) =>
    !!first[field] && first[field].toLowerCase() === second[field]?.toLowerCase();
  const canShareFamilyRoom = (first, second) =>
    first === second ||
    (shareField(first, second, 'groupName') &&
      (first.gender === second.gender || shareField(first, second, 'familyCode')));
  if (occupants.length > room.capacity) return false;
  if (room.gender !== 'family') return occupants.every(({ gender }) => gender === room.gender);
  return occupants.every((first) => occupants.every((second) => canShareFamilyRoom(first, second)));
}

const personArbitrary = fc.record({
  gender: fc.constantFrom('m', 'f'),
  groupName: fc.constantFrom('Solo', 'SOLO', 'Lahore', null),
  familyCode: fc.constantFrom('F1', 'f1', 'F2', 'F3', null),
  needsWheelchair: fc.boolean(),
});
const pilgrimsArbitrary = fc
  .array(personArbitrary, { maxLength: 45, size: 'max' })
  .map((people) => people.map((person, index) => buildPilgrim(`pilgrim${index}`, person)));
const roomArbitrary = fc
  .record({
    capacity: fc.integer({ min: 1, max: 8 }),
    gender: fc.constantFrom('m', 'f', 'family'),
    isAccessible: fc.boolean(),
    occupants: fc.array(personArbitrary, { maxLength: 3 }),
  })
  .filter((room) => isValidOccupancy(room, room.occupants));
const roomsArbitrary = fc
  .array(roomArbitrary, { maxLength: 16, size: 'max' })
  .map((rooms) => rooms.map((room, index) => buildRoom(`room${index}`, room)));

function assertForRandomPlans(assertPlan) {
  const property = fc.property(pilgrimsArbitrary, roomsArbitrary, (pilgrims, rooms) => {
    const allocation = allocateRooms(pilgrims, rooms);
    const finalRooms = rooms.map((room) => ({
      ...room,
      occupants: [
        ...room.occupants,
        ...pilgrims.filter(({ pilgrimId }) => allocation.get(pilgrimId) === room.id),
      ],
    }));
    const unassigned = pilgrims.filter(({ pilgrimId }) => !allocation.has(pilgrimId));
    assertPlan({ pilgrims, rooms, allocation, finalRooms, unassigned });
  });
  fc.assert(property, { seed: 1448, numRuns: 300 });
}

test('property: no room breaks a rule', () => {
  assertForRandomPlans(({ finalRooms }) => {
    expect(finalRooms.filter((room) => !isValidOccupancy(room, room.occupants))).toEqual([]);
  });
});

test('property: every pilgrim is in exactly one room or unassigned', () => {
  assertForRandomPlans(({ pilgrims, finalRooms, unassigned }) => {
    const listPilgrimIds = (people) => people.flatMap(({ pilgrimId }) => pilgrimId ?? []).sort();
    const occupants = finalRooms.flatMap((room) => room.occupants);
    expect(listPilgrimIds([...occupants, ...unassigned])).toEqual(listPilgrimIds(pilgrims));
  });
});

test('property: nobody is unassigned while an eligible bed is free', () => {
  assertForRandomPlans(({ finalRooms, unassigned }) => {
    const hasEligibleBed = (pilgrim) =>
      finalRooms.some((room) => isValidOccupancy(room, [...room.occupants, pilgrim]));
    expect(unassigned.filter(hasEligibleBed)).toEqual([]);
  });
});

test('property: a second call with the same input gives the same plan', () => {
  assertForRandomPlans(({ pilgrims, rooms, allocation }) => {
    expect(allocateRooms(pilgrims, rooms)).toEqual(allocation);
  });
});
