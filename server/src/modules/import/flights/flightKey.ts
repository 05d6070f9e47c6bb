import type { flights } from '../../../db/schema/index.ts';

export type StoredFlight = typeof flights.$inferSelect;

/** Identifies a flight in readable form: `XY412 2027-04-21`. */
export function toFlightKey(flight: Pick<StoredFlight, 'flightCode' | 'scheduledDate'>): string {
  return `${flight.flightCode} ${flight.scheduledDate}`;
}
