import { expect, test } from 'vitest';
import {
  findFreeStartDate,
  findLastFinalStart,
  getFinalizationTime,
  getLatestFinalEndDate,
  getSeasonStatus,
} from '../seasons';

const season = { startDate: '2026-03-04', endDate: '2026-03-31' };

test.each([
  ['2026-03-03', 'scheduled'],
  ['2026-03-04', 'active'],
  ['2026-03-31', 'active'],
  ['2026-04-01', 'ended'],
])('on %s the season is %s', (today, status) => {
  expect(getSeasonStatus(season, today)).toBe(status);
});

test('results become final at 12:00 UTC on the third day after endDate', () => {
  const expectedTime = Date.parse('2026-04-03T12:00:00Z');

  expect(getFinalizationTime(season.endDate)).toBe(expectedTime);
  expect(getLatestFinalEndDate(expectedTime)).toBe('2026-03-31');
  expect(getLatestFinalEndDate(expectedTime - 1)).toBe('2026-03-30');
});

test.each([
  { finalFlags: [true, true, true, true], expected: '2026-05-01' },
  { finalFlags: [false, true, true, true], expected: '2026-04-01' },
  { finalFlags: [true, true, false, true], expected: '2026-03-01' },
  { finalFlags: [true, true, true, false], expected: undefined },
])('the last final start for $finalFlags is $expected', ({ finalFlags, expected }) => {
  const startDates = ['2026-05-01', '2026-04-01', '2026-04-01', '2026-03-01'];
  const seasons = startDates.map((startDate, index) => ({ startDate, isFinal: finalFlags[index] }));

  expect(findLastFinalStart(seasons)).toBe(expected);
});

test('a free start date skips a gap that is too short', () => {
  const seasons = [{ startDate: '2026-04-29', endDate: '2026-05-26' }, season];

  expect(findFreeStartDate(seasons, '2026-03-01', 4)).toBe('2026-04-01');
  expect(findFreeStartDate(seasons, '2026-03-01', 5)).toBe('2026-05-27');
});
