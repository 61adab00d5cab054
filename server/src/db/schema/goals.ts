import { date, integer, pgTable, primaryKey } from 'drizzle-orm/pg-core';
import { referenceUser } from './accounts';

/** The daily goals that a member has had. One member's date ranges never overlap. */
export const stepGoals = pgTable(
  'step_goals',
  {
    userId: referenceUser(),
    firstDate: date().notNull(),
    /** Null until the goal is changed or removed. */
    lastDate: date(),
    steps: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.firstDate] })],
);

/** One row per member and date that they marked as away, in their own calendar. */
export const awayDays = pgTable(
  'away_days',
  { userId: referenceUser(), date: date().notNull() },
  (table) => [primaryKey({ columns: [table.userId, table.date] })],
);

/** A member's verified steps per date. Unlike `dayScores`, these need no group. */
export const dailySteps = pgTable(
  'daily_steps',
  { userId: referenceUser(), date: date().notNull(), steps: integer().notNull() },
  (table) => [primaryKey({ columns: [table.userId, table.date] })],
);

/** A member's goal streak over their closed weeks, so that a read needs only the days from `nextDate`. */
export const goalCheckpoints = pgTable('goal_checkpoints', {
  userId: referenceUser().primaryKey(),
  nextDate: date().notNull(),
  streak: integer().notNull(),
  bestStreak: integer().notNull(),
});
