import type { IssueCategory, Pilgrim } from '../../api/generated/api';
import type { PendingOp } from '../../domain/pendingOps';
import type { AppServices } from '../appServices';

function toOpRecord({ id, fullName }: Pilgrim): Pick<PendingOp, 'recordId' | 'recordLabel'> {
  return { recordId: id, recordLabel: fullName };
}

export function enqueueReceive({ queue }: AppServices, pilgrim: Pilgrim): Promise<PendingOp> {
  return queue.enqueuePendingOp({ ...toOpRecord(pilgrim), kind: 'receivePilgrim', payload: {} });
}

/** Queues the undo of the receive that `pilgrim` shows, naming it so that no other receive is undone. */
export function enqueueUndoReceive(
  { queue, stores }: AppServices,
  pilgrim: Pilgrim,
): Promise<PendingOp> {
  const { receivedAt } = pilgrim;
  const receiveOp = stores.pendingOps
    .getState()
    .ops.find(
      (op) =>
        op.kind === 'receivePilgrim' && op.recordId === pilgrim.id && op.createdAt === receivedAt,
    );
  return queue.enqueuePendingOp({
    ...toOpRecord(pilgrim),
    kind: 'undoReceive',
    payload: { receiveOpId: receiveOp?.idempotencyKey, receivedAt },
  });
}

export function enqueueIssueReport(
  { queue }: AppServices,
  pilgrim: Pilgrim,
  payload: { category: IssueCategory; note: string },
): Promise<PendingOp> {
  return queue.enqueuePendingOp({ ...toOpRecord(pilgrim), kind: 'reportIssue', payload });
}
