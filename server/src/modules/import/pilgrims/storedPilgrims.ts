import { eq, inArray, sql } from 'drizzle-orm';
import { unionAll } from 'drizzle-orm/pg-core';
import { matchAny } from '../../../db/conditions.ts';
import type { Database } from '../../../db/database.ts';
import { flights, pilgrims } from '../../../db/schema/index.ts';
import { OPERATIONAL_TIME_ZONE } from '../../../rules/operationalDay.ts';
import type { PilgrimRow } from '../../pilgrims/queries.ts';
import type { IdentifierField } from './identifiers.ts';
import type { ManifestEntry } from './parsePilgrimRow.ts';

/** The columns that an import sets from a file. */
const importedColumns = {
  fullName: pilgrims.fullName,
  nationality: pilgrims.nationality,
  gender: pilgrims.gender,
  passportNo: pilgrims.passportNo,
  nationalId: pilgrims.nationalId,
  cardCode: pilgrims.cardCode,
  flightId: pilgrims.flightId,
  arrivalDate: pilgrims.arrivalDate,
  groupName: pilgrims.groupName,
  familyCode: pilgrims.familyCode,
  birthYear: pilgrims.birthYear,
  needsWheelchair: pilgrims.needsWheelchair,
};

export type ImportedValues = Pick<PilgrimRow, keyof typeof importedColumns>;

export interface StoredPilgrim extends ImportedValues {
  id: string;
  /** As `toFlightKey` writes it. */
  flightKey: string | null;
  tripDate: string;
}

/** Loads every pilgrim who shares an identifier or a flight with one of `entries`. */
export function loadStoredPilgrims(
  db: Database,
  entries: ManifestEntry[],
  locksRows: boolean,
): Promise<StoredPilgrim[]> {
  // One subquery per index: the planner answers an OR of large arrays with a table scan.
  function selectIdsBy(field: IdentifierField | 'flightId') {
    const values = new Set(entries.flatMap((entry) => entry[field] ?? []));
    return db
      .select({ id: pilgrims.id })
      .from(pilgrims)
      .where(matchAny(pilgrims[field], [...values]));
  }
  const query = db
    .select({
      ...importedColumns,
      id: pilgrims.id,
      flightKey: sql<string | null>`${flights.flightCode} || ' ' || ${flights.scheduledDate}`,
      tripDate: sql<string>`coalesce((${flights.arrivalAt} at time zone ${OPERATIONAL_TIME_ZONE})::date, ${pilgrims.arrivalDate})::text`,
    })
    .from(pilgrims)
    .leftJoin(flights, eq(flights.id, pilgrims.flightId))
    .where(
      inArray(
        pilgrims.id,
        unionAll(
          selectIdsBy('passportNo'),
          selectIdsBy('nationalId'),
          selectIdsBy('cardCode'),
          selectIdsBy('flightId'),
        ),
      ),
    )
    .orderBy(pilgrims.id);
  return locksRows ? query.for('no key update', { of: pilgrims }) : query;
}
