export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const OPERATIONAL_TIME_ZONE = 'Asia/Riyadh';
/** Asia/Riyadh has no daylight saving time, so a fixed offset is exact. */
export const OPERATIONAL_UTC_OFFSET_MS = 3 * HOUR_MS;

const CACHE_MARGIN_MS = 4 * HOUR_MS;

/** `start` is inclusive and `end` is exclusive. */
export interface TimeRange {
  start: Date;
  end: Date;
}

/** Returns the Riyadh date of `instant` as `YYYY-MM-DD`. */
export function getOperationalDate(instant: Date): string {
  return new Date(instant.getTime() + OPERATIONAL_UTC_OFFSET_MS).toISOString().slice(0, 10);
}

export function getDayRange(date: string): TimeRange {
  const startMs = Date.parse(`${date}T00:00:00Z`) - OPERATIONAL_UTC_OFFSET_MS;
  return { start: new Date(startMs), end: new Date(startMs + DAY_MS) };
}

/** Returns the arrival times that a phone caches: today, extended across midnight to `now` ± 4 h. */
export function getCacheRange(now: Date): TimeRange {
  const today = getDayRange(getOperationalDate(now));
  return {
    start: new Date(Math.min(today.start.getTime(), now.getTime() - CACHE_MARGIN_MS)),
    end: new Date(Math.max(today.end.getTime(), now.getTime() + CACHE_MARGIN_MS)),
  };
}
