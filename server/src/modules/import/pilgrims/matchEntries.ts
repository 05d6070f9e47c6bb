import type { PilgrimImport, PossibleMatch } from '../schemas.ts';
import { toMatchKey } from '../table/cells.ts';
import type { TableRow } from '../table/tableRow.ts';
import { getMainIdentifier, IDENTIFIER_FIELDS, normalizeIdentifierCell } from './identifiers.ts';
import type { ManifestEntry } from './parsePilgrimRow.ts';
import type { StoredPilgrim } from './storedPilgrims.ts';
import { TripIndex, type Trip } from './tripIndex.ts';

interface ManifestMatches {
  storedByEntry: Map<ManifestEntry, StoredPilgrim>;
  /** Pilgrims of the file's flights whom no row refers to. */
  absentPilgrims: StoredPilgrim[];
  possibleMatches: PossibleMatch[];
}

/** Keeps the first row of each trip; a later one gets the error DUPLICATE_ROW. */
export function rejectDuplicateEntries(entries: ManifestEntry[]): ManifestEntry[] {
  const earlierEntries = new TripIndex<ManifestEntry>();
  for (const entry of entries) {
    const match = earlierEntries.matchTrip(entry);
    if (match.kind === 'none') earlierEntries.addTrip(entry);
    else
      entry.row.addError(
        match.field,
        match.kind === 'match' ? 'DUPLICATE_ROW' : 'IDENTIFIER_CONFLICT',
        match.trip.row.rowNumber,
      );
  }
  return entries.filter(({ row }) => row.isValid);
}

function matchByIdentifier(
  entries: ManifestEntry[],
  storedIndex: TripIndex<StoredPilgrim>,
): Map<ManifestEntry, StoredPilgrim> {
  const entriesByStored = new Map<StoredPilgrim, ManifestEntry>();
  for (const entry of entries) {
    const match = storedIndex.matchTrip(entry);
    if (match.kind === 'none') continue;
    const earlierEntry = entriesByStored.get(match.trip);
    if (match.kind === 'conflict') entry.row.addError(match.field, 'IDENTIFIER_CONFLICT');
    else if (earlierEntry)
      entry.row.addError(match.field, 'DUPLICATE_ROW', earlierEntry.row.rowNumber);
    else entriesByStored.set(match.trip, entry);
  }
  return new Map([...entriesByStored].map(([stored, entry]) => [entry, stored]));
}

function toNameKey({ flightId, fullName }: Trip): string {
  return `${flightId}:${toMatchKey(fullName)}`;
}

/** Pairs each of `newEntries` with at most one absent pilgrim of the same name and flight. */
function pairByName(
  newEntries: ManifestEntry[],
  absentPilgrims: Set<StoredPilgrim>,
): [ManifestEntry, StoredPilgrim][] {
  if (absentPilgrims.size === 0) return [];
  const absentByName = Map.groupBy(absentPilgrims, toNameKey);
  return newEntries.flatMap((entry) => {
    const stored = absentByName.get(toNameKey(entry))?.pop();
    return stored ? [[entry, stored]] : [];
  });
}

/** Finds the stored pilgrim that each entry updates. `rows` are all data rows, invalid ones included. */
export function matchEntries(
  rows: TableRow[],
  entries: ManifestEntry[],
  storedPilgrims: StoredPilgrim[],
  confirmedMatches: PilgrimImport['confirmedMatches'] = [],
): ManifestMatches {
  const storedIndex = new TripIndex<StoredPilgrim>();
  for (const stored of storedPilgrims) storedIndex.addTrip(stored);
  const storedByEntry = matchByIdentifier(entries, storedIndex);

  // A pilgrim whose row has an error is still in the file.
  const pilgrimsOfInvalidRows = rows
    .filter((row) => !row.isValid)
    .flatMap((row) =>
      IDENTIFIER_FIELDS.flatMap((field) =>
        storedIndex.listHolders(field, normalizeIdentifierCell(row, field)),
      ),
    );
  const flightIds = new Set(entries.map((entry) => entry.flightId));
  const flightPilgrims = new Set(
    storedPilgrims.filter(({ flightId }) => flightId && flightIds.has(flightId)),
  );
  const absentPilgrims = flightPilgrims.difference(
    new Set([...storedByEntry.values(), ...pilgrimsOfInvalidRows]),
  );

  const newEntries = entries.filter((entry) => entry.row.isValid && !storedByEntry.has(entry));
  const namePairs = pairByName(newEntries, absentPilgrims);
  const confirmedIdsByRowNumber = new Map(
    confirmedMatches.map(({ rowNumber, pilgrimId }) => [rowNumber, pilgrimId]),
  );
  for (const [entry, stored] of namePairs) {
    if (confirmedIdsByRowNumber.get(entry.row.rowNumber) !== stored.id) continue;
    storedByEntry.set(entry, stored);
    absentPilgrims.delete(stored);
  }
  return {
    storedByEntry,
    absentPilgrims: [...absentPilgrims].sort((first, second) =>
      first.fullName.localeCompare(second.fullName),
    ),
    possibleMatches: namePairs.map(([entry, stored]) => ({
      rowNumber: entry.row.rowNumber,
      pilgrimId: stored.id,
      fullName: entry.fullName,
      oldIdentifier: getMainIdentifier(stored),
      newIdentifier: getMainIdentifier(entry),
    })),
  };
}
