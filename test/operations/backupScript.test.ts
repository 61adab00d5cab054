import { spawnSync } from 'node:child_process';
import { appendFile, mkdir, readdir, readFile, utimes, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { DAY_MS } from '@wayfellow/core/dates';
import { expect, onTestFinished, test } from 'vitest';
import { createTemporaryDirectory } from '../support/temporaryDirectory';
import { createTestDatabase, TEST_SETTINGS } from '../support/testServer';

interface BackupOptions {
  /** The files that the backup directory holds beforehand, each with its age in days. */
  fileAges?: Record<string, number>;
  isDatabaseMissing?: boolean;
  /** The last line of the settings file, which overrides an earlier one. */
  settingsLine?: string;
}

async function runBackup({
  fileAges = {},
  isDatabaseMissing,
  settingsLine = '',
}: BackupOptions = {}) {
  const database = await createTestDatabase();
  onTestFinished(database.drop);
  if (isDatabaseMissing) await database.drop();
  const parentDirectory = await createTemporaryDirectory();
  const directory = join(parentDirectory, 'backups');
  await mkdir(directory);
  for (const [name, ageDays] of Object.entries(fileAges)) {
    const modifiedAt = new Date(Date.now() - ageDays * DAY_MS);
    await writeFile(join(directory, name), '');
    await utimes(join(directory, name), modifiedAt, modifiedAt);
  }
  const settingsFile = join(parentDirectory, 'wayfellow.env');
  await writeFile(settingsFile, [
    `DATABASE_URL='${database.url}'\n`,
    `BACKUP_DIRECTORY='${directory}'\n`,
    `SECRET_KEY='${TEST_SETTINGS.SECRET_KEY}'\n`,
    `${settingsLine}\n`,
  ]);

  const { status, stdout, stderr } = spawnSync('infra/backup/backup.sh', [settingsFile], {
    encoding: 'utf8',
  });
  const fileNames = await readdir(directory);
  return { status, stderr, settingsFile, dumpPath: stdout.trim(), fileNames };
}

test('the dump is encrypted', async () => {
  const { dumpPath } = await runBackup();

  const dump = await readFile(dumpPath, 'latin1');

  expect(dump).toMatch(/^Salted__/);
  expect(dump).not.toContain('weigh_ins');
});

test.for(['MAIL_FROM=Wayfellow <hello@example.com>', 'PORT = 3000', '\r'])(
  'the settings line %j, which the server accepts, does not fail the backup',
  async (settingsLine) => {
    expect(await runBackup({ settingsLine })).toMatchObject({ status: 0, stderr: '' });
  },
);

test('a $ in SECRET_KEY is not expanded', async () => {
  const secretKey = `${TEST_SETTINGS.SECRET_KEY}$$`;
  const { dumpPath } = await runBackup({ settingsLine: `SECRET_KEY="${secretKey}"` });

  const { stdout } = spawnSync(
    'openssl',
    ['enc', '-d', '-aes-256-cbc', '-pbkdf2', '-pass', `pass:${secretKey}`],
    { input: await readFile(dumpPath), encoding: 'latin1' },
  );

  expect(stdout).toMatch(/^PGDMP/);
});

test('an empty setting is named', async () => {
  expect(await runBackup({ settingsLine: 'BACKUP_DIRECTORY=' })).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('BACKUP_DIRECTORY is not set'),
  });
});

test('a restore with another key names SECRET_KEY', async () => {
  const { settingsFile, dumpPath } = await runBackup();
  await appendFile(settingsFile, 'SECRET_KEY=another-key\n');

  const result = spawnSync('infra/backup/restore.sh', [settingsFile, dumpPath], {
    encoding: 'utf8',
  });

  expect(result).toMatchObject({ status: 1, stderr: expect.stringContaining('SECRET_KEY') });
});

test.for([
  { name: 'wayfellow-old.dump.enc', ageDays: 27.9, isKept: true },
  { name: 'wayfellow-old.dump.enc', ageDays: 28.1, isKept: false },
  { name: 'wayfellow-old.dump.enc.partial', ageDays: 28.1, isKept: false },
  { name: 'deletions-old.log', ageDays: 28.9, isKept: true },
  { name: 'deletions-old.log', ageDays: 29.1, isKept: false },
  { name: 'notes.txt', ageDays: 100, isKept: true },
])('$name is kept after $ageDays days: $isKept', async ({ name, ageDays, isKept }) => {
  const { fileNames } = await runBackup({ fileAges: { [name]: ageDays } });

  expect(fileNames.includes(name)).toBe(isKept);
});

test('a failed dump fails the script and leaves no file', async () => {
  expect(await runBackup({ isDatabaseMissing: true })).toMatchObject({ status: 1, fileNames: [] });
});

test('old dumps expire also when the dump fails', async () => {
  const fileAges = { 'wayfellow-old.dump.enc': 29, 'wayfellow-recent.dump.enc': 1 };

  const { fileNames } = await runBackup({ fileAges, isDatabaseMissing: true });

  expect(fileNames).toEqual(['wayfellow-recent.dump.enc']);
});
