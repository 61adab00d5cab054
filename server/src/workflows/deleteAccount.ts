import { HOUR_MS, toUtcDate } from '@wayfellow/core/dates';
import { and, eq } from 'drizzle-orm';
import type { ServerContext } from '../context';
import type { Executor } from '../db/connection';
import { users } from '../db/schema';
import { runTransaction, type Locks } from '../db/transaction';
import { logDeletion } from '../deletionLog';
import { eraseAccount } from '../modules/accounts';
import { eraseEvidence } from '../modules/evidence';
import { eraseExports } from '../modules/exports';
import { eraseFeedData } from '../modules/feed';
import { eraseGoals } from '../modules/goals';
import { clearGroupImages, eraseMemberships, listAllGroupIds } from '../modules/groups';
import { eraseImages } from '../modules/images';
import {
  anonymizeTrailSteps,
  eraseMotivationData,
  listWeekAwards,
  saveErasedAwards,
} from '../modules/motivation';
import { eraseCounters } from '../modules/rateLimits';
import { eraseBlocks, eraseReports, listBlockerIds, listCaseGroupIds } from '../modules/safety';
import { eraseScores } from '../modules/scores';
import { anonymizeResults, anonymizeTeamMemberships } from '../modules/seasons';
import { eraseWeights } from '../modules/weight';

/** A recap exists once its week has ended in the earliest time zone. */
const MAX_UTC_OFFSET_MS = 14 * HOUR_MS;

interface DeletionOptions {
  eraseMessages?: boolean;
}

async function isDeletedUser(db: Executor, userId: string): Promise<boolean> {
  return (await db.$count(users, and(eq(users.id, userId), eq(users.status, 'deleted')))) > 0;
}

/** Erases the member's part of every module, or nothing if a step fails. */
export async function deleteAccount(
  context: ServerContext,
  userId: string,
  { eraseMessages = false }: DeletionOptions,
): Promise<void> {
  const { settings } = context;
  const latestDate = toUtcDate(context.clock.now() + MAX_UTC_OFFSET_MS);
  const weekAwards = await listWeekAwards(context.db, userId, latestDate);
  const locks: Locks = {
    isBulk: true,
    userIds: [userId, ...(await listBlockerIds(context.db, userId))],
    groupIds: async (db) => [
      ...(await listAllGroupIds(db, userId)),
      ...(await listCaseGroupIds(db, userId)),
    ],
  };

  await runTransaction(context, locks, async (tx) => {
    const { db } = tx;
    // A concurrent deletion of the same account has already stored them.
    if (!(await isDeletedUser(db, userId))) await saveErasedAwards(tx, weekAwards);
    // These read the user's scores, days away, messages and images, so they precede their erasure.
    await anonymizeTrailSteps(tx, userId);
    await anonymizeTeamMemberships(tx, userId);
    // Reads the blocks, so it comes before their erasure.
    await anonymizeResults(db, userId);
    await eraseBlocks(db, userId);
    await clearGroupImages(tx, userId);

    await eraseExports(db, userId);
    await eraseMotivationData(db, userId);
    await eraseReports(db, userId);
    await eraseFeedData(tx, userId, { eraseMessages });
    await eraseImages(db, userId);
    await eraseWeights(db, userId);
    await eraseScores(db, userId);
    await eraseGoals(db, userId);
    await eraseEvidence(db, userId);

    // Ending a group's last membership deletes the group, so no write to a group follows this.
    await eraseMemberships(tx, userId);
    await eraseAccount(tx, settings, userId);
    await eraseCounters(db, settings, userId);
  });
  await logDeletion(context, { kind: 'account', userId, eraseMessages });
}

/** Does nothing when `email` has no account. */
export async function deleteAccountByEmail(
  context: ServerContext,
  email: string,
  options: DeletionOptions,
): Promise<void> {
  const [user] = await context.db
    .select({ id: users.id })
    .from(users)
    .where(eq(users.authId, email));
  if (user) await deleteAccount(context, user.id, options);
}
