import { sumBy } from '@wayfellow/core/collections';
import type { Trail, TrailState } from '@wayfellow/core/contracts/motivation';
import { addDays, type IsoDate } from '@wayfellow/core/dates';
import { getTrailLengthM } from '@wayfellow/core/motivation/trailCatalog';
import {
  calculateDailyPaceM,
  calculateTrailPosition,
  estimateArrivalDate,
  PACE_DAY_COUNT,
} from '@wayfellow/core/motivation/trailProgress';
import { and, between, eq, isNull, lte, sql } from 'drizzle-orm';
import { definePreparedQuery, type Executor } from '../../database';
import { createNotFoundError } from '../../lib/apiError';
import { users } from '../accounts/tables';
import { groups, memberships } from '../groups/tables';
import { dayScores } from '../scores/tables';
import { firstScoredDateSql, isOnTrailSql, trailActivityColumns, trailStepsSql } from './scoreSql';
import { trails } from './tables';

const getTrailQuery = definePreparedQuery((db) => {
  const recentSteps = db
    .select({ steps: trailStepsSql })
    .from(dayScores)
    .where(
      and(
        eq(dayScores.groupId, groups.id),
        between(dayScores.date, sql.placeholder('firstPaceDate'), sql.placeholder('lastPaceDate')),
      ),
    );
  const memberSteps = db
    .select({ userId: dayScores.userId, steps: trailStepsSql.as('steps') })
    .from(dayScores)
    .where(and(isOnTrailSql, lte(dayScores.date, sql.placeholder('lastShareDate'))))
    .groupBy(dayScores.userId)
    .as('member_steps');
  const shares = db
    .select({
      shares: sql`coalesce(json_agg(json_build_object(
        'userId', ${users.id}, 'displayName', ${users.displayName},
        'steps', coalesce(${memberSteps.steps}, 0))
        order by ${memberSteps.steps} desc nulls last, ${users.displayName}, ${users.id}), '[]')`,
    })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .leftJoin(memberSteps, eq(memberSteps.userId, users.id))
    .where(and(eq(memberships.groupId, trails.groupId), eq(memberships.status, 'active')));
  return db
    .select({
      choice: trails,
      days: trailActivityColumns.days,
      shares: sql<Trail['shares']>`${shares}`,
      recentSteps: sql<number>`${recentSteps}`,
      firstScoredDate: firstScoredDateSql,
    })
    .from(groups)
    .leftJoin(trails, and(eq(trails.groupId, groups.id), isNull(trails.endDate)))
    .where(eq(groups.id, sql.placeholder('groupId')))
    .prepare('get_trail');
});

/** The group's current trail. Shares of a finished trail stop at the date that finished it. */
export async function getTrailState(
  db: Executor,
  groupId: string,
  today: IsoDate,
): Promise<TrailState> {
  const parameters = {
    groupId,
    firstPaceDate: addDays(today, -PACE_DAY_COUNT),
    lastPaceDate: addDays(today, -1),
  };
  const [row] = await getTrailQuery(db).execute({ ...parameters, lastShareDate: 'infinity' });
  if (!row) throw createNotFoundError();
  const { choice, days } = row;
  const dailyPaceM = calculateDailyPaceM(row.recentSteps, row.firstScoredDate, today);
  if (!choice) return { trail: null, dailyPaceM };

  const { trailKey, startDate } = choice;
  const { totalSteps, ...position } = calculateTrailPosition({ ...choice, days });
  const [finishedRow] = position.finishedDate
    ? await getTrailQuery(db).execute({ ...parameters, lastShareDate: position.finishedDate })
    : [];
  const { shares } = finishedRow ?? row;
  const remainingM = getTrailLengthM(trailKey) - position.walkedM;
  const trail = {
    trailKey,
    startDate,
    ...position,
    arrivalDate: estimateArrivalDate(remainingM, dailyPaceM, today),
    shares,
    formerMemberSteps: totalSteps - sumBy(shares, (share) => share.steps),
  };
  return { trail, dailyPaceM };
}
