import { setImmediate } from 'node:timers/promises';
import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { Database } from '../../db/database.ts';

const BATCH_SIZE = 1000;

/** Binds all of `rows` as one JSON parameter. The first row's keys select the columns. */
function buildRecordset(
  table: PgTable,
  rows: object[],
): { source: SQL; targetColumns: SQL; sourceColumns: SQL } {
  const columns = Object.entries(getTableColumns(table)).filter(([key]) => key in (rows[0] ?? {}));
  const definitions = columns.map(
    ([key, column]) => sql`${sql.identifier(key)} ${sql.raw(column.getSQLType())}`,
  );
  const writtenKeys = columns.map(([key]) => key).filter((key) => key !== 'id');
  return {
    source: sql`json_to_recordset(${JSON.stringify(rows)}) as source(${sql.join(definitions, sql`, `)})`,
    targetColumns: sql.join(
      writtenKeys.map((key) => sql.identifier(toSnakeCase(key))),
      sql`, `,
    ),
    sourceColumns: sql.join(
      writtenKeys.map((key) => sql`source.${sql.identifier(key)}`),
      sql`, `,
    ),
  };
}

/** Inserts `rows`, which all have the same keys, in one statement. */
export async function insertRows<TTable extends PgTable>(
  db: Database,
  table: TTable,
  rows: TTable['$inferInsert'][],
): Promise<void> {
  if (rows.length === 0) return;
  const { source, targetColumns, sourceColumns } = buildRecordset(table, rows);
  await db.execute(
    sql`insert into ${table} (${targetColumns}) select ${sourceColumns} from ${source}`,
  );
}

/** Updates `rows`, which all have the same keys, by id in one statement. */
export async function updateRows<TTable extends PgTable>(
  db: Database,
  table: TTable,
  rows: (Partial<TTable['$inferInsert']> & { id: string })[],
): Promise<void> {
  if (rows.length === 0) return;
  const { source, targetColumns, sourceColumns } = buildRecordset(table, rows);
  await db.execute(
    sql`update ${table} set (${targetColumns}) = row(${sourceColumns}) from ${source} where ${table}.id = source.id`,
  );
}

/** Builds each batch while the database writes the previous one; other requests run in between. */
export async function writeInBatches<TItem, TRow>(
  items: TItem[],
  buildRow: (item: TItem) => TRow,
  writeRows: (rows: TRow[]) => Promise<void>,
): Promise<void> {
  let rows: TRow[] = [];
  for (let startIndex = 0; startIndex < items.length; startIndex += BATCH_SIZE) {
    // Deferred, so that the driver sends the previous batch first.
    const nextRows = setImmediate().then(() =>
      items.slice(startIndex, startIndex + BATCH_SIZE).map(buildRow),
    );
    [rows] = await Promise.all([nextRows, writeRows(rows)]);
  }
  await writeRows(rows);
}
