import type { IsoDate } from '@wayfellow/core/dates';
import type { Viewer } from '../access/access';
import type { ServerContext } from '../context';
import { runTransaction } from '../db/transaction';
import { eraseExports } from '../modules/exports';
import { anonymizeResults } from '../modules/seasons';
import { eraseJourney, eraseWeighIn, getJourneyLocks } from '../modules/weight';
import { finalizeDueSeasons } from './finalizeSeason';

export function leaveJourney(
  context: ServerContext,
  userId: string,
  seasonId: string,
): Promise<void> {
  const key = { userId, seasonId };
  return runTransaction(context, getJourneyLocks(key), async (tx) => {
    if (!(await eraseJourney(tx, key))) return;
    await anonymizeResults(tx.db, userId, seasonId);
    await eraseExports(tx.db, userId);
  });
}

export async function deleteWeighIn(
  context: ServerContext,
  viewer: Viewer,
  seasonId: string,
  date: IsoDate,
): Promise<void> {
  await finalizeDueSeasons(context, viewer.id);
  await runTransaction(context, getJourneyLocks({ userId: viewer.id, seasonId }), (tx) =>
    eraseWeighIn(tx, viewer, { seasonId, date }),
  );
}
