import type { PgTable } from 'drizzle-orm/pg-core';
import { requireRecord } from '../../db/records.ts';

/** Indexes `rows` of `table`. The returned function throws 404 NOT_FOUND for any other id. */
export function createRecordLookup<TRow extends { id: string }>(
  rows: TRow[],
  table: PgTable,
): (id: string) => TRow {
  const rowsById = Map.groupBy(rows, (row) => row.id);
  return (id) => requireRecord(rowsById.get(id) ?? [], table, id);
}
