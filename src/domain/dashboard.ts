import {
  mergeFlightCounts,
  sumDashboardTotals,
  type PilgrimCounts,
} from '../../server/src/rules/dashboardTotals';
import { getOperationalDate } from '../../server/src/rules/operationalDay';
import type { Dashboard, DashboardFlight, Pilgrim } from '../api/generated/api';
import type { OpsByRecordId } from './pendingOps';
import type { CacheManifest, IndexedPartition, Partitions } from './pilgrimCache';
import { applyPilgrimOps } from './pilgrimOps';

export interface DashboardView extends Dashboard {
  /** Cached flights on the other side of midnight; they are not in the day's totals. */
  overnightFlights?: DashboardFlight[];
}

export function countPilgrims(pilgrims: readonly Pilgrim[]): PilgrimCounts {
  const countWhere = (predicate: (pilgrim: Pilgrim) => boolean): number =>
    pilgrims.filter(predicate).length;
  return {
    pilgrimCount: pilgrims.length,
    receivedCount: countWhere(({ status }) => status !== 'expected'),
    housedCount: countWhere(({ status }) => status === 'housed'),
    awaitingRoomCount: countWhere(({ status }) => status === 'received'),
    individualCount: countWhere(({ isIndividual }) => isIndividual),
    wheelchairCount: countWhere(({ needsWheelchair }) => needsWheelchair),
  };
}

// Keyed by the immutable partition, so that a scan recounts only the flights with queued ops.
const countsByPartition = new WeakMap<IndexedPartition, PilgrimCounts>();

function getStoredCounts(partition: IndexedPartition): PilgrimCounts {
  const counts = countsByPartition.get(partition) ?? countPilgrims(partition.pilgrims);
  countsByPartition.set(partition, counts);
  return counts;
}

/** Computes what `GET /dashboard` will return for the cached day once the queued ops are sent. */
export function buildCachedDashboard(
  { day, flights }: CacheManifest,
  partitions: Partitions,
  opsByRecordId: OpsByRecordId,
): DashboardView {
  const queuedRecordIds = [...opsByRecordId.keys()];
  function countPartition(partitionId: string): PilgrimCounts {
    const partition = partitions.get(partitionId);
    if (!partition) return countPilgrims([]);
    if (!queuedRecordIds.some((id) => partition.pilgrimsById.has(id)))
      return getStoredCounts(partition);
    return countPilgrims(
      partition.pilgrims.map((pilgrim) => applyPilgrimOps(pilgrim, opsByRecordId)),
    );
  }
  const countedFlights = flights.map((flight) =>
    mergeFlightCounts(flight, countPartition(flight.id)),
  );
  const dayFlights = countedFlights.filter(
    (flight) => getOperationalDate(new Date(flight.arrivalAt)) === day.date,
  );
  const queuedIssueCount = [...opsByRecordId.values()]
    .flat()
    .filter((op) => op.kind === 'reportIssue').length;
  return {
    ...day,
    openIssueCount: day.openIssueCount + queuedIssueCount,
    ...sumDashboardTotals(dayFlights, countPartition(day.date)),
    flights: dayFlights,
    overnightFlights: countedFlights.filter((flight) => !dayFlights.includes(flight)),
  };
}
