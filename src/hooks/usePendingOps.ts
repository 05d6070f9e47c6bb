import { useMemo } from 'react';
import { useStore } from 'zustand';
import {
  groupEffectiveOps,
  isRejectedOp,
  isWaitingOp,
  type OpsByRecordId,
  type PendingOp,
  type RejectedOp,
} from '../domain/pendingOps';
import { useAppServices } from './useAppServices';
import { useCurrentStaff, useHasRole } from './useSession';

interface PendingOpLists {
  waitingOps: PendingOp[];
  rejectedOps: RejectedOp[];
  /** Unsent and rejected ops of other staff members; empty unless an admin is signed in. */
  otherOwnersOps: PendingOp[];
  unreadableOpIds: readonly number[];
}

export function usePendingOps(): PendingOpLists {
  const { ops, unreadableOpIds } = useStore(useAppServices().stores.pendingOps);
  const staffId = useCurrentStaff()?.id;
  const isAdmin = useHasRole('admin');
  return useMemo(() => {
    const ownOps = ops.filter((op) => op.staffId === staffId);
    return {
      waitingOps: ownOps.filter(isWaitingOp),
      rejectedOps: ownOps.filter(isRejectedOp),
      otherOwnersOps: ops.filter(
        (op) => isAdmin && op.staffId !== staffId && op.outcome.status !== 'acknowledged',
      ),
      unreadableOpIds,
    };
  }, [ops, unreadableOpIds, staffId, isAdmin]);
}

/** The ops to apply to records before showing them. */
export function useEffectiveOps(): OpsByRecordId {
  const ops = useStore(useAppServices().stores.pendingOps, (state) => state.ops);
  const staffId = useCurrentStaff()?.id;
  return useMemo(() => groupEffectiveOps(ops, staffId), [ops, staffId]);
}
