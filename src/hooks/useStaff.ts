import type {
  ListStaffParams,
  ListTeamsParams,
  Staff,
  StaffInput,
  StaffPatch,
  Team,
} from '../api/generated/api';
import { useApiMutation, type Mutation } from './useApiMutation';
import { usePagedQuery, type DataSource } from './useApiQuery';

export function useStaffList(params: ListStaffParams): DataSource<Staff[]> {
  return usePagedQuery(['staffList', params], (api, cursor) =>
    api.listStaff({ ...params, cursor }),
  );
}

export function useTeamList(params: ListTeamsParams): DataSource<Team[]> {
  return usePagedQuery(['teams', params], (api, cursor) => api.listTeams({ ...params, cursor }));
}

export function useCreateStaff(): Mutation<StaffInput, Staff> {
  return useApiMutation((api, input, options) => api.createStaff(input, options));
}

export function useUpdateStaff(): Mutation<StaffPatch & { id: string }, Staff> {
  return useApiMutation((api, { id, ...patch }) => api.updateStaff(id, patch));
}
