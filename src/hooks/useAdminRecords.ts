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
import { useSaveRecord, type SaveRecord } from './useSaveRecord';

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

export function useSaveFlight(id?: string): SaveRecord<FlightInput, Flight> {
  return useSaveRecord(id, (api) => ({ create: api.createFlight, update: api.updateFlight }));
}

export function useSavePilgrim(id?: string): SaveRecord<PilgrimInput, Pilgrim> {
  return useSaveRecord(id, (api) => ({ create: api.createPilgrim, update: api.updatePilgrim }));
}

export function useSaveHotel(id?: string): SaveRecord<HotelInput, Hotel> {
  return useSaveRecord(id, (api) => ({ create: api.createHotel, update: api.updateHotel }));
}

export function useSaveRoom(id?: string): SaveRecord<RoomInput, Room> {
  return useSaveRecord(id, (api) => ({ create: api.createRoom, update: api.updateRoom }));
}

export function useSaveTeam(id?: string): SaveRecord<TeamInput, Team> {
  return useSaveRecord(id, (api) => ({ create: api.createTeam, update: api.updateTeam }));
}

export function useSaveGuide(id?: string): SaveRecord<GuideInput, Guide> {
  return useSaveRecord(id, (api) => ({ create: api.createGuide, update: api.updateGuide }));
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
