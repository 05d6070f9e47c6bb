import { index, pgTable, uuid } from 'drizzle-orm/pg-core';
import { createChangeXidColumn } from './columns.ts';

/** One row. A new `syncEpoch` invalidates every phone's cursor. */
export const syncState = pgTable('sync_state', {
  syncEpoch: uuid().primaryKey().defaultRandom(),
});

/** Triggers log each guide, room, hotel or staff member whose name, as pilgrims show it, changed. */
export const renamedRecords = pgTable(
  'renamed_records',
  { recordId: uuid().notNull(), changeXid: createChangeXidColumn() },
  (table) => [index('renamed_records_change_xid').on(table.changeXid)],
);
