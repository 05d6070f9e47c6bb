import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { Api } from '../api/client';
import type {
  Assignment,
  ListStaysParams,
  Pilgrim,
  PilgrimList,
  PlanInput,
  Stay,
  StayList,
} from '../api/generated/api';
import { requestAllPages } from '../api/pagination';
import { sortGroupMembers, type GroupReference, type ListedGroup } from '../domain/pilgrimGroups';
import { applyPilgrimOps } from '../domain/pilgrimOps';
import type { PlanSnapshot } from '../domain/roomPlan';
import { useApiMutation, type Mutation } from './useApiMutation';
import { useApiQuery, usePagedQuery, type DataSource } from './useApiQuery';
import { useAppServices } from './useAppServices';
import { useFlushPilgrimOps } from './useHousing';
import { useEffectiveOps } from './usePendingOps';

/** A flight brings about ten groups. */
const ARRIVALS_PER_PAGE = 10;

export function useGroupList(search: string): DataSource<ListedGroup[]> {
  const source = usePagedQuery(['groupArrivals', search], (api, cursor) =>
    api.listGroupArrivals({ search, cursor, limit: ARRIVALS_PER_PAGE }),
  );
  const data = useMemo(
    () => source.data?.flatMap((arrival) => arrival.groups.map((group) => ({ ...group, arrival }))),
    [source.data],
  );
  return { ...source, data };
}

/** Queued receives apply to the members. */
export function useGroupMembers(group: GroupReference): DataSource<Pilgrim[]> {
  const opsByRecordId = useEffectiveOps();
  const source = useApiQuery(['groupMembers', group], (api) =>
    requestAllPages((page) => api.listGroupMembers({ ...group, ...page })),
  );
  const data = useMemo(
    () =>
      source.data &&
      sortGroupMembers(source.data.map((member) => applyPilgrimOps(member, opsByRecordId))),
    [source.data, opsByRecordId],
  );
  return { ...source, data };
}

export function requestOpenStays(api: Api, filter: ListStaysParams): Promise<{ data: Stay[] }> {
  return requestAllPages((page) => api.listStays({ ...filter, ...page }));
}

export function useGroupStays(group: GroupReference): DataSource<Stay[]> {
  return useApiQuery(['groupStays', group], (api) => requestOpenStays(api, group));
}

/** Unlike other queries, a plan is neither polled nor invalidated: it must not change under review. */
export function useRoomPlan(input: PlanInput): DataSource<PlanSnapshot> {
  const { api } = useAppServices();
  const flushPilgrimOps = useFlushPilgrimOps();
  const { data, error, dataUpdatedAt, isFetching, refetch } = useQuery({
    queryKey: ['roomPlan', input],
    async queryFn(): Promise<PlanSnapshot> {
      await flushPilgrimOps(input.pilgrimIds);
      const [plan, hotel, rooms] = await Promise.all([
        api.planStays(input),
        api.getHotel(input.hotelId),
        requestAllPages((page) => api.listRooms({ hotelId: input.hotelId, ...page })),
      ]);
      return { plan: plan.data, hotel: hotel.data, rooms: rooms.data };
    },
    staleTime: 'static',
    gcTime: 0,
  });
  // A plan that is being replaced can no longer be confirmed.
  const isCurrent = !isFetching && !error;
  return {
    data: isCurrent ? data : undefined,
    error,
    updatedAtMs: dataUpdatedAt,
    refetch: () => refetch(),
  };
}

export function useSaveStayBatch(): Mutation<Assignment[], StayList> {
  return useApiMutation((api, assignments, options) => api.saveStayBatch({ assignments }, options));
}

export function useCheckOutStays(): Mutation<string[], StayList> {
  return useApiMutation((api, stayIds, options) => api.checkOutStays({ stayIds }, options));
}

export function useReactivatePilgrims(): Mutation<string[], PilgrimList> {
  return useApiMutation((api, pilgrimIds, options) =>
    api.reactivatePilgrims({ pilgrimIds }, options),
  );
}
