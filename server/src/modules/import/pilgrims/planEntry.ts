import { listChanges, summarizeValues, type PlannedRow } from '../importResult.ts';
import type { ManifestEntry } from './parsePilgrimRow.ts';
import type { ImportedValues, StoredPilgrim } from './storedPilgrims.ts';

export const SUMMARY_FIELDS = [
  'passportNo',
  'nationalId',
  'gender',
  'nationality',
  'groupName',
] as const;
const COMPARED_FIELDS = [
  'fullName',
  'passportNo',
  'nationalId',
  'cardCode',
  'nationality',
  'gender',
  'arrivalDate',
  'groupName',
  'familyCode',
  'birthYear',
  'needsWheelchair',
] as const;

/** Merges `entry` over the pilgrim it matched, if any. An empty cell keeps the stored value. */
export function planEntry(
  entry: ManifestEntry,
  stored: StoredPilgrim | undefined,
): PlannedRow<ImportedValues> {
  const flightKey = entry.flightKey ?? stored?.flightKey;
  const arrivalDate = flightKey
    ? null
    : (entry.arrivalDate ?? stored?.arrivalDate ?? entry.tripDate);
  const groupName = entry.needsGroupPrefix
    ? `${flightKey ?? arrivalDate}/${entry.groupName}`
    : entry.groupName;
  const values: ImportedValues = {
    fullName: entry.fullName,
    nationality: entry.nationality,
    gender: entry.gender,
    passportNo: entry.passportNo ?? stored?.passportNo ?? null,
    nationalId: entry.nationalId ?? stored?.nationalId ?? null,
    cardCode: entry.cardCode ?? stored?.cardCode ?? null,
    flightId: entry.flightId ?? stored?.flightId ?? null,
    arrivalDate,
    groupName: groupName ?? stored?.groupName ?? null,
    familyCode: entry.familyCode ?? stored?.familyCode ?? null,
    birthYear: entry.birthYear ?? stored?.birthYear ?? null,
    needsWheelchair: entry.needsWheelchair ?? stored?.needsWheelchair ?? false,
  };
  const changes = stored
    ? [
        ...listChanges(['flightCode'], { flightCode: stored.flightKey }, { flightCode: flightKey }),
        ...listChanges(COMPARED_FIELDS, stored, values),
      ]
    : [];
  return {
    row: entry.row,
    values,
    summary: summarizeValues(
      entry.row.hasColumn('flightCode') ? [...SUMMARY_FIELDS, 'flightCode'] : SUMMARY_FIELDS,
      { flightCode: flightKey, ...values },
    ),
    storedId: stored?.id,
    changes,
  };
}
