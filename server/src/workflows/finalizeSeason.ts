import type { ServerContext } from '../context';
import type { SeasonRow } from '../db/schema';
import { runTransaction } from '../db/transaction';
import { hasPendingRecords } from '../modules/evidence';
import {
  calculateResults,
  findSeason,
  listDueSeasons,
  saveFinalResults,
  saveFinalTeamResults,
} from '../modules/seasons';

/** Does nothing if another process has stored the results, or if they must wait for a verdict. */
function finalizeSeason(context: ServerContext, { id, groupId }: SeasonRow): Promise<void> {
  return runTransaction(context, { groupIds: [groupId] }, async (tx) => {
    const season = await findSeason(tx.db, id);
    if (!season || season.finalizedAt) return;
    if (season.type === 'championship' && (await hasPendingRecords(tx.db, groupId, season.endDate)))
      return;
    await saveFinalResults(tx, id, await calculateResults(tx.db, season, tx.now));
    await saveFinalTeamResults(tx.db, id);
    tx.publish('group.changed', { groupId });
  });
}

/**
 * The scheduled task finalises all due seasons. A write that could change a score passes its
 * `userId` to finalise that member's first, so that nothing after the deadline reaches the results.
 */
export async function finalizeDueSeasons(context: ServerContext, userId?: string): Promise<void> {
  for (const season of await listDueSeasons(context.db, context.clock.now(), userId)) {
    await finalizeSeason(context, season).catch((error: unknown) =>
      context.log.error({ err: error, seasonId: season.id }, 'Could not finalize season'),
    );
  }
}
