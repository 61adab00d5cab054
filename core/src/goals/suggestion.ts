import { MAX_GOAL_STEPS, MIN_GOAL_STEPS, type GoalDay } from '../contracts/goals';
import { MIN_BASELINE_DAYS } from '../motivation/improvement';
import { isGoalMet } from './goalDays';

const GOAL_INCREMENT = 100;
/** A goal is reviewed over this many of its days. */
const REVIEW_DAY_COUNT = 14;
const MIN_MET_DAYS_TO_RAISE = 12;
const MAX_MET_DAYS_TO_LOWER = 6;
const ADJUSTMENT_FRACTION = 0.1;
const MAX_ADJUSTMENT = 1000;

function clampGoal(steps: number): number {
  const roundedSteps = Math.floor(steps / GOAL_INCREMENT) * GOAL_INCREMENT;
  return Math.min(MAX_GOAL_STEPS, Math.max(MIN_GOAL_STEPS, roundedSteps));
}

/** The highest goal that two in three of the days with steps have met. */
function suggestFirstGoal(days: readonly GoalDay[]): number | null {
  const dailySteps = days.map(({ steps }) => steps).filter((steps) => steps > 0);
  if (dailySteps.length < MIN_BASELINE_DAYS) return null;
  dailySteps.sort((first, second) => first - second);
  return clampGoal(dailySteps[Math.floor(dailySteps.length / 3)] ?? 0);
}

function suggestAdjustment(days: readonly GoalDay[], goalSteps: number): number | null {
  const reviewedDays = days.filter((day) => day.goalSteps === goalSteps).slice(-REVIEW_DAY_COUNT);
  if (reviewedDays.length < REVIEW_DAY_COUNT) return null;
  const metDayCount = reviewedDays.filter(isGoalMet).length;
  const adjustment = Math.min(MAX_ADJUSTMENT, Math.round(goalSteps * ADJUSTMENT_FRACTION));
  if (metDayCount >= MIN_MET_DAYS_TO_RAISE) return clampGoal(goalSteps + adjustment);
  return metDayCount <= MAX_MET_DAYS_TO_LOWER ? clampGoal(goalSteps - adjustment) : null;
}

/** From recent finished days, without those away. Null with too few days, or if the goal fits. */
export function suggestGoal(
  recentDays: readonly GoalDay[],
  goalSteps: number | null,
): number | null {
  const days = recentDays.filter((day) => !day.isAway);
  const steps = goalSteps === null ? suggestFirstGoal(days) : suggestAdjustment(days, goalSteps);
  return steps === goalSteps ? null : steps;
}
