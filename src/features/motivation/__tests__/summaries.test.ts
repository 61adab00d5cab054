import { expect, test } from 'vitest';
import '@/locales/setUpTranslations';
import { describeTrailPosition, describeWeekChange, formatDistanceProgress } from '../summaries';

test('a distance just short of its target does not round up to it', () => {
  expect(formatDistanceProgress(499_990, 500_000, 'km')).toBe('499 of 500 km');
});

test('a member who uses pounds reads miles', () => {
  expect(formatDistanceProgress(161_000, 500_000, 'mi')).toBe('100 of 311 mi');
});

test('a waypoint that is a metre away does not read as 0.0 km', () => {
  expect(describeTrailPosition('west_highland_way', 18_999, 'km')).toMatch(/^0.1 km to Drymen$/);
});

test.each([
  [11_000, 10_000, '10% more than the week before'],
  [9000, 10_000, '10% fewer than the week before'],
  [9990, 10_000, 'Level with the week before'],
  [9000, 0, 'A week to build on'],
  [0, 10_000, 'A week of rest'],
])('%i steps after %i read "%s"', (steps, previousSteps, expected) => {
  expect(describeWeekChange({ steps, previousSteps })).toBe(expected);
});
