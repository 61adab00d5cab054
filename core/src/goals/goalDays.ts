import type { GoalDay } from '../contracts/goals';
import { listDates, type IsoDate } from '../dates';

export const MAX_GOAL_PERCENT = 150;

/** A goal with its inclusive dates. `lastDate` is null until it is changed or removed. */
export interface GoalRange {
  firstDate: IsoDate;
  lastDate: IsoDate | null;
  steps: number;
}

/** Both lists are oldest first. */
export interface GoalSchedule {
  goals: readonly GoalRange[];
  awayDates: readonly IsoDate[];
}

/** The streaks once the day before `nextDate` has ended. */
export interface GoalCheckpoint {
  nextDate: IsoDate;
  streak: number;
  bestStreak: number;
}

export interface GoalHistory extends GoalSchedule {
  checkpoint?: GoalCheckpoint | null;
  /** Verified steps. */
  stepsByDate: Readonly<Record<IsoDate, number>>;
}

export function findGoalSteps(goals: readonly GoalRange[], date: IsoDate): number | null {
  const goal = goals.find(
    ({ firstDate, lastDate }) => firstDate <= date && (lastDate === null || date <= lastDate),
  );
  return goal?.steps ?? null;
}

export function createGoalDay(schedule: GoalSchedule, date: IsoDate, steps: number): GoalDay {
  return {
    date,
    steps,
    goalSteps: findGoalSteps(schedule.goals, date),
    isAway: schedule.awayDates.includes(date),
  };
}

export function listGoalDays(history: GoalHistory, first: IsoDate, last: IsoDate): GoalDay[] {
  // Without this, each day would search years of earlier goals and days away.
  const schedule = {
    goals: history.goals.filter(({ lastDate }) => lastDate === null || lastDate >= first),
    awayDates: history.awayDates.filter((date) => date >= first),
  };
  return listDates(first, last).map((date) =>
    createGoalDay(schedule, date, history.stepsByDate[date] ?? 0),
  );
}

export function isGoalMet({ steps, goalSteps, isAway }: GoalDay): boolean {
  return !isAway && goalSteps !== null && steps >= goalSteps;
}

/** Capped and unrounded. 0 for a day that averages leave out: one away or without a goal. */
export function calculateGoalPercent({ steps, goalSteps, isAway }: GoalDay): number {
  if (isAway || goalSteps === null) return 0;
  return Math.min(MAX_GOAL_PERCENT, (100 * steps) / goalSteps);
}

/** A period's percent, from the sum over its `dayCount` days that had a goal and were not away. */
export function averageGoalPercents(percentSum: number, dayCount: number): number | null {
  return dayCount === 0 ? null : Math.round(percentSum / dayCount);
}

/** The streak once `day` has ended. A day away neither extends nor ends it. */
export function advanceGoalStreak(streak: number, day: GoalDay): number {
  if (day.isAway) return streak;
  return isGoalMet(day) ? streak + 1 : 0;
}
