import { addDays } from '../../dates';
import type { GoalHistory } from '../goalDays';

/** Day 0 is a Monday. */
export function getDate(dayIndex: number) {
  return addDays('2026-03-02', dayIndex);
}

/** `dailySteps` and the goal both start on day 0. */
export function buildGoalHistory(
  goalSteps: number | null,
  dailySteps: number[],
  awayDayIndexes: number[] = [],
): GoalHistory {
  return {
    goals: goalSteps === null ? [] : [{ firstDate: getDate(0), lastDate: null, steps: goalSteps }],
    awayDates: awayDayIndexes.map(getDate),
    stepsByDate: Object.fromEntries(dailySteps.map((steps, index) => [getDate(index), steps])),
  };
}
