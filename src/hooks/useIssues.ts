import { useStore } from 'zustand';
import type { Issue } from '../api/generated/api';
import { useApiMutation, type Mutation } from './useApiMutation';
import { usePagedQuery, type DataSource } from './useApiQuery';
import { useAppServices } from './useAppServices';

/** Shows the cached issues until the server has answered. */
export function useOpenIssues(): DataSource<Issue[]> {
  const { items, refreshedAtMs } = useStore(useAppServices().stores.issueCache);
  const serverSource = usePagedQuery(['issues'], (api, cursor) => api.listIssues({ cursor }));
  if (serverSource.data || refreshedAtMs === null) return serverSource;
  return { ...serverSource, data: items, updatedAtMs: refreshedAtMs };
}

export function useResolveIssue(): Mutation<string, Issue> {
  return useApiMutation((api, issueId, options) => api.resolveIssue(issueId, options));
}
