import type { Gender } from '../../../rules/enums.ts';
import { normalizeFlightCode } from '../../../rules/identifiers.ts';
import { MAX_NAME_LENGTH, MIN_YEAR } from '../../../rules/limits.ts';
import { getOperationalDate } from '../../../rules/operationalDay.ts';
import { toFlightKey, type StoredFlight } from '../flights/flightKey.ts';
import type { ImportField } from '../schemas.ts';
import { hasEncodingDamage, stripNumberFormat, type FindValue } from '../table/cells.ts';
import { parseExcelSerial, type DateReader } from '../table/dates.ts';
import type { TableRow } from '../table/tableRow.ts';
import type { ValueResolver } from '../table/valueResolver.ts';
import { readIdentifiers } from './identifiers.ts';
import type { ManifestFlights } from './manifestFlights.ts';
import type { Trip } from './tripIndex.ts';
import { findBoolean, findNationality } from './valueLookups.ts';

/** Captures the number without the zeros that a spreadsheet adds or drops. */
const BARE_NUMBER = /^0*(\d{1,9})(\.0+)?$/;

/** A valid row. A field is undefined where its cell is empty. */
export interface ManifestEntry extends Trip {
  row: TableRow;
  gender: Gender;
  flightKey?: string;
  arrivalDate?: string;
  groupName?: string;
  /** True if `groupName` holds only numbers, which other flights use too. */
  needsGroupPrefix: boolean;
  familyCode?: string;
  birthYear?: number;
  needsWheelchair?: boolean;
}

export interface ManifestReaders extends ManifestFlights {
  resolver: ValueResolver;
  dateReader: DateReader;
  findGender: FindValue<Gender>;
  defaultNationality: string | null | undefined;
  today: string;
}

function readText(
  row: TableRow,
  field: ImportField,
  text = row.getCell(field),
): string | undefined {
  if (hasEncodingDamage(text)) return row.addError(field, 'INVALID_ENCODING');
  if (text.length > MAX_NAME_LENGTH) return row.addError(field, 'TOO_LONG');
  return text || undefined;
}

function joinParts(parts: string[], separator: string): string {
  return parts.filter(Boolean).join(separator);
}

function buildFullName(row: TableRow): string {
  const [name, surname] = [row.getCell('fullName'), row.getCell('surname')];
  // Beside a surname column and no given-name column, "Name" may hold only the given name.
  const isComplete =
    row.hasColumn('givenName') ||
    !surname ||
    ` ${name} `.toLowerCase().includes(` ${surname} `.toLowerCase());
  if (name && isComplete) return name;
  return joinParts([name || row.getCell('givenName'), row.getCell('middleName'), surname], ' ');
}

function readGender(row: TableRow, { resolver, findGender }: ManifestReaders): Gender | undefined {
  if (row.getCell('gender')) return resolver.resolveValue(row, 'gender', findGender);
  if (row.getCell('title')) return resolver.resolveValue(row, 'title', findGender);
  return row.addError('gender', 'REQUIRED');
}

function readNationality(
  row: TableRow,
  { resolver, defaultNationality }: ManifestReaders,
): string | undefined {
  if (row.getCell('nationality')) return resolver.resolveValue(row, 'nationality', findNationality);
  return defaultNationality ?? row.addError('nationality', 'REQUIRED');
}

function readBirthYear(row: TableRow, today: string): number | undefined {
  const text = stripNumberFormat(row.getCell('birthYear'));
  if (text === '') return undefined;
  const dateText = parseExcelSerial(text)?.date ?? text;
  const year = Number(/(?<!\d)\d{4}(?!\d)|^\d{4}(?=(0\d|1[0-2])[0-3]\d$)/.exec(dateText)?.[0]);
  return year >= MIN_YEAR && year <= Number(today.slice(0, 4))
    ? year
    : row.addWarning('birthYear', 'INVALID_BIRTH_YEAR');
}

function readGroup(row: TableRow): Pick<ManifestEntry, 'groupName' | 'needsGroupPrefix'> {
  const group = row.getCell('groupName').replace(BARE_NUMBER, '$1');
  if (group && !BARE_NUMBER.test(group))
    return { groupName: readText(row, 'groupName'), needsGroupPrefix: false };
  const kloter = row.getCell('flightGroup').replace(BARE_NUMBER, '$1');
  const flightGroup = BARE_NUMBER.test(kloter)
    ? joinParts([row.getCell('embarkation'), kloter], ' ')
    : kloter;
  const groupName = readText(row, 'groupName', joinParts([flightGroup, group], '/'));
  return { groupName, needsGroupPrefix: /^[\d/]+$/.test(groupName ?? '') };
}

function readFlight(
  row: TableRow,
  arrivalDate: string | undefined,
  { resolver, findFlight, defaultFlight }: ManifestReaders,
): StoredFlight | undefined {
  if (!row.getCell('flightCode')) return defaultFlight;
  const flightCode = normalizeFlightCode(row.getCell('flightCode'));
  const reference = arrivalDate
    ? toFlightKey({ flightCode, scheduledDate: arrivalDate })
    : flightCode;
  return resolver.resolveValue(row, 'flightCode', findFlight, reference);
}

function readArrival(
  row: TableRow,
  readers: ManifestReaders,
): Pick<ManifestEntry, 'flightId' | 'flightKey' | 'arrivalDate' | 'tripDate'> {
  const parts = readers.dateReader.readDateTime(row, 'arrivalDate');
  const arrivalDate = parts && (parts.date ?? row.addError('arrivalDate', 'INVALID_DATE'));
  const flight = readFlight(row, arrivalDate, readers);
  if (!flight) return { arrivalDate, tripDate: arrivalDate ?? readers.today };
  return {
    flightId: flight.id,
    flightKey: toFlightKey(flight),
    tripDate: getOperationalDate(flight.arrivalAt),
  };
}

/** Returns undefined if `row` has an error. */
export function parsePilgrimRow(
  row: TableRow,
  readers: ManifestReaders,
): ManifestEntry | undefined {
  row.label = buildFullName(row);
  const fullName = row.label
    ? readText(row, 'fullName', row.label)
    : row.addError('fullName', 'REQUIRED');
  const gender = readGender(row, readers);
  const nationality = readNationality(row, readers);
  const otherFields = {
    familyCode: readText(row, 'familyCode'),
    birthYear: readBirthYear(row, readers.today),
    needsWheelchair: readers.resolver.resolveValue(row, 'needsWheelchair', findBoolean),
    ...readIdentifiers(row),
    ...readArrival(row, readers),
    ...readGroup(row),
  };
  if (!row.isValid || !fullName || !gender || !nationality) return undefined;
  return { row, fullName, gender, nationality, ...otherFields };
}
