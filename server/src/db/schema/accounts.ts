import {
  bigint,
  boolean,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { LANGUAGES, ROLES } from '../../rules/enums.ts';
import { createIdColumn, createTimestampColumn } from './columns.ts';

export const roleEnum = pgEnum('staff_role', ROLES);
export const languageEnum = pgEnum('staff_language', LANGUAGES);

export const teams = pgTable('teams', {
  id: createIdColumn(),
  name: text().notNull(),
});

export const staff = pgTable(
  'staff',
  {
    id: createIdColumn(),
    authUserId: uuid().notNull().defaultRandom(),
    name: text().notNull(),
    email: text().notNull().unique('staff_email_unique'),
    passwordHash: text().notNull(),
    mustChangePassword: boolean().notNull().default(false),
    role: roleEnum().notNull(),
    teamId: uuid().references(() => teams.id),
    language: languageEnum().notNull().default('en'),
    pushToken: text(),
    active: boolean().notNull().default(true),
  },
  (table) => [index('staff_team').on(table.teamId)],
);

export const sessions = pgTable(
  'sessions',
  {
    id: createIdColumn(),
    tokenHash: text().notNull().unique('sessions_token_hash_unique'),
    staffId: uuid()
      .notNull()
      .references(() => staff.id, { onDelete: 'cascade' }),
    lastUsedAt: createTimestampColumn().notNull(),
  },
  (table) => [index('sessions_staff').on(table.staffId)],
);

export const idempotencyKeys = pgTable(
  'idempotency_keys',
  {
    staffId: uuid().notNull(),
    keyHash: text().notNull(),
    requestHash: text().notNull(),
    savedResult: jsonb().$type<{ value: unknown }>(),
    createdAt: createTimestampColumn().notNull().defaultNow(),
  },
  (table) => [primaryKey({ columns: [table.staffId, table.keyHash] })],
);

/** The counters of rate-limiter-flexible, which requires these column names in this order. */
export const signInFailures = pgTable('sign_in_failures', {
  key: text().primaryKey(),
  points: integer().notNull().default(0),
  /** Milliseconds since the Unix epoch. */
  expire: bigint({ mode: 'number' }),
});
