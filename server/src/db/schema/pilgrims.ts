import { sql } from 'drizzle-orm';
import { boolean, date, index, pgEnum, pgTable, smallint, text, uuid } from 'drizzle-orm/pg-core';
import { GENDERS, PILGRIM_STATUSES } from '../../rules/enums.ts';
import { staff } from './accounts.ts';
import { createChangeXidColumn, createIdColumn, createTimestampColumn } from './columns.ts';
import { flights } from './flights.ts';

export const genderEnum = pgEnum('gender', GENDERS);
export const pilgrimStatusEnum = pgEnum('pilgrim_status', PILGRIM_STATUSES);

export const guides = pgTable(
  'guides',
  {
    id: createIdColumn(),
    name: text().notNull(),
    onDutyDate: date().notNull(),
    phone: text(),
  },
  (table) => [
    index('guides_on_duty_date').on(table.onDutyDate),
    index('guides_name').on(table.name, table.id),
  ],
);

export const pilgrims = pgTable(
  'pilgrims',
  {
    id: createIdColumn(),
    fullName: text().notNull(),
    nationalId: text(),
    passportNo: text(),
    cardCode: text(),
    nationality: text().notNull(),
    gender: genderEnum().notNull(),
    flightId: uuid().references(() => flights.id),
    /** Set exactly when `flightId` is null. */
    arrivalDate: date(),
    groupName: text(),
    /** `toComparisonKey(groupName)`; null for an individual. */
    groupKey: text(),
    guideId: uuid().references(() => guides.id),
    familyCode: text(),
    birthYear: smallint(),
    needsWheelchair: boolean().notNull().default(false),
    status: pilgrimStatusEnum().notNull().default('expected'),
    receivedAt: createTimestampColumn(),
    receivedBy: uuid().references(() => staff.id),
    /** The idempotency key of the receive that stands. */
    receiveOpId: text(),
    notes: text().notNull().default(''),
    searchText: text().notNull(),
    createdAt: createTimestampColumn().notNull().defaultNow(),
    changeXid: createChangeXidColumn(),
    /** Like `changeXid`, but a receive leaves it as it is. */
    detailsXid: createChangeXidColumn(),
  },
  (table) => [
    index('pilgrims_passport_no')
      .on(table.passportNo)
      .where(sql`passport_no is not null`),
    index('pilgrims_national_id')
      .on(table.nationalId)
      .where(sql`national_id is not null`),
    index('pilgrims_card_code')
      .on(table.cardCode)
      .where(sql`card_code is not null`),
    // Holds every column that the dashboard and the group list count, for index-only scans.
    index('pilgrims_flight').on(
      table.flightId,
      table.status,
      table.groupKey,
      table.needsWheelchair,
    ),
    index('pilgrims_arrival_date')
      .on(table.arrivalDate)
      .where(sql`arrival_date is not null`),
    index('pilgrims_group').on(table.groupKey),
    index('pilgrims_guide').on(table.guideId),
    index('pilgrims_name').on(table.fullName, table.id),
    index('pilgrims_awaiting_room')
      .on(table.fullName, table.id)
      .where(sql`status = 'received'`),
    index('pilgrims_search').using(
      'gin',
      sql`array_to_tsvector(string_to_array(search_text, ' '))`,
    ),
    index('pilgrims_change_xid').on(table.changeXid),
  ],
);
