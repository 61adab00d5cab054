import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sumBy } from '../../collections';
import { addDays } from '../../dates';
import { listWaypoints, TRAIL_KEYS } from '../trailCatalog';
import {
  calculateDailyPaceM,
  calculateTrailPosition,
  estimateArrivalDate,
  findNextWaypoint,
  getNextTrailStartDate,
  listPassedWaypoints,
} from '../trailProgress';

const START_DATE = '2026-03-02';

function calculateIncaTrailPosition(
  dailySteps: number[],
  erasedSteps = 0,
  erasedUpToDate = START_DATE,
) {
  const days = dailySteps.map((steps, index) => ({ date: addDays(START_DATE, index), steps }));
  return calculateTrailPosition({
    trailKey: 'inca_trail',
    startDate: START_DATE,
    erasedSteps,
    erasedUpToDate,
    days,
  });
}

test.each(TRAIL_KEYS)('the waypoint distances of %s start at 0 and increase', (trailKey) => {
  const distances = listWaypoints(trailKey).map((waypoint) => waypoint.distanceM);

  expect(distances).toEqual(
    [...new Set([0, ...distances])].sort((first, second) => first - second),
  );
});

test('a step moves the group 0.75 m', () => {
  expect(calculateIncaTrailPosition([6000, 4000])).toMatchObject({
    walkedM: 7500,
    finishedDate: null,
  });
});

test('the position stops at the end, on the date that reached it', () => {
  expect(calculateIncaTrailPosition([30_000, 30_000, 30_000])).toEqual({
    totalSteps: 60_000,
    walkedM: 43_000,
    finishedDate: '2026-03-03',
  });
});

test("moving a member's steps to the anonymous total keeps the position and finish date", () => {
  const dayArbitrary = fc.record({ kept: fc.nat(9000), erased: fc.nat(9000) });
  fc.assert(
    fc.property(fc.array(dayArbitrary, { maxLength: 12 }), (days) => {
      const before = calculateIncaTrailPosition(days.map((day) => day.kept + day.erased));
      const erasedSteps = sumBy(days, (day) => day.erased);
      const after = calculateIncaTrailPosition(
        days.map((day) => day.kept),
        erasedSteps,
        before.finishedDate ?? addDays(START_DATE, days.length),
      );

      expect(after).toMatchObject({ walkedM: before.walkedM, finishedDate: before.finishedDate });
    }),
    { seed: 1 },
  );
});

test.each([
  [0, 'Drymen'],
  [18_999, 'Drymen'],
  [19_000, 'Rowardennan'],
  [154_000, undefined],
])('at %i m the next waypoint is %s', (walkedM, expected) => {
  expect(findNextWaypoint('west_highland_way', walkedM)?.name).toBe(expected);
});

test('passed waypoints exclude the starting distance and include the final one', () => {
  const waypoints = listPassedWaypoints('west_highland_way', 19_000, 66_000);

  expect(waypoints.map((waypoint) => waypoint.name)).toEqual(['Rowardennan', 'Inverarnan']);
});

test.each([
  ['an established group', 70_000, '2026-01-01', 7500],
  ['a group with two finished days', 20_000, '2026-03-08', 7500],
  ['a group on its first day', 0, '2026-03-10', null],
  ['a group without steps', 0, null, null],
])('the daily pace of %s', (_description, recentSteps, firstDate, expected) => {
  expect(calculateDailyPaceM(recentSteps, firstDate, '2026-03-10')).toBe(expected);
});

test.each([
  ['rounds a part day up', 25_000, 10_000, '2026-03-13'],
  ['is null without a pace', 25_000, null, null],
  ['is null at the end of the trail', 0, 10_000, null],
  ['is null when it is decades away', 4_265_000, 1, null],
])('the arrival date %s', (_description, remainingM, dailyPaceM, expected) => {
  expect(estimateArrivalDate(remainingM, dailyPaceM, '2026-03-10')).toBe(expected);
});

test.each([
  ['no trail', null, '2026-03-10'],
  ['an unfinished trail', { startDate: START_DATE, finishedDate: null }, '2026-03-10'],
  ['a trail finished earlier', { startDate: START_DATE, finishedDate: '2026-03-05' }, '2026-03-10'],
  ['a trail finished today', { startDate: START_DATE, finishedDate: '2026-03-10' }, '2026-03-11'],
  ['a trail that starts tomorrow', { startDate: '2026-03-11', finishedDate: null }, '2026-03-11'],
])('the start date after %s', (_description, previous, expected) => {
  expect(getNextTrailStartDate(previous, '2026-03-10')).toBe(expected);
});
