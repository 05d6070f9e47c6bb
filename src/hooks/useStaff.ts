import type { ListStaffParams, ListTeamsParams, Staff, Team } from '../api/generated/api';
import { usePagedQuery, type DataSource } from './useApiQuery';

export function useStaffList(params: ListStaffParams): DataSource<Staff[]> {
  return usePagedQuery(['staffList', params], (api, cursor) =>
    api.listStaff({ ...params, cursor }),
  );
}

export function useTeamList(params: ListTeamsParams): DataSource<Team[]> {
  return usePagedQuery(['teams', params], (api, cursor) => api.listTeams({ ...params, cursor }));
}
