/** The first element of the query keys that services invalidate together. */
export const QUERY_SCOPES = {
  tasks: 'tasks',
  meetings: 'meetings',
} as const;
