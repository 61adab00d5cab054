import { expect, test } from 'vitest';
import { findConflictingEntry } from '../plausibility';

const ENTRIES = [{ date: '2026-03-04', grams: 82_000 }];

test.each([
  ['2026-03-05', 72_200, true],
  ['2026-03-11', 78_000, false],
  ['2026-03-11', 77_999, true],
  ['2026-03-18', 87_000, false],
  ['2026-03-18', 87_001, true],
  ['2026-03-03', 72_200, true],
])('on %s, %i g conflicts with 82 kg on 4 March: %s', (date, grams, hasConflict) => {
  expect(findConflictingEntry(ENTRIES, { date, grams }) !== undefined).toBe(hasConflict);
});

test('a correction is compared with the entry before the typo', () => {
  const entries = [...ENTRIES, { date: '2026-03-05', grams: 72_200 }];

  expect(findConflictingEntry(entries, { date: '2026-03-05', grams: 82_200 })).toBeUndefined();
});
