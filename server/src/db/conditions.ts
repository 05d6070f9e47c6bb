import { eq, ilike, or, sql, type Column, type SQL } from 'drizzle-orm';

/** Returns `column = value`, or no condition if the filter `value` is undefined. */
export function filterEquals(column: Column, value: string | boolean | undefined): SQL | undefined {
  return value === undefined ? undefined : eq(column, value);
}

/** Matches rows in which any of `columns` contains `search` literally, ignoring case. */
export function filterContains(columns: Column[], search: string | undefined): SQL | undefined {
  if (!search) return undefined;
  const pattern = `%${search.replace(/[\\%_]/g, '\\$&')}%`;
  return or(...columns.map((column) => ilike(column, pattern)));
}

/** Like `inArray`, but binds one array parameter however many `values` there are. */
export function matchAny(column: Column, values: readonly string[]): SQL {
  return sql`${column} = any(${sql.param(values)})`;
}
