import { groupBy, sumBy } from '../collections';
import { countDaysBetween, HOUR_MS, type IsoDate } from '../dates';
import { countSeasonWeeks, getWeekEndDate, getWeekNumber, toWeekNumber } from '../seasons';
import {
  getFirstJourneyDate,
  isGoalReached,
  MAX_WEEKLY_LOSS_GRAMS,
  type GoalGrams,
  type JourneyDates,
} from './goal';

const WEIGH_IN_POINTS = 5;
const PROGRESS_POINTS = 10;
const GOAL_POINTS = 50;
const WEIGH_IN_GRACE_MS = 48 * HOUR_MS;
export const MAX_SCORED_WEIGH_INS_PER_WEEK = 3;

export interface JourneyFacts extends JourneyTerms {
  weighIns: readonly { date: IsoDate; grams: number; isScored: boolean }[];
}

interface JourneyTerms extends JourneyDates, GoalGrams {
  /** Weeks that had ended without progress points when an old entry was changed or deleted. */
  forfeitedWeeks: readonly number[];
}

/** Only `progress` earns points. */
type WeekOutcome = 'open' | 'empty' | 'progress' | 'tooFast' | 'noLoss' | 'atGoal' | 'forfeited';

export interface WeekScore {
  weekNumber: number;
  weighInCount: number;
  weighInPoints: number;
  /** Rounded for display; null for a week without a scored weigh-in. */
  averageGrams: number | null;
  outcome: WeekOutcome;
  progressPoints: number;
}

export interface JourneyScore {
  /** Every week that has begun, oldest first. */
  weeks: WeekScore[];
  goalPoints: number;
  total: number;
}

/** An average kept as a fraction, so that comparisons stay in integers. */
interface WeekAverage {
  weekNumber: number;
  totalGrams: number;
  count: number;
}

/** The last instant at which an entry for `date` can be made or changed and still be scored. */
export function getScoringDeadline(
  startDate: IsoDate,
  date: IsoDate,
  getDayEnd: (date: IsoDate) => number,
): number {
  return getDayEnd(getWeekEndDate(startDate, getWeekNumber(startDate, date))) + WEIGH_IN_GRACE_MS;
}

function classifyWeek(week: WeekAverage, baseline: WeekAverage, facts: JourneyTerms): WeekOutcome {
  if (week.count === 0) return 'empty';
  // The loss and its limit are both multiplied by the two counts.
  const loss = baseline.totalGrams * week.count - week.totalGrams * baseline.count;
  const weeksBetween = week.weekNumber - baseline.weekNumber;
  if (loss > MAX_WEEKLY_LOSS_GRAMS * weeksBetween * week.count * baseline.count) return 'tooFast';
  if (baseline.totalGrams <= facts.goalGrams * baseline.count) return 'atGoal';
  if (loss <= 0) return 'noLoss';
  return facts.forfeitedWeeks.includes(week.weekNumber) ? 'forfeited' : 'progress';
}

/** Derives a member's points on their own date `today`. */
export function scoreJourney(facts: JourneyFacts, today: IsoDate): JourneyScore {
  const scoredWeighIns = facts.weighIns
    .filter((weighIn) => weighIn.isScored)
    .map(({ date, grams }) => ({ dayIndex: countDaysBetween(facts.startDate, date), grams }));
  return scoreWeighIns(facts, scoredWeighIns, today);
}

/** `dayIndex` counts from `startDate`, which spares a whole group's standings from parsing dates. */
export function scoreWeighIns(
  facts: JourneyTerms,
  scoredWeighIns: readonly { dayIndex: number; grams: number }[],
  today: IsoDate,
): JourneyScore {
  const weighInsByWeek = groupBy(scoredWeighIns, ({ dayIndex }) => toWeekNumber(dayIndex));
  const currentWeekNumber = getWeekNumber(facts.startDate, today);
  const lastWeekNumber = Math.min(currentWeekNumber, countSeasonWeeks(facts));

  const weeks: WeekScore[] = [];
  // The start weight stands for the week before the one in which the goal was set.
  const firstWeekNumber = getWeekNumber(facts.startDate, getFirstJourneyDate(facts));
  let baseline: WeekAverage = {
    weekNumber: firstWeekNumber - 1,
    totalGrams: facts.startGrams,
    count: 1,
  };
  for (let weekNumber = 1; weekNumber <= lastWeekNumber; weekNumber += 1) {
    const weighIns = weighInsByWeek.get(weekNumber) ?? [];
    const count = weighIns.length;
    const average = { weekNumber, totalGrams: sumBy(weighIns, ({ grams }) => grams), count };
    const outcome =
      weekNumber === currentWeekNumber ? 'open' : classifyWeek(average, baseline, facts);
    weeks.push({
      weekNumber,
      weighInCount: count,
      weighInPoints: Math.min(count, MAX_SCORED_WEIGH_INS_PER_WEEK) * WEIGH_IN_POINTS,
      averageGrams: count > 0 ? Math.round(average.totalGrams / count) : null,
      outcome,
      progressPoints: outcome === 'progress' ? PROGRESS_POINTS : 0,
    });
    if (count > 0) baseline = average;
  }

  const hasReachedGoal = scoredWeighIns.some(({ grams }) => isGoalReached(grams, facts.goalGrams));
  const goalPoints = hasReachedGoal ? GOAL_POINTS : 0;
  const weekPoints = sumBy(weeks, (week) => week.weighInPoints + week.progressPoints);
  return { weeks, goalPoints, total: weekPoints + goalPoints };
}
