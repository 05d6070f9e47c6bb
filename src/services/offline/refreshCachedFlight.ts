import type { ServiceDependencies } from '../serviceDependencies';

/** Updates one cached flight in memory. Best effort: the next refresh also brings it, and stores it. */
export async function refreshCachedFlight(
  { api, stores }: ServiceDependencies,
  flightId: string,
): Promise<void> {
  const response = await api.getFlight(flightId).catch(() => null);
  const { manifest } = stores.pilgrimCache.getState();
  if (!response || !manifest) return;
  const flights = manifest.flights.map((flight) =>
    flight.id === flightId ? response.data : flight,
  );
  stores.pilgrimCache.setState({ manifest: { ...manifest, flights } });
}
