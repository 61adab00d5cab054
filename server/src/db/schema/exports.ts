import { index, json, pgTable, timestamp, uuid } from 'drizzle-orm/pg-core';
import { referenceUser } from './accounts';

export const dataExports = pgTable(
  'data_exports',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: referenceUser(),
    /** Null while the export is pending. `json`, unlike `jsonb`, keeps the order of keys. */
    data: json().$type<Record<string, unknown>>(),
    createdAt: timestamp({ withTimezone: true }).notNull(),
    expiresAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [index().on(table.userId)],
);
