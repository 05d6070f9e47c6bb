import { createHmac, hash } from 'node:crypto';
import { and, eq, sql } from 'drizzle-orm';
import { definePreparedQuery, type Database } from '../db/database.ts';
import { getOnlyRow } from '../db/records.ts';
import { idempotencyKeys } from '../db/schema/index.ts';
import { ApiError } from './apiError.ts';
import type { ActorContext, ProtectedRoute, Replay, RouteInput } from './defineRoute.ts';
import { idSchema } from './fieldSchemas.ts';

type RecordLoader<TRecord> = (db: Database, id: string) => Promise<TRecord>;

/** Replays a POST by loading the record that the first request created. */
export function replayCreatedRecord<TRecord extends { id: string }>(
  loadRecord: RecordLoader<TRecord>,
): Replay<unknown, TRecord> {
  return {
    saveResult: (record) => record.id,
    loadResponse: ({ db }, _input, savedId) => loadRecord(db, idSchema.parse(savedId)),
  };
}

/** Replays an action by loading the record that its path names. */
export function replayPathRecord<TRecord>(
  loadRecord: RecordLoader<TRecord>,
): Replay<RouteInput<{ id: string }>, TRecord> {
  return { loadResponse: ({ db }, { params }) => loadRecord(db, params.id) };
}

const prepareKeyInsert = definePreparedQuery((db) =>
  db
    .insert(idempotencyKeys)
    .values({
      staffId: sql.placeholder('staffId'),
      keyHash: sql.placeholder('keyHash'),
      requestHash: sql.placeholder('requestHash'),
    })
    .onConflictDoNothing()
    .prepare('insert_idempotency_key'),
);

/**
 * Runs the handler at most once per staff member and `key`. A concurrent duplicate blocks on the
 * primary key until the first transaction ends; a failed request rolls its key back.
 */
export async function runIdempotently(
  route: ProtectedRoute,
  context: ActorContext,
  input: RouteInput,
  key: string,
): Promise<unknown> {
  const { db, actor } = context;
  // Only the key's hash is stored, so nobody can test guesses of a body against requestHash.
  const keyHash = hash('sha256', key, 'base64url');
  const requestHash = createHmac('sha256', key)
    .update(JSON.stringify([route.path, input]))
    .digest('base64url');
  const keyFilter = and(
    eq(idempotencyKeys.staffId, actor.id),
    eq(idempotencyKeys.keyHash, keyHash),
  );

  const { rowCount } = await prepareKeyInsert(db).execute({
    staffId: actor.id,
    keyHash,
    requestHash,
  });
  if (rowCount === 1) {
    const response = await route.handler(context, input);
    if (route.replay?.saveResult) {
      const savedResult = { value: route.replay.saveResult(response) };
      await db.update(idempotencyKeys).set({ savedResult }).where(keyFilter);
    }
    return response;
  }

  const firstRequest = getOnlyRow(await db.select().from(idempotencyKeys).where(keyFilter));
  if (firstRequest.requestHash !== requestHash) {
    throw new ApiError(
      'IDEMPOTENCY_KEY_REUSED',
      `Idempotency-Key was used with another path or body: path=${route.path}`,
    );
  }
  return route.replay?.loadResponse(context, input, firstRequest.savedResult?.value);
}
