import { and, asc, desc, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { z } from 'zod';
import { createFieldError } from '../http/apiError.ts';

export interface PageQuery {
  limit: number;
  cursor?: string;
}

export interface Page<TItem> {
  items: TItem[];
  nextCursor: string | null;
}

export interface SortKey<TRow> {
  expression: SQLWrapper;
  /** Validates this key's value in a client's cursor. */
  schema: z.ZodType;
  getValue: (row: TRow) => string | number | boolean | Date;
}

export interface SortOrder<TRow> {
  /** The last key must be unique, so that the order is total. */
  keys: SortKey<TRow>[];
  isDescending?: boolean;
}

interface PageableSelect<TRow> {
  where(condition: SQL | undefined): {
    orderBy(...expressions: SQL[]): { limit(rowCount: number): PromiseLike<TRow[]> };
  };
}

function encodeCursor<TRow>(row: TRow, { keys }: SortOrder<TRow>): string {
  return Buffer.from(JSON.stringify(keys.map((key) => key.getValue(row)))).toString('base64url');
}

function decodeCursor<TRow>(cursor: string, { keys }: SortOrder<TRow>): unknown[] {
  try {
    const values = JSON.parse(Buffer.from(cursor, 'base64url').toString()) as unknown[];
    return keys.map((key, index) => key.schema.parse(values[index]));
  } catch {
    throw createFieldError('cursor', 'Expected the nextCursor of a previous page');
  }
}

function filterAfterCursor<TRow>(
  cursor: string | undefined,
  order: SortOrder<TRow>,
): SQL | undefined {
  if (cursor === undefined) return undefined;
  const expressions = order.keys.map((key) => key.expression);
  const values = decodeCursor(cursor, order);
  const operator = sql.raw(order.isDescending ? '<=' : '>=');
  // Drizzle renders an array as a row constructor: (a, b) >= ($1, $2).
  const compareKeys = (keyCount: number): SQL =>
    sql`${expressions.slice(0, keyCount)} ${operator} ${values.slice(0, keyCount)}`;
  return and(
    // Not one strict comparison: the planner estimates it by the first key, as if no rows tied.
    compareKeys(values.length),
    sql`${expressions} <> ${values}`,
    // Redundant, but an index can serve it even if the last key belongs to a joined table.
    values.length > 1 ? compareKeys(values.length - 1) : undefined,
  );
}

/** Reads one page by keyset, so the last page costs the same as the first. */
export async function selectPage<TRow>(
  select: PageableSelect<TRow>,
  filter: SQL | undefined,
  order: SortOrder<NoInfer<TRow>>,
  { limit, cursor }: PageQuery,
): Promise<Page<TRow>> {
  const applyDirection = order.isDescending ? desc : asc;
  const rows = await select
    .where(and(filter, filterAfterCursor(cursor, order)))
    .orderBy(...order.keys.map((key) => applyDirection(key.expression)))
    .limit(limit + 1);
  const items = rows.slice(0, limit);
  const lastItem = rows.length > limit ? items.at(-1) : undefined;
  return { items, nextCursor: lastItem ? encodeCursor(lastItem, order) : null };
}
