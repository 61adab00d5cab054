import { countDaysBetween, getLaterDate, type IsoDate } from '../dates';
import type { SeasonDates } from '../seasons';
import { toGrams, WEIGHT_RANGE, type GramRange } from './grams';

export const MAX_WEEKLY_LOSS_GRAMS = 1000;
export const MIN_GOAL_LOSS_GRAMS = 500;
const MAX_GOAL_LOSS_FRACTION = 0.25;

// Pounds are rounded to whole grams, which puts 160 to 120 lb a fraction of a gram over 25%.
const ROUNDING_TOLERANCE_GRAMS = 1;

/** Half of 0.1 kg, the coarsest step on screen, so that a goal typed as displayed reaches it. */
const GOAL_TOLERANCE_GRAMS = 50;

export interface GoalGrams {
  startGrams: number;
  goalGrams: number;
}

export function toGoalGrams({ startKg, goalKg }: { startKg: number; goalKg: number }): GoalGrams {
  return { startGrams: toGrams(startKg, 'kg'), goalGrams: toGrams(goalKg, 'kg') };
}

export function getGoalRange(startGrams: number): GramRange {
  const lowestGrams = Math.ceil(startGrams * (1 - MAX_GOAL_LOSS_FRACTION));
  return {
    min: Math.max(WEIGHT_RANGE.min, lowestGrams - ROUNDING_TOLERANCE_GRAMS),
    max: startGrams - MIN_GOAL_LOSS_GRAMS + ROUNDING_TOLERANCE_GRAMS,
  };
}

/** Whether reaching the goal in the season's remaining days needs over 1 kg a week. */
export function isAmbitiousGoal(goal: GoalGrams, season: SeasonDates, today: IsoDate): boolean {
  const dayCount = countDaysBetween(getLaterDate(season.startDate, today), season.endDate) + 1;
  return (goal.startGrams - goal.goalGrams) * 7 > MAX_WEEKLY_LOSS_GRAMS * dayCount;
}

export function isGoalLocked(firstWeighInDate: IsoDate | null, today: IsoDate): boolean {
  return firstWeighInDate !== null && today > firstWeighInDate;
}

export function isGoalReached(grams: number, goalGrams: number): boolean {
  return grams <= goalGrams + GOAL_TOLERANCE_GRAMS;
}

/** `percent` is a whole number, and 100 only once the goal is reached. */
export function getGoalProgress(
  { startGrams, goalGrams }: GoalGrams,
  grams: number,
): { percent: number; remainingGrams: number } {
  if (isGoalReached(grams, goalGrams)) return { percent: 100, remainingGrams: 0 };
  const percent = Math.floor((100 * (startGrams - grams)) / (startGrams - goalGrams));
  return { percent: Math.max(0, percent), remainingGrams: grams - goalGrams };
}

export interface JourneyDates extends SeasonDates {
  /** The member's date when the goal was first set. */
  joinedDate: IsoDate;
}

export function getFirstJourneyDate({ startDate, joinedDate }: JourneyDates): IsoDate {
  return getLaterDate(startDate, joinedDate);
}

/** Whether a weigh-in on `date` belongs to the journey. */
export function isJourneyDate(journey: JourneyDates, date: IsoDate): boolean {
  return date >= getFirstJourneyDate(journey) && date <= journey.endDate;
}
