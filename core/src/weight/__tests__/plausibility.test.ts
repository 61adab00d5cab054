import { expect, test } from 'vitest';
import { fromGrams, toGrams } from '../grams';
import { findConflictingEntry, omitOutliers } from '../plausibility';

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

test('a first weigh-in is compared with the start weight', () => {
  const startWeight = { date: '2026-03-03', grams: 82_400 };

  expect(findConflictingEntry([], { date: '2026-03-04', grams: 72_200 }, startWeight)).toBe(
    startWeight,
  );
});

test('an earlier entry takes precedence over the start weight', () => {
  const startWeight = { date: '2026-03-02', grams: 90_000 };
  const entries = [{ date: '2026-03-03', grams: 82_400 }];

  expect(
    findConflictingEntry(entries, { date: '2026-03-04', grams: 82_200 }, startWeight),
  ).toBeUndefined();
});

test('the start weight takes precedence over an older entry', () => {
  const startWeight = { date: '2026-03-04', grams: 82_400 };
  const entries = [{ date: '2025-09-01', grams: 80_000 }];

  expect(findConflictingEntry(entries, { date: '2026-03-04', grams: 72_200 }, startWeight)).toBe(
    startWeight,
  );
});

test.for([
  {
    name: 'one in the middle',
    kg: [82.1, 82.4, 61.3, 81.9, 82],
    expectedKg: [82.1, 82.4, 81.9, 82],
  },
  { name: 'the first', kg: [61.3, 82.1, 82.4, 81.9], expectedKg: [82.1, 82.4, 81.9] },
  {
    name: 'none of a steady loss',
    kg: [84, 83.4, 82.9, 82.1, 81.6],
    expectedKg: [84, 83.4, 82.9, 82.1, 81.6],
  },
  {
    name: 'every second one',
    kg: [82.1, 61.3, 82.4, 61.1, 81.9, 61.4, 82],
    expectedKg: [82.1, 82.4, 81.9, 82],
  },
  {
    name: 'four in a row',
    kg: [82.1, 82.4, 81.9, 61.3, 61.1, 61.4, 61.2, 82, 81.8],
    expectedKg: [82.1, 82.4, 81.9, 82, 81.8],
  },
  { name: 'neither of only two', kg: [82.1, 61.3], expectedKg: [82.1, 61.3] },
])('omitOutliers omits $name', ({ kg, expectedKg }) => {
  const readings = kg.map((value, index) => ({
    date: `2026-03-1${index}`,
    grams: toGrams(value, 'kg'),
  }));

  expect(omitOutliers(readings, []).map(({ grams }) => fromGrams(grams, 'kg'))).toEqual(expectedKg);
});

test('omitOutliers compares a single reading with the stored entries', () => {
  const entries = [
    { date: '2026-03-03', grams: 82_400 },
    { date: '2026-03-09', grams: 81_700 },
  ];

  expect(omitOutliers([{ date: '2026-03-05', grams: 61_300 }], entries)).toEqual([]);
});

test('omitOutliers keeps the series of the stored entries when another is longer', () => {
  const ownReading = { date: '2026-03-02', grams: 82_300 };
  const otherReadings = ['2026-02-27', '2026-02-28', '2026-03-01', '2026-03-03'].map((date) => ({
    date,
    grams: 61_300,
  }));

  expect(omitOutliers([...otherReadings, ownReading], ENTRIES)).toEqual([ownReading]);
});
