import { and, gt, ne, not } from 'drizzle-orm';
import type { Actor } from '../access/access';
import type { ServerContext } from '../context';
import type { Executor } from '../db/connection';
import { readInPages } from '../db/readInPages';
import { groups, messages, users } from '../db/schema';
import { hashDeletion, type Deletion, type DeletionEntry } from '../deletionLog';
import { ApiError } from '../lib/apiError';
import { getMemberDate } from '../lib/memberCalendar';
import { getCalendar } from '../modules/accounts';
import { eraseMessage } from '../modules/feed';
import { deleteGroup, getGroupRow } from '../modules/groups';
import { deleteOwnProfilePhoto } from '../modules/images';
import { listWeightKeys } from '../modules/weight';
import { deleteAccount } from './deleteAccount';
import { deleteHistoryEntry, deleteWeighIn, eraseHistory, leaveJourney } from './eraseJourneyData';

const MESSAGE_PAGE_SIZE = 5000;

async function* listUserDeletions(db: Executor, userId: string): AsyncGenerator<Deletion> {
  yield { kind: 'account', userId, eraseMessages: false };
  yield { kind: 'account', userId, eraseMessages: true };
  yield { kind: 'profilePhoto', userId };
  yield { kind: 'history', userId };
  const { seasonIds, dates } = await listWeightKeys(db, userId);
  for (const date of dates) yield { kind: 'historyEntry', userId, date };
  for (const seasonId of seasonIds) {
    yield { kind: 'journey', userId, seasonId, keepWeighIns: false };
    yield { kind: 'journey', userId, seasonId, keepWeighIns: true };
    for (const date of dates) yield { kind: 'weighIn', userId, seasonId, date };
  }
}

/** Every deletion that the database's rows allow. The log has only hashes to match against these. */
async function* listPossibleDeletions(db: Executor): AsyncGenerator<Deletion> {
  const userRows = await db.select({ id: users.id }).from(users).where(ne(users.status, 'deleted'));
  for (const { id } of userRows) yield* listUserDeletions(db, id);

  for (const { id } of await db.select({ id: groups.id }).from(groups)) {
    yield { kind: 'group', groupId: id };
  }

  type MessageKey = { messageId: string; groupId: string; userId: string | null };
  const messageKeys = readInPages<MessageKey>((lastRow) =>
    db
      .select({ messageId: messages.id, groupId: messages.groupId, userId: messages.authorId })
      .from(messages)
      .where(and(not(messages.erased), lastRow && gt(messages.id, lastRow.messageId)))
      .orderBy(messages.id)
      .limit(MESSAGE_PAGE_SIZE),
  );
  for await (const { userId, ...ids } of messageKeys) {
    if (userId) yield { kind: 'message', userId, ...ids };
  }
}

async function getActor({ db, clock }: ServerContext, id: string): Promise<Actor> {
  const calendar = await getCalendar(db, id);
  return { id, calendar, today: getMemberDate(calendar, clock.now()) };
}

async function applyDeletion(context: ServerContext, deletion: Deletion): Promise<unknown> {
  switch (deletion.kind) {
    case 'account':
      return deleteAccount(context, deletion.userId, deletion);
    case 'profilePhoto':
      return deleteOwnProfilePhoto(context, deletion.userId);
    case 'group': {
      const { id: groupId, ownerId } = await getGroupRow(context.db, deletion.groupId);
      return deleteGroup(context, { groupId, ownerId });
    }
    case 'message': {
      const { groupId, userId: viewerId, messageId } = deletion;
      return eraseMessage(context, { groupId, viewerId }, messageId);
    }
    case 'journey':
      return leaveJourney(context, deletion.userId, deletion.seasonId, deletion);
    case 'weighIn': {
      const { userId, seasonId, date } = deletion;
      return deleteWeighIn(context, await getActor(context, userId), seasonId, date);
    }
    case 'historyEntry':
      return deleteHistoryEntry(context, await getActor(context, deletion.userId), deletion.date);
    case 'history':
      return eraseHistory(context, await getActor(context, deletion.userId));
  }
}

/** An earlier entry removed the row (404) or its owner's account (401). */
function isAlreadyDeleted(error: unknown): boolean {
  return error instanceof ApiError && [401, 404].includes(error.statusCode);
}

/** Applies `entries` in order to a restored database. Returns how many matched its rows. */
export async function replayDeletions(
  context: ServerContext,
  entries: DeletionEntry[],
): Promise<number> {
  const loggedHashes = new Set(entries.map(({ hash }) => hash));
  const deletionByHash = new Map<string, Deletion>();
  for await (const deletion of listPossibleDeletions(context.db)) {
    const hash = hashDeletion(context.settings.SECRET_KEY, deletion);
    if (loggedHashes.has(hash)) deletionByHash.set(hash, deletion);
  }

  // Without the directory, the workflows do not log the deletions a second time.
  const settings = { ...context.settings, BACKUP_DIRECTORY: undefined };
  for (const { hash, time } of entries) {
    const deletion = deletionByHash.get(hash);
    if (!deletion) continue;
    try {
      // The original time decides what deleting a weigh-in does to a journey's points.
      await applyDeletion({ ...context, settings, clock: { now: () => time } }, deletion);
    } catch (error) {
      if (!isAlreadyDeleted(error)) throw error;
    }
  }
  return entries.filter(({ hash }) => deletionByHash.has(hash)).length;
}
