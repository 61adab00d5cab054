import { expect, test } from 'vitest';
import { getWeekEnd, getWeekStart, listDates, toUtcDate } from '../dates';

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

test.each([
  '0001-01-01T00:00Z',
  '1969-12-31T23:59:59.999Z',
  '2028-02-29T13:07Z',
  '9999-12-31T23:59Z',
])('toUtcDate gives the date of %s', (instant) => {
  expect(toUtcDate(Date.parse(instant))).toBe(instant.slice(0, 10));
});

test('toUtcDate rejects an invalid time', () => {
  expect(() => toUtcDate(NaN)).toThrow(RangeError);
});
