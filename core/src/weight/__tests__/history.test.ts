import { expect, test } from 'vitest';
import { toUtcDate } from '../../dates';
import { listDailyReadings, mergeByDate } from '../history';

test("merging keeps a date's first value and each different one once, oldest date first", () => {
  const laterWeights = [81_400, 81_900, 81_400, 81_900, 80_000].map((grams) => ({
    date: '2026-03-04',
    grams,
  }));

  expect(mergeByDate([...laterWeights, { date: '2026-02-28', grams: 82_000 }])).toEqual([
    { date: '2026-02-28', grams: 82_000, otherGrams: [] },
    { date: '2026-03-04', grams: 81_400, otherGrams: [81_900, 80_000] },
  ]);
});

test("a day's reading is its earliest sample in range", () => {
  const samples = [
    { time: Date.parse('2026-03-04T20:00:00Z'), kg: 82.6 },
    { time: Date.parse('2026-03-04T07:00:00Z'), kg: 81.4 },
    { time: Date.parse('2026-03-04T06:00:00Z'), kg: 4.2 },
  ];

  expect(listDailyReadings(samples, toUtcDate)).toEqual([{ date: '2026-03-04', grams: 81_400 }]);
});
