import { expect, test } from 'vitest';
import { DAY_MS, MINUTE_MS } from '../../dates';
import { sumSamples } from '../../evidence/dayTotals';
import { summarizeWalk } from '../finishedWalk';
import { estimateDayTotals } from '../sessionFigures';
import { createTestSession, MIDNIGHT } from './testSession';

const LOCKED = { isScreenLocked: true };

test('a backlog over two walks and a rest keeps the distance of both walks', () => {
  const session = createTestSession();
  session.play(15 * 60, { activity: 'stroll', ...LOCKED });
  session.play(35 * 60 + 17, { activity: 'standing', ...LOCKED });
  session.play(15 * 60, { activity: 'stroll', ...LOCKED });
  session.play(1, { activity: 'standing' });

  const { steps, distanceM, estimatedDistanceM } = summarizeWalk(session.finish().walk);

  expect(steps).toBe(3240);
  expect(Math.abs(distanceM - 2430)).toBeLessThan(60);
  expect(estimatedDistanceM).toBeLessThan(30);
});

test('a backlog over a walk and a bus ride keeps every step', () => {
  const session = createTestSession();
  session.play(20 * 60 + 25, { activity: 'stroll', ...LOCKED });
  session.play(20 * 60, { activity: 'bus', ...LOCKED });
  session.play(1, { activity: 'standing' });

  const { records, samples } = session.finish();

  expect(records).toMatchObject([{ rejectReason: null }]);
  expect(sumSamples(samples).steps).toBe(2205 + 120);
});

test('a backlog over a treadmill and a short walk keeps every step', () => {
  const session = createTestSession();
  session.play(30 * 60, { activity: 'treadmill', ...LOCKED });
  session.play(5 * 60, { activity: 'stroll', ...LOCKED });
  session.play(1, { activity: 'standing' });

  const { records, samples } = session.finish();

  expect(records).toMatchObject([{ rejectReason: null }]);
  expect(sumSamples(samples).steps).toBe(3600 + 540);
});

test("the new day's estimate includes the steps between midnight and its first response", () => {
  const session = createTestSession(MIDNIGHT - 10 * MINUTE_MS);
  session.dispatch({
    type: 'dayVerified',
    totals: { date: '2026-03-04', dayEnd: MIDNIGHT, steps: 5000, distanceM: 3700 },
  });
  session.play(30 * 60, { activity: 'stroll', ...LOCKED });
  session.play(1, { activity: 'standing' });

  const verified = { date: '2026-03-05', dayEnd: MIDNIGHT + DAY_MS, steps: 0, distanceM: 0 };
  session.dispatch({ type: 'dayVerified', totals: verified });

  expect(Math.abs(estimateDayTotals(session.state, verified).steps - 20 * 108)).toBeLessThan(3);
});
