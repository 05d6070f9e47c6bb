import type { CacheDelta } from '../api/generated/api';
import type { PilgrimCache } from './pilgrimCache';

interface CacheRefreshPlan {
  /** Nearest arrival first. */
  downloadIds: string[];
  /** Cached partitions that the server no longer lists. */
  purgeIds: string[];
}

/** Compares `cache`, with the delta's changed pilgrims already merged, against the server's partitions. */
export function planCacheRefresh(cache: PilgrimCache, delta: CacheDelta): CacheRefreshPlan {
  const serverTimeMs = Date.parse(delta.serverTime);
  const distancesMs = new Map(
    delta.flights.map((flight) => [
      flight.id,
      Math.abs(Date.parse(flight.arrivalAt) - serverTimeMs),
    ]),
  );
  const listedIds = new Set(delta.partitions.map((partition) => partition.id));

  const downloadIds = delta.partitions
    .filter(
      ({ id, isStale, rowCount }) =>
        isStale ||
        cache.manifest?.stalePartitionIds.includes(id) ||
        // A delta lists no deletions; they show as a different row count.
        cache.partitions.get(id)?.pilgrims.length !== rowCount,
    )
    .map((partition) => partition.id)
    .sort(
      (firstId, secondId) => (distancesMs.get(firstId) ?? 0) - (distancesMs.get(secondId) ?? 0),
    );

  return { downloadIds, purgeIds: [...cache.partitions.keys()].filter((id) => !listedIds.has(id)) };
}
