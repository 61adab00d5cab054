import type { LeaderboardRow } from './contracts/scores';

/** Sorts by points, highest first. Equal points share a rank (1, 2, 2, 4) and keep input order. */
export function rankByPoints<Row extends { points: number }>(
  rows: readonly Row[],
): (Row & { rank: number })[] {
  const sortedRows = [...rows].sort((first, second) => second.points - first.points);
  let rank = 0;
  return sortedRows.map((row, index) => {
    if (row.points !== sortedRows[index - 1]?.points) rank = index + 1;
    return { rank, ...row };
  });
}

/** The same rows, ranked by another value instead. */
export function rankByValue(
  rows: readonly LeaderboardRow[],
  getValue: (row: LeaderboardRow) => number,
): LeaderboardRow[] {
  return rankByPoints(rows.map((row) => ({ row, points: getValue(row) }))).map(({ row, rank }) => ({
    ...row,
    rank,
    previousRank: null,
  }));
}
