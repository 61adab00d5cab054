import type { WeekScores } from '@wayfellow/core/motivation/awards';
import type { ActivitySummary } from '@wayfellow/core/motivation/activitySummary';
import type { BadgeKey } from '@wayfellow/core/motivation/badges';
import type { TrailKey } from '@wayfellow/core/motivation/trailCatalog';
import {
  boolean,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import { referenceUser } from './accounts';
import { referenceGroup } from './groups';

/** The owner's choices. A group's date ranges never overlap; positions derive from the score rows. */
export const trails = pgTable(
  'trails',
  {
    groupId: referenceGroup(),
    startDate: date().notNull(),
    /** The date before the next trail's start; null for the current trail. */
    endDate: date(),
    trailKey: text().$type<TrailKey>().notNull(),
    /** The anonymous total of members whose score rows were erased. */
    erasedSteps: integer().notNull().default(0),
    /** The last date that `erasedSteps` covers. It keeps an erasure from moving the finish date. */
    erasedUpToDate: date().notNull(),
  },
  (table) => [primaryKey({ columns: [table.groupId, table.startDate] })],
);

export const cheers = pgTable(
  'cheers',
  {
    senderId: referenceUser(),
    /** The sender's own date. */
    date: date().notNull(),
    recipientId: referenceUser(),
    groupId: referenceGroup(),
    sentAt: timestamp({ withTimezone: true, precision: 3 }).notNull(),
    /** Sent while the recipient blocked the sender, so it never reaches the recipient. */
    hidden: boolean().notNull(),
    dismissed: boolean().notNull().default(false),
  },
  (table) => [
    primaryKey({ columns: [table.senderId, table.date, table.recipientId] }),
    index().on(table.recipientId, table.dismissed),
    index().on(table.groupId),
    index().on(table.sentAt),
  ],
);

/** Badges are derived from scores. A row keeps one after those have gone with their group. */
export const earnedBadges = pgTable(
  'earned_badges',
  { userId: referenceUser(), key: text().$type<BadgeKey>().notNull() },
  (table) => [primaryKey({ columns: [table.userId, table.key] })],
);

/** Recap awards are derived from scores. A row keeps, anonymously, those of one deleted account. */
export const erasedAwards = pgTable(
  'erased_awards',
  {
    id: uuid().primaryKey().defaultRandom(),
    groupId: referenceGroup(),
    weekStart: date().notNull(),
    /** 0 for each score that won nothing. */
    scores: jsonb().$type<WeekScores>().notNull(),
  },
  (table) => [index().on(table.groupId, table.weekStart)],
);

/** A member's closed weeks, so that badges and records read only the open ones and outlast a group. */
export const activitySummaries = pgTable('activity_summaries', {
  userId: referenceUser().primaryKey(),
  /** The Monday after the last week in `summary`. */
  nextDate: date().notNull(),
  summary: jsonb().$type<ActivitySummary>().notNull(),
});
