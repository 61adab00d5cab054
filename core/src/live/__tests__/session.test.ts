import { describe, expect, test } from 'vitest';
import { HOUR_MS, MINUTE_MS } from '../../dates';
import { estimateDayTotals, getTimeWithoutStepsMs, isAboveWalkingSpeed } from '../sessionFigures';
import { createTestSession, NOON } from './testSession';

test('a pause adds no time, steps or distance', () => {
  const session = createTestSession();
  session.play(300);
  session.pause();
  session.play(600);
  session.resume();
  session.play(300);
  session.finish();

  expect(session.state).toMatchObject({ activeMs: 10 * MINUTE_MS, steps: 1080 });
  expect(session.state.distanceM / 810).toBeCloseTo(1, 1);
});

test('elapsed time comes from timestamps when ticks are skipped', () => {
  const session = createTestSession();

  session.dispatch({ type: 'tick', at: NOON + 25 * MINUTE_MS });

  expect(session.state.activeMs).toBe(25 * MINUTE_MS);
});

test('a clock that moves back takes no time or steps away', () => {
  const session = createTestSession();
  session.play(120);
  session.now -= 20_000;
  session.play(60);

  const { records } = session.finish();

  expect(session.state).toMatchObject({ activeMs: 160_000, steps: 324 });
  expect(records).toMatchObject([{ rejectReason: null }]);
});

test('the time for which the app was closed is not counted', () => {
  const session = createTestSession();
  session.play(120);
  session.dispatch({ type: 'interrupt' });
  session.now += HOUR_MS;
  session.resume();
  session.play(60);

  expect(session.state).toMatchObject({ status: 'running', activeMs: 3 * MINUTE_MS, steps: 324 });
});

test("a session left running overnight does not move the evening's steps into the next day", () => {
  const session = createTestSession(NOON + 8 * HOUR_MS);
  session.play(60);

  session.reportSteps(11 * 3600, 5000);

  expect(session.state).toMatchObject({ status: 'interrupted', steps: 108 });
});

test('a finished session ignores later events', () => {
  const session = createTestSession();
  session.play(60);
  session.finish();
  const finishedState = session.state;

  session.resume();
  session.play(60);

  expect(session.state).toBe(finishedState);
});

test('the time without steps grows while the member stands', () => {
  const session = createTestSession();
  session.play(60);
  session.play(180, { activity: 'standing' });

  expect(getTimeWithoutStepsMs(session.state)).toBe(3 * MINUTE_MS);
});

test.each([
  ['bus', true],
  ['stroll', false],
] as const)('a %s is above walking speed: %s', (activity, expected) => {
  const session = createTestSession();
  session.play(60, { activity });

  expect(isAboveWalkingSpeed(session.state)).toBe(expected);
});

describe("the estimate of the day's steps", () => {
  function walkTenMinutesAfterEach(...verifiedTotals: { date: string; steps: number }[]) {
    const session = createTestSession();
    for (const totals of verifiedTotals) {
      session.dispatch({ type: 'dayVerified', totals: { ...totals, distanceM: 0 } });
      session.play(600);
    }
    return estimateDayTotals(session.state, { ...verifiedTotals.at(-1)!, distanceM: 0 }).steps;
  }
  const atStart = { date: '2026-03-04', steps: 2000 };

  test('adds the session to what was verified', () => {
    expect(walkTenMinutesAfterEach(atStart)).toBe(3080);
  });

  test('counts once what a health sync verifies during the walk', () => {
    expect(walkTenMinutesAfterEach(atStart, { ...atStart, steps: 2900 })).toBe(4160);
  });

  test('starts again at midnight', () => {
    expect(walkTenMinutesAfterEach(atStart, { date: '2026-03-05', steps: 0 })).toBe(1080);
  });
});
