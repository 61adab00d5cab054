import type { Message } from '@wayfellow/core/contracts/feed';
import type { Highlight } from '@wayfellow/core/contracts/highlights';
import { isNotNull, sql } from 'drizzle-orm';
import {
  boolean,
  doublePrecision,
  index,
  jsonb,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { referenceUser, users } from './accounts';
import { groups, referenceGroup } from './groups';

/** The source of a group's `changedAt` values, which rise in commit order under the group's lock. */
export const feeds = pgTable('feeds', {
  groupId: uuid()
    .primaryKey()
    .references(() => groups.id, { onDelete: 'cascade' }),
  changedAt: timestamp({ withTimezone: true, precision: 3 }).notNull(),
});

export const messages = pgTable(
  'messages',
  {
    id: uuid().primaryKey(),
    groupId: uuid()
      .notNull()
      .references(() => feeds.groupId, { onDelete: 'cascade' }),
    authorId: uuid().references(() => users.id),
    kind: text().$type<Message['kind']>().notNull(),
    highlight: jsonb().$type<Highlight>(),
    body: text().notNull(),
    imageId: uuid(),
    imageAspectRatio: doublePrecision(),
    replyToId: uuid(),
    /** True for at most one message of a group. */
    isPinned: boolean().notNull().default(false),
    offensive: boolean().notNull().default(false),
    hidden: boolean().notNull().default(false),
    /** The author deleted it: the row stays, without body and image, so that phones catch up. */
    erased: boolean().notNull().default(false),
    createdAt: timestamp({ withTimezone: true, precision: 3 }).notNull(),
    changedAt: timestamp({ withTimezone: true, precision: 3 }).notNull(),
  },
  (table) => [
    uniqueIndex().on(table.groupId, table.createdAt),
    // Not unique: updating a unique column would wait for every foreign key check on the row.
    index().on(table.groupId, table.changedAt),
    index().on(table.authorId),
    index().on(table.replyToId).where(isNotNull(table.replyToId)),
    index('messages_pinned_index')
      .on(table.groupId)
      .where(sql`${table.isPinned}`),
    index().on(table.imageId).where(isNotNull(table.imageId)),
  ],
);

export const reactions = pgTable(
  'reactions',
  {
    messageId: uuid()
      .notNull()
      .references(() => messages.id, { onDelete: 'cascade' }),
    userId: referenceUser(),
    emoji: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.messageId, table.userId] }), index().on(table.userId)],
);

export const feedPreferences = pgTable(
  'feed_preferences',
  {
    groupId: referenceGroup(),
    userId: referenceUser(),
    sharesHighlights: boolean().notNull().default(true),
    muted: boolean().notNull().default(false),
    readUpTo: timestamp({ withTimezone: true, precision: 3 }),
  },
  (table) => [primaryKey({ columns: [table.userId, table.groupId] })],
);

export const highlightDerivations = pgTable('highlight_derivations', {
  groupId: referenceGroup().primaryKey(),
  derivedAt: timestamp({ withTimezone: true }).notNull(),
});
