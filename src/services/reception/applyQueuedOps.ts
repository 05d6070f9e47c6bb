import type { Pilgrim } from '../../api/generated/api';
import { groupEffectiveOps } from '../../domain/pendingOps';
import { applyPilgrimOps } from '../../domain/pilgrimOps';
import type { AppStores } from '../../stores/appStores';

/** Applies the signed-in staff member's queued ops as they stand at this moment. */
export function applyQueuedOps(stores: AppStores, pilgrims: readonly Pilgrim[]): Pilgrim[] {
  const opsByRecordId = groupEffectiveOps(
    stores.pendingOps.getState().ops,
    stores.session.getState().staff?.id,
  );
  return pilgrims.map((pilgrim) => applyPilgrimOps(pilgrim, opsByRecordId));
}
