import { describe, expect, test } from 'vitest';
import { DAY_MS } from '../dates';
import { findStepsToEarn, rankViewer } from '../overview';
import { calculateDayPoints } from '../points';
import { rollOverGroupOverview } from '../rollOver';

function buildChallenges(steps: number, { weekSteps = steps, metric = 'steps' } = {}) {
  const completesDaily = metric === 'steps' && steps >= 6000;
  return {
    date: '2026-03-04',
    steps,
    points: calculateDayPoints({ steps, completesDaily, completesWeekly: false }),
    daily: {
      metric,
      target: 6000,
      verifiedValue: steps,
      status: completesDaily ? 'completed' : 'open',
    },
    weekly: { metric, target: 40_000, verifiedValue: weekSteps, status: 'open' },
    streak: { current: 0, best: 0, lastCompletedDate: null },
  };
}

describe('rankViewer', () => {
  test.each([
    ['behind', [9, 7, 5, 2], 3, 7],
    ['tied for the lead', [5, 2], 1, 5],
    ['in the lead', [1, 4], 1, 4],
  ])('with 5 points, %s', (_name, otherPoints, rank, rivalPoints) => {
    const members = [5, ...otherPoints].map((points, index) => ({ userId: `${index}`, points }));

    expect(rankViewer(members, '0')).toMatchObject({ rank, rival: { points: rivalPoints } });
  });

  test('a single member has no rival', () => {
    expect(rankViewer([{ userId: '0', points: 5 }], '0').rival).toBeNull();
  });
});

describe('findStepsToEarn', () => {
  test.each([
    ['the next step point', buildChallenges(4300), 1, 700],
    ['the daily challenge', buildChallenges(4300), 12, 1700],
    ['the weekly challenge', buildChallenges(4300, { weekSteps: 39_750 }), 30, 250],
    ['a completed challenge only once', buildChallenges(6500), 3, 2500],
    ['no distance challenge', buildChallenges(4300, { metric: 'distance_m' }), 12, 11_700],
    ['no points beyond a whole day', buildChallenges(4300), 57, undefined],
    ['no walk beyond the last step point', buildChallenges(4300), 27, undefined],
  ])('counts %s', (_name, challenges, points, expectedSteps) => {
    expect(findStepsToEarn(challenges, points)).toBe(expectedSteps);
  });
});

describe('rollOverGroupOverview', () => {
  const position = {
    rank: 3,
    memberCount: 6,
    points: 14,
    rival: { displayName: 'Ben', points: 20 },
  };

  function rollOverStanding(period: object, date: string) {
    const overview = {
      challenges: buildChallenges(4300),
      standing: { ...position, ...period },
      friends: [],
    };
    const day = { date, start: Date.parse(date), end: Date.parse(date) + DAY_MS };
    return rollOverGroupOverview(overview, day, undefined).standing;
  }

  test('a new week starts without points', () => {
    expect(rollOverStanding({ season: null, endDate: '2026-03-08' }, '2026-03-09')).toMatchObject({
      endDate: '2026-03-15',
      rank: 1,
      points: 0,
    });
  });

  test('a running championship continues into a new week', () => {
    const period = { season: { id: 'spring' }, endDate: '2026-03-31' };

    expect(rollOverStanding(period, '2026-03-09')).toEqual({ ...position, ...period });
  });
});
