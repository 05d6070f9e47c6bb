import { z } from 'zod';
import { ISSUE_CATEGORIES, TASK_STATUSES } from '../../server/src/rules/enums';
import { groupItems } from './collections';

/** What the user did. `recordId` of the op names the record that it applies to. */
const opActionSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('receivePilgrim'), payload: z.object({}) }),
  z.object({
    kind: z.literal('undoReceive'),
    // Names the receive by its key while that op is on this phone, and otherwise by its time.
    payload: z.object({ receiveOpId: z.string().optional(), receivedAt: z.string().nullish() }),
  }),
  z.object({
    kind: z.literal('reportIssue'),
    payload: z.object({ category: z.enum(ISSUE_CATEGORIES), note: z.string() }),
  }),
  z.object({
    kind: z.literal('changeTaskStatus'),
    payload: z.object({ status: z.enum(TASK_STATUSES) }),
  }),
]);
export type OpAction = z.output<typeof opActionSchema>;

const opOutcomeSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('waiting') }),
  // Kept, and still applied to what screens show, until a refresh that began after this time.
  z.object({ status: z.literal('acknowledged'), acknowledgedAtMs: z.number() }),
  z.object({
    status: z.literal('rejected'),
    rejectedAt: z.string(),
    code: z.string(),
    details: z.record(z.string(), z.unknown()),
  }),
]);
type OpOutcome = z.output<typeof opOutcomeSchema>;

export const pendingOpSchema = z
  .object({
    /** Ascends in the order of the user's actions. */
    id: z.int(),
    idempotencyKey: z.string(),
    staffId: z.string(),
    staffName: z.string(),
    recordId: z.string(),
    /** Names the record on screen even after the cache has been purged. */
    recordLabel: z.string(),
    /** The time of the tap, corrected to the server's clock. */
    createdAt: z.string(),
    attempts: z.int(),
    serverErrorCount: z.int(),
    outcome: opOutcomeSchema,
  })
  .and(opActionSchema);
export type PendingOp = z.output<typeof pendingOpSchema>;
export type RejectedOp = PendingOp & { outcome: Extract<OpOutcome, { status: 'rejected' }> };

export type OpsByRecordId = ReadonlyMap<string, readonly PendingOp[]>;

export function isWaitingOp(op: PendingOp): boolean {
  return op.outcome.status === 'waiting';
}

export function isRejectedOp(op: PendingOp): op is RejectedOp {
  return op.outcome.status === 'rejected';
}

/** Groups the ops whose effect `staffId` sees on screen, keeping their order. */
export function groupEffectiveOps(
  ops: readonly PendingOp[],
  staffId: string | undefined,
): OpsByRecordId {
  const effectiveOps = ops.filter((op) => op.staffId === staffId && !isRejectedOp(op));
  return groupItems(effectiveOps, (op) => op.recordId);
}
