import type { EvidenceSubmission } from '@wayfellow/core/contracts/evidence';
import { getWeekStart } from '@wayfellow/core/dates';
import { getLatestFinalEndDate } from '@wayfellow/core/seasons';
import type { ServerContext } from '../context';
import { runTransaction } from '../db/transaction';
import {
  insertRecord,
  listUserIdsWithPendingRecords,
  verifyPendingRecords,
} from '../modules/evidence';
import { getRescoreLocks, rescoreMemberWeek } from '../modules/scores';
import { finalizeDueSeasons } from './finalizeSeason';

export async function submitEvidence(
  context: ServerContext,
  userId: string,
  submission: EvidenceSubmission,
): Promise<void> {
  if (submission.date <= getLatestFinalEndDate(context.clock.now()))
    await finalizeDueSeasons(context, userId);
  await runTransaction(context, { actorId: userId }, async (tx) => {
    await insertRecord(tx, userId, submission);
    tx.addJob('judge_evidence', userId);
  });
}

/** Verdicts and scores commit together, so a crash leaves the records pending. */
export function verifyPendingEvidence(context: ServerContext, userId: string): Promise<void> {
  return runTransaction(context, getRescoreLocks(userId), async (tx) => {
    const dates = await verifyPendingRecords(tx, userId);
    if (dates.length === 0) return;
    for (const weekStart of new Set(dates.map(getWeekStart)))
      await rescoreMemberWeek(tx, userId, weekStart);
    for (const groupId of tx.lockedGroupIds) tx.publish('leaderboard.changed', { groupId });
  });
}

export async function verifyAllPendingEvidence(context: ServerContext): Promise<void> {
  for (const userId of await listUserIdsWithPendingRecords(context.db)) {
    await verifyPendingEvidence(context, userId).catch((error: unknown) =>
      context.log.error({ err: error, userId }, 'Could not verify pending evidence'),
    );
  }
}
