import { FLIGHT_STATUSES } from '../../../rules/enums.ts';
import {
  AIRPORT_CODE_PATTERN,
  FLIGHT_CODE_PATTERN,
  normalizeFlightCode,
} from '../../../rules/identifiers.ts';
import { MAX_FLIGHT_EXPECTED_COUNT } from '../../../rules/limits.ts';
import { DAY_MS, HOUR_MS, OPERATIONAL_UTC_OFFSET_MS } from '../../../rules/operationalDay.ts';
import type { FlightInput } from '../../flights/schemas.ts';
import type { ImportField } from '../schemas.ts';
import statusSynonyms from '../synonyms/flightStatuses.json' with { type: 'json' };
import { createSynonymLookup, stripNumberFormat } from '../table/cells.ts';
import type { DateReader, DateTimeParts } from '../table/dates.ts';
import type { TableRow } from '../table/tableRow.ts';
import type { ValueResolver } from '../table/valueResolver.ts';

const UTC_HEADER = /\b(UTC|GMT|Z|Zulu)\b(?!\s?[+-])/i;
const BRACKETED_AIRPORT_CODE = /\(([A-Z]{3})\)/;
/** An estimate without a date lies in the 24 hours that start this long before the schedule. */
const MAX_EARLY_ARRIVAL_MS = 6 * HOUR_MS;

const findStatus = createSynonymLookup(FLIGHT_STATUSES, (status) => statusSynonyms[status]);

interface ScheduleReaders {
  header: TableRow;
  dateReader: DateReader;
  resolver: ValueResolver;
}

function readFlightCode(row: TableRow): string | undefined {
  const flightCode = normalizeFlightCode(row.getCell('flightCode'));
  return FLIGHT_CODE_PATTERN.test(flightCode)
    ? flightCode
    : row.addError('flightCode', flightCode ? 'INVALID_FLIGHT_CODE' : 'REQUIRED');
}

function readAirport(row: TableRow, field: ImportField): string | undefined {
  const text = row.getCell(field).toUpperCase();
  const code = BRACKETED_AIRPORT_CODE.exec(text)?.[1] ?? text;
  return AIRPORT_CODE_PATTERN.test(code)
    ? code
    : row.addError(field, code ? 'INVALID_AIRPORT' : 'REQUIRED');
}

function readExpectedCount(row: TableRow): number | undefined {
  const digits = stripNumberFormat(row.getCell('expectedCount'));
  if (digits === '') return undefined;
  return /^\d+$/.test(digits) && Number(digits) <= MAX_FLIGHT_EXPECTED_COUNT
    ? Number(digits)
    : row.addError('expectedCount', 'INVALID_COUNT');
}

function toInstantMs(
  date: string,
  { timeOfDayMs = 0, utcOffsetMs = OPERATIONAL_UTC_OFFSET_MS }: DateTimeParts,
): number {
  return Date.parse(date) + timeOfDayMs - utcOffsetMs;
}

function resolveEstimate(estimate: DateTimeParts, date: string, scheduledMs: number): Date {
  if (estimate.date) return new Date(toInstantMs(estimate.date, estimate));
  const sameDayMs = toInstantMs(date, estimate);
  const dayShift = Math.ceil((scheduledMs - MAX_EARLY_ARRIVAL_MS - sameDayMs) / DAY_MS);
  return new Date(sameDayMs + dayShift * DAY_MS);
}

function readArrivals(
  row: TableRow,
  { header, dateReader }: ScheduleReaders,
): Pick<FlightInput, 'scheduledArrival' | 'estimatedArrival'> | undefined {
  function readParts(field: ImportField): DateTimeParts | undefined {
    const parts = dateReader.readDateTime(row, field);
    return parts && UTC_HEADER.test(header.getCell(field))
      ? { ...parts, utcOffsetMs: parts.utcOffsetMs ?? 0 }
      : parts;
  }
  const previousErrorCount = row.errors.length;
  const [day, schedule, estimate] = [
    readParts('arrivalDate'),
    readParts('scheduledArrival'),
    readParts('estimatedArrival'),
  ];
  if (row.errors.length > previousErrorCount) return undefined;

  // In a file whose only time column is the ETA, that is the schedule.
  const sources = row.hasColumn('scheduledArrival') ? [schedule, day] : [day, estimate];
  const date = sources.find((parts) => parts?.date)?.date;
  const time = sources.find((parts) => parts?.timeOfDayMs !== undefined);
  if (!date) return row.addError('arrivalDate', 'REQUIRED');
  if (!time) return row.addError('scheduledArrival', 'TIME_REQUIRED');
  if (estimate && estimate.timeOfDayMs === undefined)
    return row.addError('estimatedArrival', 'TIME_REQUIRED');
  const scheduledMs = toInstantMs(date, time);
  return {
    scheduledArrival: new Date(scheduledMs),
    estimatedArrival: estimate && resolveEstimate(estimate, date, scheduledMs),
  };
}

/** Returns undefined if `row` has an error. */
export function parseFlightRow(row: TableRow, readers: ScheduleReaders): FlightInput | undefined {
  const flightCode = readFlightCode(row);
  row.label = flightCode ?? row.getCell('flightCode');
  const originIata = readAirport(row, 'originIata');
  const arrivalIata = readAirport(row, 'arrivalIata');
  const arrivals = readArrivals(row, readers);
  const status = readers.resolver.resolveValue(row, 'status', findStatus);
  const expectedCount = readExpectedCount(row);
  if (!row.isValid || !flightCode || !originIata || !arrivalIata || !arrivals) return undefined;
  return { flightCode, originIata, arrivalIata, ...arrivals, status, expectedCount };
}
