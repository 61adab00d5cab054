import { HOUR_MS } from '@wayfellow/core/dates';
import { eq, lte } from 'drizzle-orm';
import type { Moderator } from '../../access/access';
import type { ServerContext } from '../../context';
import { consoleSessions } from '../../db/schema';
import { createUnauthorizedError } from '../../lib/apiError';
import { generateToken, hashToken } from '../../lib/secrets';
import { consumeSignInCode, issueSignInCode, type CodeSubmission } from '../accounts';

const CONSOLE_SESSION_LIFETIME_MS = 8 * HOUR_MS;

/** Every address takes the same steps, and the mail is not awaited, so no response reveals who is staff. */
export async function requestConsoleCode(
  context: ServerContext,
  email: string,
  ip: string,
): Promise<void> {
  const { mailer, settings, log } = context;
  const { mail } = await issueSignInCode(context, { email, ip, purpose: 'console' }, 'en');
  if (!settings.MODERATOR_EMAILS.includes(email)) return;
  mailer
    .send(mail)
    .catch((error: unknown) => log.error({ err: error }, 'Could not send a console code'));
}

/** Returns the token for the session cookie. */
export async function startConsoleSession(
  context: ServerContext,
  submission: Omit<CodeSubmission, 'purpose'>,
): Promise<string> {
  const { email } = submission;
  await consumeSignInCode(context, { ...submission, purpose: 'console' });
  if (!context.settings.MODERATOR_EMAILS.includes(email)) throw createUnauthorizedError();
  const token = generateToken();
  await context.db.insert(consoleSessions).values({
    tokenHash: hashToken(token),
    moderatorEmail: email,
    expiresAt: new Date(context.clock.now() + CONSOLE_SESSION_LIFETIME_MS),
  });
  return token;
}

export async function endConsoleSession(
  { db }: ServerContext,
  { tokenHash }: Moderator,
): Promise<void> {
  await db.delete(consoleSessions).where(eq(consoleSessions.tokenHash, tokenHash));
}

export async function deleteExpiredConsoleSessions({ db, clock }: ServerContext): Promise<void> {
  await db.delete(consoleSessions).where(lte(consoleSessions.expiresAt, new Date(clock.now())));
}
