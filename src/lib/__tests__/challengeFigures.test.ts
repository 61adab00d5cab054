import { expect, test } from 'vitest';
import { getTimeLeft, roundProgress } from '../challengeFigures';

test('steps are not rounded', () => {
  const progress = roundProgress({ metric: 'steps', target: 6000, verifiedValue: 5999 }, 'km');

  expect(progress).toEqual({ value: 5999, target: 6000, remaining: 1 });
});

test('a distance one metre short of the target is not rounded up to it', () => {
  const progress = roundProgress({ metric: 'distance_m', target: 5000, verifiedValue: 4999 }, 'km');

  expect(progress).toEqual({ value: 4990, target: 5000, remaining: 10 });
});

test('a three-mile target that is reached exactly shows as reached', () => {
  const progress = roundProgress({ metric: 'distance_m', target: 4828, verifiedValue: 4828 }, 'mi');

  expect(progress.value).toBe(progress.target);
  expect(progress.remaining).toBe(0);
});

test.each([
  ['2026-03-04T15:00:00Z', { unit: 'days', count: 5 }],
  ['2026-03-08T14:30:00Z', { unit: 'hours', count: 9 }],
  ['2026-03-08T23:59:30Z', { unit: 'minutes', count: 1 }],
  ['2026-03-09T00:00:10Z', { unit: 'minutes', count: 0 }],
])('the time left at %s is %o', (now, expected) => {
  expect(getTimeLeft('2026-03-09T00:00:00Z', Date.parse(now))).toEqual(expected);
});
