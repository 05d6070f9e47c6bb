import { Mutex } from 'async-mutex';
import { QUERY_SCOPES } from '../../api/queryScopes';
import { isWaitingOp, type OpAction, type PendingOp } from '../../domain/pendingOps';
import {
  deletePendingOp,
  readPendingOps,
  writePendingOp,
} from '../../persistence/pendingOpStorage';
import { selectActiveStaff } from '../../stores/sessionStore';
import { restartQueries } from '../restartQueries';
import type { ServiceDependencies } from '../serviceDependencies';
import { coalesceCalls } from './coalesceCalls';
import { sendPendingOp } from './sendPendingOp';

/** After this many 500 responses an op holds back only the later ops on its own record. */
const MAX_BLOCKING_SERVER_ERRORS = 5;
const BASE_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

type OpInput = OpAction & Pick<PendingOp, 'recordId' | 'recordLabel'>;

export interface PendingOpQueue {
  loadPendingOps: () => Promise<void>;
  /** Resolves once the op is stored, and rejects if it could not be stored. Sending follows. */
  enqueuePendingOp: (input: OpInput) => Promise<PendingOp>;
  /** Sends the signed-in staff member's waiting ops, oldest first. Never rejects. */
  flushPendingOps: () => Promise<void>;
  listWaitingOps: () => PendingOp[];
  deletePendingOps: (opIds: readonly number[]) => Promise<void>;
  cancelRetry: () => void;
}

export function createPendingOpQueue(dependencies: ServiceDependencies): PendingOpQueue {
  const { clock, device, queryClient, records, stores } = dependencies;
  const storageMutex = new Mutex();
  let retryTimeoutId: ReturnType<typeof setTimeout> | undefined;

  function isOwnOp(op: PendingOp): boolean {
    return op.staffId === selectActiveStaff(stores.session.getState())?.id;
  }

  function listWaitingOps(): PendingOp[] {
    return stores.pendingOps.getState().ops.filter((op) => isOwnOp(op) && isWaitingOp(op));
  }

  function saveAttempt(attemptedOp: PendingOp): Promise<void> {
    return storageMutex.runExclusive(async () => {
      // If this write fails, the next launch sends the op again and its idempotency key absorbs that.
      await writePendingOp(records, attemptedOp).catch(() => undefined);
      stores.pendingOps.setState(({ ops }) => ({
        ops: ops.map((op) => (op.id === attemptedOp.id ? attemptedOp : op)),
      }));
    });
  }

  function refetchAffectedQueries(op: PendingOp): void {
    // A status change also moves its task within lists and between counts.
    const keyPart = op.kind === 'changeTaskStatus' ? QUERY_SCOPES.tasks : op.recordId;
    void restartQueries(queryClient, { predicate: ({ queryKey }) => queryKey.includes(keyPart) });
  }

  async function sendWaitingOps(): Promise<void> {
    const blockedRecordIds = new Set<string>();
    for (const op of listWaitingOps()) {
      if (!isOwnOp(op)) return;
      if (blockedRecordIds.has(op.recordId)) continue;
      const attemptedOp = await sendPendingOp(dependencies, op);
      await saveAttempt(attemptedOp);
      if (!isWaitingOp(attemptedOp)) {
        refetchAffectedQueries(op);
      } else if (attemptedOp.serverErrorCount >= MAX_BLOCKING_SERVER_ERRORS) {
        blockedRecordIds.add(op.recordId);
      } else {
        return;
      }
    }
  }

  const cancelRetry = (): void => clearTimeout(retryTimeoutId);

  const flushPendingOps = coalesceCalls(async () => {
    cancelRetry();
    await sendWaitingOps();
    const [oldestOp] = listWaitingOps();
    if (!oldestOp || !stores.connection.getState().isForeground) return;
    const delayMs = Math.min(BASE_RETRY_DELAY_MS * 2 ** oldestOp.attempts, MAX_RETRY_DELAY_MS);
    retryTimeoutId = setTimeout(() => void flushPendingOps(), delayMs);
  });

  async function appendOp(input: OpInput): Promise<PendingOp> {
    const staff = selectActiveStaff(stores.session.getState());
    if (!staff) throw new Error(`Cannot enqueue without a sign-in: kind=${input.kind}`);
    const { ops, unreadableOpIds } = stores.pendingOps.getState();
    const op: PendingOp = {
      ...input,
      id: Math.max(ops.at(-1)?.id ?? 0, ...unreadableOpIds) + 1,
      idempotencyKey: device.cipher.generateUuid(),
      staffId: staff.id,
      staffName: staff.name,
      createdAt: clock.getNow().toISOString(),
      attempts: 0,
      serverErrorCount: 0,
      outcome: { status: 'waiting' },
    };
    await writePendingOp(records, op);
    stores.pendingOps.setState({ ops: [...ops, op] });
    return op;
  }

  async function removeOps(opIds: readonly number[]): Promise<void> {
    if (opIds.length === 0) return;
    // Oldest first: after an interruption, the remaining ops still replay to the right state.
    for (const opId of opIds) await deletePendingOp(records, opId);
    const deletedIds = new Set(opIds);
    stores.pendingOps.setState(({ ops, unreadableOpIds }) => ({
      ops: ops.filter((op) => !deletedIds.has(op.id)),
      unreadableOpIds: unreadableOpIds.filter((opId) => !deletedIds.has(opId)),
    }));
  }

  return {
    flushPendingOps,
    listWaitingOps,
    cancelRetry,
    loadPendingOps: () =>
      storageMutex.runExclusive(async () =>
        stores.pendingOps.setState(await readPendingOps(records)),
      ),
    deletePendingOps: (opIds) => storageMutex.runExclusive(() => removeOps(opIds)),
    async enqueuePendingOp(input) {
      const op = await storageMutex.runExclusive(() => appendOp(input));
      void flushPendingOps();
      return op;
    },
  };
}
