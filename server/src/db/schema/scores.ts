import {
  date,
  doublePrecision,
  index,
  integer,
  pgTable,
  primaryKey,
  timestamp,
} from 'drizzle-orm/pg-core';
import { referenceUser } from './accounts';
import { referenceGroup } from './groups';

/**
 * One row per group, member and day with verified activity. A leaver's rows stay, so readers
 * filter with `isActiveMembership` and `isCountedScore`.
 */
export const dayScores = pgTable(
  'day_scores',
  {
    groupId: referenceGroup(),
    userId: referenceUser(),
    date: date().notNull(),
    steps: integer().notNull(),
    distanceM: integer().notNull(),
    /** The daily challenge's metric, from evidence that arrived within its 48 hours. */
    dailyValue: integer().notNull(),
    dailyCompletedAt: timestamp({ withTimezone: true }),
    /** Set on the one day on which the week's running total reached the target. */
    weeklyCompletedAt: timestamp({ withTimezone: true }),
    points: integer().notNull(),
    /** The capped percent of the member's own goal; 0 on a day away or without a goal. */
    goalPercent: doublePrecision().notNull().default(0),
  },
  (table) => [
    // Date first, or the planner would choose this key over the covering indexes below.
    primaryKey({ columns: [table.date, table.userId, table.groupId] }),
    index().on(table.userId),
    // These cover the sums per member and per date, so that neither reads the heap.
    index('day_scores_member_totals_index').on(
      table.groupId,
      table.userId,
      table.date,
      table.points,
      table.steps,
      table.distanceM,
      table.weeklyCompletedAt,
      table.goalPercent,
    ),
    index('day_scores_date_totals_index').on(table.groupId, table.date, table.userId, table.steps),
  ],
);

/** Derived from `dayScores` by the same function that writes them. */
export const streaks = pgTable(
  'streaks',
  {
    groupId: referenceGroup(),
    userId: referenceUser(),
    /** The run that ends on `lastCompletedDate`. */
    current: integer().notNull(),
    best: integer().notNull(),
    lastCompletedDate: date(),
    /** The end of the member's day after `lastCompletedDate`; `current` reads as 0 from then on. */
    expiresAt: timestamp({ withTimezone: true }),
  },
  (table) => [primaryKey({ columns: [table.userId, table.groupId] }), index().on(table.groupId)],
);
