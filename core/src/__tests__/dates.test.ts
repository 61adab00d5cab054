import { expect, test } from 'vitest';
import { getWeekEnd, getWeekStart, listDates } from '../dates';

test.each(['2025-12-29', '2026-01-01', '2026-01-04'])(
  'the week of %s runs from Monday to Sunday',
  (date) => {
    expect([getWeekStart(date), getWeekEnd(date)]).toEqual(['2025-12-29', '2026-01-04']);
  },
);

test('listDates includes both bounds and a leap day', () => {
  expect(listDates('2028-02-28', '2028-03-01')).toEqual(['2028-02-28', '2028-02-29', '2028-03-01']);
});

test('listDates is empty when the last date is before the first', () => {
  expect(listDates('2026-03-05', '2026-03-01')).toEqual([]);
});
