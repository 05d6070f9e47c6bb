import type { FlightStatus } from './enums.ts';

/** Counts over the pilgrims of one flight, or over a day's pilgrims with no flight. */
export interface PilgrimCounts {
  pilgrimCount: number;
  /** Every status but `expected`. */
  receivedCount: number;
  housedCount: number;
  /** Status `received`: arrived and without a room. */
  awaitingRoomCount: number;
  individualCount: number;
  wheelchairCount: number;
}

export interface FlightCounts extends PilgrimCounts {
  status: FlightStatus;
  expectedCount: number;
}

export interface DashboardTotals {
  flightCount: number;
  expectedCount: number;
  receivedCount: number;
  housedCount: number;
  awaitingRoomCount: number;
  individualCount: number;
}

/** Adds `counts` to `flight`; `expectedCount` becomes the greater of itself and `pilgrimCount`. */
export function mergeFlightCounts<TFlight extends { expectedCount: number }>(
  flight: TFlight,
  counts: PilgrimCounts,
): TFlight & PilgrimCounts {
  return {
    ...flight,
    ...counts,
    expectedCount: Math.max(flight.expectedCount, counts.pilgrimCount),
  };
}

function sumField<TField extends string>(
  rows: readonly Record<TField, number>[],
  field: TField,
): number {
  return rows.reduce((total, row) => total + row[field], 0);
}

export function sumDashboardTotals(
  flights: readonly FlightCounts[],
  countsWithoutFlight: PilgrimCounts,
): DashboardTotals {
  const operatingFlights = flights.filter((flight) => flight.status !== 'cancelled');
  const allCounts = [...flights, countsWithoutFlight];
  return {
    flightCount: flights.length,
    expectedCount: sumField(operatingFlights, 'expectedCount') + countsWithoutFlight.pilgrimCount,
    receivedCount: sumField(allCounts, 'receivedCount'),
    housedCount: sumField(allCounts, 'housedCount'),
    awaitingRoomCount: sumField(allCounts, 'awaitingRoomCount'),
    individualCount: sumField(allCounts, 'individualCount'),
  };
}
