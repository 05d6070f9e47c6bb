import type { CacheDelta, DayInfo, Flight, Pilgrim } from '../api/generated/api';

/** The pilgrims of one flight, or one date's pilgrims with no flight, indexed for lookup. */
export interface IndexedPartition {
  pilgrims: readonly Pilgrim[];
  pilgrimsById: ReadonlyMap<string, Pilgrim>;
  pilgrimsByIdentifier: ReadonlyMap<string, readonly Pilgrim[]>;
}

export type Partitions = ReadonlyMap<string, IndexedPartition>;

export interface CacheManifest {
  cursor: string;
  /** Partitions that `cursor` does not cover: each must be downloaded whole. */
  stalePartitionIds: string[];
  day: DayInfo;
  flights: Flight[];
  /** Phone time of the last complete refresh or, before one, of the first download. */
  refreshedAtMs: number;
  isComplete: boolean;
}

export interface PilgrimCache {
  manifest: CacheManifest | null;
  partitions: Partitions;
}

export function indexPartition(pilgrims: readonly Pilgrim[]): IndexedPartition {
  const pilgrimsById = new Map<string, Pilgrim>();
  const pilgrimsByIdentifier = new Map<string, Pilgrim[]>();
  for (const pilgrim of pilgrims) {
    pilgrimsById.set(pilgrim.id, pilgrim);
    for (const identifier of [pilgrim.passportNo, pilgrim.nationalId, pilgrim.cardCode]) {
      if (identifier === null) continue;
      pilgrimsByIdentifier.set(identifier, [
        ...(pilgrimsByIdentifier.get(identifier) ?? []),
        pilgrim,
      ]);
    }
  }
  return { pilgrims, pilgrimsById, pilgrimsByIdentifier };
}

/** Returns the new rows of each partition that the delta's pilgrims enter, leave or change within. */
export function mergeChangedPilgrims(
  partitions: Partitions,
  { pilgrims: changedPilgrims, receives }: CacheDelta,
): Map<string, Pilgrim[]> {
  const pilgrimReceives = receives.flatMap(({ pilgrimIds, times, ...receiver }) =>
    pilgrimIds.map((id, index) => ({
      ...receiver,
      id,
      receivedAt: new Date(times[index] ?? NaN).toJSON(),
    })),
  );
  const receivesById = new Map(pilgrimReceives.map((receive) => [receive.id, receive]));
  function applyReceive(pilgrim: Pilgrim): Pilgrim {
    const receive = receivesById.get(pilgrim.id);
    return receive ? { ...pilgrim, ...receive, status: 'received' } : pilgrim;
  }

  const allChanges = [...changedPilgrims, ...pilgrimReceives];
  const changedIds = new Set(changedPilgrims.map((pilgrim) => pilgrim.id));
  const rowsByPartitionId = new Map<string, Pilgrim[]>();
  for (const [partitionId, partition] of partitions) {
    const incomingRows = changedPilgrims.filter(
      (pilgrim) => (pilgrim.flightId ?? pilgrim.arrivalDate) === partitionId,
    );
    const holdsChangedRow = allChanges.some(({ id }) => partition.pilgrimsById.has(id));
    if (incomingRows.length === 0 && !holdsChangedRow) continue;
    const retainedRows = partition.pilgrims.filter((pilgrim) => !changedIds.has(pilgrim.id));
    rowsByPartitionId.set(partitionId, [...retainedRows.map(applyReceive), ...incomingRows]);
  }
  return rowsByPartitionId;
}

export function findCachedFlight(cache: PilgrimCache, flightId: string | null): Flight | undefined {
  return cache.manifest?.flights.find((flight) => flight.id === flightId);
}

/** A flight edit does not resend its pilgrims, so their flight fields come from the manifest. */
export function withCachedFlight(cache: PilgrimCache, pilgrim: Pilgrim): Pilgrim {
  const flight = findCachedFlight(cache, pilgrim.flightId);
  return flight
    ? { ...pilgrim, flightCode: flight.flightCode, flightArrivalAt: flight.arrivalAt }
    : pilgrim;
}

export function findCachedPilgrim(cache: PilgrimCache, pilgrimId: string): Pilgrim | undefined {
  for (const partition of cache.partitions.values()) {
    const pilgrim = partition.pilgrimsById.get(pilgrimId);
    if (pilgrim) return withCachedFlight(cache, pilgrim);
  }
  return undefined;
}

export function lookUpCachedPilgrims(cache: PilgrimCache, identifier: string): Pilgrim[] {
  const matches = [...cache.partitions.values()].flatMap(
    (partition) => partition.pilgrimsByIdentifier.get(identifier) ?? [],
  );
  // A pilgrim who changed flights is in two partitions until the next delta.
  const uniqueMatches = new Map(matches.map((pilgrim) => [pilgrim.id, pilgrim]));
  return [...uniqueMatches.values()].map((pilgrim) => withCachedFlight(cache, pilgrim));
}

export function countCachedPilgrims({ partitions }: PilgrimCache): number {
  return [...partitions.values()].reduce(
    (total, partition) => total + partition.pilgrims.length,
    0,
  );
}
