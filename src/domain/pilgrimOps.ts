import type { Pilgrim } from '../api/generated/api';
import type { OpsByRecordId, PendingOp } from './pendingOps';

const NOT_RECEIVED = {
  status: 'expected',
  receivedAt: null,
  receivedBy: null,
  receivedByName: null,
} as const;

/** Idempotent, because `pilgrim` may already include the effect of `op`. */
function applyPilgrimOp(pilgrim: Pilgrim, op: PendingOp): Pilgrim {
  if (op.kind === 'receivePilgrim' && pilgrim.status === 'expected') {
    return {
      ...pilgrim,
      status: 'received',
      receivedAt: op.createdAt,
      receivedBy: op.staffId,
      receivedByName: op.staffName,
    };
  }
  if (op.kind === 'undoReceive' && pilgrim.status === 'received') {
    const { receiveOpId, receivedAt } = op.payload;
    const namesStandingReceive = receiveOpId
      ? pilgrim.receivedBy === op.staffId
      : pilgrim.receivedAt === receivedAt;
    return namesStandingReceive ? { ...pilgrim, ...NOT_RECEIVED } : pilgrim;
  }
  if (op.kind === 'reportIssue' && !pilgrim.notes.includes(op.payload.note)) {
    return { ...pilgrim, notes: `${pilgrim.notes}\n${op.payload.note}`.trim() };
  }
  return pilgrim;
}

/** Returns `pilgrim` as the server will hold it after the queued ops; the same object without any. */
export function applyPilgrimOps(pilgrim: Pilgrim, opsByRecordId: OpsByRecordId): Pilgrim {
  return opsByRecordId.get(pilgrim.id)?.reduce(applyPilgrimOp, pilgrim) ?? pilgrim;
}
