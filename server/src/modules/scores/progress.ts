import { findChallengeTarget } from '@wayfellow/core/challenges';
import type { Progress } from '@wayfellow/core/contracts/scores';
import { addDays, getLaterDate, getWeekStart, listDates } from '@wayfellow/core/dates';
import { sumSamples } from '@wayfellow/core/evidence/dayTotals';
import { getChallengeStatus, getMetricValue } from '@wayfellow/core/points';
import { and, desc, eq, sql } from 'drizzle-orm';
import type { Viewer, ViewerMembership } from '../../access/access';
import type { ServerContext } from '../../context';
import { isActiveMembership, isAwayOn, isCountedScore } from '../../db/conditions';
import { formatInstant } from '../../db/formatInstant';
import { definePreparedQuery } from '../../db/preparedQuery';
import { dayScores, memberships, syncTimes, users } from '../../db/schema';
import { getLateTotalsByDate } from '../evidence';
import { getMemberScores } from './memberScores';

const HISTORY_WEEK_COUNT = 12;

const getFriendsQuery = definePreparedQuery((db) => {
  const steps = sql<number>`coalesce(${dayScores.steps}, 0)`;
  return db
    .select({
      userId: users.id,
      displayName: users.displayName,
      steps,
      distanceM: sql<number>`coalesce(${dayScores.distanceM}, 0)`,
      lastSyncedAt: formatInstant(syncTimes.syncedAt),
      isAway: isAwayOn(users.id, sql.placeholder('today')),
    })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .leftJoin(syncTimes, eq(syncTimes.userId, users.id))
    .leftJoin(dayScores, and(isCountedScore, eq(dayScores.date, sql.placeholder('today'))))
    .where(isActiveMembership({ groupId: sql.placeholder('groupId') }))
    .orderBy(desc(steps), users.displayName)
    .prepare('list_friend_progress');
});

export async function getProgress(
  context: ServerContext,
  { id: userId, today }: Viewer,
  { groupId, joinedDate }: ViewerMembership,
): Promise<Progress> {
  const historyStart = addDays(getWeekStart(today), -7 * (HISTORY_WEEK_COUNT - 1));
  const firstDate = getLaterDate(historyStart, joinedDate);
  const [lateTotalsByDate, scores, friends] = await Promise.all([
    getLateTotalsByDate(context.db, { userId, firstDate }),
    getMemberScores(context, { groupId, userId, firstDate, lastDate: today }),
    getFriendsQuery(context.db).execute({ groupId, today }),
  ]);

  const scoresByDate = new Map(scores.days.map((score) => [score.date, score]));
  const days = listDates(firstDate, today).map((date) => {
    const score = scoresByDate.get(date);
    const { metric, target } = findChallengeTarget(scores.rules, 'daily', date);
    const verifiedValue = score?.dailyValue ?? 0;
    const lateTotals = lateTotalsByDate.get(date);
    const walkedTotals = sumSamples([score, lateTotals].filter((totals) => totals !== undefined));
    return {
      date,
      metric,
      target,
      verifiedValue,
      lateValue: getMetricValue(walkedTotals, metric) - verifiedValue,
      expiredSteps: lateTotals?.steps ?? 0,
      status: getChallengeStatus(Boolean(score?.dailyCompletedAt), date < today),
    };
  });
  return { today, streak: scores.streak, days, friends };
}
