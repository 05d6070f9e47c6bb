import { and } from 'drizzle-orm';
import { matchAny } from '../../../db/conditions.ts';
import type { Database } from '../../../db/database.ts';
import { acquireTransactionLock } from '../../../db/locks.ts';
import { flights } from '../../../db/schema/index.ts';
import { getOperationalDate } from '../../../rules/operationalDay.ts';
import type { ServiceContext } from '../../../runtime.ts';
import type { FlightInput } from '../../flights/schemas.ts';
import { buildFlightRow } from '../../flights/service.ts';
import { syncFlights } from '../../flights/sync.ts';
import { insertRows, updateRows } from '../bulkWrite.ts';
import {
  buildImportPlan,
  buildImportResult,
  listChanges,
  summarizeValues,
  type PlannedRow,
} from '../importResult.ts';
import type { ImportField, ImportRequest, ImportResult } from '../schemas.ts';
import headerSynonyms from '../synonyms/flightHeaders.json' with { type: 'json' };
import { createDateReader } from '../table/dates.ts';
import { createHeaderMatcher } from '../table/headers.ts';
import { readTable } from '../table/readTable.ts';
import type { TableRow } from '../table/tableRow.ts';
import { createValueResolver } from '../table/valueResolver.ts';
import { toFlightKey, type StoredFlight } from './flightKey.ts';
import { parseFlightRow } from './parseFlightRow.ts';

const REQUIRED_FIELDS: ImportField[] = ['flightCode', 'originIata', 'arrivalIata'];
const DATE_FIELDS: ImportField[] = ['arrivalDate', 'scheduledArrival', 'estimatedArrival'];
const COMPARED_FIELDS = [
  'originIata',
  'arrivalIata',
  'scheduledArrival',
  'estimatedArrival',
  'status',
  'expectedCount',
] as const;

const headerMatcher = createHeaderMatcher(headerSynonyms);

interface ScheduleEntry {
  row: TableRow;
  input: FlightInput;
  flightCode: string;
  scheduledDate: string;
}

async function loadStoredFlights(
  db: Database,
  entries: ScheduleEntry[],
  locksRows: boolean,
): Promise<Map<string, StoredFlight>> {
  const query = db
    .select()
    .from(flights)
    .where(
      and(
        matchAny(
          flights.flightCode,
          entries.map((entry) => entry.flightCode),
        ),
        matchAny(
          flights.scheduledDate,
          entries.map((entry) => entry.scheduledDate),
        ),
      ),
    )
    .orderBy(flights.id);
  const storedFlights = await (locksRows ? query.for('no key update') : query);
  return new Map(storedFlights.map((flight) => [toFlightKey(flight), flight]));
}

/** An empty cell keeps the stored value. */
function planEntry(
  { row, input }: ScheduleEntry,
  stored: StoredFlight | undefined,
): PlannedRow<FlightInput> {
  const values = {
    ...input,
    estimatedArrival: input.estimatedArrival ?? stored?.estimatedArrival ?? null,
    status: input.status ?? stored?.status ?? 'scheduled',
    expectedCount: input.expectedCount ?? stored?.expectedCount ?? 0,
  };
  return {
    row,
    values,
    summary: summarizeValues(['originIata', 'arrivalIata', 'scheduledArrival'], values),
    storedId: stored?.id,
    changes: stored ? listChanges(COMPARED_FIELDS, stored, values) : [],
  };
}

function listMissingFields(header: TableRow): ImportField[] {
  const missingFields = REQUIRED_FIELDS.filter((field) => !header.hasColumn(field));
  return DATE_FIELDS.some((field) => header.hasColumn(field))
    ? missingFields
    : [...missingFields, 'scheduledArrival'];
}

/** A row updates the flight with its code and scheduled date, or else creates one. */
export async function importFlights(
  context: ServiceContext,
  request: ImportRequest,
): Promise<ImportResult> {
  const { db } = context;
  const table = readTable(request, headerMatcher, 'flightCode');
  const resolver = createValueResolver(request);
  const dateReader = createDateReader(table.rows, DATE_FIELDS, request.dateOrder);

  const entriesByKey = new Map<string, ScheduleEntry>();
  for (const row of table.rows) {
    const input = parseFlightRow(row, { header: table.header, dateReader, resolver });
    if (!input) continue;
    const entry = {
      row,
      input,
      flightCode: input.flightCode,
      scheduledDate: getOperationalDate(input.scheduledArrival),
    };
    const earlierEntry = entriesByKey.get(toFlightKey(entry));
    if (earlierEntry) row.addError('flightCode', 'DUPLICATE_ROW', earlierEntry.row.rowNumber);
    else entriesByKey.set(toFlightKey(entry), entry);
  }

  const entries = [...entriesByKey.values()];
  if (!request.dryRun) await acquireTransactionLock(db, 'flightImport');
  const storedFlights = await loadStoredFlights(db, entries, !request.dryRun);
  const plan = buildImportPlan(
    entries.map((entry) => planEntry(entry, storedFlights.get(toFlightKey(entry)))),
  );
  const result = buildImportResult(request, {
    table,
    resolver,
    plan,
    missingFields: listMissingFields(table.header),
    ambiguousDate: dateReader.ambiguousDate,
  });
  if (request.dryRun) return result;

  await insertRows(
    db,
    flights,
    plan.created.map(({ values }) => buildFlightRow(values)),
  );
  await updateRows(
    db,
    flights,
    plan.updated.map(({ storedId, values }) => ({ id: storedId, ...values })),
  );
  await syncFlights(context);
  return result;
}
