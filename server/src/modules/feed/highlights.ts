import { groupBy } from '@wayfellow/core/collections';
import { HOUR_MS } from '@wayfellow/core/dates';
import type { DerivedHighlight } from '@wayfellow/core/motivation/highlights';
import { and, eq, exists, gte, inArray, isNotNull, isNull, lt, or, sql } from 'drizzle-orm';
import { v5 as createNameBasedUuid } from 'uuid';
import { isActiveMembership } from '../../db/conditions';
import type { Executor } from '../../db/connection';
import {
  feedPreferences,
  groups,
  highlightDerivations,
  memberships,
  messages,
  reactions,
  syncTimes,
} from '../../db/schema';
import type { Transaction } from '../../db/transaction';
import { advanceFeed, ERASED_CONTENT, updateMessages } from './updateMessages';

/** A new day brings highlights without any member having synced. */
const MAX_DERIVATION_AGE_MS = HOUR_MS;
const MAX_GROUPS_PER_RUN = 200;

/** The groups in which a member has synced or joined since the last derivation, or where that is old. */
export async function listGroupsDueForHighlights(
  db: Executor,
  now: number,
): Promise<{ id: string; ownerId: string }[]> {
  const { derivedAt } = highlightDerivations;
  const changedMembers = db
    .select({ userId: memberships.userId })
    .from(memberships)
    .leftJoin(syncTimes, eq(syncTimes.userId, memberships.userId))
    .where(
      and(
        isActiveMembership({ groupId: groups.id }),
        or(gte(syncTimes.syncedAt, derivedAt), gte(memberships.joinedAt, derivedAt)),
      ),
    );
  return db
    .select({ id: groups.id, ownerId: groups.ownerId })
    .from(groups)
    .leftJoin(highlightDerivations, eq(highlightDerivations.groupId, groups.id))
    .where(
      or(
        isNull(derivedAt),
        lt(derivedAt, new Date(now - MAX_DERIVATION_AGE_MS)),
        exists(changedMembers),
      ),
    )
    .orderBy(sql`${derivedAt} nulls first`)
    .limit(MAX_GROUPS_PER_RUN);
}

async function listSharingUserIds(db: Executor, groupId: string): Promise<string[]> {
  const rows = await db
    .select({ userId: memberships.userId })
    .from(memberships)
    .leftJoin(
      feedPreferences,
      and(eq(feedPreferences.groupId, groupId), eq(feedPreferences.userId, memberships.userId)),
    )
    .where(
      and(isActiveMembership({ groupId }), sql`${feedPreferences.sharesHighlights} is not false`),
    );
  return rows.map(({ userId }) => userId);
}

/** Adds to the locked group's feed those of `highlights` that it has never had. */
export async function saveHighlights(
  tx: Transaction,
  { groupId, derivedAt }: typeof highlightDerivations.$inferInsert,
  highlights: readonly DerivedHighlight[],
): Promise<void> {
  const { db } = tx;
  await db
    .insert(highlightDerivations)
    .values({ groupId, derivedAt })
    .onConflictDoUpdate({ target: highlightDerivations.groupId, set: { derivedAt } });
  const rows = highlights.map(({ key, userId, highlight }) => ({
    id: createNameBasedUuid(key, groupId),
    authorId: userId,
    highlight,
  }));
  const storedRows = await db
    .select({ id: messages.id })
    .from(messages)
    .where(
      inArray(
        messages.id,
        rows.map(({ id }) => id),
      ),
    );
  const sharingUserIds = await listSharingUserIds(db, groupId);

  for (const row of rows.filter(({ id }) => !storedRows.some((stored) => stored.id === id))) {
    const authorId = sharingUserIds.find((userId) => userId === row.authorId);
    // A result is the group's news too, and then goes without its winner.
    if (authorId !== row.authorId && row.highlight.type !== 'season_result') continue;
    const createdAt = await advanceFeed(tx, groupId, 1);
    await db.insert(messages).values({
      ...row,
      authorId,
      groupId,
      kind: 'highlight',
      body: '',
      createdAt,
      changedAt: createdAt,
    });
    tx.publish('message.written', { groupId, messageId: row.id, frameType: 'message.new' });
  }
}

/** Erases the highlights about a user in one locked group, or without `groupId` in all. */
export async function eraseHighlights(
  tx: Transaction,
  userId: string,
  groupId?: string,
): Promise<void> {
  const rows = await tx.db
    .select({ id: messages.id, groupId: messages.groupId })
    .from(messages)
    .where(
      and(
        eq(messages.authorId, userId),
        isNotNull(messages.highlight),
        groupId ? eq(messages.groupId, groupId) : undefined,
      ),
    );
  for (const [rowGroupId, groupRows] of groupBy(rows, (row) => row.groupId)) {
    const messageIds = groupRows.map(({ id }) => id);
    await tx.db.delete(reactions).where(inArray(reactions.messageId, messageIds));
    await updateMessages(tx, { groupId: rowGroupId, messageIds, changes: ERASED_CONTENT });
    tx.publish('feed.changed', { groupId: rowGroupId });
  }
}
