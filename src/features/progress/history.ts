import type { StepGoal } from '@wayfellow/core/contracts/goals';
import type { Progress } from '@wayfellow/core/contracts/scores';
import { addDays, getWeekStart, listDates, type IsoDate } from '@wayfellow/core/dates';
import { isGoalMet } from '@wayfellow/core/goals/goalDays';
import { getChallengeStatus } from '@wayfellow/core/points';

/** What days are measured against: the member's own goal, or a group's target. */
export const HISTORY_KINDS = ['goal', 'target'] as const;

export type HistoryKind = (typeof HISTORY_KINDS)[number];
export type ProgressDay = Omit<Progress['days'][number], 'expiredSteps'> & {
  isAway?: boolean;
  /** The day had no goal, so `target` only scales its bar. */
  hasNoGoal?: boolean;
};

export interface DayHistory {
  kind: HistoryKind;
  today: IsoDate;
  days: readonly ProgressDay[];
}

const CONSISTENCY_DAY_COUNT = 28;
const CALENDAR_WEEK_COUNT = 12;

/** Late steps are not part of a goal's days, so they come from `progress`. */
export function toGoalHistory({ today, days }: StepGoal, progress?: Progress): DayHistory {
  const expiredStepsByDate = new Map(progress?.days.map((day) => [day.date, day.expiredSteps]));
  return {
    kind: 'goal',
    today: today.date,
    days: days.map((day) => ({
      date: day.date,
      metric: 'steps',
      target: day.goalSteps ?? today.goalSteps ?? Infinity,
      verifiedValue: day.steps,
      lateValue: expiredStepsByDate.get(day.date) ?? 0,
      status: getChallengeStatus(isGoalMet(day), day.date < today.date),
      isAway: day.isAway,
      hasNoGoal: day.goalSteps === null,
    })),
  };
}

/** Of the last 28 days. */
export function countWalkedDays(days: readonly ProgressDay[]): number {
  return days.slice(-CONSISTENCY_DAY_COUNT).filter((day) => getWalkedValue(day) > 0).length;
}

export function countCompletedDays(days: readonly ProgressDay[]): number {
  return days.filter((day) => day.status === 'completed').length;
}

/** Over the last 28 decided days: today is left out until its target is reached. */
export function calculateConsistency(days: readonly ProgressDay[]): {
  completedCount: number;
  dayCount: number;
} {
  const decidedDays = days.filter((day) => day.status !== 'open').slice(-CONSISTENCY_DAY_COUNT);
  return { completedCount: countCompletedDays(decidedDays), dayCount: decidedDays.length };
}

/** Monday-to-Sunday weeks, oldest first, ending with the week of `today`. */
export function listCalendarWeeks(today: IsoDate): { start: IsoDate; dates: IsoDate[] }[] {
  return Array.from({ length: CALENDAR_WEEK_COUNT }, (_, index) => {
    const start = addDays(getWeekStart(today), 7 * (index + 1 - CALENDAR_WEEK_COUNT));
    return { start, dates: listDates(start, addDays(start, 6)) };
  });
}

/** What the member walked, in the day's metric, whether or not it arrived in time. */
export function getWalkedValue(day: ProgressDay | undefined): number {
  return day ? day.verifiedValue + day.lateValue : 0;
}
