import {
  findPassCandidates,
  isPassForFlight,
  parseBoardingPass,
} from '../../src/domain/boardingPass';
import { encodeBoardingPass } from '../support/boardingPasses';
import { buildFlight, buildPilgrim, TEST_DATE, TEST_NOW } from '../support/builders';

const PILGRIMS = [
  'Ahmad Fauzi',
  'Ahmad Salim',
  'Slamet Fauzi Santoso',
  'Muhammad Abdurrahman Kusumaningrum',
  'Sumarni',
].map((fullName) => buildPilgrim({ fullName }));

test.each([
  'https://example.test/a-link-that-is-longer-than-sixty-characters-in-all',
  'M1'.padEnd(80, 'X'),
  'C-0001',
])('%s is not a boarding pass', (text) => {
  expect(parseBoardingPass(text, new Date(TEST_NOW))).toBeNull();
});

test.each([
  ['2027-04-21', '2027-04-21T09:40', true],
  ['2027-04-20', '2027-04-21T02:10', true],
  ['2026-12-31', '2027-01-01T04:00', true],
  ['2027-04-19', '2027-04-21T09:40', false],
  ['2027-04-22', '2027-04-21T09:40', false],
])('a pass of %s fits a flight that arrives %s: %s', (departureDate, arrival, isMatch) => {
  const scheduledArrival = `${arrival}:00+03:00`;
  const boardingPass = parseBoardingPass(
    encodeBoardingPass('FAUZI/AHMAD', departureDate),
    new Date(scheduledArrival),
  );
  expect(isPassForFlight(boardingPass, buildFlight({ scheduledArrival }))).toBe(isMatch);
});

test.each([
  ['FAUZI/AHMAD MR', ['Ahmad Fauzi']],
  ['FAUZI/AHMEDMR', ['Ahmad Fauzi']],
  ['SANTOSO/SLAMETFAUZI', ['Slamet Fauzi Santoso']],
  ['KUSUMANINGRUM/MOHAMMED ABDUL', ['Muhammad Abdurrahman Kusumaningrum']],
  ['SUMARNI/FNU', ['Sumarni']],
  ['WIJAYA/AHMAD', []],
])('the printed name %s gives the candidates %j', (passengerName, expectedNames) => {
  const boardingPass = parseBoardingPass(
    encodeBoardingPass(passengerName, TEST_DATE),
    new Date(TEST_NOW),
  );
  expect(findPassCandidates(boardingPass, PILGRIMS).map((pilgrim) => pilgrim.fullName)).toEqual(
    expectedNames,
  );
});
