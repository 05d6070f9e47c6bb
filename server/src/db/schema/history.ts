import { sql } from 'drizzle-orm';
import { bigint, index, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { ISSUE_CATEGORIES, PILGRIM_EVENT_KINDS } from '../../rules/enums.ts';
import { staff } from './accounts.ts';
import { createIdColumn, createTimestampColumn } from './columns.ts';
import { pilgrims } from './pilgrims.ts';

export const pilgrimEventKindEnum = pgEnum('pilgrim_event_kind', PILGRIM_EVENT_KINDS);
export const issueCategoryEnum = pgEnum('issue_category', ISSUE_CATEGORIES);

export const issues = pgTable(
  'issues',
  {
    id: createIdColumn(),
    pilgrimId: uuid()
      .notNull()
      .references(() => pilgrims.id, { onDelete: 'cascade' }),
    category: issueCategoryEnum().notNull(),
    note: text().notNull(),
    reportedAt: createTimestampColumn().notNull(),
    reportedBy: uuid()
      .notNull()
      .references(() => staff.id),
    resolvedAt: createTimestampColumn(),
    resolvedBy: uuid().references(() => staff.id),
  },
  (table) => [
    index('issues_pilgrim').on(table.pilgrimId),
    index('issues_open')
      .on(table.reportedAt, table.id)
      .where(sql`resolved_at is null`),
  ],
);

export const pilgrimEvents = pgTable(
  'pilgrim_events',
  {
    /** Orders a history; `at` cannot, because a queued event carries the time of the tap. */
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    pilgrimId: uuid()
      .notNull()
      .references(() => pilgrims.id, { onDelete: 'cascade' }),
    kind: pilgrimEventKindEnum().notNull(),
    at: createTimestampColumn().notNull(),
    byStaff: uuid()
      .notNull()
      .references(() => staff.id),
    /** No foreign key: the stay that this event belongs to already references the room. */
    roomId: uuid(),
    issueCategory: issueCategoryEnum(),
    note: text(),
  },
  (table) => [index('pilgrim_events_pilgrim').on(table.pilgrimId)],
);
