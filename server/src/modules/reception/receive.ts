import { and, eq, sql } from 'drizzle-orm';
import { definePreparedQuery } from '../../db/database.ts';
import { pilgrimEvents, pilgrims } from '../../db/schema/index.ts';
import { ApiError } from '../../http/apiError.ts';
import type { ActorContext } from '../../http/defineRoute.ts';
import { resolveActionTime } from '../pilgrims/history.ts';
import { getPilgrim } from '../pilgrims/queries.ts';
import type { Pilgrim } from '../pilgrims/schemas.ts';

// Of concurrent receives, only the first still finds status = 'expected' once it has the row lock.
const prepareReceiveUpdate = definePreparedQuery((db) =>
  db
    .update(pilgrims)
    .set({
      status: 'received',
      receivedAt: sql`${sql.placeholder('receivedAt')}`,
      receivedBy: sql`${sql.placeholder('receivedBy')}`,
      receiveOpId: sql`${sql.placeholder('receiveOpId')}`,
    })
    .where(and(eq(pilgrims.id, sql.placeholder('pilgrimId')), eq(pilgrims.status, 'expected')))
    .prepare('receive_pilgrim'),
);

const prepareEventInsert = definePreparedQuery((db) =>
  db
    .insert(pilgrimEvents)
    .values({
      pilgrimId: sql.placeholder('pilgrimId'),
      kind: 'received',
      at: sql.placeholder('receivedAt'),
      byStaff: sql.placeholder('receivedBy'),
    })
    .prepare('insert_receive_event'),
);

export async function receivePilgrim(
  { db, actor, now, idempotencyKey }: ActorContext,
  pilgrimId: string,
  reportedTime?: Date | null,
): Promise<Pilgrim> {
  const values = {
    pilgrimId,
    receivedAt: resolveActionTime(reportedTime, now),
    receivedBy: actor.id,
    receiveOpId: idempotencyKey ?? null,
  };
  const { rowCount } = await prepareReceiveUpdate(db).execute(values);
  const pilgrim = await getPilgrim(db, pilgrimId);
  if (rowCount === 0) {
    throw new ApiError(
      'ALREADY_RECEIVED',
      `Pilgrim is already received: pilgrimId=${pilgrimId}, status=${pilgrim.status}`,
      {
        receivedAt: pilgrim.receivedAt,
        receivedByName: pilgrim.receivedByName,
      },
    );
  }
  await prepareEventInsert(db).execute(values);
  return pilgrim;
}
