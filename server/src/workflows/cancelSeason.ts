import type { ServerContext } from '../context';
import { runOwnerTransaction, type OwnerRequest } from '../modules/groups';
import { deleteScheduledSeason } from '../modules/seasons';
import { eraseUnusedGoals } from '../modules/weight';

export function cancelSeason(
  context: ServerContext,
  request: OwnerRequest,
  seasonId: string,
): Promise<void> {
  return runOwnerTransaction(context, request, async (tx) => {
    await deleteScheduledSeason(tx, seasonId);
    await eraseUnusedGoals(tx.db, seasonId);
  });
}
