import { useMemo } from 'react';
import { useStore } from 'zustand';
import { getOperationalDate } from '../../server/src/rules/operationalDay';
import { buildCachedDashboard, type DashboardView } from '../domain/dashboard';
import { useApiQuery, type DataSource } from './useApiQuery';
import { useAppServices } from './useAppServices';
import { useEffectiveOps } from './usePendingOps';
import { useCacheSource, usePilgrimCache } from './usePilgrimCache';

/** The cached day is counted on the phone, with queued changes; any other day comes from the server. */
export function useDashboard(date: string): DataSource<DashboardView> {
  const { manifest, partitions } = usePilgrimCache();
  const opsByRecordId = useEffectiveOps();
  const cachedDashboard = useMemo(
    () =>
      manifest?.day.date === date
        ? buildCachedDashboard(manifest, partitions, opsByRecordId)
        : undefined,
    [date, manifest, partitions, opsByRecordId],
  );
  const isCached = cachedDashboard !== undefined && manifest?.isComplete === true;
  const cacheSource = useCacheSource(cachedDashboard, manifest?.refreshedAtMs);
  const serverSource = useApiQuery(['dashboard', date], (api) => api.getDashboard({ date }), {
    isEnabled: !isCached,
  });
  const usesCacheFallback =
    cachedDashboard !== undefined && !serverSource.data && !!serverSource.error;
  return isCached || usesCacheFallback ? cacheSource : serverSource;
}

/** The server's current day as of the last refresh. Offline past midnight, it stays the cached day. */
export function useWorkingDate(): string {
  const { clock, stores } = useAppServices();
  return (
    useStore(stores.pilgrimCache, ({ manifest }) => manifest?.day.date) ??
    getOperationalDate(clock.getNow())
  );
}
