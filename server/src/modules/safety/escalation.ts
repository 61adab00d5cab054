import { OWNER_REVIEW_TIMEOUT_MS, type EscalationCause } from '@wayfellow/core/moderation';
import { and, eq, isNull, lte, or } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { escalationMails, groups, reportCases } from '../../db/schema';
import { runTransaction, type Transaction } from '../../db/transaction';
import type { Settings } from '../../settings';
import { replaceAllSuspendedOwners } from '../groups';
import { closeExpiredCases, publishCaseChange } from './decideCase';

const isUnescalated = and(eq(reportCases.status, 'open'), isNull(reportCases.escalationCause));

/** Passes an open case to the moderators, once. The caller holds the lock on the case's group. */
export async function escalateCase(
  tx: Transaction,
  settings: Settings,
  caseId: string,
  cause: EscalationCause,
): Promise<void> {
  const [reportCase] = await tx.db
    .update(reportCases)
    .set({ escalationCause: cause })
    .where(and(eq(reportCases.id, caseId), isUnescalated))
    .returning();
  if (!reportCase) return;
  for (const recipient of settings.MODERATOR_EMAILS) {
    await tx.db.insert(escalationMails).values({ recipient, cause });
  }
  publishCaseChange(tx, reportCase);
  tx.addJob('send_escalation_mail', caseId);
}

async function escalateUnreviewedCases(context: ServerContext): Promise<void> {
  const { db, clock, settings } = context;
  // Ownership can pass to a member who has already been reported.
  const isAboutOwner = eq(groups.ownerId, reportCases.targetUserId);
  const isOverdue = lte(reportCases.createdAt, new Date(clock.now() - OWNER_REVIEW_TIMEOUT_MS));
  const dueCases = await db
    .select({ id: reportCases.id, groupId: reportCases.groupId, isAboutOwner })
    .from(reportCases)
    .leftJoin(groups, eq(groups.id, reportCases.groupId))
    .where(and(isUnescalated, or(isAboutOwner, isOverdue)));
  for (const dueCase of dueCases) {
    await runTransaction(context, { groupIds: [dueCase.groupId] }, (tx) =>
      escalateCase(tx, settings, dueCase.id, dueCase.isAboutOwner ? 'about_owner' : 'overdue'),
    );
  }
}

/** The scheduled task for all that lacks a reviewer: groups, overdue cases and expired cases. */
export async function escalateDueCases(context: ServerContext): Promise<void> {
  await replaceAllSuspendedOwners(context);
  await closeExpiredCases(context);
  await escalateUnreviewedCases(context);
}
