import type { QueryKey } from '@tanstack/query-core';

/** Adds the fields that a response cached by an earlier release lacks. Current data is unchanged. */
export function migrateQueryData(queryKey: QueryKey, data: unknown): unknown {
  if (queryKey[0] === 'journey') return { finalPoints: null, ...(data as object) };
  if (queryKey[0] === 'weightHistory' && Array.isArray(data))
    return { firstDate: '1900-01-01', weighIns: data, earlierChecksum: null };
  // A final season is never fetched again, so it gets a new field only here.
  if (queryKey.at(-1) === 'seasons')
    return (data as object[]).map((season) => ({ name: null, prize: null, ...season }));
  if (queryKey.includes('receipt'))
    return { estimatedDistanceM: 0, timeline: [], ...(data as object) };
  if (queryKey.includes('leaderboard')) {
    return (data as object[]).map((row) => ({
      steps: 0,
      distanceM: 0,
      hasWeeklyPoints: false,
      previousRank: null,
      goalPercent: null,
      isAway: false,
      ...row,
    }));
  }
  if (queryKey.includes('progress')) {
    const progress = data as Record<'days' | 'friends', object[]>;
    return {
      ...progress,
      days: progress.days.map((day) => ({ lateValue: 0, expiredSteps: 0, ...day })),
      friends: progress.friends.map((friend) => ({ isAway: false, ...friend })),
    };
  }
  return data;
}
