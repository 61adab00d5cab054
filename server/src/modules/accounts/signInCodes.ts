import { randomInt } from 'node:crypto';
import { HOUR_MS, MINUTE_MS } from '@wayfellow/core/dates';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { signInCodes, type CodePurpose } from '../../db/schema';
import { ApiError } from '../../lib/apiError';
import { hashWithKey } from '../../lib/secrets';
import { codeMailFooter, codeMails } from '../../locales/en/mail';
import type { Mail } from '../../mailer';
import { consumeRateLimit, refundRateLimit, type RateLimit } from '../rateLimits';

export const CODE_LIFETIME_MS = 10 * MINUTE_MS;
const MAX_CODE_ATTEMPTS = 5;

interface CodeRequest {
  email: string;
  ip: string;
  purpose: CodePurpose;
}

function listCodeLimits({ settings }: ServerContext, { email, ip }: CodeRequest): RateLimit[] {
  return [
    {
      name: 'code_ip',
      subject: ip,
      maxCount: settings.SIGN_IN_CODES_PER_IP_HOUR,
      windowMs: HOUR_MS,
    },
    {
      name: 'code_address',
      subject: email,
      maxCount: settings.SIGN_IN_CODES_PER_ADDRESS_HOUR,
      windowMs: HOUR_MS,
    },
  ];
}

/** Replaces any earlier code for the same address and purpose, and returns the mail to send. */
export async function issueSignInCode(
  context: ServerContext,
  request: CodeRequest,
): Promise<{ mail: Mail; codeHash: string }> {
  const { db, clock, settings } = context;
  const { email, purpose } = request;
  for (const limit of listCodeLimits(context, request)) await consumeRateLimit(context, limit);

  const code = String(randomInt(100_000_000)).padStart(8, '0');
  const codeColumns = {
    codeHash: hashWithKey(settings.SECRET_KEY, `${email} ${code}`),
    attemptCount: 0,
    expiresAt: new Date(clock.now() + CODE_LIFETIME_MS),
  };
  await db
    .insert(signInCodes)
    .values({ addressHash: hashWithKey(settings.SECRET_KEY, email), purpose, ...codeColumns })
    .onConflictDoUpdate({
      target: [signInCodes.addressHash, signInCodes.purpose],
      set: codeColumns,
    });

  const { subject, lead } = codeMails[purpose];
  const text = `${lead}\n\n${code}\n\n${codeMailFooter}\n`;
  return { mail: { to: email, subject, text }, codeHash: codeColumns.codeHash };
}

export async function sendSignInCode(context: ServerContext, request: CodeRequest): Promise<void> {
  const { db, mailer, log } = context;
  const { mail, codeHash } = await issueSignInCode(context, request);
  try {
    await mailer.send(mail);
  } catch (error) {
    log.error({ err: error }, 'Could not send a sign-in code');
    // A mail outage must not lock the address out once it is over.
    for (const limit of listCodeLimits(context, request)) await refundRateLimit(context, limit);
    await db.delete(signInCodes).where(eq(signInCodes.codeHash, codeHash));
    throw new ApiError(503, 'mail_unavailable', 'The SMTP server did not accept the e-mail', {
      retryAfterSeconds: 30,
    });
  }
}

/** Uses up the code, or throws. Each step is one statement, so races gain no extra attempts. */
export async function consumeSignInCode(
  { db, clock, settings }: ServerContext,
  { email, code, purpose }: { email: string; code: string; purpose: CodePurpose },
): Promise<void> {
  const isRequestedCode = and(
    eq(signInCodes.addressHash, hashWithKey(settings.SECRET_KEY, email)),
    eq(signInCodes.purpose, purpose),
    gt(signInCodes.expiresAt, new Date(clock.now())),
  );
  const attempt = await db
    .update(signInCodes)
    .set({ attemptCount: sql`${signInCodes.attemptCount} + 1` })
    .where(and(isRequestedCode, lt(signInCodes.attemptCount, MAX_CODE_ATTEMPTS)));
  if (attempt.rowCount) {
    const codeHash = hashWithKey(settings.SECRET_KEY, `${email} ${code}`);
    const match = await db
      .delete(signInCodes)
      .where(and(isRequestedCode, eq(signInCodes.codeHash, codeHash)));
    if (match.rowCount) return;
  }
  throw new ApiError(401, 'code_invalid', 'The code is wrong, used or expired');
}
