import { DAY_MS } from '../../../rules/operationalDay.ts';
import { toMatchKey } from '../table/cells.ts';
import { IDENTIFIER_FIELDS, type IdentifierField, type Identifiers } from './identifiers.ts';

const SAME_TRIP_WINDOW_MS = 14 * DAY_MS;
const DOCUMENT_FIELDS = ['passportNo', 'nationalId'] as const;

/** What identifies one person's trip, in a file row or a stored pilgrim. */
export interface Trip extends Identifiers {
  fullName: string;
  nationality: string;
  flightId?: string | null;
  /** The Riyadh date of arrival, with or without a flight. */
  tripDate: string;
}

type TripMatch<TTrip> =
  { kind: 'none' } | { kind: 'match' | 'conflict'; trip: TTrip; field: IdentifierField };

function getArrivalGapMs(first: Trip, second: Trip): number {
  return Math.abs(Date.parse(first.tripDate) - Date.parse(second.tripDate));
}

function isSameFlight(first: Trip, second: Trip): boolean {
  return !!first.flightId && first.flightId === second.flightId;
}

/** Decides whether two trips with an equal `field` are one. */
function isSameTrip(field: IdentifierField, first: Trip, second: Trip): boolean {
  if (isSameFlight(first, second)) return true;
  if (getArrivalGapMs(first, second) > SAME_TRIP_WINDOW_MS) return false;
  if (field === 'cardCode') return !first.flightId && !second.flightId;
  return field === 'nationalId' || first.nationality === second.nationality;
}

function hasOtherNameAndDocument(first: Trip, second: Trip): boolean {
  const haveDocuments = [first, second].every((trip) =>
    DOCUMENT_FIELDS.some((field) => trip[field]),
  );
  const shareDocument = DOCUMENT_FIELDS.some(
    (field) => first[field] && first[field] === second[field],
  );
  return (
    haveDocuments && !shareDocument && toMatchKey(first.fullName) !== toMatchKey(second.fullName)
  );
}

/** Finds trips by identifier in constant time. */
export class TripIndex<TTrip extends Trip> {
  readonly #holdersByField: Record<IdentifierField, Map<string, TTrip[]>> = {
    passportNo: new Map(),
    nationalId: new Map(),
    cardCode: new Map(),
  };

  addTrip(trip: TTrip): void {
    for (const field of IDENTIFIER_FIELDS) {
      const value = trip[field];
      if (value) this.#holdersByField[field].set(value, [...this.listHolders(field, value), trip]);
    }
  }

  listHolders(field: IdentifierField, value: string | null | undefined): TTrip[] {
    return (value && this.#holdersByField[field].get(value)) || [];
  }

  /** Of several trips that every identifier agrees on, prefers the same flight, then the nearest. */
  matchTrip(trip: Trip): TripMatch<TTrip> {
    const otherCardHolder = this.listHolders('cardCode', trip.cardCode).find((holder) =>
      hasOtherNameAndDocument(holder, trip),
    );
    if (otherCardHolder) return { kind: 'conflict', trip: otherCardHolder, field: 'cardCode' };

    let match: TripMatch<TTrip> = { kind: 'none' };
    let candidates: TTrip[] | undefined;
    for (const field of IDENTIFIER_FIELDS) {
      const holders = this.listHolders(field, trip[field]).filter((holder) =>
        isSameTrip(field, holder, trip),
      );
      if (!holders[0]) continue;
      candidates = (candidates ?? holders).filter((candidate) => holders.includes(candidate));
      const [nearestTrip] = candidates.sort(
        (first, second) =>
          Number(isSameFlight(second, trip)) - Number(isSameFlight(first, trip)) ||
          getArrivalGapMs(first, trip) - getArrivalGapMs(second, trip),
      );
      if (!nearestTrip) return { kind: 'conflict', trip: holders[0], field };
      const firstMatchedField: IdentifierField = match.kind === 'none' ? field : match.field;
      match = { kind: 'match', trip: nearestTrip, field: firstMatchedField };
    }
    return match;
  }
}
