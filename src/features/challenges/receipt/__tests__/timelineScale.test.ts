import { HOUR_MS } from '@wayfellow/core/dates';
import { expect, test } from 'vitest';
import { getScaleSteps, listAxisIntervals } from '../timelineScale';

test.each([
  [23, [0, 6, 12, 18]],
  [25, [0, 6, 12, 18]],
  [33, [0, 8, 16, 24]],
  [1.5, [0, 1]],
])('a day of %f hours has axis labels at hours %j', (hours, expectedHours) => {
  const intervals = listAxisIntervals({ start: 0, end: hours * HOUR_MS });

  expect(intervals.map(({ start }) => start / HOUR_MS)).toEqual(expectedHours);
});

const BURST_BAR = { index: 22, counted: 0, duplicate: 0, rejected: 40_000 };

test('a burst does not set the scale of a day with verified steps', () => {
  expect(getScaleSteps([{ index: 16, counted: 3000, duplicate: 0, rejected: 0 }, BURST_BAR])).toBe(
    3000,
  );
});

test('a burst sets the scale of a day without verified steps', () => {
  expect(getScaleSteps([BURST_BAR])).toBe(40_000);
});
