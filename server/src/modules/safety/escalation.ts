import { OWNER_REVIEW_TIMEOUT_MS, type EscalationCause } from '@wayfellow/core/moderation';
import { and, eq, exists, inArray, isNull, lte, notInArray, type SQL } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { runTransaction } from '../../database';
import { runTransactionWithCallbacks, type Transaction } from '../../lib/transaction';
import { groups } from '../groups/tables';
import { publishCaseChange } from './decideCase';
import { escalationMails, reportCases } from './tables';

export const SEND_ESCALATION_MAIL_JOB = 'send_escalation_mail';

export const ESCALATION_LABELS: Record<EscalationCause, string> = {
  owner_request: 'Passed on by the owner',
  auto_hidden: 'Reported by three members',
  overdue: 'Unanswered for 24 hours',
  about_owner: 'About the owner',
};

/** Passes the open cases that meet `condition` to the moderators. A case escalates only once. */
export async function escalateCases(
  context: ServerContext,
  { tx, afterCommit }: Transaction,
  condition: SQL,
  cause: EscalationCause,
): Promise<void> {
  const escalatedCases = await tx
    .update(reportCases)
    .set({ escalationCause: cause })
    .where(and(eq(reportCases.status, 'open'), isNull(reportCases.escalationCause), condition))
    .returning();
  for (const reportCase of escalatedCases) {
    for (const recipient of context.settings.MODERATOR_EMAILS) {
      await tx.insert(escalationMails).values({ recipient, cause });
    }
    afterCommit(() => publishCaseChange(context, reportCase));
    afterCommit(() => context.jobs.add(SEND_ESCALATION_MAIL_JOB, reportCase.id));
  }
}

/** The mail holds no member's text. A failed send rolls back, which leaves the rows for the sweep. */
function sendPendingMail(
  { db, mailer, settings }: ServerContext,
  recipient: string,
): Promise<void> {
  return runTransaction(db, async (tx) => {
    const unclaimedIds = tx
      .select({ id: escalationMails.id })
      .from(escalationMails)
      .where(eq(escalationMails.recipient, recipient))
      .for('update', { skipLocked: true });
    const rows = await tx
      .delete(escalationMails)
      .where(inArray(escalationMails.id, unclaimedIds))
      .returning();
    if (rows.length === 0) return;
    const subject =
      rows.length === 1
        ? 'A Wayfellow report needs review'
        : `${rows.length} Wayfellow reports need review`;
    const causeLines = rows.map(({ cause }) => `- ${ESCALATION_LABELS[cause]}`).join('\n');
    const text = `${subject}:\n\n${causeLines}\n\nOpen the queue: ${settings.PUBLIC_URL}/console\n`;
    await mailer.send({ to: recipient, subject, text });
  });
}

export async function sendEscalationMails(context: ServerContext): Promise<void> {
  for (const recipient of context.settings.MODERATOR_EMAILS) {
    await sendPendingMail(context, recipient).catch((error: unknown) =>
      context.log.error({ err: error }, 'Could not send escalation mail; the sweep will retry'),
    );
  }
}

export async function sweepEscalations(context: ServerContext): Promise<void> {
  const { db, clock, settings } = context;
  // Ownership can pass to a member who has already been reported.
  const isAboutOwner = exists(
    db
      .select()
      .from(groups)
      .where(and(eq(groups.id, reportCases.groupId), eq(groups.ownerId, reportCases.targetUserId))),
  );
  const isOverdue = lte(reportCases.createdAt, new Date(clock.now() - OWNER_REVIEW_TIMEOUT_MS));
  await runTransactionWithCallbacks(db, async (transaction) => {
    await escalateCases(context, transaction, isAboutOwner, 'about_owner');
    await escalateCases(context, transaction, isOverdue, 'overdue');
  });
  await db
    .delete(escalationMails)
    .where(notInArray(escalationMails.recipient, settings.MODERATOR_EMAILS));
  await sendEscalationMails(context);
}
