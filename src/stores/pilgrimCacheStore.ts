import { createStore, type StoreApi } from 'zustand/vanilla';
import type { PilgrimCache } from '../domain/pilgrimCache';

export interface PilgrimCacheState extends PilgrimCache {
  /** From 0 to 1 while partitions download; otherwise null. */
  downloadProgress: number | null;
}

export type PilgrimCacheStore = StoreApi<PilgrimCacheState>;

export function createPilgrimCacheStore(): PilgrimCacheStore {
  return createStore<PilgrimCacheState>(() => ({
    manifest: null,
    partitions: new Map(),
    downloadProgress: null,
  }));
}
