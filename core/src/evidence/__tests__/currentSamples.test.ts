import { expect, test } from 'vitest';
import { calculateVerifiedTotals, listObsoleteRecords } from '../currentSamples';
import { getSpan, type Sample } from '../sample';
import { buildSample } from './fixtures';

const DAILY_DEADLINE = 100;

function buildRecord(deviceSource: string, samples: Sample[], overrides = {}) {
  return {
    source: 'health_store' as const,
    deviceSource,
    samples,
    span: getSpan(samples),
    submittedAt: 0,
    ...overrides,
  };
}

test('a newer record replaces only the samples that overlap its span', () => {
  const earlier = buildRecord('phone', [
    buildSample('07:00-07:05', 100),
    buildSample('09:00-09:05', 200),
  ]);
  const later = buildRecord('phone', [
    buildSample('08:00-08:05', 10),
    buildSample('10:00-10:05', 20),
  ]);

  expect(calculateVerifiedTotals([earlier, later]).steps).toBe(130);
});

test('touching samples of different sources are separate stretches', () => {
  const records = [
    buildRecord('phone', [buildSample('07:00-07:05', 100)]),
    buildRecord('watch', [buildSample('07:05-07:10', 200)]),
  ];

  expect(calculateVerifiedTotals(records).steps).toBe(300);
});

test('all live sessions are one source', () => {
  const records = [
    buildRecord('first', [buildSample('07:00-07:10', 900)], { source: 'live_session' }),
    buildRecord('second', [buildSample('07:15-07:25', 900)], { source: 'live_session' }),
    buildRecord('phone', [buildSample('07:00-07:25', 1500)]),
  ];

  expect(calculateVerifiedTotals(records).steps).toBe(1800);
});

test('a wholly replaced record is obsolete', () => {
  const earlier = buildRecord('phone', [buildSample('07:00-07:05', 100)]);
  const later = buildRecord('phone', [buildSample('07:00-07:10', 300)]);

  expect(listObsoleteRecords([earlier, later], DAILY_DEADLINE)).toEqual([earlier]);
});

test('a record replaced only after the daily deadline is still needed', () => {
  const onTime = buildRecord('phone', [buildSample('07:00-07:05', 100)]);
  const late = buildRecord('phone', [buildSample('07:00-07:10', 300)], {
    submittedAt: DAILY_DEADLINE + 1,
  });

  expect(listObsoleteRecords([onTime, late], DAILY_DEADLINE)).toEqual([]);
});
