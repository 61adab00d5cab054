import { isIP } from 'node:net';
import { appIdSchema, appleTeamIdSchema } from '@wayfellow/core/appId';
import { emailSchema } from '@wayfellow/core/contracts/accounts';
import { z } from 'zod';

function isLoopback(url: URL): boolean {
  return /^(localhost|127(\.\d+){3}|\[::1\])$/.test(url.hostname);
}

/** Makes STARTTLS mandatory on `smtp:`, so that a sign-in code never crosses a network in clear. */
function requireSmtpTls(smtpUrl: string): string {
  const url = new URL(smtpUrl);
  if (url.protocol === 'smtp:' && !isLoopback(url)) {
    url.searchParams.set('requireTLS', 'true');
    url.searchParams.delete('ignoreTLS');
    url.searchParams.delete('opportunisticTLS');
  }
  return url.href;
}

/** The address in `name@example.com` or `Name <name@example.com>`. */
function parseMailboxAddress(mailbox: string): string {
  return (mailbox.match(/<(.+)>/)?.[1] ?? mailbox).trim().toLowerCase();
}

/** The names that Fastify's `trustProxy` accepts besides addresses and subnets. */
const PROXY_RANGE_NAMES = ['loopback', 'linklocal', 'uniquelocal'];

function isProxyAddress(value: string): boolean {
  return PROXY_RANGE_NAMES.includes(value) || isIP(value.replace(/\/.+/, '')) > 0;
}

// A quota is counted in kilobytes, in a 32-bit column.
const MAX_QUOTA_MB = 1_000_000;

const commaListSchema = z
  .string()
  .default('')
  .transform((list) => list.split(/[\s,]+/).filter(Boolean));

const mailboxSchema = z.string('is required').includes('@', 'must contain an e-mail address');
const positiveIntegerSchema = z.coerce.number().int().positive();

/** keytool prints the label `SHA256:` before a fingerprint. */
const fingerprintListSchema = commaListSchema
  .transform((items) =>
    items.map((item) => item.toUpperCase()).filter((item) => item !== 'SHA256:'),
  )
  .pipe(
    z.array(
      z
        .string()
        .regex(/^([\dA-F]{2}:){31}[\dA-F]{2}$/, 'must be a SHA-256 fingerprint of 32 bytes'),
    ),
  );

const settingsSchema = z.object({
  DATABASE_URL: z.string('is required').regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
  SMTP_URL: z
    .url({
      protocol: /^smtps?$/,
      error: 'must be an smtp:// or smtps:// URL, with any password percent-encoded',
    })
    .transform(requireSmtpTls),
  MAIL_FROM: mailboxSchema,
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, error: 'must be an https:// URL', abort: true })
    .refine(
      (url) => url.startsWith('https:') || isLoopback(new URL(url)),
      'must use https unless the host is loopback',
    )
    .transform((url) => new URL(url).href.replace(/\/+$/, '')),
  SUPPORT_EMAIL: mailboxSchema.transform(parseMailboxAddress),
  SECRET_KEY: z.string('is required').min(32, 'must have at least 32 characters'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  TRUST_PROXY: commaListSchema.refine(
    (addresses) => addresses.every(isProxyAddress),
    'must be IP addresses or subnets, such as 127.0.0.1',
  ),
  CORS_ORIGINS: commaListSchema,
  MODERATOR_EMAILS: commaListSchema.pipe(z.array(emailSchema)),
  BACKUP_DIRECTORY: z.string().optional(),
  LOG_LEVEL: z.enum(['fatal', 'error', 'warn', 'info', 'debug', 'trace', 'silent']).default('info'),
  METRICS_HOST: z.string().default('127.0.0.1'),
  METRICS_PORT: positiveIntegerSchema.optional(),
  DATABASE_POOL_SIZE: positiveIntegerSchema.min(4).default(12),
  MAX_QUEUED_QUERIES: positiveIntegerSchema.default(500),
  SWEEP_INTERVAL_SECONDS: positiveIntegerSchema.max(3600).default(60),
  APP_ID: appIdSchema,
  APPLE_TEAM_ID: appleTeamIdSchema,
  ANDROID_CERT_FINGERPRINTS: fingerprintListSchema,
  APP_STORE_URL: z.httpUrl().optional(),
  TESTFLIGHT_URL: z.httpUrl().optional(),
  PLAY_STORE_URL: z.httpUrl().optional(),
  APK_URL: z.httpUrl().optional(),
  SIGN_IN_CODES_PER_ADDRESS_HOUR: positiveIntegerSchema.default(5),
  SIGN_IN_CODES_PER_IP_HOUR: positiveIntegerSchema.default(100),
  WRONG_INVITES_PER_HOUR: positiveIntegerSchema.default(10),
  MESSAGES_PER_MINUTE: positiveIntegerSchema.default(120),
  REQUESTS_PER_MINUTE: positiveIntegerSchema.default(600),
  EVIDENCE_MB_PER_DAY: positiveIntegerSchema.max(MAX_QUOTA_MB).default(10),
  PHOTO_MB_PER_DAY: positiveIntegerSchema.max(MAX_QUOTA_MB).default(200),
});

export type Settings = z.infer<typeof settingsSchema>;

function addDefaultModerator(settings: Settings): Settings {
  if (settings.MODERATOR_EMAILS.length > 0) return settings;
  return { ...settings, MODERATOR_EMAILS: [settings.SUPPORT_EMAIL] };
}

export function parseSettings(environment: Record<string, string | undefined>): Settings {
  // `PORT=` in an environment file means unset.
  const nonEmptyEntries = Object.entries(environment).filter(([, value]) => value !== '');
  const result = settingsSchema.safeParse(Object.fromEntries(nonEmptyEntries));
  if (result.success) return addDefaultModerator(result.data);
  const lines = result.error.issues.map((issue) => `  ${issue.path.join('.')}: ${issue.message}`);
  throw new Error(`Invalid settings:\n${lines.join('\n')}`);
}
