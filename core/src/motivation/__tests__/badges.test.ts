import { expect, test } from 'vitest';
import { addDays } from '../../dates';
import {
  EMPTY_ACTIVITY_SUMMARY,
  extendActivitySummary,
  type ActivityDay,
} from '../activitySummary';
import { calculateBadges, findNextBadge, type BadgeKey } from '../badges';

function buildDays(dailySteps: number[], distanceM = 0) {
  return dailySteps.map((steps, index) => ({
    date: addDays('2026-03-02', index),
    steps,
    distanceM,
    completedDaily: steps >= 6000,
  }));
}

function summarizeDays(days: ActivityDay[]) {
  return extendActivitySummary(EMPTY_ACTIVITY_SUMMARY, days, null);
}

function findBadge(key: BadgeKey, days: ActivityDay[]) {
  const badges = calculateBadges({
    summary: summarizeDays(days),
    liveDayCount: 0,
    championshipCount: 0,
  });
  return badges.find((badge) => badge.key === key);
}

test('a new member has ten badges without progress', () => {
  const badges = calculateBadges({
    summary: EMPTY_ACTIVITY_SUMMARY,
    liveDayCount: 0,
    championshipCount: 0,
  });

  expect(badges.map((badge) => badge.value)).toEqual(Array(10).fill(0));
});

test('a streak badge stays earned after the streak ends', () => {
  const days = buildDays([6000, 6000, 6000, 6000, 0, 6000]);

  expect(findBadge('streak_3', days)).toMatchObject({ value: 3, isEarned: true });
});

test('an unearned badge reports its progress', () => {
  const days = buildDays([6000, 6000]);

  expect(findBadge('streak_7', days)).toMatchObject({ value: 2, target: 7, isEarned: false });
});

test('measured distance counts for a distance badge', () => {
  expect(findBadge('distance_marathon', buildDays([10_000], 6400))?.value).toBe(6400);
});

test('a day without measured distance counts 0.75 m a step', () => {
  expect(findBadge('distance_marathon', buildDays([10_000]))?.value).toBe(7500);
});

test.each([
  ['three days after a five-day break', [3000, 0, 0, 0, 0, 0, 3000, 3000, 3000], 3],
  ['one day after a break with few steps', [3000, 500, 500, 500, 500, 500, 3000], 1],
  ['a four-day break', [3000, 0, 0, 0, 0, 3000, 3000, 3000], 0],
  ['a late first walk', [0, 0, 0, 0, 0, 0, 3000, 3000, 3000], 0],
])('the comeback progress of %s', (_description, dailySteps, expected) => {
  expect(findBadge('comeback', buildDays(dailySteps))?.value).toBe(expected);
});

test('live days and championships earn their own badges', () => {
  const badges = calculateBadges({
    summary: EMPTY_ACTIVITY_SUMMARY,
    liveDayCount: 10,
    championshipCount: 1,
  });

  const earnedKeys = badges.filter((badge) => badge.isEarned).map((badge) => badge.key);
  expect(earnedKeys).toEqual(['live_1', 'live_10', 'season_1']);
});

test('the next badge is the unearned one closest to its target', () => {
  const badges = calculateBadges({
    summary: summarizeDays(buildDays([6000])),
    liveDayCount: 9,
    championshipCount: 0,
  });

  expect(findNextBadge(badges)?.key).toBe('live_10');
});
