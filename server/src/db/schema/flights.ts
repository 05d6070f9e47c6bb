import { sql } from 'drizzle-orm';
import { date, index, integer, pgEnum, pgTable, text, unique } from 'drizzle-orm/pg-core';
import { FLIGHT_STATUSES } from '../../rules/enums.ts';
import { createIdColumn, createTimestampColumn } from './columns.ts';

export const flightStatusEnum = pgEnum('flight_status', FLIGHT_STATUSES);

export const flights = pgTable(
  'flights',
  {
    id: createIdColumn(),
    flightCode: text().notNull(),
    originIata: text().notNull(),
    arrivalIata: text().notNull(),
    scheduledArrival: createTimestampColumn().notNull(),
    estimatedArrival: createTimestampColumn(),
    arrivalAt: createTimestampColumn()
      .notNull()
      .generatedAlwaysAs(sql`coalesce(estimated_arrival, scheduled_arrival)`),
    scheduledDate: date()
      .notNull()
      .generatedAlwaysAs(sql`(scheduled_arrival at time zone interval '3 hours')::date`),
    status: flightStatusEnum().notNull().default('scheduled'),
    expectedCount: integer().notNull().default(0),
    lastSyncedAt: createTimestampColumn(),
    // The baselines against which the flight sync detects a change.
    syncedArrival: createTimestampColumn().notNull(),
    announcedArrival: createTimestampColumn().notNull(),
    syncedStatus: flightStatusEnum().notNull(),
  },
  (table) => [
    unique('flights_code_date_unique').on(table.flightCode, table.scheduledDate),
    index('flights_arrival').on(table.arrivalAt, table.id),
  ],
);
