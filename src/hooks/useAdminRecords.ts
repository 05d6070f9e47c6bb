import { useId } from 'react';
import type { Api } from '../api/client';
import type {
  Flight,
  FlightInput,
  FlightPatch,
  Guide,
  GuideAssignment,
  GuideAssignmentResult,
  GuideInput,
  Hotel,
  HotelInput,
  ListGuidesParams,
  ListRoomsParams,
  Pilgrim,
  PilgrimInput,
  Room,
  RoomInput,
  RoomRangeInput,
  RoomRangeResult,
  SetupStatus,
  Team,
  TeamInput,
} from '../api/generated/api';
import { useApiMutation, type Mutation } from './useApiMutation';
import { useApiQuery, usePagedQuery, type DataSource } from './useApiQuery';

const DELETE_OPERATIONS = {
  flights: 'deleteFlight',
  pilgrims: 'deletePilgrim',
  hotels: 'deleteHotel',
  rooms: 'deleteRoom',
  staff: 'deleteStaff',
  teams: 'deleteTeam',
  guides: 'deleteGuide',
} as const;

export type AdminResource = keyof typeof DELETE_OPERATIONS;

export function useSetupStatus(): DataSource<SetupStatus> {
  return useApiQuery(['setupStatus'], (api) => api.getSetupStatus());
}

export function useGuideList(params: ListGuidesParams): DataSource<Guide[]> {
  return usePagedQuery(['guides', params], (api, cursor) => api.listGuides({ ...params, cursor }));
}

export function useRoomList(params: ListRoomsParams): DataSource<Room[]> {
  return usePagedQuery(['rooms', params], (api, cursor) => api.listRooms({ ...params, cursor }));
}

export type RecordRequest<TRecord> = (api: Api, id: string) => Promise<{ data: TRecord }>;

/** Each mount has its own query key: a form that started from a cached copy would undo later edits. */
export function useEditedRecord<TRecord>(
  id: string,
  requestRecord: RecordRequest<TRecord>,
): DataSource<TRecord> {
  return useApiQuery(['editedRecord', id, useId()], (api) => requestRecord(api, id));
}

export function useDeleteRecord(resource: AdminResource): Mutation<string, void> {
  return useApiMutation((api, id) => api[DELETE_OPERATIONS[resource]](id));
}

// Each of these updates the record with `id`, or creates one without it.

export function useSaveFlight(id?: string): Mutation<FlightInput, Flight> {
  return useApiMutation((api, input, options) =>
    id ? api.updateFlight(id, input) : api.createFlight(input, options),
  );
}

export function useSavePilgrim(id?: string): Mutation<PilgrimInput, Pilgrim> {
  return useApiMutation((api, input, options) =>
    id ? api.updatePilgrim(id, input) : api.createPilgrim(input, options),
  );
}

export function useSaveHotel(id?: string): Mutation<HotelInput, Hotel> {
  return useApiMutation((api, input, options) =>
    id ? api.updateHotel(id, input) : api.createHotel(input, options),
  );
}

export function useSaveRoom(id?: string): Mutation<RoomInput, Room> {
  return useApiMutation((api, input, options) =>
    id ? api.updateRoom(id, input) : api.createRoom(input, options),
  );
}

export function useSaveTeam(id?: string): Mutation<TeamInput, Team> {
  return useApiMutation((api, input, options) =>
    id ? api.updateTeam(id, input) : api.createTeam(input, options),
  );
}

export function useSaveGuide(id?: string): Mutation<GuideInput, Guide> {
  return useApiMutation((api, input, options) =>
    id ? api.updateGuide(id, input) : api.createGuide(input, options),
  );
}

export function useUpdateFlight(id: string): Mutation<FlightPatch, Flight> {
  return useApiMutation((api, patch) => api.updateFlight(id, patch));
}

export function useCreateRoomRange(): Mutation<RoomRangeInput, RoomRangeResult> {
  return useApiMutation((api, input, options) => api.createRoomRange(input, options));
}

export function useAssignGuide(group: GuideAssignment): Mutation<string, GuideAssignmentResult> {
  return useApiMutation((api, guideId) => api.assignGuide(guideId, group));
}
