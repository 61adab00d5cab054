import type { Standing } from '@wayfellow/core/contracts/seasons';
import { sumSeasonTotals, type SeasonSummary } from '@wayfellow/core/motivation/finale';
import { and, eq, inArray, sql } from 'drizzle-orm';
import type { ExportSections, ServerContext } from '../../context';
import { isActiveMembership } from '../../db/conditions';
import type { Executor } from '../../db/connection';
import { definePreparedQuery } from '../../db/preparedQuery';
import {
  blocks,
  memberships,
  seasonResults,
  seasons,
  streaks,
  users,
  type SeasonRow,
} from '../../db/schema';
import type { Transaction } from '../../db/transaction';
import { selectCurrentStreak } from '../scores';

export interface SeasonResult extends Standing {
  summary?: SeasonSummary;
}

const getResultsQuery = definePreparedQuery((db) =>
  db
    .select({
      rank: seasonResults.rank,
      userId: sql<string>`coalesce(${seasonResults.userId}, ${seasonResults.id})`,
      displayName: sql<string>`coalesce(${users.displayName}, '')`,
      points: seasonResults.points,
      summary: seasonResults.summary,
      streak: selectCurrentStreak(sql.placeholder('now')),
    })
    .from(seasonResults)
    .leftJoin(users, eq(users.id, seasonResults.userId))
    .leftJoin(
      memberships,
      isActiveMembership({ groupId: sql.placeholder('groupId'), userId: users.id }),
    )
    .leftJoin(streaks, and(eq(streaks.groupId, memberships.groupId), eq(streaks.userId, users.id)))
    .where(eq(seasonResults.seasonId, sql.placeholder('seasonId')))
    .orderBy(seasonResults.rank, users.displayName, users.id, seasonResults.id)
    .prepare('get_season_results'),
);

/** The stored standings, each with the member's streak at `now`. */
export async function listFinalResults(
  db: Executor,
  { id, groupId }: SeasonRow,
  now: number,
): Promise<(SeasonResult & { streak: number })[]> {
  const rows = await getResultsQuery(db).execute({ seasonId: id, groupId, now: new Date(now) });
  return rows.map(({ summary, ...row }) =>
    summary
      ? { ...row, summary, steps: summary.steps ?? 0, distanceM: summary.distanceM ?? 0 }
      : row,
  );
}

/** Keeps which awards a result holds, and none of its figures. Null if it holds none. */
const erasedSummarySql = sql`(
  select jsonb_build_object('awards', jsonb_object_agg(key, null::int))
  from jsonb_object_keys(${seasonResults.summary} -> 'awards') as key
  having count(*) > 0
)`;

/** Unlinks the member from their final result in one season, or in all without `seasonId`. */
export async function anonymizeResults(
  tx: Executor,
  userId: string,
  seasonId?: string,
): Promise<void> {
  const isInSeason = seasonId ? eq(seasonResults.seasonId, seasonId) : undefined;
  // An unlinked journey total could no longer be withheld from those whom the member blocks.
  if ((await tx.$count(blocks, eq(blocks.blockerId, userId))) > 0) {
    const journeyIds = tx
      .select({ id: seasons.id })
      .from(seasons)
      .where(eq(seasons.type, 'weight_journey'));
    await tx
      .delete(seasonResults)
      .where(
        and(
          eq(seasonResults.userId, userId),
          isInSeason,
          inArray(seasonResults.seasonId, journeyIds),
        ),
      );
  }
  await tx
    .update(seasonResults)
    .set({ userId: null, summary: erasedSummarySql })
    .where(and(eq(seasonResults.userId, userId), isInSeason));
}

export async function saveFinalResults(
  { db, now }: Transaction,
  seasonId: string,
  standings: SeasonResult[],
): Promise<void> {
  const results = standings.map(({ userId, rank, points, summary }) => ({
    seasonId,
    userId,
    rank,
    points,
    summary,
  }));
  if (results.length > 0) await db.insert(seasonResults).values(results);
  await db
    .update(seasons)
    .set({ finalizedAt: new Date(now), totals: sumSeasonTotals(standings) })
    .where(eq(seasons.id, seasonId));
}

export async function exportSeasonResults(
  { db }: ServerContext,
  userId: string,
): Promise<ExportSections> {
  const { groupId, type, startDate, endDate } = seasons;
  const { seasonId, rank, points, summary } = seasonResults;
  const rows = await db
    .select({ seasonId, groupId, type, startDate, endDate, rank, points, summary })
    .from(seasonResults)
    .innerJoin(seasons, eq(seasons.id, seasonId))
    .where(eq(seasonResults.userId, userId))
    .orderBy(startDate);
  return { seasonResults: rows };
}
