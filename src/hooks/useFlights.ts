import { useMemo } from 'react';
import type { Flight, ListFlightsParams, Pilgrim } from '../api/generated/api';
import { findCachedFlight } from '../domain/pilgrimCache';
import { applyPilgrimOps } from '../domain/pilgrimOps';
import { useApiQuery, usePagedQuery, type DataSource } from './useApiQuery';
import { useEffectiveOps } from './usePendingOps';
import { useCacheSource, usePilgrimCache } from './usePilgrimCache';

export function useFlightList(params: ListFlightsParams): DataSource<Flight[]> {
  return usePagedQuery(['flights', params], (api, cursor) =>
    api.listFlights({ ...params, cursor }),
  );
}

export interface FlightManifest {
  flight: Flight;
  pilgrims: readonly Pilgrim[];
}

/** A flight and all its pilgrims with queued changes applied, from the cache if it holds them. */
export function useFlightManifest(flightId: string): DataSource<FlightManifest> {
  const cache = usePilgrimCache();
  const opsByRecordId = useEffectiveOps();
  const cachedFlight = findCachedFlight(cache, flightId);
  const cachedPilgrims = cache.partitions.get(flightId)?.pilgrims;
  const cacheSource = useCacheSource(
    cachedFlight && cachedPilgrims && { flight: cachedFlight, pilgrims: cachedPilgrims },
    cache.manifest?.refreshedAtMs,
  );
  const serverSource = useApiQuery(
    ['flightManifest', flightId],
    async (api) => {
      const [flightResponse, partitionResponse] = await Promise.all([
        api.getFlight(flightId),
        api.getCachePartition(flightId),
      ]);
      return { data: { flight: flightResponse.data, pilgrims: partitionResponse.data.items } };
    },
    { isEnabled: !cacheSource.data },
  );
  const source = cacheSource.data ? cacheSource : serverSource;
  const flight = source.data?.flight;
  const pilgrims = source.data?.pilgrims;
  const data = useMemo(
    () =>
      flight &&
      pilgrims && {
        flight,
        pilgrims: pilgrims.map((pilgrim) => applyPilgrimOps(pilgrim, opsByRecordId)),
      },
    [flight, pilgrims, opsByRecordId],
  );
  return { ...source, data };
}
