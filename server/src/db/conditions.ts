import { eq, or, sql, type Column, type SQL, type SQLWrapper } from 'drizzle-orm';

/** Returns `column = value`, or no condition if the filter `value` is undefined. */
export function filterEquals(column: Column, value: string | boolean | undefined): SQL | undefined {
  return value === undefined ? undefined : eq(column, value);
}

/** Matches rows in which any of `columns` contains `search` literally, ignoring case. */
export function filterContains(columns: Column[], search: string | undefined): SQL | undefined {
  if (!search) return undefined;
  // Lower-casing takes most of the time, as in ILIKE, and digits or Arabic need none.
  const hasCase = search.toLowerCase() !== search.toUpperCase();
  const foldCase = (text: Column | string): SQL => (hasCase ? sql`lower(${text})` : sql`${text}`);
  return or(...columns.map((column) => sql`strpos(${foldCase(column)}, ${foldCase(search)}) > 0`));
}

/** Like `inArray`, but binds one array parameter however many `values` there are. */
export function matchAny(column: Column, values: readonly string[]): SQL {
  return sql`${column} = any(${sql.param(values)})`;
}

export function countWhere(condition: SQLWrapper): SQL<number> {
  return sql`count(*) filter (where ${condition})`.mapWith(Number);
}
