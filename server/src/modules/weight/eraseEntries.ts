import type { IsoDate } from '@wayfellow/core/dates';
import type { DatedWeight } from '@wayfellow/core/weight/trend';
import { and, eq } from 'drizzle-orm';
import type { Actor } from '../../access/access';
import { personalWeighIns } from '../../db/schema/weight';
import type { Transaction } from '../../db/transaction';
import { authorizeJourney } from './journeys';
import { listGoals, listWeighInRows } from './records';
import { eraseJourneyWeighIns } from './weighIns';

// The caller of each function here holds the locks from `getHistoryLocks`.

/** Erases from the history and every journey. An omitted `date` or `grams` is not filtered on. */
export async function eraseEntries(
  tx: Transaction,
  actor: Actor,
  { date, grams }: Partial<DatedWeight>,
): Promise<void> {
  const shouldErase = (row: DatedWeight): boolean =>
    (date === undefined || row.date === date) && (grams === undefined || row.grams === grams);
  for (const goal of await listGoals(tx.db, actor.id)) {
    await eraseJourneyWeighIns(tx, actor, goal, shouldErase);
  }
  await tx.db
    .delete(personalWeighIns)
    .where(
      and(
        eq(personalWeighIns.userId, actor.id),
        date === undefined ? undefined : eq(personalWeighIns.date, date),
        grams === undefined ? undefined : eq(personalWeighIns.grams, grams),
      ),
    );
}

/** Erases one journey's entry everywhere. Another journey's different value for `date` stays. */
export async function eraseWeighIn(
  tx: Transaction,
  actor: Actor,
  { seasonId, date }: { seasonId: string; date: IsoDate },
): Promise<void> {
  const key = { userId: actor.id, seasonId };
  await authorizeJourney(tx.db, key);
  const entry = (await listWeighInRows(tx.db, key)).find((row) => row.date === date);
  if (entry) await eraseEntries(tx, actor, entry);
}
