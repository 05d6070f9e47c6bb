import { createStore, type StoreApi } from 'zustand/vanilla';

/** A short list that each refresh downloads whole. */
export interface ListCacheState<TItem> {
  items: TItem[];
  /** Phone time; null until the first download. */
  refreshedAtMs: number | null;
}

export type ListCacheStore<TItem> = StoreApi<ListCacheState<TItem>>;

export function createListCacheStore<TItem>(): ListCacheStore<TItem> {
  return createStore<ListCacheState<TItem>>(() => ({ items: [], refreshedAtMs: null }));
}
