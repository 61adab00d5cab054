import {
  boolean,
  date,
  foreignKey,
  index,
  integer,
  pgTable,
  primaryKey,
  uuid,
} from 'drizzle-orm/pg-core';
import { referenceUser } from './accounts';

/** A goal outlives its season's row, so it has no foreign key to it and repeats its dates. */
export const weightGoals = pgTable(
  'weight_goals',
  {
    userId: referenceUser(),
    seasonId: uuid().notNull(),
    startDate: date().notNull(),
    endDate: date().notNull(),
    startGrams: integer().notNull(),
    goalGrams: integer().notNull(),
    isRanked: boolean().notNull(),
    /** The member's date when the goal was first set: the earliest date that takes a weigh-in. */
    joinedDate: date().notNull(),
    /** Once this date has ended it never changes, so deleting weigh-ins does not unlock the goal. */
    firstWeighInDate: date(),
    forfeitedWeeks: integer().array().notNull().default([]),
    /** The total before the first deletion that followed the final results. */
    finalPoints: integer(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.seasonId] }), index().on(table.seasonId)],
);

export const weighIns = pgTable(
  'weigh_ins',
  {
    userId: uuid().notNull(),
    seasonId: uuid().notNull(),
    date: date().notNull(),
    grams: integer().notNull(),
    isScored: boolean().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.seasonId, table.date] }),
    // A member's rows are spread over the heap, one page for each date. This covers their reads.
    index('weigh_ins_history_index').on(
      table.userId,
      table.seasonId,
      table.date,
      table.grams,
      table.isScored,
    ),
    foreignKey({
      name: 'weigh_ins_goal_fk',
      columns: [table.userId, table.seasonId],
      foreignColumns: [weightGoals.userId, weightGoals.seasonId],
    }).onDelete('cascade'),
  ],
);

/** Entries that no journey owns. A member's history is these together with their `weighIns`. */
export const personalWeighIns = pgTable(
  'personal_weigh_ins',
  { userId: referenceUser(), date: date().notNull(), grams: integer().notNull() },
  (table) => [
    primaryKey({ columns: [table.userId, table.date] }),
    index('personal_weigh_ins_history_index').on(table.userId, table.date, table.grams),
  ],
);

export type GoalRow = typeof weightGoals.$inferSelect;
export type WeighInRow = typeof weighIns.$inferSelect;
