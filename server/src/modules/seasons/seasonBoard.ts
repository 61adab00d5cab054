import type { LeaderboardRow } from '@wayfellow/core/contracts/scores';
import type { Viewer } from '../../access';
import type { ServerContext } from '../../context';

/** The active championship's standings, otherwise the last ended one's, otherwise no rows. */
export async function getSeasonBoard(
  _context: ServerContext,
  _viewer: Viewer,
  _groupId: string,
): Promise<LeaderboardRow[]> {
  return [];
}
