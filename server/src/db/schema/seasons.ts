import type { SeasonTotals } from '@wayfellow/core/contracts/finale';
import type { SeasonType } from '@wayfellow/core/contracts/seasons';
import type { SeasonSummary } from '@wayfellow/core/motivation/finale';
import { sql } from 'drizzle-orm';
import {
  date,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  timestamp,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from './accounts';
import { referenceGroup } from './groups';

export const seasons = pgTable(
  'seasons',
  {
    id: uuid().primaryKey().defaultRandom(),
    groupId: referenceGroup(),
    type: text().$type<SeasonType>().notNull(),
    name: text(),
    prize: text(),
    startDate: date().notNull(),
    endDate: date().notNull(),
    createdAt: timestamp({ withTimezone: true }).notNull(),
    /** Set in the transaction that writes `seasonResults`. */
    finalizedAt: timestamp({ withTimezone: true }),
    /** A final championship's. They outlast the erasure of a member's own figures. */
    totals: jsonb().$type<SeasonTotals>(),
  },
  (table) => [
    index().on(table.groupId, table.type, table.startDate),
    index('seasons_provisional_index')
      .on(table.endDate)
      .where(sql`${table.finalizedAt} is null`),
  ],
);

export type SeasonRow = typeof seasons.$inferSelect;

/** The final standings. An unranked member has no row. */
export const seasonResults = pgTable(
  'season_results',
  {
    id: uuid().primaryKey().defaultRandom(),
    seasonId: uuid()
      .notNull()
      .references(() => seasons.id, { onDelete: 'cascade' }),
    /** Null once the member has erased their data. */
    userId: uuid().references(() => users.id),
    rank: integer().notNull(),
    points: integer().notNull(),
    /** A championship's totals and awards. Release 1.0.0 stored none. */
    summary: jsonb().$type<SeasonSummary>(),
  },
  (table) => [unique().on(table.seasonId, table.userId), index().on(table.userId)],
);
