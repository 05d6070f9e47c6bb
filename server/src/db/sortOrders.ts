import type { Column } from 'drizzle-orm';
import { idSchema, textSchema } from '../http/fieldSchemas.ts';
import type { SortKey, SortOrder } from './pagination.ts';

export function createIdSortKey(table: { id: Column }): SortKey<{ id: string }> {
  return { expression: table.id, schema: idSchema, getValue: (row) => row.id };
}

export function createNameOrder(table: {
  id: Column;
  name: Column;
}): SortOrder<{ id: string; name: string }> {
  return {
    keys: [
      { expression: table.name, schema: textSchema, getValue: (row) => row.name },
      createIdSortKey(table),
    ],
  };
}
