import { createStore, type StoreApi } from 'zustand/vanilla';
import type { StoredOps } from '../persistence/pendingOpStorage';

/** Mirrors storage: the ops of every staff member who has used this phone. */
export type PendingOpStore = StoreApi<StoredOps>;

export function createPendingOpStore(): PendingOpStore {
  return createStore<StoredOps>(() => ({ ops: [], unreadableOpIds: [] }));
}
