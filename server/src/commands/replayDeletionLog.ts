import { DateTime } from 'luxon';
import { pino } from 'pino';
import { createServerContext } from '../app';
import { connectDatabase, migrateDatabase } from '../db/connection';
import { readDeletionLog } from '../deletionLog';
import { createSmtpMailer } from '../mailer';
import { createPinoOptions } from '../plugins/logging';
import type { Settings } from '../settings';
import { systemClock } from '../systemClock';
import { replayDeletions } from '../workflows/replayDeletions';

/** Applies the deletions that were logged since `backupTime`, an ISO 8601 instant. */
export async function replayDeletionLog(settings: Settings, backupTime = ''): Promise<void> {
  const startTime = DateTime.fromISO(backupTime, { zone: 'utc' });
  if (!startTime.isValid) throw new Error(`BACKUP_TIME must be ISO 8601, got "${backupTime}"`);
  if (!settings.BACKUP_DIRECTORY) throw new Error('BACKUP_DIRECTORY is not set');
  const entries = await readDeletionLog(settings.BACKUP_DIRECTORY, startTime.toMillis());

  const db = connectDatabase(settings);
  await migrateDatabase(db);
  const context = await createServerContext(
    { db, settings, mailer: createSmtpMailer(settings), clock: systemClock },
    pino(createPinoOptions(settings)),
    new AbortController().signal,
  );
  const matchCount = await replayDeletions(context, entries);
  await context.events.close();
  await db.$client.end();
  console.log(
    `Deletions since ${startTime.toISO()}: ${entries.length} logged, ${matchCount} applied.`,
  );
}
