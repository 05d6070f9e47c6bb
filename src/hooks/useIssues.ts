import type { Issue } from '../api/generated/api';
import { useApiMutation, type Mutation } from './useApiMutation';
import { usePagedQuery, type DataSource } from './useApiQuery';

export function useOpenIssues(): DataSource<Issue[]> {
  return usePagedQuery(['issues'], (api, cursor) => api.listIssues({ cursor }));
}

export function useResolveIssue(): Mutation<string, Issue> {
  return useApiMutation((api, issueId, options) => api.resolveIssue(issueId, options));
}
