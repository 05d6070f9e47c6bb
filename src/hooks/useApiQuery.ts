import { useInfiniteQuery, useQuery, type QueryKey } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { Api } from '../api/client';
import { hasErrorCode } from '../api/errors';
import type { Page } from '../api/pagination';
import { REFRESH_INTERVAL_MS } from '../services/offline/syncTriggers';
import { useAppServices } from './useAppServices';
import { useIsScreenActive } from './useIsScreenActive';

/** What a screen shows, whether it comes from the server or from an offline cache. */
export interface DataSource<TData> {
  /** Undefined while loading, or if the first load failed. */
  data: TData | undefined;
  /** The most recent failure, also when `data` is still on screen. */
  error: unknown;
  /** Phone time at which `data` was read from the server. */
  updatedAtMs: number;
  refetch: () => Promise<unknown>;
  /** Defined while a paged list has more pages. */
  loadMore?: () => void;
}

type PageRequest<TItem> = (api: Api, cursor: string | undefined) => Promise<{ data: Page<TItem> }>;

export interface QueryOptions {
  isEnabled?: boolean;
}

/** A query loads when its screen becomes active, and polls while it stays so. */
function usePollingOptions({ isEnabled = true }: QueryOptions): {
  enabled: boolean;
  refetchInterval: number;
} {
  return { enabled: useIsScreenActive() && isEnabled, refetchInterval: REFRESH_INTERVAL_MS };
}

/** Put a record's id in `queryKey`: the queue then refetches the query when an op on it is answered. */
export function useApiQuery<TData>(
  queryKey: QueryKey,
  request: (api: Api) => Promise<{ data: TData }>,
  options: QueryOptions = {},
): DataSource<TData> {
  const { api } = useAppServices();
  const query = useQuery({
    ...usePollingOptions(options),
    queryKey,
    queryFn: async () => (await request(api)).data,
  });
  return {
    data: hasErrorCode(query.error, 'NOT_FOUND') ? undefined : query.data,
    error: query.error,
    updatedAtMs: query.dataUpdatedAt,
    refetch: () => query.refetch(),
  };
}

export function usePagedQuery<TItem>(
  queryKey: QueryKey,
  requestPage: PageRequest<TItem>,
  options: QueryOptions = {},
): DataSource<TItem[]> {
  const { api } = useAppServices();
  const query = useInfiniteQuery({
    ...usePollingOptions(options),
    queryKey,
    queryFn: async ({ pageParam }) => (await requestPage(api, pageParam || undefined)).data,
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
  });
  const items = useMemo(() => query.data?.pages.flatMap((page) => page.items), [query.data]);
  return {
    data: items,
    error: query.error,
    updatedAtMs: query.dataUpdatedAt,
    refetch: () => query.refetch(),
    loadMore: query.hasNextPage
      ? () => void query.fetchNextPage({ cancelRefetch: !query.isFetchingNextPage })
      : undefined,
  };
}
