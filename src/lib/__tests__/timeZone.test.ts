import { HOUR_MS } from '@wayfellow/core/dates';
import { expect, test, vi } from 'vitest';
import { formatTime, getLocalDay, getLocalInstant, toLocalDate } from '../format';
import { getLocalHour, setLocalZone } from '../timeZone';

// The process stays in this zone, as Hermes does.
vi.stubEnv('TZ', 'America/New_York');

const INSTANT = Date.parse('2026-03-04T20:30:00Z');

test("the date follows a change of the phone's zone", () => {
  setLocalZone('America/New_York');
  expect(toLocalDate(INSTANT)).toBe('2026-03-04');

  setLocalZone('Asia/Tokyo');

  expect(toLocalDate(INSTANT)).toBe('2026-03-05');
});

test("a time is formatted in the phone's zone", () => {
  setLocalZone('Asia/Kathmandu');

  expect(formatTime(INSTANT)).toMatch(/^0?2:15/);
});

test('the hour after midnight is 0', () => {
  setLocalZone('Asia/Dubai');

  expect(getLocalHour(INSTANT)).toBe(0);
});

test("an hour of a date is an instant in the phone's zone", () => {
  setLocalZone('Asia/Tokyo');

  expect(getLocalInstant('2026-03-05', 19)).toBe(Date.parse('2026-03-05T19:00:00+09:00'));
});

test.each([
  ['Europe/London', '2026-03-29', 23],
  ['Europe/London', '2026-10-25', 25],
  ['America/Havana', '2026-03-08', 23],
])('in %s, %s lasts %i hours', (zone, date, hourCount) => {
  setLocalZone(zone);

  const { start, end } = getLocalDay(getLocalInstant(date, 12));

  expect((end - start) / HOUR_MS).toBe(hourCount);
});

test("an unknown zone falls back to the process's", () => {
  setLocalZone('Mars/Olympus_Mons');

  expect(getLocalHour(INSTANT)).toBe(15);
});
