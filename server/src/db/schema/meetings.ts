import { index, pgEnum, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { MEETING_STATUSES } from '../../rules/enums.ts';
import { staff } from './accounts.ts';
import { createIdColumn, createTimestampColumn } from './columns.ts';

export const meetingStatusEnum = pgEnum('meeting_status', MEETING_STATUSES);

export const meetings = pgTable(
  'meetings',
  {
    id: createIdColumn(),
    title: text().notNull(),
    startAt: createTimestampColumn().notNull(),
    endAt: createTimestampColumn().notNull(),
    place: text().notNull().default(''),
    status: meetingStatusEnum().notNull().default('scheduled'),
    organizerId: uuid()
      .notNull()
      .references(() => staff.id),
  },
  (table) => [
    index('meetings_start').on(table.startAt, table.id),
    index('meetings_end').on(table.endAt),
  ],
);

export const meetingParticipants = pgTable(
  'meeting_participants',
  {
    meetingId: uuid()
      .notNull()
      .references(() => meetings.id, { onDelete: 'cascade' }),
    staffId: uuid()
      .notNull()
      .references(() => staff.id),
  },
  (table) => [
    primaryKey({ columns: [table.meetingId, table.staffId] }),
    index('meeting_participants_staff').on(table.staffId),
  ],
);
