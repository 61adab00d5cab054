import { randomInt } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@wayfellow/core/dates';
import type { Language } from '@wayfellow/core/languages';
import { eq } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { signInCodes, users, type CodePurpose } from '../../db/schema';
import { ApiError } from '../../lib/apiError';
import { normalizeIp } from '../../lib/normalizeIp';
import { hashWithKey } from '../../lib/secrets';
import { loadCatalog } from '../../locales/catalog';
import { consoleCodeMail } from '../../locales/en/console';
import { MailError, type Mail } from '../../mailer';
import type { Settings } from '../../settings';
import { consumeRateLimit, refundRateLimit, type RateLimit } from '../rateLimits';

export const CODE_LIFETIME_MS = 10 * MINUTE_MS;
/** An address's hourly ceiling, as a multiple of what one IP address may request for it. */
const ADDRESS_CEILING_FACTOR = 6;
// Below the app's request timeout, so that the member reaches the code form behind a slow relay.
const MAX_MAIL_WAIT_MS = 10 * SECOND_MS;

export interface CodeRequest {
  email: string;
  ip: string;
  purpose: CodePurpose;
}

/** The ceiling is last, so that requests which an earlier limit rejects do not count toward it. */
function listCodeLimits({ settings }: ServerContext, request: CodeRequest): RateLimit[] {
  const { email } = request;
  const ip = normalizeIp(request.ip);
  const maxCount = settings.SIGN_IN_CODES_PER_ADDRESS_HOUR;
  return [
    { name: 'code_ip', subject: ip, maxCount: settings.SIGN_IN_CODES_PER_IP_HOUR },
    { name: 'code_address_ip', subject: `${email} ${ip}`, maxCount },
    { name: 'code_address', subject: email, maxCount: maxCount * ADDRESS_CEILING_FACTOR },
  ].map((limit) => ({ ...limit, windowMs: HOUR_MS }));
}

export function hashSignInCode({ SECRET_KEY }: Settings, email: string, code: string): string {
  return hashWithKey(SECRET_KEY, `${email} ${code}`);
}

/** The account's language takes precedence over the request's, except for the console. */
async function buildCodeMail(
  { db }: ServerContext,
  { email, purpose }: CodeRequest,
  code: string,
  requestLanguage: Language,
): Promise<Mail> {
  const [user] =
    purpose === 'console'
      ? []
      : await db.select({ locale: users.locale }).from(users).where(eq(users.authId, email));
  const { mail } = await loadCatalog(user?.locale ?? requestLanguage);
  const { subject, lead } = purpose === 'console' ? consoleCodeMail : mail[purpose];
  return { to: email, subject, text: `${lead}\n\n${code}\n\n${mail.footer}\n` };
}

/** Returns the mail to send. Earlier codes stay valid, since their mail may arrive later. */
export async function issueSignInCode(
  context: ServerContext,
  request: CodeRequest,
  language: Language,
): Promise<{ mail: Mail; codeHash: string }> {
  const { db, clock, settings } = context;
  const { email, ip, purpose } = request;
  for (const limit of listCodeLimits(context, request)) await consumeRateLimit(context, limit);

  const code = String(randomInt(100_000_000)).padStart(8, '0');
  const codeHash = hashSignInCode(settings, email, code);
  await db
    .insert(signInCodes)
    .values({
      addressHash: hashWithKey(settings.SECRET_KEY, email),
      purpose,
      codeHash,
      ipHash: hashWithKey(settings.SECRET_KEY, normalizeIp(ip)),
      attemptCount: 0,
      expiresAt: new Date(clock.now() + CODE_LIFETIME_MS),
    })
    .onConflictDoNothing();

  return { mail: await buildCodeMail(context, request, code, language), codeHash };
}

export async function sendSignInCode(
  context: ServerContext,
  request: CodeRequest,
  language: Language,
): Promise<void> {
  const { db, mailer, log } = context;
  const { mail, codeHash } = await issueSignInCode(context, request, language);

  async function handleMailError(error: unknown): Promise<void> {
    log.error({ err: error }, 'Could not send a sign-in code');
    const failure = error instanceof MailError ? error.code : 'unavailable';
    if (failure === 'unconfirmed') return;

    await db.delete(signInCodes).where(eq(signInCodes.codeHash, codeHash));
    if (failure === 'rejected')
      throw new ApiError(422, 'mail_rejected', 'The SMTP server rejected the recipient address');
    // A mail outage must not lock the address out once it is over.
    for (const limit of listCodeLimits(context, request)) await refundRateLimit(context, limit);
    throw new ApiError(503, 'mail_unavailable', 'The SMTP server did not accept the e-mail', {
      retryAfterSeconds: 30,
    });
  }

  await Promise.race([
    mailer.send(mail).catch(handleMailError),
    sleep(MAX_MAIL_WAIT_MS, undefined, { ref: false }),
  ]);
}
