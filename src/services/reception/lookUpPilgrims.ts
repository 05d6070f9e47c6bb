import { sortByNearestArrival } from '../../../server/src/rules/arrivalOrder';
import type { Pilgrim } from '../../api/generated/api';
import { groupEffectiveOps } from '../../domain/pendingOps';
import { lookUpCachedPilgrims } from '../../domain/pilgrimCache';
import { applyPilgrimOps } from '../../domain/pilgrimOps';
import type { AppStores } from '../../stores/appStores';
import type { ServiceDependencies } from '../serviceDependencies';

const SERVER_LOOKUP_TIMEOUT_MS = 3000;

/** What a miss was checked against: the server, only this phone's cache, or nothing at all. */
export type SearchScope = 'server' | 'cache' | 'none';

export interface LookupResult {
  /** Nearest arrival first, with queued ops applied. */
  pilgrims: Pilgrim[];
  scope: SearchScope;
}

export function applyQueuedOps(stores: AppStores, pilgrims: readonly Pilgrim[]): Pilgrim[] {
  const opsByRecordId = groupEffectiveOps(
    stores.pendingOps.getState().ops,
    stores.session.getState().staff?.id,
  );
  return pilgrims.map((pilgrim) => applyPilgrimOps(pilgrim, opsByRecordId));
}

/** Resolves to null on failure or timeout. The request itself runs on, to set the connection status. */
function lookUpOnServer(
  { api, queryClient }: ServiceDependencies,
  identifier: string,
): Promise<Pilgrim[] | null> {
  return new Promise((resolve) => {
    const timeoutId = setTimeout(() => resolve(null), SERVER_LOOKUP_TIMEOUT_MS);
    api
      .lookUpPilgrims({ q: identifier })
      .then(({ data }) => {
        for (const pilgrim of data.items)
          queryClient.setQueryData(['pilgrim', pilgrim.id], pilgrim);
        resolve(data.items);
      })
      .catch(() => resolve(null))
      .finally(() => clearTimeout(timeoutId));
  });
}

/** Answers from the cache at once, and waits for the server only after a miss. `identifier` is normalized. */
export async function lookUpPilgrims(
  dependencies: ServiceDependencies,
  identifier: string,
): Promise<LookupResult> {
  const { clock, stores } = dependencies;
  const cache = stores.pilgrimCache.getState();
  const cachedMatches = lookUpCachedPilgrims(cache, identifier);
  if (cachedMatches.length > 0) {
    return {
      pilgrims: applyQueuedOps(stores, sortByNearestArrival(cachedMatches, clock.getNow())),
      scope: 'cache',
    };
  }
  const serverMatches = await lookUpOnServer(dependencies, identifier);
  if (serverMatches) return { pilgrims: applyQueuedOps(stores, serverMatches), scope: 'server' };
  return { pilgrims: [], scope: cache.partitions.size > 0 ? 'cache' : 'none' };
}
