import { sumBy } from '@wayfellow/core/collections';
import type { TrailState } from '@wayfellow/core/contracts/motivation';
import { addDays, type IsoDate } from '@wayfellow/core/dates';
import { getTrailLengthM } from '@wayfellow/core/motivation/trailCatalog';
import {
  calculateDailyPaceM,
  calculateTrailPosition,
  estimateArrivalDate,
  PACE_DAY_COUNT,
} from '@wayfellow/core/motivation/trailProgress';
import { and, desc, eq, isNull, sql } from 'drizzle-orm';
import { isActiveMembership } from '../../db/conditions';
import type { Executor } from '../../db/connection';
import { definePreparedQuery } from '../../db/preparedQuery';
import { dayScores, groups, memberships, trails, users } from '../../db/schema';
import { createNotFoundError } from '../../lib/apiError';
import {
  addTrailDays,
  firstScoredDateSql,
  isInGroupDateRange,
  trailStepsSql,
} from './trailActivity';

const getTrailQuery = definePreparedQuery((db) => {
  const recentSteps = db.select({ steps: trailStepsSql }).from(dayScores).where(isInGroupDateRange);
  return db
    .select({
      trail: trails,
      recentSteps: sql<number>`${recentSteps}`,
      firstScoredDate: firstScoredDateSql,
    })
    .from(groups)
    .leftJoin(trails, and(eq(trails.groupId, groups.id), isNull(trails.endDate)))
    .where(eq(groups.id, sql.placeholder('groupId')))
    .prepare('get_trail');
});

const getSharesQuery = definePreparedQuery((db) => {
  const memberSteps = db
    .select({ steps: trailStepsSql })
    .from(dayScores)
    .where(and(isInGroupDateRange, eq(dayScores.userId, users.id)));
  const steps = sql<number>`${memberSteps}`.as('steps');
  return db
    .select({ userId: users.id, displayName: users.displayName, steps })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(isActiveMembership({ groupId: sql.placeholder('groupId') }))
    .orderBy(desc(steps), users.displayName, users.id)
    .prepare('list_trail_shares');
});

/** The group's current trail. Shares of a finished trail stop at the date that finished it. */
export async function getTrailState(
  db: Executor,
  groupId: string,
  today: IsoDate,
): Promise<TrailState> {
  const [row] = await getTrailQuery(db).execute({
    groupId,
    firstDate: addDays(today, -PACE_DAY_COUNT),
    lastDate: addDays(today, -1),
  });
  if (!row) throw createNotFoundError();
  const dailyPaceM = calculateDailyPaceM(row.recentSteps, row.firstScoredDate, today);
  if (!row.trail) return { trail: null, dailyPaceM };

  const { trailKey, startDate } = row.trail;
  const { totalSteps, ...position } = calculateTrailPosition(await addTrailDays(db, row.trail));
  const shares = await getSharesQuery(db).execute({
    groupId,
    firstDate: startDate,
    lastDate: position.finishedDate ?? 'infinity',
  });
  const remainingM = getTrailLengthM(trailKey) - position.walkedM;
  const trail = {
    trailKey,
    startDate,
    ...position,
    arrivalDate: estimateArrivalDate(remainingM, dailyPaceM, today),
    shares,
    // A sync that commits between the two queries is in `shares` only.
    formerMemberSteps: Math.max(0, totalSteps - sumBy(shares, (share) => share.steps)),
  };
  return { trail, dailyPaceM };
}
