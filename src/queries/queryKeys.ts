import type { QueryKey } from '@tanstack/query-core';

export const GROUP_LIST_KEY: QueryKey = ['groups'];
export const OVERVIEW_KEY: QueryKey = ['overview'];

/** Queries under this key refetch on `group.changed`. */
export function getGroupKey(groupId: string, ...parts: readonly unknown[]): QueryKey {
  return ['group', groupId, ...parts];
}

/** Queries under this key also refetch on `leaderboard.changed` and on the viewer's verdicts. */
export function getScoresKey(groupId: string, ...parts: readonly unknown[]): QueryKey {
  return getGroupKey(groupId, 'scores', ...parts);
}
