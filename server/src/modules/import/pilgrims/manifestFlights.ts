import { or } from 'drizzle-orm';
import { matchAny } from '../../../db/conditions.ts';
import type { Database } from '../../../db/database.ts';
import { flights } from '../../../db/schema/index.ts';
import { createFieldError } from '../../../http/apiError.ts';
import { idSchema } from '../../../http/fieldSchemas.ts';
import { normalizeFlightCode } from '../../../rules/identifiers.ts';
import { toFlightKey, type StoredFlight } from '../flights/flightKey.ts';
import type { PilgrimImport } from '../schemas.ts';
import type { FindValue } from '../table/cells.ts';
import type { TableRow } from '../table/tableRow.ts';

export interface ManifestFlights {
  defaultFlight: StoredFlight | undefined;
  /** Finds a flight by id, by flight key, or by a code that only it or the default flight has. */
  findFlight: FindValue<StoredFlight>;
}

/** Loads the flights that the file's cells, its default and its value mappings refer to. */
export async function loadManifestFlights(
  db: Database,
  rows: TableRow[],
  { defaults, valueMappings = [] }: PilgrimImport,
): Promise<ManifestFlights> {
  const flightCodes = [...new Set(rows.map((row) => row.getCell('flightCode')))].map(
    normalizeFlightCode,
  );
  const flightIds = [
    defaults?.flightId,
    ...valueMappings.map(({ mappedValue }) => mappedValue),
  ].flatMap((value) => idSchema.safeParse(value).data ?? []);
  const storedFlights = await db
    .select()
    .from(flights)
    .where(or(matchAny(flights.flightCode, flightCodes), matchAny(flights.id, flightIds)));

  const defaultFlight = storedFlights.find(({ id }) => id === defaults?.flightId);
  if (defaults?.flightId && !defaultFlight)
    throw createFieldError('defaults.flightId', 'No record has this id');

  const flightsByCode = Map.groupBy(storedFlights, (flight) => flight.flightCode);
  const flightsByReference = new Map<string, StoredFlight>();
  for (const flight of storedFlights) {
    flightsByReference.set(flight.id, flight).set(toFlightKey(flight), flight);
    if (flight === defaultFlight || flightsByCode.get(flight.flightCode)?.length === 1)
      flightsByReference.set(flight.flightCode, flight);
  }
  return { defaultFlight, findFlight: (reference) => flightsByReference.get(reference) };
}
