import type { CacheDelta, Pilgrim } from '../../api/generated/api';
import { planCacheRefresh } from '../../domain/cacheRefreshPlan';
import {
  indexPartition,
  mergeChangedPilgrims,
  type CacheManifest,
} from '../../domain/pilgrimCache';
import {
  deletePartition,
  deletePilgrimCache,
  readPilgrimCache,
  writeManifest,
  writePartition,
} from '../../persistence/pilgrimCacheStorage';
import type { ServiceDependencies } from '../serviceDependencies';
import type { SessionService } from '../session/sessionService';
import type { OfflineCache } from './syncService';

export function createPilgrimCacheSync(
  { api, clock, device, records, stores: { pilgrimCache: store } }: ServiceDependencies,
  updateStaff: SessionService['updateStaff'],
): OfflineCache {
  async function savePartition(partitionId: string, pilgrims: readonly Pilgrim[]): Promise<void> {
    await writePartition(records, partitionId, pilgrims, device.cipher.generateUuid());
    store.setState(({ partitions }) => ({
      partitions: new Map(partitions).set(partitionId, indexPartition(pilgrims)),
    }));
  }

  async function purgePartition(partitionId: string): Promise<void> {
    await deletePartition(records, partitionId);
    store.setState(({ partitions }) => ({
      partitions: new Map([...partitions].filter(([id]) => id !== partitionId)),
    }));
  }

  async function saveManifest(manifest: CacheManifest): Promise<void> {
    await writeManifest(records, manifest);
    store.setState({ manifest });
  }

  /**
   * The manifest stores the cursor together with the partitions that it does not cover, and is
   * written after the rows that it does cover. An interrupted refresh therefore resumes.
   */
  async function applyDelta(delta: CacheDelta, startedAtMs: number): Promise<void> {
    for (const [partitionId, pilgrims] of mergeChangedPilgrims(
      store.getState().partitions,
      delta,
    )) {
      await savePartition(partitionId, pilgrims);
    }
    const cache = store.getState();
    const { downloadIds, purgeIds } = planCacheRefresh(cache, delta);
    const serverState = { cursor: delta.cursor, day: delta.day, flights: delta.flights };

    for (const [downloadIndex, partitionId] of downloadIds.entries()) {
      const remainingIds = downloadIds.slice(downloadIndex);
      await saveManifest({
        ...serverState,
        stalePartitionIds: [...remainingIds, ...purgeIds],
        refreshedAtMs: cache.manifest?.refreshedAtMs ?? startedAtMs,
        isComplete: remainingIds.every((id) => cache.partitions.has(id)),
      });
      store.setState({ downloadProgress: downloadIndex / downloadIds.length });
      await savePartition(partitionId, (await api.getCachePartition(partitionId)).data.items);
    }
    for (const partitionId of purgeIds) await purgePartition(partitionId);
    await saveManifest({
      ...serverState,
      stalePartitionIds: [],
      refreshedAtMs: startedAtMs,
      isComplete: true,
    });
  }

  return {
    getRefreshedAtMs: () => store.getState().manifest?.refreshedAtMs ?? null,
    async loadCache() {
      store.setState(await readPilgrimCache(records));
    },
    async refreshCache() {
      const startedAtMs = Date.now();
      const { data: delta } = await api.getCacheDelta({
        cursor: store.getState().manifest?.cursor,
      });
      await clock.updateOffset(delta.serverTime, startedAtMs);
      await updateStaff(delta.staff);
      await applyDelta(delta, startedAtMs).finally(() =>
        store.setState({ downloadProgress: null }),
      );
    },
    async purgeCache() {
      store.setState(store.getInitialState());
      await deletePilgrimCache(records);
    },
  };
}
