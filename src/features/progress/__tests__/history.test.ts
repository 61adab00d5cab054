import type { ChallengeStatus } from '@wayfellow/core/contracts/scores';
import { addDays } from '@wayfellow/core/dates';
import { expect, test } from 'vitest';
import { calculateConsistency, listCalendarWeeks, type ProgressDay } from '../history';

function buildDays(statuses: ChallengeStatus[]): ProgressDay[] {
  return statuses.map((status, index) => ({
    date: addDays('2026-01-01', index),
    metric: 'steps',
    target: 6000,
    verifiedValue: status === 'completed' ? 6000 : 0,
    status,
  }));
}

test('a day that is still open does not lower consistency', () => {
  const days = buildDays(['completed', 'missed', 'completed', 'open']);

  expect(calculateConsistency(days)).toEqual({ completedCount: 2, dayCount: 3 });
});

test('consistency ignores days before the last 28', () => {
  const days = buildDays(['missed', ...Array(28).fill('completed')]);

  expect(calculateConsistency(days)).toEqual({ completedCount: 28, dayCount: 28 });
});

test('the calendar has twelve whole weeks and ends with the current one', () => {
  const dates = listCalendarWeeks('2026-03-04').flatMap((week) => week.dates);

  expect([dates.length, dates[0], dates.at(-1)]).toEqual([84, '2025-12-15', '2026-03-08']);
});
