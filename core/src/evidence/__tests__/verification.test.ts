import { expect, test } from 'vitest';
import { HOUR_MS } from '../../dates';
import type { Sample } from '../sample';
import { findRejectReason } from '../verification';
import { buildSample, DAY, parseTime } from './fixtures';

function verifySamples(samples: Sample[], record = {}, context = {}) {
  return findRejectReason(
    { source: 'health_store', samples, submittedAt: DAY.end, ...record },
    { day: DAY, weekEnd: DAY.end, isCoveredByChallenge: true, verifiedRecords: [], ...context },
  );
}

const WALK = buildSample('08:00-08:10', 1000);

test.each([
  [1250, null, null],
  [1251, null, 'cadence'],
  [1000, 1250, null],
  [1000, 1251, 'speed'],
  [100, 30, null],
  [100, 29.9, 'stride'],
  [100, 150, null],
  [100, 151, 'stride'],
  [3, 0.9, null],
  [0, 10, 'stride'],
  [3000, 9000, 'cadence'],
])('five minutes with %i steps and %s m give %s', (steps, distanceM, expectedReason) => {
  expect(verifySamples([buildSample('08:00-08:05', steps, distanceM)])).toBe(expectedReason);
});

test.each([
  ['08:10-08:20', null],
  ['08:09-08:20', 'overlap'],
  ['07:00-09:00', 'overlap'],
])('a second sample at %s gives %s', (range, expectedReason) => {
  expect(verifySamples([WALK, buildSample(range, 500)])).toBe(expectedReason);
});

test.each([
  ['live_session', 'live_session', 'overlap'],
  ['live_session', 'health_store', null],
  ['health_store', 'live_session', null],
])('a %s sample over a verified %s sample gives %s', (source, verifiedSource, expectedReason) => {
  const verifiedRecords = [{ source: verifiedSource, deviceSource: 'phone', samples: [WALK] }];

  expect(verifySamples([WALK], { source }, { verifiedRecords })).toBe(expectedReason);
});

test('a date that no challenge covers is outside the window', () => {
  expect(verifySamples([WALK], {}, { isCoveredByChallenge: false })).toBe('outside_window');
});

test('a sample that starts before its day is outside the window', () => {
  expect(verifySamples([{ ...WALK, start: DAY.start - 1 }])).toBe('outside_window');
});

test.each([
  [parseTime('08:00'), null],
  [parseTime('08:00') - 1, 'outside_window'],
  [DAY.end + 48 * HOUR_MS, null],
  [DAY.end + 48 * HOUR_MS + 1, 'late'],
])('a submission at %i gives %s', (submittedAt, expectedReason) => {
  expect(verifySamples([WALK], { submittedAt })).toBe(expectedReason);
});
