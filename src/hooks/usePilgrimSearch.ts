import { useEffect, useMemo } from 'react';
import type { Pilgrim } from '../api/generated/api';
import { withCachedFlight, type Partitions } from '../domain/pilgrimCache';
import { applyPilgrimOps } from '../domain/pilgrimOps';
import { indexSearchTexts, searchCachedPilgrims } from '../domain/pilgrimSearch';
import type { DataSource } from './useApiQuery';
import { useAppServices } from './useAppServices';
import { useConnection } from './useConnection';
import { useEffectiveOps } from './usePendingOps';
import { useCacheSource, usePilgrimCache } from './usePilgrimCache';
import { usePilgrimList } from './usePilgrims';

const MAX_RESULT_COUNT = 200;

/** Indexes one flight per timer tick, so that the first search is quick and typing never stalls. */
function useSearchIndexing(partitions: Partitions): void {
  useEffect(() => {
    const remainingPartitions = [...partitions.values()];
    const intervalId = setInterval(() => {
      const partition = remainingPartitions.pop();
      if (partition) indexSearchTexts(partition.pilgrims);
      else clearInterval(intervalId);
    });
    return () => clearInterval(intervalId);
  }, [partitions]);
}

/** Searches today's cached pilgrims. Searches the whole season on request, or if none matches while online. */
export function usePilgrimSearch(search: string, searchesAllDays: boolean): DataSource<Pilgrim[]> {
  const { clock } = useAppServices();
  const cache = usePilgrimCache();
  const opsByRecordId = useEffectiveOps();
  const isOnline = useConnection((connection) => connection.status === 'online');
  useSearchIndexing(cache.partitions);

  const cachedMatches = useMemo(
    () =>
      search === ''
        ? []
        : searchCachedPilgrims(cache, search, clock.getNow()).slice(0, MAX_RESULT_COUNT),
    [cache, search, clock],
  );
  const needsServer =
    search !== '' && (searchesAllDays || (cachedMatches.length === 0 && isOnline));
  const serverSource = usePilgrimList({ search }, { isEnabled: needsServer });
  const cacheSource = useCacheSource(
    cachedMatches.map((pilgrim) =>
      applyPilgrimOps(withCachedFlight(cache, pilgrim), opsByRecordId),
    ),
    cache.manifest?.refreshedAtMs,
  );
  return needsServer ? serverSource : cacheSource;
}
