import { decode } from 'bcbp';
import { normalizeFlightCode } from '../../server/src/rules/identifiers';
import { toSearchTerms } from '../../server/src/rules/nameMatching';
import { DAY_MS, getOperationalDate } from '../../server/src/rules/operationalDay';
import type { Flight, Pilgrim } from '../api/generated/api';

/** The mandatory IATA BCBP fields up to the flight's day of year. `decode` itself accepts any text. */
const BOARDING_PASS_START = /^M[1-4].{28}[A-Z]{6}[A-Z\d ]{3}[\d ]{4}[A-Z ]\d{3}/;
const TRAILING_TITLE = /[ /]?(MRS?|MS|MISS|MSTR|FNU)$/;
const MIN_NAME_PART_LENGTH = 2;
/** The share of the printed name's letters that a candidate's name must account for. */
const MIN_NAME_COVERAGE = 0.6;
const MAX_CANDIDATE_COUNT = 8;

export interface BoardingPass {
  /** `SURNAME/GIVEN NAMES TITLE`, cut off at 20 characters and often without spaces. */
  passengerName: string;
  legs: { flightCode: string; departureDate: Date }[];
}

export function parseBoardingPass(text: string, now: Date): BoardingPass | null {
  if (!BOARDING_PASS_START.test(text)) return null;
  const { passengerName = '', legs = [] } = decode(text, now.getUTCFullYear()).data ?? {};
  return {
    passengerName,
    legs: legs.flatMap(({ operatingCarrierDesignator, flightNumber, flightDate }) =>
      flightDate
        ? {
            flightCode: normalizeFlightCode(`${operatingCarrierDesignator}${flightNumber}`),
            departureDate: flightDate,
          }
        : [],
    ),
  };
}

function getDayOfYear(date: Date): number {
  return (date.getTime() - Date.UTC(date.getUTCFullYear(), 0, 0)) / DAY_MS;
}

/** A pass holds its departure's day of year, which is the arrival's or, overnight, the one before. */
export function isPassForFlight({ legs }: BoardingPass, flight: Flight): boolean {
  const arrivalDateMs = Date.parse(getOperationalDate(new Date(flight.scheduledArrival)));
  const departureDays = [arrivalDateMs, arrivalDateMs - DAY_MS].map((dateMs) =>
    getDayOfYear(new Date(dateMs)),
  );
  return legs.some(
    (leg) =>
      leg.flightCode === flight.flightCode &&
      departureDays.includes(getDayOfYear(leg.departureDate)),
  );
}

/** Returns the letters of `printedLetters` that no part of `fullName` accounts for. */
function removeNameParts(printedLetters: string, fullName: string): string {
  const nameParts = toSearchTerms(fullName).filter((part) => part.length >= MIN_NAME_PART_LENGTH);
  const remainder = nameParts.reduce((letters, part) => letters.replace(part, ''), printedLetters);
  const isTruncatedPart = nameParts.some((part) => part.startsWith(remainder));
  return isTruncatedPart ? '' : remainder;
}

/** Returns the pilgrims whose name could be the pass's, best match first. */
export function findPassCandidates(
  { passengerName }: BoardingPass,
  pilgrims: readonly Pilgrim[],
): Pilgrim[] {
  const printedLetters = toSearchTerms(passengerName.replace(TRAILING_TITLE, '')).join('');
  return pilgrims
    .map((pilgrim) => ({
      pilgrim,
      coverage:
        1 - removeNameParts(printedLetters, pilgrim.fullName).length / printedLetters.length,
    }))
    .filter(({ coverage }) => coverage >= MIN_NAME_COVERAGE)
    .sort((first, second) => second.coverage - first.coverage)
    .slice(0, MAX_CANDIDATE_COUNT)
    .map(({ pilgrim }) => pilgrim);
}
