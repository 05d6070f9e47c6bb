import { useMemo } from 'react';
import { hasErrorCode } from '../api/errors';
import type { ListPilgrimsParams, Pilgrim, PilgrimEvent } from '../api/generated/api';
import { findCachedPilgrim } from '../domain/pilgrimCache';
import { applyPilgrimOps } from '../domain/pilgrimOps';
import { useApiQuery, usePagedQuery, type DataSource, type QueryOptions } from './useApiQuery';
import { useEffectiveOps } from './usePendingOps';
import { usePilgrimCache } from './usePilgrimCache';

/** Shows the cached pilgrim at once, and the server's copy when that is newer. Queued changes apply to both. */
export function usePilgrim(pilgrimId: string): DataSource<Pilgrim> {
  const cache = usePilgrimCache();
  const opsByRecordId = useEffectiveOps();
  const serverSource = useApiQuery(['pilgrim', pilgrimId], (api) => api.getPilgrim(pilgrimId));
  const isDeleted = hasErrorCode(serverSource.error, 'NOT_FOUND');
  const cachedPilgrim = isDeleted ? undefined : findCachedPilgrim(cache, pilgrimId);
  const cachedAtMs = cache.manifest?.refreshedAtMs ?? 0;
  const source =
    cachedPilgrim && cachedAtMs >= serverSource.updatedAtMs
      ? { ...serverSource, data: cachedPilgrim, updatedAtMs: cachedAtMs }
      : serverSource;
  return { ...source, data: source.data && applyPilgrimOps(source.data, opsByRecordId) };
}

export function usePilgrimList(
  params: ListPilgrimsParams,
  options?: QueryOptions,
): DataSource<Pilgrim[]> {
  const opsByRecordId = useEffectiveOps();
  const source = usePagedQuery(
    ['pilgrims', params],
    (api, cursor) => api.listPilgrims({ ...params, cursor }),
    options,
  );
  const data = useMemo(
    () => source.data?.map((pilgrim) => applyPilgrimOps(pilgrim, opsByRecordId)),
    [source.data, opsByRecordId],
  );
  return { ...source, data };
}

export function usePilgrimEvents(pilgrimId: string): DataSource<PilgrimEvent[]> {
  return usePagedQuery(['pilgrimEvents', pilgrimId], (api, cursor) =>
    api.listPilgrimEvents(pilgrimId, { cursor }),
  );
}
