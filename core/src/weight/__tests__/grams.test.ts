import { expect, test } from 'vitest';
import { getGoalRange, isAmbitiousGoal } from '../goal';
import { isInRange, narrowToTenths, parseGrams, toGrams } from '../grams';

test.each([
  ['81,4', 'kg', 81_400],
  ['81.4', 'kg', 81_400],
  [' 81.4 KG ', 'lb', 81_400],
  ['81.', 'kg', 81_000],
  ['180 lb', 'kg', 81_647],
  ['180lbs', 'kg', 81_647],
  ['180', 'lb', 81_647],
  ['12 st 7', 'kg', 79_379],
  ['12st 7lb', 'lb', 79_379],
  ['12 7', 'st', 79_379],
  ['12 stone 7,5', 'st', 79_605],
  ['12', 'st', 76_204],
  ['175 lb', 'st', 79_379],
] as const)('"%s" with units %s is %i g', (text, units, grams) => {
  expect(parseGrams(text, units)).toBe(grams);
});

test.each(['', 'kg', '-81', '1e2', '81.4.2', '81 4', '12 st 14', '81,400'])(
  '"%s" is not a weight',
  (text) => {
    expect(parseGrams(text, 'kg')).toBeUndefined();
  },
);

test.each([
  [80, 79.5, 'kg', true],
  [80, 79.502, 'kg', false],
  [80, 60, 'kg', true],
  [80, 59.998, 'kg', false],
  [35, 29.9, 'kg', false],
  [160, 120, 'lb', true],
  [160, 119.9, 'lb', false],
] as const)('a goal from %d to %d %s is valid: %s', (start, goal, units, isValid) => {
  expect(isInRange(toGrams(goal, units), getGoalRange(toGrams(start, units)))).toBe(isValid);
});

test.each(['kg', 'lb'] as const)('the displayed goal limits are valid goals in %s', (units) => {
  const startWeights = Array.from({ length: 2300 }, (_, index) => 70 + index / 10);

  const failingWeights = startWeights.filter((start) => {
    const range = getGoalRange(toGrams(start, units));
    const { min, max } = narrowToTenths(range, units);
    return !isInRange(min, range) || !isInRange(max, range);
  });

  expect(failingWeights).toEqual([]);
});

test('a goal is ambitious when the remaining weeks need over 1 kg each', () => {
  const goal = { startGrams: 82_000, goalGrams: 78_000 };
  const season = { startDate: '2026-03-04', endDate: '2026-03-31' };

  expect(isAmbitiousGoal(goal, season, '2026-03-04')).toBe(false);
  expect(isAmbitiousGoal(goal, season, '2026-03-05')).toBe(true);
});

test('a decimal without a unit is not a weight in stones', () => {
  expect(parseGrams('12.7', 'st')).toBeUndefined();
});
