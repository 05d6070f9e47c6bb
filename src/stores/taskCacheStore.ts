import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Task } from '../api/generated/api';

export interface TaskCacheState {
  /** The signed-in staff member's open tasks. */
  tasks: readonly Task[];
  /** Phone time; null until the first download. */
  refreshedAtMs: number | null;
}

export type TaskCacheStore = StoreApi<TaskCacheState>;

export function createTaskCacheStore(): TaskCacheStore {
  return createStore<TaskCacheState>(() => ({ tasks: [], refreshedAtMs: null }));
}
