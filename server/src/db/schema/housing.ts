import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  pgEnum,
  pgTable,
  smallint,
  text,
  unique,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { CITIES, ROOM_GENDERS } from '../../rules/enums.ts';
import { staff } from './accounts.ts';
import { createIdColumn, createTimestampColumn } from './columns.ts';
import { pilgrims } from './pilgrims.ts';

export const cityEnum = pgEnum('city', CITIES);
export const roomGenderEnum = pgEnum('room_gender', ROOM_GENDERS);

export const hotels = pgTable(
  'hotels',
  {
    id: createIdColumn(),
    city: cityEnum().notNull(),
    name: text().notNull(),
  },
  (table) => [index('hotels_name').on(table.name, table.id)],
);

export const rooms = pgTable(
  'rooms',
  {
    id: createIdColumn(),
    hotelId: uuid()
      .notNull()
      .references(() => hotels.id),
    number: text().notNull(),
    capacity: smallint().notNull(),
    gender: roomGenderEnum().notNull(),
    isAccessible: boolean().notNull().default(false),
  },
  (table) => [
    unique('rooms_hotel_number_unique').on(table.hotelId, table.number),
    index('rooms_number').on(sql`length(number)`, table.number, table.id),
  ],
);

export const stays = pgTable(
  'stays',
  {
    id: createIdColumn(),
    pilgrimId: uuid()
      .notNull()
      .references(() => pilgrims.id, { onDelete: 'cascade' }),
    roomId: uuid()
      .notNull()
      .references(() => rooms.id),
    /** Triggers copy it from the room, so that a hotel's guests are counted without a join. */
    hotelId: uuid(),
    checkInAt: createTimestampColumn().notNull(),
    checkOutAt: createTimestampColumn(),
    byStaff: uuid()
      .notNull()
      .references(() => staff.id),
  },
  (table) => [
    uniqueIndex('stays_open_pilgrim_unique')
      .on(table.pilgrimId)
      .where(sql`check_out_at is null`),
    index('stays_pilgrim').on(table.pilgrimId),
    index('stays_room').on(table.roomId, table.checkOutAt),
    index('stays_open_hotel')
      .on(table.hotelId)
      .where(sql`check_out_at is null`),
  ],
);
