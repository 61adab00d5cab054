import { expect, test } from 'vitest';
import type { MemberWeek } from '../improvement';
import {
  calculateWeekScores,
  findWeekAwards,
  findWinningScores,
  getLatestRecapWeek,
  isRecapProvisional,
  listTrailMovements,
} from '../recap';
import { buildMemberWeek } from './buildMemberWeek';

function findAwards(members: MemberWeek[]) {
  return findWeekAwards(members.map(calculateWeekScores));
}

test.each([
  ['2026-03-08', '2026-02-23'],
  ['2026-03-09', '2026-03-02'],
])('on %s the latest recap is the week of %s', (today, expected) => {
  expect(getLatestRecapWeek(today)).toBe(expected);
});

test.each([
  ['2026-03-11T11:59:59Z', true],
  ['2026-03-11T12:00:00Z', false],
])('at %s, isRecapProvisional for the week of 2 March is %s', (instant, expected) => {
  expect(isRecapProvisional('2026-03-02', Date.parse(instant))).toBe(expected);
});

test('members with equal points share the win', () => {
  const { winner } = findAwards([
    buildMemberWeek('Ana', { points: 90 }),
    buildMemberWeek('Ben', { points: 40 }),
    buildMemberWeek('Cleo', { points: 90 }),
  ]);

  expect(winner).toMatchObject({ members: [{ userId: 'Ana' }, { userId: 'Cleo' }], value: 90 });
});

test('only the scores that won an award are winning scores', () => {
  const candidates = [
    buildMemberWeek('Ana', { points: 90, dailySteps: [20_000] }),
    buildMemberWeek('Ben', { points: 40, dailySteps: [3000, 3000] }),
    buildMemberWeek('Cleo', { points: 10, dailySteps: [3000] }),
  ].map(calculateWeekScores);

  expect(findWinningScores(candidates, 'Ana')).toEqual({
    points: 90,
    activeDayCount: 0,
    evenness: 0,
    gainPercent: 0,
  });
  expect(findWinningScores(candidates, 'Cleo')).toBeUndefined();
});

test('the member with the most active days is the most consistent', () => {
  const { mostConsistent } = findAwards([
    buildMemberWeek('Ana', { dailySteps: [2000, 5000, 3000] }),
    buildMemberWeek('Ben', { dailySteps: [20_000, 20_000, 1999] }),
  ]);

  expect(mostConsistent).toMatchObject({ members: [{ userId: 'Ana' }], value: 3 });
});

test('the more even week breaks a tie in active days', () => {
  const { mostConsistent } = findAwards([
    buildMemberWeek('Ana', { dailySteps: [3000, 3200] }),
    buildMemberWeek('Ben', { dailySteps: [12_000, 18_000] }),
  ]);

  expect(mostConsistent).toMatchObject({ members: [{ userId: 'Ana' }] });
});

test('a week without steps has no awards', () => {
  expect(findAwards([buildMemberWeek('Ana')])).toEqual({
    winner: null,
    mostConsistent: null,
    mostImproved: null,
  });
});

const TRAIL = {
  trailKey: 'inca_trail',
  startDate: '2026-03-01',
  erasedSteps: 0,
  erasedUpToDate: '2026-03-01',
} as const;

test("a trail's movement covers Monday to Sunday only", () => {
  const dates = ['2026-03-01', '2026-03-02', '2026-03-08', '2026-03-09'];
  const days = dates.map((date) => ({ date, steps: 4000 }));

  expect(listTrailMovements([{ ...TRAIL, days }], '2026-03-02')).toEqual([
    { trailKey: 'inca_trail', fromM: 3000, toM: 9000 },
  ]);
});

test('a trail that was finished before the week is left out', () => {
  const days = ['2026-03-01', '2026-03-02'].map((date) => ({ date, steps: 60_000 }));

  expect(listTrailMovements([{ ...TRAIL, days }], '2026-03-02')).toEqual([]);
});

test('erased steps are spread evenly over the dates that they cover', () => {
  const trail = { ...TRAIL, erasedSteps: 40_000, erasedUpToDate: '2026-03-10', days: [] };

  expect(listTrailMovements([trail], '2026-03-02')).toMatchObject([{ fromM: 3000, toM: 24_000 }]);
});
