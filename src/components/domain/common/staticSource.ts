import type { DataSource } from '../../../hooks/useApiQuery';

/** Presents `data` that has no server copy to refresh from, such as a plan under review. */
export function createStaticSource<TData>(data: TData): DataSource<TData> {
  return { data, error: null, updatedAtMs: 0, refetch: () => Promise.resolve() };
}
