import { expect, test } from 'vitest';
import { addDays } from '../../dates';
import { getGoalProgress } from '../goal';
import { calculateTrend, calculateWeeklyRate, estimateGoalDate } from '../trend';

const FIRST_DATE = '2026-03-01';

function buildDailyTrend(dayCount: number, getGrams: (dayIndex: number) => number) {
  return calculateTrend(
    Array.from({ length: dayCount }, (_, index) => ({
      date: addDays(FIRST_DATE, index),
      grams: getGrams(index),
    })),
  );
}

test.each([
  [1, 80_100],
  [2, 80_190],
  [7, 80_522],
])('1 kg more after %i days moves a trend of 80 kg to %i g', (dayCount, trendGrams) => {
  const trend = calculateTrend([
    { date: FIRST_DATE, grams: 80_000 },
    { date: addDays(FIRST_DATE, dayCount), grams: 81_000 },
  ]);

  expect(trend.map((entry) => entry.trendGrams)).toEqual([80_000, trendGrams]);
});

test('one entry above the start weight keeps most of the progress', () => {
  const trend = buildDailyTrend(18, (index) => (index < 17 ? 82_000 - index * 100 : 82_200));

  const { percent } = getGoalProgress(
    { startGrams: 82_000, goalGrams: 78_000 },
    trend[17].trendGrams,
  );

  expect(percent).toBe(19);
});

test.each([
  [75_100, 99],
  [75_050, 100],
  [101_000, 0],
])('%i g from 100 kg toward 75 kg is %i percent', (grams, percent) => {
  expect(getGoalProgress({ startGrams: 100_000, goalGrams: 75_000 }, grams).percent).toBe(percent);
});

test('a steady loss of 100 g a day is 700 g a week', () => {
  expect(calculateWeeklyRate(buildDailyTrend(90, (index) => 90_000 - index * 100))).toBeCloseTo(
    -700,
    -1,
  );
});

test('less than a week of entries has no rate', () => {
  expect(calculateWeeklyRate(buildDailyTrend(7, () => 80_000))).toBeNull();
});

test.each([
  ['a falling trend', 81_000, '2026-03-15', '2026-04-12'],
  ['a rising trend', 83_000, '2026-03-15', null],
  ['a nearly level trend', 81_990, '2026-03-15', null],
  ['an outdated trend', 81_000, '2026-05-01', null],
])('the goal date of %s', (_name, trendGrams, today, expectedDate) => {
  const trend = [
    { date: FIRST_DATE, grams: 82_000, trendGrams: 82_000 },
    { date: '2026-03-15', grams: trendGrams, trendGrams },
  ];

  expect(estimateGoalDate(trend, 79_000, today)).toBe(expectedDate);
});
