import { once } from 'node:events';
import { access, constants, readdir, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { DAY_MS } from '@wayfellow/core/dates';
import { WebSocket } from 'ws';
import { connectDatabase } from '../db/connection';
import { createSmtpMailer } from '../mailer';
import { HEALTHY_RESPONSE } from '../plugins/health';
import type { Settings } from '../settings';
import { systemClock } from '../systemClock';
import { describeError } from './describeError';

interface Check {
  name: string;
  /** Resolves with what was verified, and rejects with the fault. */
  run(settings: Settings): Promise<string>;
  hint: string;
}

interface CheckResult {
  name: string;
  hasPassed: boolean;
  detail: string;
}

const TIMEOUT_MS = 10_000;

async function checkDatabase(settings: Settings): Promise<string> {
  const pool = connectDatabase(settings).$client;
  try {
    const { rows } = await pool.query(`
      select current_database() as name, current_user as role,
        current_setting('server_encoding') as encoding,
        has_database_privilege(current_database(), 'create')
          and has_schema_privilege('public', 'create') as "canMigrate"`);
    const { name, role, encoding, canMigrate } = rows[0];
    if (encoding !== 'UTF8') throw new Error(`Database "${name}" has encoding ${encoding}`);
    if (!canMigrate) throw new Error(`Role "${role}" cannot create tables in "${name}"`);
    return `Connected to "${name}" as "${role}"`;
  } finally {
    await pool.end();
  }
}

async function checkMail(settings: Settings): Promise<string> {
  await createSmtpMailer(settings).send({
    to: settings.SUPPORT_EMAIL,
    subject: 'Wayfellow mail check',
    text: `The check command of ${settings.PUBLIC_URL} sent this mail.`,
  });
  return `The SMTP server accepted a test mail to ${settings.SUPPORT_EMAIL}`;
}

async function checkPublicAddress({ PUBLIC_URL }: Settings): Promise<string> {
  const url = `${PUBLIC_URL}/health`;
  const response = await fetch(url, {
    redirect: 'manual',
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  const body = await response.text();
  if (!response.ok) throw new Error(`GET ${url} returned ${response.status}`);
  if (body !== JSON.stringify(HEALTHY_RESPONSE)) {
    throw new Error(`GET ${url} was answered by another application`);
  }
  return `GET ${url} returned 200`;
}

async function checkSocketUpgrade({ PUBLIC_URL }: Settings): Promise<string> {
  const url = `${PUBLIC_URL.replace(/^http/, 'ws')}/health`;
  const socket = new WebSocket(url, { handshakeTimeout: TIMEOUT_MS });
  await once(socket, 'open');
  socket.terminate();
  return `${url} accepted an upgrade`;
}

async function checkTrustedProxy({ PUBLIC_URL, TRUST_PROXY }: Settings): Promise<string> {
  if (TRUST_PROXY.length > 0) return `X-Forwarded-For is read from ${TRUST_PROXY.join(', ')}`;
  if (PUBLIC_URL.startsWith('https:')) {
    throw new Error("TRUST_PROXY is empty, so all visitors share one IP address's limits");
  }
  return 'PUBLIC_URL needs no proxy';
}

async function checkBackupDirectory({ BACKUP_DIRECTORY }: Settings): Promise<string> {
  if (!BACKUP_DIRECTORY) throw new Error('Deletions are not logged, so a restore would undo them');
  await access(BACKUP_DIRECTORY, constants.W_OK | constants.X_OK);
  const dumpNames = (await readdir(BACKUP_DIRECTORY)).filter((name) => name.endsWith('.dump.enc'));
  const latestName = dumpNames.sort().at(-1);
  if (!latestName) return `${BACKUP_DIRECTORY} is writable, and has no dump yet`;
  const { mtimeMs } = await stat(join(BACKUP_DIRECTORY, latestName));
  const ageDays = Math.floor((systemClock.now() - mtimeMs) / DAY_MS);
  if (ageDays > 1) throw new Error(`The latest dump is ${ageDays} days old`);
  return `${BACKUP_DIRECTORY} is writable, and its latest dump is ${latestName}`;
}

const CHECKS: Check[] = [
  {
    name: 'database',
    run: checkDatabase,
    hint: 'DATABASE_URL must name a UTF8 database that its role owns, on a running PostgreSQL, with any password percent-encoded.',
  },
  {
    name: 'mail',
    run: checkMail,
    hint: 'SMTP_URL must name a reachable server (smtps:// for port 465, smtp:// for 587) whose account may send as MAIL_FROM to SUPPORT_EMAIL.',
  },
  {
    name: 'public address',
    run: checkPublicAddress,
    hint: "PUBLIC_URL's host must resolve to a proxy that has a valid certificate and reaches the running server.",
  },
  {
    name: 'socket',
    run: checkSocketUpgrade,
    hint: 'The proxy at PUBLIC_URL must pass WebSocket upgrades to the running server.',
  },
  { name: 'proxy', run: checkTrustedProxy, hint: "Set TRUST_PROXY to the proxy's address." },
  {
    name: 'backups',
    run: checkBackupDirectory,
    hint: 'The server and a nightly backup must write to BACKUP_DIRECTORY.',
  },
];

export function checkDeployment(settings: Settings): Promise<CheckResult[]> {
  return Promise.all(
    CHECKS.map(async ({ name, run, hint }) => {
      try {
        return { name, hasPassed: true, detail: await run(settings) };
      } catch (error) {
        return { name, hasPassed: false, detail: `${describeError(error)}. ${hint}` };
      }
    }),
  );
}

export async function printChecks(settings: Settings): Promise<void> {
  for (const { name, hasPassed, detail } of await checkDeployment(settings)) {
    console.log(`${hasPassed ? 'ok    ' : 'FAILED'} ${name}: ${detail}`);
    if (!hasPassed) process.exitCode = 1;
  }
}
