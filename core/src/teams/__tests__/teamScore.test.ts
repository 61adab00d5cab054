import { expect, test } from 'vitest';
import { addDays } from '../../dates';
import { addToDayTotals, closePeriods, rankTeams, scoreTeam, type DayTotals } from '../teamScore';

const SEASON = { startDate: '2026-03-01', endDate: '2026-03-28' };

function buildMember(dailyPoints: number[], awayDates: string[] = []) {
  const entries = dailyPoints.map((points, index) => [addDays(SEASON.startDate, index), points]);
  return {
    userId: 'id',
    displayName: 'Ana',
    periods: [{ firstDate: SEASON.startDate, lastDate: null as string | null }],
    pointsByDate: Object.fromEntries(entries),
    awayDates,
  };
}

function buildTeam(members: ReturnType<typeof buildMember>[], erasedTotals: DayTotals = {}) {
  return { name: 'Foxes', color: 'red' as const, ...scoreTeam({ members, erasedTotals }, SEASON) };
}

test('a larger team with the same average shares the rank', () => {
  const standings = rankTeams([
    buildTeam([buildMember([10, 20])]),
    buildTeam([buildMember([5, 20]), buildMember([10, 20]), buildMember([15, 20])]),
  ]);

  expect(standings).toMatchObject([
    { rank: 1, points: 30 },
    { rank: 1, points: 30 },
  ]);
});

test('a member with no steps counts as 0', () => {
  expect(buildTeam([buildMember([18]), buildMember([])]).score).toBe(9);
});

test('the sum is rounded, not each day', () => {
  expect(rankTeams([buildTeam([buildMember([1, 1, 1, 1]), buildMember([])])])[0]?.points).toBe(2);
});

test('an exact half rounds up although its floating-point sum is smaller', () => {
  const team = buildTeam([buildMember([3, 4, 2]), ...Array(5).fill(buildMember([]))]);

  expect(team.score).toBeLessThan(1.5);
  expect(rankTeams([team])[0]?.points).toBe(2);
});

test("a day away leaves the member and their points out of that day's average", () => {
  expect(buildTeam([buildMember([20, 20]), buildMember([10, 2], ['2026-03-02'])]).score).toBe(35);
});

test('a day on which the whole team is away adds nothing', () => {
  expect(buildTeam([buildMember([10, 30], ['2026-03-02'])]).score).toBe(10);
});

test('a weekly challenge counts once in each week', () => {
  // Sunday, Monday and Tuesday.
  const weeklyCompletionDates = ['2026-03-01', '2026-03-02', '2026-03-03'];
  const member = { ...buildMember([50, 50, 50]), weeklyCompletionDates };

  expect(buildTeam([member]).score).toBe(50 + 50 + 20);
});

test('a team without members has no points and no shares', () => {
  expect(rankTeams([buildTeam([])])).toMatchObject([{ points: 0, formerSharePercent: 0 }]);
});

test('an anonymous total gives the same standing as the leaver whom it replaces', () => {
  const member = buildMember([20, 20, 20]);
  const leaver = { ...buildMember([4, 0, 9]), periods: closePeriods(member.periods, '2026-03-02') };

  const standings = rankTeams([buildTeam([member], addToDayTotals({}, [leaver], SEASON))]);

  expect(standings).toEqual(rankTeams([buildTeam([member, leaver])]));
  expect(standings).toMatchObject([{ points: 42, formerSharePercent: 5 }]);
});
