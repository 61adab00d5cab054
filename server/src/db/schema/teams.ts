import type { TeamColor } from '@wayfellow/core/teams/lineup';
import type { DayTotals, MembershipPeriod } from '@wayfellow/core/teams/teamScore';
import {
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { referenceUser } from './accounts';
import { seasons } from './seasons';

export const teams = pgTable(
  'teams',
  {
    id: uuid().primaryKey(),
    seasonId: uuid()
      .notNull()
      .references(() => seasons.id, { onDelete: 'cascade' }),
    /** The index in the owner's list, which breaks ties. */
    position: integer().notNull(),
    name: text().notNull(),
    color: text().$type<TeamColor>().notNull(),
    /** The anonymous totals of deleted accounts. Emptied when `finalScore` is set. */
    erasedTotals: jsonb().$type<DayTotals>().notNull().default({}),
    /** Unrounded. Null until the season is final. */
    finalScore: doublePrecision(),
  },
  (table) => [unique().on(table.seasonId, table.position)],
);

/** A member has one team in a season. A leaver's row stays, for the days that they played. */
export const teamMembers = pgTable(
  'team_members',
  {
    teamId: uuid()
      .notNull()
      .references(() => teams.id, { onDelete: 'cascade' }),
    userId: referenceUser(),
    periods: jsonb().$type<MembershipPeriod[]>().notNull(),
    /** The member's part of `finalScore`. It stays null for someone who had left by then. */
    finalContribution: doublePrecision(),
  },
  (table) => [primaryKey({ columns: [table.teamId, table.userId] }), index().on(table.userId)],
);
