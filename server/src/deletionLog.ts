import { appendFile, readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { toUtcDate, type IsoDate } from '@wayfellow/core/dates';
import type { ServerContext } from './context';
import { hashWithKey } from './lib/secrets';

/** A member's deletion that restoring a backup must not undo. */
export type Deletion =
  | { kind: 'account'; userId: string; eraseMessages: boolean }
  | { kind: 'profilePhoto'; userId: string }
  | { kind: 'group'; groupId: string }
  | { kind: 'message'; userId: string; groupId: string; messageId: string }
  | { kind: 'journey'; userId: string; seasonId: string; keepWeighIns: boolean }
  | { kind: 'weighIn'; userId: string; seasonId: string; date: IsoDate }
  | { kind: 'historyEntry'; userId: string; date: IsoDate }
  | { kind: 'history'; userId: string };

export interface DeletionEntry {
  time: number;
  hash: string;
}

// One file per day, so that infra/backup/backup.sh can expire the entries.
const FILE_NAME_PATTERN = /^deletions-.+\.log$/;
// Not anchored to a line's start, because a full disk can leave a partial entry before this one.
const ENTRY_PATTERN = /(\d{4}-\d\d-\d\dT[\d:.]{12}Z) ([\w-]{43})$/gm;

export function hashDeletion(secretKey: string, deletion: Deletion): string {
  // A request may spell an id in upper case.
  const canonicalJson = JSON.stringify(deletion, Object.keys(deletion).sort()).toLowerCase();
  return hashWithKey(secretKey, `deletion ${canonicalJson}`);
}

/**
 * Appends the time and a keyed hash of `deletion` to a file in BACKUP_DIRECTORY. Call it after the
 * commit, so that a backup which still has the data began before the logged time. Never throws.
 */
export async function logDeletion(
  { settings, clock, log }: ServerContext,
  deletion: Deletion,
): Promise<void> {
  if (!settings.BACKUP_DIRECTORY) return;
  const now = clock.now();
  const path = join(settings.BACKUP_DIRECTORY, `deletions-${toUtcDate(now)}.log`);
  const line = `${new Date(now).toISOString()} ${hashDeletion(settings.SECRET_KEY, deletion)}\n`;
  try {
    await appendFile(path, line, { flush: true, mode: 0o600 });
  } catch (error) {
    log.error({ err: error }, 'Could not append to the deletion log in BACKUP_DIRECTORY');
  }
}

/** The entries from `startTime` on, oldest first. */
export async function readDeletionLog(
  directory: string,
  startTime: number,
): Promise<DeletionEntry[]> {
  const fileNames = (await readdir(directory)).filter((name) => FILE_NAME_PATTERN.test(name));
  const texts = await Promise.all(fileNames.map((name) => readFile(join(directory, name), 'utf8')));
  return [...texts.join('\n').matchAll(ENTRY_PATTERN)]
    .map(([, instant = '', hash = '']) => ({ time: Date.parse(instant), hash }))
    .filter(({ time }) => time >= startTime)
    .sort((first, second) => first.time - second.time);
}
