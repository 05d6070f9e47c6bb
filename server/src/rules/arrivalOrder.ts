import { DAY_MS, getDayRange } from './operationalDay.ts';

interface PilgrimArrival {
  flightArrivalAt: Date | string | null;
  arrivalDate: string | null;
}

/** A pilgrim with no flight is taken to arrive at noon of `arrivalDate`. */
function getArrivalMs({ flightArrivalAt, arrivalDate }: PilgrimArrival): number {
  if (arrivalDate) return getDayRange(arrivalDate).start.getTime() + DAY_MS / 2;
  return new Date(flightArrivalAt ?? 0).getTime();
}

export function sortByNearestArrival<TPilgrim extends PilgrimArrival>(
  pilgrims: readonly TPilgrim[],
  now: Date,
): TPilgrim[] {
  const getDistanceMs = (pilgrim: TPilgrim): number =>
    Math.abs(getArrivalMs(pilgrim) - now.getTime());
  return [...pilgrims].sort((first, second) => getDistanceMs(first) - getDistanceMs(second));
}
