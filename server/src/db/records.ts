import { eq, getTableName } from 'drizzle-orm';
import type { PgColumn, PgTable, PgUpdateSetSource } from 'drizzle-orm/pg-core';
import { ApiError } from '../http/apiError.ts';
import type { Database } from './database.ts';

type TableWithId = PgTable & { id: PgColumn };

/** Returns the row that a query by `id` on `table` found, or throws 404 NOT_FOUND. */
export function requireRecord<TRow>(rows: TRow[], table: PgTable, id: string): TRow {
  const [row] = rows;
  if (row === undefined) {
    throw new ApiError('NOT_FOUND', `Record not found: table=${getTableName(table)}, id=${id}`);
  }
  return row;
}

/** Returns the row of a statement that always yields one, such as an insert or an aggregate. */
export function getOnlyRow<TRow>(rows: TRow[]): TRow {
  const [row] = rows;
  if (row === undefined) throw new Error('Expected one row: rowCount=0');
  return row;
}

/** Applies the defined fields of `changes`. A PATCH with no fields is a valid no-op. */
export async function updateRecord<TTable extends TableWithId>(
  db: Database,
  table: TTable,
  id: string,
  changes: PgUpdateSetSource<TTable>,
): Promise<void> {
  if (Object.values(changes).every((value) => value === undefined)) return;
  await db.update(table).set(changes).where(eq(table.id, id));
}

/** A foreign key violation becomes 409 RECORD_IN_USE in `mapDatabaseError`. */
export async function deleteRecord(db: Database, table: TableWithId, id: string): Promise<void> {
  const deletedRows = await db.delete(table).where(eq(table.id, id)).returning({ id: table.id });
  requireRecord(deletedRows, table, id);
}
