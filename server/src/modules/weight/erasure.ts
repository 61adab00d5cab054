import { and, eq, isNull } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { runTransaction, type Executor } from '../../database';
import { deleteUserExports } from '../dataRights/deleteUserExports';
import { anonymizeResults } from '../seasons/results';
import { lockJourney } from './journeys';
import { matchJourney, type JourneyKey } from './records';
import { weightGoals } from './tables';

export async function leaveJourney({ db, events }: ServerContext, key: JourneyKey): Promise<void> {
  const { goal, summary } = await runTransaction(db, async (tx) => {
    const journey = await lockJourney(tx, key);
    if (journey.goal) {
      await tx.delete(weightGoals).where(matchJourney(weightGoals, key));
      await anonymizeResults(tx, key.userId, key.seasonId);
      await deleteUserExports(tx, key.userId);
    }
    return journey;
  });
  if (goal?.isRanked && summary.group) {
    events.publish('group.changed', { groupId: summary.group.id });
  }
}

/** For a cancelled season. A former member who had already weighed in keeps their journey. */
export async function eraseUnusedGoals(tx: Executor, seasonId: string): Promise<void> {
  await tx
    .delete(weightGoals)
    .where(and(eq(weightGoals.seasonId, seasonId), isNull(weightGoals.firstWeighInDate)));
}
