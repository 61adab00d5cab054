import { expect, test } from 'vitest';
import { toUtcDate } from '../../dates';
import { listDailyReadings } from '../history';

test("a day's reading is its earliest sample in range", () => {
  const samples = [
    { time: Date.parse('2026-03-04T20:00:00Z'), kg: 82.6 },
    { time: Date.parse('2026-03-04T07:00:00Z'), kg: 81.4 },
    { time: Date.parse('2026-03-04T06:00:00Z'), kg: 4.2 },
  ];

  expect(listDailyReadings(samples, toUtcDate)).toEqual([{ date: '2026-03-04', grams: 81_400 }]);
});
