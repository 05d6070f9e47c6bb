import type { QueryClient, QueryFilters } from '@tanstack/react-query';

/**
 * Refetches queries with requests that begin after this call. Invalidation alone would keep a
 * first load that is in flight, whose response can predate the change. Static queries are left
 * running, because invalidation would not restart them.
 */
export async function restartQueries(
  queryClient: QueryClient,
  filters: QueryFilters,
): Promise<void> {
  await queryClient.cancelQueries({
    ...filters,
    predicate: (query) => !query.isStatic() && (filters.predicate?.(query) ?? true),
  });
  await queryClient.invalidateQueries(filters);
}
