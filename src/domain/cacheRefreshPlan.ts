import { sortByNearestTime } from '../../server/src/rules/arrivalOrder';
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
  const now = new Date(delta.serverTime);
  const arrivalsById = new Map(delta.flights.map((flight) => [flight.id, flight.arrivalAt]));
  const listedIds = new Set(delta.partitions.map((partition) => partition.id));

  const outdatedIds = delta.partitions
    .filter(
      ({ id, isStale, rowCount }) =>
        isStale ||
        cache.manifest?.stalePartitionIds.includes(id) ||
        // A delta lists no deletions; they show as a different row count.
        cache.partitions.get(id)?.pilgrims.length !== rowCount,
    )
    .map((partition) => partition.id);

  return {
    downloadIds: sortByNearestTime(outdatedIds, (id) => arrivalsById.get(id) ?? now, now),
    purgeIds: [...cache.partitions.keys()].filter((id) => !listedIds.has(id)),
  };
}
