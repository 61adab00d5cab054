import { expect, test } from 'vitest';
import { calculateStreak } from '../streaks';

test('no completed day gives no streak', () => {
  expect(calculateStreak([])).toEqual({ current: 0, best: 0, lastCompletedDate: null });
});

test('a gap restarts the run and keeps the best one', () => {
  const streak = calculateStreak(['2026-03-03', '2026-02-27', '2026-02-28', '2026-03-01']);

  expect(streak).toEqual({ current: 1, best: 3, lastCompletedDate: '2026-03-03' });
});
