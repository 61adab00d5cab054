import { DAY_MS, HOUR_MS } from '@wayfellow/core/dates';
import type { Interval } from '@wayfellow/core/evidence/sample';
import { expect, test } from 'vitest';
import { findFreeInterval } from '../walkPlacement';

function toInstant(time: string) {
  return Date.parse(`2026-03-04T${time}:00Z`);
}

function toInterval(start: string, end: string) {
  return { start: toInstant(start), end: toInstant(end) };
}

const day = { start: toInstant('00:00'), end: toInstant('00:00') + DAY_MS };

function placeHourWalk(time: string, busyIntervals: Interval[] = []) {
  return findFreeInterval({ day, now: toInstant(time), durationMs: HOUR_MS, busyIntervals });
}

test('a walk ends as recently as possible', () => {
  expect(placeHourWalk('15:02')).toEqual(toInterval('14:00', '15:00'));
});

test('a walk stays five minutes clear of an existing one', () => {
  const interval = placeHourWalk('15:02', [toInterval('14:00', '15:00')]);

  expect(interval).toEqual(toInterval('12:55', '13:55'));
});

test('at 00:05 a walk stays inside today and ends in the future', () => {
  expect(placeHourWalk('00:05')).toEqual(toInterval('00:00', '01:00'));
});

test('with no free past interval, a walk follows the last one', () => {
  const interval = placeHourWalk('01:00', [toInterval('00:00', '01:00')]);

  expect(interval).toEqual(toInterval('01:05', '02:05'));
});

test('with no free interval left today, a walk starts the next day', () => {
  const interval = placeHourWalk('23:40', [toInterval('00:00', '23:30')]);

  expect(interval).toEqual({ start: day.end, end: day.end + HOUR_MS });
});
