import { updateRecord } from '../../db/records.ts';
import { pilgrims } from '../../db/schema/index.ts';
import { ApiError } from '../../http/apiError.ts';
import type { ActorContext } from '../../http/defineRoute.ts';
import { mayUndoReceive } from '../../rules/receiveUndo.ts';
import { recordPilgrimEvents, resolveActionTime } from '../pilgrims/history.ts';
import { getPilgrim, lockPilgrim, type PilgrimRow } from '../pilgrims/queries.ts';
import type { Pilgrim } from '../pilgrims/schemas.ts';
import type { UndoReceiveInput } from './schemas.ts';

/** An input that names no receive means whichever one stands. */
function namesStandingReceive(
  { receiveOpId, receivedAt }: UndoReceiveInput,
  pilgrim: PilgrimRow,
): boolean {
  if (receiveOpId) return receiveOpId === pilgrim.receiveOpId;
  return !receivedAt || receivedAt.getTime() === pilgrim.receivedAt?.getTime();
}

export async function undoReceive(
  context: ActorContext,
  pilgrimId: string,
  input: UndoReceiveInput,
): Promise<Pilgrim> {
  const { db, actor, now } = context;
  const pilgrim = await lockPilgrim(db, pilgrimId);
  const undoneAt = resolveActionTime(input.undoneAt, now);
  if (pilgrim.status === 'housed') {
    throw new ApiError(
      'PILGRIM_HOUSED',
      `A housed pilgrim's receive cannot be undone: pilgrimId=${pilgrimId}`,
    );
  }
  if (pilgrim.status !== 'received' || !namesStandingReceive(input, pilgrim)) {
    throw new ApiError(
      'RECEIVE_CHANGED',
      `The receive to undo does not stand: pilgrimId=${pilgrimId}, status=${pilgrim.status}`,
    );
  }
  if (!mayUndoReceive(actor, pilgrim, undoneAt)) {
    throw new ApiError(
      'UNDO_NOT_PERMITTED',
      `Only a lead, or the receiver within 5 minutes, may undo: pilgrimId=${pilgrimId}`,
    );
  }
  await updateRecord(db, pilgrims, pilgrimId, {
    status: 'expected',
    receivedAt: null,
    receivedBy: null,
    receiveOpId: null,
  });
  await recordPilgrimEvents(context, [{ pilgrimId, kind: 'receiveUndone', at: undoneAt }]);
  return getPilgrim(db, pilgrimId);
}
