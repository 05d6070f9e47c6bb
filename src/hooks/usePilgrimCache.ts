import { useStore } from 'zustand';
import type { PilgrimCacheState } from '../stores/pilgrimCacheStore';
import type { DataSource } from './useApiQuery';
import { useAppServices } from './useAppServices';
import { useConnection } from './useConnection';

export function usePilgrimCache(): PilgrimCacheState {
  return useStore(useAppServices().stores.pilgrimCache);
}

/** Presents `data` from an offline cache, last refreshed at `refreshedAtMs`, as a `DataSource`. */
export function useCacheSource<TData>(
  data: TData | undefined,
  refreshedAtMs = 0,
): DataSource<TData> {
  const { sync } = useAppServices();
  const error = useConnection((connection) => connection.refreshError);
  return { data, error, updatedAtMs: refreshedAtMs, refetch: sync.synchronize };
}
