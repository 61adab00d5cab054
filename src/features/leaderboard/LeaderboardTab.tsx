import type { Group } from '@wayfellow/core/contracts/groups';
import type { ReactElement } from 'react';

/** A group's Leaderboard tab. It fills the space under the group's header and scrolls itself. */
export function LeaderboardTab(_props: { group: Group }): ReactElement | null {
  return null;
}
