import type {
  Evidence,
  EvidenceSubmission,
  HealthSyncInput,
} from '@wayfellow/core/contracts/evidence';
import { getWeekStart, type IsoDate } from '@wayfellow/core/dates';
import { getLatestFinalEndDate } from '@wayfellow/core/seasons';
import type { ServerContext } from '../context';
import { runTransaction, type Transaction } from '../db/transaction';
import {
  createSourceLimitError,
  insertRecord,
  insertSyncedRecords,
  listUserIdsWithPendingRecords,
  saveSyncTime,
  verifyPendingRecords,
} from '../modules/evidence';
import { getRescoreLocks, rescoreMemberWeek } from '../modules/scores';
import { finalizeDueSeasons } from './finalizeSeason';

/** Evidence must not change a season whose result is due. */
async function finalizeAffectedSeasons(
  context: ServerContext,
  userId: string,
  records: readonly { date: IsoDate }[],
): Promise<void> {
  const latestFinalEndDate = getLatestFinalEndDate(context.clock.now());
  if (records.some(({ date }) => date <= latestFinalEndDate))
    await finalizeDueSeasons(context, userId);
}

/** Rejected records change no score, so a closed week keeps its stored scores. */
async function rescoreVerifiedWeeks(
  tx: Transaction,
  userId: string,
  records: readonly Pick<Evidence, 'date' | 'verdict'>[],
): Promise<void> {
  const weekStarts = new Set(
    records.filter(({ verdict }) => verdict === 'verified').map(({ date }) => getWeekStart(date)),
  );
  if (weekStarts.size === 0) return;
  for (const weekStart of weekStarts) await rescoreMemberWeek(tx, userId, weekStart);
  for (const groupId of tx.lockedGroupIds) tx.publish('leaderboard.changed', { groupId });
}

export async function submitEvidence(
  context: ServerContext,
  userId: string,
  submission: EvidenceSubmission,
): Promise<void> {
  await finalizeAffectedSeasons(context, userId, [submission]);
  await runTransaction(context, { actorId: userId }, async (tx) => {
    await insertRecord(tx, userId, submission);
    await saveSyncTime(tx, userId, { isHealthSynced: submission.source === 'health_store' });
    tx.addJob('verify_evidence', userId);
  });
}

/** Stores, verifies and scores in one transaction. Too many sources fail it only after the commit. */
export async function syncHealth(
  context: ServerContext,
  userId: string,
  input: HealthSyncInput,
): Promise<Evidence[]> {
  await finalizeAffectedSeasons(context, userId, input.records);
  const locks = { ...(input.records.length > 0 && getRescoreLocks(userId)), actorId: userId };
  const { evidence, overfullDate } = await runTransaction(context, locks, async (tx) => {
    const insertion = await insertSyncedRecords(tx, userId, input);
    await rescoreVerifiedWeeks(tx, userId, insertion.evidence);
    await saveSyncTime(tx, userId, { isHealthSynced: input.isLast });
    return insertion;
  });
  if (overfullDate) throw createSourceLimitError(overfullDate);
  return evidence;
}

/** Verdicts and scores commit together, so a crash leaves the records pending. */
export function verifyPendingEvidence(context: ServerContext, userId: string): Promise<void> {
  return runTransaction(context, getRescoreLocks(userId), async (tx) => {
    await rescoreVerifiedWeeks(tx, userId, await verifyPendingRecords(tx, userId));
  });
}

export async function verifyAllPendingEvidence(context: ServerContext): Promise<void> {
  for (const userId of await listUserIdsWithPendingRecords(context.db)) {
    await verifyPendingEvidence(context, userId).catch((error: unknown) =>
      context.log.error({ err: error, userId }, 'Could not verify pending evidence'),
    );
  }
}
