import { acquireTransactionLock } from '../../../db/locks.ts';
import { pilgrims } from '../../../db/schema/index.ts';
import { getOperationalDate } from '../../../rules/operationalDay.ts';
import type { ServiceContext } from '../../../runtime.ts';
import { buildDerivedColumns } from '../../pilgrims/service.ts';
import { insertRows, updateRows, writeInBatches } from '../bulkWrite.ts';
import {
  buildImportPlan,
  buildImportResult,
  summarizeValues,
  type ImportPlan,
} from '../importResult.ts';
import type { ImportField, ImportResult, PilgrimImport } from '../schemas.ts';
import headerSynonyms from '../synonyms/pilgrimHeaders.json' with { type: 'json' };
import { createDateReader } from '../table/dates.ts';
import { createHeaderMatcher } from '../table/headers.ts';
import { readTable } from '../table/readTable.ts';
import type { TableRow } from '../table/tableRow.ts';
import { createValueResolver } from '../table/valueResolver.ts';
import { IDENTIFIER_FIELDS } from './identifiers.ts';
import { loadManifestFlights } from './manifestFlights.ts';
import { matchEntries, rejectDuplicateEntries } from './matchEntries.ts';
import { rejectOccupancyConflicts } from './occupancyConflicts.ts';
import { parsePilgrimRow, type ManifestReaders } from './parsePilgrimRow.ts';
import { planEntry, SUMMARY_FIELDS } from './planEntry.ts';
import { loadStoredPilgrims, type ImportedValues } from './storedPilgrims.ts';
import { createGenderLookup } from './valueLookups.ts';

const headerMatcher = createHeaderMatcher(headerSynonyms);

function listMissingFields(header: TableRow, { defaults }: PilgrimImport): ImportField[] {
  const lacksColumns = (...fields: ImportField[]): boolean =>
    !fields.some((field) => header.hasColumn(field));
  const missingFields: ImportField[] = [];
  if (lacksColumns('fullName', 'givenName', 'surname')) missingFields.push('fullName');
  if (lacksColumns(...IDENTIFIER_FIELDS)) missingFields.push('passportNo');
  if (lacksColumns('gender', 'title')) missingFields.push('gender');
  if (lacksColumns('nationality') && !defaults?.nationality) missingFields.push('nationality');
  return missingFields;
}

async function savePlan(
  { db, now }: ServiceContext,
  { created, updated }: ImportPlan<ImportedValues>,
): Promise<void> {
  await writeInBatches(
    created,
    ({ values }) => ({ createdAt: now, ...values, ...buildDerivedColumns(values, now) }),
    (rows) => insertRows(db, pilgrims, rows),
  );
  await writeInBatches(
    updated,
    ({ storedId, values }) => ({ id: storedId, ...values, ...buildDerivedColumns(values, now) }),
    (rows) => updateRows(db, pilgrims, rows),
  );
}

/** Previews or saves a manifest. One query loads every pilgrim that a row can match. */
export async function importPilgrims(
  context: ServiceContext,
  request: PilgrimImport,
): Promise<ImportResult> {
  const { db, now } = context;
  const isSaving = !request.dryRun;
  const table = readTable(request, headerMatcher, 'fullName');
  const readers: ManifestReaders = {
    ...(await loadManifestFlights(db, table.rows, request)),
    resolver: createValueResolver(request),
    dateReader: createDateReader(table.rows, ['arrivalDate'], request.dateOrder),
    findGender: createGenderLookup(table.rows),
    defaultNationality: request.defaults?.nationality,
    today: getOperationalDate(now),
  };
  const entries = rejectDuplicateEntries(
    table.rows.flatMap((row) => parsePilgrimRow(row, readers) ?? []),
  );

  // No unique index defines a trip, so concurrent imports would each create the same pilgrim.
  if (isSaving) await acquireTransactionLock(db, 'pilgrimImport');
  const storedPilgrims = await loadStoredPilgrims(db, entries, isSaving);
  const { storedByEntry, absentPilgrims, possibleMatches } = matchEntries(
    table.rows,
    entries,
    storedPilgrims,
    request.confirmedMatches,
  );
  const plannedRows = entries.map((entry) => planEntry(entry, storedByEntry.get(entry)));
  await rejectOccupancyConflicts(db, plannedRows, isSaving);

  const plan = buildImportPlan(plannedRows);
  const result = buildImportResult(request, {
    table,
    plan,
    resolver: readers.resolver,
    missingFields: listMissingFields(table.header, request),
    ambiguousDate: readers.dateReader.ambiguousDate,
    absentRows: absentPilgrims.map((pilgrim) => ({
      label: pilgrim.fullName,
      summary: summarizeValues(SUMMARY_FIELDS, pilgrim),
    })),
    possibleMatches,
  });
  if (isSaving) await savePlan(context, plan);
  return result;
}
