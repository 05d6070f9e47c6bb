import type { MeetingStatus } from '../../server/src/rules/enums';
import type {
  Meeting,
  MeetingDetail,
  MeetingInput,
  MeetingPeriod,
  Staff,
} from '../api/generated/api';
import { requestAllPages } from '../api/pagination';
import { QUERY_SCOPES } from '../api/queryScopes';
import { useApiMutation, type Mutation } from './useApiMutation';
import { useApiQuery, usePagedQuery, type DataSource } from './useApiQuery';
import { useAppServices } from './useAppServices';
import { useSaveRecord, type SaveRecord } from './useSaveRecord';

export function useMeetingList(period: MeetingPeriod): DataSource<Meeting[]> {
  return usePagedQuery([QUERY_SCOPES.meetings, 'list', period], (api, cursor) =>
    api.listMeetings({ period, cursor }),
  );
}

export function useMeeting(meetingId: string): DataSource<MeetingDetail> {
  return useApiQuery([QUERY_SCOPES.meetings, meetingId], (api) => api.getMeeting(meetingId));
}

/** Without `meetingId` the mutation creates a meeting. */
export function useSaveMeeting(
  meetingId: string | undefined,
): SaveRecord<MeetingInput, MeetingDetail> {
  return useSaveRecord(meetingId, (api) => ({
    create: api.createMeeting,
    update: api.updateMeeting,
  }));
}

export function useChangeMeetingStatus(meetingId: string): Mutation<MeetingStatus, MeetingDetail> {
  return useApiMutation((api, status: MeetingStatus) => api.updateMeeting(meetingId, { status }));
}

export function useDeleteMeeting(): Mutation<string, void> {
  return useApiMutation((api, meetingId: string) => api.deleteMeeting(meetingId));
}

/** Returns a function that requests all active members of a team. */
export function useRequestTeamMembers(): (teamId: string) => Promise<Staff[]> {
  const { api } = useAppServices();
  return async (teamId) =>
    (await requestAllPages((page) => api.listStaff({ ...page, teamId, active: true }))).data;
}
