import { sql } from 'drizzle-orm';
import { customType, timestamp, uuid } from 'drizzle-orm/pg-core';

const xid8 = customType<{ data: string }>({ dataType: () => 'xid8' });

export const createIdColumn = () => uuid().primaryKey().defaultRandom();

/** Millisecond precision matches `Date`, so a value survives a round trip through a page cursor. */
export const createTimestampColumn = () => timestamp({ withTimezone: true, precision: 3 });

/** The id of the transaction that last wrote the row; cache deltas select by it. */
export const createChangeXidColumn = () =>
  xid8()
    .notNull()
    .default(sql`pg_current_xact_id()`);
