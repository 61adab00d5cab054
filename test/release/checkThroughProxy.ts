// Started by test/checkRelease.ts, with Caddy's root certificate in NODE_EXTRA_CA_CERTS.
import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { scoreRoutes } from '@wayfellow/core/contracts/scores';
import pg from 'pg';
import { createTemporaryDatabase } from '../../dev/server/postgresAdmin';
import { getMiddayTimeZone, startServerProcess } from '../support/serverProcess';
import { startSmtpInbox } from '../support/smtpInbox';
import { createGroup } from '../support/testGroups';
import { sendChat } from '../support/testMessages';
import { TEST_SETTINGS } from '../support/testServer';
import { openTestSocket } from '../support/testSocket';
import { createUser, sendRequest, type ReachableServer, type TestUser } from '../support/testUsers';
import { submitWalk } from '../support/testWalks';

const [checkout, workDirectory, publicUrl, serverPort] = process.argv.slice(2);
const settingsFile = join(workDirectory, 'wayfellow.env');
const nodeArguments = [`--env-file=${settingsFile}`, join(checkout, 'server/dist/main.js')];

/** Writes the example settings file with `values` in place of its own. */
async function writeSettingsFile(values: Record<string, string>) {
  const example = await readFile(join(checkout, 'infra/.env.example'), 'utf8');
  const text = example.replace(/^(\w+)=.*$/gm, (line, name) =>
    name in values ? `${name}='${values[name]}'` : line,
  );
  await writeFile(settingsFile, text);
}

/** Inherits no setting, which would take precedence over the settings file. */
async function runCommand(file: string, commandArguments: string[]) {
  const env = { PATH: process.env.PATH, NODE_EXTRA_CA_CERTS: process.env.NODE_EXTRA_CA_CERTS };
  return (await promisify(execFile)(file, commandArguments, { cwd: checkout, env })).stdout.trim();
}

function runCheckCommand() {
  return runCommand(process.execPath, [...nodeArguments, 'check']);
}

async function checkMainJob(server: ReachableServer) {
  const timeZone = getMiddayTimeZone();
  const ana = await createUser(server, 'Ana', { timeZone });
  const ben = await createUser(server, 'Ben', { timeZone });
  const group = await createGroup(ana, [ben]);
  const bensSocket = await openTestSocket(ben, group.id);
  await submitWalk(ana, {
    steps: 6200,
    date: new Date().toLocaleDateString('en-CA', { timeZone }),
  });
  await bensSocket.waitForEvent('leaderboard.changed');
  await sendChat(ana, group.id, 'Done for today');
  await bensSocket.waitForEvent('message.new');

  const { rows } = await ben.call(scoreRoutes.getLeaderboard, {
    params: group,
    query: { period: 'today' },
  });
  assert.deepEqual(rows[0], {
    rank: 1,
    userId: ana.id,
    displayName: 'Ana',
    points: 16,
    streak: 1,
    steps: 6200,
    distanceM: 4650,
    hasWeeklyPoints: false,
    previousRank: null,
    goalPercent: null,
    isAway: false,
    team: null,
  });
  assert.equal((await sendRequest(server, 'GET', '/privacy')).status, 200);
  return ana;
}

async function checkApkDownload() {
  await mkdir(join(workDirectory, 'download'));
  await writeFile(join(workDirectory, 'download/wayfellow.apk'), 'package');

  const { headers, text } = await sendRequest({ url: publicUrl }, 'GET', '/download/wayfellow.apk');

  assert.equal(headers.get('content-type'), 'application/vnd.android.package-archive');
  assert.equal(text, 'package');
}

async function checkRestore(settings: Record<string, string>, leavingUser: TestUser) {
  const dumpFile = await runCommand('infra/backup/backup.sh', [settingsFile]);
  await leavingUser.request('DELETE', '/me');
  const emptyDatabase = await createTemporaryDatabase();
  const client = new pg.Client(emptyDatabase.url);
  try {
    await client.connect();
    await writeSettingsFile({ ...settings, DATABASE_URL: emptyDatabase.url });

    const output = await runCommand('infra/backup/restore.sh', [settingsFile, dumpFile]);

    assert.match(output, /1 logged, 1 applied/);
    const { rows } = await client.query('select auth_id from users order by auth_id');
    assert.deepEqual(rows, [{ auth_id: 'ben@example.com' }, { auth_id: null }]);
  } finally {
    await client.end();
    await emptyDatabase.drop();
    await writeSettingsFile(settings);
  }
}

const database = await createTemporaryDatabase();
const smtp = await startSmtpInbox();
const settings = {
  PUBLIC_URL: publicUrl,
  SMTP_URL: smtp.url,
  SECRET_KEY: TEST_SETTINGS.SECRET_KEY,
  DATABASE_URL: database.url,
  BACKUP_DIRECTORY: workDirectory,
};
let server;
try {
  await writeSettingsFile(settings);
  server = await startServerProcess({
    databaseUrl: database.url,
    smtp,
    port: Number(serverPort),
    settings,
    nodeArguments,
  });
  console.log(await runCheckCommand());
  const walker = await checkMainJob({ ...server, url: publicUrl });
  await checkApkDownload();
  await checkRestore(settings, walker);
  assert.equal(await server.stop(), 0);
  await assert.rejects(runCheckCommand(), { code: 1, stdout: /FAILED public address: .* 502/ });
} finally {
  await server?.stop('SIGKILL');
  await smtp.stop();
  await database.drop();
}
