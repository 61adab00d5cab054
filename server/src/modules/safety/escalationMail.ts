import { MINUTE_MS } from '@wayfellow/core/dates';
import type { EscalationCause } from '@wayfellow/core/moderation';
import { and, eq, inArray, isNull, lte, notInArray, or } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { escalationMails } from '../../db/schema';

export const ESCALATION_LABELS: Record<EscalationCause, string> = {
  owner_request: 'Passed on by the owner',
  auto_hidden: 'Reported by three members',
  overdue: 'Unanswered for 24 hours',
  about_owner: 'About the owner',
};

/** Longer than the SMTP timeouts, so a lease expires only when its process has died. */
const MAIL_LEASE_MS = 2 * MINUTE_MS;

/** The mail holds no member's text. A failed send releases the rows for the next attempt. */
async function sendPendingMail(
  { db, clock, mailer, settings }: ServerContext,
  recipient: string,
): Promise<void> {
  const now = clock.now();
  const isUnleased = or(
    isNull(escalationMails.leasedUntil),
    lte(escalationMails.leasedUntil, new Date(now)),
  );
  const rows = await db
    .update(escalationMails)
    .set({ leasedUntil: new Date(now + MAIL_LEASE_MS) })
    .where(and(eq(escalationMails.recipient, recipient), isUnleased))
    .returning();
  if (rows.length === 0) return;

  const isLeasedRow = inArray(
    escalationMails.id,
    rows.map(({ id }) => id),
  );
  const subject =
    rows.length === 1
      ? 'A Wayfellow report needs review'
      : `${rows.length} Wayfellow reports need review`;
  const causeLines = rows.map(({ cause }) => `- ${ESCALATION_LABELS[cause]}`).join('\n');
  const text = `${subject}:\n\n${causeLines}\n\nOpen the queue: ${settings.PUBLIC_URL}/console\n`;
  try {
    await mailer.send({ to: recipient, subject, text });
  } catch (error) {
    await db.update(escalationMails).set({ leasedUntil: null }).where(isLeasedRow);
    throw error;
  }
  await db.delete(escalationMails).where(isLeasedRow);
}

export async function sendEscalationMails(context: ServerContext): Promise<void> {
  const { db, settings, log } = context;
  await db
    .delete(escalationMails)
    .where(notInArray(escalationMails.recipient, settings.MODERATOR_EMAILS));
  for (const recipient of settings.MODERATOR_EMAILS) {
    await sendPendingMail(context, recipient).catch((error: unknown) =>
      log.error({ err: error }, 'Could not send escalation mail; a scheduled task will retry'),
    );
  }
}
