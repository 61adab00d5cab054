import { findChallengeTarget, type ChallengePeriod } from '@wayfellow/core/challenges';
import type { Challenge, Challenges } from '@wayfellow/core/contracts/scores';
import { getWeekEnd, getWeekStart, toIsoInstant, type IsoDate } from '@wayfellow/core/dates';
import { sumSamples } from '@wayfellow/core/evidence/dayTotals';
import { calculateDayPoints, getChallengeStatus, getMetricValue } from '@wayfellow/core/points';
import { LRUCache } from 'lru-cache';
import { v5 as createNameBasedUuid } from 'uuid';
import type { Viewer, ViewerMembership } from '../../access/access';
import type { ServerContext } from '../../context';
import { getDayEnd, getDayWindow } from '../../lib/memberCalendar';
import { getMemberScores, type MemberScores } from './memberScores';

// Hashing is slow, and all of a group's members read the same two ids for a day.
const challengeIdCache = new LRUCache<string, string>({ max: 20_000 });

function getChallengeId(groupId: string, name: string): string {
  const cacheKey = `${groupId} ${name}`;
  const cachedId = challengeIdCache.get(cacheKey);
  if (cachedId) return cachedId;
  const id = createNameBasedUuid(name, groupId);
  challengeIdCache.set(cacheKey, id);
  return id;
}

/** Challenges are derived from the group's rules, so they exist without any job having run. */
export function buildChallenges(
  viewer: Viewer,
  { groupId, joinedDate }: Pick<ViewerMembership, 'groupId' | 'joinedDate'>,
  date: IsoDate,
  { rules, streak, days }: MemberScores,
): Challenges {
  const weekStart = getWeekStart(date);
  const weekEnd = getWeekEnd(date);
  const day = days.find((score) => score.date === date);

  function buildChallenge(
    period: ChallengePeriod,
    firstDate: IsoDate,
    lastDate: IsoDate,
    completedAt: string | null = null,
  ): Challenge {
    const { metric, target } = findChallengeTarget(rules, period, firstDate);
    return {
      id: getChallengeId(groupId, `${period} ${firstDate}`),
      groupId,
      period,
      metric,
      target,
      startsAt: toIsoInstant(getDayWindow(viewer.calendar, firstDate).start),
      endsAt: toIsoInstant(getDayEnd(viewer.calendar, lastDate)),
      verifiedValue:
        period === 'daily' ? (day?.dailyValue ?? 0) : getMetricValue(sumSamples(days), metric),
      status: getChallengeStatus(Boolean(completedAt), lastDate < viewer.today),
      completedAt,
      isWarmUp: joinedDate > firstDate,
    };
  }

  const steps = day?.steps ?? 0;
  const weeklyCompletedAt = days.find((score) => score.weeklyCompletedAt)?.weeklyCompletedAt;
  return {
    date,
    steps,
    distanceM: day?.distanceM ?? 0,
    points: calculateDayPoints({
      steps,
      completesDaily: Boolean(day?.dailyCompletedAt),
      completesWeekly: Boolean(day?.weeklyCompletedAt),
    }),
    daily: buildChallenge('daily', date, date, day?.dailyCompletedAt),
    weekly: buildChallenge('weekly', weekStart, weekEnd, weeklyCompletedAt),
    streak,
  };
}

export async function getChallenges(
  context: ServerContext,
  viewer: Viewer,
  membership: ViewerMembership,
  date: IsoDate,
): Promise<Challenges> {
  const scores = await getMemberScores(context, {
    groupId: membership.groupId,
    userId: viewer.id,
    firstDate: getWeekStart(date),
    lastDate: getWeekEnd(date),
  });
  return buildChallenges(viewer, membership, date, scores);
}
