import { Mutex } from 'async-mutex';
import { HOUR_MS } from '../../../server/src/rules/operationalDay';
import { selectActiveStaff } from '../../stores/sessionStore';
import type { ServiceDependencies } from '../serviceDependencies';
import { coalesceCalls } from './coalesceCalls';
import type { PendingOpQueue } from './pendingOpQueue';

const MAX_CACHE_AGE_MS = 48 * HOUR_MS;

/** Server data that the phone keeps for offline use. `SyncService` never overlaps these calls. */
export interface OfflineCache {
  /** Phone time; null if the cache holds no usable data. */
  getRefreshedAtMs: () => number | null;
  loadCache: () => Promise<void>;
  refreshCache: () => Promise<void>;
  purgeCache: () => Promise<void>;
}

export interface SyncService {
  loadCaches: () => Promise<void>;
  /** Never rejects: a failure becomes the connection store's `refreshError`. */
  refreshCaches: () => Promise<void>;
  /** Sends the queue, then refreshes the caches. Never rejects. */
  synchronize: () => Promise<void>;
  purgeCaches: () => Promise<void>;
}

export function createSyncService(
  { stores }: ServiceDependencies,
  queue: PendingOpQueue,
  caches: readonly OfflineCache[],
): SyncService {
  const cacheMutex = new Mutex();

  async function purgeExpiredCaches(): Promise<void> {
    for (const cache of caches) {
      if (Date.now() - (cache.getRefreshedAtMs() ?? 0) > MAX_CACHE_AGE_MS) await cache.purgeCache();
    }
  }

  const refreshCaches = coalesceCalls(async () => {
    if (!selectActiveStaff(stores.session.getState())) return;
    // Only ops acknowledged before the refresh begins are certain to be in the refreshed data.
    const acknowledgedOps = stores.pendingOps
      .getState()
      .ops.filter((op) => op.outcome.status === 'acknowledged');
    try {
      await purgeExpiredCaches();
      for (const cache of caches) await cache.refreshCache();
      await queue.deletePendingOps(acknowledgedOps.map((op) => op.id));
      stores.connection.setState({ refreshError: null });
    } catch (refreshError) {
      stores.connection.setState({ refreshError });
    }
  }, cacheMutex);

  return {
    refreshCaches,
    async synchronize() {
      await queue.flushPendingOps();
      await refreshCaches();
    },
    loadCaches: () =>
      cacheMutex.runExclusive(async () => {
        await Promise.all(caches.map((cache) => cache.loadCache()));
        await purgeExpiredCaches();
      }),
    purgeCaches: () =>
      cacheMutex.runExclusive(async () => {
        stores.connection.setState({ refreshError: null });
        await Promise.all(caches.map((cache) => cache.purgeCache()));
      }),
  };
}
