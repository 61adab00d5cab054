import type { Season } from '@wayfellow/core/contracts/seasons';
import type { IsoDate } from '@wayfellow/core/dates';
import { countSeasonWeeks, getLatestFinalEndDate, getSeasonStatus } from '@wayfellow/core/seasons';
import { and, eq, exists, isNull, lte, sql } from 'drizzle-orm';
import { isActiveMembership } from '../../db/conditions';
import type { Executor } from '../../db/connection';
import { definePreparedQuery } from '../../db/preparedQuery';
import { memberships, seasons, type SeasonRow } from '../../db/schema';

const getSeasonQuery = definePreparedQuery((db) =>
  db
    .select()
    .from(seasons)
    .where(eq(seasons.id, sql.placeholder('seasonId')))
    .prepare('get_season'),
);

export async function findSeason(db: Executor, seasonId: string): Promise<SeasonRow | undefined> {
  const [season] = await getSeasonQuery(db).execute({ seasonId });
  return season;
}

export function toSeason(row: SeasonRow, today: IsoDate): Season {
  return {
    id: row.id,
    groupId: row.groupId,
    type: row.type,
    name: row.name,
    prize: row.prize,
    startDate: row.startDate,
    endDate: row.endDate,
    weeks: countSeasonWeeks(row),
    status: getSeasonStatus(row, today),
    isFinal: row.finalizedAt !== null,
    createdAt: row.createdAt.toISOString(),
  };
}

/** The seasons whose results should be stored by `now`; with `userId`, those of that user's groups. */
export async function listDueSeasons(
  db: Executor,
  now: number,
  userId?: string,
): Promise<SeasonRow[]> {
  const isInScope = userId
    ? exists(
        db
          .select()
          .from(memberships)
          .where(isActiveMembership({ groupId: seasons.groupId, userId })),
      )
    : undefined;
  return db
    .select()
    .from(seasons)
    .where(
      and(isNull(seasons.finalizedAt), lte(seasons.endDate, getLatestFinalEndDate(now)), isInScope),
    );
}
