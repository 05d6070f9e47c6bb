import { DAY_MS, getDayRange } from './operationalDay.ts';

type Instant = Date | string | number;

interface PilgrimArrival {
  flightArrivalAt: Instant | null;
  arrivalDate: string | null;
}

/** Sorts by distance from `now`, earlier or later. */
export function sortByNearestTime<TItem>(
  items: readonly TItem[],
  getTime: (item: TItem) => Instant,
  now: Date,
): TItem[] {
  const getDistanceMs = (item: TItem): number =>
    Math.abs(new Date(getTime(item)).getTime() - now.getTime());
  return [...items].sort((first, second) => getDistanceMs(first) - getDistanceMs(second));
}

/** A pilgrim with no flight is taken to arrive at noon of `arrivalDate`. */
function getArrivalTime({ flightArrivalAt, arrivalDate }: PilgrimArrival): Instant {
  return arrivalDate
    ? getDayRange(arrivalDate).start.getTime() + DAY_MS / 2
    : (flightArrivalAt ?? 0);
}

export function sortByNearestArrival<TPilgrim extends PilgrimArrival>(
  pilgrims: readonly TPilgrim[],
  now: Date,
): TPilgrim[] {
  return sortByNearestTime(pilgrims, getArrivalTime, now);
}
