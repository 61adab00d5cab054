import type { RecentResult } from '@wayfellow/core/contracts/finale';
import { SECOND_MS } from '@wayfellow/core/dates';
import { FINALE_LIFETIME_MS } from '@wayfellow/core/motivation/finale';
import { and, desc, eq, gt, sql, type SQL } from 'drizzle-orm';
import type { Executor } from '../../db/connection';
import { formatInstant } from '../../db/formatInstant';
import { aggregateArray, selectObject } from '../../db/jsonQuery';
import { groups, seasonResults, seasons, users } from '../../db/schema';
import { selectTeamActivity, type TeamActivity } from '../seasons';

/** For the outer query's group. Null unless a championship in which someone scored has just become final. */
export function selectRecentResult(
  db: Executor,
  { viewerId, now }: Record<'viewerId' | 'now', SQL>,
): SQL<(RecentResult & { teams: TeamActivity[] }) | null> {
  const isInSeason = eq(seasonResults.seasonId, seasons.id);
  const champion = selectObject({
    userId: sql<string>`coalesce(${seasonResults.userId}, ${seasonResults.id})`,
    displayName: sql<string>`coalesce(${users.displayName}, '')`,
  });
  const champions = db
    .select({ champions: aggregateArray(champion, [users.displayName, seasonResults.id]) })
    .from(seasonResults)
    .leftJoin(users, eq(users.id, seasonResults.userId))
    .where(and(isInSeason, eq(seasonResults.rank, 1)));
  const selectAggregate = (value: SQL): SQL =>
    sql`${db.select({ value }).from(seasonResults).where(isInSeason)}`;
  const expiresAt = sql`(${seasons.finalizedAt} + make_interval(secs => ${FINALE_LIFETIME_MS / SECOND_MS}))`;

  const result = db
    .select({
      result: selectObject({
        seasonId: seasons.id,
        name: seasons.name,
        champions: sql`${champions}`,
        memberCount: selectAggregate(sql`count(*)`),
        viewerRank: selectAggregate(
          sql`min(${seasonResults.rank}) filter (where ${eq(seasonResults.userId, viewerId)})`,
        ),
        expiresAt: formatInstant(expiresAt),
        teams: selectTeamActivity(db),
      }),
    })
    .from(seasons)
    .where(
      and(
        eq(seasons.groupId, groups.id),
        eq(seasons.type, 'championship'),
        gt(expiresAt, now),
        gt(selectAggregate(sql`max(${seasonResults.points})`), 0),
      ),
    )
    .orderBy(desc(seasons.startDate))
    .limit(1);
  return sql`${result}`;
}
