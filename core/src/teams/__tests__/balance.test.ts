import fc from 'fast-check';
import { expect, test } from 'vitest';
import { balanceTeams } from '../balance';
import { calculateRecentAverage } from '../recentAverage';

const GROUPS_PER_SHAPE = 20;

function buildMembers(averages: (number | null)[]) {
  return averages.map((averageSteps, index) => ({ userId: String(index), averageSteps }));
}

/** For every group size from 12 to 50 and every team count that leaves at least four to a team. */
function balanceSeededGroups() {
  const results: { averages: number[]; teams: string[][] }[] = [];
  for (let memberCount = 12; memberCount <= 50; memberCount += 1) {
    for (let teamCount = 2; teamCount <= Math.min(6, memberCount / 4); teamCount += 1) {
      const length = { minLength: memberCount, maxLength: memberCount };
      const groups = fc.sample(fc.array(fc.integer({ min: 2000, max: 16_000 }), length), {
        seed: memberCount * 10 + teamCount,
        numRuns: GROUPS_PER_SHAPE,
        unbiased: true,
      });
      for (const averages of groups)
        results.push({ averages, teams: balanceTeams(buildMembers(averages), teamCount) });
    }
  }
  return results;
}

const seededResults = balanceSeededGroups();

test('in 95% of seeded groups the highest team average is within 5% of the lowest', () => {
  const balancedResults = seededResults.filter(({ averages, teams }) => {
    const teamAverages = teams.map(
      (ids) => ids.reduce((total, id) => total + averages[Number(id)]!, 0) / ids.length,
    );
    return Math.max(...teamAverages) <= 1.05 * Math.min(...teamAverages);
  });

  expect(seededResults).toHaveLength(3420);
  expect(balancedResults.length / seededResults.length).toBeGreaterThanOrEqual(0.95);
});

test('in every seeded group the team sizes are within one', () => {
  const sizeGaps = seededResults.map(({ teams }) => {
    const sizes = teams.map((ids) => ids.length);
    return Math.max(...sizes) - Math.min(...sizes);
  });

  expect(new Set(sizeGaps)).toEqual(new Set([0, 1]));
});

test('in every seeded group each member is in exactly one team', () => {
  for (const { averages, teams } of seededResults) {
    const indexes = teams.flat().map(Number);
    expect(indexes.sort((first, second) => first - second)).toEqual([...averages.keys()]);
  }
});

test("a member without an average counts as the group's mean", () => {
  const teams = balanceTeams(buildMembers([12_000, 8000, 4000, null]), 2);

  expect(teams.map((ids) => ids.sort()).sort()).toEqual([
    ['0', '2'],
    ['1', '3'],
  ]);
});

test('a recent average counts a day without steps, and omits days away and today', () => {
  const stepsByDate = { '2026-03-01': 9000, '2026-03-03': 100, '2026-03-04': 50 };
  const activity = { joinedDate: '2026-03-01', stepsByDate, awayDates: ['2026-03-03'] };

  expect(calculateRecentAverage(activity, '2026-03-04')).toBe(4500);
});

test('a recent average covers 28 days', () => {
  const stepsByDate = { '2026-02-03': 50_000, '2026-02-04': 2800 };
  const activity = { joinedDate: '2026-01-01', stepsByDate, awayDates: [] };

  expect(calculateRecentAverage(activity, '2026-03-04')).toBe(100);
});
