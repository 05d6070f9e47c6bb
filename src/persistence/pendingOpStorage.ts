import { pendingOpSchema, type PendingOp } from '../domain/pendingOps';
import type { RecordStore } from './recordStore';

const KEY_PREFIX = 'pendingOps/';

export interface StoredOps {
  /** Oldest first. */
  ops: readonly PendingOp[];
  /** Corrupt values stay stored, and their ids taken, until the user discards them. */
  unreadableOpIds: readonly number[];
}

export async function readPendingOps(records: RecordStore): Promise<StoredOps> {
  const keys = await records.listKeys(KEY_PREFIX);
  const opIds = keys
    .map((key) => Number(key.slice(KEY_PREFIX.length)))
    .sort((first, second) => first - second);
  const ops = await Promise.all(
    opIds.map((opId) => records.readRecord(KEY_PREFIX + opId, pendingOpSchema)),
  );
  return {
    ops: ops.filter((op) => op !== null),
    unreadableOpIds: opIds.filter((_opId, index) => ops[index] === null),
  };
}

export function writePendingOp(records: RecordStore, op: PendingOp): Promise<void> {
  return records.writeRecord(KEY_PREFIX + op.id, op);
}

export function deletePendingOp(records: RecordStore, opId: number): Promise<void> {
  return records.deleteRecord(KEY_PREFIX + opId);
}
