import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, getWeekStart } from '../../dates';
import { EMPTY_ACTIVITY_SUMMARY, extendActivitySummary } from '../activitySummary';

const FRIDAY = '2026-03-06';

function buildDays(dailySteps: number[]) {
  return dailySteps.map((steps, index) => ({
    date: addDays(FRIDAY, index),
    steps,
    distanceM: steps - 1000 * (index % 2) * Math.sign(steps),
    completedDaily: steps >= 6000,
  }));
}

test('each record has the date on which it was first reached', () => {
  const days = buildDays([7100, 12_400, 12_400, 11_900, 2300, 9000, 9100]);

  expect(extendActivitySummary(EMPTY_ACTIVITY_SUMMARY, days, FRIDAY).records).toEqual({
    bestDay: { date: '2026-03-07', value: 12_400 },
    bestWeek: { date: '2026-03-09', value: 32_300 },
    longestDay: { date: '2026-03-08', value: 12_400 },
    bestStreak: 4,
  });
});

test('days without steps set no record', () => {
  expect(extendActivitySummary(EMPTY_ACTIVITY_SUMMARY, buildDays([0, 0]), FRIDAY)).toEqual(
    EMPTY_ACTIVITY_SUMMARY,
  );
});

test('a summary that is extended from any Monday equals one of all days', () => {
  const dailySteps = fc.array(fc.constantFrom(0, 0, 0, 1400, 3100, 6500, 14_000), {
    minLength: 30,
    maxLength: 60,
  });
  fc.assert(
    fc.property(dailySteps, fc.nat(60), (steps, splitIndex) => {
      const days = buildDays(steps);
      const monday = getWeekStart(addDays(FRIDAY, splitIndex));
      const earlierDays = days.filter(({ date }) => date < monday);
      const earlier = extendActivitySummary(EMPTY_ACTIVITY_SUMMARY, earlierDays, FRIDAY);

      expect(extendActivitySummary(earlier, days.slice(earlierDays.length), FRIDAY)).toEqual(
        extendActivitySummary(EMPTY_ACTIVITY_SUMMARY, days, FRIDAY),
      );
    }),
    { seed: 15 },
  );
});
