import { index, integer, pgTable, primaryKey, text, timestamp } from 'drizzle-orm/pg-core';

export const rateLimitCounters = pgTable(
  'rate_limit_counters',
  {
    /** A keyed hash of the address, IP address or user id being counted. */
    subjectHash: text().notNull(),
    name: text().notNull(),
    count: integer().notNull(),
    expiresAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.subjectHash, table.name] }),
    index().on(table.expiresAt),
  ],
);
