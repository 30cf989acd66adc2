import type { Change, RecordType } from '@tankwatt/contract';
import { isNotNull } from 'drizzle-orm';
import {
  bigint,
  boolean,
  customType,
  index,
  integer,
  pgTable,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';

const WITH_TIME_ZONE = { withTimezone: true };

/** JSON text escapes NUL and lone surrogates, so it can hold the strings that `jsonb` rejects. */
const recordJson = customType<{ data: Change['record']; driverData: string }>({
  dataType: () => 'text',
  toDriver: (record) => JSON.stringify(record),
  fromDriver: (json) => JSON.parse(json) as Change['record'],
});

const bytewiseText = customType<{ data: string }>({ dataType: () => 'text collate "C"' });

export const accounts = pgTable('accounts', {
  id: uuid('id').primaryKey().defaultRandom(),
  email: text('email').notNull().unique(),
  passwordHash: text('password_hash').notNull(),
  syncEpoch: uuid('sync_epoch').notNull().defaultRandom(),
  sequence: bigint('sequence', { mode: 'number' }).notNull().default(0),
  purgeSequence: bigint('purge_sequence', { mode: 'number' }).notNull().default(0),
});

export const tokens = pgTable(
  'tokens',
  {
    tokenHash: text('token_hash').primaryKey(),
    accountId: uuid('account_id')
      .notNull()
      .references(() => accounts.id, { onDelete: 'cascade' }),
    expiresAt: timestamp('expires_at', WITH_TIME_ZONE).notNull(),
  },
  (table) => [index().on(table.accountId), index().on(table.expiresAt)],
);

export const challenges = pgTable(
  'challenges',
  {
    id: uuid('id').primaryKey(),
    email: text('email').notNull(),
    purpose: text('purpose', { enum: ['signUp', 'reset'] }).notNull(),
    passwordHash: text('password_hash'),
    codeHash: text('code_hash'),
    codeExpiresAt: timestamp('code_expires_at', WITH_TIME_ZONE).notNull(),
    attemptCount: integer('attempt_count').notNull(),
    expiresAt: timestamp('expires_at', WITH_TIME_ZONE).notNull(),
  },
  (table) => [index().on(table.email)],
);

export const rateLimitCounters = pgTable('rate_limit_counters', {
  key: text('key').primaryKey(),
  count: integer('count').notNull(),
  expiresAt: timestamp('expires_at', WITH_TIME_ZONE).notNull(),
});

export const records = pgTable(
  'records',
  {
    /**
     * `ACCOUNT_ID/TYPE/ID`. With a composite key, PostgreSQL scans the whole account for each
     * lookup while its statistics do not know the account yet, as during a first upload.
     */
    key: bytewiseText('key').primaryKey(),
    /**
     * Not a foreign key, which would look the account up for each inserted row. Every write holds
     * the account's row lock, and `deleteAccount` removes the records.
     */
    accountId: uuid('account_id').notNull(),
    type: text('type').$type<RecordType>().notNull(),
    sequence: bigint('sequence', { mode: 'number' }).notNull(),
    record: recordJson('record').notNull(),
    deleted: boolean('deleted').notNull(),
    clampedFrom: text('clamped_from'),
    expiresAt: timestamp('expires_at', WITH_TIME_ZONE),
  },
  (table) => [
    index().on(table.accountId, table.sequence),
    index().on(table.expiresAt).where(isNotNull(table.expiresAt)),
  ],
);

export const feedbackItems = pgTable(
  'feedback_items',
  {
    id: uuid('id').primaryKey(),
    text: text('text').notNull(),
    contact: text('contact'),
    /** The device's own ISO timestamp, which can lie outside the range of `timestamptz`. */
    createdAt: text('created_at').notNull(),
    receivedAt: timestamp('received_at', WITH_TIME_ZONE).notNull(),
    forwardAt: timestamp('forward_at', WITH_TIME_ZONE),
  },
  (table) => [index().on(table.forwardAt).where(isNotNull(table.forwardAt))],
);
