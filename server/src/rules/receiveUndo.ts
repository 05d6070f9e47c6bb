import type { Role } from './enums.ts';
import { MINUTE_MS } from './operationalDay.ts';
import { hasRole } from './roles.ts';

const RECEIVER_UNDO_WINDOW_MS = 5 * MINUTE_MS;

interface Receive {
  receivedAt: Date | string | null;
  receivedBy: string | null;
}

/** A lead may undo any receive; its receiver may within 5 minutes of it. */
export function mayUndoReceive(
  staff: { id: string; role: Role },
  { receivedAt, receivedBy }: Receive,
  undoneAt: Date,
): boolean {
  if (hasRole(staff.role, 'lead')) return true;
  return (
    receivedBy === staff.id &&
    undoneAt.getTime() - new Date(receivedAt ?? 0).getTime() <= RECEIVER_UNDO_WINDOW_MS
  );
}
