import type { ActivitySummary } from './activitySummary';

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

export function getHighestTarget(metric: BadgeMetric): number {
  const rules = Object.values(BADGE_RULES).filter((rule) => rule.metric === metric);
  return Math.max(...rules.map(({ target }) => target));
}

interface BadgeFacts {
  summary: ActivitySummary;
  liveDayCount: number;
  championshipCount: number;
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

export function calculateBadges({
  summary,
  liveDayCount,
  championshipCount,
  earnedKeys = [],
}: BadgeFacts): Badge[] {
  const valueByMetric: Record<BadgeMetric, number> = {
    streak: summary.records.bestStreak,
    distance: summary.totalDistanceM,
    liveDays: liveDayCount,
    seasons: championshipCount,
    comeback: summary.comebackStreak?.best ?? 0,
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
