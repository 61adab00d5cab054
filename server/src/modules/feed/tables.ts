import {
  boolean,
  index,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { groups } from '../groups/tables';

export const messages = pgTable(
  'messages',
  {
    id: uuid().primaryKey(),
    groupId: uuid()
      .notNull()
      .references(() => groups.id, { onDelete: 'cascade' }),
    authorId: uuid().references(() => users.id),
    kind: text().$type<'chat' | 'post'>().notNull(),
    body: text().notNull(),
    imageId: uuid(),
    hidden: boolean().notNull().default(false),
    /** The author deleted it: the row stays, without body and image, so that phones catch up. */
    erased: boolean().notNull().default(false),
    createdAt: timestamp({ withTimezone: true, precision: 3 }).notNull(),
    changedAt: timestamp({ withTimezone: true, precision: 3 }).notNull(),
  },
  (table) => [
    uniqueIndex().on(table.groupId, table.createdAt),
    uniqueIndex().on(table.groupId, table.changedAt),
    index().on(table.authorId),
    index().on(table.imageId),
  ],
);

export const feedPreferences = pgTable(
  'feed_preferences',
  {
    groupId: uuid()
      .notNull()
      .references(() => groups.id, { onDelete: 'cascade' }),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    muted: boolean().notNull().default(false),
    readUpTo: timestamp({ withTimezone: true, precision: 3 }),
  },
  (table) => [primaryKey({ columns: [table.userId, table.groupId] })],
);
