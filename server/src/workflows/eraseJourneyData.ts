import type { IsoDate } from '@wayfellow/core/dates';
import type { Viewer } from '../access/access';
import type { ServerContext } from '../context';
import { runTransaction } from '../db/transaction';
import { eraseExports } from '../modules/exports';
import { anonymizeResults } from '../modules/seasons';
import {
  eraseEntries,
  eraseJourney,
  eraseWeighIn,
  getHistoryLocks,
  getJourneyLocks,
} from '../modules/weight';
import { finalizeDueSeasons } from './finalizeSeason';

export function leaveJourney(
  context: ServerContext,
  userId: string,
  seasonId: string,
  options: { keepWeighIns?: boolean },
): Promise<void> {
  const key = { userId, seasonId };
  return runTransaction(context, getJourneyLocks(key), async (tx) => {
    if (!(await eraseJourney(tx, key, options))) return;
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
  await runTransaction(context, getHistoryLocks(viewer.id), (tx) =>
    eraseWeighIn(tx, viewer, { seasonId, date }),
  );
}

export async function deleteHistoryEntry(
  context: ServerContext,
  viewer: Viewer,
  date: IsoDate,
): Promise<void> {
  await finalizeDueSeasons(context, viewer.id);
  await runTransaction(context, getHistoryLocks(viewer.id), (tx) =>
    eraseEntries(tx, viewer, { date }),
  );
}

export async function eraseHistory(context: ServerContext, viewer: Viewer): Promise<void> {
  await finalizeDueSeasons(context, viewer.id);
  await runTransaction(context, getHistoryLocks(viewer.id), async (tx) => {
    await eraseEntries(tx, viewer, {});
    await eraseExports(tx.db, viewer.id);
  });
}
