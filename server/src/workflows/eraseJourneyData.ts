import type { IsoDate } from '@wayfellow/core/dates';
import type { Actor } from '../access/access';
import type { ServerContext } from '../context';
import { runTransaction } from '../db/transaction';
import { logDeletion } from '../deletionLog';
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

export async function leaveJourney(
  context: ServerContext,
  userId: string,
  seasonId: string,
  { keepWeighIns = false }: { keepWeighIns?: boolean },
): Promise<void> {
  const key = { userId, seasonId };
  await runTransaction(context, getJourneyLocks(key), async (tx) => {
    if (!(await eraseJourney(tx, key, { keepWeighIns }))) return;
    await anonymizeResults(tx.db, userId, seasonId);
    await eraseExports(tx.db, userId);
  });
  await logDeletion(context, { kind: 'journey', ...key, keepWeighIns });
}

export async function deleteWeighIn(
  context: ServerContext,
  actor: Actor,
  seasonId: string,
  date: IsoDate,
): Promise<void> {
  await finalizeDueSeasons(context, actor.id);
  await runTransaction(context, getHistoryLocks(actor.id), (tx) =>
    eraseWeighIn(tx, actor, { seasonId, date }),
  );
  await logDeletion(context, { kind: 'weighIn', userId: actor.id, seasonId, date });
}

export async function deleteHistoryEntry(
  context: ServerContext,
  actor: Actor,
  date: IsoDate,
): Promise<void> {
  await finalizeDueSeasons(context, actor.id);
  await runTransaction(context, getHistoryLocks(actor.id), (tx) =>
    eraseEntries(tx, actor, { date }),
  );
  await logDeletion(context, { kind: 'historyEntry', userId: actor.id, date });
}

export async function eraseHistory(context: ServerContext, actor: Actor): Promise<void> {
  await finalizeDueSeasons(context, actor.id);
  await runTransaction(context, getHistoryLocks(actor.id), async (tx) => {
    await eraseEntries(tx, actor, {});
    await eraseExports(tx.db, actor.id);
  });
  await logDeletion(context, { kind: 'history', userId: actor.id });
}
