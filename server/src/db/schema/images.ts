import { customType, index, integer, pgTable, timestamp, uuid } from 'drizzle-orm/pg-core';
import { referenceUser } from './accounts';
import { referenceGroup } from './groups';

export const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

export const images = pgTable(
  'images',
  {
    id: uuid().primaryKey(),
    groupId: referenceGroup(),
    uploaderId: referenceUser(),
    /** JPEG, re-encoded without metadata. */
    content: bytea().notNull(),
    width: integer().notNull(),
    height: integer().notNull(),
    createdAt: timestamp({ withTimezone: true }).notNull(),
    /** Null once the image is attached to a message or is the group's image. */
    expiresAt: timestamp({ withTimezone: true }),
  },
  (table) => [index().on(table.groupId), index().on(table.uploaderId), index().on(table.expiresAt)],
);

export const profilePhotos = pgTable('profile_photos', {
  userId: referenceUser().primaryKey(),
  /** Changes with `content`, so that phones can cache a photo by its URL. */
  id: uuid().notNull().unique(),
  /** A small square JPEG, re-encoded without metadata. */
  content: bytea().notNull(),
  createdAt: timestamp({ withTimezone: true }).notNull(),
});
