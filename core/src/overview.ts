import type { Metric } from './challenges';
import type { FriendProgress, ViewerStanding } from './contracts/home';
import type { Challenge, Challenges } from './contracts/scores';
import type { ActivityTotals } from './evidence/dayTotals';
import {
  calculateDayPoints,
  getMetricValue,
  MAX_STEP_POINTS_PER_DAY,
  STEPS_PER_POINT,
} from './points';

export const MAX_OVERVIEW_FRIENDS = 10;

/** `points` are those of the ranked period, and the totals are today's. */
export interface OverviewMember extends ActivityTotals, Omit<FriendProgress, 'value'> {
  points: number;
  isBlocked: boolean;
}

export function rankViewer(
  members: readonly OverviewMember[],
  viewerId: string,
): Omit<ViewerStanding, 'season' | 'endDate'> {
  const points = members.find(({ userId }) => userId === viewerId)?.points ?? 0;
  const others = members.filter(({ userId }) => userId !== viewerId);
  const otherPoints = others.map((member) => member.points);
  const higherPoints = otherPoints.filter((value) => value > points);
  const rivalPoints =
    higherPoints.length > 0 ? Math.min(...higherPoints) : Math.max(...otherPoints);
  const rival = others.find((member) => member.points === rivalPoints && !member.isBlocked);
  return {
    rank: higherPoints.length + 1,
    memberCount: members.length,
    points,
    rival:
      others.length > 0 ? { displayName: rival?.displayName ?? null, points: rivalPoints } : null,
  };
}

/** Equal values keep the order of `members`. */
export function listMostActiveFriends(
  members: readonly OverviewMember[],
  viewerId: string,
  metric: Metric,
): FriendProgress[] {
  return members
    .filter(({ userId, isBlocked }) => userId !== viewerId && !isBlocked)
    .sort((first, second) => getMetricValue(second, metric) - getMetricValue(first, metric))
    .slice(0, MAX_OVERVIEW_FRIENDS)
    .map((member) => ({
      userId: member.userId,
      displayName: member.displayName,
      value: getMetricValue(member, metric),
      isAway: member.isAway,
    }));
}

/**
 * The fewest further steps that earn `points` more today; undefined if that takes more than the
 * day's last step point does. A distance challenge is left out, since steps do not determine it.
 */
export function findStepsToEarn(challenges: Challenges, points: number): number | undefined {
  const { steps, daily, weekly, points: earned } = challenges;
  const getMissingSteps = ({ metric, status, target, verifiedValue }: Challenge): number =>
    metric === 'steps' && status === 'open' ? target - verifiedValue : Infinity;
  const stepPointThresholds = Array.from(
    { length: MAX_STEP_POINTS_PER_DAY },
    (_, index) => (index + 1) * STEPS_PER_POINT - steps,
  );

  return [...stepPointThresholds, getMissingSteps(daily), getMissingSteps(weekly)]
    .filter(
      (extraSteps) =>
        extraSteps > 0 && steps + extraSteps <= MAX_STEP_POINTS_PER_DAY * STEPS_PER_POINT,
    )
    .sort((first, second) => first - second)
    .find((extraSteps) => {
      const { total } = calculateDayPoints({
        steps: steps + extraSteps,
        completesDaily: earned.dailyChallenge > 0 || extraSteps >= getMissingSteps(daily),
        completesWeekly: earned.weeklyChallenge > 0 || extraSteps >= getMissingSteps(weekly),
      });
      return total - earned.total >= points;
    });
}
