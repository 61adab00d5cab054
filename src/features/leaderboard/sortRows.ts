import type { LeaderboardRow } from '@wayfellow/core/contracts/scores';
import { rankByValue } from '@wayfellow/core/ranking';
import type { SortKey } from '@/client/localStores';

/** In the order in which the sort button offers them. */
export function listSortKeys(rows: readonly LeaderboardRow[]): SortKey[] {
  const hasGoals = rows.some((row) => row.goalPercent !== null);
  return hasGoals ? ['points', 'goal', 'steps'] : ['points', 'steps'];
}

/** `rows` are ranked by points. By goal, members without one come last. */
export function sortRows(
  rows: readonly LeaderboardRow[],
  sortKey: SortKey,
): readonly LeaderboardRow[] {
  if (sortKey === 'points') return rows;
  if (sortKey === 'steps') return rankByValue(rows, (row) => row.steps);
  // Beside a percent of goal, the group's streak would read as the goal's.
  return rankByValue(rows, (row) => row.goalPercent ?? -1).map((row) => ({
    ...row,
    streak: 0,
    hasWeeklyPoints: false,
  }));
}
