import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { evidenceSubmissionSchema } from '../../contracts/evidence';
import { MINUTE_MS } from '../../dates';
import { sumSamples } from '../../evidence/dayTotals';
import type { Interval } from '../../evidence/sample';
import { listWalkSubmissions, summarizeWalk } from '../finishedWalk';
import { createTestSession, DAYS, MIDNIGHT, NOON } from './testSession';

function toSecondRanges(samples: Interval[], origin = NOON) {
  return samples.map(({ start, end }) => `${(start - origin) / 1000}..${(end - origin) / 1000}`);
}

describe('sample edges', () => {
  test('there is one sample a minute, and a remainder joins the last', () => {
    const session = createTestSession();
    session.play(200);

    expect(toSecondRanges(session.finish().samples)).toEqual(['0..60', '60..120', '120..200']);
  });

  test('no sample spans a pause', () => {
    const session = createTestSession();
    session.play(90);
    session.pause();
    session.play(10);
    session.resume();
    session.play(70);

    expect(toSecondRanges(session.finish().samples)).toEqual(['0..90', '100..170']);
  });

  test('a session across midnight gives a record for each day', () => {
    const session = createTestSession(MIDNIGHT - 140_000);
    session.play(300);

    const { records } = session.finish();

    expect(records.map(({ date, samples }) => [date, toSecondRanges(samples, MIDNIGHT)])).toEqual([
      ['2026-03-04', ['-140..-80', '-80..0']],
      ['2026-03-05', ['0..100', '100..160']],
    ]);
    expect(records.map(({ samples }) => sumSamples(samples).steps)).toEqual([252, 288]);
  });

  test('a short session is stretched to a minute that ends when it did', () => {
    const session = createTestSession();
    session.play(20);

    expect(toSecondRanges(session.finish().samples)).toEqual(['-40..20']);
  });

  test('a stretched sample stops at the next segment and the previous session', () => {
    const session = createTestSession(NOON, NOON - 5000);
    session.play(20);
    session.pause();
    session.play(10);
    session.resume();
    session.play(60);

    expect(toSecondRanges(session.finish().samples)).toEqual(['-5..30', '30..90']);
  });
});

describe('twenty minutes of steps that arrive at once', () => {
  test('pass, and keep the distance measured meanwhile', () => {
    const session = createTestSession();
    session.play(1199, { activity: 'stroll', isScreenLocked: true });
    session.play(1);

    const { records, samples } = session.finish();

    expect(records).toMatchObject([{ rejectReason: null }]);
    // The first minute has less of the track, which starts at the first averaged position.
    expect(samples.map(({ steps }) => steps)).toEqual([
      98,
      ...Array(19).fill(expect.toBeOneOf([108, 109])),
    ]);
    expect(sumSamples(samples).steps).toBe(2160);
    expect(sumSamples(samples).distanceM / 1620).toBeCloseTo(1, 1);
  });

  const precedingEvents: [string, (session: ReturnType<typeof createTestSession>) => void][] = [
    ['a single step', (session) => session.reportSteps(0, 1)],
    ['a pause', (session) => session.pause()],
    ['a pause and a resume', (session) => [session.pause(), session.resume()]],
  ];

  test.each(precedingEvents)('pass when %s comes just ahead of them', (_name, applyEvents) => {
    const session = createTestSession();
    session.now += 20 * MINUTE_MS;
    applyEvents(session);
    session.reportSteps(2, 2200);

    const { records, samples } = session.finish();

    expect(records).toMatchObject([{ rejectReason: null }]);
    expect(sumSamples(samples).steps).toBeCloseTo(2200, -1);
  });

  test('all count when they follow a long pause', () => {
    const session = createTestSession();
    session.pause();
    session.now += 30 * MINUTE_MS;
    session.resume();
    session.reportSteps(1200, 2200);

    expect(sumSamples(session.finish().samples).steps).toBe(2200);
  });
});

test('minutes on a bus go in a record of their own, which fails on speed', () => {
  const session = createTestSession();
  session.play(300);
  session.play(240, { activity: 'bus' });
  session.play(300);

  const { walk, records } = session.finish();

  expect(records.map(({ rejectReason, samples }) => [rejectReason, samples.length])).toEqual([
    [null, 10],
    ['speed', 4],
  ]);
  expect(summarizeWalk(walk).tooFastMs).toBe(4 * MINUTE_MS);
  expect(summarizeWalk(walk).steps / 1080).toBeCloseTo(1, 1);
});

test('steps above the cadence limit are sent as measured', () => {
  const session = createTestSession();
  session.reportSteps(300, 3000);

  const { records, samples } = session.finish();

  expect(records).toMatchObject([{ rejectReason: 'cadence' }]);
  expect(sumSamples(samples).steps).toBe(3000);
});

test('treadmill minutes keep their steps, with a null distance', () => {
  const session = createTestSession();
  session.play(180, { activity: 'treadmill' });

  expect(session.finish().samples).toMatchObject(Array(3).fill({ steps: 120, distanceM: null }));
});

test('a long rest costs the walk around it no distance', () => {
  const session = createTestSession();
  session.play(300);
  session.play(600, { activity: 'standing' });
  session.play(300);

  const summary = summarizeWalk(session.finish().walk);

  expect(summary.distanceM / 810).toBeCloseTo(1, 1);
  expect(summary.withoutStepsMs).toBeGreaterThanOrEqual(9 * MINUTE_MS);
});

test('a session without steps gives no record', () => {
  const session = createTestSession();
  session.play(300, { activity: 'standing' });

  expect(session.finish().records).toEqual([]);
});

test('any two sessions in a row give valid records that keep every step and never overlap', () => {
  const part = fc.record({
    activity: fc.constantFrom('stroll', 'treadmill', 'bus', 'standing'),
    isScreenLocked: fc.boolean(),
    seconds: fc.integer({ min: 1, max: 150 }),
    pauseSeconds: fc.option(fc.integer({ min: 0, max: 90 })),
  });
  const sessions = fc.array(fc.array(part, { maxLength: 5 }), { minLength: 2, maxLength: 2 });

  fc.assert(
    fc.property(fc.integer({ min: 0, max: 400_000 }), sessions, (msBeforeMidnight, partLists) => {
      const allSamples: Interval[] = [];
      let previousEnd = MIDNIGHT - msBeforeMidnight;
      for (const parts of partLists) {
        const session = createTestSession(previousEnd + 3000, previousEnd);
        for (const { seconds, pauseSeconds, ...conditions } of parts) {
          session.play(seconds, conditions);
          if (pauseSeconds === null) continue;
          session.pause();
          session.play(pauseSeconds);
          session.resume();
        }
        const { walk, records, samples } = session.finish();
        previousEnd = session.now;
        allSamples.push(...samples);

        evidenceSubmissionSchema.array().parse(listWalkSubmissions(walk, DAYS));
        expect(new Set(records.map(({ id }) => id)).size).toBe(records.length);
        expect(Math.abs(sumSamples(samples).steps - session.state.steps)).toBeLessThanOrEqual(1);
        for (const { deviceSource, rejectReason } of records) {
          const allowedReasons = deviceSource.endsWith('#burst') ? ['cadence', 'speed'] : [null];
          expect(allowedReasons).toContain(rejectReason);
        }
      }
      allSamples.sort((first, second) => first.start - second.start);
      expect(
        allSamples.filter(({ start }, index) => start < (allSamples[index - 1]?.end ?? 0)),
      ).toEqual([]);
    }),
    { seed: 1, numRuns: 400 },
  );
});
