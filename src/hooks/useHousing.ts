import { ConnectionError } from '../api/errors';
import type {
  Hotel,
  ListHotelsParams,
  ListStaysParams,
  Pilgrim,
  Room,
  Stay,
  StayInput,
  StayList,
} from '../api/generated/api';
import { requestAllPages } from '../api/pagination';
import { useApiMutation, type Mutation } from './useApiMutation';
import { useApiQuery, usePagedQuery, type DataSource } from './useApiQuery';
import { useAppServices } from './useAppServices';

export function useHotelList(params: ListHotelsParams): DataSource<Hotel[]> {
  return usePagedQuery(['hotels', params], (api, cursor) => api.listHotels({ ...params, cursor }));
}

export function useHotel(hotelId: string): DataSource<Hotel> {
  return useApiQuery(['hotel', hotelId], (api) => api.getHotel(hotelId));
}

/** Every room of the hotel, in room-number order. */
export function useHotelRooms(hotelId: string): DataSource<Room[]> {
  return useApiQuery(['hotelRooms', hotelId], (api) =>
    requestAllPages((page) => api.listRooms({ hotelId, ...page })),
  );
}

export function useStayList(params: ListStaysParams): DataSource<Stay[]> {
  return usePagedQuery(['stays', params], (api, cursor) => api.listStays({ ...params, cursor }));
}

/** Returns a function that sends the queue, and rejects if any op on `pilgrimIds` is still unsent. */
export function useFlushPilgrimOps(): (pilgrimIds: readonly string[]) => Promise<void> {
  const { queue } = useAppServices();
  return async (pilgrimIds) => {
    const hasUnsentOp = (): boolean =>
      queue.listWaitingOps().some((op) => pilgrimIds.includes(op.recordId));
    if (hasUnsentOp()) await queue.flushPendingOps();
    if (hasUnsentOp()) throw new ConnectionError('offline');
  };
}

/** With a `stayId` the assignment moves that stay; without one it is a check-in. */
type RoomAssignment = StayInput & { stayId?: string };

export function useAssignRoom(): Mutation<RoomAssignment, Stay> {
  const flushPilgrimOps = useFlushPilgrimOps();
  return useApiMutation(async (api, { stayId, pilgrimId, ...target }, options) => {
    await flushPilgrimOps([pilgrimId]);
    return stayId
      ? api.moveStay(stayId, target, options)
      : api.checkInPilgrim({ pilgrimId, ...target }, options);
  });
}

export function useCheckOutStay(): Mutation<string, Stay> {
  return useApiMutation((api, stayId, options) => api.checkOutStay(stayId, options));
}

export function useReactivatePilgrim(): Mutation<string, Pilgrim> {
  return useApiMutation((api, pilgrimId, options) => api.reactivatePilgrim(pilgrimId, options));
}

export function useSwapStays(): Mutation<string[], StayList> {
  return useApiMutation((api, stayIds, options) => api.swapStays({ stayIds }, options));
}
