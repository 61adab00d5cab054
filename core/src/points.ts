import { findChallengeTarget, type ChallengeRule, type Metric } from './challenges';
import type { ChallengeStatus, DayPoints } from './contracts/scores';
import { getWeekStart, type IsoDate } from './dates';
import type { ActivityTotals } from './evidence/dayTotals';

export const DAILY_CHALLENGE_POINTS = 10;
export const WEEKLY_CHALLENGE_POINTS = 30;
export const STEPS_PER_POINT = 1000;
export const MAX_STEP_POINTS_PER_DAY = 20;

export interface DayActivity {
  date: IsoDate;
  totals: ActivityTotals;
  /** From the evidence that arrived within the daily challenge's 48 hours. */
  onTimeTotals: ActivityTotals;
}

interface DayOutcome {
  steps: number;
  completesDaily: boolean;
  completesWeekly: boolean;
}

export interface DayScore extends DayOutcome, ActivityTotals {
  date: IsoDate;
  dailyValue: number;
  points: number;
}

export function getMetricValue(totals: ActivityTotals, metric: Metric): number {
  return metric === 'steps' ? totals.steps : totals.distanceM;
}

export function getChallengeStatus(isCompleted: boolean, hasEnded: boolean): ChallengeStatus {
  if (isCompleted) return 'completed';
  return hasEnded ? 'missed' : 'open';
}

export function calculateDayPoints(outcome: DayOutcome): DayPoints {
  const dailyChallenge = outcome.completesDaily ? DAILY_CHALLENGE_POINTS : 0;
  const weeklyChallenge = outcome.completesWeekly ? WEEKLY_CHALLENGE_POINTS : 0;
  const steps = Math.min(MAX_STEP_POINTS_PER_DAY, Math.floor(outcome.steps / STEPS_PER_POINT));
  return {
    dailyChallenge,
    weeklyChallenge,
    steps,
    total: dailyChallenge + weeklyChallenge + steps,
  };
}

/** Scores a member's days of one week, given oldest first, by one group's rules. */
export function scoreWeek(
  days: readonly DayActivity[],
  rules: readonly ChallengeRule[],
): DayScore[] {
  let weekValue = 0;
  return days.map(({ date, totals, onTimeTotals }) => {
    const daily = findChallengeTarget(rules, 'daily', date);
    const weekly = findChallengeTarget(rules, 'weekly', getWeekStart(date));
    const dailyValue = getMetricValue(onTimeTotals, daily.metric);
    const wasWeeklyOpen = weekValue < weekly.target;
    weekValue += getMetricValue(totals, weekly.metric);
    const outcome = {
      steps: totals.steps,
      distanceM: totals.distanceM,
      completesDaily: dailyValue >= daily.target,
      completesWeekly: wasWeeklyOpen && weekValue >= weekly.target,
    };
    return { date, ...outcome, dailyValue, points: calculateDayPoints(outcome).total };
  });
}
