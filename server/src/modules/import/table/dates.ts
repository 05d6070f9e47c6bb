import { dateSchema } from '../../../http/fieldSchemas.ts';
import { LANGUAGES } from '../../../rules/enums.ts';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../rules/operationalDay.ts';
import type { DateOrder, ImportField } from '../schemas.ts';
import { createSynonymLookup } from './cells.ts';
import type { TableRow } from './tableRow.ts';

const MAX_DATE_LENGTH = 60;
const EXCEL_EPOCH_MS = Date.UTC(1899, 11, 30);
const EXCEL_SERIAL = /^\d{5}(\.\d+)?$/;
/** `14:30` or `14.30` at the end of a cell, or `1430` alone; then AM or PM, and a UTC offset. */
const TIME =
  /(?:(?:^|[\sT])(?<hour>\d{1,2})[:.]|^(?<compactHour>\d{1,2}))(?<minute>\d{2})(?::\d{2}(?:\.\d+)?)?\s?(?<meridiem>[AP]M|ص|م)?\s?(?<zone>Z|UTC|GMT)?(?:(?<sign>[+-])(?<offsetHour>\d{1,2}):?(?<offsetMinute>\d{2})?)?$/i;
const MONTH_NUMBERS = Array.from({ length: 12 }, (_, index) => index + 1);
const WEEKDAY_NUMBERS = MONTH_NUMBERS.slice(0, 7);

function listCalendarNames(part: 'month' | 'weekday', instantMs: number): string[] {
  return [...LANGUAGES, 'en-GB'].flatMap((locale) =>
    ['long', 'short'].map((width) =>
      new Intl.DateTimeFormat(locale, {
        [part]: width,
        calendar: 'gregory',
        timeZone: 'UTC',
      }).format(instantMs),
    ),
  );
}

const findMonth = createSynonymLookup(MONTH_NUMBERS, (month) =>
  listCalendarNames('month', Date.UTC(2000, month - 1)),
);
const findWeekday = createSynonymLookup(WEEKDAY_NUMBERS, (day) =>
  listCalendarNames('weekday', day * DAY_MS),
);

/** What a cell states: a date, a time of day, or both. */
export interface DateTimeParts {
  /** `YYYY-MM-DD`. */
  date?: string;
  timeOfDayMs?: number;
  utcOffsetMs?: number;
}

function buildDate(year: string, month: string | number, day: string): string | undefined {
  const fullYear = year.length === 2 ? `20${year}` : year;
  return dateSchema.safeParse(
    `${fullYear}-${String(month).padStart(2, '0')}-${day.padStart(2, '0')}`,
  ).data;
}

function parseDate(text: string, dateOrder: DateOrder): string | undefined {
  const words =
    text.replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3').match(/\d+|[\p{L}\p{M}]+/gu) ?? [];
  const [first, second, third, ...extraWords] = words.filter((word) => !findWeekday(word));
  if (!first || !second || !third || extraWords.length > 0) return undefined;
  const [firstAsMonth, secondAsMonth] = [findMonth(first), findMonth(second)];
  if (firstAsMonth) return buildDate(third, firstAsMonth, second);
  if (first.length === 4) return buildDate(first, secondAsMonth ?? second, third);
  if (secondAsMonth) return buildDate(third, secondAsMonth, first);
  return dateOrder === 'dayFirst'
    ? buildDate(third, second, first)
    : buildDate(third, first, second);
}

function parseTime(groups: Partial<Record<string, string>>): DateTimeParts | undefined {
  const { meridiem, zone, sign, offsetHour = 0, offsetMinute = 0 } = groups;
  const [hour, minute] = [Number(groups.hour ?? groups.compactHour), Number(groups.minute)];
  if (hour > (meridiem ? 12 : 23) || minute > 59) return undefined;
  const hourOfDay = meridiem ? (hour % 12) + (/PM|م/i.test(meridiem) ? 12 : 0) : hour;
  const offsetMs =
    (Number(offsetHour) * HOUR_MS + Number(offsetMinute) * MINUTE_MS) * (sign === '-' ? -1 : 1);
  return {
    timeOfDayMs: hourOfDay * HOUR_MS + minute * MINUTE_MS,
    utcOffsetMs: (zone ?? sign) ? offsetMs : undefined,
  };
}

/** Reads the day count that a spreadsheet shows for a date cell without a date format. */
export function parseExcelSerial(text: string): DateTimeParts | undefined {
  if (!EXCEL_SERIAL.test(text)) return undefined;
  const elapsedMs = Math.round((Number(text) * DAY_MS) / MINUTE_MS) * MINUTE_MS;
  return {
    date: new Date(EXCEL_EPOCH_MS + elapsedMs).toISOString().slice(0, 10),
    timeOfDayMs: text.includes('.') ? elapsedMs % DAY_MS : undefined,
  };
}

function parseDateTime(text: string, dateOrder: DateOrder): DateTimeParts | undefined {
  // A timetable's `06:10+1` means the next day, not a UTC offset.
  if (text.length > MAX_DATE_LENGTH || /\d\s?\+\d$/.test(text)) return undefined;
  if (EXCEL_SERIAL.test(text)) return parseExcelSerial(text);
  const dateOnly = parseDate(text, dateOrder);
  if (dateOnly && !text.includes(':')) return { date: dateOnly };
  const timeMatch = TIME.exec(text);
  const time = timeMatch?.groups && parseTime(timeMatch.groups);
  if (!time || timeMatch.index === 0) return time;
  const date = parseDate(text.slice(0, timeMatch.index), dateOrder);
  return date ? { ...time, date } : undefined;
}

export interface DateReader {
  /** A cell with two readings, if no other date in the file settles the order of day and month. */
  ambiguousDate: string | undefined;
  /** Returns undefined for an empty cell, and for an unreadable one, which is an error of `row`. */
  readDateTime: (row: TableRow, field: ImportField) => DateTimeParts | undefined;
}

/** One order of day and month holds for all `dateFields` of the file. */
export function createDateReader(
  rows: TableRow[],
  dateFields: ImportField[],
  chosenOrder: DateOrder | undefined,
): DateReader {
  const provenOrders = new Set<DateOrder>();
  const ambiguousTexts = new Set<string>();
  for (const text of new Set(
    rows.flatMap((row) => dateFields.map((field) => row.getCell(field))),
  )) {
    const dayFirstDate = parseDateTime(text, 'dayFirst')?.date;
    const monthFirstDate = parseDateTime(text, 'monthFirst')?.date;
    if (dayFirstDate === monthFirstDate) continue;
    if (dayFirstDate && monthFirstDate) ambiguousTexts.add(text);
    else provenOrders.add(dayFirstDate ? 'dayFirst' : 'monthFirst');
  }
  const provenOrder = provenOrders.size === 1 ? [...provenOrders][0] : undefined;
  const dateOrder = provenOrder ?? chosenOrder;
  return {
    ambiguousDate: provenOrder ? undefined : [...ambiguousTexts][0],
    readDateTime(row, field) {
      const text = row.getCell(field);
      if (text === '') return undefined;
      if (!dateOrder && ambiguousTexts.has(text)) return row.addError(field, 'AMBIGUOUS_DATE');
      return parseDateTime(text, dateOrder ?? 'dayFirst') ?? row.addError(field, 'INVALID_DATE');
    },
  };
}
