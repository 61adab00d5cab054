import { sumBy } from '../collections';
import { addDays, countDaysBetween, type IsoDate } from '../dates';
import { convertStepsToMetres } from '../evidence/sample';
import { calculateStreak } from '../streaks';
import { ACTIVE_DAY_STEPS } from './recap';
import type { DaySteps } from './trailProgress';

export const MIN_BREAK_DAYS = 5;

export const BADGE_KEYS = [
  'streak_3',
  'streak_7',
  'streak_30',
  'distance_marathon',
  'distance_500',
  'live_1',
  'live_10',
  'season_1',
  'season_3',
  'comeback',
] as const;

export type BadgeKey = (typeof BADGE_KEYS)[number];
type BadgeMetric = 'streak' | 'distance' | 'liveDays' | 'seasons' | 'comeback';

/** `target` is in metres for `distance`, and a count otherwise. */
export const BADGE_RULES: Record<BadgeKey, { metric: BadgeMetric; target: number }> = {
  streak_3: { metric: 'streak', target: 3 },
  streak_7: { metric: 'streak', target: 7 },
  streak_30: { metric: 'streak', target: 30 },
  distance_marathon: { metric: 'distance', target: 42_195 },
  distance_500: { metric: 'distance', target: 500_000 },
  live_1: { metric: 'liveDays', target: 1 },
  live_10: { metric: 'liveDays', target: 10 },
  season_1: { metric: 'seasons', target: 1 },
  season_3: { metric: 'seasons', target: 3 },
  comeback: { metric: 'comeback', target: 3 },
};

export interface BadgeDay extends DaySteps {
  distanceM: number;
  completedDaily: boolean;
}

interface BadgeFacts {
  /** One entry per date across all the member's groups, oldest first. */
  days: readonly BadgeDay[];
  liveDayCount: number;
  championshipCount: number;
  /** The first date in any group, from which days off count. */
  joinedDate?: IsoDate | null;
  /** These stay earned, whatever has become of their days. */
  earnedKeys?: readonly BadgeKey[];
}

export interface Badge {
  key: BadgeKey;
  /** Never above `target`. */
  value: number;
  target: number;
  isEarned: boolean;
}

/** The longest run of consecutive dates at any time after a break of MIN_BREAK_DAYS or more. */
function calculateComebackRun(
  activeDates: readonly IsoDate[],
  joinedDate?: IsoDate | null,
): number {
  const returnIndex = activeDates.findIndex(
    (date, index) =>
      countDaysBetween(activeDates[index - 1] ?? addDays(joinedDate ?? date, -1), date) >
      MIN_BREAK_DAYS,
  );
  return returnIndex === -1 ? 0 : calculateStreak(activeDates.slice(returnIndex)).best;
}

export function calculateBadges({
  days,
  liveDayCount,
  championshipCount,
  joinedDate,
  earnedKeys = [],
}: BadgeFacts): Badge[] {
  const completedDates = days.filter((day) => day.completedDaily).map((day) => day.date);
  const activeDates = days.filter((day) => day.steps >= ACTIVE_DAY_STEPS).map((day) => day.date);
  const valueByMetric: Record<BadgeMetric, number> = {
    streak: calculateStreak(completedDates).best,
    // A day that release 1.0.0 scored has no estimated distance stored.
    distance: sumBy(days, (day) => day.distanceM || convertStepsToMetres(day.steps)),
    liveDays: liveDayCount,
    seasons: championshipCount,
    comeback: calculateComebackRun(activeDates, joinedDate),
  };
  return BADGE_KEYS.map((key) => {
    const { metric, target } = BADGE_RULES[key];
    const value = earnedKeys.includes(key) ? target : Math.min(target, valueByMetric[metric]);
    return { key, value, target, isEarned: value === target };
  });
}

/** The unearned badge that is closest to its target. */
export function findNextBadge(badges: readonly Badge[]): Badge | undefined {
  return badges
    .filter((badge) => !badge.isEarned)
    .sort((first, second) => second.value / second.target - first.value / first.target)[0];
}
